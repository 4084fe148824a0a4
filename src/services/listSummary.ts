import { billsMatching, countBills, sumBills } from '../data/billQueries';
import { IS_PAID } from '../data/bills';
import type { Sql } from '../data/database';
import { seriesPrices } from '../data/listQueries';
import { listReader, type ListReader, type ListScope } from '../data/listReader';
import { allOf, term, type Selection } from '../data/selection';
import { monthOf } from '../domain/calendar/days';
import { compareText, groupBy, sumOf } from '../domain/collections';
import { mergeTotals, type DueTotal } from '../domain/dues/totals';
import type { Money } from '../domain/money/amounts';
import type { Cents, Day } from '../domain/records';
import { activeFilters, filterRange, hasEnd, isOverdueOnly, type BillFilter } from '../domain/search/filters';
import { costOf, type Cost } from '../domain/search/listing';

export interface DuesSummary {
  kind: 'open' | 'overdue' | 'toPay' | 'total' | 'thisMonth';
  totals: (DueTotal & { overdue: Cents })[];
}

export interface PlainSummary {
  kind: 'paid' | 'recentlyPaid' | 'found';
  totals: Money[];
}

export interface CostSummary {
  kind: 'cost';
  totals: (Cost & { byAutopay: Cents })[];
  /** Series that have ended are listed, but cost nothing. */
  hasEnded: boolean;
}

/** The figure above the list, for each currency. `count` is of all its rows, loaded or not. */
export type ListSummary = (DuesSummary | PlainSummary | CostSummary) & { count: number };

export function isNarrowed({ filter, sought }: ListScope): boolean {
  return activeFilters(filter).length + sought.length > 0;
}

/** A sum of all that was ever paid answers no question, and neither does one of all that a letter or two finds. */
export function addsUpList(scope: ListScope): boolean {
  return scope.sought.length === 0 && (scope.view === 'open' || isNarrowed(scope));
}

async function withOverdue(reader: ListReader, months: DueTotal[], today: Day): Promise<DuesSummary['totals']> {
  const month = monthOf(today);
  const late = months.filter(({ key }) => key < month);
  if (months.some(({ key, remaining }) => key === month && remaining > 0)) {
    const passed = filterRange({ month, dueWindow: 'overdue' }, today);
    const sums = await Promise.all([
      reader.stored(passed, true),
      reader.expected(hasEnd(reader.range) ? [passed] : []),
    ]);
    late.push(...sums.flat());
  }
  return mergeTotals(months, () => '').map((total) => ({
    ...total,
    overdue: sumOf(late, ({ currency, remaining }) => (currency === total.currency ? remaining : 0)),
  }));
}

async function summarisePaid(sql: Sql, filter: BillFilter, count: number, today: Day): Promise<ListSummary> {
  return { kind: 'recentlyPaid', count, totals: await sumBills(sql, billsMatching(filter, today), 'paid_amount') };
}

/** `stored` and `expected` are by month, and `stored` covers the whole list. */
export async function summariseBills(
  sql: Sql,
  { view, filter }: ListScope,
  reader: ListReader,
  { stored, expected }: { stored: DueTotal[]; expected: DueTotal[] },
  today: Day,
): Promise<ListSummary> {
  const { range, plans } = reader;
  const count = sumOf(stored, (total) => total.count) - sumOf(plans, ({ dues }) => dues.length - 1);
  if (filter.recentlyPaid && count > 0) return summarisePaid(sql, filter, count, today);
  const totals = await withOverdue(reader, hasEnd(range) ? [...stored, ...expected] : stored, today);
  if (view === 'paid') return { kind: 'paid', count, totals };
  const kind = isOverdueOnly(filter) ? 'overdue' : !range.openOnly ? 'total' : hasEnd(range) ? 'toPay' : 'open';
  return { kind, count, totals };
}

/** Paid opens with the last 30 days, and All with this month. */
export async function summariseHistory(sql: Sql, scope: ListScope, today: Day): Promise<ListSummary> {
  const count = await countBills(sql, allOf(scope.view === 'paid' && term(IS_PAID)));
  if (scope.view === 'paid') return summarisePaid(sql, { recentlyPaid: true }, count, today);
  const month = await listReader(sql, { ...scope, filter: { month: monthOf(today) } }, today);
  const sums = await Promise.all([month.stored(month.range), month.expected([month.range])]);
  return { kind: 'thisMonth', count, totals: await withOverdue(month, sums.flat(), today) };
}

export async function summariseSeries(sql: Sql, chosen: Selection, today: Day): Promise<ListSummary> {
  const prices = await seriesPrices(sql, chosen, today);
  const costs = prices
    .filter(({ isRunning }) => isRunning)
    .map((price) => ({ ...costOf(price), autopay: price.autopay }));
  const totals = [...groupBy(costs, ({ currency }) => currency)].map(([currency, own]) => ({
    currency,
    perMonth: sumOf(own, ({ perMonth }) => perMonth),
    perYear: sumOf(own, ({ perYear }) => perYear),
    byAutopay: sumOf(own, ({ perMonth, autopay }) => perMonth * autopay),
  }));
  return {
    kind: 'cost',
    count: prices.length,
    hasEnded: costs.length < prices.length,
    totals: totals.sort((a, b) => compareText(a.currency, b.currency)),
  };
}
