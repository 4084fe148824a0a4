import { compareText, sumOf } from '../collections';
import type { Cents } from '../records';

/** What one category, company or method comes to, in one currency. */
export interface Part {
  key: string;
  amount: Cents;
}

export interface Share extends Part {
  percent: number;
}

export interface Breakdown {
  largest: Share[];
  /** All the others as one. */
  rest: { parts: number; amount: Cents; percent: number } | null;
}

/** Whole percents that add up to exactly 100: the points lost by rounding down go to the largest remainders. */
export function percentShares(amounts: readonly Cents[]): number[] {
  const whole = BigInt(sumOf(amounts, (amount) => amount));
  const shares = amounts.map((amount) => ({
    percent: Number((100n * BigInt(amount)) / whole),
    remainder: Number((100n * BigInt(amount)) % whole),
  }));
  const lost = 100 - sumOf(shares, ({ percent }) => percent);
  for (const share of [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, lost)) share.percent += 1;
  return shares.map(({ percent }) => percent);
}

export function averageOf(amounts: readonly Cents[]): Cents {
  return Math.round(sumOf(amounts, (amount) => amount) / amounts.length);
}

export function largestFirst(a: Part, b: Part): number {
  return b.amount - a.amount || compareText(a.key, b.key);
}

/** The parts on at most that many lines, whose shares add up to 100%. */
export function breakDown(parts: readonly Part[], lines: number): Breakdown {
  const sorted = [...parts].sort(largestFirst);
  const others = sorted.length > lines ? sorted.splice(lines - 1) : [];
  const amount = sumOf(others, (part) => part.amount);
  const percents = sorted.length > 0 ? percentShares([...sorted.map((part) => part.amount), amount]) : [];
  return {
    largest: sorted.map((part, index) => ({ key: part.key, amount: part.amount, percent: percents[index] ?? 0 })),
    rest: others.length > 0 ? { parts: others.length, amount, percent: percents.at(-1) ?? 0 } : null,
  };
}
