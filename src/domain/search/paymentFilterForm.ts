import { z } from 'zod/v3';
import type { DayRange } from '../calendar/days';
import { readEnteredDay } from '../fields';
import { problem } from '../problems';
import { METHODS, type Day } from '../records';
import { isSameRange, USUAL_RANGES, usualRanges, type PaymentFilter } from './paymentFilter';

export const PERIODS = [...USUAL_RANGES, 'custom'] as const;

/** The days count only when the period is custom. */
interface TypedPeriod extends DayRange {
  period: (typeof PERIODS)[number];
}

/** A payment filter as typed. An empty choice selects everything. */
export type PaymentFilterValues = TypedPeriod & Record<'categoryId' | 'company' | 'method', string>;

export function typedRange({ period, from, to }: TypedPeriod, today: Day): DayRange {
  return period === 'custom' ? { from, to } : usualRanges(today)[period];
}

export function paymentFilterValues(filter: PaymentFilter, today: Day): PaymentFilterValues {
  const { categoryId = '', company = '', method = '' } = filter;
  const usual = usualRanges(today);
  const period = USUAL_RANGES.find((name) => isSameRange(usual[name], filter)) ?? 'custom';
  const { from, to } = period === 'allTime' ? usual.twelveMonths : filter;
  return { period, from, to, categoryId, company, method };
}

function checkDays(typed: TypedPeriod, context: z.RefinementCtx): void {
  if (typed.period !== 'custom') return;
  for (const name of ['from', 'to'] as const) {
    const reading = readEnteredDay(typed[name]);
    if (!reading.ok) return context.addIssue({ code: 'custom', path: [name], params: reading.problem });
  }
  if (typed.to < typed.from)
    context.addIssue({ code: 'custom', path: ['to'], params: problem('paymentList.endsEarly') });
}

export function paymentFilterSchema(today: Day): z.ZodType<PaymentFilter, z.ZodTypeDef, PaymentFilterValues> {
  const text = z.string();
  return z
    .object({ period: z.enum(PERIODS), from: text, to: text, categoryId: text, company: text, method: text })
    .superRefine(checkDays)
    .transform((typed) => ({
      ...typedRange(typed, today),
      categoryId: typed.categoryId || undefined,
      company: typed.company || undefined,
      method: METHODS.find((method) => method === typed.method),
    }));
}
