import { searchableTexts } from '../data/billQueries';
import type { SearchWords } from '../domain/search/filters';
import { buildVocabulary, spellingsOf, type Vocabulary } from '../domain/search/spelling';
import { yieldToScreen, type Ports } from './ports';

const vocabularies = new WeakMap<Ports, { version: number; vocabulary: Vocabulary }>();

/** Widens a search that found nothing to near spellings. It works in slices, and stops once `signal` aborts. */
export async function respell(ports: Ports, words: SearchWords, signal: AbortSignal): Promise<SearchWords> {
  async function pause(): Promise<void> {
    await yieldToScreen();
    if (signal.aborted) throw new Error('The search has moved on');
  }

  const { version } = ports.changes;
  let known = vocabularies.get(ports);
  if (known?.version !== version) {
    known = { version, vocabulary: await buildVocabulary(await ports.db.read(searchableTexts), pause) };
    vocabularies.set(ports, known);
  }
  const widened: SearchWords = [];
  for (const [word = ''] of words) widened.push(await spellingsOf(word, known.vocabulary, pause));
  return widened;
}
