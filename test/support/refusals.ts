import { expect } from 'vitest';
import { Refusal } from '../../src/domain/problems';
import { describeProblem } from '../../src/i18n/problems';

function thrownBy(work) {
  try {
    return work();
  } catch (error) {
    return error;
  }
}

expect.extend({
  /** Takes an error, or a function that throws one, and matches the words that the user would read. */
  toRefuse(received, words) {
    const error = typeof received === 'function' ? thrownBy(received) : received;
    const said = error instanceof Refusal ? describeProblem(error.problem) : undefined;
    const pass = said !== undefined && (typeof words === 'string' ? said.includes(words) : words.test(said));
    return { pass, message: () => `Expected a refusal with ${words}, and got: ${said ?? error?.stack ?? error}` };
  },
});
