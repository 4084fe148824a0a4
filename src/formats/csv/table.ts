import { Refusal } from '../../domain/problems';
import { excerpt } from '../../domain/text';
import { checkRowCount, decodeUtf8 } from '../files';
import { headerScore, readHeader, type Header } from './columns';
import { parseCsv, type CsvRow } from './syntax';

export interface CsvTable extends Pick<Header, 'kind' | 'positions'> {
  name: string;
  headings: string[];
  ignoredColumns: string[];
  rows: CsvRow[];
}

const MOST_TITLE_ROWS = 100;
/** Zip (.xlsx, .ods, .numbers) and the older .xls. */
const WORKBOOK_STARTS = ['80,75,3,4', '208,207,17,224'];

interface Candidate {
  delimiter: string;
  row: CsvRow;
  header: Header;
}

function textOf(name: string, bytes: Uint8Array): string {
  if (WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join())) throw new Refusal('csv.workbook', { name });
  const text = decodeUtf8(bytes);
  if (text === null || text.slice(0, 2).includes('\0')) throw new Refusal('csv.notUtf8', { name });
  if (!/\S/.test(text)) throw new Refusal('files.empty', { name });
  if (/^\s*\{\s*"/.test(text)) throw new Refusal('csv.isJson', { name });
  return text;
}

/** The likeliest header among the first rows. The right separator is the one that reveals it. */
function findHeader(text: string): Candidate | undefined {
  const declared = /^"?sep=(\|)/i.exec(text)?.[1];
  let best: Candidate | undefined;
  let brokenQuote: unknown;
  for (const delimiter of declared ? [declared] : [',', ';', '\t']) {
    let seen = 0;
    try {
      for (const row of parseCsv(text, delimiter)) {
        const header = readHeader(row.cells);
        if (headerScore(header) > (best ? headerScore(best.header) : 0)) best = { delimiter, row, header };
        if (header.missing.length === 0 || (seen += 1) > MOST_TITLE_ROWS) break;
      }
    } catch (error) {
      // Under the wrong separator, good quoting can look broken.
      brokenQuote ??= error;
    }
  }
  if (!best && brokenQuote) throw brokenQuote;
  return best;
}

/** A picked file as a header and rows, or a refusal that names the cause. */
export function readTable(name: string, bytes: Uint8Array): CsvTable {
  const text = textOf(name, bytes);
  const found = findHeader(text);
  if (!found) throw new Refusal('csv.noHeader', { name });
  const { kind, positions, missing, repeated } = found.header;
  if (missing.length > 0)
    throw new Refusal('csv.missingColumns', { name, columns: missing.join(', '), count: missing.length });
  if (repeated) throw new Refusal('csv.repeatedColumn', { name, column: repeated });

  const rows: CsvRow[] = [];
  for (const row of parseCsv(text, found.delimiter)) {
    if (row.number > found.row.number) checkRowCount(name, rows.push(row));
  }
  const used = Object.values(positions);
  const headings = found.row.cells;
  const ignoredColumns = headings.filter((heading, index) => heading.trim() && !used.includes(index)).map(excerpt);
  return { name, kind, positions, headings, ignoredColumns, rows };
}
