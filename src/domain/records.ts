/** An integer number of hundredths. Amounts are never fractions. */
export type Cents = number;
/** A calendar day, YYYY-MM-DD, in no time zone. */
export type Day = string;
/** A calendar month, YYYY-MM. */
export type Month = string;
/** An ISO 8601 moment in UTC. */
export type Instant = string;

export const STATUSES = ['unpaid', 'partial', 'paid', 'overdue'] as const;
export const REPEAT_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export const REMINDER_MODES = ['global', 'off', 'custom'] as const;
export const METHODS = ['cash', 'card', 'bank_transfer', 'direct_debit', 'other'] as const;

export type Status = (typeof STATUSES)[number];
export type RepeatUnit = (typeof REPEAT_UNITS)[number];
export type ReminderMode = (typeof REMINDER_MODES)[number];
export type Method = (typeof METHODS)[number];

/** How often something comes round, in the one spelling that the database and files share. */
export type Repeat =
  'weekly' | 'monthly' | 'yearly' | `every ${number} ${RepeatUnit}` | `monthly on ${number} and ${number}`;
export type Recurrence = 'none' | Repeat;

export interface Schedule {
  recurrence: Repeat;
  /** The first scheduled date. */
  anchor: Day;
  /** The day of the month to return to after a short month. */
  monthDay: number;
}

/** What a series hands on to each new bill. */
export interface BillTemplate {
  title: string;
  amount: Cents;
  currency: string;
  categoryId: string;
  company: string | null;
  notes: string | null;
  /** Null leaves it to be guessed from the title. */
  icon: string | null;
  autopay: boolean;
  reminderMode: ReminderMode;
  reminderOffsets: number[];
}

/** What a person enters about a bill. */
export interface BillFields extends BillTemplate {
  dueDate: Day;
  recurrence: Recurrence;
}

/** At most one of the two is set. */
export interface SeriesEnd {
  endDate: Day | null;
  endCount: number | null;
}

/** What the bill form sets on the series rather than on the bill. */
export interface SeriesTerms extends SeriesEnd {
  amountVaries: boolean;
}

export interface SeriesFacts extends BillTemplate, Schedule, SeriesTerms {
  id: string;
  /** Scheduled dates that get no bill, in order. */
  skips: Day[];
  /** Worked out from version 1 data. It makes no bill until any questions about it are answered. */
  unreviewed: boolean;
  createdAt: Instant;
}

/** A series as it is stored, with what follows from its bills, so that nothing has to read its history. */
export interface Series extends SeriesFacts {
  billCount: number;
  /** The first scheduled date with neither a bill nor a skip. It may lie past the end. */
  nextPeriod: Day;
  /** The day from which catch-up makes that period's bill. Null once the series has ended. */
  createOn: Day | null;
}

export interface Instalment {
  day: Day;
  amount: Cents;
}

/** A bill without the values that its payments and today's date decide. */
export interface BillFacts extends BillFields {
  id: string;
  seriesId: string | null;
  /** The scheduled date that it stands for, wherever its due date has moved. Null outside a series. */
  period: Day | null;
  nextBillId: string | null;
  isEstimate: boolean;
  /** In date order, adding up to the amount. Empty without a plan. */
  instalments: Instalment[];
  /** The due days that autopay has had its one turn at, whatever became of the payment. */
  autopaid: Day[];
  createdAt: Instant;
  updatedAt: Instant;
}

export interface PaymentTally {
  paidAmount: Cents;
  lastPaidOn: Day | null;
}

export interface Bill extends BillFacts, PaymentTally {
  remaining: Cents;
  status: Status;
}

export interface PaymentFields {
  amount: Cents;
  paidOn: Day;
  method: Method;
  reference: string | null;
  notes: string | null;
}

/** What a "final amount" replaced, so that correcting or deleting the payment can put it right. */
export interface Replaced {
  /** Null on any other payment. */
  replacedAmount: Cents | null;
  replacedEstimate: boolean;
  replacedInstalments: Instalment[];
  /** Set when it was also for later bills. */
  replacedSeriesAmount: Cents | null;
}

export interface Payment extends PaymentFields, Replaced {
  id: string;
  billId: string;
  /** Recorded by autopay, and not edited since. */
  automatic: boolean;
  /** Automatic, and still listed on Home. */
  unseen: boolean;
  /** Nobody chose the method, so it says nothing about the next payment's. */
  methodAssumed: boolean;
  /** An estimate was marked as paid without a figure, so the amount is that guess. */
  amountAssumed: boolean;
  createdAt: Instant;
}

export interface Attachment {
  id: string;
  paymentId: string;
  /** A file name inside the receipts folder, whose own path changes when iOS updates the app. */
  localUri: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Category {
  id: string;
  name: string;
  color: string;
  builtIn: boolean;
}

export interface Settings {
  currency: string;
  remindersEnabled: boolean;
  reminderOffsets: number[];
  reminderTime: string;
  overdueNudge: boolean;
  dueSoonDays: number;
  aiEnabled: boolean;
  aiProvider: string;
  aiBaseUrl: string;
  aiModel: string;
}

export interface Payday extends Schedule {
  id: string;
  name: string;
  amount: Cents | null;
  currency: string;
}

/** Everything that a backup holds. */
export interface Household {
  /** Autopay has dealt with every due before this day. Null before the first catch-up. */
  caughtUpOn: Day | null;
  series: Series[];
  paydays: Payday[];
  bills: Bill[];
  payments: Payment[];
  categories: Category[];
  settings: Settings;
}

export interface ScheduledReminder {
  id: string;
  billId: string;
  fireAt: Instant;
  osNotificationId: string;
}

/** The day and instant at which an action happens, and its source of new ids. */
export interface Stamp {
  today: Day;
  at: Instant;
  newId: () => string;
}
