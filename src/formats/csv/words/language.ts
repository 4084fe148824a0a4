import type { Method, Recurrence, RepeatUnit } from '../../../domain/records';

/** Words and phrases, separated by commas. Case, accents, spaces and punctuation make no difference. */
export type List = string;

/** What a heading can say about its column. */
export type Heading =
  | 'id'
  | 'billId'
  | 'paymentId'
  | 'title'
  /** The title if nothing better is there, and otherwise notes. */
  | 'description'
  /** The title if there is not even a company. */
  | 'account'
  | 'amount'
  /** The amount if nothing better is there. */
  | 'sum'
  | 'currency'
  | 'dueDate'
  /** The due date if nothing better is there, and otherwise the date paid. */
  | 'paymentDate'
  | 'date'
  | 'startDate'
  /** The due date if nothing better is there. */
  | 'expiry'
  | 'month'
  | 'year'
  | 'category'
  | 'type'
  | 'company'
  | 'notes'
  | 'recurrence'
  /** A recurrence, or the month that a bill is for. */
  | 'period'
  | 'paid'
  | 'status'
  | 'amountPaid'
  | 'paidOn'
  /** The date paid if there is no due date, and otherwise that of an earlier bill. */
  | 'lastPaid'
  | 'method'
  | 'reference'
  | 'autopay'
  | 'endDate'
  | 'endCount'
  | 'active'
  | 'inactive';

/** "Active" says nothing about whether a bill is paid. */
export type RowStatus = 'paid' | 'unpaid' | 'active' | 'inactive' | 'income';

/** Everything that the import knows of one language. */
export interface Language {
  /** A dayjs locale, for the names of months and weekdays. */
  calendar: Pick<ILocale, 'months' | 'monthsShort' | 'weekdays' | 'weekdaysMin'>;
  /** More spellings, each list counted from January. */
  otherMonths?: string[][];
  /** What a shared currency sign means in a sheet with these headings. */
  currency?: string;
  /** The best of each list comes first. */
  headings: Partial<Record<Heading, List>>;
  /** A heading with one of these in it is about something else: "Date created", "Late fee". */
  unrelated: List;
  recurrences: Partial<Record<Recurrence, List>>;
  units: Record<RepeatUnit, List>;
  numbers: Record<number, List>;
  /** What may stand around a count and its unit. */
  every: List;
  /** What may stand around a day of the month. */
  aroundDay: List;
  and: List;
  lastDay: List;
  answers: Record<'yes' | 'no', List>;
  statuses: Partial<Record<RowStatus, List>>;
  methods: Record<Exclude<Method, 'other'>, List>;
  /** What stands in a cell that has no value. */
  blank?: List;
  automatic: List;
  income: List;
  /** What follows one of these in a title only says when: "until payday". */
  beforeTime?: List;
  /** Income in a type column only: as a title or category, each could be a bill. */
  moneyIn?: List;
  /** The other side of such a column. */
  moneyOut?: List;
  /** The letter for income in a type column, which counts only beside its letter for spending. */
  initials?: Record<string, string>;
  total: List;
  besideTotal?: List;
  estimate: List;
}
