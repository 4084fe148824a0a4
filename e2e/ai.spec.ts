import { backupOf } from '../test/support/backups';
import { completion, GOOD_KEY, payTheNamedBill } from '../test/support/provider';
import { expect, MORNING, test } from './fixtures';

const SENTENCE = 'Describe a bill or a payment';

test.beforeEach(async ({ app, provider }) => {
  await app.restore(
    backupOf([
      {
        id: 'jan',
        title: 'Electricity',
        amount: 84.2,
        dueDate: '2027-01-09',
        notes: 'Meter 4471',
        paid: [[50, '2027-01-05']],
      },
      { id: 'feb', title: 'Electricity', amount: 90, dueDate: '2027-02-09', currency: 'EUR' },
    ]),
  );
  await app.setUpAi(provider.url, GOOD_KEY);
});

test('a payment draft points out what looks wrong, and can move to another bill', async ({ app, provider }) => {
  provider.reply = ({ today }) =>
    JSON.stringify({ action: 'record_payment', billId: 'jan', amount: 50, paidOn: today });
  await app.ask('paid electricity 15 today');
  for (const caution of [
    /^Not saved/,
    /\$15.80 more than remains/,
    /\$50.00 on Jan 5, 2027 is already recorded/,
    /Another open bill has this title, due Feb 9/,
    /differs from the figures you typed/,
  ]) {
    await expect(app.text(caution)).toBeVisible();
  }
  await app.fill({ Bill: 'Electricity · Feb 9 · €90.00', Amount: '0' });
  await app.tap('Confirm');
  await expect(app.text('The amount must be greater than 0.')).toBeVisible();
  await app.fill({ Amount: '15' });
  await expect(app.text('Balance €90.00 before, €75.00 after')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.region('Partially paid')).toContainText('2 bills · €75.00 · $34.20');
  await app.tap('Undo');
  await expect(app.region('Partially paid')).toContainText('1 bill · $34.20');
});

test('a bill draft writes nothing, not even its category, until Confirm', async ({ app, provider }) => {
  provider.reply = () => '{"action":"create_bill","bill":{"title":"electricity","amount":25,"category":"Cabin"}}';
  const categoryExists = async (count) => {
    await app.settingsPage('Categories');
    await expect(app.button(/^Other/)).toBeVisible();
    await expect(app.button('Cabin')).toHaveCount(count);
    await app.back();
    await app.tab('Home');
  };
  await app.ask('cabin electricity 25');
  await expect(app.text(/^This may be a duplicate/)).toBeVisible();
  await expect(app.text('Filled in with defaults: Due date, Currency, Recurrence.')).toBeVisible();
  await app.tap('Discard');
  await categoryExists(0);

  await app.ask('cabin electricity 25');
  await app.tap('Confirm');
  await expect(app.region('Next up')).toContainText('$25.00');
  await categoryExists(1);
  await app.tap('Undo');
  await categoryExists(0);
});

test('an unusable reply opens an empty form with the text and a message', async ({ app, provider }) => {
  provider.reply = () => 'Done! I paid it for you.';
  await app.ask('sorted the thing');
  await expect(app.text('You typed: “sorted the thing”')).toBeVisible();
  await expect(app.text(/^The reply could not be used/)).toBeVisible();
  await expect(app.field('Title')).toHaveValue('');
  await app.choose('Payment');
  await app.fill({ Amount: '4.20' });
  await app.tap('Confirm');
  await expect(app.text('Choose the bill that was paid.')).toBeVisible();
  await app.fill({ Bill: 'Electricity · Jan 9 · $34.20' });
  await expect(app.text('Balance $34.20 before, $30.00 after')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.region('Partially paid')).toContainText('1 bill · $30.00');
});

test('the sentence stays until its draft is confirmed', async ({ app, provider }) => {
  for (const reply of [() => 'Done!', payTheNamedBill]) {
    provider.reply = reply;
    await app.ask('paid electricity 5');
    await app.tap('Discard');
    await app.tap('AI Entry');
    await expect(app.field(SENTENCE)).toHaveValue('paid electricity 5');
    await app.tap('Clear');
    await app.tap('Close');
  }
  await app.ask('paid electricity 5');
  await app.tap('Confirm');
  await app.tap('AI Entry');
  await expect(app.field(SENTENCE)).toHaveValue('');
});

test('switching between New bill and Payment keeps what was typed in each', async ({ app, provider }) => {
  provider.reply = () => '{"action":"unclear"}';
  await app.ask('sorted the thing');
  await app.fill({ Title: 'Vet', Amount: '12.50' });
  await app.choose('Payment');
  await expect(app.field('Bill')).toHaveValue('');
  await expect(app.field('Amount')).toHaveValue('12.50');
  await app.tap('Discard');
  await app.answer('Keep editing');
  await app.fill({ Bill: 'Electricity · Feb 9 · €90.00', Amount: '7' });
  await app.choose('New bill');
  await expect(app.field('Title')).toHaveValue('Vet');
  await expect(app.field('Amount')).toHaveValue('12.50');
  await app.choose('Payment');
  await expect(app.field('Bill')).toHaveValue('feb');
  await expect(app.field('Amount')).toHaveValue('7');
});

test('"final amount" resets when the bill changes', async ({ app, provider }) => {
  provider.reply = payTheNamedBill;
  await app.ask('paid electricity 5');
  await app.toggle('This is the final amount').click();
  await expect(app.text('Balance $34.20 before, $0.00 after')).toBeVisible();
  await app.fill({ Bill: 'Electricity · Feb 9 · €90.00' });
  await expect(app.text('Balance €90.00 before, €85.00 after')).toBeVisible();
  await expect(app.toggle('This is the final amount')).not.toBeChecked();
});

test('a double tap on Confirm saves once, and does not open the sheet again', async ({ app, provider, page }) => {
  provider.reply = payTheNamedBill;
  const beneath = await app.button('AI Entry').boundingBox();
  const spot = [beneath.x + beneath.width - 24, beneath.y + beneath.height / 2];
  await app.ask('paid electricity 5');
  await app.button('Confirm').click({ trial: true });
  // With the clock held, the second tap is as quick as a finger's however slow the machine is.
  await page.clock.pauseAt(MORNING.getTime() + 600_000);
  await page.mouse.click(...spot);
  await expect(app.button('AI Entry')).toBeVisible();
  await page.mouse.click(...spot);
  await page.clock.resume();
  await expect(app.region('Partially paid')).toContainText('$29.20');
  await app.tab('Settings');
  await expect(app.field(SENTENCE)).toBeHidden();
});

test('a failure names its cause, and goes at the next try', async ({ app, provider }) => {
  provider.reply = () => ({ status: 504, body: '' });
  await app.ask('paid electricity 5');
  await expect(app.text(/^The provider timed out/)).toBeVisible();
  provider.reply = () => new Promise(() => undefined);
  await app.tap('Send');
  await expect(app.text('Waiting for the provider…')).toBeVisible();
  await expect(app.text(/timed out/)).toBeHidden();
  await app.tap('Cancel');

  provider.reply = () => ({ body: completion('x'.repeat(4000)), breaksOff: true });
  await app.tap('Send');
  await expect(app.text(/cut off on its way/)).toBeVisible();
  await app.field(SENTENCE).fill('paid electricity 6');
  await expect(app.text(/cut off on its way/)).toBeHidden();
});

test('a refused origin is told apart from a stopped server, without sending the key', async ({
  app,
  provider,
  page,
}) => {
  // The browser logs the refusal as an error of its own.
  page.removeAllListeners('console');
  provider.allowsOrigin = false;
  await app.ask('paid electricity 5');
  await expect(app.text(/running, but refuses requests from this origin/)).toBeVisible();
  expect(provider.requests).toEqual([]);
  expect(provider.probes.map(({ authorization }) => authorization)).toEqual([undefined, undefined]);
  await provider.close();
  await app.tap('Send');
  await expect(app.text(/seems to have stopped/)).toBeVisible();
});

test('the sheet shows exactly what is then sent', async ({ app, provider }) => {
  provider.reply = payTheNamedBill;
  await app.tap('AI Entry');
  await app.tap('paid electricity 45 today');
  await app.tap('Show what will be sent');
  await expect(app.region('The request')).toContainText('paid electricity 45 today');
  const shown = await app.region('The request').textContent();
  expect(provider.requests).toEqual([]);
  await app.tap('Send');
  await expect(app.button('Confirm')).toBeVisible();
  for (const { content } of provider.requests[0].body.messages) expect(shown).toContain(content);
  expect(provider.requests[0].raw).not.toContain('4471');
});

test('cancelling, closing, a timeout and being offline all keep the text and open nothing', async ({
  app,
  provider,
  page,
  context,
}) => {
  const waiting = [];
  provider.reply = (data) => new Promise((resolve) => waiting.push(() => resolve(payTheNamedBill(data))));
  await app.tap('AI Entry');
  await app.field(SENTENCE).fill('paid electricity 5');
  const send = async (count) => {
    await app.tap('Send');
    await expect.poll(() => waiting.length).toBe(count);
  };

  await send(1);
  await app.tap('Cancel');
  await send(2);
  await app.tap('Close');
  for (const answer of waiting) answer();
  await app.tap('AI Entry');
  await send(3);
  await page.clock.fastForward(20_000);
  await expect(app.text(/try again/)).toBeVisible();
  await context.setOffline(true);
  await app.tap('Send');
  await expect(app.text(/needs connection/)).toBeVisible();
  await expect(app.field(SENTENCE)).toHaveValue('paid electricity 5');
  await expect(app.button('Confirm')).toBeHidden();
});

test('being offline at the very first request says so', async ({ app, context }) => {
  await app.tap('AI Entry');
  await app.field(SENTENCE).fill('paid electricity 5');
  await context.setOffline(true);
  await app.tap('Send');
  await expect(app.text(/needs connection/)).toBeVisible();
});
