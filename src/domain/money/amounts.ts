import { compareText, groupBy } from '../collections';
import { LIMITS } from '../limits';
import { accepted, declined, type Reading } from '../problems';
import type { Cents } from '../records';
import { westernDigits } from '../text';
import { currenciesOfSign, hasThreeDecimals, isCurrency } from './currencies';

/** The mark that separates thousands in the locale or file; null when it is a space or unknown. */
export type GroupingMark = ',' | '.' | null;

export interface Money {
  currency: string;
  amount: Cents;
}

/** No amount is written longer than this, and the limit keeps every pattern below from meeting long text. */
const LONGEST_SPELLING = 64;

function plainSpelling(text: string): string {
  return (
    westernDigits(text)
      // Normalising would make 52 of "5²".
      .replace(/\p{No}/gu, '?')
      .normalize('NFKC')
      .replace(/[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[’\u066c]/g, "'")
      .replace(/\u066b/g, '.')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // A dash after a mark stands for no cents: "45.-", "45,-", "450/-", "45:-".
      .replace(/(\d[.,])--?(?!\d)/, (_, last: string) => `${last}00`)
      .replace(/(\d) ?(?:\/[-=]|:-)(?!\d)/, '$1')
      .trim()
  );
}

const PARTS = /^([^\d.,]*(?:[a-z]\.\s*)?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i;

/** Splits "€ 1.250,50" into its figures and the currency sign or code beside them, if any. */
export function splitAmount(typed: string): { figures: string; sign: string } | null {
  const text = typed.trim();
  if (text.length > LONGEST_SPELLING) return null;
  if (/^\d[\d.,]*$/.test(text)) return { figures: text, sign: '' };
  const plain = /^[\w$€£.,' ]*$/.test(text) ? text : plainSpelling(text);
  const [, before = '', figures = '', after = ''] = PARTS.exec(plain) ?? [];
  const signs = [before.trim(), after.trim()].filter(Boolean);
  const sign = signs.find((each) => isCurrency(each.toUpperCase())) ?? signs[0] ?? '';
  const meant = currenciesOfSign(sign);
  const agree = signs.every((each) => currenciesOfSign(each).some((code) => meant.includes(code)));
  return figures && agree ? { figures, sign } : null;
}

/** Whole digits, bare or in groups of three (or the Indian two) under one mark. */
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}|[1-9]\d?(?:,\d{2})+,\d{3})$/;

export interface AmountRules {
  /** The currency that the amount must be in. Without it, any sign or code is accepted. */
  currency?: string;
  allowZero?: boolean;
}

function whyUnreadable(text: string): Reading<never> {
  if (!text) return declined('input.amountMissing');
  const isNegative = text.length <= LONGEST_SPELLING && /^[^\d(-]*[-(]\D*\d|\d-$/.test(plainSpelling(text));
  return declined(isNegative ? 'input.amountNotPositive' : 'input.amountUnreadable');
}

/** The one reader of typed amounts. It never rounds, and never guesses between thousands and decimals. */
export function readAmount(
  text: string,
  grouping: GroupingMark,
  { currency, allowZero }: AmountRules = {},
): Reading<Cents> {
  // Most amounts in a file need none of the care below.
  const [, units, hundredths = ''] = /^([1-9]\d{0,6})(?:\.(\d\d?))?$/.exec(text) ?? [];
  if (units) return accepted(Number(units + hundredths.padEnd(2, '0')));

  const split = splitAmount(text);
  if (!split) return whyUnreadable(text.trim());
  const { figures, sign } = split;
  const meant = currenciesOfSign(sign);
  if (currency && sign && !meant.includes(currency)) return declined('input.amountCurrency', { sign, currency });

  const last = Math.max(figures.lastIndexOf('.'), figures.lastIndexOf(','));
  const mark = figures.charAt(last);
  let whole = figures;
  let fraction = '';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(figures)) {
    if (mark !== grouping || hasThreeDecimals(currency ?? meant[0]))
      return declined('input.amountAmbiguous', { typed: figures, whole: figures.replace(mark, '') });
  } else if (last >= 0 && figures.indexOf(mark) === last) {
    whole = figures.slice(0, last);
    fraction = figures.slice(last + 1);
  }
  if (!WHOLE.test(whole) || /\D/.test(fraction)) return declined('input.amountUnreadable');
  if (fraction.length > 2) return declined('input.amountDecimals');

  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (cents >= LIMITS.amountCents) return declined('input.amountTooLarge');
  if (cents === 0 && !allowZero) return declined('input.amountNotPositive');
  return accepted(cents);
}

/** "120.50": exact, ungrouped, and always read back as the same amount. */
export function decimalText(cents: Cents, decimalMark = '.'): string {
  const digits = String(cents).padStart(3, '0');
  return digits.slice(0, -2) + decimalMark + digits.slice(-2);
}

/** For JSON, which prints the shortest digits that identify a number: exactly these. */
export function majorUnits(cents: Cents): number {
  return Number(decimalText(cents));
}

/** A JSON number goes through its digits, never through arithmetic. Its point is never a thousands mark. */
export function readMajorUnits(value: number): Reading<Cents> {
  const digits = String(value);
  return /\.\d{3}/.test(digits) ? declined('input.amountDecimals') : readAmount(digits, null);
}

/** One total for each currency, in code order. Currencies are never added together. */
export function totalsByCurrency(items: readonly Money[]): Money[] {
  return [...groupBy(items, (item) => item.currency)]
    .map(([currency, group]) => ({ currency, amount: group.reduce((sum, item) => sum + item.amount, 0) }))
    .sort((a, b) => compareText(a.currency, b.currency));
}

/** The nearest whole percent, except that only none is 0 and only all is 100. */
export function percentOf(part: number, whole: number): number {
  if (part <= 0) return 0;
  if (part >= whole) return 100;
  const nearest = Number((200n * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
  return Math.min(99, Math.max(1, nearest));
}
