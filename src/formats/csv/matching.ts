import { addDays, dayNumber, daysBetween } from '../../domain/calendar/days';
import { groupBy } from '../../domain/collections';
import type { Bill, Day, Series } from '../../domain/records';
import { isRunning, periodOf } from '../../domain/series/periods';
import { daysPerPeriod } from '../../domain/series/repeat';
import { firstDateFrom } from '../../domain/series/schedule';
import { fold } from '../../domain/text';
import type { BillRow } from './billRows';
import type { Draft } from './draft';
import { isMinted } from './export';
import { lookalikes } from './lookalikes';
import { eachInSteps, mapInSteps, type Steps } from './steps';

/** What a row may stand for among the stored records. */
export type Match =
  /** For certain. */
  | { by: 'id'; bill: Bill }
  /** The same title and due date. */
  | { by: 'look'; bill: Bill }
  /** The row describes a running series rather than one period of it. This is the latest bill. */
  | { by: 'series'; bill: Bill }
  /** A period of a running series, with or without a bill yet. */
  | { by: 'period'; bill: Bill | undefined; series: Series; period: Day }
  /** Only an id that may be a row number. */
  | { by: 'number'; bill: Bill };

/** So that 10,000 series of one title are not each compared with every row. */
const MOST_SERIES_TRIED = 10;
const FURTHEST_MOVE_DAYS = 45;

function lookOf({ title, dueDate }: Pick<Bill, 'title' | 'dueDate'>): string {
  return `${dueDate}${fold(title)}`;
}

function seriesMatcher({ ledger, stored }: Draft, claimed: Set<string>): (row: BillRow) => Match | undefined {
  const running = groupBy(stored.series.filter(isRunning), ({ title, recurrence }) => `${recurrence} ${fold(title)}`);
  const histories = new Map<Series, { bills: Bill[]; byDay: Map<number, Bill> }>();

  function historyOf(series: Series): { bills: Bill[]; byDay: Map<number, Bill> } {
    const bills = histories.get(series)?.bills ?? ledger.billsOf(series.id);
    const history = histories.get(series) ?? {
      bills,
      byDay: new Map(bills.map((bill) => [dayNumber(periodOf(bill)), bill])),
    };
    histories.set(series, history);
    return history;
  }

  function matchIn(series: Series, { dueDate, monthDay, hasStatus, paid, source }: BillRow): Match | undefined {
    const { bills, byDay } = historyOf(series);
    const [first, latest] = [bills[0], bills.at(-1)];
    if (!first || !latest) return undefined;
    const half = Math.floor(daysPerPeriod(series.recurrence) / 2);
    const isStartDate = daysBetween(dueDate, periodOf(first)) > half;
    const isUsualDay = monthDay !== undefined && firstDateFrom(series, dueDate) === dueDate;
    if ((isStartDate || isUsualDay) && !hasStatus && !paid && !source.isExported) return { by: 'series', bill: latest };

    const day = dayNumber(dueDate);
    for (let away = 0; away <= Math.min(half, FURTHEST_MOVE_DAYS); away += 1) {
      const bill = byDay.get(day - away) ?? byDay.get(day + away);
      if (bill) return { by: 'period', bill, series, period: periodOf(bill) };
    }
    const scheduled = firstDateFrom(series, addDays(dueDate, -half));
    const period = dueDate < series.anchor && daysBetween(dueDate, scheduled) > half ? dueDate : scheduled;
    return { by: 'period', bill: byDay.get(dayNumber(period)), series, period };
  }

  return (row) => {
    const fitOf = (series: Series): number =>
      2 * Number(firstDateFrom(series, row.dueDate) === row.dueDate) + Number(series.amount === row.amount);
    const candidates = (running.get(`${row.recurrence} ${fold(row.title)}`) ?? []).slice(0, MOST_SERIES_TRIED);
    for (const series of candidates.sort((a, b) => fitOf(b) - fitOf(a))) {
      const match = matchIn(series, row);
      const claim = match?.bill?.id ?? (match?.by === 'period' ? `${series.id} ${match.period}` : '');
      if (!match || claimed.has(claim)) continue;
      claimed.add(claim);
      return match;
    }
    return undefined;
  };
}

/** Each stored bill answers for one row at most, and the surer kinds of match go first. */
export function* matchBills(rows: readonly BillRow[], draft: Draft): Steps<Map<BillRow, Match>> {
  const matches = new Map<BillRow, Match>();
  const { bills } = draft.stored;
  if (bills.length === 0) return matches;
  const claimed = new Set<string>();
  const takeEqual = lookalikes(bills, claimed, (bill) => `${bill.amount} ${lookOf(bill)}`);
  const takeAlike = lookalikes(bills, claimed, lookOf);

  function withId(row: BillRow, by: 'id' | 'number'): Match | undefined {
    const bill = draft.ledger.bills.find(row.source.id);
    if (!bill || claimed.has(bill.id)) return undefined;
    if (by === 'id' && !isMinted(bill.id) && lookOf(bill) !== lookOf(row)) return undefined;
    claimed.add(bill.id);
    return { by, bill };
  }
  function withLook(row: BillRow, take: typeof takeAlike, key: string): Match | undefined {
    const bill = take(
      key,
      ({ company, notes, currency }) =>
        company === (row.company ?? company) && notes === (row.notes ?? notes) && currency === row.currency,
    );
    return bill && { by: 'look', bill };
  }

  const rounds: ((row: BillRow) => Match | undefined)[] = [
    (row) => withId(row, 'id'),
    (row) => withLook(row, takeEqual, `${row.amount} ${lookOf(row)}`),
    (row) => withLook(row, takeAlike, lookOf(row)),
    seriesMatcher(draft, claimed),
    (row) => withId(row, 'number'),
  ];
  yield* mapInSteps(rounds, (find) =>
    eachInSteps(rows, (row) => {
      const match = matches.get(row) ?? find(row);
      if (match) matches.set(row, match);
    }),
  );
  return matches;
}
