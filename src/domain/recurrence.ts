import { addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf, monthsBetween } from './calendar/days';
import type { Bill, BillFacts, BillFields, Day, Stamp } from './records';
import { NOTHING_PAID, withBalance } from './bill/balance';
import { fold } from './text';

/** How far from the expected day an existing bill may be due and still count as that period. */
export const SAME_PERIOD_DAYS = 10;

export type Schedule = Pick<BillFacts, 'dueDate' | 'recurrence' | 'seriesDay'>;

function monthsPerPeriod({ recurrence }: Schedule): number {
  return recurrence === 'yearly' ? 12 : 1;
}

export function dueDateAfter(schedule: Schedule, periods: number): Day {
  return dayInMonth(addMonths(monthOf(schedule.dueDate), periods * monthsPerPeriod(schedule)), schedule.seriesDay);
}

export function nextDueDate(schedule: Schedule): Day {
  return dueDateAfter(schedule, 1);
}

/** How many later periods are due on or before that day. */
export function periodsThrough(schedule: Schedule, day: Day): number {
  const periods = Math.floor(monthsBetween(schedule.dueDate, day) / monthsPerPeriod(schedule));
  return periods <= 0 ? 0 : periods - Number(dueDateAfter(schedule, periods) > day);
}

/** Equal for bills that could be periods of one series. */
export function twinKey(bill: Pick<BillFields, 'title' | 'company' | 'currency' | 'recurrence'>): string {
  return `${fold(bill.title)}\u001f${fold(bill.company ?? '')}\u001f${bill.currency}\u001f${bill.recurrence}`;
}

export function newBillFacts(id: string, fields: BillFields, { at }: Pick<Stamp, 'at'>): BillFacts {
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
export function editedBillFacts(bill: BillFacts, changes: Partial<BillFields>, { at }: Pick<Stamp, 'at'>): BillFacts {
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

export function successorOf(bill: Bill, { at, today, newId }: Stamp): Bill {
  const facts = { ...bill, id: newId(), dueDate: nextDueDate(bill), nextBillId: null, createdAt: at, updatedAt: at };
  return withBalance({ ...facts, seriesId: bill.seriesId ?? bill.id }, NOTHING_PAID, today);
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
