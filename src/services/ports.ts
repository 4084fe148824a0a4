import type { AiClient } from '../api/aiClient';
import type { Database, Sql } from '../data/database';
import { noteChange } from '../data/deviceState';
import { dayOf } from '../domain/calendar/days';
import type { Day, Stamp } from '../domain/records';
import type { DatabaseFile } from '../native/contracts/database';
import type { Documents } from '../native/contracts/documents';
import type { Keychain } from '../native/contracts/keychain';
import type { DeviceLocale } from '../native/contracts/locale';
import type { Notes } from '../native/contracts/notes';
import type { ReceiptStore } from '../native/contracts/receipts';
import type { ReminderScheduler } from '../native/contracts/reminders';

/** The operating system and the provider, as services see them. */
export interface Device {
  now(): Date;
  newId(): string;
  locale: DeviceLocale;
  receipts: ReceiptStore;
  documents: Documents;
  keychain: Keychain;
  reminders: ReminderScheduler;
  ai: AiClient;
  databaseFile: DatabaseFile;
  notes: Notes;
}

/** Announces each committed change. */
export class ChangeFeed {
  /** Rises with every change, so that anything worked out earlier can tell that it is out of date. */
  version = 0;
  private readonly listeners = new Set<() => void>();

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  announce(): void {
    this.version += 1;
    for (const listener of this.listeners) listener();
  }
}

export interface Ports extends Device {
  db: Database;
  changes: ChangeFeed;
}

export function todayOf(ports: Device): Day {
  return dayOf(ports.now());
}

export function stampNow(ports: Device): Stamp {
  const now = ports.now();
  return { today: dayOf(now), at: now.toISOString(), newId: ports.newId };
}

type Work<T> = (sql: Sql, stamp: Stamp) => Promise<T>;

/** One transaction, announced after its commit. */
export async function transact<T>(ports: Ports, work: Work<T>, transaction = ports.db.write): Promise<T> {
  const result = await transaction((sql) => work(sql, stampNow(ports)));
  ports.changes.announce();
  return result;
}

/** A transaction that changes what a backup would hold. */
export function change<T>(ports: Ports, work: Work<T>, transaction = ports.db.write): Promise<T> {
  const noted: Work<T> = async (sql, stamp) => {
    const result = await work(sql, stamp);
    await noteChange(sql, stamp.at);
    return result;
  };
  return transact(ports, noted, transaction);
}
