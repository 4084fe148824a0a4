import { readId, type Reader } from '../../domain/fields';
import { readAmount, splitAmount, type GroupingMark } from '../../domain/money/amounts';
import { currenciesOfSign } from '../../domain/money/currencies';
import { problem, type Problem, type Reading } from '../../domain/problems';
import type { Cents, Day } from '../../domain/records';
import { excerpt, letters } from '../../domain/text';
import { groupingOfColumn } from './amounts';
import { splitHeading, type Column } from './columns';
import type { CsvRow } from './syntax';
import type { CsvTable } from './table';

export interface SkippedRow {
  file: string;
  row: number;
  reason: Problem;
}

/** Thrown to leave a row out. Not an Error, since a stack for each of 200,000 rows would be slow. */
class Skip {
  constructor(readonly reason: Problem) {}
}

export function skip(reason: Problem): never {
  throw new Skip(reason);
}

export function valueOf<T>(reading: Reading<T>, column: Column): T {
  return reading.ok
    ? reading.value
    : skip(problem('csv.inColumn', { column: problem(`csv.columns.${column}`), problem: reading.problem }));
}

/** One row's cells, read by the same rules as the forms. */
export interface RowCells {
  id: string | null;
  amount: Cents;
  day: Day;
  /** Currency signs and codes beside the amount, or else in its heading. */
  signs: string[];
  /** Undefined when the file lacks that column, so that an update keeps what is stored. */
  read<T>(column: Column, reader: Reader<T>): T | undefined;
}

const TOTALS =
  /^(?:sub|grand|monthly|yearly|annual)?(?:totals?|sum|summe|gesamt)(?:due|amount|bills|monthly|permonth)?$/;

export function dateColumnOf({ kind }: CsvTable): Column {
  return kind === 'bills' ? 'dueDate' : 'paidOn';
}

export function cellsOf({ rows, positions }: CsvTable, column: Column): string[] {
  return rows.map(({ cells }) => cells[positions[column] ?? -1] ?? '');
}

/** Hands each well-formed row to `take`, and returns the others, and those it skipped, with their reasons. */
export function eachRow(
  table: CsvTable,
  conventions: { readDay: Reader<Day>; localeGrouping: GroupingMark },
  take: (row: RowCells) => void,
): SkippedRow[] {
  const { positions, headings } = table;
  const grouping = groupingOfColumn(cellsOf(table, 'amount'), conventions.localeGrouping);
  const amountHeading = headings[positions.amount ?? -1] ?? '';
  const headingSigns = [splitHeading(amountHeading).remark].filter((sign) => currenciesOfSign(sign).length > 0);
  const rowOfId = new Map<string, number>();

  function takeRow({ number, cells }: CsvRow): void {
    const text = (column: Column): string | undefined => cells[positions[column] ?? -1];
    const amountText = text('amount') ?? '';
    if (cells.length > headings.length && cells.slice(headings.length).some((cell) => cell.trim()))
      skip(problem('csv.extraCells'));
    const day = conventions.readDay(text(dateColumnOf(table)) ?? '');
    if (!day.ok && amountText === amountHeading) skip(problem('csv.repeatedHeader'));
    if (!day.ok && cells.some((cell) => TOTALS.test(letters(cell.slice(0, 40))))) skip(problem('csv.totalsRow'));

    const idText = text('id')?.trim();
    const id = idText ? valueOf(readId(idText), 'id') : null;
    const earlier = id === null ? undefined : rowOfId.get(id);
    if (earlier !== undefined) skip(problem('csv.duplicateId', { id: excerpt(idText ?? ''), row: earlier }));
    const sign = splitAmount(amountText)?.sign;
    take({
      id,
      day: valueOf(day, dateColumnOf(table)),
      amount: valueOf(readAmount(amountText, grouping), 'amount'),
      signs: sign ? [sign] : headingSigns,
      read(column, reader) {
        const cell = text(column);
        return cell === undefined ? undefined : valueOf(reader(cell), column);
      },
    });
    if (id !== null) rowOfId.set(id, number);
  }

  const skipped: SkippedRow[] = [];
  for (const row of table.rows) {
    try {
      takeRow(row);
    } catch (thrown) {
      if (!(thrown instanceof Skip)) throw thrown;
      skipped.push({ file: table.name, row: row.number, reason: thrown.reason });
    }
  }
  return skipped;
}
