import { billsBefore, billsFrom, countBills, firstBills, selection } from '../data/billQueries';
import { OPEN_STATUSES, selectsEveryBill, type BillFilter, type SearchWords } from '../domain/search/filters';
import type { Bill, Day } from '../domain/records';
import type { Ports } from './ports';

export interface ListRequest {
  filter: BillFilter;
  words: SearchWords;
  /** How many bills to load from the opening one on. */
  limit: number;
  /** How many to load before it. Only the whole list has any. */
  earlier: number;
}

export interface BillPage {
  bills: Bill[];
  /** All that match, loaded or not. */
  total: number;
  /** The first open bill in the whole list; otherwise 0. */
  openAt: number;
  hasEarlier: boolean;
  hasLater: boolean;
}

/** Loads a window of the list, so that its cost does not grow with the history. */
export function loadBillPage(
  ports: Ports,
  { filter, words, limit, earlier }: ListRequest,
  today: Day,
): Promise<BillPage> {
  return ports.db.read(async (sql) => {
    const chosen = selection(filter, today, words);
    const isWhole = selectsEveryBill({ filter, words });
    const [total, first] = await Promise.all([
      countBills(sql, chosen),
      isWhole ? firstBills(sql, selection({ statuses: OPEN_STATUSES }, today), 1) : firstBills(sql, chosen, limit),
    ]);
    if (!isWhole) return { bills: first, total, openAt: 0, hasEarlier: false, hasLater: total > limit };

    const [firstOpen] = first;
    const [before, after] = await Promise.all([
      billsBefore(sql, firstOpen, earlier + 1),
      firstOpen ? billsFrom(sql, firstOpen, limit + 1) : [],
    ]);
    const hasEarlier = before.length > earlier;
    const shownBefore = hasEarlier ? before.slice(1) : before;
    return {
      bills: [...shownBefore, ...after.slice(0, limit)],
      total,
      openAt: firstOpen ? shownBefore.length : Math.max(shownBefore.length - 1, 0),
      hasEarlier,
      hasLater: after.length > limit,
    };
  });
}
