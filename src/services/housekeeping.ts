import { clearStaleApiKey } from './apiKey';
import { bestEffort, type Ports } from './ports';
import { sweepReceiptFiles } from './receipts';

/** Removes what an earlier run left behind: an unwanted key, spare receipt files and temporary exports. */
export async function tidyUp(ports: Ports): Promise<void> {
  await bestEffort(() => clearStaleApiKey(ports));
  await bestEffort(() => sweepReceiptFiles(ports));
  await bestEffort(() => ports.documents.clearTemporary('stale'));
}
