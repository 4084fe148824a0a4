export interface LockSettings {
  enabled: boolean;
  /** How long the app may be out of sight before it locks. */
  afterMinutes: number;
  /** Lets reminders show titles and amounts although the lock is on. */
  detailedReminders: boolean;
}

export const NO_LOCK: LockSettings = { enabled: false, afterMinutes: 1, detailedReminders: false };
export const LOCK_AFTER_MINUTES = [0, 1, 5, 15, 60];

/** The camera, a picker or the share sheet is part of using the app, unless the phone is left lying there. */
const EXCURSION_MINUTES = 10;

/** A negative time away means that the clock was set back, which must not get round the lock. */
export function locksAfter({ afterMinutes }: LockSettings, awayMs: number, onExcursion: boolean): boolean {
  return awayMs < 0 || awayMs >= Math.max(afterMinutes, onExcursion ? EXCURSION_MINUTES : 0) * 60_000;
}

export function hidesReminderDetails(lock: LockSettings | null): boolean {
  return lock !== null && lock.enabled && !lock.detailedReminders;
}
