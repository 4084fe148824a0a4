import { addDays, monthOf, monthSpan } from '../calendar/days';
import { mergeTotals, type DueTotal } from '../dues/totals';
import { homeFirst } from '../money/currencies';
import type { Cents, Day, Payday } from '../records';
import { UPCOMING_DAYS } from '../search/filters';
import { nextPayday, payDatesBetween } from './payPeriods';

/** How far Home looks ahead. */
export interface Horizon {
  /** Null without one, when the headline runs to the month's end. */
  payday: Day | null;
  /** The last day that the headline covers. */
  until: Day;
  chartUntil: Day;
  chartPaydays: Day[];
}

export function horizonOf(paydays: readonly Payday[], today: Day): Horizon {
  const payday = nextPayday(paydays, today);
  const chartUntil = addDays(today, UPCOMING_DAYS);
  return {
    payday,
    until: payday ? addDays(payday, -1) : monthSpan(monthOf(today)).to,
    chartUntil,
    chartPaydays: payDatesBetween(paydays, { from: addDays(today, 1), to: chartUntil }),
  };
}

/** Totals by day, up to that day, as one total for each currency. */
export function totalsUntil(byDay: readonly DueTotal[], until: Day): DueTotal[] {
  return mergeTotals(
    byDay.filter(({ key }) => key <= until),
    () => '',
  );
}

/** Everything overdue, and what falls due up to the horizon. */
export interface Needed extends DueTotal {
  overdue: Cents;
}

/** What has to be paid by each of the coming days, in one currency. */
export interface RunningTotal {
  currency: string;
  /** Where it starts. */
  overdue: Cents;
  /** Only the days on which it rises. */
  steps: { day: Day; total: Cents }[];
}

export interface Outlook extends Horizon {
  /** The household's own currency first. Empty when nothing is due. */
  needed: Needed[];
  /** In the first currency. Null with nothing to draw. */
  running: RunningTotal | null;
}

export function outlookOf(
  horizon: Horizon,
  overdue: DueTotal[],
  comingByDay: DueTotal[],
  ownCurrency: string,
): Outlook {
  const overdueIn = (currency: string): Cents => overdue.find((total) => total.currency === currency)?.remaining ?? 0;
  const ownFirst = (a: DueTotal, b: DueTotal): number => homeFirst(ownCurrency)(a.currency, b.currency);
  const needed = mergeTotals([...overdue, ...totalsUntil(comingByDay, horizon.until)])
    .sort(ownFirst)
    .map((total) => ({ ...total, overdue: overdueIn(total.currency) }));

  const currency = (needed[0] ?? totalsUntil(comingByDay, horizon.chartUntil).sort(ownFirst)[0])?.currency;
  if (currency === undefined) return { ...horizon, needed, running: null };
  let total = overdueIn(currency);
  const steps = comingByDay
    .filter((day) => day.currency === currency && day.key <= horizon.chartUntil)
    .map(({ key, remaining }) => ({ day: key, total: (total += remaining) }));
  return { ...horizon, needed, running: total > 0 ? { currency, overdue: overdueIn(currency), steps } : null };
}
