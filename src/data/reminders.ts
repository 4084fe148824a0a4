import type { ScheduledReminder } from '../domain/records';
import type { Sql } from './database';
import { upserter } from './table';

const FIELDS = ['id', 'billId', 'fireAt', 'osNotificationId'] as const;

const put = upserter<ScheduledReminder>('scheduled_reminders', FIELDS);

export async function replaceReminders(sql: Sql, reminders: readonly ScheduledReminder[]): Promise<void> {
  await sql.run('DELETE FROM scheduled_reminders');
  await put(sql, reminders);
}
