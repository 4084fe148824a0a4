import type { Attachment } from '../domain/records';
import type { Sql } from './database';
import { LISTED, selectList, upserter } from './table';

const FIELDS = ['id', 'paymentId', 'localUri', 'mimeType', 'sizeBytes'] as const;
const SELECT = `SELECT ${selectList(FIELDS)} FROM attachments`;

export const putAttachments = upserter<Attachment>('attachments', FIELDS);

export function allAttachments(sql: Sql): Promise<Attachment[]> {
  return sql.all(`${SELECT} ORDER BY rowid`);
}

export function attachmentsOfPayment(sql: Sql, paymentId: string): Promise<Attachment[]> {
  return sql.all(`${SELECT} WHERE payment_id = ? ORDER BY rowid`, [paymentId]);
}

export function attachmentsOfBill(sql: Sql, billId: string): Promise<Attachment[]> {
  return sql.all(`${SELECT} WHERE payment_id IN (SELECT id FROM payments WHERE bill_id = ?) ORDER BY rowid`, [billId]);
}

export async function removeAttachments(sql: Sql, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await sql.run(`DELETE FROM attachments WHERE id IN (${LISTED})`, [JSON.stringify(ids)]);
}
