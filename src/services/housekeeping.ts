import { bestEffort } from '../log/log';
import { clearStaleApiKey } from './apiKey';
import type { Ports } from './ports';
import { sweepReceiptFiles } from './receiptFiles';

/** Removes what an earlier run left behind: an unwanted key, spare receipt files and temporary exports. */
export async function tidyUp(ports: Ports): Promise<void> {
  await bestEffort('clear the key', () => clearStaleApiKey(ports));
  await sweepReceiptFiles(ports);
  await bestEffort('clear temporary files', () => ports.documents.clearTemporary('stale'));
}
