import type { Sql } from './database';

/** A choice that belongs to this installation: no backup holds it, and no restore changes it. */
export interface Preference<T> {
  read(sql: Sql): Promise<T>;
  write(sql: Sql, value: T): Promise<void>;
}

export function preference<T>(id: string, initial: T): Preference<T> {
  return {
    async read(sql) {
      const [row] = await sql.all<{ value: string }>('SELECT value FROM preferences WHERE id = ?', [id]);
      return row ? (JSON.parse(row.value) as T) : initial;
    },
    write: (sql, value) =>
      sql.run('INSERT OR REPLACE INTO preferences (id, value) VALUES (?, ?)', [id, JSON.stringify(value)]),
  };
}
