import { AiFailure } from '../../src/formats/ai/failure';
import { completion, dataOf } from './provider';

/** An AiClient that gives canned JSON, a 401, a timeout or an offline error. */
export function stubAiClient() {
  const stub = {
    requests: [],
    /** A function from the user's data to the model's answer, or one of 401, 'timeout' and 'offline'. */
    reply: () => 'OK',
    prepare: async () => undefined,
    async complete(request) {
      stub.requests.push(request);
      if (stub.reply === 401) return { status: 401, body: '{"error":{"message":"Unauthorized"}}' };
      if (typeof stub.reply === 'string') throw new AiFailure(stub.reply);
      const answer = await stub.reply(dataOf(request.body));
      return typeof answer === 'string' ? { status: 200, body: JSON.stringify(completion(answer)) } : answer;
    },
  };
  return stub;
}
