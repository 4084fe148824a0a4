import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  LAST_DAY,
  monthOf,
  monthsBetween,
  type DayRange,
} from '../calendar/days';
import type { Day, Repeat, Schedule } from '../records';
import { ruleOf } from './repeat';

export function scheduleFrom(anchor: Day, recurrence: Repeat): Schedule {
  return { recurrence, anchor, monthDay: dayOfMonth(anchor) };
}

/** Numbers a schedule's dates. Each is counted from the anchor, so a short month moves no later one. */
function numbering(
  { recurrence, anchor, monthDay }: Schedule,
  from: Day,
): { start: number; at: (index: number) => Day } {
  const rule = ruleOf(recurrence);
  const inMonth = (months: number, day: number): Day => dayInMonth(addMonths(monthOf(anchor), months), day);
  if (rule.unit === 'twiceMonthly') {
    return {
      start: 2 * monthsBetween(anchor, from),
      at: (index) => inMonth(index >> 1, index % 2 ? rule.second : rule.first),
    };
  }
  if (rule.unit === 'days' || rule.unit === 'weeks') {
    const days = rule.every * (rule.unit === 'weeks' ? 7 : 1);
    return { start: Math.floor(daysBetween(anchor, from) / days), at: (index) => addDays(anchor, index * days) };
  }
  const months = rule.every * (rule.unit === 'years' ? 12 : 1);
  return { start: Math.floor(monthsBetween(anchor, from) / months), at: (index) => inMonth(index * months, monthDay) };
}

/** The one schedule function: every scheduled date from that day on. The anchor is always the first. */
export function* datesFrom(schedule: Schedule, from: Day = schedule.anchor): Generator<Day, void> {
  if (from <= schedule.anchor) yield schedule.anchor;
  const { start, at } = numbering(schedule, from);
  for (let index = Math.max(start, 0); ; index += 1) {
    const day = at(index);
    if (day.charAt(4) !== '-' || day >= LAST_DAY) return;
    if (day > schedule.anchor && day >= from) yield day;
  }
}

export function daysUntil(days: Iterable<Day>, to: Day, most = Infinity): Day[] {
  const taken: Day[] = [];
  for (const day of days) {
    if (day > to || taken.length >= most) break;
    taken.push(day);
  }
  return taken;
}

export function datesBetween(schedule: Schedule, { from, to }: DayRange): Day[] {
  return daysUntil(datesFrom(schedule, from), to);
}

export function firstDateFrom(schedule: Schedule, from: Day): Day {
  return datesFrom(schedule, from).next().value ?? LAST_DAY;
}
