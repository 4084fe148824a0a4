import dayjs from 'dayjs';
import type { Day, Month } from '../records';
import { clockReading, momentOf } from './zone';

const DAY_MS = 86_400_000;

/** No stored day lies outside these two. */
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '9999-12-31';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function parts(day: Day): [year: number, monthIndex: number, date: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))];
}

/** A count of days for calendar arithmetic. No zone is involved, so no day is 23 hours long. */
export function dayNumber(day: Day): number {
  return Date.UTC(...parts(day)) / DAY_MS;
}

/** True for a real day from 1900 on, written as YYYY-MM-DD. */
export function isDay(text: string): boolean {
  if (!/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])-\d\d$/.test(text)) return false;
  const date = dayOfMonth(text);
  return date >= 1 && (date <= 28 || new Date(dayNumber(text) * DAY_MS).getUTCDate() === date);
}

/** The day on the device's own calendar. */
export function dayOf(moment: Date): Day {
  return clockReading(moment).slice(0, 10);
}

/** That time on the device's own clock, whatever daylight saving does that day. */
export function atLocalTime(day: Day, time: string): Date {
  return momentOf(`${day}T${time}`);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8, 10));
}

export function addDays(day: Day, count: number): Day {
  const moved = new Date((dayNumber(day) + count) * DAY_MS);
  return `${moved.getUTCFullYear()}-${twoDigits(moved.getUTCMonth() + 1)}-${twoDigits(moved.getUTCDate())}`;
}

export function earlierOf(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterOf(a: Day, b: Day): Day {
  return a > b ? a : b;
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

function monthNumber(month: Month): number {
  const [year, monthIndex] = parts(month);
  return year * 12 + monthIndex;
}

export function addMonths(month: Month, count: number): Month {
  const total = monthNumber(month) + count;
  return `${Math.floor(total / 12)}-${twoDigits((total % 12) + 1)}`;
}

/** Counts calendar months, whatever the days. */
export function monthsBetween(from: Day, to: Day): number {
  return monthNumber(to) - monthNumber(from);
}

/** That day of the month, or the month's last day when it is shorter. */
export function dayInMonth(month: Month, date: number): Day {
  const clamped = date <= 28 ? date : Math.min(date, dayjs(`${month}-01`).daysInMonth());
  return `${month}-${twoDigits(clamped)}`;
}

export function daysBefore(day: Day): DayRange {
  return { from: FIRST_DAY, to: addDays(day, -1) };
}

export function monthSpan(month: Month): DayRange {
  return { from: dayInMonth(month, 1), to: dayInMonth(month, 31) };
}
