import { inMegabytes, LIMITS } from '../domain/limits';
import { Refusal } from '../domain/problems';

/** A file that the user picked. Its size is known before any of it is read. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  bytes(): Promise<Uint8Array>;
}

export function checkFileSize({ name, sizeBytes }: Omit<PickedFile, 'bytes'>): void {
  if (sizeBytes > LIMITS.fileBytes) throw new Refusal('files.tooLarge', { name, limit: inMegabytes(LIMITS.fileBytes) });
}

export function checkRowCount(name: string, rows: number): void {
  if (rows > LIMITS.fileRows) throw new Refusal('files.tooManyRows', { name, limit: LIMITS.fileRows });
}

/** Null when the bytes are not UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
