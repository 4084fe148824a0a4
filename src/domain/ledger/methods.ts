import type { Bill, Method, Payment } from '../records';

/** The method last chosen in each series, by its id, and under null the one last chosen at all. */
export type LastMethods = ReadonlyMap<string | null, Method | null>;

type MethodGuess = Pick<Payment, 'method' | 'methodAssumed'>;

function ownMethod({ seriesId }: Bill, payments: readonly Payment[], last: LastMethods): Method | null {
  const chosen = payments.filter(({ methodAssumed }) => !methodAssumed);
  return chosen.at(-1)?.method ?? (seriesId === null ? null : last.get(seriesId)) ?? null;
}

/** The one last used for that bill or series, and failing that the one last used at all. */
export function usualMethod(bill: Bill, payments: readonly Payment[], last: LastMethods): MethodGuess {
  const own = ownMethod(bill, payments, last);
  return { method: own ?? last.get(null) ?? 'other', methodAssumed: own === null };
}

/** How some other bill was last paid, perhaps in cash, says nothing about an automatic payment. */
export function autopayMethod(bill: Bill, payments: readonly Payment[], last: LastMethods): MethodGuess {
  return { method: ownMethod(bill, payments, last) ?? 'direct_debit', methodAssumed: true };
}
