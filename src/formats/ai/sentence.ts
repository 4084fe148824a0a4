import { readAmount, type GroupingMark } from '../../domain/money/amounts';
import { currenciesOfSign } from '../../domain/money/currencies';
import type { Bill, Cents } from '../../domain/records';
import { fold, letters, westernDigits } from '../../domain/text';

// What the app can tell from the user's sentence by itself, to check the model against.
// The words are English, German and Spanish, without accents.

const DATES = /\d+(?:st|nd|rd|th)\b|\d+(?:[-/]\d+)+/gi;

/** Every run of digits that reads as an amount, leaving out dates such as "15th" or "3/4". */
export function figuresIn(text: string, grouping: GroupingMark): Cents[] {
  const plain = westernDigits(text).normalize('NFKC').replace(DATES, ' ');
  const runs = [
    ...(plain.match(/\d(?:[\d.,']*\d)?/g) ?? []),
    ...(plain.match(/\d{1,3}(?: \d{3})+(?:[.,]\d\d?)?/g) ?? []),
  ];
  return runs.flatMap((run) => {
    const reading = readAmount(run, grouping);
    return reading.ok ? [reading.value] : [];
  });
}

/** Numbers that can only be meant as a year: not the amount, and not part of a longer figure. */
export function yearsIn(text: string, amount: Cents | undefined): string[] {
  const numbers = text.match(/\d+(?:[.,]\d\d?(?!\d))?/g) ?? [];
  return numbers.filter((number) => /^20\d\d$/.test(number) && Number(number) * 100 !== amount);
}

const CURRENCY_WORDS: [RegExp, string][] = [
  [/^euros?$/, 'EUR'],
  [/^(dollars?|bucks?|dolar(es)?)$/, '$'],
  [/^(pounds?|quid|sterling|pfund|libras?)$/, '£'],
  [/^(francs?|franken|francos?)$/, 'CHF XAF XOF XPF CDF RWF BIF DJF GNF KMF'],
  [/^pesos?$/, 'MXN ARS CLP COP UYU DOP PHP CUP'],
  [/^(rupees?|rupien|rupias?)$/, 'Rs'],
  [/^kron[aeo][rn]?$/, 'kr CZK'],
  [/^yen(es)?$/, 'JPY'],
  [/^yuan$/, 'CNY'],
  [/^zlotys?$/, 'PLN'],
];

/** Codes and signs that are also everyday words, as in "20 top up". They count only in capitals. */
const ALSO_WORDS = /^(all|try|top|cup|pen|mad|gel|bob|mop|sos|rub|bam|cop|ron|fr|ft|r)$/i;

/** A currency's name counts anywhere, and its sign or code beside a figure. */
function currenciesOfWord(word: string, isBesideFigure: boolean): string[] {
  const signs = CURRENCY_WORDS.find(([pattern]) => pattern.test(fold(word)))?.[1];
  if (signs) return signs.split(' ').flatMap((sign) => currenciesOfSign(sign));
  return isBesideFigure && (word === word.toUpperCase() || !ALSO_WORDS.test(word)) ? currenciesOfSign(word) : [];
}

/** The first sign, code or name in the sentence that cannot stand for that currency, as typed. */
export function otherCurrencyIn(text: string, currency: string): string | undefined {
  const parts = text.match(/\d+|[^\d\s.,;:!?()]+/g) ?? [];
  const isFigure = (part = ''): boolean => /^\d/.test(part);
  return parts.find((part, index) => {
    const meant = currenciesOfWord(part, isFigure(parts[index - 1]) || isFigure(parts[index + 1]));
    return meant.length > 0 && !meant.includes(currency);
  });
}

const AUTOPAY =
  'auto[ -]?(?:pay|debit|draft|renew)|automati[csz]|direct[ -]debit|standing order|lastschrift|dauerauftrag|abgebucht|bankeinzug|domicilia';
const ASKS_FOR_AUTOPAY = new RegExp(AUTOPAY);
const DECLINES_AUTOPAY = new RegExp(
  `(?:\\b(?:no|not|non|never|without|dont|kein\\w*|nicht|ohne|sin)|n't)[ -](?:[a-z]+ ){0,3}(?:${AUTOPAY})|(?:${AUTOPAY})\\w*:? (?:is )?(?:off|no)\\b`,
);

export function asksForAutopay(text: string): boolean {
  const plain = fold(text);
  return ASKS_FOR_AUTOPAY.test(plain) && !DECLINES_AUTOPAY.test(plain);
}

const IN_FULL =
  /\b(in full|fully|paid off [a-z]+|paid the (rest|remainder|balance|whole)|komplett|vollstandig|por completo)\b/;
const DOUBT = /n't\b|\b(not|will|later|next|nicht|spater|no|luego)\b/;

/** Errs toward no, because a wrong yes would hide what is still owed. */
export function saysInFull(text: string): boolean {
  const plain = fold(text);
  return IN_FULL.test(plain) && !DOUBT.test(plain);
}

const FILLER = new Set('the and for bill paid pay payment due der die das und rechnung del los las factura'.split(' '));

/** The words of a sentence or a name that can tell one bill from another. */
export function namingWords(text: string): string[] {
  return text
    .split(/[\s,.;:/()'’]+/)
    .map(letters)
    .filter((word) => !FILLER.has(word) && !/^(\d*|[a-z]{1,2})$/.test(word));
}

/** Makes a function that scores how well the sentence names a bill by its title or company. Zero is not at all. */
export function namingScore(text: string): (bill: Pick<Bill, 'title' | 'company'>) => number {
  const typed = new Set(namingWords(text));
  function score(name: string): number {
    const words = namingWords(name);
    const found = words.filter((word) => typed.has(word)).length;
    return found && found + found / words.length;
  }
  return ({ title, company }) => Math.max(score(title), score(company ?? ''));
}
