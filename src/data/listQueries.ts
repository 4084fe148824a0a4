import type { Bill, Day, Series } from '../domain/records';
import { hasEnded } from '../domain/search/listing';
import { HAS_PLAN, IN_DUE_ORDER, selectBills } from './bills';
import type { Sql } from './database';
import { allOf, term, type Selection } from './selection';
import { selectSeries } from './series';
import { selectItems } from './table';

/** The sort key of the last row of a page. Going on from it costs the same however deep in the list it lies. */
export type Cursor = readonly [first: string | number, title: string, id: string];

/** Bills without instalments, in due order. */
export function plainBillPage(
  sql: Sql,
  chosen: Selection,
  after: Cursor | null,
  limit: number,
  newestFirst: boolean,
): Promise<Bill[]> {
  const [past, order] = newestFirst ? ['<', 'ORDER BY due_date DESC, title DESC, id DESC'] : ['>', IN_DUE_ORDER];
  const { test, params } = allOf(after !== null && term(`(due_date, title, id) ${past} (?, ?, ?)`, ...after), chosen);
  return selectBills(sql, `WHERE ${test} AND NOT ${HAS_PLAN} ${order} LIMIT ?`, [...params, limit]);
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

/** `hasEnded` in SQL, given today. */
const HAS_ENDED = 'create_on IS NULL AND coalesce(end_date, next_period) <= ?';
const SERIES_ORDER = `${HAS_ENDED}, title COLLATE NOCASE, id`;

/** Running series by title, and then those that have ended. */
export function seriesPage(
  sql: Sql,
  chosen: Selection,
  after: Cursor | null,
  limit: number,
  today: Day,
): Promise<Series[]> {
  const { test, params } = allOf(after !== null && term(`(${SERIES_ORDER}) > (?, ?, ?)`, today, ...after), chosen);
  return selectSeries(sql, `WHERE ${test} ORDER BY ${SERIES_ORDER} LIMIT ?`, [...params, today, limit]);
}

export function seriesCursor(series: Series, today: Day): Cursor {
  return [Number(hasEnded(series, today)), series.title, series.id];
}

export interface SeriesPrice extends Pick<Series, 'amount' | 'currency' | 'recurrence'> {
  autopay: number;
  isRunning: number;
}

export function seriesPrices(sql: Sql, { test, params }: Selection, today: Day): Promise<SeriesPrice[]> {
  return selectItems(
    sql,
    `SELECT json_object(
       'amount', amount, 'currency', currency, 'recurrence', recurrence, 'autopay', autopay, 'isRunning', NOT (${HAS_ENDED})
     ) AS item FROM series WHERE ${test}`,
    [today, ...params],
  );
}
