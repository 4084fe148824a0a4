import type { PickedReceipt } from '../../domain/receipts';
import type { Attachment } from '../../domain/records';

export interface ReceiptStore {
  pickFiles(): Promise<PickedReceipt[]>;
  /** From the photo library. */
  pickPhotos(most: number): Promise<PickedReceipt[]>;
  takePhoto(): Promise<PickedReceipt[] | 'denied'>;
  /** A photo taken just before Android closed the app to free memory. */
  recoverPhoto(): Promise<PickedReceipt[]>;
  copyIn(receipt: PickedReceipt, name: string): Promise<void>;
  /** Null when the file is missing. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array, mimeType: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** An address that an image view can show; null when the file is missing. */
  uriOf(name: string): Promise<string | null>;
  /** Given the address of a picked or stored photo, one that a small view can show without holding it all. */
  previewOf(uri: string): Promise<string>;
  openPdf(attachment: Attachment): Promise<void>;
  share(attachment: Attachment): Promise<void>;
}
