import { compareText } from '../collections';
import type { Cents, Day, Series } from '../records';
import { costOf } from '../search/listing';
import { averageOf } from './shares';

export type PricedSeries = Pick<
  Series,
  'id' | 'title' | 'icon' | 'categoryId' | 'currency' | 'amount' | 'recurrence' | 'amountVaries'
>;

/** The few confirmed amounts of a series that decide whether its price has risen. */
export interface PriceSample {
  series: PricedSeries;
  /** Up to a year ago, latest first. A younger series with a fixed amount has its first bill here. */
  before: Cents[];
  /** The bill after those. */
  following: Cents | null;
  /** Only where the amount varies. Latest first. */
  recent: Cents[];
  /** Only where it is fixed: the first period at today's price. */
  since: Day | null;
}

export interface PriceRise {
  series: PricedSeries;
  from: Cents;
  to: Cents;
  since: Day | null;
  percent: number;
  /** What the rise costs over a year. */
  perYear: Cents;
}

/** Below this percentage, an amount that varies has only wobbled. */
const WOBBLE = 5;

function pricesOf({ series, before, following, recent }: PriceSample): [from: Cents, to: Cents] | null {
  if (!series.amountVaries) {
    const [then, previous] = before;
    // One odd bill between two equal ones, such as a late fee or a discount, was never the price.
    const from = previous === (following ?? series.amount) ? previous : then;
    return from === undefined ? null : [from, series.amount];
  }
  // The same bills a year apart, so that winter is never held against summer.
  const count = Math.min(before.length, recent.length);
  if (count === 0) return null;
  const [from, to] = [averageOf(before.slice(0, count)), averageOf(recent.slice(0, count))];
  return 100 * (to - from) >= WOBBLE * from ? [from, to] : null;
}

/** The series that cost more than a year ago, the dearest rise first. */
export function priceRises(samples: readonly PriceSample[]): PriceRise[] {
  return samples
    .flatMap((sample): PriceRise[] => {
      const [from, to] = pricesOf(sample) ?? [0, 0];
      if (to <= from) return [];
      const { series, since } = sample;
      const { perYear } = costOf({ ...series, amount: to - from });
      const percent = Math.round((100 * (to - from)) / from);
      return [{ series, from, to, since, percent, perYear }];
    })
    .sort((a, b) => b.perYear - a.perYear || compareText(a.series.title, b.series.title));
}
