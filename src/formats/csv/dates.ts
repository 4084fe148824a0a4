import { isDay } from '../../domain/calendar/days';
import { accepted, declined, type Reading } from '../../domain/problems';
import type { Day } from '../../domain/records';
import { excerpt, fold } from '../../domain/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A cell's day under each order; null where that order gives no real day. */
interface Candidates extends Record<DateOrder, Day | null> {
  /** Cells written the same way share one order. Dates that need none have no style. */
  style?: 'dotted' | 'slashed';
}

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const TIME = /(?:t|,? )\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|utc|[+-]\d\d(?::?\d\d)?)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;

function dayFrom(year = '', month = '', date = ''): Day | null {
  const fullYear = year.length === 2 ? (year < '70' ? '20' : '19') + year : year;
  const monthNumber = /^\d/.test(month) ? month : String(MONTHS.findIndex((name) => name.startsWith(month)) + 1);
  const day = `${fullYear}-${monthNumber.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

function certain(day: Day | null): Candidates {
  return { dayFirst: day, monthFirst: day };
}

function candidatesOf(cell: string): Candidates {
  if (isDay(cell)) return certain(cell);
  // A time of day is dropped, never converted: the calendar day stays as written.
  const text = fold(cell.slice(0, 80))
    .trim()
    .replace(/\s+/g, ' ')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1');

  let found =
    /^(\d{4}) ?[-/.年] ?(\d\d?|[a-z]{3,9}) ?[-/.月] ?(\d\d?)[.日]?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (found) return certain(dayFrom(found[1], found[2], found[3]));
  found = /^(\d\d?)[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)$/.exec(text);
  if (found) return certain(dayFrom(found[3], found[2], found[1]));
  found = /^([a-z]{3,9})[-/. ]*(\d\d?)[-/., ]+(\d{4}|\d\d)$/.exec(text);
  if (found) return certain(dayFrom(found[3], found[1], found[2]));
  found = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\.?$/.exec(text);
  if (!found) return certain(null);
  const [, first, mark, second, year] = found;
  return {
    dayFirst: dayFrom(year, second, first),
    monthFirst: dayFrom(year, first, second),
    style: mark === '.' ? 'dotted' : 'slashed',
  };
}

export interface DateQuestion extends Record<DateOrder, Day> {
  typed: string;
}

export type DateColumn = { question: DateQuestion } | { question?: undefined; read: (cell: string) => Reading<Day> };

/** Decides the order of day and month from the whole column, or asks when its values fit both. */
export function dateColumn(cells: readonly string[], answer?: DateOrder): DateColumn {
  const known = new Map([...new Set(cells)].map((cell) => [cell, candidatesOf(cell)]));
  const orders: Partial<Record<'dotted' | 'slashed', DateOrder>> = {};

  for (const style of ['dotted', 'slashed'] as const) {
    const proven = new Set<DateOrder>(style === 'dotted' ? ['dayFirst'] : []);
    let question: DateQuestion | undefined;
    for (const [typed, { dayFirst, monthFirst, style: own }] of known) {
      if (own !== style || dayFirst === monthFirst) continue;
      if (dayFirst && monthFirst) question ??= { typed: excerpt(typed), dayFirst, monthFirst };
      else proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
    if (proven.size === 1) orders[style] = [...proven][0];
    else if (question && !answer) return { question };
    else orders[style] = answer;
  }

  return {
    read(cell) {
      if (!cell.trim()) return declined('csv.dateMissing');
      const found = known.get(cell) ?? candidatesOf(cell);
      const order = found.style && orders[found.style];
      const day = order ? found[order] : (found.dayFirst ?? found.monthFirst);
      if (day) return accepted(day);
      return declined(/^\s*\d{5}(\.\d+)?\s*$/.test(cell) ? 'csv.dateIsSerial' : 'csv.dateUnreadable', {
        typed: excerpt(cell),
      });
    },
  };
}
