import { AiFailure } from '../formats/ai/failure';
import type { ChatBody } from '../formats/ai/request';
import type { HttpReply } from '../formats/ai/response';

export interface AiRequest {
  baseUrl: string;
  apiKey: string;
  body: ChatBody;
  /** The user runs it, so silence more likely means that it has stopped than that they are offline. */
  isOwnServer: boolean;
}

export interface AiClient {
  /** Loads what a request needs. It contacts no provider. */
  prepare(): Promise<unknown>;
  /** Resolves with any HTTP reply. Rejects with an AiFailure when there is none, or as soon as `signal` aborts. */
  complete(request: AiRequest, signal: AbortSignal): Promise<HttpReply>;
}

const loadHttp = (): Promise<typeof import('./postChat')> => import('./postChat');

/** Loads axios only when asked, so that an app with AI Entry off never runs it. */
export const aiClient: AiClient = {
  prepare: loadHttp,
  async complete(request, signal) {
    // In a browser that is itself a download.
    const { postChat } = await loadHttp().catch(() => Promise.reject(new AiFailure('offline')));
    return postChat(request, signal);
  },
};
