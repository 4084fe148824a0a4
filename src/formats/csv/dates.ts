import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { addDays, daysBetween, isDay } from '../../domain/calendar/days';
import type { Day } from '../../domain/records';
import { fold, westernDigits } from '../../domain/text';
import type { DateOrder } from './choices';
import { LONGEST_PHRASE, wordTest } from './words';
import { isWeekday, monthNamed } from './words/calendar';

dayjs.extend(customParseFormat);

/** A cell's day under each order; null where that order gives no real day. */
export interface WrittenDate extends Record<DateOrder, Day | null> {
  /** What stands between its figures, when their order has to be decided. */
  mark?: string;
  lacksYear?: boolean;
}

const TIME =
  /(?:t|,? (?:at |um )?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.?m\.?)?(?: ?(?:z|utc|gmt|uhr|[a-z]{1,2}[ds]t|cet)\b)?(?: ?[+-]\d\d(?::?\d\d)?)?(?: \(.*)?/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** 1982 to 2091. Other five-figure numbers are more likely something else. */
const DAY_NUMBER = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const isFiller = wordTest(({ aroundDay }) => aroundDay);

function dayFrom(year = '', month: string | number = '', date = ''): Day | null {
  const parsed = dayjs(`${year}-${Number(month)}-${Number(date)}`, year.length === 2 ? 'YY-M-D' : 'YYYY-M-D', true);
  const day = parsed.isValid() ? parsed.format('YYYY-MM-DD') : '';
  return isDay(day) ? day : null;
}

function nearestTo(today: Day, month?: string | number, date?: string): Day | null {
  const days = [1, 0, -1].flatMap((step) => dayFrom(String(Number(today.slice(0, 4)) + step), month, date) ?? []);
  return days.sort((a, b) => Math.abs(daysBetween(today, a)) - Math.abs(daysBetween(today, b)))[0] ?? null;
}

function certain(day: Day | null, lacksYear?: boolean): WrittenDate {
  return { dayFirst: day, monthFirst: day, yearFirst: day, lacksYear };
}

function inFigures(text: string, today: Day): WrittenDate {
  let found = /^(\d{4})[-/. 年]+(\d\d?)[-/. 月]+(\d\d?)[. 日]*$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (found) return certain(dayFrom(found[1], found[2], found[3]));
  found = /^(\d\d?) ?月 ?(\d\d?) ?[日号]$/.exec(text);
  if (found) return certain(nearestTo(today, found[1], found[2]), true);
  found = DAY_NUMBER.exec(text);
  if (found) return certain(addDays(SPREADSHEET_DAY_ZERO, Number(found[1])));

  const [, first, mark, second, last] = /^(\d\d?) ?([-/.]) ?(\d\d?)(?: ?\2 ?(\d{4}|\d\d))?\.?$/.exec(text) ?? [];
  if (last) {
    const yearFirst = last.length === 2 && first?.length === 2 ? dayFrom(first, second, last) : null;
    return { dayFirst: dayFrom(last, second, first), monthFirst: dayFrom(last, first, second), yearFirst, mark };
  }
  // "12.05" is an amount and "1-15" a range.
  if (!mark || !/\/|\.$|^\d\d-\d\d$/.test(text)) return certain(null);
  const [dayFirst, monthFirst] = [nearestTo(today, second, first), nearestTo(today, first, second)];
  return { dayFirst, monthFirst, yearFirst: null, mark, lacksYear: true };
}

function withMonthName(text: string, month: number, today: Day): WrittenDate {
  const [first = '', second, ...more] = text.match(/\d+/g) ?? [];
  // "Jan-27" is how a spreadsheet writes January 2027.
  if (more.length > 0 || /^[a-z.]+(?:-| ?')\d\d$/.test(text)) return certain(null);
  if (second === undefined) return certain(nearestTo(today, month, first), true);
  // Two figures on one side of the month are a range of days, unless one is plainly a year.
  if (/(?:^|\D)\d\d? ?[-/] ?\d\d?(?!\d)/.test(text)) return certain(null);
  return certain(first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first));
}

/** A time of day is dropped, never converted: the calendar day stays as written. */
export function writtenDate(cell: string, today: Day): WrittenDate {
  if (isDay(cell)) return certain(cell);
  const typed = cell.trim();
  if (typed.length > LONGEST_PHRASE) return certain(null);
  const text = fold(westernDigits(typed))
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(TIME, '')
    .replace(/ ?(?:\(.\)|.曜日|星期.|周.)$/, '');
  const words = text.match(/[a-z]+/g) ?? [];
  if (words.length === 0) return inFigures(text, today);
  // The last one, since "mar" is a Tuesday as well.
  const monthAt = words.map((word) => monthNamed(word) > 0).lastIndexOf(true);
  if (!words.every((word, index) => index === monthAt || isWeekday(word) || isFiller(word))) return certain(null);
  if (monthAt >= 0) return withMonthName(text, monthNamed(words[monthAt] ?? ''), today);
  return inFigures(text.replace(/^\D+|[, (]+[a-z.) ]+$/g, ''), today);
}

export function isDate(cell: string): boolean {
  // Any leap year will do.
  const { dayFirst, monthFirst, yearFirst } = writtenDate(cell, '2028-01-01');
  return (dayFirst ?? monthFirst ?? yearFirst) !== null;
}
