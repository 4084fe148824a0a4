import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './contracts/documents';

const EXPORTS = 'exports';
/** The cache folders that Expo's pickers and image encoder write to. */
const PICKED = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const DAY_MS = 86_400_000;

export const documents: Documents = {
  async pick({ multiple }) {
    // Any type: Android greys out CSV files under a narrower filter.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri, size }) => ({
      name,
      sizeBytes: size ?? new File(uri).size,
      bytes: () => new File(uri).bytes(),
    }));
  },
  async share(name, mimeType, bytes) {
    // Removed at the next launch, since the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    return 'unknown';
  },
  async clearTemporary(which) {
    for (const name of [EXPORTS, ...PICKED]) {
      const folder = new Directory(Paths.cache, name);
      if (!folder.exists) continue;
      // A recent photo may be one that Android interrupted, which the payment form offers back.
      const spare = which === 'stale' && name === 'ImagePicker';
      for (const entry of folder.list()) {
        if (!(spare && Date.now() - (entry.info().modificationTime ?? 0) < DAY_MS)) entry.delete();
      }
    }
  },
};
