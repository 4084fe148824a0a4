import type { DayRange } from '../domain/calendar/days';
import { BILL_FIELDS } from '../domain/fieldTables';
import type { Bill, Day } from '../domain/records';
import type { SeriesPayment } from '../formats/ai/cautions';
import { IN_DUE_ORDER, IS_OPEN, IS_PAID } from './bills';
import type { Sql } from './database';
import { LISTED, selector } from './table';

export type BillChoice = Pick<Bill, 'id' | 'title' | 'dueDate' | 'remaining' | 'currency'>;
export type BillName = Pick<Bill, 'id' | 'title' | 'company' | 'dueDate' | 'lastPaidOn'>;

const { id, title, company, dueDate, lastPaidOn, remaining, currency } = BILL_FIELDS;
const selectChoices = selector<BillChoice>('bills', { id, title, dueDate, remaining, currency });
const selectNames = selector<BillName>('bills', { id, title, company, dueDate, lastPaidOn });

/** Read from the index of open bills alone. */
export function openBillChoices(sql: Sql): Promise<BillChoice[]> {
  return selectChoices(sql, `INDEXED BY open_bills WHERE ${IS_OPEN} ${IN_DUE_ORDER}`);
}

export function openNamesakes(sql: Sql, bill: Bill): Promise<BillChoice[]> {
  return selectChoices(
    sql,
    `INDEXED BY open_bills WHERE ${IS_OPEN} AND title = ? COLLATE NOCASE AND id <> ? ${IN_DUE_ORDER}`,
    [bill.title, bill.id],
  );
}

/** Of the open bills that hold one of the words and are not listed, the one due first under each title and company. */
export function firstOpenOfEachName(
  sql: Sql,
  words: readonly string[],
  exceptIds: readonly string[],
): Promise<BillName[]> {
  // With min() in the query, SQLite takes a group's other columns from the row that has the minimum.
  return selectNames(
    sql,
    `INDEXED BY open_bills WHERE ${IS_OPEN} AND id NOT IN (${LISTED})
       AND (${words.map(() => 'instr(search_text, ?)').join(' OR ') || 'false'})
     GROUP BY title, company HAVING min(due_date) NOT NULL ORDER BY due_date`,
    [JSON.stringify(exceptIds), ...words],
  );
}

/** Latest first. */
export function namesPaidSince(sql: Sql, day: Day, limit: number): Promise<BillName[]> {
  return selectNames(sql, `WHERE ${IS_PAID} AND last_paid_on >= ? ORDER BY last_paid_on DESC LIMIT ?`, [day, limit]);
}

/** The latest payment in that range on another bill of this one's series. */
export async function latestPaymentBeside(sql: Sql, bill: Bill, { from, to }: DayRange): Promise<SeriesPayment | null> {
  const [row] = await sql.all<SeriesPayment>(
    `SELECT payments.amount, paid_on AS paidOn, automatic, due_date AS dueDate, currency
     FROM payments CROSS JOIN bills ON bill_id = bills.id
     WHERE series_id = ? AND bills.id <> ? AND paid_on BETWEEN ? AND ?
     ORDER BY paid_on DESC, period DESC LIMIT 1`,
    [bill.seriesId, bill.id, from, to],
  );
  return row ? { ...row, automatic: Boolean(row.automatic) } : null;
}
