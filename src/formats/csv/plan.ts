import { tallyPayments, withBalance } from '../../domain/bill/balance';
import { groupBy } from '../../domain/collections';
import type { GroupingMark } from '../../domain/money/amounts';
import { newSeries, NO_TERMS } from '../../domain/newRecords';
import type { Bill, Category, Day, Household, Payment, Series, SeriesFacts, Stamp } from '../../domain/records';
import { withProgress } from '../../domain/series/periods';
import { scheduleFrom } from '../../domain/series/schedule';
import { dateColumn, type DateOrder, type DateQuestion } from './dates';
import { startMerge, type Merge } from './merge';
import { cellsOf, dateColumnOf, eachRow, type SkippedRow } from './rows';
import type { CsvTable } from './table';

export interface ImportChoices {
  /** By the file's position among those picked. */
  dateOrders: Partial<Record<number, DateOrder>>;
  leaveOutDuplicates: boolean;
  createNextBills: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = { dateOrders: {}, leaveOutDuplicates: true, createNextBills: true };

export interface ImportReport extends Pick<Merge, 'billTally' | 'paymentTally' | 'duplicates' | 'currencyChanges'> {
  rowCount: number;
  skipped: SkippedRow[];
  ignoredColumns: string[];
  newCategories: string[];
  nextBills: { title: string; dueDate: Day }[];
}

export interface ImportPlan {
  kind: 'plan';
  report: ImportReport;
  /** Only what is new or different. */
  writes: { categories: Category[]; series: Series[]; bills: Bill[]; payments: Payment[] };
}

export interface ImportQuestion extends DateQuestion {
  kind: 'question';
  fileIndex: number;
  file: string;
}

function deriveBills(merge: Merge, before: ReadonlyMap<string, Bill>, { today, at }: Stamp): Map<string, Bill> {
  const paymentsByBill = groupBy(merge.payments.values(), ({ billId }) => billId);
  const bills = new Map<string, Bill>();
  for (const [id, facts] of merge.bills) {
    const old = before.get(id);
    const bill = withBalance(facts, tallyPayments(paymentsByBill.get(id) ?? []), today);
    const same =
      facts === old &&
      bill.paidAmount === old.paidAmount &&
      bill.lastPaidOn === old.lastPaidOn &&
      bill.status === old.status;
    bills.set(id, same ? old : Object.assign(bill, { updatedAt: at }));
  }
  return bills;
}

/** Everything that importing these files would do, or the question that must be answered first. */
export function planImport(
  tables: readonly CsvTable[],
  stored: Household,
  choices: ImportChoices,
  stamp: Stamp,
  localeGrouping: GroupingMark,
): ImportPlan | ImportQuestion {
  const merge = startMerge(stored, stamp, choices.leaveOutDuplicates);
  const skipped: SkippedRow[][] = [];
  // Bills first, whatever order the files were picked in, so that payments find them.
  for (const kind of ['bills', 'payments'] as const) {
    for (const [fileIndex, table] of tables.entries()) {
      if (table.kind !== kind) continue;
      const dates = dateColumn(cellsOf(table, dateColumnOf(table)), choices.dateOrders[fileIndex]);
      if (dates.question) return { kind: 'question', fileIndex, file: table.name, ...dates.question };
      skipped.push(
        eachRow(table, { readDay: dates.read, localeGrouping }, kind === 'bills' ? merge.takeBill : merge.takePayment),
      );
    }
  }

  const before = new Map(stored.bills.map((bill) => [bill.id, bill]));
  const bills = deriveBills(merge, before, stamp);
  const series: SeriesFacts[] = [];
  for (const bill of bills.values()) {
    if (bill.recurrence === 'none' || bill.seriesId !== null) continue;
    const seriesId = stamp.newId();
    series.push({
      ...newSeries(seriesId, bill, scheduleFrom(bill.dueDate, bill.recurrence), NO_TERMS, stamp),
      unreviewed: true,
    });
    bills.set(bill.id, { ...bill, seriesId, period: bill.dueDate });
  }

  const storedPayments = new Set(stored.payments);
  const { billTally, paymentTally, duplicates, currencyChanges, categories } = merge;
  return {
    kind: 'plan',
    report: {
      billTally,
      paymentTally,
      duplicates,
      currencyChanges,
      rowCount: tables.reduce((sum, { rows }) => sum + rows.length, 0),
      skipped: skipped.flat(),
      ignoredColumns: [...new Set(tables.flatMap(({ ignoredColumns }) => ignoredColumns))],
      newCategories: categories.created.map(({ name }) => name),
      nextBills: [],
    },
    writes: {
      categories: categories.created,
      series: withProgress(series, [...bills.values()]),
      bills: [...bills.values()].filter((bill) => bill !== before.get(bill.id)),
      payments: [...merge.payments.values()].filter((payment) => !storedPayments.has(payment)),
    },
  };
}
