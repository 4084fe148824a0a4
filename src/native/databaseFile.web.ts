import { deleteDatabaseAsync } from 'expo-sqlite';
import { bestEffort } from '../log/log';
import type { DatabaseFile } from './contracts/database';
import { DATABASE_NAME, openSqlite } from './sqlite';

// expo-sqlite keeps a pool of randomly named files. Each starts with a header that holds its real path.
const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;
const PATH_BYTES = 512;
const SET_ASIDE = 'set-aside';

async function folder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function contents(): ReturnType<DatabaseFile['contents']> {
  const found = [];
  for await (const handle of (await folder(POOL)).values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    const name = (await file.slice(0, PATH_BYTES).text()).split('\0')[0]?.split('/').pop() ?? '';
    if (name.startsWith(DATABASE_NAME))
      found.push({ name, bytes: new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer()) });
  }
  return found;
}

export const databaseFile: DatabaseFile = {
  async open() {
    // Asks the browser not to evict the records when it runs short of space.
    void bestEffort('ask to keep storage', () => navigator.storage.persist());
    return openSqlite();
  },
  obstacle(error) {
    if (/NoModificationAllowedError|Access Handle|Invalid VFS state/.test(String(error))) return 'openElsewhere';
    return !window.isSecureContext || /SecurityError|UnknownError/.test(String(error)) ? 'noStorage' : null;
  },
  contents,
  async setAside() {
    const target = await folder(SET_ASIDE);
    for (const { name, bytes } of await contents()) {
      const copy = await (await target.getFileHandle(`${Date.now()}-${name}`, { create: true })).createWritable();
      await copy.write(bytes);
      await copy.close();
      await deleteDatabaseAsync(name);
    }
  },
  removeSetAside: async () => (await navigator.storage.getDirectory()).removeEntry(SET_ASIDE, { recursive: true }),
};
