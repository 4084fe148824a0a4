import { differs, pick } from '../collections';
import { Refusal } from '../problems';
import type { Bill } from '../records';

const FIGURES = ['amount', 'paidAmount', 'currency', 'dueDate'] as const;

export type ShownFigures = Pick<Bill, (typeof FIGURES)[number]>;

/** A form saves the figures that it shows, so it must show the new ones before it saves over a change. */
export function requireAsShown(bill: Bill, shown: ShownFigures | undefined): void {
  if (shown && differs<ShownFigures>(bill, pick(shown, FIGURES)))
    throw new Refusal('rules.figuresChanged', { title: bill.title });
}
