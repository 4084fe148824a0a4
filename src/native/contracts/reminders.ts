import type { Instant } from '../../domain/records';
import type { Subject } from '../../domain/reminders/subjects';

/** "undetermined" is not asked yet; "unavailable" is the browser. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReminderText {
  title: string;
  body: string;
}

/** Decides its buttons. A "notice" has nothing to pay with one tap, and a "discreet" one names no bill. */
export type ReminderKind = 'bill' | 'instalment' | 'notice' | 'discreet';

export interface ReminderMessage extends ReminderText {
  kind: ReminderKind;
  subjects: Subject[];
}

/** A notification as the system holds it. */
export interface SystemReminder extends ReminderMessage {
  osNotificationId: string;
  billId: string;
  fireAt: Instant;
}

export interface ReminderResponse {
  action: 'open' | 'pay' | 'postpone';
  reminder: SystemReminder;
}

export interface ReminderScheduler {
  /**
   * Replaces any reminder set for that moment. One about several bills goes by the id of the first,
   * and one about an expected period by that of its series.
   */
  schedule(billId: string, fireAt: Date, message: ReminderMessage): Promise<void>;
  cancel(billId: string): Promise<void>;
  permissionStatus(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  /** What the system lists as set. After a force stop, Android still lists alarms that it has dropped. */
  pending(): Promise<SystemReminder[]>;
  /** What has fired and is still showing. */
  delivered(): Promise<SystemReminder[]>;
  dismiss(osNotificationId: string): Promise<void>;
  sendTest(text: ReminderText): Promise<void>;
  /** Reports each tap on a reminder or its buttons once, starting with one that launched the app. Returns how to stop. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}
