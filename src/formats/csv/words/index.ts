import { fold, letters } from '../../../domain/text';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import type { Language, List, RowStatus } from './language';
import { nl } from './nl';
import { pt } from './pt';
import { zh } from './zh';

/** Where two languages share a word, the earlier one's meaning holds. */
export const LANGUAGES: readonly Language[] = [en, de, es, fr, pt, it, nl, ja, zh];

/** No word or phrase that the import knows is longer. */
export const LONGEST_PHRASE = 80;

/** Equal for all spellings of one word. A mark such as ✓ stands for itself, and a lone dash for nothing. */
export function wordKey(text: string): string {
  const start = text.trim().slice(0, LONGEST_PHRASE);
  return letters(start).replace(/[\ud800-\udfff]/g, '') || start.replace(/[-–—\s\ufe0f]/g, '');
}

export function keysOf(list: List = ''): string[] {
  // German is also written with "ae" for "ä".
  const spelt = (word: string): string[] => [word, word.normalize('NFD').replace(/\u0308/g, 'e')];
  return [...new Set(list.split(',').flatMap(spelt).map(wordKey))].filter(Boolean);
}

/** Builds a table when it is first needed, so that none of them slows the app's start. */
export function lazily<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** Makes a function that gives a word's meaning in any of the languages. */
export function dictionary<Meaning extends string>(
  listsOf: (language: Language) => Partial<Record<Meaning, List>>,
): (text: string) => Meaning | undefined {
  const meanings = lazily(() => {
    const lists = LANGUAGES.flatMap((language) => Object.entries(listsOf(language)) as [Meaning, List][]);
    return new Map(lists.flatMap(([meaning, list]) => keysOf(list).map((key) => [key, meaning] as const)).reverse());
  });
  return (text) => (text ? meanings().get(wordKey(text)) : undefined);
}

export function wordTest(listOf: (language: Language) => List): (text: string) => boolean {
  const meaningOf = dictionary((language) => ({ listed: listOf(language) }));
  return (text) => meaningOf(text) !== undefined;
}

/** A pattern for the key of any listed word. */
export function anyOf(listOf: (language: Language) => List | undefined): string {
  const keys = new Set(LANGUAGES.flatMap((language) => keysOf(listOf(language))));
  return `(?:${[...keys].sort((a, b) => b.length - a.length).join('|')})`;
}

/** The words of a short text, folded. "nextDueDate" and "next_due_date" are three each. */
export function wordsIn(text: string): string[] {
  const spaced = text.slice(0, LONGEST_PHRASE).replace(/([a-z])([A-Z])/g, '$1 $2');
  return fold(spaced).match(/[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+/g) ?? [];
}

export const answerOf = dictionary(({ answers }) => answers);
const statusNamed = dictionary(({ statuses }) => statuses);
export const methodNamed = dictionary(({ methods }) => methods);
export const isAutomatic = wordTest(({ automatic }) => automatic);
export const isIncome = wordTest(({ income }) => income);
export const isTotal = wordTest(({ total }) => total);
export const isMoneyIn = wordTest(({ moneyIn = '' }) => moneyIn);
export const isMoneyOut = wordTest(({ moneyOut = '' }) => moneyOut);

/** Income, spending and one more, such as transfers. More letters than that are grades or groups. */
const MOST_INITIALS = 3;

export function incomeInitialAmong(cells: readonly string[]): string | undefined {
  const types = new Set([...new Set(cells)].map((cell) => cell.trim().toUpperCase()).filter(Boolean));
  const pairs = types.size > MOST_INITIALS ? [] : LANGUAGES.flatMap(({ initials = {} }) => Object.entries(initials));
  return pairs.find((pair) => pair.every((letter) => types.has(letter)))?.[0];
}

const saysBlank = wordTest(({ blank = '' }) => blank);

export function isBlank(cell: string): boolean {
  return !wordKey(cell) || saysBlank(cell);
}

/** A remark may follow the status, as in "Paid - for January", unless it casts doubt on it, as in "Paid (half)". */
export function statusOf(cell: string): RowStatus | undefined {
  const whole = statusNamed(cell);
  if (whole || cell.length > LONGEST_PHRASE) return whole;
  const [, start = '', remark = ''] = /^(.*?)(?: [-–] |[(:,])(.*)$/.exec(cell) ?? [];
  const status = statusNamed(start);
  const doubts = (word: string): boolean =>
    (statusNamed(word) ?? status) !== status ||
    (status === 'paid' && (/^(?:\d|not)/.test(word) || answerOf(word) === 'no'));
  return wordsIn(remark).some(doubts) ? undefined : status;
}
