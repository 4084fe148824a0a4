import { chunks } from '../domain/collections';
import { fieldNames, type FieldRule, type FieldTable } from '../domain/fieldTables';
import { alongside, type Sql, type SqlValue } from './database';

/** Called with the number of rows just stored. */
export type OnRows = (count: number) => void;

const ROWS_PER_STATEMENT = 2000;
const MANY_ROWS = 200;

function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function asJson(column: string, { kind }: FieldRule<unknown>): string {
  if (kind === 'flag') return `json(iif(${column}, 'true', 'false'))`;
  return kind === 'text' || kind === 'amount' || kind === 'count' ? column : `json(${column})`;
}

/**
 * Makes a function that reads rows, given the SQL after `FROM table`. They come back as one JSON text,
 * which is several times faster than stepping through them.
 */
export function selector<Row>(
  table: string,
  rules: FieldTable<Row>,
): (sql: Sql, clauses: string, params?: readonly SqlValue[]) => Promise<Row[]> {
  const fields = fieldNames(rules);
  const members = fields.map((field) => `'${field}', ${asJson(columnOf(field), rules[field])}`);
  const start = `SELECT json_group_array(json_object(${members.join(', ')})) AS list FROM (SELECT ${fields.map(columnOf).join(', ')} FROM ${table}`;
  return async (sql, clauses, params) => {
    const [row] = await sql.all<{ list: string }>(`${start} ${clauses})`, params);
    return JSON.parse(row?.list ?? '[]') as Row[];
  };
}

/** Runs a query whose one column is a JSON `item`. As with `selector`, they come back as one text. */
export async function selectItems<Item>(sql: Sql, query: string, params: readonly SqlValue[] = []): Promise<Item[]> {
  const [row] = await sql.all<{ list: string }>(`SELECT json_group_array(json(item)) AS list FROM (${query})`, params);
  return JSON.parse(row?.list ?? '[]') as Item[];
}

/** For `IN (${LISTED})`, with the list bound as one JSON array. */
export const LISTED = 'SELECT value FROM json_each(?)';

/**
 * Makes a function that inserts rows, or updates those whose id exists.
 * Rows travel as one JSON array a statement, which is many times faster than a statement a row.
 */
export function upserter<Row>(
  table: string,
  rules: FieldTable<Row>,
  computed: Record<string, (row: Row) => SqlValue> = {},
): (sql: Sql, rows: readonly Row[], onRows?: OnRows) => Promise<void> {
  const fields = fieldNames(rules);
  const columns = [...fields, ...Object.keys(computed)].map(columnOf);
  const readers = [...fields.map((field) => (row: Row) => row[field]), ...Object.values(computed)];
  const updates = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);

  function statementFor(rows: readonly Row[]): [source: string, params: string[]] {
    const varying: ((row: Row) => unknown)[] = [];
    const shared: unknown[] = [];
    // Among many rows, a value that all of them have travels once. A few rows keep to one statement, prepared once.
    const values = readers.map((read) => {
      const first = rows.length >= MANY_ROWS && rows[0] ? read(rows[0]) : undefined;
      const isShared = first !== undefined && rows.every((row) => isSame(read(row), first));
      return isShared ? `?2 ->> '$[${shared.push(first) - 1}]'` : `item ->> '$[${varying.push(read) - 1}]'`;
    });
    const list = JSON.stringify(rows.map((row) => varying.map((read) => read(row))));
    // Materialised, or SQLite would write out and parse each row again for every column.
    return [
      `WITH given AS MATERIALIZED (SELECT jsonb(value) AS item FROM json_each(?1))
       INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM given WHERE true
       ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
      shared.length > 0 ? [list, JSON.stringify(shared)] : [list],
    ];
  }

  return async (sql, rows, onRows) => {
    let storing = Promise.resolve();
    for (const chunk of chunks(rows, ROWS_PER_STATEMENT)) {
      const statement = await alongside(storing, () => statementFor(chunk));
      storing = sql.run(...statement).then(() => onRows?.(chunk.length));
    }
    await storing;
  };
}

function isSame(a: unknown, b: unknown): boolean {
  return a === b || (Array.isArray(a) && Array.isArray(b) && a.length + b.length === 0);
}

export async function removeRows(sql: Sql, table: string, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await sql.run(`DELETE FROM ${table} WHERE id IN (${LISTED})`, [JSON.stringify(ids)]);
}
