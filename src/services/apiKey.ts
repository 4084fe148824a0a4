import type { Sql } from '../data/database';
import { noteApiKey, readDeviceState } from '../data/deviceState';
import type { BoundKey } from '../domain/ai/endpoint';
import { bestEffort, transact, type Ports } from './ports';

// The keychain outlives a reinstall and has no transactions, so the database says whether its entry counts.

export async function readApiKey(ports: Ports, sql: Sql): Promise<BoundKey | null> {
  return (await readDeviceState(sql)).hasApiKey ? ports.keychain.read() : null;
}

export async function storeApiKey(ports: Ports, sql: Sql, key: BoundKey): Promise<void> {
  await noteApiKey(sql, true);
  await ports.keychain.write(key);
}

/** Empties the keychain of a key that no longer counts. */
export function clearStaleApiKey(ports: Ports): Promise<void> {
  return ports.db.read(async (sql) => {
    if (!(await readDeviceState(sql)).hasApiKey) await ports.keychain.clear();
  });
}

export async function removeApiKey(ports: Ports): Promise<void> {
  await transact(ports, (sql) => noteApiKey(sql, false));
  await bestEffort(() => clearStaleApiKey(ports));
}
