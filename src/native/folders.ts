import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';

/** Present in iOS builds only: not on Android, where the manifest does this job, nor in Expo Go. */
const backupGuard = requireOptionalNativeModule<{ exclude(folderUri: string): void }>('NoCloudBackup');

/** A folder for records, created if need be and kept out of iCloud backups. */
export function privateFolder(name: string): Directory {
  const folder = new Directory(Paths.document, name);
  folder.create({ idempotent: true });
  backupGuard?.exclude(folder.uri);
  return folder;
}
