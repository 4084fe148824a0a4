import type { PickedReceipt } from '../../domain/receipts';
import type { Attachment } from '../../domain/records';

export interface ReceiptStore {
  pickFiles(): Promise<PickedReceipt[]>;
  takePhoto(): Promise<PickedReceipt[] | 'denied'>;
  /** A photo taken just before Android closed the app to free memory. */
  recoverPhoto(): Promise<PickedReceipt[]>;
  copyIn(receipt: PickedReceipt, name: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** An address that an image view can show; null when the file is missing. */
  uriOf(name: string): Promise<string | null>;
  openPdf(attachment: Attachment): Promise<void>;
  share(attachment: Attachment): Promise<void>;
}
