import { allAttachments } from '../../src/data/attachments';
import { readHousehold } from '../../src/data/household';
import { createArchive, createBackup } from '../../src/services/backup';
import { goBackTo, loadRestorePoints } from '../../src/services/restore';
import { readBackupFile, restoreBackup } from '../../src/services/restoreFile';
import { fileOf } from './device';

/** Backing up and restoring, for tests. */
export function restoreShortcuts(ports) {
  const home = {
    restore: async (content, onProgress) =>
      restoreBackup(ports, await readBackupFile(fileOf('backup.json', content)), onProgress),
    backUp: () => createBackup(ports).then(() => ports.shared.at(-1).text()),
    archive: () => createArchive(ports).then(() => ports.shared.at(-1).bytes()),
    points: () => loadRestorePoints(ports),
    goBack: ({ id }) => goBackTo(ports, id),
    /** Each receipt with its bytes in place of its file's name, which a restore may change. */
    async receipts() {
      const withBytes = async ({ localUri, ...receipt }) => ({
        ...receipt,
        bytes: Buffer.from(await ports.receipts.read(localUri)).toString('base64'),
      });
      return Promise.all((await ports.db.read(allAttachments)).map(withBytes));
    },
    everything: async () => ({ ...(await ports.db.read(readHousehold)), receipts: await home.receipts() }),
  };
  return home;
}
