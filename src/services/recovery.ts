import type { Backup } from '../formats/backup/schema';
import { bestEffort } from '../log/log';
import { databaseFile } from '../native/databaseFile';
import { documents } from '../native/documents';
import { readBackupFile, restoreBackup } from './backup';
import { launch, type Launch } from './launch';
import { type Ports } from './ports';
import { askToRemind } from './reminders';

/** Hands over the database as it lies on disk, with its journal if it has one. */
export async function saveDatabaseFiles(): Promise<void> {
  for (const { name, bytes } of await databaseFile.contents())
    await documents.share(name, 'application/octet-stream', bytes);
}

export async function pickBackup(): Promise<Backup | null> {
  const [file] = await documents.pick({ multiple: false });
  return file ? readBackupFile(file) : null;
}

/** Keeps the troubled file under another name, and fills a new one from the backup. */
export async function restartFromBackup(backup: Backup, open?: Ports): Promise<Launch> {
  await bestEffort('close the database', async () => open?.db.close());
  await databaseFile.setAside();
  const launched = await launch();
  if (!launched.ports) return launched;
  await restoreBackup(launched.ports, backup);
  void askToRemind(launched.ports);
  return launched;
}
