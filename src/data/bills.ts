import { searchableText } from '../domain/search/filters';
import type { Bill, Day } from '../domain/records';
import { twinKey } from '../domain/recurrence';
import type { Sql } from './database';
import { LISTED, selector, upserter } from './table';

const FIELDS = [
  'id',
  'title',
  'amount',
  'currency',
  'dueDate',
  'categoryId',
  'company',
  'notes',
  'recurrence',
  'seriesId',
  'seriesDay',
  'nextBillId',
  'reminderMode',
  'reminderOffsets',
  'status',
  'paidAmount',
  'remaining',
  'lastPaidOn',
  'createdAt',
  'updatedAt',
] as const;

/** Written exactly so, SQLite uses the small index of open bills instead of reading paid history. */
export const IS_OPEN = `status <> 'paid'`;
export const IN_DUE_ORDER = 'ORDER BY due_date, title, id';

/** The one writer of bills, and so of paid amount, remaining balance and status. */
export const putBills = upserter<Bill>('bills', FIELDS, { twinKey, searchText: searchableText });

export const selectBills = selector<Bill>('bills', FIELDS, ['reminderOffsets']);

export async function findBill(sql: Sql, id: string): Promise<Bill | null> {
  return (await selectBills(sql, 'WHERE id = ?', [id]))[0] ?? null;
}

export function findBills(sql: Sql, ids: readonly string[]): Promise<Bill[]> {
  return selectBills(sql, `WHERE id IN (${LISTED})`, [JSON.stringify(ids)]);
}

export function allBills(sql: Sql): Promise<Bill[]> {
  return selectBills(sql, IN_DUE_ORDER);
}

export function openBillsDueFrom(sql: Sql, from: Day, limit = -1): Promise<Bill[]> {
  return selectBills(sql, `WHERE ${IS_OPEN} AND due_date >= ? ${IN_DUE_ORDER} LIMIT ?`, [from, limit]);
}

/** Latest first. */
export function openBillsDueBefore(sql: Sql, day: Day, limit: number): Promise<Bill[]> {
  return selectBills(sql, `WHERE ${IS_OPEN} AND due_date < ? ORDER BY due_date DESC LIMIT ?`, [day, limit]);
}

export function billsDueBetween(sql: Sql, from: Day, to: Day): Promise<Bill[]> {
  return selectBills(sql, `WHERE due_date BETWEEN ? AND ? ${IN_DUE_ORDER}`, [from, to]);
}

/** Open bills whose stored status was decided on the other side of their due date. */
export function billsPassedByClock(sql: Sql, today: Day): Promise<Bill[]> {
  return selectBills(sql, `INDEXED BY open_bills WHERE ${IS_OPEN} AND (due_date < ?) <> (status = 'overdue')`, [today]);
}

export function removeBill(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM bills WHERE id = ?', [id]);
}
