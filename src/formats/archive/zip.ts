import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { sumOf } from '../../domain/collections';
import { inMegabytes, LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/problems';
import { excerpt } from '../../domain/text';
import { checkFileSize, type SeekableFile } from '../files';

// fflate's streaming reader checks no checksum, and ends a stored entry at the first bytes that look like a header.
// So entries are found through the zip's own directory, and fflate only unpacks them.

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  packedBytes: number;
  isDeflated: boolean;
  checksum: number;
  headerAt: number;
}

const ENTRY_HEADER = { mark: 0x04034b50, bytes: 30 };
const DIRECTORY_ROW = { mark: 0x02014b50, bytes: 46 };
const END_RECORD = { mark: 0x06054b50, bytes: 22 };
const LONGEST_COMMENT = 0xffff;
const [STORED, DEFLATED] = [0, 8];
/** Deflate packs at most about 1,000 to 1, so an entry that lies about its size gets no further than 16 MB past it. */
const PIECE_BYTES = 16 * 1024;

export function checkArchiveSize(name: string, unpackedBytes: number): void {
  if (unpackedBytes > LIMITS.archiveBytes)
    throw new Refusal('archive.tooLarge', { name, limit: inMegabytes(LIMITS.archiveBytes) / 1024 });
}

function damaged({ name }: SeekableFile): Refusal {
  return new Refusal('archive.damaged', { name });
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function exactly(file: SeekableFile, start: number, length: number): Promise<Uint8Array> {
  if (start + length > file.sizeBytes || length > LIMITS.fileBytes) throw damaged(file);
  return file.slice(start, start + length);
}

export async function isZip(file: SeekableFile): Promise<boolean> {
  if (file.sizeBytes < 4) return false;
  return [ENTRY_HEADER.mark, END_RECORD.mark].includes(viewOf(await file.slice(0, 4)).getUint32(0, true));
}

async function readDirectory(file: SeekableFile): Promise<{ rows: Uint8Array; count: number }> {
  const tailBytes = Math.min(file.sizeBytes, END_RECORD.bytes + LONGEST_COMMENT);
  const tail = viewOf(await exactly(file, file.sizeBytes - tailBytes, tailBytes));
  for (let at = tailBytes - END_RECORD.bytes; at >= 0; at -= 1) {
    if (tail.getUint32(at, true) !== END_RECORD.mark) continue;
    const rows = await exactly(file, tail.getUint32(at + 16, true), tail.getUint32(at + 12, true));
    return { rows, count: tail.getUint16(at + 10, true) };
  }
  throw damaged(file);
}

/** The zip's files by name. Nothing is unpacked until their names and sizes have passed. */
export async function listEntries(file: SeekableFile): Promise<Map<string, ZipEntry>> {
  const { rows, count } = await readDirectory(file);
  const view = viewOf(rows);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; entries.size < count;) {
    const short = (offset: number): number => view.getUint16(at + offset, true);
    const long = (offset: number): number => view.getUint32(at + offset, true);
    const nameAt = at + DIRECTORY_ROW.bytes;
    if (nameAt > rows.length || long(0) !== DIRECTORY_ROW.mark) throw damaged(file);

    // Some Windows tools write backslashes.
    const name = strFromU8(rows.subarray(nameAt, nameAt + short(28))).replaceAll('\\', '/');
    if (/^(\/|[a-z]:)|\.\.\/|(^|\/)\.\.$/i.test(name))
      throw new Refusal('archive.unsafeName', { name: file.name, entry: excerpt(name) });
    const isEncrypted = (short(8) & 1) === 1;
    if (isEncrypted || ![STORED, DEFLATED].includes(short(10)))
      throw new Refusal('archive.repacked', { name: file.name });
    if (entries.has(name)) throw damaged(file);

    entries.set(name, {
      name,
      isDeflated: short(10) === DEFLATED,
      checksum: long(16),
      packedBytes: long(20),
      sizeBytes: long(24),
      headerAt: long(42),
    });
    at = nameAt + short(28) + short(30) + short(32);
  }
  const all = [...entries.values()];
  checkArchiveSize(
    file.name,
    sumOf(all, ({ sizeBytes }) => sizeBytes),
  );
  all.forEach(({ name, sizeBytes }) => checkFileSize({ name: excerpt(name), sizeBytes }));
  // Entries that overlap would make a small file take hours to read.
  if (sumOf(all, ({ packedBytes }) => packedBytes) > file.sizeBytes) throw damaged(file);
  return entries;
}

/** Null unless the stream is sound and unpacks to exactly `sizeBytes`. */
function inflated(packed: Uint8Array, sizeBytes: number): Uint8Array | null {
  const bytes = new Uint8Array(sizeBytes);
  let filled = 0;
  const stream = new Inflate((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += PIECE_BYTES)
      stream.push(packed.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= packed.length);
  } catch {
    return null;
  }
  return filled === sizeBytes ? bytes : null;
}

function checksumOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

export async function readEntry(file: SeekableFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = viewOf(await exactly(file, entry.headerAt, ENTRY_HEADER.bytes));
  if (header.getUint32(0, true) !== ENTRY_HEADER.mark) throw damaged(file);
  const start = entry.headerAt + ENTRY_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await exactly(file, start, entry.packedBytes);
  const bytes = entry.isDeflated ? inflated(packed, entry.sizeBytes) : packed;
  if (bytes?.length !== entry.sizeBytes || checksumOf(bytes) !== entry.checksum) throw damaged(file);
  return bytes;
}
