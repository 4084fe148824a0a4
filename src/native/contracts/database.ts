export type SqlValue = string | number | null;

/** Values are always bound, never written into the statement. */
export interface Sql {
  run(statement: string, params?: readonly SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs several statements that take no values. */
  exec(script: string): Promise<void>;
}

/** One connection to SQLite. */
export interface SqlDriver extends Sql {
  close(): Promise<void>;
  /** Deletes the database's files and starts an empty one. */
  wipe(): Promise<void>;
}

export type Obstacle = 'openElsewhere' | 'noStorage' | 'storageFull' | 'missingCode';

export interface DatabaseFile {
  open(): Promise<SqlDriver>;
  /** Recognises a failure to open that is no fault of the file. */
  obstacle(error: unknown): Promise<Obstacle | null>;
  /** The raw files, read without SQLite. */
  contents(): Promise<{ name: string; bytes: Uint8Array<ArrayBuffer> }[]>;
  /** An empty database beside the real one. `open` discards it, unless the real one has been set aside. */
  openReplacement(): Promise<SqlDriver>;
  /** Moves the real one's files out of the way, whole. From then on, `open` gives the replacement. */
  setAside(): Promise<void>;
  removeSetAside(): Promise<void>;
}
