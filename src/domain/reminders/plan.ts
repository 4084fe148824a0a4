import { addDays, atLocalTime, dayNumber, dayOf, type DayRange } from '../calendar/days';
import { groupBy } from '../collections';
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

/** Negative for a nudge. */
function daysBefore({ source, remaining, byAutopay }: Due, settings: Settings): number[] {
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
  const mentions = [
    ...dues.flatMap((due) => daysBefore(due, settings).map((days) => ({ due, on: dayNumber(due.day) - days }))),
    ...postponed.map(({ due, until }) => ({ due, on: dayNumber(until) })),
  ].filter(({ on }) => on >= first && on <= last);
  const days = [...groupBy(mentions, ({ on }) => on)].sort(([a], [b]) => a - b);

  return days.slice(0, most).map(([on, own], index) => {
    const day = addDays(from, on - first);
    const distinct = new Map(own.map(({ due }) => [`${due.day} ${due.isExpected || due.part} ${due.source.id}`, due]));
    return {
      day,
      fireAt: atLocalTime(day, settings.reminderTime),
      dues: [...distinct.values()].sort(inDueOrder),
      moreFollow: index === most - 1 && days.length > most,
    };
  });
}
