import Fuse from 'fuse.js/basic';

/** Figures and punctuation end a word, so neither is ever guessed at. */
const BETWEEN_WORDS = /[^a-z\u00c0-\u1fff\u3040-\ufdff]+/;

const SHORTEST_FORGIVEN = 4;
/** From this length a word may also be part of a longer one. Any shorter, "rent" would find "Dentist". */
const SHORTEST_INSIDE = 6;
/** Fuse would split a longer one, and forgive a letter in each piece. */
const LONGEST_FORGIVEN = 32;

export function isForgiven(word: string): boolean {
  return word.length >= SHORTEST_FORGIVEN && word.length <= LONGEST_FORGIVEN && !BETWEEN_WORDS.test(word);
}

/** The words of a search text that a forgiven one could stand for. */
export function wordsOf(text: string): string[] {
  return text.split(BETWEEN_WORDS).filter((word) => word.length >= SHORTEST_FORGIVEN - 1);
}

/** Calls back with each word that holds `piece`, spaces on both sides included, and with where it starts. */
function eachHolding(lexicon: string, piece: string, found: (place: number, word: string) => void): void {
  let at = lexicon.indexOf(piece);
  while (at >= 0) {
    const place = lexicon.lastIndexOf(' ', at);
    const end = lexicon.indexOf(' ', at + 1);
    found(place, lexicon.slice(place, end + 1));
    at = lexicon.indexOf(piece, end);
  }
}

function lettersLacking(word: string, typed: string): number {
  let lacking = 0;
  for (const letter of typed) if (!word.includes(letter)) lacking += 1;
  return lacking;
}

/**
 * Finds the words that hold `typed`, or are one wrong, missing, extra or swapped letter away from it.
 * `lexicon` has a space on both sides of each word, and a word is given as the place of the space before it.
 */
export function nearWords(lexicon: string, typed: string): Set<number> {
  const isWhole = typed.length < SHORTEST_INSIDE;
  const edged = (word: string): string => (isWhole ? ` ${word} ` : word);
  const places = new Set<number>();
  const accept = (place: number): void => void places.add(place);

  eachHolding(lexicon, typed, accept);
  // Fuse would count a swap as two mistakes.
  for (let at = 1; at < typed.length; at += 1) {
    const swapped = typed.slice(0, at - 1) + typed.charAt(at) + typed.charAt(at - 1) + typed.slice(at + 1);
    eachHolding(lexicon, edged(swapped), accept);
  }

  // One mistake leaves one half as it was, which rules out nearly every word before Fuse has to read it.
  const pattern = edged(typed);
  const middle = pattern.length >> 1;
  const candidates: { place: number; word: string }[] = [];
  for (const half of [pattern.slice(0, middle), pattern.slice(middle)]) {
    eachHolding(lexicon, half, (place, word) => {
      const fits = !isWhole || Math.abs(word.length - pattern.length) <= 1;
      if (fits && lettersLacking(word, typed) <= 1) candidates.push({ place, word });
    });
  }
  const fuse = new Fuse(
    candidates.map(({ word }) => word),
    { threshold: 1.5 / pattern.length, ignoreLocation: true, isCaseSensitive: true, shouldSort: false },
  );
  for (const { refIndex } of fuse.search(pattern)) accept(candidates[refIndex]?.place ?? -1);
  return places;
}
