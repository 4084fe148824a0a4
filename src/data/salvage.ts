import type { Sql, SqlValue } from './database';

/** Reads every page of one table with its indexes, or of the whole file. */
export async function isSound(sql: Sql, table?: 'attachments' | 'kept_receipts'): Promise<boolean> {
  const [first] = await sql.all<{ integrity_check: string }>(`PRAGMA integrity_check(${table ?? 1})`);
  return first?.integrity_check === 'ok';
}

/** What belongs to the installation and not to its records: the app lock, appearance and whether there is a key. */
export const INSTALLATION_TABLES = ['preferences', 'device_state'] as const;

export type InstallationTable = (typeof INSTALLATION_TABLES)[number];
export type RawRow = Record<string, SqlValue>;

export function rawRows(sql: Sql, table: InstallationTable): Promise<RawRow[]> {
  return sql.all(`SELECT * FROM ${table}`);
}

/** Takes the rows of any version of the table, by the columns that it has now. */
export async function putRawRows(sql: Sql, table: InstallationTable, rows: readonly RawRow[]): Promise<void> {
  const columns = await sql.all<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  const values = columns.map(({ name }) => `value ->> '${name}'`);
  await sql.run(`INSERT OR REPLACE INTO ${table} SELECT ${values.join(', ')} FROM json_each(?)`, [
    JSON.stringify(rows),
  ]);
}
