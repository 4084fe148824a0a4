import { splitAmount } from '../../domain/money/amounts';
import type { Repeat } from '../../domain/records';
import { recurrenceIn } from './recurrence';
import { isBlank, LONGEST_PHRASE, wordTest } from './words';

/** An amount cell taken apart. What its marks mean is for the whole column to say. */
export interface WrittenAmount {
  figures: string;
  sign: string;
  isNegative?: boolean;
  isEstimate?: boolean;
  /** From "9.99/month". */
  per?: Repeat;
}

const saysEstimate = wordTest(({ estimate }) => estimate);

/** Moves the decimal mark in the text, since a float would bring its own noise. */
function withoutExponent(text: string): string {
  const [, whole = '', mark = '.', fraction = '', exponent] =
    /^(\d)(?:([.,])(\d+))?e([+-]\d{1,3}|\d)$/i.exec(text) ?? [];
  const shift = Number(exponent);
  if (!(Math.abs(shift) <= 20)) return text;
  const digits = ('0'.repeat(Math.max(-shift, 0)) + whole + fraction).padEnd(shift + 1, '0');
  const units = Math.max(shift, 0) + 1;
  return digits.slice(0, units) + mark + digits.slice(units).padEnd(4, '0');
}

/** Drops padding zeros, and the hair by which a spreadsheet's arithmetic misses a whole cent. Real decimals stay. */
function withoutNoise(figures: string): string {
  const [, whole = '', mark = '', cents = '', rest = ''] =
    /^(.*)([.,])(\d\d)(00+|0{3,}\d+|9{3,}\d+)$/.exec(figures) ?? [];
  if (!rest) return figures;
  if (rest[0] === '0') return whole + mark + cents;
  const raised = String(Number(whole.replace(/\D/g, '') + cents) + 1).padStart(3, '0');
  return raised.slice(0, -2) + mark + raised.slice(-2);
}

function signed(text: string): WrittenAmount | null {
  const plain = splitAmount(withoutExponent(text.replace(/^\+/, '')));
  const unsigned = text.replace(/^([^\d(]*)\((.*)\)(\D*)$|^(\D*?)[-−–]|(\d ?)[-−]$/, '$1$2$3$4$5');
  const split = plain ?? splitAmount(withoutExponent(unsigned));
  return split && { figures: withoutNoise(split.figures), sign: split.sign, isNegative: !plain };
}

function periodic(text: string): WrittenAmount | null {
  const amount = signed(text);
  if (amount) return amount;
  for (const { index } of text.matchAll(/[/ ]/g)) {
    const before = signed(text.slice(0, index));
    const per = before && recurrenceIn(text.slice(index));
    if (per && per !== 'none') return { ...before, per };
  }
  return null;
}

export function writtenAmount(cell: string): WrittenAmount | null {
  if (/^\d{1,9}(?:\.\d\d?)?$/.test(cell)) return { figures: cell, sign: '' };
  const text = cell.trim();
  if (text.length > LONGEST_PHRASE) return null;
  // "~45", "about 45" and "Varies (~$45.00)".
  const [, word = '', tilde, rest = ''] = /^([^\s\d(~≈$€£]*) ?\(?([~≈])? ?(.*?)\)?$/.exec(text) ?? [];
  if (word ? !saysEstimate(word) : !tilde) return periodic(text);
  const amount = periodic(rest);
  return amount && { ...amount, isEstimate: true };
}

export function isAmount(cell: string): boolean {
  return /^(?:\d{1,3}(?:[.,' ]\d{2,3})*[.,' ]\d{3}|\d*)(?:[.,]\d*)?$/.test(writtenAmount(cell)?.figures ?? '-');
}

/** Empty, or only a word such as "varies". */
export function isLeftOpen(cell: string): boolean {
  return isBlank(cell) || saysEstimate(cell);
}
