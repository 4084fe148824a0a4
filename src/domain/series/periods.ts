import { addDays, FIRST_DAY, LAST_DAY, laterOf } from '../calendar/days';
import { compareText, groupBy } from '../collections';
import type { Bill, BillFacts, Day, Series, SeriesEnd, SeriesFacts } from '../records';
import { datesFrom, daysUntil } from './schedule';

/** A period gets its bill this many days ahead, if paying the one before has not made it already. */
export const LEAD_DAYS = 7;

export const NO_END: SeriesEnd = { endDate: null, endCount: null };

type Placed = Pick<BillFacts, 'period' | 'dueDate'>;
type Latest = Placed & Pick<Bill, 'status'>;

export function periodOf({ period, dueDate }: Placed): Day {
  return period ?? dueDate;
}

export function byPeriod(a: Placed, b: Placed): number {
  return compareText(periodOf(a), periodOf(b));
}

function isPastEnd({ endDate, endCount }: SeriesEnd, period: Day, billsBefore: number): boolean {
  return (
    period === LAST_DAY || (endDate !== null && period > endDate) || (endCount !== null && billsBefore >= endCount)
  );
}

export function isRunning(series: Series): boolean {
  return !isPastEnd(series, series.nextPeriod, series.billCount);
}

/** Scheduled dates from the next period on that have neither a skip nor one of these bills. The end is not looked at. */
export function* freePeriods(series: Series, bills: readonly Placed[] = []): Generator<Day, void> {
  const taken = new Set([...series.skips, ...bills.map(periodOf)]);
  for (const day of datesFrom(series, series.nextPeriod)) if (!taken.has(day)) yield day;
}

/** The periods that have no bill yet, up to the end. They are computed, never stored. */
export function* expectedPeriods(series: Series, from: Day = FIRST_DAY): Generator<Day, void> {
  // Only an end by count needs the periods before `from`.
  const nextPeriod = series.endCount === null ? laterOf(series.nextPeriod, from) : series.nextPeriod;
  let count = series.billCount;
  for (const period of freePeriods({ ...series, nextPeriod })) {
    if (isPastEnd(series, period, count)) return;
    count += 1;
    if (period >= from) yield period;
  }
}

export function passedPeriods(series: Series, today: Day): Day[] {
  return series.nextPeriod < today ? daysUntil(expectedPeriods(series), addDays(today, -1)) : [];
}

/** The day from which the next period gets its bill: the three rules of catch-up. */
export function creationDay(series: Series, latest: Latest | undefined): Day | null {
  if (!isRunning(series)) return null;
  const atOnce = !latest || latest.status === 'paid' || series.nextPeriod < periodOf(latest);
  return atOnce ? FIRST_DAY : addDays(series.nextPeriod, -LEAD_DAYS);
}

/** Series as they are stored, given every one of their bills. For a restore, an import or an upgrade. */
export function withProgress(
  series: readonly SeriesFacts[],
  bills: readonly (Latest & Pick<Bill, 'seriesId'>)[],
): Series[] {
  const bySeries = groupBy(bills, ({ seriesId }) => seriesId);
  return series.map((facts) => {
    const own = (bySeries.get(facts.id) ?? []).sort(byPeriod);
    const stored: Series = { ...facts, billCount: own.length, nextPeriod: facts.anchor, createOn: null };
    stored.nextPeriod = freePeriods(stored, own).next().value ?? LAST_DAY;
    stored.createOn = creationDay(stored, own.at(-1));
    return stored;
  });
}

/** Points each bill at the following one in its series. A bill that is right already stays the same object. */
export function withLinks<B extends Placed & Pick<BillFacts, 'id' | 'seriesId' | 'nextBillId'>>(
  bills: readonly B[],
): B[] {
  const following = new Map<string, string | undefined>();
  for (const [seriesId, own] of groupBy(bills, (bill) => bill.seriesId)) {
    if (seriesId !== null) own.sort(byPeriod).forEach(({ id }, index) => following.set(id, own[index + 1]?.id));
  }
  return bills.map((bill) => {
    const nextBillId = following.get(bill.id) ?? null;
    return nextBillId === bill.nextBillId ? bill : { ...bill, nextBillId };
  });
}
