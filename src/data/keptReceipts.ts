import { ATTACHMENT_FIELDS } from '../domain/fieldTables';
import type { Attachment } from '../domain/records';
import { allAttachments } from './attachments';
import type { Sql } from './database';
import { isSound } from './salvage';
import { selector } from './table';

const COLUMNS = 'id, payment_id, local_uri, mime_type, size_bytes';
const IS_ATTACHED = 'local_uri IN (SELECT local_uri FROM attachments)';
/** False once the user has deleted the receipt. */
export const IS_KEPT = `(displaced OR ${IS_ATTACHED})`;

const select = selector<Attachment>('kept_receipts', ATTACHMENT_FIELDS);

export function keepReceiptsFor(sql: Sql, pointId: number): Promise<void> {
  return sql.run(
    `INSERT INTO kept_receipts (point_id, ${COLUMNS}) SELECT ?, ${COLUMNS} FROM attachments ORDER BY rowid`,
    [pointId],
  );
}

/** Keeps the receipts of a database that is lost or set aside, until a restore brings their payments back. */
export function keepStrayReceipts(sql: Sql, receipts: readonly Attachment[]): Promise<void> {
  return sql.run(
    `INSERT INTO kept_receipts (displaced, ${COLUMNS})
     SELECT 1, value ->> 'id', value ->> 'paymentId', value ->> 'localUri', value ->> 'mimeType', value ->> 'sizeBytes'
     FROM json_each(?)`,
    [JSON.stringify(receipts)],
  );
}

/** Sets the mark on every receipt that is attached now. */
export function markAttachedAsDisplaced(sql: Sql, displaced: boolean): Promise<void> {
  return sql.run(`UPDATE kept_receipts SET displaced = ? WHERE ${IS_ATTACHED}`, [Number(displaced)]);
}

export function receiptsOfPoint(sql: Sql, pointId: number): Promise<Attachment[]> {
  return select(sql, `WHERE point_id = ? AND ${IS_KEPT} ORDER BY rowid`, [pointId]);
}

/** For each payment that is no longer stored, the receipts that it had when it was last displaced. */
function receiptsAwaitingPayments(sql: Sql): Promise<Attachment[]> {
  return select(
    sql,
    `WHERE displaced AND payment_id NOT IN (SELECT id FROM payments) AND (payment_id, coalesce(point_id, 0)) IN
       (SELECT payment_id, max(coalesce(point_id, 0)) FROM kept_receipts GROUP BY payment_id) ORDER BY rowid`,
  );
}

/** Every receipt that is attached to a payment, or waits for one to come back. */
export async function receiptsInUse(sql: Sql): Promise<Attachment[]> {
  return [...(await allAttachments(sql)), ...(await receiptsAwaitingPayments(sql))];
}

export async function filesStillNamed(sql: Sql, names: readonly string[]): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    `SELECT local_uri AS name FROM (SELECT value AS local_uri FROM json_each(?))
     WHERE ${IS_ATTACHED} OR local_uri IN (SELECT local_uri FROM kept_receipts WHERE displaced)`,
    [JSON.stringify(names)],
  );
  return rows.map(({ name }) => name);
}

export async function receiptTablesAreSound(sql: Sql): Promise<boolean> {
  return (await isSound(sql, 'attachments')) && isSound(sql, 'kept_receipts');
}
