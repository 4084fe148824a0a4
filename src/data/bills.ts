import { BILL_FIELDS } from '../domain/fieldTables';
import type { Bill, Day } from '../domain/records';
import { searchableText } from '../domain/search/filters';
import type { Sql } from './database';
import { LISTED, selector, upserter } from './table';

/** Written exactly so, SQLite uses the small index of open bills instead of reading paid history. */
export const IS_OPEN = `status <> 'paid'`;
export const IS_PAID = `status = 'paid'`;
export const HAS_PLAN = `instalments <> '[]'`;
export const IN_DUE_ORDER = 'ORDER BY due_date, title, id';

/** The one writer of bills, and so of paid amount, remaining balance and status. */
export const putBills = upserter<Bill>('bills', BILL_FIELDS, { searchText: searchableText });

export const selectBills = selector<Bill>('bills', BILL_FIELDS);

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

/** Open bills on autopay that may have a due from `since` to the day before `until`. */
export function autopayBillsBetween(sql: Sql, since: Day, until: Day): Promise<Bill[]> {
  return selectBills(sql, `WHERE ${IS_OPEN} AND autopay AND due_date < ? AND (due_date >= ? OR ${HAS_PLAN})`, [
    until,
    since,
  ]);
}
