import { databaseFile } from '../../src/native/databaseFile';
import { notes } from '../../src/native/notes';
import { receiptFolder } from '../../src/native/receiptFolder';
import { tidyUp } from '../../src/services/housekeeping';
import { openOn } from '../../src/services/open';
import { recoverFrom } from '../../src/services/recovery';
import { readBackupFile } from '../../src/services/restoreFile';
import { fileOf } from './device';
import { openHome } from './home';

/** A home that keeps its database and receipts through the phone's own adapters. Call `launch` first. */
export async function homeOnPhoneFiles() {
  const home = await openHome();
  const { ports } = home;
  home.sqlite.close();
  const copyIn = ({ sizeBytes }, name) => receiptFolder.write(name, Buffer.alloc(sizeBytes, name));
  Object.assign(ports, { databaseFile, notes, receipts: { ...receiptFolder, copyIn } });

  return Object.assign(home, {
    /** Resolves to the problem, if the records did not open. */
    async launch() {
      delete ports.db;
      const launched = await openOn(ports);
      if (launched.ports) await tidyUp(Object.assign(ports, { db: launched.ports.db }));
      return launched.problem;
    },
    recover: async (content) => (await recoverFrom(ports, await readBackupFile(fileOf('backup', content))))(),
  });
}
