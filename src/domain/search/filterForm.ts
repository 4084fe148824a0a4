import { readAmount, type GroupingMark } from '../money/amounts';
import { problem, type Problem } from '../problems';
import type { Cents } from '../records';

export interface AmountRange {
  minAmount?: Cents;
  maxAmount?: Cents;
  minProblem?: Problem;
  maxProblem?: Problem;
}

/** Either end may be left empty. */
export function readAmountRange(minText: string, maxText: string, grouping: GroupingMark): AmountRange {
  const [min, max] = [minText, maxText].map((text) =>
    text.trim() ? readAmount(text, grouping, { allowZero: true }) : undefined,
  );
  const inverted = min?.ok && max?.ok && min.value > max.value;
  return {
    minAmount: min?.ok ? min.value : undefined,
    maxAmount: max?.ok ? max.value : undefined,
    minProblem: inverted ? problem('input.minAboveMax') : min?.ok === false ? min.problem : undefined,
    maxProblem: max?.ok === false ? max.problem : undefined,
  };
}
