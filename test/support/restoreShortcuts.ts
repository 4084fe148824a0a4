import { readBackupFile, restoreBackup } from '../../src/services/restoreFile';
import { fileOf } from './device';

/** Restoring, for tests. */
export function restoreShortcuts(ports) {
  const home = {
    restore: async (content) => restoreBackup(ports, await readBackupFile(fileOf('backup.json', content))),
  };
  return home;
}
