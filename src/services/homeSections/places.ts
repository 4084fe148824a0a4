import { groupBy } from '../../domain/collections';
import { duesNow, seriesIdOf, type Due } from '../../domain/dues/dues';
import type { Bill, Day } from '../../domain/records';

/** Gives each bill one place on Home. Places are asked for from the most urgent down. */
export class Places {
  private readonly taken = new Map<string, Bill>();

  constructor(private readonly today: Day) {}

  /** How many of the bills placed so far pass the test. */
  count(test: (bill: Bill) => boolean): number {
    return [...this.taken.values()].filter(test).length;
  }

  /** Places the first items whose bills have no place yet. */
  take<T>(items: readonly T[], billOf: (item: T) => Bill, limit: number): T[] {
    const placed: T[] = [];
    for (const item of items) {
      const bill = billOf(item);
      if (placed.length === limit || this.taken.has(bill.id)) continue;
      this.taken.set(bill.id, bill);
      placed.push(item);
    }
    return placed;
  }

  takeBills(bills: readonly Bill[], limit: number): Bill[] {
    return this.take(bills, (bill) => bill, limit);
  }

  /** One due for each expected period, and for each bill that has no place yet. */
  free(dues: readonly Due[]): Due[] {
    const seen = new Set(this.taken.keys());
    return dues.filter(({ isExpected, source }) => isExpected || (!seen.has(source.id) && seen.add(source.id)));
  }

  /** Places free dues in one row, each bill with all that is due on it now. */
  takeRow(dues: readonly Due[]): Due[] {
    return this.free(dues).flatMap((due): Due[] => {
      if (due.isExpected) return [due];
      this.taken.set(due.source.id, due.source);
      return duesNow(due.source, this.today);
    });
  }
}

/** In order of each one's first due. A bill outside a series is a group of its own, and so is each currency. */
export function bySeries(dues: readonly Due[]): Due[][] {
  return [...groupBy(dues, (due) => `${due.source.currency} ${seriesIdOf(due) ?? `bill ${due.source.id}`}`).values()];
}
