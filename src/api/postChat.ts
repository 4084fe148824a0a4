import axios from 'axios';
import { LIMITS } from '../domain/limits';
import { CHAT_PATH } from '../formats/ai/endpoint';
import { AiFailure, type ConnectionProblem } from '../formats/ai/failure';
import type { HttpReply } from '../formats/ai/response';
import type { AiRequest } from './aiClient';

const TIMEOUT_MS = 20_000;

function headersFor({ baseUrl, apiKey }: AiRequest): Record<string, string> {
  const headers = { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
  // Anthropic refuses browsers without this header; other providers would refuse it in their CORS check.
  const isAnthropic = baseUrl.startsWith('https://api.anthropic.com/');
  return isAnthropic ? { ...headers, 'anthropic-dangerous-direct-browser-access': 'true' } : headers;
}

/**
 * A browser reports a refused origin exactly like a server that is not there. An empty HEAD to the same address,
 * with no key and no data, tells them apart: only a running server answers it when the origin is not checked.
 */
async function whyNoReply({ baseUrl, isOwnServer }: AiRequest, signal: AbortSignal): Promise<ConnectionProblem> {
  if (typeof document !== 'undefined') {
    const answers = (mode: RequestMode): Promise<boolean> =>
      fetch(baseUrl + CHAT_PATH, { method: 'HEAD', mode, credentials: 'omit', cache: 'no-store', signal }).then(
        () => true,
        () => false,
      );
    if (await answers('no-cors')) return (await answers('cors')) ? 'connectionLost' : 'originRefused';
    if (!navigator.onLine) return 'offline';
  }
  return isOwnServer ? 'serverStopped' : 'offline';
}

/** The app's only use of a network. */
export async function postChat(request: AiRequest, signal: AbortSignal): Promise<HttpReply> {
  const controller = new AbortController();
  let stoppedBy: ConnectionProblem | undefined;
  let hasBegun = false;
  function stop(reason: ConnectionProblem): void {
    stoppedBy ??= reason;
    controller.abort();
  }
  const cancel = (): void => stop('cancelled');
  if (signal.aborted) cancel();
  signal.addEventListener('abort', cancel);
  // Our own timer, because Android reports axios's timeout exactly like being offline.
  const timer = setTimeout(() => stop('timeout'), TIMEOUT_MS);

  let problem: ConnectionProblem;
  try {
    const { status, data } = await axios.post<string>(request.baseUrl + CHAT_PATH, JSON.stringify(request.body), {
      headers: headersFor(request),
      signal: controller.signal,
      responseType: 'text',
      withCredentials: false,
      withXSRFToken: false,
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => {
        hasBegun ||= loaded > 0;
        if (loaded > LIMITS.aiReplyBytes) stop('tooLarge');
      },
    });
    if (new TextEncoder().encode(data).length <= LIMITS.aiReplyBytes) return { status, body: data };
    problem = 'tooLarge';
  } catch {
    // axios's error holds the request's headers, and so the key. It goes no further.
    problem = stoppedBy ?? (hasBegun ? 'connectionLost' : await whyNoReply(request, controller.signal));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancel);
  }
  throw new AiFailure(stoppedBy ?? problem);
}
