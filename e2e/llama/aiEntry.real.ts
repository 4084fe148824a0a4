import { backupOf } from '../../test/support/backups';
import { GOOD_KEY } from '../../test/support/provider';
import { test as base, expect } from '../fixtures';
import { llamaServer } from './server';

// The replies are forced, so these prove the protocol and say nothing about any model's quality.

const test = base.extend({
  async llama({ app: _ }, use) {
    const llama = await llamaServer();
    await use(llama);
    await llama.close();
  },
});

const SENTENCE = 'Describe a bill or a payment';
const PAYMENT = JSON.stringify({ action: 'record_payment', billId: 'power', amount: 45, paidOn: '2027-01-06' });

test('11. AI Entry confirmation, with 50 bills in the request', async ({ app, llama, page }) => {
  const others = Array.from({ length: 55 }, () => ({ title: 'Wäsche 洗濯', amount: 30, dueDate: '2027-03-07' }));
  await app.restore(backupOf([{ id: 'power', title: 'Electricity', amount: 84.2, dueDate: '2027-01-09' }, ...others]));
  await llama.start({ reply: PAYMENT });
  await app.setUpAi(llama.url, GOOD_KEY);
  const sent = page.waitForRequest((request) => request.method() === 'POST');
  await app.ask('paid electricity 45 today');
  expect(JSON.parse((await sent).postDataJSON().messages[1].content).bills).toHaveLength(50);
  await expect(app.text('Balance $84.20 before, $39.20 after')).toBeVisible({ timeout: 20_000 });
  await app.tap('Discard');
  await app.openBill('Electricity');
  await expect(page.getByLabel('Remaining: $84.20')).toBeVisible();
  await app.back();

  await app.ask('paid electricity 45 today');
  await app.tap('Confirm');
  await expect(app.region('Partially paid')).toContainText('$39.20');
});

test('12. Bad key', async ({ app, llama, page }) => {
  await llama.start({ reply: '{"action":"create_bill","bill":{"title":"Water","amount":20}}' });
  await app.setUpAi(llama.url, 'sk-wrong-5521');
  await app.ask('water 20 tomorrow');
  await expect(app.text(/key rejected/)).toBeVisible();
  await expect(app.field(SENTENCE)).toHaveValue('water 20 tomorrow');
  await page.reload();
  await expect(app.heading('No bills yet')).toBeVisible();
});

test('a new series is read from a reply with a thought, prose and a fence', async ({ app, llama }) => {
  const bill = { title: 'Gym', amount: '$24', dueDate: '2027-01-08', recurrence: 'every two weeks', autopay: true };
  const json = JSON.stringify({ action: 'create_bill', bill });
  await llama.start({ reply: `<thought>Friday is the 8th.</thought>Here it is:\n\`\`\`json\n${json}\n\`\`\`` });
  await app.setUpAi(llama.url, GOOD_KEY);
  await app.ask('gym 24 every two weeks from Friday, on autopay');
  await expect(app.page.getByRole('radio', { name: 'Every 2 weeks' })).toBeChecked();
  await expect(app.toggle('Autopay')).toBeChecked();
  await app.tap('Confirm');
  await expect(app.button(/^Gym, .*\$24.00/).first()).toBeVisible();
});

test('Test names a loading model and a reply cut short, and then passes', async ({ app, llama }) => {
  await app.setUpAi(llama.url, GOOD_KEY);
  await app.settingsPage('AI Entry');
  for (const [options, words] of [
    [{ loading: true }, /model is still loading/],
    [{ mostTokens: 1 }, /reply was cut short/],
    [{}, /^It works/],
  ]) {
    await llama.start(options);
    await app.tap('Test');
    await expect(app.text(words)).toBeVisible();
  }
});

test('Send names a prompt that is too long, a stopped server and a reply cut short', async ({ app, llama }) => {
  await llama.start({ contextSize: 256 });
  await app.setUpAi(llama.url, GOOD_KEY);
  await app.ask('water 20 tomorrow');
  await expect(app.text(/too long for this model/)).toBeVisible();

  await llama.stop();
  await app.tap('Send');
  await expect(app.text(/seems to have stopped/)).toBeVisible();

  await llama.start({ reply: PAYMENT, mostTokens: 20 });
  await app.tap('Send');
  await expect(app.text(/reply was cut short/)).toBeVisible();
  await expect(app.text('You typed: “water 20 tomorrow”')).toBeVisible();
  await expect(app.field('Title')).toHaveValue('');
});
