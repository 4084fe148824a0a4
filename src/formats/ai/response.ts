import { z } from 'zod/v3';
import { AiFailure, type AiProblem } from './failure';

export interface HttpReply {
  status: number;
  body: string;
}

export function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const chunk = z.object({ type: z.string(), text: z.string().optional() });
const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      error: z.unknown(),
      message: z.object({ content: z.union([z.string(), z.array(chunk)]).nullish() }).optional(),
    }),
  ),
});
const embeddedError = z.object({ error: z.union([z.string(), z.object({ code: z.unknown() }).passthrough()]) });

const CUT_SHORT = ['length', 'model_length', 'content_filter', 'error'];

/** Error bodies come in many shapes, so their words are searched wherever they stand. */
function problemOf({ status, body }: HttpReply): AiProblem {
  const says = (pattern: RegExp): boolean => pattern.test(body.slice(0, 4000));
  if (status === 401 || ((status === 400 || status === 403) && says(/api[ _-]?key/i))) return 'keyRejected';
  if (status === 402 || says(/insufficient[ _](quota|balance|credits)|credit balance/i)) return 'noCredit';
  if (status === 429) return 'rateLimited';
  if (status === 408 || status === 504) return 'timeout';
  if (status >= 498) return 'serverError';
  if (status === 403) return 'forbidden';
  const unknownModel =
    /model_not_found|(invalid|unknown|valid) model|model.{0,100}(not (found|exist)|decommissioned)|unexpected endpoint/i;
  return status === 404 || status === 405 || status < 400 || says(unknownModel) ? 'notFound' : 'badRequest';
}

function embeddedProblem(holder: unknown, body: string): AiProblem | null {
  const error = embeddedError.safeParse(holder).data?.error;
  if (error === undefined) return null;
  const code = typeof error === 'string' ? undefined : error.code;
  return problemOf({ status: typeof code === 'number' && code >= 400 ? code : 400, body });
}

/** The model's words; null when it refused, said nothing or was cut short. Throws when the call itself failed. */
export function answerOf(reply: HttpReply): string | null {
  if (reply.status < 200 || reply.status > 299) throw new AiFailure(problemOf(reply));
  const json = parseJsonOrNull(reply.body);
  const choice = completion.safeParse(json).data?.choices[0];
  const problem = embeddedProblem(json, reply.body) ?? embeddedProblem(choice, reply.body);
  if (problem || !choice) throw new AiFailure(problem ?? 'notChat');

  const content = choice.message?.content ?? '';
  const text =
    typeof content === 'string'
      ? content
      : content.map((part) => (part.type === 'text' ? (part.text ?? '') : '')).join('');
  return CUT_SHORT.includes(choice.finish_reason ?? '') || !text.trim() ? null : text;
}
