import { pick } from '../domain/collections';
import { SERIES_FIELDS } from '../domain/fieldTables';
import type { Bill, Day, Series } from '../domain/records';
import { IS_OPEN, selectBills } from './bills';
import type { Sql } from './database';
import { LISTED, selector, upserter } from './table';

export const selectSeries = selector<Series>('series', SERIES_FIELDS);
export const putSeries = upserter<Series>('series', SERIES_FIELDS);

export function allSeries(sql: Sql): Promise<Series[]> {
  return selectSeries(sql, 'ORDER BY title, id');
}

export function findSeries(sql: Sql, ids: readonly string[]): Promise<Series[]> {
  return selectSeries(sql, `WHERE id IN (${LISTED})`, [JSON.stringify(ids)]);
}

/** Running series whose next bill is made on or before that day. */
export function seriesReaching(sql: Sql, day: Day): Promise<Series[]> {
  return selectSeries(sql, 'WHERE create_on <= ? AND NOT unreviewed', [day]);
}

export type RunningTitle = Pick<Series, 'id' | 'title' | 'amount' | 'currency'>;

const selectTitles = selector<RunningTitle>('series', pick(SERIES_FIELDS, ['id', 'title', 'amount', 'currency']));

export function runningTitles(sql: Sql): Promise<RunningTitle[]> {
  return selectTitles(sql, 'WHERE create_on IS NOT NULL GROUP BY title');
}

export function unreviewedSeries(sql: Sql): Promise<Series[]> {
  return selectSeries(sql, 'INDEXED BY unreviewed_series WHERE unreviewed');
}

export function markReviewed(sql: Sql, ids: readonly string[]): Promise<void> {
  return sql.run(`UPDATE series SET unreviewed = 0 WHERE id IN (${LISTED})`, [JSON.stringify(ids)]);
}

/** Each series' bills, in period order. */
export function billsOfSeries(sql: Sql, ids: readonly string[]): Promise<Bill[]> {
  return selectBills(sql, `WHERE series_id IN (${LISTED}) ORDER BY series_id, period`, [JSON.stringify(ids)]);
}

export async function billBefore(sql: Sql, { seriesId, period }: Bill): Promise<Bill | null> {
  return (
    (
      await selectBills(sql, 'WHERE series_id = ? AND period < ? ORDER BY period DESC LIMIT 1', [seriesId, period])
    )[0] ?? null
  );
}

/** The earlier bills of its series that are overdue, oldest first. */
export function overdueBefore(sql: Sql, { seriesId, period, currency }: Bill, today: Day): Promise<Bill[]> {
  return selectBills(
    sql,
    `INDEXED BY bills_by_period WHERE series_id = ? AND period < ? AND ${IS_OPEN} AND due_date < ? AND currency = ? ORDER BY period`,
    [seriesId, period, today, currency],
  );
}

export async function readCaughtUpOn(sql: Sql): Promise<Day | null> {
  return (await sql.all<{ day: Day | null }>('SELECT caught_up_on AS day FROM device_state'))[0]?.day ?? null;
}

export function noteCaughtUp(sql: Sql, day: Day | null): Promise<void> {
  return sql.run('UPDATE device_state SET caught_up_on = ?', [day]);
}
