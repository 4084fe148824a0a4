import type { Sql } from '../data/database';
import { filesStillNamed, keepStrayReceipts, receiptsInUse, receiptTablesAreSound } from '../data/keptReceipts';
import type { Attachment } from '../domain/records';
import { bestEffort, logFailure } from '../log/log';
import type { Device, Ports } from './ports';

// Each step holds the database's queue, so none can meet a save half-way.

/** Which payment each file belongs to is also noted outside the database, for the day that it will not open. */
async function noteOwners({ notes }: Device, sql: Sql): Promise<void> {
  const receipts = await receiptsInUse(sql);
  const text = receipts.length > 0 ? JSON.stringify(receipts) : null;
  if (text !== notes.read('receipts') && (await receiptTablesAreSound(sql))) notes.write('receipts', text);
}

export async function noteReceiptOwners(ports: Ports): Promise<void> {
  await bestEffort('note the receipts', () => ports.db.read((sql) => noteOwners(ports, sql)));
}

export function notedReceipts({ notes }: Device): Attachment[] {
  try {
    return JSON.parse(notes.read('receipts') ?? '[]') as Attachment[];
  } catch (error) {
    logFailure('read the noted receipts', error);
    return [];
  }
}

/** For a new database. Receipts that are noted were not erased, so their database was lost. */
export function keepNotedReceipts(device: Device, sql: Sql): Promise<void> {
  return keepStrayReceipts(sql, notedReceipts(device));
}

/** Removes the files of those that nothing names any longer. What cannot be removed now is swept at launch. */
export async function discardReceiptFiles(ports: Ports, attachments: readonly Attachment[]): Promise<void> {
  if (attachments.length === 0) return;
  const names = attachments.map(({ localUri }) => localUri);
  await bestEffort('discard receipt files', () => ports.db.read((sql) => removeUnnamed(ports, sql, names)));
}

/** Removes every file that no receipt or restore point names. */
export async function sweepReceiptFiles(ports: Ports): Promise<void> {
  await bestEffort('sweep receipt files', () =>
    ports.db.read(async (sql) => removeUnnamed(ports, sql, await ports.receipts.list())),
  );
}

async function removeUnnamed(ports: Ports, sql: Sql, names: string[]): Promise<void> {
  const named = new Set(await filesStillNamed(sql, names));
  const spare = names.filter((name) => !named.has(name));
  // A damaged table can read as a shorter one, with no error.
  if (spare.length > 0 && !(await receiptTablesAreSound(sql))) throw new Error('SQLITE_CORRUPT: the receipts');
  for (const name of spare) await ports.receipts.remove(name);
  await noteOwners(ports, sql);
}
