import type { Money } from '../money/amounts';
import type { Cents, Day } from '../records';
import type { Passed } from '../series/passed';

/** What an action may have to ask the user before it can be stored. */
export type Question =
  /** This bill only, or This and later bills. */
  | { kind: 'scope'; title: string; dueDate: Day }
  /** The bill has payments, which would count in the new currency. */
  | { kind: 'currency'; paid: Money; currency: string }
  /** Later bills, their automatic payments, and skips would be removed. */
  | { kind: 'removal'; bills: number; payments: number; skips: number }
  /** Still owed, or Start from the next due date, which is `nextDay`. A new bill's `firstDay` goes with them. */
  | ({ kind: 'passed'; nextDay: Day; firstDay?: Day } & Passed)
  /** Dues on autopay are left in the past. They stay overdue unless they were paid. */
  | ({ kind: 'alreadyPaid' } & Passed)
  /** A payment is above the balance. `split` is how it would go toward later bills, or empty if there are none. */
  | { kind: 'surplus'; by: Money; split: { dueDate: Day; amount: Cents }[] };

export interface Answers {
  scope?: 'this' | 'later';
  currency?: true;
  removal?: true;
  passed?: 'owed' | 'next';
  alreadyPaid?: boolean;
  surplus?: 'overpay' | 'later';
}

/** Stops an action, with nothing stored, until it is run again with the answer. */
export class Unanswered extends Error {
  constructor(readonly question: Question) {
    super(question.kind);
  }
}
