import { allAttachments, attachmentsOfPayment, putAttachments, removeAttachments } from '../data/attachments';
import type { Sql } from '../data/database';
import { checkReceipt, checkReceiptCount, receiptFileName, type PickedReceipt } from '../domain/receipts';
import type { Attachment } from '../domain/records';
import { bestEffort } from '../log/log';
import { change, type Ports } from './ports';

export interface ReceiptChanges {
  added: PickedReceipt[];
  removedIds: string[];
}

/** Only after the commit that dropped their rows. What cannot be removed now is swept at launch. */
export async function discardReceiptFiles(ports: Ports, attachments: readonly Attachment[]): Promise<void> {
  for (const { localUri } of attachments)
    await bestEffort('remove a receipt file', () => ports.receipts.remove(localUri));
}

/**
 * Gives `save` a step to call inside its transaction. Files are copied before the commit and removed after it,
 * so a kill at any point can leave a spare file, but never a receipt without one.
 */
export async function withReceiptChanges<T>(
  ports: Ports,
  paymentId: string,
  changes: ReceiptChanges | undefined,
  save: (storeReceipts: (sql: Sql) => Promise<void>) => Promise<T>,
): Promise<T> {
  const { added = [], removedIds = [] } = changes ?? {};
  const copied: Attachment[] = [];
  let removed: Attachment[] = [];

  async function storeReceipts(sql: Sql): Promise<void> {
    if (added.length + removedIds.length === 0) return;
    const stored = await attachmentsOfPayment(sql, paymentId);
    removed = stored.filter(({ id }) => removedIds.includes(id));
    checkReceiptCount(stored.length - removed.length + added.length);
    added.forEach(checkReceipt);
    for (const receipt of added) {
      const id = ports.newId();
      const localUri = receiptFileName(id, receipt.mimeType);
      copied.push({ id, paymentId, localUri, mimeType: receipt.mimeType, sizeBytes: receipt.sizeBytes });
      await ports.receipts.copyIn(receipt, localUri);
    }
    await removeAttachments(
      sql,
      removed.map(({ id }) => id),
    );
    await putAttachments(sql, copied);
  }

  try {
    const result = await save(storeReceipts);
    await discardReceiptFiles(ports, removed);
    return result;
  } catch (error) {
    await discardReceiptFiles(ports, copied);
    throw error;
  }
}

export async function deleteReceipt(ports: Ports, attachment: Attachment): Promise<void> {
  await change(ports, (sql) => removeAttachments(sql, [attachment.id]));
  await discardReceiptFiles(ports, [attachment]);
}

/** Removes files that no receipt refers to. It holds the queue, so it cannot meet a save half-way. */
export function sweepReceiptFiles(ports: Ports): Promise<void> {
  return ports.db.read(async (sql) => {
    const inUse = new Set((await allAttachments(sql)).map(({ localUri }) => localUri));
    for (const name of await ports.receipts.list()) if (!inUse.has(name)) await ports.receipts.remove(name);
  });
}
