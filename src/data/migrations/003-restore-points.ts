import type { SqlDriver } from '../database';

const lengthOf = (list: string): string =>
  `iif(json_valid(backup), coalesce(json_array_length(backup, '$.${list}'), 0), 0)`;

/** Safe to run twice: a version 1 file needs these tables for the point that is taken before it is migrated. */
export async function addRestorePoints(sql: SqlDriver): Promise<void> {
  if ((await sql.all(`SELECT 1 FROM sqlite_master WHERE name = 'restore_points'`)).length > 0) return;
  await sql.exec(`
  CREATE TABLE restore_points (
    id INTEGER PRIMARY KEY,
    taken_at TEXT NOT NULL,
    cause TEXT NOT NULL,
    bills INTEGER NOT NULL,
    payments INTEGER NOT NULL,
    -- An empty app's point is unlisted, and serves only to undo the step that took it.
    listed INTEGER NOT NULL CHECK (listed IN (0, 1))
  ) STRICT;

  -- Some rows of one table as JSON arrays, in the order of "columns". Without columns, the text of a backup.
  CREATE TABLE restore_point_parts (
    id INTEGER PRIMARY KEY,
    point_id INTEGER NOT NULL REFERENCES restore_points (id),
    source TEXT NOT NULL,
    columns TEXT,
    content TEXT NOT NULL
  ) STRICT;

  -- The receipts of each point. Those with no point belong to a database that was lost or set aside.
  CREATE TABLE kept_receipts (
    point_id INTEGER REFERENCES restore_points (id),
    id TEXT NOT NULL,
    payment_id TEXT NOT NULL,
    local_uri TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    -- A restore took it away, so its file stays. The file of one that the user deletes does not.
    displaced INTEGER NOT NULL DEFAULT 0 CHECK (displaced IN (0, 1))
  ) STRICT;

  INSERT INTO restore_points
    SELECT id, taken_at, 'restore', ${lengthOf('bills')}, ${lengthOf('payments')}, 1 FROM safety_copy;
  INSERT INTO restore_point_parts (point_id, source, content) SELECT id, 'backup', backup FROM safety_copy;
  DROP TABLE safety_copy;

  ALTER TABLE device_state ADD COLUMN last_change_at TEXT;`);
}
