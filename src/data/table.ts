import { chunks } from '../domain/collections';
import type { Sql, SqlValue } from './database';

/** Called with the number of rows just stored. */
export type OnRows = (count: number) => void;

const ROWS_PER_STATEMENT = 2000;

function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** `due_date AS dueDate, …` */
export function selectList(fields: readonly string[]): string {
  return fields.map((field) => `${columnOf(field)} AS ${field}`).join(', ');
}

/**
 * Makes a function that reads rows, given the SQL after `FROM table`. They come back as one JSON text,
 * which is several times faster than stepping through them. `jsonFields` hold JSON themselves.
 */
export function selector<Row>(
  table: string,
  fields: readonly (keyof Row & string)[],
  jsonFields: readonly (keyof Row)[] = [],
): (sql: Sql, clauses: string, params?: readonly SqlValue[]) => Promise<Row[]> {
  const members = fields.map(
    (field) => `'${field}', ${jsonFields.includes(field) ? `json(${columnOf(field)})` : columnOf(field)}`,
  );
  const start = `SELECT json_group_array(json_object(${members.join(', ')})) AS list FROM (SELECT ${fields.map(columnOf).join(', ')} FROM ${table}`;
  return async (sql, clauses, params) => {
    const [row] = await sql.all<{ list: string }>(`${start} ${clauses})`, params);
    return JSON.parse(row?.list ?? '[]') as Row[];
  };
}

/** For `IN (${LISTED})`, with the list bound as one JSON array. */
export const LISTED = 'SELECT value FROM json_each(?)';

/**
 * Makes a function that inserts rows, or updates those whose id exists.
 * Rows travel as one JSON array a statement, which is many times faster than a statement a row.
 */
export function upserter<Row>(
  table: string,
  fields: readonly (keyof Row & string)[],
  computed: Record<string, (row: Row) => SqlValue> = {},
): (sql: Sql, rows: readonly Row[], onRows?: OnRows) => Promise<void> {
  const columns = [...fields, ...Object.keys(computed)].map(columnOf);
  const extras = Object.values(computed);
  const updates = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  // Materialised, or SQLite would write out and parse each row again for every column.
  const statement = `WITH given AS MATERIALIZED (SELECT jsonb(value) AS item FROM json_each(?))
    INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `item ->> ${index}`).join(', ')} FROM given WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;

  function valuesOf(row: Row): unknown[] {
    const values: unknown[] = fields.map((field) => row[field]);
    for (const compute of extras) values.push(compute(row));
    return values;
  }

  return async (sql, rows, onRows) => {
    for (const chunk of chunks(rows, ROWS_PER_STATEMENT)) {
      await sql.run(statement, [JSON.stringify(chunk.map(valuesOf))]);
      onRows?.(chunk.length);
    }
  };
}
