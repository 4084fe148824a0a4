import { inMegabytes, LIMITS } from '../domain/limits';
import { Refusal } from '../domain/problems';

/** A file that the user picked. Its size is known before any of it is read. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  bytes(): Promise<Uint8Array>;
}

/** A picked file that can be read a piece at a time. */
export interface SeekableFile extends PickedFile {
  slice(start: number, end: number): Promise<Uint8Array>;
}

/** Awaited between the steps of long work, with how much is done. It rejects to stop the work. */
export type Pace = (fraction: number) => Promise<void>;

/** A file on its way out of the app. It is written in pieces, so that a large one is never whole in memory. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  write(append: (bytes: Uint8Array) => Promise<void>): Promise<void>;
}

export function outgoingFile(name: string, mimeType: string, content: string | Uint8Array): OutgoingFile {
  return {
    name,
    mimeType,
    write: async (append) => append(typeof content === 'string' ? new TextEncoder().encode(content) : content),
  };
}

export function checkFileSize({ name, sizeBytes }: Pick<PickedFile, 'name' | 'sizeBytes'>): void {
  if (sizeBytes > LIMITS.fileBytes) throw new Refusal('files.tooLarge', { name, limit: inMegabytes(LIMITS.fileBytes) });
}

export function checkRowCount(name: string, rows: number): void {
  if (rows > LIMITS.fileRows) throw new Refusal('files.tooManyRows', { name, limit: LIMITS.fileRows });
}
