import { openBillsDueBefore, openBillsDueFrom } from '../data/bills';
import { putSettings, readSettings } from '../data/settings';
import { LIMITS } from '../domain/limits';
import { problem, Refusal, type Problem } from '../domain/problems';
import type { Bill, Day, Settings } from '../domain/records';
import { cleanText, longerThan } from '../domain/text';
import { draftOf, type Draft } from '../formats/ai/draft';
import { CHAT_PATH, ownServer, readEndpoint, type Endpoint } from '../formats/ai/endpoint';
import { AiFailure } from '../formats/ai/failure';
import { contextBills, draftRequest, MOST_CONTEXT_BILLS, testRequest, type ChatBody } from '../formats/ai/request';
import { answerOf, type Answer } from '../formats/ai/response';
import type { AiSettingsInput } from '../formats/ai/settingsForm';
import { changeWithApiKey, readApiKey } from './apiKey';
import { todayOf, type Ports } from './ports';
import { updateSettings } from './settings';

export interface AiSetup {
  settings: Settings;
  /** Where the stored key may be sent. The key itself never reaches a screen. */
  keyOrigin: string | null;
}

export function loadAiSetup(ports: Ports): Promise<AiSetup> {
  return ports.db.read(async (sql) => ({
    settings: await readSettings(sql),
    keyOrigin: (await readApiKey(ports, sql))?.origin ?? null,
  }));
}

/** An empty key leaves the stored one as it is, still bound to its own origin. */
export function saveAiSetup(ports: Ports, { provider, endpoint, model, apiKey }: AiSettingsInput): Promise<void> {
  return changeWithApiKey(ports, apiKey ? { origin: endpoint.origin, key: apiKey } : null, async (sql) =>
    putSettings(sql, {
      ...(await readSettings(sql)),
      aiProvider: provider,
      aiBaseUrl: endpoint.baseUrl,
      aiModel: model,
    }),
  );
}

/** Stores the address that the user agreed to along with the switch, so that no other can be the one used. */
export function turnOnAi(ports: Ports, provider: string, endpoint: Endpoint | null): Promise<void> {
  return updateSettings(ports, { aiEnabled: true, aiProvider: provider, aiBaseUrl: endpoint?.baseUrl ?? '' });
}

/** Why nothing can be sent yet, or null when all is set. */
export function setupProblem({ settings, keyOrigin }: AiSetup): Problem | null {
  const endpoint = readEndpoint(settings.aiBaseUrl);
  if (!settings.aiEnabled) return problem('ai.off');
  if (!endpoint.ok || !settings.aiModel) return problem('ai.notSetUp');
  if (keyOrigin === null) return problem('ai.noKey');
  return keyOrigin === endpoint.value.origin ? null : problem('ai.keyElsewhere', { origin: keyOrigin });
}

/** Every request passes this one gate. */
async function send(ports: Ports, body: (model: string) => ChatBody, signal: AbortSignal): Promise<Answer> {
  const { settings, key } = await ports.db.read(async (sql) => ({
    settings: await readSettings(sql),
    key: await readApiKey(ports, sql),
  }));
  const notReady = setupProblem({ settings, keyOrigin: key?.origin ?? null });
  const endpoint = readEndpoint(settings.aiBaseUrl);
  if (notReady || !key || !endpoint.ok) throw new Refusal(notReady ?? 'ai.notSetUp');

  const { baseUrl, isLoopback } = endpoint.value;
  const isOwnServer = isLoopback || ownServer(settings.aiProvider) !== undefined;
  const reply = await ports.ai.complete(
    { baseUrl, apiKey: key.key, body: body(settings.aiModel), isOwnServer },
    signal,
  );
  if (signal.aborted || !(await ports.db.read(readSettings)).aiEnabled) throw new AiFailure('cancelled');
  return answerOf(reply);
}

/** The bills that a request tells the provider about. */
export function loadContext(ports: Ports, today: Day): Promise<Bill[]> {
  return ports.db.read(async (sql) => {
    const sides = [openBillsDueBefore, openBillsDueFrom].map((read) => read(sql, today, MOST_CONTEXT_BILLS));
    return contextBills((await Promise.all(sides)).flat(), today);
  });
}

/** The address and body that Send would use, built by the same code. */
export async function previewRequest(ports: Ports, text: string): Promise<{ url: string; body: ChatBody }> {
  const today = todayOf(ports);
  const { aiBaseUrl, aiModel } = await ports.db.read(readSettings);
  return {
    url: aiBaseUrl + CHAT_PATH,
    body: draftRequest(aiModel, cleanText(text), today, await loadContext(ports, today)),
  };
}

/** Reads records and writes none: a draft is only a value until the user confirms it. */
export async function requestDraft(ports: Ports, typed: string, signal: AbortSignal): Promise<Draft> {
  const text = cleanText(typed);
  if (!text) throw new Refusal('ai.textMissing');
  if (longerThan(text, LIMITS.aiText)) throw new Refusal('input.tooLong', { limit: LIMITS.aiText });
  const today = todayOf(ports);
  const bills = await loadContext(ports, today);
  const answer = await send(ports, (model) => draftRequest(model, text, today, bills), signal);
  const { currency } = await ports.db.read(readSettings);
  return draftOf(answer, { today, grouping: ports.locale.grouping, currency, bills });
}

/** The same call with a trivial prompt and no bills. It passes only when the model gives a whole answer. */
export async function testConnection(ports: Ports, signal: AbortSignal): Promise<void> {
  const { flaw } = await send(ports, testRequest, signal);
  if (flaw) throw new AiFailure(flaw);
}
