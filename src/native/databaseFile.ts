import { Directory, File } from 'expo-file-system';
import type { DatabaseFile } from './contracts/database';
import { privateFolder } from './folders';
import { DATABASE_NAME, openSqlite } from './sqlite';

/** Where expo-sqlite keeps its files on both phones. */
const FOLDER = 'SQLite';

function existingFiles(): File[] {
  const folder = privateFolder(FOLDER);
  return ['', '-wal', '-shm', '-journal']
    .map((ending) => new File(folder, DATABASE_NAME + ending))
    .filter((file) => file.exists);
}

export const databaseFile: DatabaseFile = {
  async open() {
    privateFolder(FOLDER);
    return openSqlite();
  },
  obstacle: () => null,
  contents: () =>
    Promise.all(
      existingFiles()
        .filter((file) => file.size > 0 && !file.name.endsWith('-shm'))
        .map(async (file) => ({ name: file.name, bytes: await file.bytes() })),
    ),
  async setAside() {
    const target = new Directory(privateFolder('set-aside'), String(Date.now()));
    target.create();
    for (const file of existingFiles()) await file.move(target);
  },
  removeSetAside: async () => privateFolder('set-aside').delete(),
};
