import { File, Paths } from 'expo-file-system';
import { isWriteFailure } from '../domain/storageFaults';
import type { DatabaseFile } from './contracts/database';
import { privateFolder } from './folders';
import { DATABASE_NAME, openSqlite, REPLACEMENT_NAME } from './sqlite';

/** Where expo-sqlite keeps its files on both phones. */
const FOLDER = 'SQLite';
const SET_ASIDE = 'set-aside';
const NEARLY_FULL_BYTES = 100_000_000;

/** The main file comes first: once that has gone, the others mean nothing. */
function filesOf(name: string): File[] {
  const folder = privateFolder(FOLDER);
  return ['', '-wal', '-shm', '-journal']
    .map((ending) => new File(folder, name + ending))
    .filter((file) => file.exists);
}

async function remove(name: string): Promise<void> {
  for (const file of filesOf(name)) file.delete();
}

async function setAside(): Promise<void> {
  const time = Date.now();
  for (const file of filesOf(DATABASE_NAME))
    await file.move(new File(privateFolder(SET_ASIDE), `${time}-${file.name}`));
}

/** A replacement counts once the database has been set aside. Until then it is unfinished. */
async function settleReplacement(): Promise<void> {
  const folder = privateFolder(FOLDER);
  const [replacement, main] = [new File(folder, REPLACEMENT_NAME), new File(folder, DATABASE_NAME)];
  if (!replacement.exists) return;
  if (!main.exists) {
    await setAside();
    await replacement.move(main);
  }
  await remove(REPLACEMENT_NAME);
}

export const databaseFile: DatabaseFile = {
  async open() {
    await settleReplacement();
    return openSqlite(DATABASE_NAME, remove);
  },
  obstacle: async (error) =>
    isWriteFailure(error) && Paths.availableDiskSpace < NEARLY_FULL_BYTES ? 'storageFull' : null,
  contents: () =>
    Promise.all(
      filesOf(DATABASE_NAME)
        .filter((file) => file.size > 0 && !file.name.endsWith('-shm'))
        .map(async (file) => ({ name: file.name, bytes: await file.bytes() })),
    ),
  async openReplacement() {
    await remove(REPLACEMENT_NAME);
    return openSqlite(REPLACEMENT_NAME, remove);
  },
  setAside,
  removeSetAside: async () => privateFolder(SET_ASIDE).delete(),
};
