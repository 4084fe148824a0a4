import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { openHome } from '../../test/support/home';
import { completion, GOOD_KEY, startProvider } from '../../test/support/provider';
import { REPLIES } from '../../test/support/replies';
import { readEndpoint } from '../formats/ai/endpoint';
import { AiFailure } from '../formats/ai/failure';
import { requestDraft, saveAiSetup, testConnection } from '../services/aiEntry';
import { updateSettings } from '../services/settings';
import { aiClient } from './aiClient';

let provider;
let home;
const useProvider = (url, apiKey) =>
  saveAiSetup(home.ports, { provider: 'custom', endpoint: readEndpoint(url).value, model: 'test-model', apiKey });
const ask = (signal = new AbortController().signal) => requestDraft(home.ports, 'paid electricity 45 today', signal);

beforeAll(async () => {
  // Straight to the stand-in, whatever proxy the machine uses.
  vi.stubEnv('no_proxy', '127.0.0.1');
  provider = await startProvider();
  home = await openHome();
  home.ports.ai = aiClient;
  await home.add({ id: 'power', title: 'Electricity' });
  await home.pay(await home.add({ id: 'settled' }), 12000);
  await updateSettings(home.ports, { aiEnabled: true });
  await useProvider(provider.url, GOOD_KEY);
});
afterEach(async () => {
  vi.useRealTimers();
  await useProvider(provider.url, GOOD_KEY);
});
afterAll(() => provider.close());

it.each(REPLIES)('%s', async (_, reply, expected) => {
  const before = home.dump();
  provider.reply = () => reply;
  expect(await ask().catch((error) => error.kind)).toEqual(expected);
  expect(home.dump()).toEqual(before);
});

it('tests with the same call and no bills', async () => {
  provider.reply = () => 'OK';
  await testConnection(home.ports, new AbortController().signal);
  expect(provider.requests.at(-1).body).toEqual({
    model: 'test-model',
    messages: [{ role: 'user', content: 'Reply with the single word OK.' }],
  });
});

it('says "key rejected" without the key, although the provider quotes it', async () => {
  await useProvider(provider.url, 'sk-wrong-5521');
  const error = await ask().catch((thrown) => thrown);
  expect(error).toRefuse(/key rejected/);
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('sk-wrong');
});

it('says that the server has stopped when it is the user’s own, and otherwise to check the connection', async () => {
  const gone = await startProvider();
  await gone.close();
  await useProvider(gone.url, GOOD_KEY);
  await expect(ask()).rejects.toRefuse(/needs connection to your server.*stopped/);
  const hosted = { baseUrl: gone.url, apiKey: GOOD_KEY, body: {}, isOwnServer: false };
  await expect(aiClient.complete(hosted, new AbortController().signal)).rejects.toRefuse(/needs connection.*online/);
});

it.each([
  ['an empty answer', completion(' '), /empty answer/],
  ['only a thought', completion('<think>OK</think>'), /empty answer/],
  ['a filtered answer', completion('OK', { finish_reason: 'content_filter' }), /content filter/],
  ['a refusal', completion(null, { message: { content: null, refusal: 'No.' } }), /content filter/],
  ['an answer cut short', completion('O', { finish_reason: 'length' }), /cut short/],
])('fails Test on %s', async (_, body, words) => {
  provider.reply = () => ({ body });
  await expect(testConnection(home.ports, new AbortController().signal)).rejects.toRefuse(words);
});

/** Resolves once the provider has the request, which it never answers. */
const stalls = () => new Promise((arrived) => (provider.reply = () => (arrived(), new Promise(() => undefined))));

it('says "try again" after 20 seconds, and not before', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const arrived = stalls();
  const failed = vi.fn();
  const asked = ask().catch(failed);
  await arrived;
  await vi.advanceTimersByTimeAsync(19_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await asked;
  expect(failed.mock.calls[0][0]).toRefuse(/try again/);
});

it('stops waiting as soon as it is cancelled, with the clock standing still', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const controller = new AbortController();
  void stalls().then(() => controller.abort());
  await expect(ask(controller.signal)).rejects.toStrictEqual(new AiFailure('cancelled'));
  expect(vi.getTimerCount()).toBe(0);
});

it('sends nothing when it was cancelled beforehand', async () => {
  const sent = provider.requests.length;
  await expect(ask(AbortSignal.abort())).rejects.toStrictEqual(new AiFailure('cancelled'));
  expect(provider.requests).toHaveLength(sent);
});
