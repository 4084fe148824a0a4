import { ai } from './ai';
import { bill } from './bill';
import { common } from './common';
import { csv } from './csv';
import { home } from './home';
import { input } from './input';
import { list } from './list';
import { payment } from './payment';
import { receipts } from './receipts';
import { recurrence } from './recurrence';
import { reminders } from './reminders';
import { settings } from './settings';
import { statistics } from './statistics';
import { storage } from './storage';

export const en = {
  ...ai,
  ...bill,
  ...common,
  ...csv,
  ...home,
  ...input,
  ...list,
  ...payment,
  ...receipts,
  ...recurrence,
  ...reminders,
  ...settings,
  ...statistics,
  ...storage,
} as const;
