// zod's v3 build is a fraction of the size of its default one, and Metro does not shake trees.
import { z } from 'zod/v3';
import type { Reader } from './fields';
import { LIMITS } from './limits';
import { problem, type Problem, type Reading } from './problems';

/** A reader as a zod schema, whose issue carries the problem. */
export function field<T>(read: Reader<T>): z.ZodType<T, z.ZodTypeDef, string> {
  return readWith(z.string(), read);
}

export function readWith<In, T>(raw: z.ZodType<In>, read: (value: In) => Reading<T>): z.ZodType<T, z.ZodTypeDef, In> {
  return raw.transform((value, context) => {
    const reading = read(value);
    if (reading.ok) return reading.value;
    context.addIssue({ code: 'custom', params: reading.problem });
    return z.NEVER;
  });
}

/** For a form in which one field's rule depends on another's value, as an amount's does on the currency. */
export function dependingOn<Values, Checked>(
  build: (typed: Values) => z.ZodType<Checked, z.ZodTypeDef, unknown>,
): z.ZodType<Checked, z.ZodTypeDef, Values> {
  return z.custom<Values>().transform((typed, context) => {
    const result = build(typed).safeParse(typed);
    if (result.success) return result.data;
    for (const issue of result.error.issues)
      context.addIssue({ code: 'custom', path: issue.path, params: problemOfIssue(issue) });
    return z.NEVER;
  });
}

export function problemOfIssue(issue: z.ZodIssueOptionalMessage): Problem {
  return issue.code === 'custom' && issue.params ? (issue.params as Problem) : problem('input.invalid');
}

export const offsetsField = z
  .array(z.number().int().min(0).max(LIMITS.reminderOffsetDays))
  .transform((days) => [...new Set(days)].sort((a, b) => a - b));
