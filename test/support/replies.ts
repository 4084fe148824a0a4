import { completion } from './provider';

// Written from the providers' documentation and their users' reports. None was captured from a live service.

const pay = (fields) =>
  JSON.stringify({ action: 'record_payment', billId: 'power', amount: 45, paidOn: '2027-01-06', ...fields });
const bill = (fields) => JSON.stringify({ action: 'create_bill', bill: { title: 'Water', amount: 38.2, ...fields } });
const says = (content, choice) => ({ body: completion(content, choice) });
const fails = (status, body) => ({ status, body });
const error = (status, message, more) => fails(status, { error: { message, ...more } });

const PAYMENT = { action: 'record_payment', billId: 'power', amount: 4500, paidOn: '2027-01-06' };
const water = (fields) => ({ action: 'create_bill', bill: { title: 'Water', amount: 3820, ...fields } });
const INVALID = { action: 'invalid' };
const flawed = (flaw) => ({ action: 'invalid', flaw });
const fenced = (json) => `\`\`\`json\n${json}\n\`\`\``;
const GYM = { dueDate: '2027-01-08', recurrence: 'every 2 weeks' };
const gemini429 = (quotaId) =>
  fails(429, [
    { error: { code: 429, message: 'You exceeded your current quota.', details: [{ violations: [{ quotaId }] }] } },
  ]);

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
  ['prose around a fence', says(`Here you go:\n${fenced(pay())}\nChange {amount} if need be.`), PAYMENT],
  ['prose around a bare object', says(`Here you go: ${pay()} Anything else?`), PAYMENT],
  ['Gemini: a thought block', says(`<thought>Or ${bill()}?</thought>${fenced(pay())}`), PAYMENT],
  ['two thoughts, then prose', says(`<thinking>a</thinking>\n[THINK]${bill()}[/THINK]Sure: ${pay()}`), PAYMENT],
  ['a sign and no cents', says(pay({ amount: '$45' })), PAYMENT],
  ['a decimal comma and a code', says(pay({ amount: '45,00 USD' })), PAYMENT],
  ['a sign that gives a new bill its currency', says(bill({ amount: '38,20 €' })), water({ currency: 'EUR' })],
  ['a sign for the currency', says(bill({ currency: '£' })), water({ currency: 'GBP' })],
  ['a date with a time', says(pay({ paidOn: '2027-01-06T23:30:00-08:00' })), PAYMENT],
  ['a date with its month named', says(bill({ dueDate: 'January 15, 2027' })), water({ dueDate: '2027-01-15' })],
  ['“today” for the date', says(pay({ paidOn: 'today' })), PAYMENT],
  ['a schedule and autopay', says(bill({ ...GYM, autopay: true })), water({ ...GYM, autopay: true })],
  ['a schedule in words', says(bill({ ...GYM, recurrence: 'every two weeks' })), water(GYM)],
  ['a quarterly bill', says(bill({ recurrence: 'Quarterly' })), water({ recurrence: 'every 3 months' })],
  ['twice a month', says(bill({ recurrence: 'monthly on 1 and 15' })), water({ recurrence: 'monthly on 1 and 15' })],
  ['an end date', says(bill({ ...GYM, endDate: '2027-06-30' })), water({ ...GYM, endDate: '2027-06-30' })],
  ['a count as text', says(bill({ ...GYM, endCount: '12' })), water({ ...GYM, endCount: 12 })],
  [
    'two ends that agree',
    says(bill({ ...GYM, endDate: '2027-02-05', endCount: 3 })),
    water({ ...GYM, endDate: '2027-02-05', endCount: 3 }),
  ],
  [
    'switches as words',
    says(bill({ ...GYM, autopay: 'false', amountVaries: 'Yes' })),
    water({ ...GYM, autopay: false, amountVaries: true }),
  ],
  ['unclear', says('{"action":"unclear","reason":"Which bill?"}'), { action: 'unclear' }],

  ['prose', says('Sure! I have recorded that payment.'), INVALID],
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
  ['a date in words', says(pay({ paidOn: 'last Friday' })), INVALID],
  ['a payment next week', says(pay({ paidOn: '2027-01-13' })), INVALID],
  ['an over-long title', says(bill({ title: 'x'.repeat(81) })), INVALID],
  ['an unknown schedule', says(bill({ recurrence: 'now and then' })), INVALID],
  ['a schedule of no length', says(bill({ recurrence: 'every 0 weeks' })), INVALID],
  ['two ends that disagree', says(bill({ ...GYM, endDate: '2027-02-05', endCount: 2 })), INVALID],
  ['a count that is not whole', says(bill({ ...GYM, endCount: 2.5 })), INVALID],
  ['autopay that is neither on nor off', says(bill({ autopay: 'maybe' })), INVALID],
  ['a date that can be read two ways', says(bill({ dueDate: '3/4/2027' })), INVALID],
  ['an amount that can be read two ways', says(pay({ amount: '1.250' })), INVALID],
  ['a payment in another currency', says(pay({ amount: '45 EUR' })), INVALID],
  ['a sign that is not the stated currency’s', says(bill({ amount: '€38.20', currency: 'USD' })), INVALID],
  ['two fenced objects', says(`${fenced(pay())} or ${fenced(bill())}`), INVALID],
  ['an object only in the thought', says(`<thought>${pay()}</thought>Done.`), INVALID],
  ['a thought that never ends', says(`<think>Perhaps ${pay()}`), flawed('empty')],
  ['200 KB of fences and braces', says(`{"action":${'```{, '.repeat(34_000)}`), INVALID],
  ['an unknown currency', says(bill({ currency: 'BUCKS' })), INVALID],
  [
    'OpenAI: a refusal',
    says('', { message: { role: 'assistant', content: null, refusal: 'I cannot help with that.' } }),
    flawed('filtered'),
  ],
  ['OpenAI: a tool call', says(null, { finish_reason: 'tool_calls' }), flawed('empty')],
  ['DeepSeek: empty content', says(''), flawed('empty')],
  ['OpenAI: cut at the length limit', says(pay(), { finish_reason: 'length' }), flawed('cutShort')],
  ['Mistral: cut at the model length', says(pay(), { finish_reason: 'model_length' }), flawed('cutShort')],
  ['OpenAI: filtered', says(pay(), { finish_reason: 'content_filter' }), flawed('filtered')],
  ['OpenRouter: finished by an error', says(pay(), { finish_reason: 'error' }), flawed('cutShort')],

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
  ['OpenRouter: 408', error(408, 'Timed out', { code: 408 }), 'providerTimeout'],
  ['Anthropic: 504', error(504, 'Request timed out', { type: 'timeout_error' }), 'providerTimeout'],
  ['a gateway’s 504', fails(504, '<html>Gateway Time-out</html>'), 'providerTimeout'],
  ['Gemini: 429 for a day’s quota', gemini429('GenerateRequestsPerDayPerProjectPerModel'), 'quotaUsed'],
  ['Gemini: 429 for a minute’s quota', gemini429('GenerateRequestsPerMinutePerProjectPerModel'), 'rateLimited'],
  ['Gemini: 429 for some quota', error(429, 'Resource has been exhausted (e.g. check quota).'), 'quotaUsed'],
  ['OpenAI: 429 for credit', error(429, '', { code: 'credit_balance_exhausted' }), 'noCredit'],
  [
    'OpenAI: 429 for a project’s limit',
    error(429, '', { type: 'insufficient_quota', code: 'project_spend_limit_exceeded' }),
    'spendLimit',
  ],
  [
    'OpenAI: 429 for a key’s limit',
    error(429, '', { type: 'insufficient_quota', code: 'api_key_spend_limit_exceeded' }),
    'keyLimit',
  ],
  ['OpenRouter: 403 for a key’s limit', error(403, 'Key limit exceeded (total limit).', { code: 403 }), 'keyLimit'],
  ['OpenRouter: 403 for a budget', error(403, 'Workspace monthly budget of $500.00 exceeded.'), 'spendLimit'],
  [
    'Anthropic: 400 for a workspace’s limit',
    error(400, 'You have reached your specified workspace API usage limits.'),
    'spendLimit',
  ],
  [
    'Anthropic: 429 for a tier’s limit',
    error(429, '', { details: { error_code: 'enforced_spend_limit_reached' } }),
    'spendLimit',
  ],
  [
    'Anthropic: 400 for a key with no workspace',
    error(400, 'anthropic-workspace-id is required when authenticating with an identity-linked API key'),
    'workspaceMissing',
  ],
  [
    'Anthropic: 403 for a key’s access',
    error(403, 'Your API key does not have permission.', { type: 'permission_error' }),
    'keyNotAllowed',
  ],
  ['Anthropic: 401 for a browser', error(401, 'CORS requests are not allowed for this Organization'), 'originRefused'],
  ['Ollama: an empty 403', fails(403, ''), 'originRefused'],
  ['llama.cpp: a long prompt', error(400, '', { type: 'exceed_context_size_error' }), 'promptTooLong'],
  ['OpenAI: a long prompt', error(400, '', { code: 'context_length_exceeded' }), 'promptTooLong'],
  ['a gateway’s 413', fails(413, '<html>Too big</html>'), 'promptTooLong'],
  ['llama.cpp: loading', error(503, 'Loading model', { type: 'unavailable_error' }), 'modelLoading'],
  ['LM Studio: no model', error(400, 'No models loaded. Please load a model.'), 'noModelLoaded'],
  ['Gemini: 503', error(503, 'The model is overloaded.'), 'serverError'],
  ['a connection that drops', { ...says(pay()), breaksOff: true }, 'connectionLost'],
  ['half a body', fails(200, JSON.stringify(completion(pay())).slice(0, 150)), 'connectionLost'],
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
