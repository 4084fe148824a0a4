import { addDays, daysBefore, type DayRange } from '../calendar/days';
import { groupBy } from '../collections';
import { mergeTotals, type DueTotal } from '../dues/totals';
import { homeFirst } from '../money/currencies';
import type { Day, Month } from '../records';
import { UPCOMING_DAYS } from '../search/filters';
import { compareMonths, monthProgress, neighboursOf, yearOf, type MonthComparison, type MonthProgress } from './months';

export interface CurrencyStatistics extends MonthProgress {
  currency: string;
  overdue: DueTotal;
  upcoming: DueTotal;
  /** The chosen month's whole total, expected periods included. */
  total: DueTotal;
  comparisons: MonthComparison[];
  /** The month's total by category id. */
  categories: DueTotal[];
  /** One for each charted month, with or without dues. */
  trend: DueTotal[];
  /** The chosen month's calendar year. */
  year: DueTotal;
}

export interface DueSums {
  overdue: DueTotal[];
  upcoming: DueTotal[];
  byCategory: DueTotal[];
  /** Covers the charted months, the chosen month's year and its neighbours. */
  byMonth: DueTotal[];
}

const NOTHING = {
  count: 0,
  amount: 0,
  openCount: 0,
  remaining: 0,
  byAutopay: 0,
  estimated: 0,
  expectedCount: 0,
  expected: 0,
};

type OpenDues = DayRange & { openOnly: true };

export function overdueDues(today: Day): OpenDues {
  return { ...daysBefore(today), openOnly: true };
}

export function upcomingDues(today: Day): OpenDues {
  return { from: today, to: addDays(today, UPCOMING_DAYS), openOnly: true };
}

/** One set of figures for each currency that has any, the home currency first. */
export function statisticsByCurrency(
  sums: DueSums,
  { month, charted, home }: { month: Month; charted: readonly Month[]; home: string },
): CurrencyStatistics[] {
  const found = [...sums.overdue, ...sums.upcoming, ...sums.byMonth].map(({ currency }) => currency);
  const byMonth = groupBy(sums.byMonth, ({ currency }) => currency);
  const byCategory = groupBy(sums.byCategory, ({ currency }) => currency);

  return [...new Set(found.length > 0 ? found : [home])].sort(homeFirst(home)).map((currency) => {
    const months = byMonth.get(currency) ?? [];
    const own = (totals: readonly DueTotal[], key = ''): DueTotal =>
      totals.find((total) => total.currency === currency && total.key === key) ?? { ...NOTHING, key, currency };
    const inMonth = (key: Month): DueTotal => own(months, key);
    const inYear = months.filter(({ key }) => yearOf(key) === yearOf(month));
    const total = inMonth(month);
    return {
      currency,
      overdue: own(sums.overdue),
      upcoming: own(sums.upcoming),
      total,
      ...monthProgress(total),
      comparisons: compareMonths(total, neighboursOf(month).map(inMonth)),
      categories: byCategory.get(currency) ?? [],
      trend: charted.map(inMonth),
      year: own(mergeTotals(inYear, () => '')),
    };
  });
}
