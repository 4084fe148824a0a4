import type { PassedAnswer } from '../../domain/series/passed';
import type { Layout } from './columns';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type MatchAnswer = 'update' | 'add';

/** Everything that the user can decide about an import, and what each decision is about. */
export interface Choice {
  /** A file. */
  encoding: string;
  layout: Layout;
  /** What three figures after a lone mark are, in a file. */
  threeFigures: 'thousands' | 'decimals';
  /** A file, or one of its columns. */
  dateOrder: DateOrder;
  /** The currencies that share a sign. */
  currency: string;
  /** A row: its cells as corrected. */
  cells: string[];
  match: MatchAnswer;
  alsoLater: boolean;
  /** The last row of a series. */
  goesOn: boolean;
  passed: PassedAnswer;
  /** Rows that equal a stored record without having its id. */
  addDuplicates: boolean;
  /** New bills whose day has passed, in sheets that say nothing about paying. */
  pastPaid: boolean;
}

export type ImportChoices = { [Kind in keyof Choice]?: Readonly<Partial<Record<string, Choice[Kind]>>> };

/** The key of an answer that holds wherever no other was given. */
export const FOR_ALL = '*';

export function chosen<Kind extends keyof Choice>(
  choices: ImportChoices,
  kind: Kind,
  key: string,
): Choice[Kind] | undefined {
  return choices[kind]?.[key] ?? choices[kind]?.[FOR_ALL];
}

export function withChoices(choices: ImportChoices, more: ImportChoices): ImportChoices {
  const kinds = Object.keys(more) as (keyof Choice)[];
  return { ...choices, ...Object.fromEntries(kinds.map((kind) => [kind, { ...choices[kind], ...more[kind] }])) };
}
