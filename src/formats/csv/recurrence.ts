import type { Recurrence, Repeat } from '../../domain/records';
import { asRepeat, repeatOf } from '../../domain/series/repeat';
import { fold, letters } from '../../domain/text';
import { answerOf, anyOf, dictionary, lazily, LONGEST_PHRASE, wordKey, wordsIn, wordTest } from './words';

const namedRecurrence = dictionary(({ recurrences }) => recurrences);
export const unitOf = dictionary(({ units }) => units);
const numberOf = dictionary<string>(({ numbers }) => numbers);
const isEvery = wordTest(({ every }) => every);
const isLastDay = wordTest(({ lastDay }) => lastDay);

const patterns = lazily(() => {
  const every = anyOf((language) => language.every);
  // Only Japanese puts it last, and "paper" is not "p.a. per".
  const after = `(?![a-z])${every}?`;
  const monthly = anyOf(({ recurrences }) => recurrences.monthly);
  const around = `(?:${anyOf(({ aroundDay }) => aroundDay)}|${monthly}){0,5}`;
  const count = anyOf(({ numbers }) => Object.values(numbers).join());
  const unit = anyOf(({ units }) => Object.values(units).join());
  const named = anyOf(({ recurrences }) => Object.values(recurrences).join());
  return {
    named: new RegExp(`^(?:${every}{0,2}|${around})(${named})${after}$`),
    counted: new RegExp(`^${every}{0,2}(\\d{1,3}|${count})?(${unit})${after}$`),
    monthly: new RegExp(`^${monthly}`),
    aroundDay: new RegExp(`^${around}$`),
    betweenDays: new RegExp(`^${around}${anyOf(({ and }) => and)}${around}$`),
  };
});

/** The days in "24th", "the 1st and 15th of each month" or "month end". Empty for any other text. */
export function daysOfMonthIn(text: string): number[] {
  if (text.length > LONGEST_PHRASE) return [];
  if (isLastDay(text)) return [31];
  const [, before = '', first, between = '', second, after = ''] =
    /^([^\d$€£-]*)(\d\d?)(?:\.0+|(\D+)(\d\d?))?([^\d$€£%]*)$/.exec(fold(text)) ?? [];
  const { aroundDay, betweenDays } = patterns();
  if (!first || !aroundDay.test(letters(before)) || !aroundDay.test(letters(after))) return [];
  if (second && !betweenDays.test(letters(between.replace(/[&+、]|, /, 'and')))) return [];
  const days = second ? [Number(first), Number(second)] : [Number(first)];
  return days.every((day) => day >= 1 && day <= 31) ? days : [];
}

/**
 * A schedule in words: "fortnightly", "Every 3 Months", "vierteljährlich". Empty text is "none".
 * Null unless the whole text has exactly one meaning, which "1-2 months" and "bimonthly" have not.
 */
export function recurrenceIn(text: string): Recurrence | null {
  if (text.length > LONGEST_PHRASE) return null;
  const key = wordKey(text);
  if (!key || answerOf(key) === 'no') return 'none';
  const known = asRepeat(text) ?? namedRecurrence(patterns().named.exec(key)?.[1] ?? '');
  if (known) return known;

  const [first, second] = daysOfMonthIn(text);
  if (first && second) return repeatOf({ unit: 'twiceMonthly', first, second });
  if (first && patterns().monthly.test(key)) return 'monthly';

  // The key has no punctuation, so it would turn "1-2 months" into twelve and "2/month" into two.
  if (/\d\D+\d|\d\s*[/×+]|[.,<>]\d/.test(fold(text))) return null;
  const [, count = '1', word = ''] = patterns().counted.exec(key) ?? [];
  const unit = unitOf(word);
  return unit ? repeatOf({ unit, every: Number(numberOf(count) ?? count) }) : null;
}

/** The period that is named somewhere in a heading: "Monthly cost", "Cost (€/month)", "月額料金". */
export function periodNamedIn(heading: string): Repeat | undefined {
  const words = wordsIn(heading.replace('/', ' per '));
  return words
    .map((word, index) =>
      isEvery(word)
        ? recurrenceIn(words[index + 1] ?? '')
        : namedRecurrence(/^[a-z]/.test(word) ? word : word.slice(0, 2)),
    )
    .find((found): found is Repeat => Boolean(found) && found !== 'none');
}
