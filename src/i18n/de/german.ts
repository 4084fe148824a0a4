import { ai } from './ai';
import { bill } from './bill';
import { billForm } from './billForm';
import { calendar } from './calendar';
import { common } from './common';
import { csv } from './csv';
import { home } from './home';
import { input } from './input';
import { list } from './list';
import { lock } from './lock';
import { payment } from './payment';
import { receipts } from './receipts';
import { recurrence } from './recurrence';
import { reminders } from './reminders';
import { rules } from './rules';
import { series } from './series';
import { settings } from './settings';
import { statement } from './statement';
import { statistics } from './statistics';
import { storage } from './storage';

/**
 * Says "du". Bill: Rechnung. Series, recurring bill: Serie. Instalment: Rate. Autopay: Abbuchung. Company: Empfänger.
 * Left to pay: offen. Skip: auslassen. Payday: Zahltag. Receipt: Beleg. Statement: Aufstellung. Restore: einspielen.
 * Restore point: Sicherungspunkt.
 */
export const de = {
  ...ai,
  ...bill,
  ...billForm,
  ...calendar,
  ...common,
  ...csv,
  ...home,
  ...input,
  ...list,
  ...lock,
  ...payment,
  ...receipts,
  ...recurrence,
  ...reminders,
  ...rules,
  ...series,
  ...settings,
  ...statement,
  ...statistics,
  ...storage,
};
