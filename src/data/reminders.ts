import { REMINDER_FIELDS } from '../domain/fieldTables';
import type { ScheduledReminder } from '../domain/records';
import type { Sql } from './database';
import { upserter } from './table';

const put = upserter<ScheduledReminder>('scheduled_reminders', REMINDER_FIELDS);

export async function replaceReminders(sql: Sql, reminders: readonly ScheduledReminder[]): Promise<void> {
  await sql.run('DELETE FROM scheduled_reminders');
  await put(sql, reminders);
}
