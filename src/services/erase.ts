import { bestEffort, clearLog } from '../log/log';
import { catchUp } from './catchUp';
import { resetDisplay } from './display';
import type { Ports } from './ports';
import { syncReminders } from './reminders';

/** Back to a fresh install. Every step only deletes, so it works on a full disk and on a damaged database. */
export async function eraseAllData(ports: Ports): Promise<void> {
  // First, or a new database would keep the receipts of the one that it took for lost.
  ports.notes.write('receipts', null);
  await ports.db.wipe();
  await bestEffort('clear the key', () => ports.keychain.clear());
  await bestEffort('remove receipt files', async () => {
    for (const name of await ports.receipts.list()) await ports.receipts.remove(name);
  });
  await bestEffort('clear temporary files', () => ports.documents.clearTemporary('all'));
  await bestEffort('remove set-aside files', ports.databaseFile.removeSetAside);
  await catchUp(ports);
  await bestEffort('reset the display', () => resetDisplay(ports));
  await syncReminders(ports);
  clearLog();
}
