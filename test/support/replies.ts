import { completion } from './provider';

// Written from the providers' documented success and error shapes. None was captured from a live service.

const pay = (fields) =>
  JSON.stringify({ action: 'record_payment', billId: 'power', amount: 45, paidOn: '2027-01-06', ...fields });
const bill = (fields) => JSON.stringify({ action: 'create_bill', bill: { title: 'Water', amount: 38.2, ...fields } });
const says = (content, choice) => ({ body: completion(content, choice) });
const fails = (status, body) => ({ status, body });
const error = (status, message, more) => fails(status, { error: { message, ...more } });

const PAYMENT = { action: 'record_payment', billId: 'power', amount: 4500, paidOn: '2027-01-06' };
const water = (fields) => ({ action: 'create_bill', bill: { title: 'Water', amount: 3820, ...fields } });
const INVALID = { action: 'invalid' };

/** [what it is, the HTTP reply, the draft or the name of the failure] */
export const REPLIES = [
  ['OpenAI: a payment', says(pay()), PAYMENT],
  ['OpenAI: with a method', says(pay({ method: 'direct_debit' })), { ...PAYMENT, method: 'direct_debit' }],
  ['OpenAI: null for what was not stated', says(bill({ dueDate: null, company: null, currency: '' })), water()],
  [
    'OpenAI: a whole bill',
    says(
      bill({
        dueDate: '2027-01-15',
        currency: 'eur',
        category: 'Utilities',
        company: 'Otter',
        notes: 'Q1',
        recurrence: 'Monthly',
      }),
    ),
    water({
      dueDate: '2027-01-15',
      currency: 'EUR',
      category: 'Utilities',
      company: 'Otter',
      notes: 'Q1',
      recurrence: 'monthly',
    }),
  ],
  ['Anthropic: a json fence', says(`\`\`\`json\n${pay()}\n\`\`\``), PAYMENT],
  ['Gemini: a bare fence and a newline', says(`\`\`\`\n${bill()}\n\`\`\`\n`), water()],
  ['Groq: a reasoning block', says(`<think>Maybe {"action":"unclear"}? No.</think>\n\n${pay()}`), PAYMENT],
  ['Ollama: reasoning, then a fence', says(`<think>\n</think>\`\`\`JSON\n${pay()}\`\`\``), PAYMENT],
  ['LM Studio: reasoning without its opening tag', says(`The bill is power.</think>${pay()}`), PAYMENT],
  [
    'Mistral: text chunks',
    says([
      { type: 'text', text: pay().slice(0, 20) },
      { type: 'text', text: pay().slice(20) },
    ]),
    PAYMENT,
  ],
  [
    'Mistral: a thinking chunk first',
    says([
      { type: 'thinking', thinking: [{ type: 'text', text: 'Hm' }] },
      { type: 'text', text: pay() },
    ]),
    PAYMENT,
  ],
  [
    'DeepSeek: reasoning beside the content',
    says('', { message: { role: 'assistant', content: pay(), reasoning_content: 'Hm' } }),
    PAYMENT,
  ],
  ['DeepSeek: keep-alive blank lines', { body: `\n\n\n${JSON.stringify(completion(pay()))}` }, PAYMENT],
  ['OpenRouter: no finish reason', says(pay(), { finish_reason: null, native_finish_reason: 'end_turn' }), PAYMENT],
  ['an amount as text', says(pay({ amount: '$45.00' })), PAYMENT],
  ['a method in words', says(pay({ method: 'Bank Transfer' })), { ...PAYMENT, method: 'bank_transfer' }],
  ['extra fields on a payment', says(pay({ id: 'x', status: 'paid', isFinal: true })), PAYMENT],
  ['extra fields on a bill', says(bill({ id: 'power', status: 'paid', paidAmount: 38.2, nextBillId: 'x' })), water()],
  [
    'a title that looks like markup',
    says(bill({ title: '</think>```"action":' })),
    water({ title: '</think>```"action":' }),
  ],
  ['unclear', says('{"action":"unclear","reason":"Which bill?"}'), { action: 'unclear' }],

  ['prose', says('Sure! I have recorded that payment.'), INVALID],
  ['prose around the JSON', says(`Here you go: ${pay()}`), INVALID],
  ['a list of actions', says(`[${pay()},${bill()}]`), INVALID],
  ['two objects', says(`${pay()}\n${pay()}`), INVALID],
  ['two actions in one object', says(`${bill().slice(0, -1)},${pay().slice(1)}`), INVALID],
  ['an unknown action', says('{"action":"delete_bill","billId":"power"}'), INVALID],
  ['an unknown bill', says(pay({ billId: 'nope' })), INVALID],
  ['a paid bill, which was not sent', says(pay({ billId: 'settled' })), INVALID],
  ['a negative amount', says(pay({ amount: -45 })), INVALID],
  ['a zero amount', says(pay({ amount: 0 })), INVALID],
  ['three decimals', says(pay({ amount: 45.125 })), INVALID],
  ['an amount past the limit', says(bill({ amount: 1e7 })), INVALID],
  ['no amount', says(pay({ amount: null })), INVALID],
  ['30 February', says(bill({ dueDate: '2027-02-30' })), INVALID],
  ['a date in words', says(pay({ paidOn: 'today' })), INVALID],
  ['a payment next week', says(pay({ paidOn: '2027-01-13' })), INVALID],
  ['an over-long title', says(bill({ title: 'x'.repeat(81) })), INVALID],
  ['a weekly bill', says(bill({ recurrence: 'weekly' })), INVALID],
  ['an unknown currency', says(bill({ currency: 'BUCKS' })), INVALID],
  [
    'OpenAI: a refusal',
    says('', { message: { role: 'assistant', content: null, refusal: 'I cannot help with that.' } }),
    INVALID,
  ],
  ['OpenAI: a tool call', says(null, { finish_reason: 'tool_calls' }), INVALID],
  ['DeepSeek: empty content', says(''), INVALID],
  ['OpenAI: cut at the length limit', says(pay(), { finish_reason: 'length' }), INVALID],
  ['Mistral: cut at the model length', says(pay(), { finish_reason: 'model_length' }), INVALID],
  ['OpenAI: filtered', says(pay(), { finish_reason: 'content_filter' }), INVALID],
  ['OpenRouter: finished by an error', says(pay(), { finish_reason: 'error' }), INVALID],

  ['OpenAI: 401', error(401, 'Incorrect API key provided: sk-te***77.', { code: 'invalid_api_key' }), 'keyRejected'],
  [
    'Anthropic: 401',
    fails(401, { type: 'error', error: { type: 'authentication_error', message: 'invalid x-api-key' } }),
    'keyRejected',
  ],
  ['Mistral: 401', fails(401, { detail: 'Unauthorized' }), 'keyRejected'],
  ['a 401 without a body', fails(401, ''), 'keyRejected'],
  [
    'Gemini: 400 in an array',
    fails(400, [
      { error: { code: 400, message: 'API key not valid. Please pass a valid API key.', status: 'INVALID_ARGUMENT' } },
    ]),
    'keyRejected',
  ],
  [
    'Gemini: 403 about the key',
    error(403, 'Your API key was reported as leaked.', { status: 'PERMISSION_DENIED' }),
    'keyRejected',
  ],
  ['OpenAI: 403 for a region', error(403, 'Country, region, or territory not supported'), 'forbidden'],
  [
    'OpenRouter: 403 from moderation',
    error(403, 'Input was flagged', { code: 403, metadata: { reasons: ['x'] } }),
    'forbidden',
  ],
  ['OpenRouter: 402', error(402, 'Insufficient credits', { code: 402 }), 'noCredit'],
  ['DeepSeek: 402', error(402, 'Insufficient Balance'), 'noCredit'],
  ['OpenAI: 429 for quota', error(429, 'You exceeded your current quota', { code: 'insufficient_quota' }), 'noCredit'],
  ['Anthropic: 400 for credit', error(400, 'Your credit balance is too low to access the API.'), 'noCredit'],
  ['Groq: 429', error(429, 'Rate limit reached for model', { code: 'rate_limit_exceeded' }), 'rateLimited'],
  ['Mistral: 429', fails(429, { message: 'Requests rate limit exceeded' }), 'rateLimited'],
  ['OpenAI: 404', error(404, 'The model `x` does not exist', { code: 'model_not_found' }), 'notFound'],
  ['Ollama: a plain 404', fails(404, '404 page not found'), 'notFound'],
  [
    'Mistral: 400 for a model',
    fails(400, { object: 'error', message: 'Invalid model: x', type: 'invalid_model' }),
    'notFound',
  ],
  ['DeepSeek: 400 for a model', error(400, 'Model Not Exist'), 'notFound'],
  [
    'LM Studio: a string error in a 200',
    fails(200, { error: 'Unexpected endpoint or method. (POST /chat/completions)' }),
    'notFound',
  ],
  ['Mistral: 422', fails(422, { detail: [{ loc: ['body'], msg: 'Field required' }] }), 'badRequest'],
  ['OpenRouter: 408', error(408, 'Timed out', { code: 408 }), 'timeout'],
  ['OpenAI: 500', error(500, 'The server had an error'), 'serverError'],
  ['a gateway page', fails(502, '<html>Bad Gateway</html>'), 'serverError'],
  ['Anthropic: 529', error(529, 'Overloaded', { type: 'overloaded_error' }), 'serverError'],
  ['OpenRouter: an error in a 200', error(200, 'Provider returned error', { code: 502 }), 'serverError'],
  [
    'OpenRouter: an error in a choice',
    says('', { finish_reason: 'error', error: { code: 429, message: 'Rate limited upstream' } }),
    'rateLimited',
  ],
  ['a Wi-Fi sign-in page', fails(200, '<html>Sign in</html>'), 'notChat'],
  ['no choices', fails(200, { choices: [] }), 'notChat'],
  ['a reply over 256 KB', says(' '.repeat(256 * 1024) + pay()), 'tooLarge'],
];
