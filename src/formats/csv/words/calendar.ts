import { LANGUAGES, lazily, wordKey, wordsIn } from '.';

/** Each name with its shortenings down to three letters. One that fits two names, as "jui" does, fits neither. */
function byBeginning(lists: readonly (readonly string[] | undefined)[]): Map<string, number> {
  const numbers = new Map<string, number>();
  for (const names of lists) {
    names?.map(wordKey).forEach((name, index) => {
      for (let length = 3; length <= name.length; length += 1) {
        const start = name.slice(0, length);
        numbers.set(start, (numbers.get(start) ?? index + 1) === index + 1 ? index + 1 : 0);
      }
    });
  }
  return numbers;
}

const months = lazily(() =>
  byBeginning(
    LANGUAGES.flatMap(({ calendar, otherMonths = [] }) => [calendar.months, calendar.monthsShort, ...otherMonths]),
  ),
);
const weekdays = lazily(() => byBeginning(LANGUAGES.map(({ calendar }) => calendar.weekdays)));
/** "Mo", and each half of "segunda-feira". */
const weekdayWords = lazily(
  () =>
    new Set(
      LANGUAGES.flatMap(({ calendar: { weekdays = [], weekdaysMin = [] } }) => [...weekdays, ...weekdaysMin]).flatMap(
        wordsIn,
      ),
    ),
);

/** From 1 to 12 for a month's folded name, and 0 for any other word. */
export function monthNamed(word: string): number {
  return months().get(word) ?? 0;
}

export function isWeekday(word: string): boolean {
  return weekdays().has(word) || weekdayWords().has(word);
}
