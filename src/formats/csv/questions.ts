import type { Money } from '../../domain/money/amounts';
import type { Problem } from '../../domain/problems';
import type { Day } from '../../domain/records';
import type { Passed } from '../../domain/series/passed';
import type { Column, Layout } from './columns';
import type { CsvTable } from './syntax';

export type ShownValue = string | number | boolean | Money | null;

/** What a row would change about a stored bill or payment. */
export interface Update {
  key: string;
  record: 'bill' | 'payment';
  /** Its bill's title, and its own day, as they are stored. */
  title: string;
  day: Day;
  changes: { column: Column; from: ShownValue; to: ShownValue }[];
}

export interface OptionsQuestion {
  kind: 'encoding' | 'dateOrder' | 'threeFigures' | 'currency';
  key: string;
  text: Problem;
  options: { value: string; label: Problem }[];
}

export interface LayoutQuestion {
  kind: 'layout';
  key: string;
  text: Problem;
  table: CsvTable;
  layout: Layout;
}

export interface PassedItem extends Passed {
  key: string;
  title: string;
}

/** Its answer goes among the choices, under its kind and key. */
export type ImportQuestion =
  | OptionsQuestion
  | LayoutQuestion
  | { kind: 'match'; text: Problem; items: Update[] }
  | { kind: 'passed'; text: Problem; items: PassedItem[] };

/** Stops the planning until it is run again with the answer. */
export class Asked extends Error {
  constructor(readonly question: ImportQuestion) {
    super(question.kind);
  }
}
