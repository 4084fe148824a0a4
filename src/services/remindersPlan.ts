import type { Sql } from '../data/database';
import { longestOwnOffset, postponements, readSubjects, remindedBills } from '../data/reminders';
import { seriesReaching } from '../data/series';
import { readSettings } from '../data/settings';
import { addDays, dayOf, daysBetween, LAST_DAY } from '../domain/calendar/days';
import { duesBetween } from '../domain/dues/dues';
import type { Day } from '../domain/records';
import {
  firstReminderDay,
  isReminded,
  LAST_NUDGE_DAY,
  planReminders,
  type PlannedReminder,
  type Postponed,
} from '../domain/reminders/plan';
import { openDueOf } from '../domain/reminders/subjects';

/** iOS keeps 64 pending notifications. */
const MOST_REMINDERS = 60;
/** Days to look ahead for each reminder wanted, tried in turn. The more bills there are, the sooner it is enough. */
const REACHES = [1.2, 3, 12, Infinity];

async function readPostponed(sql: Sql, from: Day, today: Day): Promise<Postponed[]> {
  const asked = (await postponements.read(sql)).filter(({ until }) => until >= from);
  const records = await readSubjects(
    sql,
    asked.map(({ subject }) => subject),
  );
  return asked.flatMap(({ subject, until }) => {
    const due = openDueOf(subject, records, today);
    return due ? { due, until } : [];
  });
}

/** The soonest reminders that are still to come. It reads open bills and running series, and never paid history. */
export async function readPlan(sql: Sql, now: Date, most = MOST_REMINDERS): Promise<PlannedReminder[]> {
  const today = dayOf(now);
  const [settings, ownOffset] = await Promise.all([readSettings(sql), longestOwnOffset(sql)]);
  const from = firstReminderDay(settings, now);
  const postponed = (await readPostponed(sql, from, today)).filter(({ due }) => isReminded(due.source, settings));
  const longestOffset = Math.max(ownOffset ?? 0, ...settings.reminderOffsets);
  // Even a daily series has filled the list after this many periods.
  const mostPeriods = LAST_NUDGE_DAY + longestOffset + most + 1;
  const ahead = (days: number): Day => addDays(from, Math.min(days, daysBetween(from, LAST_DAY)));

  let plan: PlannedReminder[] = [];
  for (const days of REACHES.map((reach) => Math.ceil(reach * most))) {
    const dueDays = { from: addDays(from, -LAST_NUDGE_DAY), to: ahead(days + longestOffset) };
    const [bills, running] = await Promise.all([
      remindedBills(sql, dueDays, settings),
      seriesReaching(sql, dueDays.to),
    ]);
    const series = running.filter((each) => isReminded(each, settings));
    const dues = duesBetween({ bills, series }, dueDays, today, mostPeriods);
    plan = planReminders(dues, postponed, settings, { from, to: ahead(days), most });
    if (plan.at(-1)?.moreFollow) break;
  }
  return plan;
}
