import { Refusal } from '../../domain/problems';

/** The call worked, but the model's answer is not whole. */
export type AnswerFlaw = 'empty' | 'filtered' | 'cutShort';

/** No HTTP reply could be had. */
export type ConnectionProblem =
  'offline' | 'serverStopped' | 'originRefused' | 'connectionLost' | 'timeout' | 'tooLarge' | 'cancelled';

/** What an HTTP reply can say went wrong. */
export type ProviderProblem =
  | 'keyRejected'
  | 'keyLimit'
  | 'keyNotAllowed'
  | 'workspaceMissing'
  | 'noCredit'
  | 'spendLimit'
  | 'quotaUsed'
  | 'rateLimited'
  | 'promptTooLong'
  | 'modelLoading'
  | 'noModelLoaded'
  | 'originRefused'
  | 'notFound'
  | 'forbidden'
  | 'badRequest'
  | 'providerTimeout'
  | 'serverError'
  | 'notChat';

export type AiProblem = AnswerFlaw | ConnectionProblem | ProviderProblem;

/** Carries the app's own words only. A provider's message can quote the key, so none is ever shown. */
export class AiFailure extends Refusal {
  constructor(readonly kind: AiProblem) {
    super(`ai.problems.${kind}`);
  }
}

const CURED_IN_SETTINGS: readonly AiProblem[] = [
  'keyRejected',
  'keyNotAllowed',
  'workspaceMissing',
  'notFound',
  'badRequest',
  'notChat',
  'serverStopped',
];

export function isCuredInSettings(error: unknown): boolean {
  return error instanceof AiFailure && CURED_IN_SETTINGS.includes(error.kind);
}

// Providers give one cause different statuses, and one status to different causes, so their words come first.
// The order matters: a spending limit can also be an "insufficient_quota", and many messages mention the key.
const CAUSES_IN_WORDS: [RegExp, ProviderProblem][] = [
  [/flagged|content_filter|location is not supported/i, 'forbidden'],
  [/anthropic-workspace-id/i, 'workspaceMissing'],
  [/key limit exceeded|key_spend_limit/i, 'keyLimit'],
  [/spend(ing)?[ _](limit|cap)|API usage limits|usage_limit|budget of .{0,20} exceeded/i, 'spendLimit'],
  [/insufficient[ _](quota|balance|credits)|credit[ _]balance/i, 'noCredit'],
  [/context[ _](size|length|window)|(prompt|input) is too long|request[ _]too[ _]large/i, 'promptTooLong'],
  [/input token count.{0,20} exceeds/i, 'promptTooLong'],
  [/no models loaded/i, 'noModelLoaded'],
];

const UNKNOWN_MODEL =
  /model_not_found|(invalid|unknown|valid) model|model.{0,100}(not (found|exist)|decommissioned)|unexpected endpoint/i;

/** Error bodies come in many shapes, so their words are searched wherever they stand. */
export function problemOf(status: number, body: string): ProviderProblem {
  const says = (pattern: RegExp): boolean => pattern.test(body.slice(0, 4000));
  if (status === 401) return says(/CORS requests are not allowed/i) ? 'originRefused' : 'keyRejected';
  const named = CAUSES_IN_WORDS.find(([pattern]) => says(pattern));
  if (named) return named[1];

  if (status === 402) return 'noCredit';
  if (status === 413) return 'promptTooLong';
  if (status === 429) {
    const lastsLong = says(/per[ _-]?(day|month)|daily/i) || (says(/quota/i) && !says(/per[ _-]?minute/i));
    return lastsLong ? 'quotaUsed' : 'rateLimited';
  }
  if (status === 408 || status === 504 || status === 524) return 'providerTimeout';
  if (status >= 498) return status === 503 && says(/loading/i) ? 'modelLoading' : 'serverError';
  // Ollama's answer to an origin or host name that it was not told to allow.
  if (status === 403 && body === '') return 'originRefused';
  if (status === 403 && says(/permission_error|(not have|no) (permission|access)/i)) return 'keyNotAllowed';
  if ((status === 400 || status === 403) && says(/api[ _-]?key/i)) return 'keyRejected';
  if (status === 403) return 'forbidden';
  return status === 404 || status === 405 || status < 400 || says(UNKNOWN_MODEL) ? 'notFound' : 'badRequest';
}
