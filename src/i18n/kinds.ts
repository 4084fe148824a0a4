import { kindGuesser, type BillKind } from '../domain/bill/kinds';
import { currentLanguage, t } from './t';

const guessers = new Map<string, ReturnType<typeof kindGuesser>>();

/** What a title suggests, by the words of the language in use. Nothing leaves the device for it. */
export function guessKind(title: string): BillKind | undefined {
  const guess = guessers.get(currentLanguage()) ?? kindGuesser((name) => t(`billForm.words.${name}`));
  guessers.set(currentLanguage(), guess);
  return guess(title);
}
