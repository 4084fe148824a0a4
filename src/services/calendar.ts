import { dueReader, type DueQuery, type DueReader } from '../data/dues';
import { listPaydays } from '../data/paydays';
import { addDays, daysBefore, earlierOf, monthOf, monthSpan } from '../domain/calendar/days';
import { sumOf } from '../domain/collections';
import type { Due } from '../domain/dues/dues';
import { mergeTotals, type DueTotal } from '../domain/dues/totals';
import {
  payDatesBetween,
  paydaysOn,
  payLeft,
  payPeriods,
  type PayLeft,
  type PayPeriod,
} from '../domain/paydays/payPeriods';
import type { Day, Month, Payday } from '../domain/records';
import type { Ports } from './ports';
import { readRowContext, type RowContext } from './rowContext';

export type { DueQuery };

/** The rest of a day's or a pay period's bills are a tap away. */
const ROWS = 12;

/** The first dues of a range, with the count and totals of them all. */
export interface DuePage {
  dues: Due[];
  count: number;
  totals: DueTotal[];
}

function pageOf(dues: Due[], totals: DueTotal[]): DuePage {
  return { dues, totals, count: sumOf(totals, ({ count }) => count) };
}

async function readPage(reader: DueReader, query: DueQuery, limit: number): Promise<DuePage> {
  return pageOf(...(await Promise.all([reader.list(query, limit), reader.totals(query)])));
}

export interface DuesOverview extends DuePage, RowContext {
  overdue: DueTotal[];
}

/** The dues behind a total. */
export function loadDues(ports: Ports, query: DueQuery, limit: number, today: Day): Promise<DuesOverview> {
  return ports.db.read(async (sql) => {
    const reader = dueReader(sql, query, today);
    const [page, overdue, context] = await Promise.all([
      readPage(reader, query, limit),
      reader.totals({ ...query, to: earlierOf(query.to, addDays(today, -1)), openOnly: true }),
      readRowContext(sql, today),
    ]);
    return { ...page, ...context, overdue };
  });
}

export interface MonthOverview extends RowContext {
  month: Month;
  totals: DueTotal[];
  byDay: DueTotal[];
  payDates: Day[];
  chosen: DuePage & { day: Day; paydays: Payday[] };
}

/** Without a chosen day it shows today or, in another month, the first day that has a bill. */
export function loadMonth(ports: Ports, month: Month, chosenDay: Day | null, today: Day): Promise<MonthOverview> {
  return ports.db.read(async (sql) => {
    const span = monthSpan(month);
    const reader = dueReader(sql, span, today);
    const [byDay, paydays, context] = await Promise.all([
      reader.totals(span, 'day'),
      listPaydays(sql),
      readRowContext(sql, today),
    ]);
    const day = chosenDay ?? (month === monthOf(today) ? today : (byDay[0]?.key ?? span.from));
    const page = pageOf(
      await reader.list({ from: day, to: day }, ROWS),
      byDay.filter(({ key }) => key === day),
    );
    return {
      ...context,
      month,
      byDay,
      totals: mergeTotals(byDay, () => ''),
      payDates: payDatesBetween(paydays, span),
      chosen: { ...page, day, paydays: paydaysOn(paydays, day) },
    };
  });
}

export interface PeriodPage extends PayPeriod, DuePage {
  pay: PayLeft[];
}

export interface PeriodsOverview extends RowContext {
  /** From the one that holds today. None without a payday in the coming year. */
  periods: PeriodPage[];
  /** Still owed from before the first of them. */
  earlier: { query: DueQuery; totals: DueTotal[] };
}

export function loadPayPeriods(ports: Ports, count: number, today: Day): Promise<PeriodsOverview> {
  return ports.db.read(async (sql) => {
    const [paydays, context] = await Promise.all([listPaydays(sql), readRowContext(sql, today)]);
    const spans = payPeriods(paydays, today, count);
    const from = spans[0]?.from ?? today;
    // Open instalment plans are read whatever their dates, so this reader answers for the earlier days too.
    const reader = dueReader(sql, { from, to: spans.at(-1)?.to ?? today }, today);
    const query = { ...daysBefore(from), openOnly: true };
    const [totals, ...periods] = await Promise.all([
      reader.totals(query),
      ...spans.map(async (period) => {
        const page = await readPage(reader, period, ROWS);
        // Where they do not all fit, those still to pay are the ones to show.
        const isCrowded = page.count > ROWS && page.dues.some(({ remaining }) => remaining === 0);
        const dues = isCrowded ? await reader.list({ ...period, openOnly: true }, ROWS) : page.dues;
        return { ...period, ...page, dues, pay: payLeft(period, page.totals) };
      }),
    ]);
    return { ...context, periods, earlier: { query, totals } };
  });
}
