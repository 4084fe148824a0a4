import { isDay } from '../../domain/calendar/days';
import { LIMITS } from '../../domain/limits';
import { decimalText } from '../../domain/money/amounts';
import type { Bill, Category, Day, Household, Payment, Recurrence, Series } from '../../domain/records';
import { isRunning } from '../../domain/series/periods';
import { outgoingFile, type OutgoingFile } from '../files';
import { escaped } from './escaping';
import { csvLine } from './syntax';

export const EXPORTED_COLUMNS = {
  bills: ['id', 'title', 'amount', 'currency', 'dueDate', 'category', 'company', 'notes', 'recurrence'],
  payments: ['id', 'billId', 'amount', 'paidOn', 'method', 'reference', 'notes'],
} as const;

export const EXPORTED_BILL_FIELDS = [
  ...EXPORTED_COLUMNS.bills.filter((column) => column !== 'category'),
  'categoryId',
  'seriesId',
  'status',
] as const;

export type FileKind = keyof typeof EXPORTED_COLUMNS;

type ExportedBill = Pick<Bill, (typeof EXPORTED_BILL_FIELDS)[number]>;
type ExportedPayment = Pick<Payment, (typeof EXPORTED_COLUMNS.payments)[number]>;

/** As much of a household as an export reads. */
export interface Exported extends Pick<Household, 'series' | 'categories'> {
  bills: readonly ExportedBill[];
  payments: readonly ExportedPayment[];
}

/** These are the app's own spellings, which import reads in whatever form a spreadsheet gives them. */
const UNESCAPED = new Set(['currency', 'dueDate', 'recurrence', 'paidOn', 'method']);

function cellOf(column: string, value: string | number | null | undefined): string {
  if (typeof value === 'number') return decimalText(value);
  return !value || UNESCAPED.has(column) || isMinted(value) ? (value ?? '') : escaped(value);
}

function fileText(kind: FileKind, rows: readonly string[][]): string {
  return `\ufeff${csvLine(EXPORTED_COLUMNS[kind])}${rows.map(csvLine).join('')}`;
}

/** No column holds a series' end, and an open bill that recurs would start it again wherever it is imported. */
export function exportedRecurrence(bill: ExportedBill, series: Series | undefined): Recurrence {
  return series && !isRunning(series) && bill.status !== 'paid' ? 'none' : bill.recurrence;
}

export function billsCsv(bills: readonly ExportedBill[], categories: readonly Category[]): string {
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const rows = bills.map((bill) =>
    EXPORTED_COLUMNS.bills.map((column) =>
      cellOf(column, column === 'category' ? names.get(bill.categoryId) : bill[column]),
    ),
  );
  return fileText('bills', rows);
}

export function paymentsCsv(payments: readonly ExportedPayment[]): string {
  const rows = payments.map((payment) => EXPORTED_COLUMNS.payments.map((column) => cellOf(column, payment[column])));
  return fileText('payments', rows);
}

/** Halves the records until each part is within what import reads. */
function inParts<T>(records: readonly T[], write: (part: readonly T[]) => string): Uint8Array<ArrayBuffer>[] {
  const bytes = records.length <= LIMITS.fileRows ? new TextEncoder().encode(write(records)) : null;
  if (bytes && bytes.length <= LIMITS.fileBytes) return [bytes];
  const half = records.length >> 1;
  return [...inParts(records.slice(0, half), write), ...inParts(records.slice(half), write)];
}

/** The bills file and the payments file, or more of each where one would be past a limit. */
export function csvExports({ series, bills, payments, categories }: Exported, today: Day): OutgoingFile[] {
  const seriesById = new Map<string | null, Series>(series.map((each) => [each.id, each]));
  const written = bills.map((bill) => {
    const recurrence = exportedRecurrence(bill, seriesById.get(bill.seriesId));
    return recurrence === bill.recurrence ? bill : { ...bill, recurrence };
  });
  const contents = {
    bills: inParts(written, (part) => billsCsv(part, categories)),
    payments: inParts(payments, paymentsCsv),
  };
  return Object.entries(contents).flatMap(([kind, parts]) =>
    parts.map((bytes, index) =>
      outgoingFile(`${kind}-${today}${parts.length > 1 ? `-part-${index + 1}` : ''}.csv`, 'text/csv', bytes),
    ),
  );
}

/** The day of an export that has kept the start of its name. */
export function exportDayOf(name: string): Day | null {
  const [, day = ''] = /^(?:bills|payments)-(.{10})/.exec(name) ?? [];
  return isDay(day) ? day : null;
}

/** The app's ids are UUIDs. Any other id may be no more than a row's number. */
export function isMinted(id: string | null): boolean {
  return id?.length === 36 && /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i.test(id);
}
