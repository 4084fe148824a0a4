import type { Payment } from '../domain/records';
import type { Sql } from './database';
import { selector, upserter } from './table';

const FIELDS = ['id', 'billId', 'amount', 'paidOn', 'method', 'reference', 'notes', 'createdAt'] as const;
const NEWEST_FIRST = 'ORDER BY paid_on DESC, created_at DESC, rowid DESC';

const select = selector<Payment>('payments', FIELDS);
export const putPayments = upserter<Payment>('payments', FIELDS);

export async function findPayment(sql: Sql, id: string): Promise<Payment | null> {
  return (await select(sql, 'WHERE id = ?', [id]))[0] ?? null;
}

/** Oldest first. */
export function paymentsOf(sql: Sql, billId: string): Promise<Payment[]> {
  return select(sql, 'WHERE bill_id = ? ORDER BY paid_on, created_at, rowid', [billId]);
}

/** In the order they were entered. */
export function allPayments(sql: Sql): Promise<Payment[]> {
  return select(sql, 'ORDER BY rowid');
}

export function latestPayments(sql: Sql, limit: number): Promise<Payment[]> {
  return select(sql, `INDEXED BY payments_by_day ${NEWEST_FIRST} LIMIT ?`, [limit]);
}

export function removePayment(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM payments WHERE id = ?', [id]);
}
