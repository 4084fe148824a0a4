import { readId, type Reader } from '../../domain/fields';
import { accepted, declined, problem, type Problem, type Reading } from '../../domain/problems';
import { excerpt, westernDigits } from '../../domain/text';
import { LEAVE_OUT, type Column, type WordColumn, type WordMeaning } from './columns';
import type { DateColumn } from './dateColumn';
import { isMinted } from './export';
import { meaningsIn } from './meanings';
import { headingOf, rowKey, type Sheet, type SheetRow } from './sheet';
import { shiftFinder } from './shifts';
import { eachInSteps, type Steps } from './steps';
import { isBlank } from './words';

export interface SkippedRow {
  source: RowCells;
  reason: Problem;
}

export interface RowsRead<Row> {
  rows: Row[];
  skipped: SkippedRow[];
  dates: DateColumn[];
}

/** Thrown to leave a row out. Not an Error, since a stack for each of 200,000 rows would be slow. */
export class Skip {
  constructor(readonly problem: Problem) {}
}

export function skip(reason: Problem): never {
  throw new Skip(reason);
}

export function valueOf<T>(reading: Reading<T>, column: Column): T {
  return reading.ok ? reading.value : skipFor(column, reading.problem);
}

export function skipFor(column: Column, reason: Problem): never {
  return skip(problem('csv.inColumn', { column: problem(`csv.columns.${column}`), problem: reason }));
}

/** One row's cells, read by the same rules as the forms. */
export class RowCells {
  id: string | null = null;

  constructor(
    readonly sheet: Sheet,
    readonly row: SheetRow,
  ) {}

  get key(): string {
    return rowKey(this.sheet, this.row);
  }

  /** The app wrote this row, so it holds a record exactly as it was stored. */
  get isExported(): boolean {
    return this.sheet.isOwnLayout && this.id !== null && (this.sheet.exportDay !== null || isMinted(this.id));
  }

  text(column: Column): string {
    const position = this.sheet.positions[column];
    return position === undefined ? '' : (this.row.cells[position] ?? '');
  }

  /** Undefined when the row has no such cell, so that an update keeps what is stored, and null when it is empty. */
  read<T>(column: Column, reader: Reader<T>): T | null | undefined {
    const position = this.sheet.positions[column];
    if (position === undefined) return undefined;
    const cell = this.row.cells[position];
    if (cell === undefined) return position < this.row.width ? null : undefined;
    return cell.trim() ? valueOf(reader(cell), column) : null;
  }
}

/** A dash means nothing, like an empty cell. */
export function wordReader<Column extends WordColumn>(
  sheet: Sheet,
  column: Column,
  otherwise?: WordMeaning[Column],
): Reader<WordMeaning[Column] | null> {
  const meaningOf = meaningsIn(column, headingOf(sheet, column), sheet.layout.words);
  return (cell) => {
    const value = meaningOf(cell) ?? (isBlank(cell) ? null : otherwise);
    return value === undefined || value === LEAVE_OUT
      ? declined('csv.wordLeftOut', { typed: excerpt(cell) })
      : accepted(value as WordMeaning[Column] | null);
  };
}

/** Reads each well-formed row, and lists the others, and those that `read` skips, with their reasons. */
export function* readRows<Row>(sheet: Sheet, read: (source: RowCells) => Row): Steps<Omit<RowsRead<Row>, 'dates'>> {
  const rows: Row[] = [];
  const skipped: SkippedRow[] = [];
  const rowOfId = new Map<string | null, number>();
  const shiftIn = shiftFinder(sheet);

  yield* eachInSteps(sheet.rows, (row) => {
    const source = new RowCells(sheet, row);
    try {
      const shift = row.correctedFrom ? undefined : shiftIn(row);
      if (shift) skip(shift);
      const id = (source.id = source.read('id', readId) ?? null);
      const value = read(source);
      const earlier = rowOfId.get(id);
      if (earlier !== undefined) skip(problem('csv.duplicateId', { id: excerpt(id ?? ''), row: earlier }));
      if (id !== null) rowOfId.set(id, row.number);
      rows.push(value);
    } catch (thrown) {
      if (!(thrown instanceof Skip)) throw thrown;
      skipped.push({ source, reason: thrown.problem });
    }
  });
  return { rows, skipped };
}

/** For a column of amounts or dates where "n/a" or "ongoing" is as good as an empty cell. */
export function withFigures<T>(reader: Reader<T>): Reader<T | null> {
  return (cell) => (/\d/.test(westernDigits(cell)) ? reader(cell) : accepted(null));
}

/** The rows of several files, less those that an earlier file has too. Equal rows within one file are all kept. */
export function withoutRepeats<Row extends { source: RowCells }>(
  bySheet: readonly Row[][],
  skipped: SkippedRow[],
  valuesOf: (row: Row) => unknown[],
): Row[] {
  if (bySheet.length <= 1) return bySheet[0] ?? [];
  const firstIn = new Map<string | null, Sheet>();
  return bySheet.flat().filter((row) => {
    const { source } = row;
    const key = isMinted(source.id) ? source.id : [source.id, ...valuesOf(row)].join('\u001f');
    const sheet = firstIn.get(key) ?? source.sheet;
    firstIn.set(key, sheet);
    if (sheet !== source.sheet) skipped.push({ source, reason: problem('csv.inOtherFile', { name: sheet.name }) });
    return sheet === source.sheet;
  });
}
