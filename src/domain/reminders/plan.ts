import { addDays, atLocalTime, dayNumber, dayOf, type DayRange } from '../calendar/days';
import { addUnder } from '../collections';
import { inDueOrder, type Due } from '../dues/dues';
import type { BillTemplate, Day, Settings } from '../records';

/** Days after the due date: the next day, then weekly. */
const NUDGE_DAYS = [1, 8, 15, 22];
export const LAST_NUDGE_DAY = Math.max(...NUDGE_DAYS);

/** One more reminder that the user asked for. */
export interface Postponed {
  due: Due;
  until: Day;
}

/** Everything that there is to say on one day. Every reminder has the same time of day, so it is one notification. */
export interface PlannedReminder {
  day: Day;
  fireAt: Date;
  /** In due order. */
  dues: Due[];
  /** Set on the last one when more did not fit. */
  moreFollow: boolean;
}

export function isReminded({ reminderMode }: BillTemplate, settings: Settings): boolean {
  return reminderMode === 'custom' || (reminderMode === 'global' && settings.remindersEnabled);
}

/** Days before the due day, and so negative for a nudge. */
function offsetsOf({ source, remaining, byAutopay }: Due, settings: Settings): number[] {
  if (remaining === 0 || !isReminded(source, settings)) return [];
  const isCustom = source.reminderMode === 'custom';
  const offsets = isCustom ? source.reminderOffsets : settings.reminderOffsets;
  if (byAutopay) return isCustom || offsets.length === 0 ? offsets : [Math.max(...offsets)];
  return settings.overdueNudge ? [...offsets, ...NUDGE_DAYS.map((days) => -days)] : offsets;
}

/** Today, unless its time for reminders has passed. */
export function firstReminderDay({ reminderTime }: Settings, now: Date): Day {
  const today = dayOf(now);
  return atLocalTime(today, reminderTime) > now ? today : addDays(today, 1);
}

/** The soonest reminders on those days. */
export function planReminders(
  dues: readonly Due[],
  postponed: readonly Postponed[],
  settings: Settings,
  { from, to, most }: DayRange & { most: number },
): PlannedReminder[] {
  const [first, last] = [dayNumber(from), dayNumber(to)];
  const byDay = new Map<number, Due[]>();
  function mention(due: Due, on: number): void {
    if (on >= first && on <= last) addUnder(byDay, on, due);
  }
  for (const due of dues) {
    const dueOn = dayNumber(due.day);
    for (const days of offsetsOf(due, settings)) mention(due, dueOn - days);
  }
  for (const { due, until } of postponed) {
    const on = dayNumber(until);
    if (!byDay.get(on)?.some((other) => inDueOrder(other, due) === 0)) mention(due, on);
  }
  const days = [...byDay].sort(([a], [b]) => a - b);

  return days.slice(0, most).map(([on, own], index) => {
    const day = addDays(from, on - first);
    return {
      day,
      fireAt: atLocalTime(day, settings.reminderTime),
      dues: own.sort(inDueOrder),
      moreFollow: index === most - 1 && days.length > most,
    };
  });
}
