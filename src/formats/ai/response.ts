import { z } from 'zod/v3';
import { AiFailure, problemOf, type AiProblem, type AnswerFlaw } from './failure';

export interface HttpReply {
  status: number;
  body: string;
}

/** The model's words without its reasoning, or why there are none to use. */
export type Answer = { text: string; flaw?: undefined } | { flaw: AnswerFlaw };

export function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const chunks = z
  .array(z.object({ type: z.string(), text: z.string().optional() }))
  .transform((parts) => parts.map(({ type, text = '' }) => (type === 'text' ? text : '')).join(''));
const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      error: z.unknown(),
      message: z.object({ content: z.union([z.string(), chunks]).nullish(), refusal: z.unknown() }).optional(),
    }),
  ),
});
const embeddedError = z.object({ error: z.union([z.string(), z.object({ code: z.unknown() }).passthrough()]) });

function embeddedProblem(holder: unknown): AiProblem | null {
  const error = embeddedError.safeParse(holder).data?.error;
  if (error === undefined) return null;
  const code = typeof error === 'string' ? undefined : error.code;
  return problemOf(typeof code === 'number' && code >= 400 ? code : 400, JSON.stringify(error));
}

const THOUGHT_START = /<(?:think(?:ing)?|thoughts?|reasoning)>|\[THINK\]/i;
const THOUGHT_END = /<\/(?:think(?:ing)?|thoughts?|reasoning)>|\[\/THINK\]/i;

/** Some servers leave out the opening tag. A thought that never ends is not an answer, whatever it tries out. */
function withoutThoughts(content: string): string {
  // In an answer that starts at once, a tag is part of a title.
  if (/^\s*(\{|```)/.test(content)) return content;
  return content.split(THOUGHT_END).pop()?.split(THOUGHT_START)[0] ?? '';
}

/** Throws when the call itself failed. */
export function answerOf({ status, body }: HttpReply): Answer {
  if (status < 200 || status > 299) throw new AiFailure(problemOf(status, body));
  const json = parseJsonOrNull(body);
  if (json === null && body.trimStart().startsWith('{')) throw new AiFailure('connectionLost');
  const choice = completion.safeParse(json).data?.choices[0];
  const problem = embeddedProblem(json) ?? embeddedProblem(choice);
  if (problem || !choice) throw new AiFailure(problem ?? 'notChat');

  const finish = choice.finish_reason ?? '';
  if (choice.message?.refusal || /^(content_filter|refusal)/.test(finish)) return { flaw: 'filtered' };
  if (/^(length|model_length|error|insufficient_system_resource)$/.test(finish)) return { flaw: 'cutShort' };
  const text = withoutThoughts(choice.message?.content ?? '').trim();
  return text ? { text } : { flaw: 'empty' };
}
