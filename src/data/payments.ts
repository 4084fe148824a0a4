import type { Payment } from '../domain/records';
import type { Sql } from './database';
import { selectList, upserter } from './table';

const FIELDS = ['id', 'billId', 'amount', 'paidOn', 'method', 'reference', 'notes', 'createdAt'] as const;
const COLUMNS = selectList(FIELDS);
const NEWEST_FIRST = 'ORDER BY paid_on DESC, created_at DESC, rowid DESC';

export const putPayments = upserter<Payment>('payments', FIELDS);

export async function findPayment(sql: Sql, id: string): Promise<Payment | null> {
  return (await sql.all<Payment>(`SELECT ${COLUMNS} FROM payments WHERE id = ?`, [id]))[0] ?? null;
}

/** Oldest first. */
export function paymentsOf(sql: Sql, billId: string): Promise<Payment[]> {
  return sql.all(`SELECT ${COLUMNS} FROM payments WHERE bill_id = ? ORDER BY paid_on, created_at, rowid`, [billId]);
}

/** In the order they were entered. */
export function allPayments(sql: Sql): Promise<Payment[]> {
  return sql.all(`SELECT ${COLUMNS} FROM payments ORDER BY rowid`);
}

export function latestPayments(sql: Sql, limit: number): Promise<Payment[]> {
  return sql.all(`SELECT ${COLUMNS} FROM payments ${NEWEST_FIRST} LIMIT ?`, [limit]);
}

export function removePayment(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM payments WHERE id = ?', [id]);
}
