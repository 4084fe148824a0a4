import { FileMode, type File } from 'expo-file-system';
import type { OutgoingFile } from '../formats/files';

/** Fills an empty file. On a full disk Android's write can fall short without an error, so the size is checked. */
export async function fillFile(file: File, write: OutgoingFile['write']): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  let written = 0;
  try {
    await write(async (bytes) => {
      handle.writeBytes(bytes);
      written += bytes.length;
    });
  } finally {
    handle.close();
  }
  if (file.size < written) throw new Error('ENOSPC: the file was cut short');
}
