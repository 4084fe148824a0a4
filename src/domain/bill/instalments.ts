import { earlierOf, LAST_DAY } from '../calendar/days';
import { compareText, sumOf } from '../collections';
import { LIMITS } from '../limits';
import { accepted, declined, type Reading } from '../problems';
import type { Bill, Cents, Instalment, Schedule } from '../records';
import { datesFrom, daysUntil } from '../series/schedule';

export interface CoveredPart extends Instalment {
  remaining: Cents;
}

/** Payments cover parts in date order. */
export function coverParts(parts: readonly Instalment[], paidAmount: Cents): CoveredPart[] {
  let left = paidAmount;
  return parts.map(({ day, amount }) => {
    const covered = Math.min(amount, left);
    left -= covered;
    return { day, amount, remaining: amount - covered };
  });
}

export function inDateOrder(parts: readonly Instalment[]): Instalment[] {
  return parts.map(({ day, amount }) => ({ day, amount })).sort((a, b) => compareText(a.day, b.day));
}

export type PlanSize = { count: number } | { each: Cents };

/** Splits the balance into dated parts, the last taking the odd cents. What is paid already comes first. */
export function planInstalments(
  { paidAmount, remaining, lastPaidOn }: Pick<Bill, 'paidAmount' | 'remaining' | 'lastPaidOn'>,
  size: PlanSize,
  schedule: Schedule,
): Reading<Instalment[]> {
  const paid = paidAmount > 0 ? [{ day: earlierOf(lastPaidOn ?? LAST_DAY, schedule.anchor), amount: paidAmount }] : [];
  const count = 'count' in size ? size.count : Math.ceil(remaining / size.each);
  if (count + paid.length > LIMITS.instalments) return declined('rules.tooManyParts', { limit: LIMITS.instalments });
  if (!Number.isInteger(count) || count < 2) return declined('rules.tooFewParts');
  if (count > remaining) return declined('rules.partTooSmall');
  const each = 'each' in size ? size.each : (remaining - (remaining % count)) / count;
  const days = daysUntil(datesFrom(schedule), LIMITS.latestEntryDay, count);
  if (days.length < count) return declined('input.dateInvalid');
  return accepted([
    ...paid,
    ...days.map((day, index) => ({ day, amount: index < count - 1 ? each : remaining - each * index })),
  ]);
}

/** Parts as edited, or from a file. None at all means no plan. */
export function checkInstalments(
  parts: readonly Instalment[],
  { amount, currency }: Pick<Bill, 'amount' | 'currency'>,
): Reading<Instalment[]> {
  if (parts.length === 0) return accepted([]);
  if (parts.length > LIMITS.instalments) return declined('rules.tooManyParts', { limit: LIMITS.instalments });
  if (parts.some((part) => part.amount < 1)) return declined('rules.partTooSmall');
  const sum = sumOf(parts, (part) => part.amount);
  if (sum !== amount)
    return declined('rules.partsDiffer', { sum: { amount: sum, currency }, amount: { amount, currency } });
  return accepted(inDateOrder(parts));
}

/** Makes amounts add up to a new total by changing the last ones. Those that are no longer needed are left out. */
export function fitToTotal<T extends { amount: Cents }>(items: readonly T[], total: Cents): T[] {
  let left = total;
  return items.flatMap((item, index) => {
    const amount = index === items.length - 1 ? left : Math.min(item.amount, left);
    left -= amount;
    return amount > 0 ? [{ ...item, amount }] : [];
  });
}
