import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/problems';
import { unescaped } from './escaping';

export interface CsvRow {
  /** As a spreadsheet numbers it: blank rows count, and a line break inside a cell does not. */
  number: number;
  /** Without the empty cells at its end. A cell past the limit on values is cut, and stays past it. */
  cells: string[];
  /** Empty cells included. */
  width: number;
  /** Where in the text it ends. */
  end: number;
}

export interface CsvTable {
  name: string;
  delimiter: string;
  /** What stands above the header. */
  titleRows: CsvRow[];
  /** The header, if there is one, and all that follows it. */
  rows: CsvRow[];
}

/** A spreadsheet's own limit. */
const MOST_COLUMNS = 16_384;
/** Quotation marks inside a cell are written twice. */
const LONGEST_KEPT = 2 * (LIMITS.valueLength + 2);

/** Semicolons and tabs count too: spreadsheets in many countries would start a new cell there. */
const STANDS_BARE = /^(?! )[^",;\t\r\n]*$/;

export function csvLine(cells: readonly string[]): string {
  return `${cells.map((cell) => (STANDS_BARE.test(cell) ? cell : `"${cell.split('"').join('""')}"`)).join(',')}\r\n`;
}

/** Yields rows one at a time, so that a caller can stop at a limit. Rows without any text are left out. */
export function* parseCsv(text: string, delimiter: string): Generator<CsvRow> {
  const cellEnd = new RegExp(`[${delimiter}\\r\\n]`, 'g');
  let at = 0;
  let number = 0;

  function bareCell(): string {
    const start = at;
    cellEnd.lastIndex = at;
    at = cellEnd.test(text) ? cellEnd.lastIndex - 1 : text.length;
    return text.slice(start, Math.min(at, start + LONGEST_KEPT));
  }

  function quotedCell(open: number): string {
    let close = text.indexOf('"', open + 1);
    while (close >= 0 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
    if (close < 0) throw new Refusal('csv.openQuote', { row: number });
    const inside = text.slice(open + 1, Math.min(close, open + 1 + LONGEST_KEPT)).replace(/""/g, '"');
    at = close + 1;
    const after = bareCell();
    if (!after.trim()) return inside;
    // A stray quote that ran on to a later row's quote would swallow the rows between.
    if (inside.includes(delimiter) || /[\r\n]/.test(inside)) throw new Refusal('csv.openQuote', { row: number });
    return `"${inside}"${after}`;
  }

  function cell(): string {
    if (text[at] === delimiter) return '';
    let first = at;
    while (text[first] === ' ') first += 1;
    return unescaped(text[first] === '"' ? quotedCell(first) : bareCell());
  }

  while (at < text.length) {
    number += 1;
    const cells = text[at] === '\n' || text[at] === '\r' ? [] : [cell()];
    while (text[at] === delimiter) {
      at += 1;
      if (cells.push(cell()) > MOST_COLUMNS)
        throw new Refusal('csv.tooManyColumns', { row: number, limit: MOST_COLUMNS });
    }
    at += text[at] === '\r' && text[at + 1] === '\n' ? 2 : 1;
    let filled = cells.length;
    while (filled > 0 && !cells[filled - 1]?.trim()) filled -= 1;
    if (filled > 0)
      yield { number, cells: filled < cells.length ? cells.slice(0, filled) : cells, width: cells.length, end: at };
  }
}
