import { bestEffort } from '../log/log';
import type { Sql, SqlDriver, SqlValue } from '../native/contracts/database';

export type { Sql, SqlDriver, SqlValue };

/** Every access waits its turn, so nothing sees or joins another action's transaction. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** One transaction: all of it is stored, or none. */
  write<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T>;
  /** Rewrites the file, so that deleted records are gone from the disk as well. */
  compact(): Promise<void>;
  close(): Promise<void>;
}

export function queuedDatabase(driver: SqlDriver): Database {
  let tail: Promise<unknown> = Promise.resolve();
  let rollbackOwed = false;

  async function rollBack(): Promise<void> {
    // SQLite rolls back by itself when the disk is full, and ROLLBACK then fails. SAVEPOINT makes it valid either way.
    await driver.exec('SAVEPOINT ending; ROLLBACK');
    rollbackOwed = false;
  }

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = tail.then(async () => {
      if (rollbackOwed) await rollBack();
      return job();
    });
    tail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (work) => enqueue(() => work(driver)),
    write: (work) =>
      enqueue(async () => {
        try {
          await driver.exec('BEGIN IMMEDIATE');
          const result = await work(driver);
          await driver.exec('COMMIT');
          return result;
        } catch (error) {
          rollbackOwed = true;
          await bestEffort('roll back', rollBack);
          throw error;
        }
      }),
    close: () => tail.then(driver.close),
    compact: () => enqueue(() => driver.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
