import { problem, type Problem } from '../../domain/problems';
import { excerpt } from '../../domain/text';
import type { Column } from './columns';
import type { Sheet } from './sheet';
import type { CsvRow } from './syntax';

/** "1,250.00" or "84,20" without quotes: the figures before its comma, and those after. */
const FIRST_PART = /^\D{0,5}(?:\d{1,3}\.)?\d{1,4}$/;
const LAST_PART = /^(?:\d{3}(?:\.\d\d?)?|\d\d?) ?[$€£)]?$/;
const WORDS_ONLY: readonly (Column | null | undefined)[] = [
  'title',
  'notes',
  'category',
  'company',
  'currency',
  'method',
  'type',
];

/** Makes a function that says why a row's cells cannot be trusted to stand under their headings, if so. */
export function shiftFinder({
  rows,
  header,
  layout,
  positions,
  delimiter,
}: Sheet): (row: CsvRow) => Problem | undefined {
  const width = header?.width ?? Infinity;
  const position = positions.amount ?? -1;
  const seemsSplit = ({ cells }: CsvRow): boolean =>
    delimiter === ',' && LAST_PART.test(cells[position + 1] ?? '') && FIRST_PART.test(cells[position] ?? '');
  const next = layout.columns[position + 1];
  const others = rows.slice(0, 200).filter((row) => !seemsSplit(row));
  const nextHoldsFigures =
    others.some(({ cells }) => /^\W?\d[\d.,]*$/.test(cells[position + 1] ?? '')) ||
    (next ? !WORDS_ONLY.includes(next) : others.length === 0);
  // Some programs end every row, but not the header, with a separator.
  const usualWidth = rows.every((row) => row.width > width) ? width + 1 : width;

  return (row) => {
    const { cells } = row;
    const hasLostZeros = /^0\d\d\.|^000/.test(cells[position + 1] ?? '');
    if (seemsSplit(row) && (!nextHoldsFigures || hasLostZeros || row.width > usualWidth || cells.length > width)) {
      return problem('csv.splitAmount', { typed: excerpt(cells.slice(position, position + 2).join()) });
    }
    return cells.length > width && !layout.columns[cells.length - 1] ? problem('csv.extraCells') : undefined;
  };
}
