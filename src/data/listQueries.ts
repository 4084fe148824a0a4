import type { Bill, Day, Series } from '../domain/records';
import { allOf, term, type Selection } from './billQueries';
import { HAS_PLAN, selectBills } from './bills';
import type { Sql, SqlValue } from './database';
import { selectSeries } from './series';

/** The sort key of the last row of a page. */
export type Cursor = readonly [first: string | number, title: string, id: string];

/** Goes on from a sort key, so that a page costs the same however deep in the list it lies. */
function paged(chosen: Selection, key: string[], after: Cursor | null, limit: number, backwards = false): [string, SqlValue[]] {
  const { test, params } = allOf(after !== null && term(`(${key.join(', ')}) ${backwards ? '<' : '>'} (?, ?, ?)`, ...after), chosen);
  const order = key.map((column) => (backwards ? `${column} DESC` : column)).join(', ');
  return [`WHERE ${test} ORDER BY ${order} LIMIT ?`, [...params, limit]];
}

/** Bills without instalments, in due order. */
export function plainBillPage(sql: Sql, chosen: Selection, after: Cursor | null, limit: number, newestFirst: boolean): Promise<Bill[]> {
  const plain = allOf(chosen, term(`NOT ${HAS_PLAN}`));
  return selectBills(sql, ...paged(plain, ['due_date', 'title', 'id'], after, limit, newestFirst));
}

export function billCursor({ dueDate, title, id }: Bill): Cursor {
  return [dueDate, title, id];
}

export function billsInInstalments(sql: Sql, { test, params }: Selection): Promise<Bill[]> {
  return selectBills(sql, `INDEXED BY bills_with_plan WHERE ${HAS_PLAN} AND ${test}`, params);
}

/** Those that may have an expected period by that day. */
export function seriesExpectedBy(sql: Sql, { test, params }: Selection, day: Day): Promise<Series[]> {
  return selectSeries(sql, `WHERE create_on <= ? AND next_period <= ? AND ${test}`, [day, day, ...params]);
}

export function seriesWithBills({ test, params }: Selection): Selection {
  return term(`id IN (SELECT series_id FROM bills WHERE ${test})`, ...params);
}

/** Running series by title, and then those that have ended. */
export function seriesPage(sql: Sql, chosen: Selection, after: Cursor | null, limit: number): Promise<Series[]> {
  return selectSeries(sql, ...paged(chosen, ['create_on IS NULL', 'title COLLATE NOCASE', 'id'], after, limit));
}

export function seriesCursor({ createOn, title, id }: Series): Cursor {
  return [Number(createOn === null), title, id];
}

export interface SeriesPrice extends Pick<Series, 'amount' | 'currency' | 'recurrence'> {
  autopay: number;
  isRunning: number;
}

export async function seriesPrices(sql: Sql, { test, params }: Selection): Promise<SeriesPrice[]> {
  const [row] = await sql.all<{ list: string }>(
    `SELECT json_group_array(json_object(
       'amount', amount, 'currency', currency, 'recurrence', recurrence, 'autopay', autopay, 'isRunning', create_on IS NOT NULL
     )) AS list FROM series WHERE ${test}`,
    params,
  );
  return JSON.parse(row?.list ?? '[]') as SeriesPrice[];
}
