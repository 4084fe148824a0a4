import { defaultSettings } from './defaults';
import {
  methodOf,
  oneOf,
  readCompany,
  readCurrency,
  readIcon,
  readId,
  readInstant,
  readNotes,
  readReference,
  readStoredCategoryName,
  readStoredDay,
  readStoredTitle,
  type Reader,
} from './fields';
import { LIMITS } from './limits';
import { accepted, declined } from './problems';
import {
  REMINDER_MODES,
  STATUSES,
  type Attachment,
  type Bill,
  type BillTemplate,
  type Category,
  type Payday,
  type Payment,
  type Recurrence,
  type Schedule,
  type ScheduledReminder,
  type Series,
  type Settings,
} from './records';
import { readRepeat } from './series/repeat';
import { cleanText } from './text';

export type FieldKind<T> =
  | { kind: 'text'; read: Reader<T> }
  | { kind: 'count'; least?: 0; most: number }
  | { kind: 'amount' | 'flag' | 'offsets' | 'days' | 'instalments' };

export type FieldRule<T> = FieldKind<T> & {
  /** The value when a file leaves the field out. Without one, the field is required. */
  absent?: T;
  /** Worked out from other records, and so never taken from a file. */
  derived?: true;
};

/** Every field of a record, once. SQL, the backup, CSV and the forms all draw on these tables. */
export type FieldTable<Row> = { [Key in keyof Row]-?: FieldRule<Row[Key]> };

export function fieldNames<Row>(table: FieldTable<Row>): (keyof Row & string)[] {
  return Object.keys(table) as (keyof Row & string)[];
}

function text<T>(read: Reader<T>): { kind: 'text'; read: Reader<T> } {
  return { kind: 'text', read };
}

function optional<T>(read: Reader<T>): { kind: 'text'; read: Reader<T>; absent: null } {
  return { kind: 'text', read, absent: null };
}

function matching(pattern: RegExp, tidy: (typed: string) => string = cleanText): Reader<string> {
  return (typed) => (pattern.test(typed) ? accepted(tidy(typed)) : declined('input.invalid'));
}

const ID = text(readId);
const DAY = text(readStoredDay);
const INSTANT = text(readInstant);
const CURRENCY = text(readCurrency);
const AMOUNT = { kind: 'amount' } as const;
const FLAG = { kind: 'flag', absent: false } as const;
const SETTING = { ...text(matching(/^[^]{0,2000}$/)), absent: '' };
const DEFAULTS = defaultSettings('');

export const TEMPLATE_FIELDS = {
  title: text(readStoredTitle),
  amount: AMOUNT,
  currency: CURRENCY,
  categoryId: ID,
  company: optional(readCompany),
  notes: optional(readNotes),
  icon: optional(readIcon),
  autopay: FLAG,
  reminderMode: text(oneOf(REMINDER_MODES)),
  reminderOffsets: { kind: 'offsets' },
} satisfies FieldTable<BillTemplate>;

const SCHEDULE_FIELDS = {
  recurrence: text(readRepeat),
  anchor: DAY,
  monthDay: { kind: 'count', most: 31 },
} satisfies FieldTable<Schedule>;

export const BILL_FIELDS = {
  id: ID,
  ...TEMPLATE_FIELDS,
  dueDate: DAY,
  recurrence: text<Recurrence>((typed) => (typed === 'none' ? accepted(typed) : readRepeat(typed))),
  seriesId: optional(readId),
  period: optional(readStoredDay),
  nextBillId: optional(readId),
  isEstimate: FLAG,
  instalments: { kind: 'instalments', absent: [] },
  autopaid: { kind: 'days', absent: [] },
  status: { ...text(oneOf(STATUSES)), derived: true },
  paidAmount: { ...AMOUNT, derived: true },
  remaining: { ...AMOUNT, derived: true },
  lastPaidOn: { ...DAY, derived: true },
  createdAt: INSTANT,
  updatedAt: INSTANT,
} satisfies FieldTable<Bill>;

export const SERIES_FIELDS = {
  id: ID,
  ...TEMPLATE_FIELDS,
  ...SCHEDULE_FIELDS,
  amountVaries: FLAG,
  endDate: optional(readStoredDay),
  endCount: { kind: 'count', least: 0, most: LIMITS.seriesBills, absent: null },
  skips: { kind: 'days', absent: [] },
  unreviewed: FLAG,
  billCount: { kind: 'count', most: Infinity, derived: true },
  nextPeriod: { ...DAY, derived: true },
  createOn: { ...DAY, derived: true },
  createdAt: INSTANT,
} satisfies FieldTable<Series>;

export const PAYMENT_FIELDS = {
  id: ID,
  billId: ID,
  amount: AMOUNT,
  paidOn: DAY,
  method: text((typed) => accepted(methodOf(typed))),
  reference: optional(readReference),
  notes: optional(readNotes),
  automatic: FLAG,
  unseen: FLAG,
  methodAssumed: FLAG,
  amountAssumed: FLAG,
  replacedAmount: { ...AMOUNT, absent: null },
  replacedEstimate: FLAG,
  replacedInstalments: BILL_FIELDS.instalments,
  replacedSeriesAmount: { ...AMOUNT, absent: null },
  createdAt: INSTANT,
} satisfies FieldTable<Payment>;

export const ATTACHMENT_FIELDS = {
  id: ID,
  paymentId: ID,
  localUri: text(matching(/^[\w-]{1,100}\.\w{1,8}$/)),
  mimeType: text(matching(/^\w+\/[\w.+-]{1,100}$/)),
  sizeBytes: { kind: 'count', most: LIMITS.receiptBytes },
} satisfies FieldTable<Attachment>;

export const REMINDER_FIELDS = {
  id: ID,
  billId: ID,
  fireAt: INSTANT,
  osNotificationId: ID,
} satisfies FieldTable<ScheduledReminder>;

export const PAYDAY_FIELDS = {
  id: ID,
  name: text(readStoredTitle),
  amount: { ...AMOUNT, absent: null },
  currency: CURRENCY,
  ...SCHEDULE_FIELDS,
} satisfies FieldTable<Payday>;

export const CATEGORY_FIELDS = {
  id: ID,
  name: text(readStoredCategoryName),
  color: text(matching(/^#([0-9a-f]{3}){1,2}$/i, (hex) => (hex.length === 4 ? hex.replace(/\w/g, '$&$&') : hex))),
  builtIn: { kind: 'flag' },
} satisfies FieldTable<Category>;

export const SETTINGS_FIELDS = {
  currency: CURRENCY,
  remindersEnabled: { ...FLAG, absent: DEFAULTS.remindersEnabled },
  reminderOffsets: { kind: 'offsets', absent: DEFAULTS.reminderOffsets },
  reminderTime: { ...text(matching(/^([01]\d|2[0-3]):[0-5]\d$/)), absent: DEFAULTS.reminderTime },
  overdueNudge: { ...FLAG, absent: DEFAULTS.overdueNudge },
  dueSoonDays: { kind: 'count', most: LIMITS.dueSoonDays, absent: DEFAULTS.dueSoonDays },
  aiEnabled: FLAG,
  aiProvider: SETTING,
  aiBaseUrl: SETTING,
  aiModel: SETTING,
} satisfies FieldTable<Settings>;
