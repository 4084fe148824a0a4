import { addDays, monthSpan } from '../domain/calendar/days';
import type { Bill, Day } from '../domain/records';
import { RECENTLY_PAID_DAYS, type BillFilter, type SearchWords } from '../domain/search/filters';
import type { CategorySums, CurrencyTotal } from '../domain/statistics';
import { IN_DUE_ORDER, IS_OPEN, selectBills } from './bills';
import type { Sql, SqlValue } from './database';

export interface Selection {
  where: string;
  params: SqlValue[];
}

export function selection(filter: BillFilter, today: Day, words: SearchWords = []): Selection {
  const terms: string[] = [];
  const params: SqlValue[] = [];
  function add(term: string, ...values: SqlValue[]): void {
    terms.push(term);
    params.push(...values);
  }

  const { statuses = [], categoryId, month, minAmount, maxAmount, recurrence, dueWindow } = filter;
  if (statuses.length > 0) add(`status IN (${statuses.map(() => '?').join(', ')})`, ...statuses);
  if (statuses.length > 0 && !statuses.includes('paid')) add(IS_OPEN);
  if (categoryId !== undefined) add('category_id = ?', categoryId);
  if (month !== undefined) add('due_date BETWEEN ? AND ?', monthSpan(month).from, monthSpan(month).to);
  if (minAmount !== undefined) add('amount >= ?', minAmount);
  if (maxAmount !== undefined) add('amount <= ?', maxAmount);
  if (recurrence !== undefined) add('recurrence = ?', recurrence);
  if (filter.currency !== undefined) add('currency = ?', filter.currency);
  if (filter.seriesId !== undefined) add('series_id = ?', filter.seriesId);
  if (filter.partialOnly) add(`${IS_OPEN} AND paid_amount > 0`);
  if (dueWindow === 'overdue') add(`${IS_OPEN} AND status = 'overdue'`);
  else if (dueWindow !== undefined) add(`${IS_OPEN} AND due_date BETWEEN ? AND ?`, today, addDays(today, dueWindow));
  if (filter.recentlyPaid) add(`status = 'paid' AND last_paid_on >= ?`, addDays(today, -RECENTLY_PAID_DAYS));
  // instr, unlike LIKE, gives no character a special meaning.
  for (const spellings of words) add(`(${spellings.map(() => 'instr(search_text, ?)').join(' OR ')})`, ...spellings);

  return { where: terms.length > 0 ? `WHERE ${terms.join(' AND ')}` : '', params };
}

export async function countBills(sql: Sql, { where, params }: Selection): Promise<number> {
  const [row] = await sql.all<{ count: number }>(`SELECT count(*) AS count FROM bills ${where}`, params);
  return row?.count ?? 0;
}

export function firstBills(sql: Sql, { where, params }: Selection, limit: number): Promise<Bill[]> {
  return selectBills(sql, `${where} ${IN_DUE_ORDER} LIMIT ?`, [...params, limit]);
}

export function latestPaidBills(sql: Sql, { where, params }: Selection, limit: number): Promise<Bill[]> {
  return selectBills(sql, `${where} ORDER BY last_paid_on DESC, updated_at DESC LIMIT ?`, [...params, limit]);
}

/** That bill and those after it, in due order. */
export function billsFrom(sql: Sql, { dueDate, title, id }: Bill, limit: number): Promise<Bill[]> {
  return firstBills(sql, { where: 'WHERE (due_date, title, id) >= (?, ?, ?)', params: [dueDate, title, id] }, limit);
}

/** The bills just before that one, or the very last ones, in due order. */
export async function billsBefore(sql: Sql, bill: Bill | undefined, limit: number): Promise<Bill[]> {
  const where = bill ? 'WHERE (due_date, title, id) < (?, ?, ?)' : '';
  const params = bill ? [bill.dueDate, bill.title, bill.id] : [];
  return (
    await selectBills(sql, `${where} ORDER BY due_date DESC, title DESC, id DESC LIMIT ?`, [...params, limit])
  ).reverse();
}

export function sumBills(
  sql: Sql,
  { where, params }: Selection,
  column: 'remaining' | 'paid_amount',
): Promise<CurrencyTotal[]> {
  return sql.all(
    `SELECT currency, sum(${column}) AS amount, count(*) AS count FROM bills ${where} GROUP BY currency ORDER BY currency`,
    params,
  );
}

export function sumByCategory(sql: Sql, { where, params }: Selection): Promise<CategorySums[]> {
  return sql.all(
    `SELECT currency, category_id AS categoryId, sum(amount) AS amount, sum(remaining) AS remaining,
       count(*) AS count, sum(status = 'paid') AS paidCount
     FROM bills ${where} GROUP BY 1, 2 ORDER BY 3 DESC, 2`,
    params,
  );
}

/** Each different searchable text once. Recurring bills repeat theirs. */
export async function searchableTexts(sql: Sql): Promise<string[]> {
  const [row] = await sql.all<{ texts: string }>('SELECT json_group_array(DISTINCT search_text) AS texts FROM bills');
  return JSON.parse(row?.texts ?? '[]') as string[];
}
