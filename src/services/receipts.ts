import type { Ledger } from '../domain/ledger/ledger';
import { checkReceipt, checkReceiptCount, receiptFileName, type PickedReceipt } from '../domain/receipts';
import type { Attachment } from '../domain/records';
import { bestEffort } from '../log/log';
import type { Ports } from './ports';
import { noteReceiptOwners } from './receiptFiles';

export interface ReceiptChanges {
  added: PickedReceipt[];
  removedIds: string[];
}

async function removeFiles(ports: Ports, attachments: readonly Attachment[]): Promise<void> {
  for (const { localUri } of attachments)
    await bestEffort('remove a receipt file', () => ports.receipts.remove(localUri));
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
    const saved = await save(storeReceipts);
    if (copied.length > 0) await noteReceiptOwners(ports);
    return saved;
  } catch (error) {
    await removeFiles(ports, copied);
    throw error;
  }
}
