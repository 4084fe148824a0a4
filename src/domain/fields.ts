import { addDays, isDay } from './calendar/days';
import { LIMITS } from './limits';
import { isCurrency } from './money/currencies';
import { accepted, declined, type ProblemCode, type Reading } from './problems';
import type { Day, Instant, Method } from './records';
import { cleanText, isVisible, letters, longerThan, westernDigits } from './text';

export type Reader<T> = (text: string) => Reading<T>;

function requiredText(
  limit: number,
  missing: ProblemCode,
  isGiven: (text: string) => boolean = Boolean,
): Reader<string> {
  return (typed) => {
    const text = cleanText(typed);
    if (!isGiven(text)) return declined(missing);
    return longerThan(text, limit) ? declined('input.tooLong', { limit }) : accepted(text);
  };
}

function optionalText(limit: number): Reader<string | null> {
  return (typed) => {
    const text = cleanText(typed);
    return longerThan(text, limit) ? declined('input.tooLong', { limit }) : accepted(text || null);
  };
}

// Each field's rule, shared by forms, CSV, backups and AI drafts.
export const readId = requiredText(LIMITS.id, 'input.idMissing');
export const readTitle = requiredText(LIMITS.title, 'input.titleMissing', isVisible);
export const readCategoryName = requiredText(LIMITS.categoryName, 'input.categoryMissing', isVisible);
export const readCompany = optionalText(LIMITS.company);
export const readReference = optionalText(LIMITS.reference);
export const readNotes = optionalText(LIMITS.notes);
export const readIcon = optionalText(LIMITS.icon);

// Version 1 took names that show nothing, and what it stored must still open.
export const readStoredTitle = requiredText(LIMITS.title, 'input.titleMissing');
export const readStoredCategoryName = requiredText(LIMITS.categoryName, 'input.categoryMissing');

export function readWholeNumber(typed: string, least: number, most: number): Reading<number> {
  const digits = westernDigits(typed.trim().slice(0, 20));
  const value = /^\d{1,9}$/.test(digits) ? Number(digits) : NaN;
  return value >= least && value <= most ? accepted(value) : declined('input.wholeNumber', { least, most });
}

export function readInstant(text: string): Reading<Instant> {
  const time = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(time)) return declined('input.instantInvalid');
  return accepted(text.length === 24 && text.endsWith('Z') ? text : new Date(time).toISOString());
}

export function oneOf<T extends string>(values: readonly T[]): Reader<T> {
  return (text) =>
    values.includes(text as T) ? accepted(text as T) : declined('input.oneOf', { values: values.join(', ') });
}

export function readCurrency(typed: string): Reading<string> {
  const code = typed.trim().toUpperCase();
  return isCurrency(code) ? accepted(code) : declined('input.currencyUnknown');
}

export function readStoredDay(text: string): Reading<Day> {
  return isDay(text) ? accepted(text) : declined('input.dateInvalid');
}

export function readEnteredDay(text: string): Reading<Day> {
  return text > LIMITS.latestEntryDay ? declined('input.dateInvalid') : readStoredDay(text);
}

/** The limit on future dates applies only to a date that differs from the one stored. */
export function readPaymentDay(text: string, today: Day, stored?: Day): Reading<Day> {
  const day = readStoredDay(text);
  const tooLate = day.ok && text !== stored && text > today && text > addDays(today, 1);
  return tooLate ? declined('input.dateInFuture') : day;
}

function spellings<T extends string>(words: Record<T, string>): Map<string, T> {
  const entries = Object.entries(words) as [T, string][];
  return new Map(entries.flatMap(([value, list]) => list.split(' ').map((word) => [word, value] as const)));
}

const METHOD_WORDS = spellings<Exclude<Method, 'other'>>({
  cash: 'cash',
  card: 'card creditcard debitcard',
  bank_transfer: 'banktransfer transfer bank wire wiretransfer',
  direct_debit: 'directdebit autopay',
});

/** A cheque, or anything else that is not listed, is "other". */
export function methodOf(text: string): Method {
  return METHOD_WORDS.get(letters(text)) ?? 'other';
}
