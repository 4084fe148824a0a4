import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { problem, Refusal } from '../../domain/problems';
import { excerpt } from '../../domain/text';
import { Asked, type OptionsQuestion } from './questions';

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

/** Zip (.xlsx, .ods, .numbers) and the older .xls. */
const WORKBOOK_STARTS = ['80,75,3,4', '208,207,17,224'];
const ONE_BYTE_ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
] as const;
const TWO_BYTE_ENCODINGS = ['utf-16le', 'utf-16be'] as const;
const CONTROL_CHARACTERS = /[\x01-\x08\x0e-\x19]/;

/** A replacement character can also be one that was typed, and the app's own export must read back. */
function isValidIn(encoding: string, bytes: Uint8Array): boolean {
  try {
    return Boolean(new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes));
  } catch {
    return false;
  }
}

/** Shows the first words that are not plain ASCII as each encoding would read them. */
function encodingQuestion({ name, bytes }: CsvFile, key: string): OptionsQuestion {
  const isTwoByte = bytes.subarray(0, 200).filter((byte) => byte === 0).length > 3;
  const first = isTwoByte ? 0 : bytes.findIndex((byte) => byte > 127);
  const around = bytes.subarray(Math.max(first - 20, 0), first + 2000);
  const options = (isTwoByte ? TWO_BYTE_ENCODINGS : ONE_BYTE_ENCODINGS).map((value) => {
    const words = legacyHookDecode(around, value).split(/[ \t\r\n,;|"]/);
    const telling = new Set(words.filter((word) => isTwoByte || /[^ -~]/.test(word)));
    const sample = excerpt([...telling].slice(0, 3).join(', '));
    return { value, label: problem('csv.encodingOption', { sample, encoding: problem(`csv.encodings.${value}`) }) };
  });
  return { kind: 'encoding', key, text: problem('csv.encodingQuestion', { name }), options };
}

/** The file's text, or the question of its encoding, or a refusal that says what it is instead. */
export function textOf(file: CsvFile, key: string, encoding = 'utf-8'): string {
  const { name, bytes } = file;
  if (WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join())) throw new Refusal('csv.workbook', { name });
  const text = legacyHookDecode(bytes, encoding);
  const start = text.slice(0, 200);
  if (start.slice(0, 2).includes('\0') || (text.includes('\ufffd') && !isValidIn(encoding, bytes))) {
    if (getBOMEncoding(bytes) || CONTROL_CHARACTERS.test(start)) throw new Refusal('csv.notText', { name });
    throw new Asked(encodingQuestion(file, key));
  }
  if (/^\s*\[?\s*\{\s*"/.test(start)) throw new Refusal('csv.isJson', { name });
  return text;
}
