import type { DayRange } from '../domain/calendar/days';
import { duesBetween, inDueOrder, type Due } from '../domain/dues/dues';
import { mergeTotals, totalDues, type DueGrouping, type DueTotal } from '../domain/dues/totals';
import type { Day } from '../domain/records';
import { HAS_PLAN, IN_DUE_ORDER, IS_OPEN, selectBills } from './bills';
import type { Sql } from './database';
import { seriesReaching } from './series';

export interface DueQuery extends DayRange {
  /** Leaves out what is paid, and so never reads paid history. */
  openOnly?: boolean;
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

function plainBills({ openOnly }: DueQuery): string {
  return `WHERE due_date BETWEEN ? AND ? AND NOT ${HAS_PLAN} ${openOnly ? `AND ${IS_OPEN}` : ''}`;
}

/** A plain bill is its own due, so SQL can add up any number of them without handing them over. */
async function sumPlainBills(sql: Sql, query: DueQuery, by: DueGrouping, today: Day): Promise<DueTotal[]> {
  const [row] = await sql.all<{ list: string }>(
    `SELECT json_group_array(json(total)) AS list FROM (SELECT json_object(
       'key', ${KEYS[by]}, 'currency', currency, 'count', count(*), 'amount', sum(amount),
       'openCount', sum(remaining > 0), 'remaining', sum(remaining),
       'byAutopay', sum(remaining * (autopay AND due_date >= ? AND autopaid = '[]')),
       'estimated', sum(remaining * is_estimate), 'expectedCount', 0, 'expected', 0
     ) AS total FROM bills ${plainBills(query)} GROUP BY ${KEYS[by]}, currency)`,
    [today, query.from, query.to],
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
  const wanted = (dues: Due[], { openOnly }: DueQuery): Due[] =>
    openOnly ? dues.filter(({ remaining }) => remaining > 0) : dues;

  return {
    async list(query, limit) {
      const [plain, [bills, series]] = await Promise.all([
        selectBills(sql, `${plainBills(query)} ${IN_DUE_ORDER} LIMIT ?`, [query.from, query.to, limit ?? -1]),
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
