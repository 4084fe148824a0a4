import { allAttachments } from '../data/attachments';
import type { Sql } from '../data/database';
import { noteRestored } from '../data/deviceState';
import { countRecords, type RecordCounts } from '../data/household';
import { takeRestorePoint } from '../data/restorePoints';
import { receiptFileName } from '../domain/receipts';
import type { Attachment, Day } from '../domain/records';
import { readArchive, type ArchivedReceipt, type Restorable } from '../formats/archive/read';
import { isZip } from '../formats/archive/zip';
import { readJson } from '../formats/backup/json';
import { backupFrom } from '../formats/backup/read';
import { checkFileSize, type SeekableFile } from '../formats/files';
import { bestEffort } from '../log/log';
import { catchUp, type CatchUp } from './catchUp';
import { transact, type Device, type Ports } from './ports';
import { paced, type OnProgress } from './progress';
import { sweepReceiptFiles } from './receiptFiles';
import { receiptsOnDevice, replaceRecords } from './restore';

export type { Restorable };

/** Takes a JSON backup or an archive, whatever its name, and checks all of it. */
export async function readBackupFile(file: SeekableFile, onProgress?: OnProgress): Promise<Restorable> {
  if (await isZip(file)) return readArchive(file, paced(onProgress));
  checkFileSize(file);
  return backupFrom(readJson(await file.bytes(), file.name), file.name);
}

export interface RestorePreview {
  stored: RecordCounts;
  incoming: RecordCounts;
  /** Receipts that would then be only in the restore point. */
  displaced: number;
}

export function previewRestore(ports: Ports, backup: Restorable): Promise<RestorePreview> {
  return ports.db.read(async (sql) => {
    const staying = backup.receipts?.map(({ attachment }) => attachment) ?? (await receiptsOnDevice(sql, backup));
    const ids = new Set(staying.map(({ id }) => id));
    const displaced = (await allAttachments(sql)).filter(({ id }) => !ids.has(id)).length;
    const incoming = { bills: backup.bills.length, payments: backup.payments.length, receipts: staying.length };
    return { stored: await countRecords(sql), incoming, displaced };
  });
}

function sameBytes(stored: Uint8Array | null, given: Uint8Array): boolean {
  if (stored?.length !== given.length) return false;
  for (let at = 0; at < given.length; at += 1) if (stored[at] !== given[at]) return false;
  return true;
}

/** Never writes over a file, so a failure loses nothing, and never stores a second copy of one that is there. */
async function unpackReceipts(
  { receipts: store, newId }: Device,
  receipts: readonly ArchivedReceipt[],
  onProgress: OnProgress,
): Promise<Attachment[]> {
  const pace = paced(onProgress);
  const unpacked = new Map<string, Attachment>();
  for (const { attachment, bytes } of receipts) {
    await pace(unpacked.size / receipts.length);
    const { mimeType } = attachment;
    const wanted = receiptFileName(attachment.localUri.replace(/\..*/, ''), mimeType);
    const [content, stored] = [await bytes(), await store.read(wanted)];
    const isStored = !unpacked.has(wanted) && sameBytes(stored, content);
    const localUri = isStored || !stored ? wanted : receiptFileName(newId(), mimeType);
    if (!isStored) await store.write(localUri, content, mimeType);
    unpacked.set(localUri, { ...attachment, localUri });
  }
  return [...unpacked.values()];
}

/** Inside a transaction. Files are written before it commits, so no receipt is ever without one. */
export async function storeBackup(
  device: Device,
  sql: Sql,
  backup: Restorable,
  today: Day,
  onProgress?: OnProgress,
): Promise<void> {
  const fileShare = backup.receipts?.length ? 0.7 : 0;
  const receipts = backup.receipts
    ? await unpackReceipts(device, backup.receipts, (done) => onProgress?.(done * fileShare))
    : await receiptsOnDevice(sql, backup);
  await replaceRecords(sql, backup, receipts, today, (done) => onProgress?.(fileShare + done * (1 - fileShare)));
}

/** Takes a restore point and replaces everything, in one transaction. Resolves to what catch-up then added. */
export async function restoreBackup(ports: Ports, backup: Restorable, onProgress?: OnProgress): Promise<CatchUp> {
  await transact(
    ports,
    async (sql, { at, today }) => {
      await takeRestorePoint(sql, 'restore', at);
      await storeBackup(ports, sql, backup, today, onProgress);
      await noteRestored(sql, backup.exportedAt);
    },
    ports.db.rewrite,
  ).finally(() => sweepReceiptFiles(ports));
  // The picker's copy of an archive can be gigabytes.
  await bestEffort('clear temporary files', () => ports.documents.clearTemporary('picked'));
  return catchUp(ports);
}
