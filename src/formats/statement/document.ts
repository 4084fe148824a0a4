import type { ProblemCode } from '../../domain/problems';
import type { Cents, Day } from '../../domain/records';

/** The language that a statement is written in. */
export interface Wording {
  language: string;
  say(key: ProblemCode, values?: Record<string, string | number>): string;
  money(cents: Cents, currency: string): string;
  /** Always with its year, since a statement is kept. */
  day(day: Day): string;
}

export interface Cell {
  text: string;
  /** In small type after the text. */
  notes?: string[];
}

export interface Row {
  /** A bill heads its payments, and a total closes the table. */
  kind: 'bill' | 'entry' | 'total';
  cells: (Cell | string)[];
}

export interface Table {
  title: string;
  columns: { label: string; holds: 'day' | 'text' | 'amount' }[];
  rows: Row[];
}

export interface Figure extends Cell {
  label: string;
}

/** Everything in one currency. */
export interface Account {
  currency: string;
  figures: Figure[];
  /** Worded only when asked for, since the screen shows just the figures. */
  tables(): Table[];
}

export interface ShownReceipt {
  caption: string;
  /** A JPEG in base64, or why there is none. */
  photo: { jpeg: string } | 'pdf' | 'unreadable';
}

/** A statement as plain text, before it is laid out. */
export interface Statement {
  title: string;
  details: string[];
  madeOn: Day;
  accounts: Account[];
  /** What the marks in it mean. */
  notes: string[];
  receipts: ShownReceipt[];
}
