import { aiClient } from '../api/aiClient';
import { NewerDatabaseError, openDatabase } from '../data/open';
import { setFormatLocale } from '../i18n/format';
import { databaseFile } from '../native/databaseFile';
import { documents } from '../native/documents';
import { newId } from '../native/ids';
import { keychain } from '../native/keychain';
import { readLocale } from '../native/locale';
import { receiptStore } from '../native/receiptStore';
import { reminderScheduler } from '../native/reminderScheduler';
import { catchUp } from './catchUp';
import { ChangeFeed, type Ports } from './ports';

export type LaunchProblem = 'newer' | 'openElsewhere' | 'noStorage' | 'unreadable';

export type Launch = { ports: Ports } | { ports?: undefined; problem: LaunchProblem; detail: string };

/** Opens the records and wires the services to this device. It never resets a database that will not open. */
export async function launch(): Promise<Launch> {
  try {
    const driver = await databaseFile.open();
    const locale = readLocale();
    setFormatLocale(locale.tag);
    const ports: Ports = {
      db: await openDatabase(driver, locale.currency),
      changes: new ChangeFeed(),
      now: () => new Date(),
      newId,
      locale,
      receipts: receiptStore,
      documents,
      keychain,
      reminders: reminderScheduler,
      ai: aiClient,
      removeSetAside: databaseFile.removeSetAside,
    };
    await catchUp(ports);
    return { ports };
  } catch (error) {
    const problem = error instanceof NewerDatabaseError ? 'newer' : (databaseFile.obstacle(error) ?? 'unreadable');
    return { problem, detail: error instanceof Error ? error.message : String(error) };
  }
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
