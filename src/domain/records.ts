/** An integer number of hundredths. Amounts are never fractions. */
export type Cents = number;
/** A calendar day, YYYY-MM-DD, in no time zone. */
export type Day = string;
/** A calendar month, YYYY-MM. */
export type Month = string;
/** An ISO 8601 moment in UTC. */
export type Instant = string;

export const STATUSES = ['unpaid', 'partial', 'paid', 'overdue'] as const;
export const RECURRENCES = ['none', 'monthly', 'yearly'] as const;
export const REMINDER_MODES = ['global', 'off', 'custom'] as const;
export const METHODS = ['cash', 'card', 'bank_transfer', 'direct_debit', 'other'] as const;

export type Status = (typeof STATUSES)[number];
export type Recurrence = (typeof RECURRENCES)[number];
export type ReminderMode = (typeof REMINDER_MODES)[number];
export type Method = (typeof METHODS)[number];

/** What a person enters about a bill. A successor copies these. */
export interface BillFields {
  title: string;
  amount: Cents;
  currency: string;
  dueDate: Day;
  categoryId: string;
  company: string | null;
  notes: string | null;
  recurrence: Recurrence;
  reminderMode: ReminderMode;
  reminderOffsets: number[];
}

/** A bill without the values that its payments and today's date decide. */
export interface BillFacts extends BillFields {
  id: string;
  seriesId: string | null;
  /** The day of the month that the series returns to after a short month. */
  seriesDay: number;
  /** Stays set after the successor is deleted, so that it never comes back. */
  nextBillId: string | null;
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

export interface Payment extends PaymentFields {
  id: string;
  billId: string;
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

/** Everything that a backup holds. */
export interface Household {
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
