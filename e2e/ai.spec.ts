import { backupOf } from '../test/support/backups';
import { GOOD_KEY, payTheNamedBill } from '../test/support/provider';
import { expect, test } from './fixtures';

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
    /\$50.00 on Jan 5 is already recorded/,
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
  await app.tap('Confirm');
  await expect(app.region('Partially paid')).toContainText('1 bill · $30.00');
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

test('the key stays with its origin, and off means off', async ({ app, provider, page }) => {
  await app.settingsPage('AI Entry');
  await expect(app.field('API key')).toHaveAttribute('type', 'password');
  await app.fill({ 'Base URL': provider.url.replace('127.0.0.1', 'localhost') });
  await app.tap('Test');
  await expect(page.getByRole('alert')).toContainText('Enter the key again');
  await app.tap('Remove key');
  await app.toggle('AI Entry').click();
  await expect(app.button('Test')).toBeDisabled();
  await app.tap('Close');
  await app.tab('Home');
  await expect(app.region('Next up')).toBeVisible();
  await expect(app.button('AI Entry')).toBeHidden();
  expect(provider.requests).toEqual([]);
});
