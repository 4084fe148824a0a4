import type { Instant } from '../domain/records';
import type { Sql } from './database';
import { IS_KEPT, keepReceiptsFor } from './keptReceipts';
import { copyTables, tableColumns } from './snapshot';
import { LISTED } from './table';

export const POINTS_KEPT = 5;

/** The step that a point was taken before. */
export type PointCause = 'restore' | 'import' | 'migration' | 'goBack';

export interface RestorePoint {
  id: number;
  takenAt: Instant;
  cause: PointCause;
  bills: number;
  payments: number;
  receipts: number;
}

/** Newest first. */
export function listRestorePoints(sql: Sql): Promise<RestorePoint[]> {
  return sql.all(
    `SELECT id, taken_at AS takenAt, cause, bills, payments,
       (SELECT count(*) FROM kept_receipts WHERE point_id = point.id AND ${IS_KEPT}) AS receipts
     FROM restore_points point WHERE listed ORDER BY id DESC`,
  );
}

async function removePoints(sql: Sql, ids: number[]): Promise<void> {
  if (ids.length === 0) return;
  const listed = [JSON.stringify(ids)];
  await sql.run(`DELETE FROM kept_receipts WHERE point_id IN (${LISTED})`, listed);
  await sql.run(`DELETE FROM restore_point_parts WHERE point_id IN (${LISTED})`, listed);
  await sql.run(`DELETE FROM restore_points WHERE id IN (${LISTED})`, listed);
}

/**
 * Call it inside the step's own transaction, before the first write, so that neither happens without the other.
 * It works on the tables of any version. `spareId` names a point to give up, if one must go, in place of the oldest.
 */
export async function takeRestorePoint(sql: Sql, cause: PointCause, at: Instant, spareId?: number): Promise<number> {
  const tables = await tableColumns(sql);
  const signsOfUse = ['bills', 'series', 'paydays']
    .filter((table) => tables.has(table))
    .concat('categories WHERE NOT built_in')
    .map((source) => `EXISTS (SELECT 1 FROM ${source})`);
  const listed = (await sql.all(`SELECT 1 WHERE ${signsOfUse.join(' OR ')}`)).length;

  const earlier = await sql.all<{ id: number; listed: number }>(
    'SELECT id, listed FROM restore_points ORDER BY listed DESC, id IS ?, id DESC',
    [spareId ?? null],
  );
  const id = Math.max(0, ...earlier.map((point) => point.id)) + 1;
  // Removed first, so that the new point can use their space.
  await removePoints(
    sql,
    earlier.filter((point, index) => !point.listed || index + listed >= POINTS_KEPT).map((point) => point.id),
  );

  await sql.run(
    `INSERT INTO restore_points (id, taken_at, cause, listed, bills, payments)
     VALUES (?, ?, ?, ?, (SELECT count(*) FROM bills), (SELECT count(*) FROM payments))`,
    [id, at, cause, listed],
  );
  await copyTables(sql, id, tables);
  await keepReceiptsFor(sql, id);
  return id;
}
