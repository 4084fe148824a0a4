import type { MessageKey } from '../i18n/messages';

/** Each code is the key of its message, so a code without a wording does not compile. */
export type ProblemCode = MessageKey;

/** Amounts, days and inner problems stay values until a screen words them. */
export type ProblemParam = string | number | { amount: number; currency: string } | { day: string } | Problem;

export interface Problem {
  code: ProblemCode;
  params?: Record<string, ProblemParam>;
}

export function problem(code: ProblemCode, params?: Problem['params']): Problem {
  return params ? { code, params } : { code };
}

/** An action that the app declines. Nothing was changed. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly problem: Problem;

  constructor(cause: ProblemCode | Problem, params?: Problem['params']) {
    const given = typeof cause === 'string' ? problem(cause, params) : cause;
    super(given.code);
    this.problem = given;
  }
}

/** The result of reading typed text: its value, or why it has none. */
export type Reading<T> = { ok: true; value: T } | { ok: false; problem: Problem };

export function accepted<T>(value: T): Reading<T> {
  return { ok: true, value };
}

export function declined(code: ProblemCode, params?: Problem['params']): Reading<never> {
  return { ok: false, problem: problem(code, params) };
}
