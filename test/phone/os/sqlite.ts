// expo-sqlite's interface over real SQLite. A database is a file of the stand-in file system, so it outlasts a launch.
import { openMemory } from '../../support/sqlite';
import { disk } from './fileSystem';

const uriOf = (name) => `file:///documents/SQLite/${name}`;
export const DATABASE_URI = uriOf('bills.db');

const connections = new Map();

function close(uri) {
  const db = connections.get(uri);
  if (!db) throw new Error('Access to closed resource');
  const header = Buffer.from(disk.get(uri)?.subarray(0, 6) ?? []).toString();
  // Bytes that are not a database stay as they are, and a file that was deleted meanwhile stays deleted.
  if (disk.has(uri) && ['', 'SQLite'].includes(header)) {
    db.exec('SAVEPOINT ending; ROLLBACK');
    disk.set(uri, db.export());
  }
  db.close();
  connections.delete(uri);
}

export const engine = {
  get db() {
    return connections.get(DATABASE_URI) ?? null;
  },
  /** Statements that match fail, as on a full disk. */
  failing: null,
  /** Closes the files, as the end of the process does. An open transaction is lost. */
  quit: () => [...connections.keys()].forEach(close),
};

export async function openDatabaseAsync(name) {
  const uri = uriOf(name);
  if (!disk.has(uri)) disk.set(uri, new Uint8Array());
  const db = await openMemory(new Uint8Array(disk.get(uri)));
  connections.set(uri, db);
  return {
    async execAsync(script) {
      disk.before(script);
      db.exec(script);
    },
    closeAsync: async () => close(uri),
    async prepareAsync(source) {
      const statement = db.prepare(source);
      return {
        finalizeAsync: async () => statement.free(),
        async executeAsync(params) {
          disk.before(source);
          if (engine.failing?.test(source)) throw new Error('database or disk is full');
          statement.bind(params);
          const rows = [];
          while (statement.step()) rows.push(statement.getAsObject());
          return { getAllAsync: async () => rows };
        },
      };
    },
  };
}
