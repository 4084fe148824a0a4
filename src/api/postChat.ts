import axios from 'axios';
import { CHAT_PATH } from '../formats/ai/endpoint';
import { AiFailure, type AiProblem } from '../formats/ai/failure';
import type { HttpReply } from '../formats/ai/response';
import { LIMITS } from '../domain/limits';
import type { AiRequest } from './aiClient';

const TIMEOUT_MS = 20_000;

function headersFor({ baseUrl, apiKey }: AiRequest): Record<string, string> {
  const headers = { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
  // Anthropic refuses browsers without this header; other providers would refuse it in their CORS check.
  const isAnthropic = baseUrl.startsWith('https://api.anthropic.com/');
  return isAnthropic ? { ...headers, 'anthropic-dangerous-direct-browser-access': 'true' } : headers;
}

/** The app's only network call. */
export async function postChat(request: AiRequest, signal: AbortSignal): Promise<HttpReply> {
  const controller = new AbortController();
  let problem: AiProblem = 'offline';
  function stop(reason: AiProblem): void {
    if (!controller.signal.aborted) problem = reason;
    controller.abort();
  }
  const cancel = (): void => controller.abort();
  if (signal.aborted) cancel();
  signal.addEventListener('abort', cancel);
  // Our own timer, because Android reports axios's timeout exactly like being offline.
  const timer = setTimeout(() => stop('timeout'), TIMEOUT_MS);

  try {
    const { status, data } = await axios.post<string>(request.baseUrl + CHAT_PATH, JSON.stringify(request.body), {
      headers: headersFor(request),
      signal: controller.signal,
      responseType: 'text',
      withCredentials: false,
      withXSRFToken: false,
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => {
        if (loaded > LIMITS.aiReplyBytes) stop('tooLarge');
      },
    });
    if (new TextEncoder().encode(data).length <= LIMITS.aiReplyBytes) return { status, body: data };
    problem = 'tooLarge';
  } catch {
    // axios's error holds the request's headers, and so the key. It goes no further.
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancel);
  }
  throw new AiFailure(problem);
}
