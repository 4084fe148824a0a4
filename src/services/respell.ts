import { allTextsChanged, textsChangedAfter, watchSearchTexts } from '../data/searchTexts';
import { sumOf } from '../domain/collections';
import type { SearchTerm } from '../domain/search/filters';
import { isForgiven } from '../domain/search/spelling';
import { Vocabulary } from '../domain/search/vocabulary';
import type { Ports } from './ports';

/** Each slice is a read of its own, so a keystroke never waits for more than one. */
const SLICE = { letters: 150_000, leastBills: 30, mostBills: 1000 };

interface Learnt {
  vocabulary: Vocabulary;
  /** How far the log of changed texts has been read. */
  entry: number;
}

const learning = new WeakMap<Ports['db'], Promise<Learnt>>();

async function learnChanges({ db }: Ports, known?: Learnt): Promise<Learnt> {
  const isOfUse = known !== undefined && !(await db.read((sql) => allTextsChanged(sql, known.entry)));
  if (!isOfUse) await db.read(watchSearchTexts);
  let { vocabulary, entry } = isOfUse ? known : { vocabulary: new Vocabulary(), entry: 0 };
  for (let limit = SLICE.leastBills; ;) {
    const { texts, lastEntry } = await db.read((sql) => textsChangedAfter(sql, entry, limit));
    if (lastEntry === null) break;
    vocabulary.learn(texts);
    entry = lastEntry;
    const fitting = Math.ceil((SLICE.letters * texts.length) / sumOf(texts, ([, text]) => text.length + 1));
    limit = Math.min(fitting, 2 * limit, SLICE.mostBills);
  }
  vocabulary.settle();
  return { vocabulary, entry };
}

/** Reads the words of the bills that changed since the last call. The first call reads them all. */
export async function learnWords(ports: Ports): Promise<Vocabulary> {
  const earlier = learning.get(ports.db);
  // An earlier failure was its own caller's to report, and leaves nothing to build on.
  const latest = earlier
    ? earlier.then(
        (known) => learnChanges(ports, known),
        () => learnChanges(ports),
      )
    : learnChanges(ports);
  learning.set(ports.db, latest);
  return (await latest).vocabulary;
}

/** Widens a search that found nothing to near spellings. */
export async function respell(ports: Ports, words: readonly string[]): Promise<readonly SearchTerm[]> {
  if (!words.some(isForgiven)) return words;
  const vocabulary = await learnWords(ports);
  return words.map((word) => (isForgiven(word) ? { billIds: vocabulary.billsNear(word) } : word));
}
