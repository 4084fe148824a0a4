import type { Instant } from '../../domain/records';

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
