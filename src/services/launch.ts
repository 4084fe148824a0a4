import { aiClient } from '../api/aiClient';
import { databaseFile } from '../native/databaseFile';
import { documents } from '../native/documents';
import { newId } from '../native/ids';
import { keychain } from '../native/keychain';
import { readLocale } from '../native/locale';
import { notes } from '../native/notes';
import { receiptStore } from '../native/receiptStore';
import { reminderScheduler } from '../native/reminderScheduler';
import { openOn, type Launch } from './open';

export function launch(): Promise<Launch> {
  return openOn({
    now: () => new Date(),
    newId,
    locale: readLocale(),
    databaseFile,
    notes,
    receipts: receiptStore,
    documents,
    keychain,
    reminders: reminderScheduler,
    ai: aiClient,
  });
}

let early: Promise<Launch> | undefined;

/** Lets SQLite start on its own thread while the screens' code is still loading. */
export function launchEarly(): void {
  early = launch();
}

/** The launch that is under way, or a new one. */
export function takeLaunch(): Promise<Launch> {
  const launching = early ?? launch();
  early = undefined;
  return launching;
}
