import type { ScheduledReminder } from '../domain/records';
import type { Sql } from './database';
import { selectList, upserter } from './table';

const FIELDS = ['id', 'billId', 'fireAt', 'osNotificationId'] as const;

const put = upserter<ScheduledReminder>('scheduled_reminders', FIELDS);

export function listReminders(sql: Sql): Promise<ScheduledReminder[]> {
  return sql.all(`SELECT ${selectList(FIELDS)} FROM scheduled_reminders ORDER BY fire_at, id`);
}

export async function replaceReminders(sql: Sql, reminders: readonly ScheduledReminder[]): Promise<void> {
  await sql.run('DELETE FROM scheduled_reminders');
  await put(sql, reminders);
}
