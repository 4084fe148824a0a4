import { Refusal } from '../../domain/problems';

export type AiProblem =
  | 'keyRejected'
  | 'timeout'
  | 'offline'
  | 'noCredit'
  | 'rateLimited'
  | 'notFound'
  | 'forbidden'
  | 'badRequest'
  | 'serverError'
  | 'notChat'
  | 'tooLarge';

/** Carries the app's own words only. A provider's message can quote the key, so none is ever shown. */
export class AiFailure extends Refusal {
  constructor(readonly kind: AiProblem) {
    super(`ai.problems.${kind}`);
  }
}
