import type { Attachment } from '../domain/records';
import type { Sql } from './database';
import { LISTED, selector, upserter } from './table';

const FIELDS = ['id', 'paymentId', 'localUri', 'mimeType', 'sizeBytes'] as const;

const select = selector<Attachment>('attachments', FIELDS);
export const putAttachments = upserter<Attachment>('attachments', FIELDS);

export function allAttachments(sql: Sql): Promise<Attachment[]> {
  return select(sql, 'ORDER BY rowid');
}

export function attachmentsOfPayment(sql: Sql, paymentId: string): Promise<Attachment[]> {
  return select(sql, 'WHERE payment_id = ? ORDER BY rowid', [paymentId]);
}

export function attachmentsOfBill(sql: Sql, billId: string): Promise<Attachment[]> {
  return select(sql, 'WHERE payment_id IN (SELECT id FROM payments WHERE bill_id = ?) ORDER BY rowid', [billId]);
}

export async function removeAttachments(sql: Sql, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await sql.run(`DELETE FROM attachments WHERE id IN (${LISTED})`, [JSON.stringify(ids)]);
}
