import type { Recurrence } from '../records';
import { asciiWords } from '../text';

export const BILL_ICONS = [
  'home',
  'power',
  'flame',
  'water',
  'bins',
  'internet',
  'phone',
  'car',
  'shield',
  'card',
  'loan',
  'tooth',
  'health',
  'child',
  'school',
  'gym',
  'pet',
  'film',
  'tv',
  'music',
  'cloud',
  'news',
  'document',
] as const;

export type KindIcon = (typeof BILL_ICONS)[number];

export interface BillKind {
  icon: KindIcon;
  categoryId: string;
  recurrence?: Recurrence;
  amountVaries?: true;
}

/** Offered as chips when a bill is added. */
export const COMMON_BILLS = {
  rent: { icon: 'home', categoryId: 'rent', recurrence: 'monthly' },
  electricity: { icon: 'power', categoryId: 'utilities', recurrence: 'monthly', amountVaries: true },
  water: { icon: 'water', categoryId: 'utilities', recurrence: 'every 3 months' },
  internet: { icon: 'internet', categoryId: 'internet', recurrence: 'monthly' },
  phone: { icon: 'phone', categoryId: 'phone', recurrence: 'monthly' },
  gas: { icon: 'flame', categoryId: 'utilities', recurrence: 'monthly', amountVaries: true },
  creditCard: { icon: 'card', categoryId: 'other', recurrence: 'monthly', amountVaries: true },
  streaming: { icon: 'film', categoryId: 'subscriptions', recurrence: 'monthly' },
  carInsurance: { icon: 'car', categoryId: 'insurance', recurrence: 'every 6 months' },
  mortgage: { icon: 'home', categoryId: 'rent', recurrence: 'monthly' },
  carLoan: { icon: 'car', categoryId: 'other', recurrence: 'monthly' },
  gym: { icon: 'gym', categoryId: 'subscriptions', recurrence: 'monthly' },
  music: { icon: 'music', categoryId: 'subscriptions', recurrence: 'monthly' },
  daycare: { icon: 'child', categoryId: 'other', recurrence: 'weekly' },
  bins: { icon: 'bins', categoryId: 'utilities', recurrence: 'monthly' },
  cloud: { icon: 'cloud', categoryId: 'subscriptions', recurrence: 'yearly' },
  dentist: { icon: 'tooth', categoryId: 'medical', recurrence: 'none' },
} satisfies Record<string, BillKind>;

/** Each language has telltale words for each of these. */
const BILL_KINDS = {
  ...COMMON_BILLS,
  insurance: { icon: 'shield', categoryId: 'insurance' },
  doctor: { icon: 'health', categoryId: 'medical' },
  car: { icon: 'car', categoryId: 'other' },
  loan: { icon: 'loan', categoryId: 'other' },
  school: { icon: 'school', categoryId: 'other' },
  pet: { icon: 'pet', categoryId: 'other' },
  tv: { icon: 'tv', categoryId: 'subscriptions' },
  news: { icon: 'news', categoryId: 'subscriptions' },
} satisfies Record<string, BillKind>;

type KindName = keyof typeof BILL_KINDS;

const KIND_NAMES = Object.keys(BILL_KINDS) as KindName[];

/** The same in every language. */
const BRANDS: Partial<Record<KindName, string[]>> = {
  creditCard: ['visa', 'mastercard', 'amex'],
  streaming: ['netflix', 'disney', 'hulu', 'hbo', 'dazn', 'prime video', 'youtube'],
  music: ['spotify', 'deezer', 'apple music'],
  cloud: ['dropbox', 'onedrive'],
};

/** A word this long counts inside another too, as in a German compound. A shorter one, like "rent", must stand alone. */
const COMPOUND_LETTERS = 5;

function spaced(text: string): string {
  return asciiWords(text).join(' ');
}

/** Makes a guesser from each kind's comma-separated words. The longest word found in a title decides. */
export function kindGuesser(wordsOf: (name: KindName) => string): (title: string) => BillKind | undefined {
  const clues = KIND_NAMES.flatMap((name) =>
    [...wordsOf(name).split(','), ...(BRANDS[name] ?? [])].map((word) => ({
      word: spaced(word),
      kind: BILL_KINDS[name],
    })),
  )
    .sort((a, b) => b.word.length - a.word.length)
    .map(({ word, kind }) => ({ clue: word.length >= COMPOUND_LETTERS ? word : ` ${word} `, kind }));
  return (title) => {
    const text = ` ${spaced(title)} `;
    return clues.find(({ clue }) => text.includes(clue))?.kind;
  };
}
