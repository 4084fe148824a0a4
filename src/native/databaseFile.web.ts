import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { isStorageFull, isWriteFailure } from '../domain/storageFaults';
import { bestEffort } from '../log/log';
import type { DatabaseFile } from './contracts/database';
import { restart } from './restart.web';
import { siteFolder } from './siteFolder.web';
import { DATABASE_NAME, openSqlite, REPLACEMENT_NAME } from './sqlite';
import { MissingCodeError, noticingMissingCode } from './sqliteCode.web';

// expo-sqlite keeps a pool of randomly named files. Each starts with a header that holds its real path.
const POOL = 'expo-sqlite';
const POOL_SIZE = 6;
const HEADER_BYTES = 4096;
const PATH_BYTES = 512;
const SET_ASIDE = 'set-aside';

async function pooledFiles(): Promise<{ name: string; content: Blob }[]> {
  const found = [];
  for await (const handle of (await siteFolder(POOL)).values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    const name = (await file.slice(0, PATH_BYTES).text()).split('\0')[0]?.split('/').pop() ?? '';
    found.push({ name, content: file.slice(HEADER_BYTES) });
  }
  return found;
}

async function contents(): ReturnType<DatabaseFile['contents']> {
  const own = (await pooledFiles()).filter(({ name }) => name.startsWith(DATABASE_NAME));
  return Promise.all(
    own.map(async ({ name, content }) => ({ name, bytes: new Uint8Array(await content.arrayBuffer()) })),
  );
}

async function remove(name: string): Promise<void> {
  await deleteDatabaseAsync(name);
  await deleteDatabaseAsync(`${name}-journal`);
}

/** The pool has no renaming, so the replacement is copied in, which is one transaction. */
async function copyInReplacement(): Promise<void> {
  if (!(await pooledFiles()).some(({ name }) => name === REPLACEMENT_NAME)) return;
  const sourceDatabase = await openDatabaseAsync(REPLACEMENT_NAME);
  const destDatabase = await openDatabaseAsync(DATABASE_NAME);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
}

/** expo-sqlite fills only an empty pool, so one that ran out of space part-way never has a file for the journal. */
async function completePool(): Promise<void> {
  const missing = POOL_SIZE - (await pooledFiles()).length;
  if (missing <= 0 || missing === POOL_SIZE) return;
  const pool = await siteFolder(POOL);
  for (let made = 0; made < missing; made += 1) await pool.getFileHandle(crypto.randomUUID(), { create: true });
  restart();
}

export const databaseFile: DatabaseFile = {
  async open() {
    // Asks the browser not to evict the records when it runs short of space.
    void bestEffort('ask to keep storage', () => navigator.storage.persist());
    let driver = await noticingMissingCode(() => openSqlite(DATABASE_NAME, remove));
    const [size] = await driver.all<{ page_count: number }>('PRAGMA page_count').catch(async (error: unknown) => {
      await driver.close();
      throw error;
    });
    // A replacement counts once the database has been set aside. Until then it is unfinished.
    if (size?.page_count === 0) {
      await driver.close();
      await copyInReplacement();
      driver = await openSqlite(DATABASE_NAME, remove);
    }
    void bestEffort('remove a replacement', () => remove(REPLACEMENT_NAME));
    return driver;
  },
  async obstacle(error) {
    if (error instanceof MissingCodeError) return 'missingCode';
    if (/NoModificationAllowedError|Access Handle|Invalid VFS state/.test(String(error))) return 'openElsewhere';
    if (!window.isSecureContext || /SecurityError|UnknownError/.test(String(error))) return 'noStorage';
    if (!isStorageFull(error) && !isWriteFailure(error)) return null;
    await bestEffort('complete the pool of files', completePool);
    return 'storageFull';
  },
  contents,
  async openReplacement() {
    await remove(REPLACEMENT_NAME);
    return openSqlite(REPLACEMENT_NAME, remove);
  },
  async setAside() {
    const [target, time] = [await siteFolder(SET_ASIDE), Date.now()];
    for (const { name, bytes } of await contents()) {
      const copy = await (await target.getFileHandle(`${time}-${name}`, { create: true })).createWritable();
      await copy.write(bytes);
      await copy.close();
    }
    await remove(DATABASE_NAME);
  },
  async removeSetAside() {
    const target = await siteFolder(SET_ASIDE);
    await (await navigator.storage.getDirectory()).removeEntry(target.name, { recursive: true });
  },
};
