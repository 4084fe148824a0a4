import { daysBetween } from '../../domain/calendar/days';
import { accepted, declined, problem, type Reading } from '../../domain/problems';
import type { Day } from '../../domain/records';
import { excerpt } from '../../domain/text';
import { chosen, type DateOrder } from './choices';
import type { Column } from './columns';
import { writtenDate, type WrittenDate } from './dates';
import { Asked, type OptionsQuestion } from './questions';
import { cellsOf, type Conventions, type Sheet } from './sheet';
import { eachInSteps, type Steps } from './steps';

/** The order that a column's dates were read in, with the question that would change it. */
export interface OrderUsed {
  column: Column;
  order: DateOrder;
  question: OptionsQuestion;
}

export interface DateColumn {
  read(cell: string): Reading<Day>;
  used?: OrderUsed;
  /** A date that had no year, if any. */
  yearless?: { typed: string; day: Day };
}

type Typed = WrittenDate & { typed: string };

/** Up to this far from today, 27-03-15 may well start with its year. */
const LIKELY_DAYS = 3 * 366;

/** The orders that these dates leave open. */
function ordersOf(dates: readonly Typed[], today: Day): DateOrder[] {
  const onlyDay = dates.filter(({ dayFirst, monthFirst }) => dayFirst && !monthFirst).length;
  const onlyMonth = dates.filter(({ dayFirst, monthFirst }) => monthFirst && !dayFirst).length;
  const either = dates.filter(({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst);
  const isDotted = either.every(({ mark }) => mark === '.');
  // A single value may be a slip, and must not turn many others.
  const isProven = onlyDay * onlyMonth === 0 && onlyDay + onlyMonth > (either.length >= 3 ? 1 : 0);
  const isSettled = either.length === 0 || (isDotted ? onlyMonth === 0 : isProven);
  const orders: DateOrder[] = isSettled
    ? [onlyMonth > onlyDay ? 'monthFirst' : 'dayFirst']
    : ['dayFirst', 'monthFirst'];

  const furthest = (order: DateOrder): number =>
    dates.reduce((most, { [order]: day }) => Math.max(most, day ? Math.abs(daysBetween(today, day)) : Infinity), 0);
  const reach = Math.max(Math.min(...orders.map(furthest)), dates[0]?.mark === '-' ? LIKELY_DAYS : 0);
  const fitsYearFirst = dates.every(({ yearFirst }) => yearFirst) && furthest('yearFirst') <= reach;
  return fitsYearFirst ? [...orders, 'yearFirst'] : orders;
}

/** For a date that stands alone. Null if it lacks its year, or if its order would have to be asked. */
export function unambiguousDay(typed: string, today: Day): Day | null {
  const date = { ...writtenDate(typed, today), typed };
  const [day = null, other] = new Set(ordersOf([date], today).map((order) => date[order]));
  return other === undefined && !date.lacksYear ? day : null;
}

/** Asks with the value on which the orders differ most. */
function orderQuestion(
  dates: readonly Typed[],
  orders: readonly DateOrder[],
  key: string,
  name: string,
): OptionsQuestion {
  const variety = (date: Typed): number => new Set(orders.flatMap((order) => date[order] ?? [])).size;
  const sample = dates.reduce((best, date) => (variety(date) > variety(best) ? date : best));
  const options = orders.flatMap((value) => {
    const day = sample[value];
    return day ? [{ value, label: problem(`csv.orders.${value}`, { day: { day } }) }] : [];
  });
  return { kind: 'dateOrder', key, text: problem('csv.dateQuestion', { name, typed: excerpt(sample.typed) }), options };
}

/** Decides the order of day, month and year from the whole column, or asks when its values leave that open. */
export function* dateColumn(
  sheet: Sheet,
  column: Column,
  { choices, today }: Conventions,
  cells = cellsOf(sheet, column),
): Steps<DateColumn> {
  const { key, name } = sheet;
  const known = new Map<string, WrittenDate>();
  // One day at several times is still a single value.
  const distinct = new Map<string, Typed>();
  yield* eachInSteps(cells, (typed) => {
    if (known.has(typed)) return;
    const date = writtenDate(typed, today);
    known.set(typed, date);
    const days = [date.dayFirst, date.monthFirst, date.yearFirst].join();
    if ((date.mark || date.lacksYear) && days !== ',,' && !distinct.has(days)) distinct.set(days, { typed, ...date });
  });
  const all = [...distinct.values()];
  const open = all.filter((date) => date.mark);
  const orders = ordersOf(open, today);
  const isAmbiguous = open.some((date) => orders.some((order) => date[order] !== date[orders[0] ?? order]));

  const answer =
    choices.dateOrder?.[`${key}:${column}`] ?? (isAmbiguous ? chosen(choices, 'dateOrder', key) : undefined);
  if (isAmbiguous && !answer) throw new Asked(orderQuestion(open, orders, key, name));
  const order = answer ?? orders[0] ?? 'dayFirst';
  // Where nothing had to be decided, each date has one reading at most.
  const dayOf = (date?: WrittenDate): Day | null =>
    date?.[order] ?? (answer ? null : (date?.dayFirst ?? date?.monthFirst ?? null));

  const yearless = all.find((date) => date.lacksYear && dayOf(date));
  const everyOrder = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
  return {
    read(cell) {
      const day = dayOf(known.get(cell));
      if (day) return accepted(day);
      return cell.trim() ? declined('csv.dateUnreadable', { typed: excerpt(cell) }) : declined('csv.dateMissing');
    },
    used:
      open.length > 0
        ? { column, order, question: orderQuestion(open, everyOrder, `${key}:${column}`, name) }
        : undefined,
    yearless: yearless && { typed: excerpt(yearless.typed), day: dayOf(yearless) ?? today },
  };
}
