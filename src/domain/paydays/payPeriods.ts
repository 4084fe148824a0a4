import { addDays, earlierOf, LAST_DAY, type DayRange } from '../calendar/days';
import { compareText, groupBy, sumOf } from '../collections';
import type { DueTotal } from '../dues/totals';
import type { Cents, Day, Payday } from '../records';
import { datesBetween, firstDateFrom } from '../series/schedule';

/** Nobody plans around pay that is further off than a year. */
const LONGEST_PERIOD_DAYS = 366;

/** The first payday after that day, whoever's it is. */
export function nextPayday(paydays: readonly Payday[], after: Day): Day | null {
  const next = paydays.map((payday) => firstDateFrom(payday, addDays(after, 1))).reduce(earlierOf, LAST_DAY);
  return next <= addDays(after, LONGEST_PERIOD_DAYS) ? next : null;
}

export function paydaysOn(paydays: readonly Payday[], day: Day): Payday[] {
  return paydays.filter((payday) => firstDateFrom(payday, day) === day);
}

/** In order, each once. */
export function payDatesBetween(paydays: readonly Payday[], range: DayRange): Day[] {
  return [...new Set(paydays.flatMap((payday) => datesBetween(payday, range)))].sort(compareText);
}

/** From one payday to the day before the next. */
export interface PayPeriod extends DayRange {
  /** Those that start it. None for the days before the first payday of all. */
  paydays: Payday[];
}

/** The period that holds today, and those after it. */
export function payPeriods(paydays: readonly Payday[], today: Day, count: number): PayPeriod[] {
  const periods: PayPeriod[] = [];
  let from = payDatesBetween(paydays, { from: addDays(today, -LONGEST_PERIOD_DAYS), to: today }).at(-1) ?? today;
  let next = nextPayday(paydays, today);
  while (next && periods.length < count) {
    periods.push({ from, to: addDays(next, -1), paydays: paydaysOn(paydays, from) });
    from = next;
    next = nextPayday(paydays, from);
  }
  return periods;
}

export interface PayLeft {
  names: string[];
  currency: string;
  pay: Cents;
  /** Below zero when the bills come to more. */
  left: Cents;
}

/** The pay less all the period's bills in its currency, paid or not. Nothing when any of the pay is unknown. */
export function payLeft({ paydays }: PayPeriod, totals: readonly DueTotal[]): PayLeft[] {
  if (paydays.some(({ amount }) => amount === null)) return [];
  return [...groupBy(paydays, ({ currency }) => currency)].map(([currency, own]) => {
    const pay = sumOf(own, ({ amount }) => amount ?? 0);
    return {
      names: own.map(({ name }) => name),
      currency,
      pay,
      left: pay - (totals.find((total) => total.currency === currency)?.amount ?? 0),
    };
  });
}
