import { addDays, atLocalTime, dayNumber, dayOf } from '../calendar/days';
import type { Bill, Settings } from '../records';

/** iOS keeps 64 pending notifications. */
const MOST_REMINDERS = 60;
/** Days after the due date: the next day, then weekly. */
export const NUDGE_DAYS = [1, 8, 15, 22] as const;

export type RemindedBill = Pick<
  Bill,
  'id' | 'title' | 'remaining' | 'currency' | 'dueDate' | 'reminderMode' | 'reminderOffsets'
>;

export interface PlannedReminder {
  bill: RemindedBill;
  fireAt: Date;
  /** Negative once the bill is overdue. */
  daysLeft: number;
  /** Set on the last one when more did not fit. */
  moreFollow: boolean;
}

function daysLeftToRemind(bill: RemindedBill, settings: Settings): number[] {
  if (bill.remaining === 0 || bill.reminderMode === 'off') return [];
  if (bill.reminderMode === 'global' && !settings.remindersEnabled) return [];
  const before = bill.reminderMode === 'custom' ? bill.reminderOffsets : settings.reminderOffsets;
  return settings.overdueNudge ? [...before, ...NUDGE_DAYS.map((days) => -days)] : before;
}

/** The soonest reminders that are still to come. */
export function planReminders(bills: readonly RemindedBill[], settings: Settings, now: Date): PlannedReminder[] {
  const today = dayOf(now);
  const firstDay = dayNumber(today) + (atLocalTime(today, settings.reminderTime) > now ? 0 : 1);
  const all = bills
    .flatMap((bill) => {
      const due = dayNumber(bill.dueDate);
      return daysLeftToRemind(bill, settings).map((daysLeft) => ({ bill, daysLeft, day: due - daysLeft }));
    })
    .filter(({ day }) => day >= firstDay)
    .sort((a, b) => a.day - b.day);
  return all.slice(0, MOST_REMINDERS).map(({ bill, daysLeft }, index) => ({
    bill,
    daysLeft,
    fireAt: atLocalTime(addDays(bill.dueDate, -daysLeft), settings.reminderTime),
    moreFollow: index === MOST_REMINDERS - 1 && all.length > MOST_REMINDERS,
  }));
}
