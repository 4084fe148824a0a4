import type { SqlDriver } from '../database';

/** Lets planning learn how far ahead to look without reading the bills. */
export function indexOwnReminders(sql: SqlDriver): Promise<void> {
  return sql.exec(
    `CREATE INDEX own_reminders ON bills (reminder_offsets) WHERE reminder_mode = 'custom' AND status <> 'paid'`,
  );
}
