import type { BoundKey } from '../formats/ai/endpoint';
import type { PickedFile } from '../formats/files';
import type { GroupingMark } from '../domain/money/amounts';
import type { PickedReceipt } from '../domain/receipts';
import type { Attachment, Instant } from '../domain/records';

export type SqlValue = string | number | null;

/** Values are always bound, never written into the statement. */
export interface Sql {
  run(statement: string, params?: readonly SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** One connection to SQLite. */
export interface SqlDriver extends Sql {
  /** Runs several statements that take no values. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlDriver>;
  /** Recognises a failure to open that is no fault of the file. */
  obstacle(error: unknown): 'openElsewhere' | 'noStorage' | null;
  /** The raw files, read without SQLite. */
  contents(): Promise<{ name: string; bytes: Uint8Array<ArrayBuffer> }[]>;
  /** Moves the files out of the way, whole, so that a new database can take their name. */
  setAside(): Promise<void>;
  removeSetAside(): Promise<void>;
}

export interface DeviceLocale {
  tag: string;
  currency: string;
  decimalMark: ',' | '.';
  grouping: GroupingMark;
}

/** A phone's share sheet does not say whether the file was saved. */
export type ShareResult = 'saved' | 'unknown';

export interface Documents {
  /** Empty when the user cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  share(name: string, mimeType: string, bytes: Uint8Array<ArrayBuffer>): Promise<ShareResult>;
  /** Removes copies made for sharing and picking. */
  clearTemporary(which: 'stale' | 'all'): Promise<void>;
}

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

export interface Keychain {
  read(): Promise<BoundKey | null>;
  write(key: BoundKey): Promise<void>;
  clear(): Promise<void>;
}

/** "undetermined" is not asked yet; "unavailable" is the browser. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReminderMessage {
  title: string;
  body: string;
}

export interface PendingReminder extends ReminderMessage {
  osNotificationId: string;
  billId: string;
  fireAt: Instant;
}

export interface ReminderScheduler {
  schedule(billId: string, fireAt: Date, message: ReminderMessage): Promise<void>;
  cancel(billId: string): Promise<void>;
  permissionStatus(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  /** What the system holds now. */
  pending(): Promise<PendingReminder[]>;
  /** Reports taps on reminders, starting with one that launched the app. Returns how to stop. */
  onTap(listener: (billId: string) => void): () => void;
}
