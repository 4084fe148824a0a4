import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile } from '../formats/files';
import { bestEffort } from '../log/log';
import type { Delivery, Documents } from './contracts/documents';
import { excursion } from './excursion';
import { fillFile } from './writeFile';

const EXPORTS = 'exports';
const PICKED = 'DocumentPicker';
/** The cache folders that Expo's pickers, image encoder and printer write to. */
const CACHES = [PICKED, 'ImagePicker', 'ImageManipulator', 'Print'];
const DAY_MS = 86_400_000;

function readSlice(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

async function writeAll(files: readonly OutgoingFile[], create: (file: OutgoingFile) => File): Promise<void> {
  const begun: File[] = [];
  try {
    for (const file of files) {
      const target = create(file);
      begun.push(target);
      await fillFile(target, file.write);
    }
  } catch (error) {
    for (const file of begun) await bestEffort('remove an unfinished export', async () => file.delete());
    throw error;
  }
}

/** A name that nothing in the folder has, so that an earlier export is never written over. */
function freeName(folder: Directory, name: string): string {
  // Android's folders see to this themselves.
  if (folder.uri.startsWith('content:')) return name;
  let free = name;
  for (let copy = 1; new File(folder, free).exists; copy += 1) free = name.replace(/(\.\w+)?$/, ` (${copy})$&`);
  return free;
}

async function saveToFolder(files: readonly OutgoingFile[]): Promise<Delivery> {
  const folder = await excursion(() => Directory.pickDirectoryAsync()).catch((error: unknown) => {
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  });
  if (!folder) return 'cancelled';
  // Straight into the folder, which may have room when the phone has none.
  await writeAll(files, ({ name, mimeType }) => folder.createFile(freeName(folder, name), mimeType));
  return 'saved';
}

async function share(files: readonly OutgoingFile[]): Promise<Delivery> {
  // Removed at the next launch, since the receiving app may read them after the sheet closes.
  const copyOf = (name: string): File => new File(Paths.cache, EXPORTS, name);
  await writeAll(files, ({ name }) => {
    const copy = copyOf(name);
    copy.create({ intermediates: true, overwrite: true });
    return copy;
  });
  for (const { name, mimeType } of files)
    await excursion(() => shareAsync(copyOf(name).uri, { mimeType, dialogTitle: name }));
  return 'unknown';
}

export const documents: Documents = {
  async pick({ multiple }) {
    // Any type: Android greys out CSV files under a narrower filter.
    const { assets } = await excursion(() => getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true }));
    return (assets ?? []).map(({ name, uri }) => ({
      name,
      sizeBytes: new File(uri).size,
      bytes: () => new File(uri).bytes(),
      slice: async (start, end) => readSlice(new File(uri), start, end),
    }));
  },
  canShare: true,
  send: (files, destination) => (destination === 'folder' ? saveToFolder(files) : share(files)),
  async clearTemporary(which) {
    for (const name of which === 'picked' ? [PICKED] : [EXPORTS, ...CACHES]) {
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
