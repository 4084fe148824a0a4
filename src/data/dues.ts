import type { DayRange } from '../domain/calendar/days';
import { duesBetween, inDueOrder, seriesIdOf, type Due } from '../domain/dues/dues';
import { mergeTotals, totalDues, type DueGrouping, type DueTotal } from '../domain/dues/totals';
import type { Day } from '../domain/records';
import { HAS_PLAN, IN_DUE_ORDER, IS_OPEN, selectBills } from './bills';
import type { Sql } from './database';
import { allOf, term, type Selection } from './selection';
import { seriesReaching } from './series';
import { selectItems } from './table';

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

function plainBills({ from, to, openOnly, currency, categoryId, seriesId }: DueQuery): Selection {
  return allOf(
    term(`due_date BETWEEN ? AND ? AND NOT ${HAS_PLAN}`, from, to),
    openOnly && term(IS_OPEN),
    // The + keeps SQLite on the index of due dates.
    currency !== undefined && term('+currency = ?', currency),
    categoryId !== undefined && term('+category_id = ?', categoryId),
    seriesId !== undefined && term('+series_id = ?', seriesId),
  );
}

function wanted(dues: Due[], { openOnly, storedOnly, currency, categoryId, seriesId }: DueQuery): Due[] {
  return dues.filter(
    (due) =>
      (!openOnly || due.remaining > 0) &&
      !(storedOnly && due.isExpected) &&
      (currency === undefined || currency === due.source.currency) &&
      (categoryId === undefined || categoryId === due.source.categoryId) &&
      (seriesId === undefined || seriesId === seriesIdOf(due)),
  );
}

/** A plain bill is its own due, so SQL can add up any number of them without handing them over. */
export function sumPlainBills(
  sql: Sql,
  query: DueQuery,
  by: DueGrouping,
  today: Day,
  only?: Selection,
): Promise<DueTotal[]> {
  const { test, params } = allOf(plainBills(query), only);
  return selectItems(
    sql,
    `SELECT json_object(
       'key', ${KEYS[by]}, 'currency', currency, 'count', count(*), 'amount', sum(amount),
       'openCount', sum(remaining > 0), 'remaining', sum(remaining),
       'byAutopay', sum(remaining * (autopay AND due_date >= ? AND autopaid = '[]')),
       'estimated', sum(remaining * is_estimate), 'expectedCount', 0, 'expected', 0
     ) AS item FROM bills WHERE ${test} GROUP BY ${KEYS[by]}, currency`,
    [today, ...params],
  );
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
      const { test, params } = plainBills(query);
      const [plain, [bills, series]] = await Promise.all([
        selectBills(sql, `WHERE ${test} ${IN_DUE_ORDER} LIMIT ?`, [...params, limit ?? -1]),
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
