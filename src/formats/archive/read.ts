import { groupBy } from '../../domain/collections';
import { oneOf } from '../../domain/fields';
import { ATTACHMENT_FIELDS, type FieldTable } from '../../domain/fieldTables';
import { accepted, Refusal } from '../../domain/problems';
import { checkReceiptCount, RECEIPT_TYPES } from '../../domain/receipts';
import type { Attachment } from '../../domain/records';
import { excerpt } from '../../domain/text';
import { readJson } from '../backup/json';
import { backupFrom, idsOf } from '../backup/read';
import { listIn, readList, readRecord } from '../backup/records';
import type { Backup } from '../backup/schema';
import type { Pace, SeekableFile } from '../files';
import { BACKUP_NAME, MOST_PARTS, partName, RECEIPT_LIST_NAME, type ListedReceipt } from './layout';
import { listEntries, readEntry, type ZipEntry } from './zip';

export interface ArchivedReceipt {
  attachment: Attachment;
  bytes(): Promise<Uint8Array>;
}

/** A file that has passed every check. Only an archive has `receipts`. */
export interface Restorable extends Backup {
  receipts?: ArchivedReceipt[];
}

const LISTED_FIELDS: FieldTable<ListedReceipt> = {
  ...ATTACHMENT_FIELDS,
  mimeType: { kind: 'text', read: oneOf(RECEIPT_TYPES) },
  path: { kind: 'text', read: accepted },
};

export async function readParts(bytesOf: (name: string) => Promise<Uint8Array>): Promise<Backup> {
  const first = readJson(await bytesOf(BACKUP_NAME), BACKUP_NAME);
  const { parts } = readRecord<{ parts: number }>(first, [], { parts: { kind: 'count', most: MOST_PARTS, absent: 1 } });
  if (parts === 1) return backupFrom(first, BACKUP_NAME);
  const files = [first];
  while (files.length < parts) files.push(readJson(await bytesOf(partName(files.length)), partName(files.length)));
  const [bills, payments] = ['bills', 'payments'].map((list) => files.flatMap((file) => listIn(file, list)));
  return backupFrom({ ...(first as object), parts: undefined, bills, payments }, BACKUP_NAME);
}

function readReceiptList(bytes: Uint8Array, { payments }: Backup): ListedReceipt[] {
  const receipts = readList(readJson(bytes, RECEIPT_LIST_NAME), 'receipts', LISTED_FIELDS);
  idsOf('receipts', receipts);
  const paymentIds = idsOf('payments', payments);
  for (const [id, own] of groupBy(receipts, ({ paymentId }) => paymentId)) {
    if (!paymentIds.has(id)) throw new Refusal('archive.missingPayment', { id });
    checkReceiptCount(own.length);
  }
  return receipts;
}

/** Checks every byte of the archive, one entry at a time, and keeps no receipt in memory. */
export async function readArchive(file: SeekableFile, pace: Pace): Promise<Restorable> {
  const entries = await listEntries(file);
  // Unpacked and zipped again, an archive has its files inside one folder.
  const backupPath = [BACKUP_NAME, ...entries.keys()].find(
    (name) => entries.has(name) && name.replace(/^[^/]+\//, '') === BACKUP_NAME,
  );
  if (backupPath === undefined) throw new Refusal('archive.notArchive', { name: file.name });

  const unchecked = new Set(entries.values());
  const entryAt = (path: string): ZipEntry => {
    const entry = entries.get(backupPath.slice(0, -BACKUP_NAME.length) + path);
    if (!entry) throw new Refusal('archive.missingEntry', { name: file.name, entry: excerpt(path) });
    return entry;
  };
  async function check(entry: ZipEntry): Promise<Uint8Array> {
    await pace(1 - unchecked.size / entries.size);
    unchecked.delete(entry);
    return readEntry(file, entry);
  }

  const backup = await readParts((name) => check(entryAt(name)));
  const receipts = readReceiptList(await check(entryAt(RECEIPT_LIST_NAME)), backup).map(({ path, ...attachment }) => {
    const entry = entryAt(path);
    if (entry.sizeBytes !== attachment.sizeBytes) throw new Refusal('archive.changedEntry', { entry: excerpt(path) });
    return { attachment, entry, bytes: () => readEntry(file, entry) };
  });
  // One entry listed many times would unpack past the limit.
  if (new Set(receipts.map(({ entry }) => entry)).size < receipts.length)
    throw new Refusal('archive.changedEntry', { entry: RECEIPT_LIST_NAME });
  for (const entry of unchecked) await check(entry);
  return { ...backup, receipts };
}
