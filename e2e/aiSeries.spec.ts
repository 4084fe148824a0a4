import { backupOf } from '../test/support/backups';
import { GOOD_KEY, payTheNamedBill } from '../test/support/provider';
import { expectAccessibleAtRest } from './axe';
import { expect, test } from './fixtures';

const PLAN = ['2027-01-10', '2027-02-10', '2027-03-10'].map((day) => ({ day, amount: 150 }));
const newBill = (bill) => () => JSON.stringify({ action: 'create_bill', bill });

test.beforeEach(async ({ app, provider }) => {
  await app.restore(
    backupOf([
      { title: 'Rent', amount: 900, dueDate: '2027-01-09', recurrence: 'monthly', seriesId: 'rent' },
      { title: 'Dentist', amount: 450, dueDate: '2027-01-10', instalments: PLAN },
      { title: 'Gas', amount: 96.4, dueDate: '2027-01-12', isEstimate: true },
      { title: 'Plumber', amount: 200, dueDate: '2026-10-01' },
    ]),
  );
  await app.setUpAi(provider.url, GOOD_KEY);
  provider.reply = payTheNamedBill;
});

test('a new bill carries its schedule, end, autopay and varying amount', async ({ app, provider }) => {
  const terms = { recurrence: 'every 2 weeks', endCount: 12, autopay: true, amountVaries: true };
  provider.reply = newBill({ title: 'Gym', amount: 24, dueDate: '2027-01-08', ...terms });
  await app.ask('gym 24 every two weeks from Friday');
  await expect(app.text(/^Autopay is on, although you did not ask/)).toBeVisible();
  await app.tap('Discard');

  await app.ask('gym about 24 every two weeks from Friday, 12 times, on autopay');
  await expect(app.text('$24.00 · Every 2 weeks · Autopay · Amount varies')).toBeInViewport();
  await expect(app.text(/you did not ask/)).toBeHidden();
  await app.tap('Confirm');
  await app.openBill('Gym');
  await app.tap('Edit');
  await expect(app.page.getByRole('radio', { name: 'Every 2 weeks' })).toBeChecked();
  await expect(app.field('Number of bills')).toHaveValue('12');
  await expect(app.toggle('Autopay')).toBeChecked();
  await expect(app.toggle('Amount varies')).toBeChecked();
});

test('sending "paid rent 900" again warns that the series was just paid', async ({ app }) => {
  await app.ask('paid rent 900');
  await expect(app.text('Balance $900.00 before, $0.00 after')).toBeVisible();
  await expect(app.text(/just paid/)).toBeHidden();
  await app.tap('Confirm');
  // So short that the warning has to be scrolled into sight.
  await app.page.setViewportSize({ width: 320, height: 420 });
  await app.ask('paid rent 900');
  await expect(app.text(/^This series was just paid: \$900.00 on Jan 6.*also pay the bill due Feb 9/)).toBeInViewport();
});

test('a payment pays the instalment that is due, and gives an estimate its real amount', async ({ app }) => {
  await app.ask('paid dentist');
  await expect(app.text('Balance $450.00 before, $300.00 after')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.region('Partially paid')).toContainText('$300.00');

  await app.ask('paid gas 102.10');
  await expect(app.toggle('This is the final amount')).toBeChecked();
  await app.tap('Confirm');
  await expect(app.region('Recently paid')).toContainText('$102.10');
});

test('a bill more than 60 days old is explained, and can be picked', async ({ app, page }) => {
  await app.ask('paid the plumber');
  await expect(app.text(/^“Plumber” was due Oct 1, 2026. Bills more than 60 days old are not sent/)).toBeVisible();
  await expect(app.text(/unclear/)).toBeHidden();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessibleAtRest(app);
  }
  await app.tap('Choose this bill');
  await expect(app.text('Balance $200.00 before, $0.00 after')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.region('Recently paid')).toContainText('$200.00');
});
