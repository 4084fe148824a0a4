import { allAttachments } from '../data/attachments';
import { noteBackup, readDeviceState, type DeviceState } from '../data/deviceState';
import { readExported } from '../data/exported';
import { countRecords, readHousehold, type RecordCounts } from '../data/household';
import { LIMITS } from '../domain/limits';
import { Refusal } from '../domain/problems';
import type { Attachment } from '../domain/records';
import { archiveFile } from '../formats/archive/write';
import { readJson } from '../formats/backup/json';
import { backupFrom } from '../formats/backup/read';
import { writeBackup } from '../formats/backup/write';
import { csvExports } from '../formats/csv/export';
import { outgoingFile } from '../formats/files';
import { bestEffort } from '../log/log';
import type { Delivery, Destination } from '../native/contracts/documents';
import { stampNow, todayOf, transact, type Ports } from './ports';
import { paced, type OnProgress } from './progress';

export type DataStatus = DeviceState & RecordCounts;

export function loadDataStatus(ports: Ports): Promise<DataStatus> {
  return ports.db.read(async (sql) => ({ ...(await readDeviceState(sql)), ...(await countRecords(sql)) }));
}

/** Like an archive, it counts as a backup only once `confirmBackupSaved` is called. */
export async function createBackup(
  ports: Ports,
  to: Destination = 'folder',
  onProgress?: OnProgress,
): Promise<Delivery> {
  const { at, today } = stampNow(ports);
  const name = `bills-backup-${today}.json`;
  const pace = paced(onProgress);
  const household = await ports.db.read(readHousehold);
  await pace(0.4);
  const bytes = new TextEncoder().encode(writeBackup(household, at));
  await pace(0.7);
  try {
    // A backup that could not be restored would be worse than none.
    backupFrom(readJson(bytes, name), name);
  } catch (error) {
    const isOverLimit = error instanceof Refusal && /\.too[A-Z]/.test(error.problem.code);
    throw isOverLimit ? new Refusal('backup.useArchive', { problem: error.problem }) : error;
  }
  await pace(1);
  return ports.documents.send([outgoingFile(name, 'application/json', bytes)], to);
}

export interface Archived {
  delivery: Delivery;
  receipts: number;
  /** Receipts whose files were no longer on the device. */
  missing: number;
}

export async function createArchive(
  ports: Ports,
  to: Destination = 'folder',
  onProgress?: OnProgress,
): Promise<Archived> {
  const { at, today } = stampNow(ports);
  const [household, attachments] = await ports.db.read((sql) => Promise.all([readHousehold(sql), allAttachments(sql)]));
  let missing = 0;
  async function bytesOf({ localUri }: Attachment): Promise<Uint8Array | null> {
    const bytes = await ports.receipts.read(localUri);
    if (bytes && bytes.length > 0 && bytes.length <= LIMITS.receiptBytes) return bytes;
    missing += 1;
    return null;
  }
  const contents = { household, at, attachments, bytesOf, spreadsheets: csvExports(household, today) };
  const delivery = await ports.documents.send(
    [archiveFile(`bills-archive-${today}.zip`, contents, paced(onProgress))],
    to,
  );
  return { delivery, receipts: attachments.length - missing, missing };
}

export async function exportSpreadsheets(ports: Ports, to: Destination = 'folder'): Promise<Delivery> {
  return ports.documents.send(csvExports(await ports.db.read(readExported), todayOf(ports)), to);
}

/** Never rejects: the backup is saved even when a full disk keeps its date from being noted. */
export function confirmBackupSaved(ports: Ports, begun = ports.now()): Promise<boolean> {
  return bestEffort('note the backup', () =>
    transact(ports, (sql, { at }) => noteBackup(sql, begun.toISOString(), at)),
  );
}
