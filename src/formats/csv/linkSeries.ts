import { compareText, groupBy } from '../../domain/collections';
import { dayNumber } from '../../domain/calendar/days';
import type { Bill, Stamp } from '../../domain/records';
import { joinSeries, matchPeriod, nextDueDate, SAME_PERIOD_DAYS, successorOf, twinKey } from '../../domain/recurrence';

/**
 * A CSV file holds no series links. This links each bill that the import made paid to its next period,
 * replacing the entries of `bills` that change, and returns those that have no later period at all.
 */
export function linkSeries(bills: Map<string, Bill>, newlyPaid: ReadonlySet<string>): Bill[] {
  const all = [...bills.values()];
  const claimed = new Set(all.map(({ nextBillId }) => nextBillId));
  const recurring = all
    .filter(({ recurrence }) => recurrence !== 'none')
    .sort((a, b) => compareText(a.dueDate, b.dueDate));
  const latest: Bill[] = [];

  for (const twins of groupBy(recurring, twinKey).values()) {
    if (!twins.some(({ id }) => newlyPaid.has(id))) continue;
    const lastDue = twins[twins.length - 1]?.dueDate;
    // By day, so that a match looks at three weeks and not at the whole series.
    const unclaimed = groupBy(twins.filter(({ id }) => !claimed.has(id)).reverse(), ({ dueDate }) =>
      dayNumber(dueDate),
    );

    const claimNextPeriod = (bill: Bill): Bill | undefined => {
      const expected = nextDueDate(bill);
      const near: Bill[] = [];
      for (let gap = -SAME_PERIOD_DAYS, day = dayNumber(expected); gap <= SAME_PERIOD_DAYS; gap += 1) {
        near.push(...(unclaimed.get(day + gap)?.slice(-1) ?? []));
      }
      const match = matchPeriod(expected, near);
      return match && unclaimed.get(dayNumber(match.dueDate))?.pop();
    };

    for (const twin of twins) {
      const bill = bills.get(twin.id) ?? twin;
      const follower = bills.get(bill.nextBillId ?? '');
      if (follower && follower.seriesId !== bill.seriesId)
        bills.set(follower.id, { ...follower, seriesId: bill.seriesId });
      if (!newlyPaid.has(bill.id)) continue;

      const match = claimNextPeriod(bill);
      if (match) {
        bills.set(bill.id, { ...bill, nextBillId: match.id });
        bills.set(match.id, joinSeries(bill, match));
      } else if (bill.dueDate === lastDue) {
        latest.push(bill);
      }
    }
  }
  return latest;
}

export function addSuccessors(bills: Map<string, Bill>, latest: readonly Bill[], stamp: Stamp): void {
  for (const bill of latest) {
    const successor = successorOf(bill, stamp);
    bills.set(bill.id, { ...bill, nextBillId: successor.id });
    bills.set(successor.id, successor);
  }
}
