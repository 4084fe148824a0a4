import { excerpt, westernDigits } from '../../domain/text';
import { WORD_COLUMNS, type Layout, type LEAVE_OUT, type WordColumn, type WordMeaning } from './columns';
import { sensesOf } from './headings';
import { periodNamedIn, recurrenceIn, unitOf } from './recurrence';
import type { CsvTable } from './syntax';
import { answerOf, isBlank, methodNamed, statusOf, wordsIn } from './words';

type Meaning<Column extends WordColumn> = WordMeaning[Column] | typeof LEAVE_OUT | undefined;

/** A column with more unknown words than this is hardly the right one. Rows with the rest are skipped. */
const MOST_WORDS_ASKED = 30;

const READERS: { [Column in WordColumn]: (heading: string) => (cell: string) => WordMeaning[Column] | undefined } = {
  recurrence(heading) {
    // Under "Cycle (months)", 3 is every 3 months. Under "Times per year" it is not.
    const unit = periodNamedIn(heading) ? undefined : wordsIn(heading).find(unitOf);
    return (cell) => recurrenceIn(unit && /^\s*[1-9]\d*\s*$/.test(cell) ? `${cell} ${unit}` : cell) ?? undefined;
  },
  status(heading) {
    // Under "Status", a yes may as well mean active.
    const asksIfPaid = !sensesOf(heading).some((sense) => sense.heading === 'status');
    return (cell) => {
      const answer = asksIfPaid ? answerOf(cell) : undefined;
      return answer ? (answer === 'yes' ? 'paid' : 'unpaid') : statusOf(cell);
    };
  },
  method: () => (cell) => (cell === 'other' ? cell : methodNamed(cell)),
};

/** Makes a function that says what a cell of this column means, by the app's words and then the user's. */
export function meaningsIn<Column extends WordColumn>(
  column: Column,
  heading: string,
  words: Layout['words'],
): (cell: string) => Meaning<Column> {
  const read = READERS[column](heading);
  const given = new Map(
    words.filter((word) => word.column === column).map(({ key, meaning }) => [key, meaning as Meaning<Column>]),
  );
  const seen = new Map<string, Meaning<Column>>();
  return (cell) => {
    if (!seen.has(cell)) seen.set(cell, read(cell) ?? given.get(unknownWordKey(cell)));
    return seen.get(cell);
  };
}

/** Unlike a known word's key, it keeps "1-2 months" apart from "1.2 months". */
export function unknownWordKey(cell: string): string {
  return excerpt(cell).toLowerCase();
}

export interface UnknownWord {
  column: WordColumn;
  key: string;
  typed: string;
}

/** The words that the app itself does not know, in the columns where words have a meaning. */
export function unknownWords({ rows }: CsvTable, { columns, hasHeader }: Omit<Layout, 'words'>): UnknownWord[] {
  const width = (hasHeader && rows[0]?.width) || Infinity;
  return WORD_COLUMNS.flatMap((column) => {
    const position = columns.indexOf(column);
    const heading = (hasHeader && rows[0]?.cells[position]) || '';
    const meaningOf = meaningsIn(column, heading, []);
    const unknown = new Map<string, UnknownWord>();
    for (const { cells } of position < 0 ? [] : rows) {
      const cell = cells[position] ?? '';
      if (meaningOf(cell) || isBlank(cell) || cell === heading) continue;
      // A row without a figure is a remark, and one with extra cells has shifted. Both are skipped anyway.
      if (cells.length > width || !cells.some((each) => /\d/.test(westernDigits(each)))) continue;
      const key = unknownWordKey(cell);
      if (unknown.set(key, { column, key, typed: excerpt(cell) }).size === MOST_WORDS_ASKED) break;
    }
    return [...unknown.values()];
  });
}

/** An unknown method is "other" until the user says otherwise. The rest must be answered. */
export function unansweredWords(unknown: readonly UnknownWord[], { words }: Layout): UnknownWord[] {
  return unknown.filter(
    ({ column, key }) => column !== 'method' && !words.some((word) => word.column === column && word.key === key),
  );
}
