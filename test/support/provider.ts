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

/** The user's data in a request, with each row of bills as an object. Null for Test, which sends none. */
export function dataOf({ messages }) {
  if (messages.length < 2) return null;
  const { columns, bills, ...rest } = JSON.parse(messages[1].content);
  return { ...rest, bills: bills.map((row) => Object.fromEntries(row.map((value, at) => [columns[at], value]))) };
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
 * or to a promise of one; a plain string is taken as the model's answer. With `breaksOff` in the reply,
 * the connection drops halfway through it. Without `allowsOrigin`, browsers are refused as Ollama refuses them.
 */
export async function startProvider() {
  const provider = { requests: [], reply: () => 'OK', allowsOrigin: true, probes: [] };
  const server = createServer(async (request, response) => {
    const send = ({ status = 200, body, breaksOff }) => {
      response.writeHead(status, {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': 'authorization,content-type',
        'Content-Type': 'application/json',
      });
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      if (breaksOff) response.write(text.slice(0, text.length / 2), () => response.socket.end());
      else response.end(text);
    };
    if (request.method === 'HEAD') provider.probes.push(request.headers);
    if (request.headers.origin && !provider.allowsOrigin) return response.writeHead(403).end();
    if (request.method !== 'POST') return send({ status: request.method === 'OPTIONS' ? 204 : 405, body: '' });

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

    const reply = await provider.reply(dataOf(body));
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
