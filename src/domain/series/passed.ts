import { addDays } from '../calendar/days';
import { LIMITS } from '../limits';
import type { Money } from '../money/amounts';
import { Refusal } from '../problems';
import type { Day, Series } from '../records';
import { passedPeriods } from './periods';
import { firstDateFrom } from './schedule';

/** Still owed, Start from the next due date, or Has ended. */
export type PassedAnswer = 'owed' | 'next' | 'ended';

export interface Passed {
  count: number;
  total: Money;
}

/** The periods before today that have no bill. */
export function passedOf(series: Series, today: Day): Passed {
  const count = passedPeriods(series, today).length;
  return { count, total: { amount: count * series.amount, currency: series.currency } };
}

export function answerPassed(series: Series, answer: PassedAnswer, today: Day): Series {
  const { count } = passedOf(series, today);
  if (answer === 'ended') return { ...series, endDate: addDays(series.nextPeriod, -1), endCount: null };
  if (answer === 'owed' && count > LIMITS.periodsAtOnce) {
    throw new Refusal('rules.tooManyPeriods', { limit: LIMITS.periodsAtOnce });
  }
  if (answer === 'owed' || count === 0) return series;
  const anchor = firstDateFrom(series, today);
  // The periods left out were settled outside the app, so a loan of 12 still ends on its twelfth date.
  return { ...series, anchor, nextPeriod: anchor, endCount: series.endCount === null ? null : series.endCount - count };
}
