import type { Money } from './money/amounts';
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
