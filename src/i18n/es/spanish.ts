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
 * Says "tú". Bill: factura. Amount: importe. Instalment: cuota. Autopay: pago automático. Overdue: vencida.
 * Expected: prevista. Skip: omitir. Payday: día de cobro. Reminder: aviso. Receipt: comprobante. Statement: extracto.
 * Archive: copia completa, since "archivo" is any file.
 */
export const es = {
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
