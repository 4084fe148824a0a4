import { allAttachments } from '../data/attachments';
import type { Sql } from '../data/database';
import { noteChange } from '../data/deviceState';
import { countRecords, readHousehold } from '../data/household';
import { keepStrayReceipts } from '../data/keptReceipts';
import { MIGRATIONS } from '../data/migrations';
import { openDatabase } from '../data/open';
import {
  INSTALLATION_TABLES,
  isSound,
  putRawRows,
  rawRows,
  type InstallationTable,
  type RawRow,
} from '../data/salvage';
import type { Attachment } from '../domain/records';
import { backupFrom } from '../formats/backup/read';
import { backupJson } from '../formats/backup/write';
import { outgoingFile, type OutgoingFile } from '../formats/files';
import { bestEffort, logFailure } from '../log/log';
import { stampNow, type Device, type Ports } from './ports';
import type { OnProgress } from './progress';
import { notedReceipts } from './receiptFiles';
import { restoreBackup, storeBackup, type Restorable } from './restoreFile';

/** The device, with its database if that did open. */
export type Troubled = Device | Ports;

/** The database as it lies on disk, with its journal if it has one. */
export async function databaseFiles({ databaseFile }: Device): Promise<OutgoingFile[]> {
  return (await databaseFile.contents()).map(({ name, bytes }) =>
    outgoingFile(name, 'application/octet-stream', bytes),
  );
}

/** Undefined when that part of the troubled database cannot be read. */
async function salvage<T>(device: Troubled, read: (sql: Sql) => Promise<T>): Promise<T | undefined> {
  try {
    if ('db' in device) return await device.db.read(read);
    const driver = await device.databaseFile.open();
    return await read(driver).finally(driver.close);
  } catch (error) {
    logFailure('read the troubled database', error);
    return undefined;
  }
}

/** The stored records, if the file is damaged elsewhere and they pass the checks that a backup would. */
export async function intactRecords(device: Troubled): Promise<Restorable | null> {
  if (!('db' in device) || (await isWhole(device))) return null;
  const records = await salvage(device, async (sql) => {
    const household = await readHousehold(sql);
    const { bills, payments } = await countRecords(sql);
    const isAll = household.bills.length === bills && household.payments.length === payments;
    return isAll ? backupFrom(backupJson(household, stampNow(device).at), '') : null;
  });
  return records ?? null;
}

async function isWhole(ports: Ports): Promise<boolean> {
  return (await Promise.race([ports.db.damaged, salvage(ports, isSound)])) === true;
}

/** Every receipt file, with its payment where that can still be learnt. */
async function strayReceipts(device: Troubled): Promise<Attachment[]> {
  const known = [...notedReceipts(device), ...((await salvage(device, allAttachments)) ?? [])];
  const byFile = new Map([...new Map(known.map((one) => [one.id, one])).values()].map((one) => [one.localUri, one]));
  return (await device.receipts.list()).map(
    (name) => byFile.get(name) ?? { id: name, localUri: name, paymentId: '', mimeType: '', sizeBytes: 0 },
  );
}

/**
 * Builds a new database beside the troubled one, and only then sets that one aside, so a failure or a kill
 * leaves things as they were. Resolves to that last step, after which the app must launch again.
 */
export async function recoverFrom(
  device: Troubled,
  backup: Restorable,
  onProgress?: OnProgress,
): Promise<() => Promise<void>> {
  if ('db' in device && (await isWhole(device))) {
    // Nothing is wrong with the file, so an ordinary restore will do, and keeps the restore points.
    await restoreBackup(device, backup, onProgress);
    return device.db.close;
  }

  // All read beforehand, since opening the troubled database discards an unfinished replacement.
  const strays = await strayReceipts(device);
  const installation = new Map<InstallationTable, RawRow[]>();
  for (const table of INSTALLATION_TABLES)
    installation.set(table, (await salvage(device, (sql) => rawRows(sql, table))) ?? []);

  const { at, today } = stampNow(device);
  const driver = await device.databaseFile.openReplacement();
  const db = await openDatabase(driver, device.locale.currency, MIGRATIONS, (sql) => keepStrayReceipts(sql, strays));
  try {
    await db.write(async (sql) => {
      for (const [table, rows] of installation) await putRawRows(sql, table, rows);
      await storeBackup(device, sql, backup, today, onProgress);
      await noteChange(sql, at);
    });
    // Only the main file takes the old one's place.
    await driver.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  } finally {
    await bestEffort('close the replacement', db.close);
  }
  return async () => {
    if ('db' in device) await bestEffort('close the database', device.db.close);
    await device.databaseFile.setAside();
  };
}
