import initSqlJs from 'sql.js';

let engine;

/** A real SQLite database in memory, optionally from the bytes of a file. */
export async function openMemory(bytes) {
  engine ??= await initSqlJs();
  return new engine.Database(bytes);
}

export function rowsOf(db, source, params = []) {
  const statement = db.prepare(source);
  try {
    statement.bind(params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** `before` runs ahead of every statement, and may throw to make it fail. */
export function driverOf(db, before = () => undefined) {
  async function all(source, params) {
    before(source);
    return rowsOf(db, source, params);
  }
  return {
    all,
    run: all,
    async exec(script) {
      before(script);
      db.exec(script);
    },
    close: async () => undefined,
    /** Tests hold on to `db`, so it is emptied in place. */
    async wipe() {
      before('delete the database');
      db.exec(`SAVEPOINT ending; ROLLBACK; PRAGMA temp_store = FILE; PRAGMA writable_schema = ON; DELETE FROM sqlite_master;
        PRAGMA writable_schema = RESET; PRAGMA user_version = 0; VACUUM`);
    },
  };
}

/** Every row of every table, for comparing whole states. */
export function dump(db) {
  const tables = rowsOf(db, `SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`);
  return Object.fromEntries(tables.map(({ name }) => [name, rowsOf(db, `SELECT * FROM ${name} ORDER BY 1, 2`)]));
}
