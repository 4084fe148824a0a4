import { LIMITS } from '../../domain/limits';
import type { GroupingMark } from '../../domain/money/amounts';
import { problem, Refusal, type Problem } from '../../domain/problems';
import type { Day } from '../../domain/records';
import { excerpt, longerThan, nameKey } from '../../domain/text';
import { chosen, type ImportChoices } from './choices';
import { kindOf, missingColumns, positionsOf, type Column, type Layout, type Positions } from './columns';
import { exportDayOf, EXPORTED_COLUMNS, type FileKind } from './export';
import { guessLayout } from './guess';
import { unansweredWords, unknownWords } from './meanings';
import { Asked } from './questions';
import type { CsvRow, CsvTable } from './syntax';

/** Layouts that the user chose before, each with the header that it was for. */
export type RememberedLayouts = [header: string, layout: Layout][];

export interface SheetRow extends CsvRow {
  /** The cells as the file has them, once the user has corrected them. Such a row is not second-guessed. */
  correctedFrom?: string[];
}

/** A table whose columns are settled. */
export interface Sheet extends Omit<CsvTable, 'rows'> {
  key: string;
  kind: FileKind;
  table: CsvTable;
  layout: Layout;
  positions: Positions;
  header: CsvRow | undefined;
  rows: SheetRow[];
  /** It has exactly the columns that the app exports. */
  isOwnLayout: boolean;
  exportDay: Day | null;
}

/** What reading a sheet depends on, besides the sheet. */
export interface Conventions {
  choices: ImportChoices;
  today: Day;
  currency: string;
  grouping: GroupingMark;
}

export function headerKey({ rows }: CsvTable): string {
  return rows[0]?.cells.map((cell) => nameKey(excerpt(cell))).join('\u001f') ?? '';
}

export function rowKey(sheet: Pick<Sheet, 'key'>, { number }: CsvRow): string {
  return `${sheet.key}:${number}`;
}

export function headingOf({ header, positions }: Sheet, column: Column): string {
  return header?.cells[positions[column] ?? -1] ?? '';
}

export function cellsOf({ rows, positions }: Sheet, column: Column): string[] {
  const position = positions[column];
  return position === undefined ? [] : rows.map(({ cells }) => cells[position] ?? '');
}

export function ignoredHeadings({ header, layout }: Sheet): string[] {
  return (header?.cells ?? []).filter((cell, position) => cell.trim() && !layout.columns[position]).map(excerpt);
}

function checkValueLengths({ name, rows }: CsvTable, isRead: (position: number) => boolean): void {
  const isTooLong = (cell: string, position: number): boolean =>
    longerThan(cell, LIMITS.valueLength) && isRead(position);
  const row = rows.find(({ cells }) => cells.some(isTooLong));
  if (row) throw new Refusal('csv.valueTooLong', { name, row: row.number, limit: LIMITS.valueLength });
}

function doubtAbout(table: CsvTable, layout: Layout, isSure: boolean): Problem | undefined {
  const { name } = table;
  const [missing] = missingColumns(layout);
  if (missing) return problem('csv.missingColumn', { name, column: problem(`csv.columns.${missing}`) });
  if (!isSure) return problem(layout.hasHeader ? 'csv.unclearHeader' : 'csv.noHeader', { name });
  const words = unansweredWords(unknownWords(table, layout), layout).map(({ typed }) => `“${typed}”`);
  return words.length > 0
    ? problem('csv.unknownWords', { name, count: words.length, words: words.join(', ') })
    : undefined;
}

/** Settles a table's columns by the user's choice, an earlier one or the app's guess, or asks. */
export function sheetOf(
  table: CsvTable,
  key: string,
  choices: ImportChoices,
  remembered: RememberedLayouts,
  today: Day,
): Sheet {
  const header = headerKey(table);
  const own = Object.values(EXPORTED_COLUMNS).find((columns) => columns.join('\u001f').toLowerCase() === header);
  const given =
    chosen(choices, 'layout', key) ??
    (own ? { hasHeader: true, columns: [...own], words: [] } : new Map(remembered).get(header));
  const { layout, isSure } = given ? { layout: given, isSure: true } : guessLayout(table, today);
  checkValueLengths(table, (position) => !isSure || Boolean(layout.columns[position]));
  if (layout.columns.length < 2) throw new Refusal('csv.noColumns', { name: table.name });
  const text = doubtAbout(table, layout, isSure);
  if (text) throw new Asked({ kind: 'layout', key, text, table, layout });

  const rows = table.rows.slice(layout.hasHeader ? 1 : 0).map((row): SheetRow => {
    const cells = choices.cells?.[rowKey({ key }, row)];
    return cells ? { ...row, cells, correctedFrom: row.cells } : row;
  });
  return {
    ...table,
    key,
    kind: kindOf(layout),
    table,
    layout,
    positions: positionsOf(layout),
    header: layout.hasHeader ? table.rows[0] : undefined,
    rows,
    isOwnLayout: own !== undefined,
    exportDay: own ? exportDayOf(table.name) : null,
  };
}
