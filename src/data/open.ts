import { BUILT_IN_CATEGORIES, defaultSettings } from '../domain/defaults';
import { bestEffort } from '../log/log';
import { putCategories } from './categories';
import { queuedDatabase, withoutCascades, type Database, type Sql, type SqlDriver, type Transaction } from './database';
import { MIGRATIONS } from './migrations';
import { addRestorePoints } from './migrations/003-restore-points';
import { takeRestorePoint } from './restorePoints';
import { putSettings } from './settings';

/** The file was written by a later release. It is left exactly as it is. */
export class NewerDatabaseError extends Error {}

/**
 * Brings the file up to date in one transaction. On any failure it closes the file and changes nothing.
 * `onCreate` joins the transaction that sets up a new file.
 */
export async function openDatabase(
  driver: SqlDriver,
  currency: string,
  migrations = MIGRATIONS,
  onCreate?: (sql: Sql) => Promise<void>,
): Promise<Database> {
  async function migrateFrom(version: number, sql: SqlDriver): Promise<void> {
    if (version > 0) {
      await addRestorePoints(sql);
      await takeRestorePoint(sql, 'migration', new Date().toISOString());
    }
    for (const migrate of migrations.slice(version)) await migrate(sql);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
    if (version > 0) return;
    await putCategories(sql, BUILT_IN_CATEGORIES);
    await putSettings(sql, defaultSettings(currency));
    await onCreate?.(sql);
  }

  async function prepare(transaction: Transaction): Promise<void> {
    const [found] = await driver.all<{ user_version: number }>('PRAGMA user_version');
    const version = found?.user_version ?? 0;
    if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
    await driver.exec(`
      PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
      PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000;`);
    if (version < migrations.length) await withoutCascades(driver, transaction)((sql) => migrateFrom(version, sql));
    await driver.exec('PRAGMA foreign_keys = ON');
  }

  const db = queuedDatabase(driver, prepare);
  try {
    return await db.read(async () => db);
  } catch (error) {
    await bestEffort('close the database', db.close);
    throw error;
  }
}
