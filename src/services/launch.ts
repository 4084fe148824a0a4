import { aiClient } from '../api/aiClient';
import type { SqlDriver } from '../native/contracts/database';
import { databaseFile } from '../native/databaseFile';
import { documents } from '../native/documents';
import { newId } from '../native/ids';
import { keychain } from '../native/keychain';
import { readLocale } from '../native/locale';
import { notes } from '../native/notes';
import { receiptStore } from '../native/receiptStore';
import { reminderScheduler } from '../native/reminderScheduler';
import { openOn, type Launch } from './open';
import type { Device } from './ports';

function thisDevice(): Device {
  return {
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
  };
}

export function launch(): Promise<Launch> {
  return openOn(thisDevice());
}

let early: Promise<Launch> | undefined;

/** Lets SQLite start on its own thread while the screens' code is still loading. */
export function openFileEarly(): Promise<SqlDriver> {
  const opening = databaseFile.open();
  // A failure is the launch's to report.
  void Promise.allSettled([opening]);
  return opening;
}

export function launchEarly(opening?: Promise<SqlDriver>): void {
  early = openOn(thisDevice(), opening);
}

/** The launch that is under way, or a new one. */
export function takeLaunch(): Promise<Launch> {
  const launching = early ?? launch();
  early = undefined;
  return launching;
}
