import type { DayRange } from '../domain/calendar/days';
import { duesBetween, inDueOrder, type Due } from '../domain/dues/dues';
import { mergeTotals, totalDues, type DueGrouping, type DueTotal } from '../domain/dues/totals';
import type { Day } from '../domain/records';
import { HAS_PLAN, IN_DUE_ORDER, IS_OPEN, selectBills } from './bills';
import type { Sql, SqlValue } from './database';
import { seriesReaching } from './series';

export interface DueQuery extends DayRange {
  /** Leaves out what is paid, and so never reads paid history. */
  openOnly?: boolean;
  /** Leaves out expected periods. */
  storedOnly?: boolean;
  currency?: string;
  categoryId?: string;
  seriesId?: string;
}

export interface DueReader {
  /** In due order. */
  list(query: DueQuery, limit?: number): Promise<Due[]>;
  totals(query: DueQuery, by?: DueGrouping): Promise<DueTotal[]>;
}

const KEYS: Record<DueGrouping, string> = {
  currency: `''`,
  day: 'due_date',
  month: 'substr(due_date, 1, 7)',
  category: 'category_id',
};

function plainBills({ from, to, openOnly, currency, categoryId, seriesId }: DueQuery): {
  where: string;
  params: string[];
} {
  const given = Object.entries({ currency, category_id: categoryId, series_id: seriesId }).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  // The + keeps SQLite on the index of due dates.
  const terms = [
    'due_date BETWEEN ? AND ?',
    `NOT ${HAS_PLAN}`,
    ...(openOnly ? [IS_OPEN] : []),
    ...given.map(([column]) => `+${column} = ?`),
  ];
  return { where: `WHERE ${terms.join(' AND ')}`, params: [from, to, ...given.map(([, value]) => value)] };
}

function wanted(dues: Due[], { openOnly, storedOnly, currency, categoryId, seriesId }: DueQuery): Due[] {
  return dues.filter(
    (due) =>
      (!openOnly || due.remaining > 0) &&
      !(storedOnly && due.isExpected) &&
      (currency === undefined || currency === due.source.currency) &&
      (categoryId === undefined || categoryId === due.source.categoryId) &&
      (seriesId === undefined || seriesId === (due.isExpected ? due.source.id : due.source.seriesId)),
  );
}

/** A plain bill is its own due, so SQL can add up any number of them without handing them over. */
export async function sumPlainBills(
  sql: Sql,
  query: DueQuery,
  by: DueGrouping,
  today: Day,
  only: { test: string; params: readonly SqlValue[] } = { test: 'true', params: [] },
): Promise<DueTotal[]> {
  const { where, params } = plainBills(query);
  const [row] = await sql.all<{ list: string }>(
    `SELECT json_group_array(json(total)) AS list FROM (SELECT json_object(
       'key', ${KEYS[by]}, 'currency', currency, 'count', count(*), 'amount', sum(amount),
       'openCount', sum(remaining > 0), 'remaining', sum(remaining),
       'byAutopay', sum(remaining * (autopay AND due_date >= ? AND autopaid = '[]')),
       'estimated', sum(remaining * is_estimate), 'expectedCount', 0, 'expected', 0
     ) AS total FROM bills ${where} AND ${only.test} GROUP BY ${KEYS[by]}, currency)`,
    [today, ...params, ...only.params],
  );
  return JSON.parse(row?.list ?? '[]') as DueTotal[];
}

/** Answers any number of questions about dues inside `span`. Series and instalment plans are read once. */
export function dueReader(sql: Sql, span: DueQuery, today: Day): DueReader {
  // A paid plan's due date is that of its last part.
  const plans = `INDEXED BY bills_with_plan WHERE ${HAS_PLAN} AND (${IS_OPEN} OR (? AND due_date >= ?))`;
  const loading = Promise.all([
    selectBills(sql, plans, [Number(!span.openOnly), span.from]),
    seriesReaching(sql, span.to),
  ]);

  return {
    async list(query, limit) {
      const { where, params } = plainBills(query);
      const [plain, [bills, series]] = await Promise.all([
        selectBills(sql, `${where} ${IN_DUE_ORDER} LIMIT ?`, [...params, limit ?? -1]),
        loading,
      ]);
      return wanted(duesBetween({ bills: [...plain, ...bills], series }, query, today, limit), query)
        .sort(inDueOrder)
        .slice(0, limit);
    },
    async totals(query, by = 'currency') {
      const [plain, [bills, series]] = await Promise.all([sumPlainBills(sql, query, by, today), loading]);
      return mergeTotals([...plain, ...totalDues(wanted(duesBetween({ bills, series }, query, today), query), by)]);
    },
  };
}
