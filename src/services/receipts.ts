import { allAttachments, findAttachments } from '../data/attachments';
import { displacedFileNames } from '../data/keptReceipts';
import { type Ledger } from '../domain/ledger/ledger';
import { checkReceipt, checkReceiptCount, receiptFileName, type PickedReceipt } from '../domain/receipts';
import type { Attachment } from '../domain/records';
import { bestEffort } from '../log/log';
import { type Ports } from './ports';

export interface ReceiptChanges {
  added: PickedReceipt[];
  removedIds: string[];
}

async function removeFiles(ports: Ports, attachments: readonly Attachment[]): Promise<void> {
  for (const { localUri } of attachments)
    await bestEffort('remove a receipt file', () => ports.receipts.remove(localUri));
}

/** Removes the files of those that are no longer stored. What cannot be removed now is swept at launch. */
export async function discardReceiptFiles(ports: Ports, attachments: readonly Attachment[]): Promise<void> {
  if (attachments.length === 0) return;
  await bestEffort('discard receipt files', () =>
    ports.db.read(async (sql) => {
      const stored = new Set(
        (
          await findAttachments(
            sql,
            attachments.map(({ id }) => id),
          )
        ).map(({ id }) => id),
      );
      await removeFiles(
        ports,
        attachments.filter(({ id }) => !stored.has(id)),
      );
    }),
  );
}

/**
 * Gives `save` a step to call inside its transaction. Files are copied before the commit,
 * so a kill at any point can leave a spare file, but never a receipt without one.
 */
export async function withReceiptChanges<T>(
  ports: Ports,
  paymentId: string,
  changes: ReceiptChanges | undefined,
  save: (storeReceipts: (ledger: Ledger) => Promise<void>) => Promise<T>,
): Promise<T> {
  const { added = [], removedIds = [] } = changes ?? {};
  const copied: Attachment[] = [];

  async function storeReceipts({ attachments }: Ledger): Promise<void> {
    for (const { id } of attachments.of(paymentId)) if (removedIds.includes(id)) attachments.remove(id);
    checkReceiptCount(attachments.of(paymentId).length + added.length);
    added.forEach(checkReceipt);
    for (const receipt of added) {
      const id = ports.newId();
      const localUri = receiptFileName(id, receipt.mimeType);
      copied.push(
        attachments.put({ id, paymentId, localUri, mimeType: receipt.mimeType, sizeBytes: receipt.sizeBytes }),
      );
      await ports.receipts.copyIn(receipt, localUri);
    }
  }

  try {
    return await save(storeReceipts);
  } catch (error) {
    await removeFiles(ports, copied);
    throw error;
  }
}

/** Removes files that no receipt refers to. It holds the queue, so it cannot meet a save half-way. */
export function sweepReceiptFiles(ports: Ports): Promise<void> {
  return ports.db.read(async (sql) => {
    const inUse = new Set(
      (await allAttachments(sql)).map(({ localUri }) => localUri).concat(await displacedFileNames(sql)),
    );
    for (const name of await ports.receipts.list()) if (!inUse.has(name)) await ports.receipts.remove(name);
  });
}
