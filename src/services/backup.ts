import { allAttachments, putAttachments } from '../data/attachments';
import {
  noteBackup,
  putSafetyCopy,
  readDeviceState,
  readSafetyCopy,
  resetDeviceState,
  type DeviceState,
} from '../data/deviceState';
import { countRecords, putRecords, readHousehold, removeAllRecords, type RecordCounts } from '../data/household';
import { seed } from '../data/open';
import { putPaydays } from '../data/paydays';
import { noteCaughtUp } from '../data/series';
import { putSettings } from '../data/settings';
import { Refusal } from '../domain/problems';
import type { Attachment } from '../domain/records';
import { householdOf, readBackup } from '../formats/backup/read';
import type { Backup } from '../formats/backup/schema';
import { writeBackup } from '../formats/backup/write';
import { checkFileSize, checkRowCount, decodeUtf8, type PickedFile } from '../formats/files';
import { t } from '../i18n/t';
import { bestEffort } from '../log/log';
import type { ShareResult } from '../native/contracts/documents';
import { catchUp } from './catchUp';
import { tidyUp } from './housekeeping';
import { change, rowProgress, stampNow, transact, yieldToScreen, type OnProgress, type Ports } from './ports';
import { discardReceiptFiles } from './receipts';

export type DataStatus = DeviceState & RecordCounts;

export function loadDataStatus(ports: Ports): Promise<DataStatus> {
  return ports.db.read(async (sql) => ({ ...(await readDeviceState(sql)), ...(await countRecords(sql)) }));
}

/** Hands the file to the user. It counts as a backup only once `confirmBackupSaved` is called. */
export async function createBackup(ports: Ports, onProgress?: OnProgress): Promise<ShareResult> {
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

export async function readSafetyBackup(ports: Ports): Promise<Backup> {
  return readBackup((await ports.db.read(readSafetyCopy)) ?? '', t('backup.safetyCopyName'));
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

/** Takes the safety copy and replaces everything in one transaction. The API key is left alone. */
export async function restoreBackup(ports: Ports, backup: Backup, onProgress?: OnProgress): Promise<void> {
  const lostReceipts = await change(ports, async (sql, { at, today }) => {
    onProgress?.(0.05);
    const replaced = await readHousehold(sql);
    // A second restore after an empty one must not push out the only copy that has any bills.
    if (replaced.bills.length > 0 || (await readDeviceState(sql)).safetyCopyAt === null) {
      await putSafetyCopy(sql, at, writeBackup(replaced, at));
    }
    const { kept, lost } = splitReceipts(await allAttachments(sql), backup);
    await removeAllRecords(sql);
    const household = householdOf(backup, today);
    await putRecords(sql, household, rowProgress(onProgress, household.bills.length + household.payments.length, 0.3));
    await putAttachments(sql, kept);
    await putPaydays(sql, household.paydays);
    await noteCaughtUp(sql, household.caughtUpOn);
    await putSettings(sql, household.settings);
    return lost;
  });
  await discardReceiptFiles(ports, lostReceipts);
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
