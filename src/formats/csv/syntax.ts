import { Refusal } from '../../domain/problems';

export interface CsvRow {
  /** As a spreadsheet numbers it: blank rows count, and a line break inside a cell does not. */
  number: number;
  cells: string[];
}

/** A spreadsheet's own limit. */
const MOST_COLUMNS = 16_384;

// Apostrophes already in front get one more, so that reading back is exact.
const FORMULA = /^'*[=+\-@\t\r]/;

/** Semicolons and tabs count too: spreadsheets in many countries would start a new cell there. */
const STANDS_BARE = /^(?! )[^",;\t\r\n]*$/;

function writeCell(text: string): string {
  const cell = text.replace(FORMULA, "'$&");
  return STANDS_BARE.test(cell) ? cell : ['', cell.split('"').join('""'), ''].join('"');
}

export function writeCsv(rows: readonly (readonly string[])[]): string {
  return `\ufeff${rows.map((cells) => cells.map(writeCell).join(',')).join('\r\n')}\r\n`;
}

function asTyped(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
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
    return text.slice(start, at);
  }

  function quotedCell(open: number): string {
    let close = text.indexOf('"', open + 1);
    while (close >= 0 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
    if (close < 0) throw new Refusal('csv.openQuote', { row: number });
    const inside = text.slice(open + 1, close).replace(/""/g, '"');
    at = close + 1;
    const after = bareCell();
    if (!after.trim()) return inside;
    // A stray quote that ran on to a later row's quote would swallow the rows between.
    if (inside.includes(delimiter) || /[\r\n]/.test(inside)) throw new Refusal('csv.openQuote', { row: number });
    return `"${inside}"${after}`;
  }

  function cell(): string {
    let first = at;
    while (text[first] === ' ') first += 1;
    return asTyped(text[first] === '"' ? quotedCell(first) : bareCell());
  }

  while (at < text.length) {
    number += 1;
    const cells = [cell()];
    while (text[at] === delimiter) {
      at += 1;
      if (cells.push(cell()) > MOST_COLUMNS)
        throw new Refusal('csv.tooManyColumns', { row: number, limit: MOST_COLUMNS });
    }
    at += text.startsWith('\r\n', at) ? 2 : 1;
    if (cells.some((value) => value.trim())) yield { number, cells };
  }
}
