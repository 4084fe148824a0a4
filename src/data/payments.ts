import { addDays } from '../domain/calendar/days';
import { PAYMENT_FIELDS } from '../domain/fieldTables';
import type { Day, Payment } from '../domain/records';
import { searchableReference } from '../domain/search/filters';
import type { Sql } from './database';
import { selector, upserter } from './table';

export const AS_ENTERED = 'ORDER BY rowid';
const NEWEST_FIRST = 'ORDER BY paid_on DESC, created_at DESC, rowid DESC';

export const selectPayments = selector<Payment>('payments', PAYMENT_FIELDS);
export const putPayments = upserter<Payment>('payments', PAYMENT_FIELDS, { searchText: searchableReference });

/** Oldest first. */
export function paymentsOf(sql: Sql, billId: string): Promise<Payment[]> {
  return selectPayments(sql, 'WHERE bill_id = ? ORDER BY paid_on, created_at, rowid', [billId]);
}

export function allPayments(sql: Sql): Promise<Payment[]> {
  return selectPayments(sql, AS_ENTERED);
}

/** What autopay recorded since Home's list was last dismissed, newest first. */
export function unseenPayments(sql: Sql, limit = -1): Promise<Payment[]> {
  return selectPayments(sql, `INDEXED BY unseen_payments WHERE unseen ${NEWEST_FIRST} LIMIT ?`, [limit]);
}

export function markPaymentsSeen(sql: Sql): Promise<void> {
  return sql.run('UPDATE payments SET unseen = 0 WHERE unseen');
}

/** Automatic payments dated after tomorrow, which only a clock that was set back can leave. */
export function prematurePayments(sql: Sql, today: Day): Promise<Payment[]> {
  return selectPayments(sql, 'WHERE paid_on > ? AND automatic', [addDays(today, 1)]);
}
