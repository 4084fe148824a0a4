import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/problems';
import { checkFileSize, checkRowCount, decodeUtf8 } from '../files';

// About twice what a backup of the largest size holds. Parsed, each costs tens of bytes, however short its text.
const MOST_VALUES = 5_000_000;
const MOST_BRACKETS = 1_000_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_RECORD, CLOSE_RECORD] = [34, 92, 44, 91, 93, 123, 125];

/** One pass that builds nothing, because JSON.parse would run out of memory before any limit could be checked. */
function checkShape(bytes: Uint8Array, name: string): void {
  const outer: number[] = [];
  let [items, values, brackets] = [1, 0, 0];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at += 1; at < bytes.length && bytes[at] !== QUOTE; at += 1) if (bytes[at] === BACKSLASH) at += 1;
    } else if (byte === COMMA && outer.length > 0) {
      checkRowCount(name, (items += 1));
      if ((values += 1) > MOST_VALUES) throw new Refusal('backup.tooManyValues', { name, limit: MOST_VALUES });
    } else if (byte === OPEN_LIST || byte === OPEN_RECORD) {
      if (outer.push(items) > LIMITS.jsonDepth) throw new Refusal('backup.tooDeep', { name, limit: LIMITS.jsonDepth });
      if ((brackets += 1) > MOST_BRACKETS) throw new Refusal('backup.tooManyValues', { name, limit: MOST_BRACKETS });
      items = 1;
    } else if (byte === CLOSE_LIST || byte === CLOSE_RECORD) {
      items = outer.pop() ?? 1;
    }
  }
}

/** Parses a file that is within every limit. */
export function readJson(bytes: Uint8Array, name: string): unknown {
  checkFileSize({ name, sizeBytes: bytes.length });
  const text = decodeUtf8(bytes);
  if (text === null) throw new Refusal('backup.notText', { name });
  const start = text.trimStart().slice(0, 1000);
  if (!start) throw new Refusal('files.empty', { name });
  checkShape(bytes, name);
  try {
    return JSON.parse(text);
  } catch {
    if (start.startsWith('{')) throw new Refusal('backup.cutShort', { name });
    throw new Refusal(/[,;\t]/.test(start) ? 'backup.isCsv' : 'backup.notBackup', { name });
  }
}
