import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/problems';
import { checkFileSize, checkRowCount } from '../files';

// About twice what a backup of the largest size holds. Parsed, each costs tens of bytes, however short its text.
const MOST_VALUES = 5_000_000;
const MOST_BRACKETS = 1_000_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_RECORD, CLOSE_RECORD] = [34, 92, 44, 91, 93, 123, 125];

function closingQuote(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at > 0; at = text.indexOf('"', at + 1)) {
    let escapes = 0;
    while (text.charCodeAt(at - escapes - 1) === BACKSLASH) escapes += 1;
    if (escapes % 2 === 0) return at;
  }
  return text.length;
}

/** One pass that builds nothing, because JSON.parse would run out of memory before any limit could be checked. */
function checkShape(text: string, name: string): void {
  const outer: number[] = [];
  let [items, values, brackets] = [1, 0, 0];
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      at = closingQuote(text, at);
    } else if (code === COMMA && outer.length > 0) {
      checkRowCount(name, (items += 1));
      if ((values += 1) > MOST_VALUES) throw new Refusal('backup.tooManyValues', { name, limit: MOST_VALUES });
    } else if (code === OPEN_LIST || code === OPEN_RECORD) {
      if (outer.push(items) > LIMITS.jsonDepth) throw new Refusal('backup.tooDeep', { name, limit: LIMITS.jsonDepth });
      if ((brackets += 1) > MOST_BRACKETS) throw new Refusal('backup.tooManyValues', { name, limit: MOST_BRACKETS });
      items = 1;
    } else if (code === CLOSE_LIST || code === CLOSE_RECORD) {
      items = outer.pop() ?? 1;
    }
  }
}

function textOf(bytes: Uint8Array, name: string): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('backup.notText', { name });
  }
}

/** Parses a file that is within every limit. */
export function readJson(bytes: Uint8Array, name: string): unknown {
  checkFileSize({ name, sizeBytes: bytes.length });
  const text = textOf(bytes, name);
  const start = text.trimStart().slice(0, 1000);
  if (!start) throw new Refusal('files.empty', { name });
  checkShape(text, name);
  try {
    return JSON.parse(text);
  } catch {
    if (start.startsWith('{')) throw new Refusal('backup.cutShort', { name });
    if (/"version"\s*:/.test(start)) throw new Refusal('backup.strayText', { name });
    throw new Refusal(/[,;\t]/.test(start) ? 'backup.isCsv' : 'backup.notBackup', { name });
  }
}
