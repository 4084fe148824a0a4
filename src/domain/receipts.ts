import { inMegabytes, LIMITS } from './limits';
import { Refusal } from './problems';

/** A photo or file that was picked and is not yet in app storage. */
export interface PickedReceipt {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export const PDF = 'application/pdf';

// SVG is left out on purpose: it can carry scripts.
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/heif': 'heif',
  [PDF]: 'pdf',
};

export const RECEIPT_TYPES = Object.keys(EXTENSIONS);

export function checkReceipt({ name, mimeType, sizeBytes }: PickedReceipt): void {
  if (!RECEIPT_TYPES.includes(mimeType)) throw new Refusal('receipts.wrongType', { name });
  if (sizeBytes === 0) throw new Refusal('files.empty', { name });
  if (sizeBytes > LIMITS.receiptBytes) {
    throw new Refusal('receipts.tooLarge', { name, limit: inMegabytes(LIMITS.receiptBytes) });
  }
}

export function checkReceiptCount(count: number): void {
  if (count > LIMITS.receiptsPerPayment) throw new Refusal('receipts.tooMany', { limit: LIMITS.receiptsPerPayment });
}

/** Named by id, so that nothing a user chose ever becomes a path. */
export function receiptFileName(id: string, mimeType: string): string {
  return `${id}.${EXTENSIONS[mimeType]}`;
}
