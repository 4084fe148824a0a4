import type { Money } from '../../domain/money/amounts';
import type { Bill, Category, Payment, Series } from '../../domain/records';
import type { DateColumn } from './dateColumn';
import type { Update } from './questions';
import type { SkippedRow } from './rows';
import type { Sheet } from './sheet';

export interface Tally {
  created: number;
  updated: number;
  unchanged: number;
}

export interface FormedSeries {
  /** That of its last row. */
  key: string;
  series: Series;
  /** Set where the file cannot say whether it goes on, so that the user can. */
  goesOn?: boolean;
}

/** Everything that an import does. It serves as the preview and as the report, so the two cannot differ. */
export interface ImportReport {
  rowCount: number;
  billTally: Tally;
  paymentTally: Tally;
  newBills: Bill[];
  /** Of the new bills. */
  totals: { amount: Money[]; remaining: Money[] };
  /** Those on bills that were stored already. */
  laterPayments: { payment: Payment; bill: Bill }[];
  /** `alsoLater` is set where later bills could change too. */
  updates: (Update & { alsoLater?: boolean })[];
  series: FormedSeries[];
  /** What catch-up adds, and what a new schedule or end takes away. */
  nextBills: Bill[];
  removedBills: Bill[];
  skipped: SkippedRow[];
  /** Rows that equal a stored record without having its id. */
  duplicates: number;
  /** New bills whose day has passed, in sheets that say nothing about paying. */
  maybePaid: number;
  /** Bills with payments whose currency changes. */
  currencyChanges: number;
  newCategories: Category[];
  sheets: { sheet: Sheet; dates: DateColumn[] }[];
}

export function emptyReport(): ImportReport {
  return {
    rowCount: 0,
    billTally: { created: 0, updated: 0, unchanged: 0 },
    paymentTally: { created: 0, updated: 0, unchanged: 0 },
    newBills: [],
    totals: { amount: [], remaining: [] },
    laterPayments: [],
    updates: [],
    series: [],
    nextBills: [],
    removedBills: [],
    skipped: [],
    duplicates: 0,
    maybePaid: 0,
    currencyChanges: 0,
    newCategories: [],
    sheets: [],
  };
}

export function changesAnything({ billTally, paymentTally }: ImportReport): boolean {
  return [billTally, paymentTally].some(({ created, updated }) => created + updated > 0);
}
