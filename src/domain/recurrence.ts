import { addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf } from './days';
import type { Bill, BillFacts, BillFields, Day, Moment } from './records';
import { NOTHING_PAID, withStanding } from './standing';
import { fold } from './text';

/** How far from the expected day an existing bill may be due and still count as that period. */
export const SAME_PERIOD_DAYS = 10;

type Schedule = Pick<BillFacts, 'dueDate' | 'recurrence' | 'seriesDay'>;

export function nextDueDate({ dueDate, recurrence, seriesDay }: Schedule): Day {
  return dayInMonth(addMonths(monthOf(dueDate), recurrence === 'yearly' ? 12 : 1), seriesDay);
}

/** Equal for bills that could be periods of one series. */
export function twinKey(bill: Pick<BillFields, 'title' | 'company' | 'currency' | 'recurrence'>): string {
  return `${fold(bill.title)}\u001f${fold(bill.company ?? '')}\u001f${bill.currency}\u001f${bill.recurrence}`;
}

export function newBillFacts(id: string, fields: BillFields, { at }: Pick<Moment, 'at'>): BillFacts {
  return {
    ...fields,
    id,
    seriesId: fields.recurrence === 'none' ? null : id,
    seriesDay: dayOfMonth(fields.dueDate),
    nextBillId: null,
    createdAt: at,
    updatedAt: at,
  };
}

/** Applies an edit. A changed due date sets the series' day from there on. */
export function editedBillFacts(bill: BillFacts, changes: Partial<BillFields>, { at }: Pick<Moment, 'at'>): BillFacts {
  const edited = { ...bill, ...changes, updatedAt: at };
  if (edited.dueDate !== bill.dueDate) edited.seriesDay = dayOfMonth(edited.dueDate);
  if (edited.recurrence !== 'none') edited.seriesId ??= bill.id;
  return edited;
}

function isPaidAndRecurring(bill: Bill | null): boolean {
  return bill?.status === 'paid' && bill.recurrence !== 'none';
}

/** True when this change made a paid recurring bill of one that has never had a successor. */
export function earnsSuccessor(before: Bill | null, after: Bill): boolean {
  return after.nextBillId === null && isPaidAndRecurring(after) && !isPaidAndRecurring(before);
}

export function successorOf(bill: Bill, { at, today, newId }: Moment): Bill {
  const facts = { ...bill, id: newId(), dueDate: nextDueDate(bill), nextBillId: null, createdAt: at, updatedAt: at };
  return withStanding({ ...facts, seriesId: bill.seriesId ?? bill.id }, NOTHING_PAID, today);
}

/** Among twins that are nobody's successor, the one due nearest to the expected day, if near enough. */
export function matchPeriod<T extends { dueDate: Day }>(expected: Day, twins: readonly T[]): T | undefined {
  let best: T | undefined;
  let bestGap = SAME_PERIOD_DAYS + 1;
  for (const twin of twins) {
    const gap = Math.abs(daysBetween(expected, twin.dueDate));
    if (gap < bestGap) [best, bestGap] = [twin, gap];
  }
  return best;
}

/** An existing bill as a later period of `bill`. It takes the series' day if it is due on it. */
export function joinSeries(bill: BillFacts, later: Bill): Bill {
  const onSeriesDay = later.dueDate === dayInMonth(monthOf(later.dueDate), bill.seriesDay);
  const seriesDay = onSeriesDay ? Math.max(bill.seriesDay, later.seriesDay) : later.seriesDay;
  return { ...later, seriesId: bill.seriesId ?? bill.id, seriesDay };
}

/** An open recurring bill without a successor, and the later twins that are nobody's successor. */
export interface SeriesTail extends Schedule, Pick<BillFields, 'amount' | 'currency'> {
  twins: { dueDate: Day }[];
}

/** The days up to `until` on which the series falls due without a bill to show for it. */
export function uncreatedDueDates(tail: SeriesTail, until: Day): Day[] {
  const days: Day[] = [];
  // A twin carries the series on by itself, so counting stops there.
  for (
    let dueDate = nextDueDate(tail);
    dueDate <= until && !matchPeriod(dueDate, tail.twins);
    dueDate = nextDueDate({ dueDate, recurrence: tail.recurrence, seriesDay: tail.seriesDay })
  ) {
    days.push(dueDate);
  }
  return days;
}
