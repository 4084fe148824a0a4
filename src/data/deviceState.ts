import type { Instant } from '../domain/records';
import type { Sql } from './database';

export interface DeviceState {
  lastBackupAt: Instant | null;
  /** When the oldest change that is in no backup was made. */
  changedSince: Instant | null;
  /** False on a fresh install and after an erase, whatever the keychain still holds. */
  hasApiKey: boolean;
}

export async function readDeviceState(sql: Sql): Promise<DeviceState> {
  const [row] = await sql.all<Omit<DeviceState, 'hasApiKey'> & { hasApiKey: number }>(
    `SELECT last_backup_at AS lastBackupAt, changed_since AS changedSince, has_api_key AS hasApiKey FROM device_state`,
  );
  if (!row) throw new Error('The device state row is missing');
  return { ...row, hasApiKey: row.hasApiKey === 1 };
}

export function noteChange(sql: Sql, at: Instant): Promise<void> {
  return sql.run('UPDATE device_state SET changed_since = coalesce(changed_since, ?), last_change_at = ?', [at, at]);
}

/** A change that was made while the backup was being written is not in it. */
export function noteBackup(sql: Sql, begunAt: Instant, at: Instant): Promise<void> {
  return sql.run(
    `UPDATE device_state SET last_backup_at = ?,
       changed_since = iif(last_change_at > ? AND last_change_at <= ?, last_change_at, NULL)`,
    [at, begunAt, at],
  );
}

/** The records are now those of a backup that was made then. */
export function noteRestored(sql: Sql, madeAt: Instant): Promise<void> {
  return sql.run('UPDATE device_state SET last_backup_at = ?, changed_since = NULL', [madeAt]);
}

export function noteApiKey(sql: Sql, stored: boolean): Promise<void> {
  return sql.run('UPDATE device_state SET has_api_key = ?', [Number(stored)]);
}
