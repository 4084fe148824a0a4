import { postponements, readSubjects } from '../data/reminders';
import { readSettings } from '../data/settings';
import { addDays } from '../domain/calendar/days';
import type { Bill } from '../domain/records';
import { billOf, isOwedAsNamed, openDueOf, seriesOf, type Subject } from '../domain/reminders/subjects';
import { bestEffort } from '../log/log';
import type { ReminderResponse } from '../native/contracts/reminders';
import type { Done } from './act';
import { ensureCaughtUp } from './catchUp';
import { payBills } from './payments';
import { todayOf, transact, type Ports } from './ports';

/** What a reminder is about by now. With neither a bill nor a series, it is about several, or one that is gone. */
export interface ReminderTarget {
  bill?: Bill;
  seriesId?: string;
  /** Those of its subjects that are still owed. */
  owed: Subject[];
}

/** Catches up first, since that is what makes the bill of a period that was only expected. */
export async function openReminder(ports: Ports, { reminder }: ReminderResponse): Promise<ReminderTarget> {
  // Android leaves a notification showing after a tap on one of its buttons.
  await bestEffort('dismiss a reminder', () => ports.reminders.dismiss(reminder.osNotificationId));
  await ensureCaughtUp(ports);
  const { subjects } = reminder;
  const records = await ports.db.read((sql) => readSubjects(sql, subjects));
  const owed = subjects.filter((subject) => openDueOf(subject, records, todayOf(ports)));
  const [bill, ...others] = new Set(subjects.map((subject) => billOf(subject, records)));
  const [only] = subjects.length === 1 ? subjects : [];
  return { owed, bill: others.length === 0 ? bill : undefined, seriesId: only && seriesOf(only, records)?.id };
}

export type NotPaid = 'settled' | 'estimate' | 'changed' | 'expected';

/** Pays exactly what the reminder named, or says why not. */
export async function payAsReminded(ports: Ports, { bill, owed: [subject] }: ReminderTarget): Promise<Done | NotPaid> {
  if (!subject) return 'settled';
  if (!bill) return 'expected';
  if (!isOwedAsNamed(subject, bill, todayOf(ports))) return bill.isEstimate ? 'estimate' : 'changed';
  return payBills(ports, [bill.id], { extent: 'due', shown: [bill] });
}

/** Resolves to the time of day at which the reminder will come. */
export function remindTomorrow(ports: Ports, subjects: readonly Subject[]): Promise<string> {
  return transact(ports, async (sql, { today }) => {
    const others = (await postponements.read(sql)).filter(({ until }) => until >= today);
    await postponements.write(sql, [...others, ...subjects.map((subject) => ({ subject, until: addDays(today, 1) }))]);
    return (await readSettings(sql)).reminderTime;
  });
}
