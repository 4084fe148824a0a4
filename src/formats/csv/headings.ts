import { currenciesOfSign, isCurrency } from '../../domain/money/currencies';
import { periodNamedIn } from './recurrence';
import { keysOf, LANGUAGES, lazily, LONGEST_PHRASE, wordKey, wordsIn, wordTest } from './words';
import type { Heading, Language, List } from './words/language';

export interface HeadingSense {
  heading: Heading;
  /** Lower is better. */
  rank: number;
  /** The whole heading is a listed phrase, not just a part of it. */
  isWhole: boolean;
  language: Language;
}

const isUnrelated = wordTest(({ unrelated }) => unrelated);

const senses = lazily(() => {
  const all = LANGUAGES.flatMap((language) =>
    (Object.entries(language.headings) as [Heading, List][]).flatMap(([heading, list]) =>
      keysOf(list).map((key, rank): [string, HeadingSense] => [key, { heading, rank, isWhole: true, language }]),
    ),
  );
  return new Map(all.reverse());
});

/** Codes that are also ordinary words count only in capitals. */
const WORDLIKE_CODES = /^(?:[Aa]ll|[Tt]op|[Tt]ry|[Cc]up|[Bb]ob|[Rr]on)$/;

/** The currency sign or code anywhere in a short text: "Amount (in EUR)", "Cost (€/month)", "priceUsd". */
export function signWithin(heading: string): string | undefined {
  const text = heading.slice(0, LONGEST_PHRASE).normalize('NFKC');
  const pieces = text.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[\s()[\]/_,:-]+/);
  const isSign = (piece: string): boolean =>
    isCurrency(piece.toUpperCase()) ? !WORDLIKE_CODES.test(piece) : currenciesOfSign(piece).length > 0;
  const signs = pieces.filter(isSign);
  return signs.find((sign) => isCurrency(sign.toUpperCase())) ?? signs[0] ?? [...text.replace(/\w/g, '')].find(isSign);
}

/** Listed phrases inside a heading, the last and longest first: "Subscription Due Date" is about its due date. */
function phrasesIn(words: readonly string[]): HeadingSense[] {
  const found: HeadingSense[] = [];
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = Math.max(end - 3, 0); start < end; start += 1) {
      const sense = senses().get(words.slice(start, end).join(''));
      if (!sense) continue;
      found.push(sense);
      end = start + 1;
    }
  }
  return found;
}

/** German, Dutch, Japanese and Chinese join words without a space, and the last one says what it is. */
function endingOf(key: string): HeadingSense[] {
  const shortest = /^[a-z]/.test(key) ? 5 : 2;
  for (let start = 1; start <= key.length - shortest; start += 1) {
    const sense = senses().get(key.slice(start));
    if (sense) return isUnrelated(key.slice(0, start)) ? [] : [sense];
  }
  return [];
}

/** What a heading may say about its column, the likeliest first. */
export function sensesOf(heading: string): HeadingSense[] {
  const text = heading.slice(0, LONGEST_PHRASE);
  const sign = signWithin(text);
  const words = wordsIn(text.replace(/(?!^)[([（].*/s, '')).filter((word) => word !== sign?.toLowerCase());
  const whole = senses().get(wordKey(text)) ?? senses().get(words.join(''));
  if (whole) return [whole];
  if (words.some(isUnrelated)) return [];
  const isPerPeriod = periodNamedIn(text) !== undefined;
  const parts = words.length > 1 ? phrasesIn(words) : endingOf(words[0] ?? '');
  const ofMoney = sign || isPerPeriod ? senses().get('sum') : undefined;
  return [...parts, ...(ofMoney ? [ofMoney] : [])].map((sense) => ({ ...sense, isWhole: false }));
}

const ESSENTIALS: Heading[][] = [
  ['title', 'description', 'company', 'category', 'account', 'billId'],
  ['amount', 'sum', 'amountPaid'],
  ['dueDate', 'date', 'paymentDate', 'startDate', 'expiry', 'paidOn', 'lastPaid'],
];

/** How many of a name, an amount and a date these cells are the headings of. */
export function essentialsNamed(cells: readonly string[]): number {
  const named = cells.map((cell) => sensesOf(cell).map(({ heading }) => heading));
  const count = ESSENTIALS.filter((group) => named.flat().some((heading) => group.includes(heading))).length;
  return Math.min(count, named.filter((headings) => headings.length > 0).length);
}
