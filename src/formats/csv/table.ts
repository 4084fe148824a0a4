import { groupBy } from '../../domain/collections';
import { Refusal } from '../../domain/problems';
import { checkRowCount } from '../files';
import { isAmount } from './amounts';
import { isDate } from './dates';
import { essentialsNamed } from './headings';
import { ITEMS_PER_STEP, type Steps } from './steps';
import { parseCsv, type CsvRow, type CsvTable } from './syntax';
import { textOf, type CsvFile } from './text';

/** The comma is last, since it also stands inside the cells of files that use another. */
const DELIMITERS = ['\t', ';', '|', ','];
const MOST_TITLE_ROWS = 100;
/** Columns further to the right are ignored. */
export const MOST_COLUMNS_READ = 200;
/** The header is looked for in this much text, so that a huge file is gone through only once. */
const OPENING_LENGTH = 200_000;

export function holdsValues({ cells }: CsvRow): boolean {
  return cells.slice(0, MOST_COLUMNS_READ).some((cell) => isAmount(cell) || isDate(cell));
}

function openingRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  try {
    for (const row of parseCsv(text.slice(0, OPENING_LENGTH), delimiter)) if (rows.push(row) > MOST_TITLE_ROWS) break;
  } catch (error) {
    // Under the wrong separator, good quoting can look broken. Under the right one, reading the whole file reports it.
    if (!(error instanceof Refusal)) throw error;
  }
  return rows;
}

interface Start {
  delimiter: string;
  row: number;
  score: number;
}

/** The first row that names the most of what a bill needs, or else the first of the many that are equally wide. */
function startUnder(text: string, delimiter: string): Start {
  const rows = openingRows(text, delimiter).filter(({ cells }) => cells.length > 1);
  const [usual = []] = [...groupBy(rows, ({ width }) => width).values()].sort((a, b) => b.length - a.length);
  const first = rows.find((row) => row === usual[0] || (row.cells.length > 2 && holdsValues(row)));
  let best = { delimiter, row: first?.number ?? 1, score: usual.length / (MOST_TITLE_ROWS + 2) };
  for (const row of rows) {
    const score = essentialsNamed(row.cells.slice(0, MOST_COLUMNS_READ)) - (holdsValues(row) ? 1.5 : 0);
    if (score > 1 && score > best.score) best = { delimiter, row: row.number, score };
    if (score === 3) break;
  }
  return best;
}

/** A picked file as rows. The right separator is the one that reveals its header. */
export function* readTable(file: CsvFile, key: string, encoding?: string): Steps<CsvTable> {
  const text = textOf(file, key, encoding);
  const declared = /^"?sep=([,;\t|])/i.exec(text)?.[1];
  const { delimiter, row: start } = (declared ? [declared] : DELIMITERS)
    .map((each) => startUnder(text, each))
    .reduce((best, other) => (other.score > best.score || best.score === 0 ? other : best));

  const table: CsvTable = { name: file.name, delimiter, titleRows: [], rows: [] };
  for (const row of parseCsv(text, delimiter)) {
    const count = (row.number < start ? table.titleRows : table.rows).push(row);
    checkRowCount(file.name, count - 1);
    if (count % ITEMS_PER_STEP === 0) yield row.end / text.length;
  }
  if (table.rows.length === 0) throw new Refusal('files.empty', { name: file.name });
  return table;
}
