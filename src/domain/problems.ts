/** An action that the app declines, with a message written for the user. Nothing was changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** The result of reading typed text: its value, or why it has none. */
export type Reading<T> = { ok: true; value: T } | { ok: false; problem: string };

export function accepted<T>(value: T): Reading<T> {
  return { ok: true, value };
}

export function declined(problem: string): Reading<never> {
  return { ok: false, problem };
}
