import { createServer } from 'node:http';

export const GOOD_KEY = 'sk-test-4f9a1c77';

export function completion(content, choice = {}) {
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_799_000_000,
    model: 'test-model',
    choices: [{ index: 0, message: { role: 'assistant', content, refusal: null }, finish_reason: 'stop', ...choice }],
    usage: { prompt_tokens: 310, completion_tokens: 32, total_tokens: 342 },
  };
}

/** How a request departs from the chat-completions shape that every listed provider accepts. */
function faultsOf({ method, url, headers }, body) {
  const messages = Array.isArray(body?.messages) ? body.messages : [];
  return Object.entries({
    method: method === 'POST',
    path: url === '/v1/chat/completions',
    contentType: headers['content-type'] === 'application/json',
    noCookies: !headers.cookie,
    fields: Object.keys(body ?? {}).join() === 'model,messages',
    model: typeof body?.model === 'string' && body.model !== '',
    messages: messages.every(
      (message) => Object.keys(message).join() === 'role,content' && typeof message.content === 'string',
    ),
    roles: ['user', 'system,user'].includes(messages.map(({ role }) => role).join()),
  }).flatMap(([name, holds]) => (holds ? [] : [name]));
}

/**
 * A stand-in provider on loopback. Set `reply` to a function from the user's data to { status, body },
 * or to a promise of one; a plain string is taken as the model's answer.
 */
export async function startProvider() {
  const provider = { requests: [], reply: () => 'OK' };
  const server = createServer(async (request, response) => {
    const send = ({ status = 200, body }) => {
      response.writeHead(status, {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': 'authorization,content-type',
        'Content-Type': 'application/json',
      });
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    };
    if (request.method === 'OPTIONS') return send({ status: 204, body: '' });

    const raw = Buffer.concat(await request.toArray()).toString();
    const body = JSON.parse(raw);
    provider.requests.push({ raw, body, headers: request.headers });
    const faults = faultsOf(request, body);
    if (faults.length > 0) return send({ status: 422, body: { error: { message: `Malformed: ${faults}` } } });
    const key = request.headers.authorization?.replace(/^Bearer /, '');
    if (key !== GOOD_KEY)
      return send({
        status: 401,
        body: {
          error: {
            message: `Incorrect API key provided: ${key}`,
            type: 'invalid_request_error',
            code: 'invalid_api_key',
          },
        },
      });

    const reply = await provider.reply(body.messages.length > 1 ? JSON.parse(body.messages[1].content) : null);
    send(typeof reply === 'string' ? { body: completion(reply) } : reply);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return Object.assign(provider, {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  });
}

/** Answers as a model would to "paid <title> <amount> today". */
export function payTheNamedBill({ text, today, bills }) {
  const bill = bills.find(({ title }) => text.toLowerCase().includes(title.toLowerCase()));
  if (!bill) return '{"action":"unclear"}';
  return JSON.stringify({
    action: 'record_payment',
    billId: bill.id,
    amount: Number(/[\d.]+/.exec(text)?.[0] ?? bill.remaining),
    paidOn: today,
  });
}
