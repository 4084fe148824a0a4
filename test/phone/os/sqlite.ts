// expo-sqlite's interface over real SQLite. The database is a file of the stand-in file system, so it outlasts a launch.
import { openMemory } from '../../support/sqlite';
import { disk } from './fileSystem';

export const DATABASE_URI = 'file:///documents/SQLite/bills.db';

export const engine = {
  db: null,
  /** Statements that match fail, as on a full disk. */
  failing: null,
  /** Closes the file, as the end of the process does. */
  quit() {
    if (engine.db) disk.set(DATABASE_URI, engine.db.export());
    engine.db?.close();
    engine.db = null;
  },
};

export async function openDatabaseAsync() {
  const db = (engine.db = await openMemory(disk.get(DATABASE_URI)?.slice()));
  return {
    execAsync: async (script) => void db.exec(script),
    closeAsync: async () => engine.quit(),
    async prepareAsync(source) {
      const statement = db.prepare(source);
      return {
        getColumnNamesAsync: async () => statement.getColumnNames(),
        finalizeAsync: async () => statement.free(),
        async executeForRawResultAsync(params) {
          if (engine.failing?.test(source)) throw new Error('database or disk is full');
          statement.bind(params);
          const rows = [];
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
      };
    },
  };
}
