/** "unavailable" is the browser. */
export type LockAbility = 'ready' | 'noPasscode' | 'unavailable';

export interface DeviceLock {
  ability(): Promise<LockAbility>;
  /** Shows the system's prompt for a face, fingerprint or passcode. */
  authenticate(reason: string): Promise<boolean>;
  /** Keeps the app's screen out of the app switcher. */
  shield(on: boolean): Promise<void>;
  /** A note outside the database that the lock is on, for before that has opened, and for when it will not. */
  isMarked(): boolean;
  mark(on: boolean): void;
}
