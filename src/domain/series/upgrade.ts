import { addDays, earlierOf } from '../calendar/days';
import { compareText, groupBy } from '../collections';
import { newSeries, NO_TERMS } from '../newRecords';
import type { Bill, Day, Series, SeriesFacts } from '../records';
import { withLinks, withProgress } from './periods';

/** Version 1 had no series record: a recurring bill was a chain of copies, each holding the day of the month. */
export interface ChainedBill extends Bill {
  seriesDay: number;
}

function inDueOrder(a: Bill, b: Bill): number {
  // On one day, a bill comes before its own successor.
  const bySuccession = Number(a.nextBillId === null) - Number(b.nextBillId === null);
  return (
    compareText(a.dueDate, b.dueDate) ||
    bySuccession ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/** By series id, in due order. One id can hold two real series, each with an open bill at its end. */
function chainsOf(bills: readonly ChainedBill[]): Map<string, ChainedBill[]> {
  const chained = bills.filter(({ seriesId, recurrence }) => seriesId !== null || recurrence !== 'none');
  const chains = groupBy(chained.sort(inDueOrder), (bill) => bill.seriesId ?? bill.id);
  for (const [id, chain] of [...chains]) {
    const goesOnAlone = (bill: Bill): boolean =>
      bill !== chain.at(-1) && bill.recurrence !== 'none' && bill.status !== 'paid' && bill.nextBillId === null;
    chains.set(
      id,
      chain.filter((bill) => !goesOnAlone(bill)),
    );
    for (const bill of chain.filter(goesOnAlone)) {
      let ownId = bill.id;
      for (let suffix = 2; chains.has(ownId); suffix += 1) ownId = `${bill.id.slice(0, 80)}-${suffix}`;
      chains.set(ownId, [bill]);
    }
  }
  return chains;
}

/** Gives a series to the recurring bills of a version 1 database or backup. No amount or due date changes. */
export function seriesFromChains(stored: readonly ChainedBill[]): { series: Series[]; bills: Bill[] } {
  const living = new Set(stored.map(({ id }) => id));
  const places = new Map<string, { seriesId: string; period: Day }>();
  const series: SeriesFacts[] = [];

  for (const [seriesId, chain] of chainsOf(stored)) {
    const [last] = chain.reverse();
    const recurrence = chain.find((bill) => bill.recurrence !== 'none')?.recurrence ?? 'none';
    if (!last || recurrence === 'none') continue;
    let latestFree = last.dueDate;
    for (const { id, dueDate } of chain) {
      const period = earlierOf(dueDate, latestFree);
      places.set(id, { seriesId, period });
      latestFree = addDays(period, -1);
    }
    const successorDeleted = last.nextBillId !== null && !living.has(last.nextBillId);
    const ended = last.status === 'paid' || last.recurrence === 'none' || successorDeleted;
    const schedule = { recurrence, anchor: last.dueDate, monthDay: last.seriesDay };
    const terms = { ...NO_TERMS, endDate: ended ? last.dueDate : null };
    series.push({ ...newSeries(seriesId, last, schedule, terms, { at: last.createdAt }), unreviewed: true });
  }

  const bills = withLinks(
    stored.map(({ seriesDay: _, ...bill }): Bill => ({
      ...bill,
      seriesId: null,
      period: null,
      ...places.get(bill.id),
    })),
  );
  return { series: withProgress(series, bills), bills };
}
