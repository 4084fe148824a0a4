import { MIGRATIONS } from '../data/migrations';
import { NewerDatabaseError, openDatabase } from '../data/open';
import { isStorageFull } from '../domain/storageFaults';
import { setFormatLocale } from '../i18n/format';
import { keepLogIn, logFailure } from '../log/log';
import type { Obstacle, SqlDriver } from '../native/contracts/database';
import { catchUp } from './catchUp';
import { applyDisplay } from './display';
import { ChangeFeed, type Device, type Ports } from './ports';
import { keepNotedReceipts } from './receiptFiles';

export type LaunchProblem = Obstacle | 'newer' | 'unreadable';

export type Launch = { ports: Ports } | { ports?: undefined; device: Device; problem: LaunchProblem; detail: string };

async function problemOf(device: Device, error: unknown): Promise<LaunchProblem> {
  if (error instanceof NewerDatabaseError) return 'newer';
  return (await device.databaseFile.obstacle(error)) ?? (isStorageFull(error) ? 'storageFull' : 'unreadable');
}

/** Opens the records and wires the services to the device. It never resets a database that will not open. */
export async function openOn(device: Device, opening?: Promise<SqlDriver>): Promise<Launch> {
  keepLogIn(device.notes);
  const displaying = applyDisplay(device);
  try {
    const driver = await (opening ?? device.databaseFile.open());
    setFormatLocale(device.locale.tag);
    const db = await openDatabase(driver, device.locale.currency, MIGRATIONS, (sql) => keepNotedReceipts(device, sql));
    const ports: Ports = { ...device, db, changes: new ChangeFeed() };
    await catchUp(ports);
    return { ports };
  } catch (error) {
    logFailure('open the database', error);
    const detail = error instanceof Error ? error.message : String(error);
    return { device, problem: await problemOf(device, error), detail };
  } finally {
    await displaying;
  }
}
