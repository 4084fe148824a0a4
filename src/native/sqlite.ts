import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { bestEffort } from '../log/log';
import type { SqlDriver, SqlValue } from './contracts/database';

export const DATABASE_NAME = 'bills.db';
export const REPLACEMENT_NAME = 'replacement.db';

/** A visit to every screen prepares more than 100. */
const MOST_STATEMENTS = 300;

/** Every call crosses to another thread, so statements are prepared once. */
export async function openSqlite(name: string, removeFiles: (name: string) => Promise<void>): Promise<SqlDriver> {
  const connect = (): Promise<SQLiteDatabase> => openDatabaseAsync(name, { useNewConnection: true });
  let db = await connect();
  const prepared = new Map<string, SQLiteStatement>();
  const running = new Map<string, Promise<unknown>>();

  async function forget(source: string): Promise<void> {
    const known = prepared.get(source);
    prepared.delete(source);
    // Finalising repeats the statement's last error, which its caller has already seen.
    await bestEffort('release a statement', async () => known?.finalizeAsync());
  }

  async function prepare(source: string): Promise<SQLiteStatement> {
    if (prepared.size >= MOST_STATEMENTS) await forget([...prepared.keys()].find((old) => !running.has(old)) ?? '');
    const statement = await db.prepareAsync(source);
    prepared.set(source, statement);
    return statement;
  }

  async function execute<Row>(source: string, params: readonly SqlValue[]): Promise<Row[]> {
    const statement = prepared.get(source) ?? (await prepare(source));
    try {
      return await (await statement.executeAsync<Row>([...params])).getAllAsync();
    } catch (error) {
      await forget(source);
      throw error;
    }
  }

  /** Different statements overlap. One statement has one cursor, so its runs take turns. */
  function all<Row>(source: string, params: readonly SqlValue[] = []): Promise<Row[]> {
    const run = (): Promise<Row[]> => execute(source, params);
    const result = running.get(source)?.then(run, run) ?? run();
    const release = (): void => void (running.get(source) === result && running.delete(source));
    running.set(source, result);
    result.then(release, release);
    return result;
  }

  async function close(): Promise<void> {
    for (const source of [...prepared.keys()]) await forget(source);
    await db.closeAsync();
  }

  return {
    all,
    run: async (source, params) => void (await all(source, params)),
    exec: (script) => db.execAsync(script),
    close,
    async wipe() {
      await close();
      try {
        // An unfinished replacement would otherwise take the empty place.
        await removeFiles(REPLACEMENT_NAME);
        await removeFiles(name);
      } finally {
        db = await connect();
      }
    },
  };
}
