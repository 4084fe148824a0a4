// The stand-in file system and SQLite, on a real disk.
import { Database } from 'node-sqlite3-wasm';
import * as fs from 'node:fs';
import { disk } from '../phone/os/fileSystem';

export * from '../phone/os/fileSystem';
export const requireOptionalNativeModule = () => null;

/** The folder that stands for the phone. */
export const phone = { folder: '' };
export const pathOf = (uri) => uri.replace('file://', phone.folder);

Object.assign(disk, {
  has: (uri) => fs.existsSync(pathOf(uri)),
  get: (uri) => (!disk.has(uri) || fs.statSync(pathOf(uri)).isDirectory() ? null : fs.readFileSync(pathOf(uri))),
  set: (uri, bytes) => (bytes ? fs.writeFileSync(pathOf(uri), bytes) : fs.mkdirSync(pathOf(uri), { recursive: true })),
  delete: (uri) => fs.rmSync(pathOf(uri), { recursive: true, force: true }),
  keys: () => fs.readdirSync(phone.folder, { recursive: true }).map((path) => `file:///${path}`),
  rename: (from, to) => fs.renameSync(pathOf(from), pathOf(to)),
});

export async function openDatabaseAsync(name) {
  const path = pathOf(`file:///documents/SQLite/${name}`);
  // This build locks with a folder, which a kill leaves behind, and has WAL only in exclusive mode.
  fs.rmSync(`${path}.lock`, { recursive: true, force: true });
  const db = new Database(path);
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (script) => db.exec(script),
    closeAsync: async () => db.close(),
    async prepareAsync(source) {
      const statement = db.prepare(source);
      return {
        finalizeAsync: async () => statement.finalize(),
        async executeAsync(params) {
          const rows = statement.all(params);
          return { getAllAsync: async () => rows };
        },
      };
    },
  };
}
