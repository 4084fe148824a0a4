import { allAttachments } from '../data/attachments';
import { noteBackup, readDeviceState, resetDeviceState, type DeviceState } from '../data/deviceState';
import { countRecords, readHousehold, removeAllRecords, type RecordCounts } from '../data/household';
import { seed } from '../data/open';
import { takeRestorePoint } from '../data/restorePoints';
import { Refusal } from '../domain/problems';
import type { Attachment } from '../domain/records';
import { readBackup } from '../formats/backup/read';
import type { Backup } from '../formats/backup/schema';
import { writeBackup } from '../formats/backup/write';
import { checkFileSize, checkRowCount, decodeUtf8, type PickedFile } from '../formats/files';
import { bestEffort } from '../log/log';
import type { Delivery } from '../native/contracts/documents';
import { catchUp } from './catchUp';
import { tidyUp } from './housekeeping';
import { change, stampNow, transact, yieldToScreen, type OnProgress, type Ports } from './ports';
import { receiptsOnDevice, replaceRecords } from './restore';

export type DataStatus = DeviceState & RecordCounts;

export function loadDataStatus(ports: Ports): Promise<DataStatus> {
  return ports.db.read(async (sql) => ({ ...(await readDeviceState(sql)), ...(await countRecords(sql)) }));
}

/** Hands the file to the user. It counts as a backup only once `confirmBackupSaved` is called. */
export async function createBackup(ports: Ports, onProgress?: OnProgress): Promise<Delivery> {
  const { at, today } = stampNow(ports);
  const name = `bills-backup-${today}.json`;
  onProgress?.(0.1);
  const household = await ports.db.read(readHousehold);
  onProgress?.(0.7);
  await yieldToScreen();
  const bytes = new TextEncoder().encode(writeBackup(household, at));
  // A backup that could not be restored would be worse than none.
  checkFileSize({ name, sizeBytes: bytes.length });
  checkRowCount(name, Math.max(household.bills.length, household.payments.length));
  onProgress?.(1);
  return ports.documents.share(name, 'application/json', bytes);
}

export function confirmBackupSaved(ports: Ports): Promise<void> {
  return transact(ports, (sql, { at }) => noteBackup(sql, at));
}

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  checkFileSize(file);
  const text = decodeUtf8(await file.bytes());
  if (text === null) throw new Refusal('backup.notText', { name: file.name });
  return readBackup(text, file.name);
}

function splitReceipts(attachments: Attachment[], { payments }: Backup): { kept: Attachment[]; lost: Attachment[] } {
  const surviving = new Set(attachments.length > 0 ? payments.map(({ id }) => id) : []);
  return {
    kept: attachments.filter(({ paymentId }) => surviving.has(paymentId)),
    lost: attachments.filter(({ paymentId }) => !surviving.has(paymentId)),
  };
}

export function previewRestore(ports: Ports, backup: Backup): Promise<RecordCounts & { receiptsLost: number }> {
  return ports.db.read(async (sql) => ({
    ...(await countRecords(sql)),
    receiptsLost: splitReceipts(await allAttachments(sql), backup).lost.length,
  }));
}

/** Takes a restore point and replaces everything in one transaction. The API key is left alone. */
export async function restoreBackup(ports: Ports, backup: Backup, onProgress?: OnProgress): Promise<void> {
  await change(ports, async (sql, { at, today }) => {
    const receipts = await receiptsOnDevice(sql, backup);
    await takeRestorePoint(sql, 'restore', at);
    await replaceRecords(sql, backup, receipts, today, onProgress);
  });
  await catchUp(ports);
}

/** Back to a fresh install: records, receipts, settings, the safety copy and the API key. */
export async function eraseAllData(ports: Ports): Promise<void> {
  await transact(ports, async (sql) => {
    await removeAllRecords(sql);
    await resetDeviceState(sql);
    await seed(sql, ports.locale.currency);
  });
  await tidyUp(ports);
  await bestEffort('clear temporary files', () => ports.documents.clearTemporary('all'));
  await bestEffort('remove set-aside files', ports.removeSetAside);
  await bestEffort('compact the database', ports.db.compact);
}
