import { z } from 'zod/v3';
import { compareText, sumOf } from '../collections';
import { readEnteredDay, readWholeNumber } from '../fields';
import { LIMITS } from '../limits';
import { readAmount, type GroupingMark } from '../money/amounts';
import type { Problem } from '../problems';
import type { Bill, Cents, Instalment } from '../records';
import { dependingOn, field } from '../schemas';
import { readRepeat } from '../series/repeat';
import { scheduleFrom } from '../series/schedule';
import { coverParts, fitToTotal, planInstalments, type CoveredPart } from './instalments';

export const SPLITS = ['count', 'each'] as const;

/** A plan as typed. */
export interface PlanFormValues {
  split: (typeof SPLITS)[number];
  /** The number of parts, or the amount of each. Left empty, it keeps the plan that the bill has. */
  size: string;
  start: string;
  recurrence: string;
}

export function keepsPlan({ instalments }: Bill, size: string): boolean {
  return instalments.length > 0 && !size.trim();
}

export function planFormSchema(
  bill: Bill,
  grouping: GroupingMark,
): z.ZodType<Instalment[], z.ZodTypeDef, PlanFormValues> {
  return dependingOn((typed: PlanFormValues) => {
    if (keepsPlan(bill, typed.size)) return z.unknown().transform(() => bill.instalments);
    const byCount = typed.split === 'count';
    return z
      .object({
        size: field((text) =>
          byCount ? readWholeNumber(text, 2, LIMITS.instalments) : readAmount(text, grouping, bill),
        ),
        start: field(readEnteredDay),
        recurrence: field(readRepeat),
      })
      .transform(({ size, start, recurrence }, context) => {
        const plan = planInstalments(bill, byCount ? { count: size } : { each: size }, scheduleFrom(start, recurrence));
        if (plan.ok) return plan.value;
        context.addIssue({ code: 'custom', path: ['size'], params: plan.problem });
        return z.NEVER;
      });
  });
}

/** What was typed over one part. */
export interface PartEdit {
  amount?: string;
  day?: string;
}

export interface EditedPart extends CoveredPart {
  /** Its place in the plan before any edit. */
  index: number;
  /** Where what was typed cannot be read, the part keeps the value that it had. */
  amountProblem?: Problem;
  dayProblem?: Problem;
}

/** Changes the last free parts so that all add up to `total`. Where that would leave a gap, it changes none. */
function makeUp(total: Cents, parts: EditedPart[], isFree: (part: EditedPart) => boolean): EditedPart[] {
  const fixed = parts.filter((part) => !isFree(part));
  const rest = total - sumOf(fixed, ({ amount }) => amount);
  const fitted = [...fixed, ...fitToTotal(parts.filter(isFree), rest)];
  return rest >= 0 && fitted.every(({ index }) => index < fitted.length) ? fitted : parts;
}

/** Lays edits over a plan. The last open parts whose amounts were left alone make up the difference. */
export function editParts(
  plan: readonly Instalment[],
  edits: Readonly<Record<number, PartEdit>>,
  bill: Pick<Bill, 'amount' | 'paidAmount' | 'currency'>,
  grouping: GroupingMark,
): EditedPart[] {
  const typed = coverParts(plan, bill.paidAmount).map((part, index): EditedPart => {
    const edit = edits[index];
    const amount = edit?.amount === undefined ? undefined : readAmount(edit.amount, grouping, bill);
    const day = edit?.day === undefined ? undefined : readEnteredDay(edit.day);
    return {
      ...part,
      index,
      ...(amount && (amount.ok ? { amount: amount.value } : { amountProblem: amount.problem })),
      ...(day && (day.ok ? { day: day.value } : { dayProblem: day.problem })),
    };
  });
  const fitted = makeUp(
    bill.amount,
    typed,
    ({ index, remaining }) => remaining > 0 && edits[index]?.amount === undefined,
  );

  // Payments cover parts by date, but a row must not jump away while its date is being typed.
  const byDate = fitted.sort((a, b) => compareText(a.day, b.day) || a.index - b.index);
  const covered = coverParts(byDate, bill.paidAmount);
  return byDate.map((part, at) => ({ ...part, ...covered[at] })).sort((a, b) => a.index - b.index);
}
