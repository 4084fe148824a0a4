import { addDays } from '../domain/calendar/days';
import type { Bill, Day } from '../domain/records';
import { SAME_PERIOD_DAYS, twinKey } from '../domain/recurrence';
import type { SeriesTail } from '../domain/uncreated';
import { IN_DUE_ORDER, IS_OPEN, selectBills } from './bills';
import type { Sql } from './database';
import { selector } from './table';

const selectTails = selector<Omit<SeriesTail, 'twinDays'> & { twinKey: string }>('bills', [
  'amount',
  'currency',
  'dueDate',
  'recurrence',
  'seriesDay',
  'twinKey',
]);

function isUnclaimed(alias: string): string {
  return `${alias}.recurrence <> 'none' AND NOT EXISTS (SELECT 1 FROM bills earlier WHERE earlier.next_bill_id = ${alias}.id)`;
}

/** Bills like this one, due near that day, that are nobody's successor. */
export function unclaimedTwinsNear(sql: Sql, bill: Bill, day: Day): Promise<Bill[]> {
  return selectBills(
    sql,
    `WHERE twin_key = ? AND due_date BETWEEN ? AND ? AND ${isUnclaimed('bills')} ${IN_DUE_ORDER}`,
    [twinKey(bill), addDays(day, -SAME_PERIOD_DAYS), addDays(day, SAME_PERIOD_DAYS)],
  );
}

/** This bill and its successors, in order. */
export function chainFrom(sql: Sql, id: string): Promise<Bill[]> {
  return selectBills(
    sql,
    `WHERE id IN (
       WITH RECURSIVE chain (link) AS (
         VALUES (?) UNION SELECT next_bill_id FROM bills JOIN chain ON id = link WHERE next_bill_id IS NOT NULL
       ) SELECT link FROM chain
     ) ${IN_DUE_ORDER}`,
    [id],
  );
}

export async function seriesNeighbours(sql: Sql, bill: Bill): Promise<{ earlier: Bill | null; later: Bill | null }> {
  if (bill.seriesId === null) return { earlier: null, later: null };
  const params = [bill.seriesId, bill.dueDate, bill.id];
  const [earlier = null] = await selectBills(
    sql,
    'WHERE series_id = ? AND (due_date, id) < (?, ?) ORDER BY due_date DESC, id DESC LIMIT 1',
    params,
  );
  const [later = null] = await selectBills(
    sql,
    'WHERE series_id = ? AND (due_date, id) > (?, ?) ORDER BY due_date, id LIMIT 1',
    params,
  );
  return { earlier, later };
}

/** Open recurring bills without a successor, early enough for a later period to be due by `until`. */
export async function seriesTails(sql: Sql, until: Day, onlyId?: string): Promise<SeriesTail[]> {
  const shortestPeriodDays = 28;
  const clauses = `WHERE ${IS_OPEN} AND due_date <= ? AND recurrence <> 'none' AND next_bill_id IS NULL ${onlyId === undefined ? '' : 'AND id = ?'}`;
  const params = [addDays(until, -shortestPeriodDays), ...(onlyId === undefined ? [] : [onlyId])];
  const [tails, twins] = await Promise.all([
    selectTails(sql, clauses, params),
    // Once for each kind of bill: an import can bring thousands of unlinked periods of one.
    sql.all<{ key: string; days: string }>(
      `SELECT twin_key AS key, json_group_array(DISTINCT due_date) AS days FROM bills twin
       WHERE twin_key IN (SELECT twin_key FROM bills ${clauses}) AND ${isUnclaimed('twin')}
       GROUP BY twin_key HAVING max(due_date) > (SELECT min(due_date) FROM bills WHERE twin_key = twin.twin_key AND recurrence <> 'none')`,
      params,
    ),
  ]);
  const daysByKey = new Map(twins.map(({ key, days }) => [key, (JSON.parse(days) as Day[]).sort()]));
  return tails.map((tail) => Object.assign(tail, { twinDays: daysByKey.get(tail.twinKey) ?? [] }));
}
