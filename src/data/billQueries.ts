import { addDays, type DayRange } from '../domain/calendar/days';
import type { Money } from '../domain/money/amounts';
import type { Bill, Day, Status } from '../domain/records';
import {
  filterRange,
  hasEnd,
  isOpenOnly,
  RECENTLY_PAID_DAYS,
  type BillFilter,
  type SearchTerm,
} from '../domain/search/filters';
import { USUAL_RECURRENCES } from '../domain/series/repeat';
import { IN_DUE_ORDER, IS_OPEN, IS_PAID, selectBills } from './bills';
import type { Sql } from './database';
import { billsHolding } from './search';
import { allOf, term, type Selection } from './selection';
import { LISTED } from './table';

/** The + keeps SQLite on the index of due dates, where it would otherwise sort all paid history for each page. */
export const IS_PAID_IN_ORDER = `+${IS_PAID}`;

/** By the date, since a stored status is out of date when catch-up could not write. */
function inStatuses(statuses: readonly Status[], today: Day): Selection {
  if (statuses.every((status) => status === 'paid')) return term(IS_PAID_IN_ORDER);
  const status = `CASE WHEN ${IS_PAID} THEN 'paid' WHEN due_date < ? THEN 'overdue'
    WHEN paid_amount > 0 THEN 'partial' ELSE 'unpaid' END`;
  return term(`${status} IN (${LISTED})`, today, JSON.stringify(statuses));
}

/** The filters that read the same on a bill and on a series. */
export function templateTerms({ categoryId, currency, minAmount, maxAmount, recurrence }: BillFilter): Selection {
  return allOf(
    categoryId !== undefined && term('category_id = ?', categoryId),
    currency !== undefined && term('currency = ?', currency),
    minAmount !== undefined && term('amount >= ?', minAmount),
    maxAmount !== undefined && term('amount <= ?', maxAmount),
    recurrence === 'custom'
      ? term(`recurrence NOT IN (${LISTED})`, JSON.stringify(USUAL_RECURRENCES))
      : recurrence !== undefined && term('recurrence = ?', recurrence),
  );
}

/** Everything but the filter's days, which a bill in instalments can meet with any of its parts. */
export function billTerms(filter: BillFilter, today: Day, sought: readonly SearchTerm[] = []): Selection {
  const { statuses = [], seriesId, partialOnly, recentlyPaid } = filter;
  return allOf(
    isOpenOnly(filter) && term(IS_OPEN),
    statuses.length > 0 && inStatuses(statuses, today),
    templateTerms(filter),
    seriesId !== undefined && term('series_id = ?', seriesId),
    partialOnly && term('paid_amount > 0'),
    recentlyPaid && term(`${IS_PAID} AND last_paid_on >= ?`, addDays(today, -RECENTLY_PAID_DAYS)),
    billsHolding(sought),
  );
}

export function dueWithin(range: DayRange): Selection | false {
  return hasEnd(range) && term('due_date BETWEEN ? AND ?', range.from, range.to);
}

/** Goes by each bill's own due date. */
export function billsMatching(filter: BillFilter, today: Day, sought?: readonly SearchTerm[]): Selection {
  return allOf(billTerms(filter, today, sought), dueWithin(filterRange(filter, today)));
}

export async function countBills(sql: Sql, { test, params }: Selection): Promise<number> {
  const [row] = await sql.all<{ count: number }>(`SELECT count(*) AS count FROM bills WHERE ${test}`, params);
  return row?.count ?? 0;
}

export function firstBills(sql: Sql, { test, params }: Selection, limit: number): Promise<Bill[]> {
  return selectBills(sql, `WHERE ${test} ${IN_DUE_ORDER} LIMIT ?`, [...params, limit]);
}

export function latestPaidBills(sql: Sql, { test, params }: Selection, limit: number): Promise<Bill[]> {
  return selectBills(sql, `WHERE ${test} ORDER BY last_paid_on DESC, updated_at DESC LIMIT ?`, [...params, limit]);
}

export interface CountedMoney extends Money {
  count: number;
}

export function sumBills(
  sql: Sql,
  { test, params }: Selection,
  column: 'remaining' | 'paid_amount',
): Promise<CountedMoney[]> {
  return sql.all(
    `SELECT currency, sum(${column}) AS amount, count(*) AS count FROM bills WHERE ${test} GROUP BY currency ORDER BY currency`,
    params,
  );
}
