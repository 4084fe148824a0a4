import { longestOwnOffset } from '../data/reminders';
import type { Day } from '../domain/records';
import { t } from '../i18n/t';
import type { ReminderPermission, ReminderText } from '../native/contracts/reminders';
import type { Ports } from './ports';
import { readPlan } from './remindersPlan';
import { describeReminder } from './remindersWording';

export interface NextReminder extends ReminderText {
  day: Day;
}

export interface RemindersOverview {
  permission: ReminderPermission;
  /** Some bill has custom reminders, which go on with the global ones off. */
  hasCustom: boolean;
  next: NextReminder[];
}

const NEXT_REMINDERS = 3;

export async function loadRemindersOverview(ports: Ports): Promise<RemindersOverview> {
  const permission = await ports.reminders.permissionStatus();
  return ports.db.read(async (sql) => {
    const plan = permission === 'granted' ? await readPlan(sql, ports.now(), NEXT_REMINDERS) : [];
    const next = plan.map((reminder) => ({ day: reminder.day, ...describeReminder(reminder) }));
    return { permission, next, hasCustom: (await longestOwnOffset(sql)) !== null };
  });
}

export function sendTestReminder(ports: Ports): Promise<void> {
  return ports.reminders.sendTest({ title: t('reminders.test.title'), body: t('reminders.test.body') });
}
