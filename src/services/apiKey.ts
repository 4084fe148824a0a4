import type { Sql } from '../data/database';
import { noteApiKey, readDeviceState } from '../data/deviceState';
import type { BoundKey } from '../formats/ai/endpoint';
import { bestEffort } from '../log/log';
import { change, transact, type Ports } from './ports';

// The keychain outlives a reinstall and has no transactions, so the database says whether its entry counts.

export async function readApiKey(ports: Ports, sql: Sql): Promise<BoundKey | null> {
  return (await readDeviceState(sql)).hasApiKey ? ports.keychain.read() : null;
}

/** A change that also stores `key`, if given. When it fails, the earlier key is put back. */
export async function changeWithApiKey(
  ports: Ports,
  key: BoundKey | null,
  work: (sql: Sql) => Promise<void>,
): Promise<void> {
  if (!key) return change(ports, work);
  const earlier = await ports.db.read((sql) => readApiKey(ports, sql));
  try {
    await change(ports, async (sql) => {
      await work(sql);
      await noteApiKey(sql, true);
      await ports.keychain.write(key);
    });
  } catch (error) {
    await bestEffort('put the earlier key back', () =>
      earlier ? ports.keychain.write(earlier) : ports.keychain.clear(),
    );
    throw error;
  }
}

/** Empties the keychain of a key that no longer counts. */
export function clearStaleApiKey(ports: Ports): Promise<void> {
  return ports.db.read(async (sql) => {
    if (!(await readDeviceState(sql)).hasApiKey) await ports.keychain.clear();
  });
}

export async function removeApiKey(ports: Ports): Promise<void> {
  await transact(ports, (sql) => noteApiKey(sql, false));
  await bestEffort('clear the key', () => clearStaleApiKey(ports));
}
