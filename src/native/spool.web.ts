import type { OutgoingFile } from '../formats/files';
import { bestEffort } from '../log/log';
import { siteFolder } from './siteFolder.web';

const FOLDER = 'exports';
const BATCH_BYTES = 8 * 1024 * 1024;
/** A page cannot tell when a download has ended, so its source stays this long after the last write. */
const KEPT_MS = 5 * 60_000;
/** On a slow disk. */
const BATCH_DOWNLOAD_MS = 500;

/** Each file's name starts with the time at which it was written. */
export async function clearSpool(evenInUse = false): Promise<void> {
  const folder = await siteFolder(FOLDER);
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  if (names.length === 0) return;
  const age = Math.abs(Date.now() - Math.max(...names.map((name) => parseInt(name, 10))));
  if (age < KEPT_MS && !evenInUse) return;
  // An erase straight after an archive must not cut off the only copy.
  await new Promise((resolve) => setTimeout(resolve, names.length * BATCH_DOWNLOAD_MS - age));
  for (const name of names) await folder.removeEntry(name);
}

async function onDisk(pieces: BlobPart[]): Promise<Blob> {
  const handle = await (
    await siteFolder(FOLDER)
  ).getFileHandle(`${Date.now()}-${crypto.randomUUID()}`, { create: true });
  const stream = await handle.createWritable();
  for (const piece of pieces) await stream.write(piece);
  await stream.close();
  setTimeout(() => void bestEffort('clear temporary files', clearSpool), KEPT_MS);
  return handle.getFile();
}

/** A large file is gathered on disk. Once the site's storage is full, the rest stays in memory. */
export async function spool({ name, mimeType, write }: OutgoingFile): Promise<File> {
  const stored: Blob[] = [];
  let held: BlobPart[] = [];
  let [heldBytes, hasRoom] = [0, true];
  await write(async (bytes) => {
    held.push(bytes as Uint8Array<ArrayBuffer>);
    if ((heldBytes += bytes.length) < BATCH_BYTES || !hasRoom) return;
    hasRoom = await bestEffort('gather an export on disk', async () => stored.push(await onDisk(held)));
    if (hasRoom) [held, heldBytes] = [[], 0];
  });
  const file = new File([...stored, ...held], name, { type: mimeType });
  // A blob that found no room fails only when it is read.
  await file.slice(-1).arrayBuffer();
  return file;
}
