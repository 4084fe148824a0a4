import Fuse from 'fuse.js';
import { chunks } from '../collections';

const OPTIONS = { threshold: 0.2, ignoreLocation: true, isCaseSensitive: true, includeScore: true };
const WORDS_PER_SLICE = 400;
const TEXTS_PER_SLICE = 1000;
const MOST_SPELLINGS = 25;

/** The words of the household's bills, in slices small enough to search between two keystrokes. */
export type Vocabulary = Fuse<string>[];

/** Lets the app handle input between slices. */
type Pause = () => Promise<void>;

/** Searching distinct words, not bills, keeps the work small however long the history grows. */
export async function buildVocabulary(foldedTexts: readonly string[], pause: Pause): Promise<Vocabulary> {
  const words = new Set<string>();
  for (const slice of chunks(foldedTexts, TEXTS_PER_SLICE)) {
    for (const word of slice.join(' ').split(/[\s\d.,;:!?()/"#]+/)) if (word.length > 3) words.add(word);
    await pause();
  }
  return chunks([...words], WORDS_PER_SLICE).map((slice) => new Fuse(slice, OPTIONS));
}

/** The word itself, then the words that it may be a misspelling of. Figures are never guessed at. */
export async function spellingsOf(word: string, vocabulary: Vocabulary, pause: Pause): Promise<string[]> {
  if (word.length < 5 || word.length > 32 || /\d/.test(word)) return [word];
  const found: { item: string; score?: number }[] = [];
  for (const slice of vocabulary) {
    found.push(...slice.search(word));
    await pause();
  }
  found.sort((a, b) => (a.score ?? 0) - (b.score ?? 0));
  return [word, ...found.slice(0, MOST_SPELLINGS).map(({ item }) => item)];
}
