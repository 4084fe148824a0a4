import { compareText, groupBy } from './collections';
import { percentOf, type Money } from './money/amounts';
import type { Cents } from './records';

export interface CurrencyTotal extends Money {
  count: number;
}

/** One month's bills in one category and currency. */
export interface CategorySums extends CurrencyTotal {
  categoryId: string;
  remaining: Cents;
  paidCount: number;
}

export interface CurrencyStatistics {
  currency: string;
  overdue: CurrencyTotal;
  upcoming: CurrencyTotal;
  /** Null when no bill is due in the month. */
  pressure: { remaining: Cents; billed: Cents; percent: number } | null;
  paymentRate: { paid: number; count: number; percent: number } | null;
  categories: { categoryId: string; amount: Cents; percent: number }[];
}

interface Sums {
  overdue: CurrencyTotal[];
  upcoming: CurrencyTotal[];
  month: CategorySums[];
}

/** One set of figures for each currency that has any, the home currency first. */
export function statisticsByCurrency({ overdue, upcoming, month }: Sums, home: string): CurrencyStatistics[] {
  const inMonth = groupBy(month, (sums) => sums.currency);
  const found = new Set([...overdue, ...upcoming, ...month].map((total) => total.currency));
  const currencies = found.size > 0 ? [...found] : [home];

  return currencies
    .sort((a, b) => Number(b === home) - Number(a === home) || compareText(a, b))
    .map((currency) => {
      const rows = inMonth.get(currency) ?? [];
      const sum = (key: 'amount' | 'remaining' | 'count' | 'paidCount'): number =>
        rows.reduce((total, row) => total + row[key], 0);
      const own = (totals: CurrencyTotal[]): CurrencyTotal =>
        totals.find((total) => total.currency === currency) ?? { currency, amount: 0, count: 0 };
      const [billed, remaining, count, paid] = [sum('amount'), sum('remaining'), sum('count'), sum('paidCount')];
      return {
        currency,
        overdue: own(overdue),
        upcoming: own(upcoming),
        pressure: count > 0 ? { remaining, billed, percent: percentOf(remaining, billed) } : null,
        paymentRate: count > 0 ? { paid, count, percent: percentOf(paid, count) } : null,
        categories: rows.map(({ categoryId, amount }) => ({ categoryId, amount, percent: percentOf(amount, billed) })),
      };
    });
}
