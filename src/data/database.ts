import { isDamage } from '../domain/storageFaults';
import { bestEffort } from '../log/log';
import type { Sql, SqlDriver, SqlValue } from '../native/contracts/database';

export type { Sql, SqlDriver, SqlValue };

/** All of the work is stored, or none. */
export type Transaction = <T>(work: (sql: SqlDriver) => Promise<T>) => Promise<T>;

/** Every access waits its turn, so nothing sees or joins another action's transaction. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  write: Transaction;
  /** A write that replaces whole tables. See `withoutCascades`. */
  rewrite: Transaction;
  /** Deletes the file, which unlike a transaction needs no free space. The next access finds a new one. */
  wipe(): Promise<void>;
  close(): Promise<void>;
  /** Resolves when an access first finds part of the file damaged. */
  damaged: Promise<void>;
}

/**
 * Checks links once, before the commit, and leaves foreign keys off. With them on, SQLite empties a table row by row,
 * and dropping one in order to rebuild it would delete every row that refers to it.
 */
export function withoutCascades(driver: SqlDriver, transaction: Transaction): Transaction {
  return async (work) => {
    await driver.exec('PRAGMA foreign_keys = OFF');
    return transaction(async (sql) => {
      const result = await work(sql);
      if ((await sql.all('PRAGMA foreign_key_check')).length > 0) throw new Error('A write broke a link');
      return result;
    });
  };
}

/** `prepare` turns foreign keys on. It runs before the first access to a file, and before the first after a rewrite. */
export function queuedDatabase(driver: SqlDriver, prepare: (transaction: Transaction) => Promise<void>): Database {
  let tail: Promise<unknown> = Promise.resolve();
  let rollbackOwed = false;
  let prepared = false;
  let reportDamage: () => void;

  async function rollBack(): Promise<void> {
    // SQLite rolls back by itself when the disk is full, and ROLLBACK then fails. SAVEPOINT makes it valid either way.
    await driver.exec('SAVEPOINT ending; ROLLBACK');
    rollbackOwed = false;
  }

  const transaction: Transaction = async (work) => {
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
  };

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = tail.then(job);
    tail = result.catch((error: unknown) => isDamage(error) && reportDamage());
    return result;
  }

  function access<T>(job: () => Promise<T>): Promise<T> {
    return enqueue(async () => {
      if (rollbackOwed) await rollBack();
      if (!prepared) await prepare(transaction);
      prepared = true;
      return job();
    });
  }

  return {
    read: (work) => access(() => work(driver)),
    write: (work) => access(() => transaction(work)),
    rewrite: (work) =>
      access(() => {
        prepared = false;
        return withoutCascades(driver, transaction)(work);
      }),
    wipe: () =>
      enqueue(() => {
        prepared = false;
        return driver.wipe();
      }),
    close: () => enqueue(driver.close),
    damaged: new Promise((resolve) => (reportDamage = resolve)),
  };
}

/** Does `work` while SQLite, on its own thread, is busy with `running`. Settles only once both have ended. */
export async function alongside<T>(running: Promise<unknown>, work: () => T): Promise<T> {
  // The statement has to be on its way first.
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await Promise.race([running, new Promise((resolve) => (timer = setTimeout(resolve, 0)))]);
    return work();
  } finally {
    clearTimeout(timer);
    await running;
  }
}
