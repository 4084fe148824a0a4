import { ATTACHMENT_FIELDS } from '../domain/fieldTables';
import type { Attachment } from '../domain/records';
import type { Sql } from './database';
import { LISTED, selector, upserter } from './table';

const select = selector<Attachment>('attachments', ATTACHMENT_FIELDS);
export const putAttachments = upserter<Attachment>('attachments', ATTACHMENT_FIELDS);

export function allAttachments(sql: Sql): Promise<Attachment[]> {
  return select(sql, 'ORDER BY rowid');
}

export function attachmentsOfBills(sql: Sql, billIds: readonly string[]): Promise<Attachment[]> {
  return select(sql, `WHERE payment_id IN (SELECT id FROM payments WHERE bill_id IN (${LISTED})) ORDER BY rowid`, [
    JSON.stringify(billIds),
  ]);
}
