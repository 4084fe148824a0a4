import type { DayRange } from '../domain/calendar/days';
import { REMINDER_FIELDS } from '../domain/fieldTables';
import type { Bill, Day, ScheduledReminder, Settings } from '../domain/records';
import type { Subject, SubjectRecords } from '../domain/reminders/subjects';
import { findBills, HAS_PLAN, IS_OPEN, selectBills } from './bills';
import type { Sql } from './database';
import { preference } from './preferences';
import { findSeries } from './series';
import { LISTED, removeRows, selector, upserter } from './table';

/** What "Remind me tomorrow" asked for. */
export const postponements = preference<{ subject: Subject; until: Day }[]>('postponedReminders', []);

const TABLE = 'scheduled_reminders';
const put = upserter<ScheduledReminder>(TABLE, REMINDER_FIELDS);
const selectIds = selector<{ id: string }>(TABLE, { id: REMINDER_FIELDS.id });
const selectBillIds = selector<{ id: string }>('bills', { id: REMINDER_FIELDS.billId });

const OWN_REMINDERS = `reminder_mode = 'custom' AND ${IS_OPEN}`;

/** The most days before a due date that any open bill or running series asks for by itself. Null if none does. */
export async function longestOwnOffset(sql: Sql): Promise<number | null> {
  const [row] = await sql.all<{ days: number | null }>(
    `SELECT max(coalesce(value, 0)) AS days FROM (
       SELECT reminder_offsets FROM bills INDEXED BY own_reminders WHERE ${OWN_REMINDERS}
       UNION SELECT reminder_offsets FROM series WHERE create_on IS NOT NULL AND reminder_mode = 'custom'
     ) LEFT JOIN json_each(reminder_offsets)`,
  );
  return row?.days ?? null;
}

/** Open bills with reminders that may have a due on those days. */
export async function remindedBills(sql: Sql, { from, to }: DayRange, settings: Settings): Promise<Bill[]> {
  const [index, reminded] = settings.remindersEnabled
    ? ['open_bills', `reminder_mode <> 'off' AND ${IS_OPEN}`]
    : ['own_reminders', OWN_REMINDERS];
  const lists = await Promise.all([
    selectBills(sql, `INDEXED BY ${index} WHERE ${reminded} AND due_date BETWEEN ? AND ?`, [from, to]),
    selectBills(sql, `INDEXED BY open_bills WHERE ${HAS_PLAN} AND ${reminded} AND due_date < ?`, [from]),
  ]);
  return lists.flat();
}

export async function readSubjects(sql: Sql, subjects: readonly Subject[]): Promise<SubjectRecords> {
  if (subjects.length === 0) return { bills: [], series: [] };
  const ids = subjects.map(({ id }) => id);
  const periods = subjects.filter(({ isExpected }) => isExpected).map(({ id, day }) => [id, day]);
  const [named, madeSince, series] = await Promise.all([
    findBills(sql, ids),
    selectBills(
      sql,
      `WHERE rowid IN (SELECT made.rowid FROM json_each(?) CROSS JOIN bills AS made
         ON made.series_id = value ->> 0 AND made.period = value ->> 1)`,
      [JSON.stringify(periods)],
    ),
    findSeries(sql, ids),
  ]);
  return { bills: [...named, ...madeSince], series };
}

/** Writes only the difference, and leaves out any whose bill was deleted while they were being scheduled. */
export async function replaceReminders(sql: Sql, reminders: readonly ScheduledReminder[]): Promise<void> {
  const stale = new Set((await selectIds(sql, '')).map(({ id }) => id));
  const fresh = reminders.filter(({ id }) => !stale.delete(id));
  const bills = await selectBillIds(sql, `WHERE id IN (${LISTED})`, [
    JSON.stringify(fresh.map(({ billId }) => billId)),
  ]);
  const living = new Set(bills.map(({ id }) => id));
  await removeRows(sql, TABLE, [...stale]);
  await put(
    sql,
    fresh.filter(({ billId }) => living.has(billId)),
  );
}
