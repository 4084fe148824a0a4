import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const RENT = { title: 'Rent', amount: '900', due: '2027-01-31', recurrence: 'Monthly' };

const openSeries = (app) => app.tap(/^(Monthly|Weekly|Every)/);

test('an edit reaches this bill only, or later ones too', async ({ app }) => {
  await app.addBill(RENT);
  await app.tap('Edit');
  await app.fill({ Amount: '950' });
  await app.tap('Save');
  await app.answer('This bill only');
  await openSeries(app);
  await expect(app.region('Coming dates')).toContainText(/Jan 31\$950.00.*Feb 28\$900.00 · expected.*Mar 31/);

  await app.tap('Edit');
  await app.fill({ 'Due date': '2027-01-22' });
  await app.tap('Save');
  await app.answer('This and later bills');
  await expect(app.region('Coming dates')).toContainText(/Jan 22\$950.00.*Feb 22\$900.00.*Mar 22/);
  await expect(app.group('Total in 2027: $10,850.00')).toBeVisible();
  await app.tap('Undo');
  await expect(app.region('Coming dates')).toContainText('Feb 28');
});

test('a series is skipped, paused, stopped and resumed from its page', async ({ app }) => {
  await app.addBill(RENT);
  await openSeries(app);
  await app.tap('Skip Feb 28');
  await expect(app.group('Total in 2027: $9,900.00')).toBeVisible();
  await app.tap('Bring back Feb 28');
  await expect(app.group('Total in 2027: $10,800.00')).toBeVisible();

  await app.tap('Pause until');
  await app.fill({ 'Last day of the pause': '2027-03-31' });
  await app.tap('Pause');
  await expect(app.region('Skipped')).toContainText(/Jan 31.*Feb 28.*Mar 31/);
  await app.tap('End the pause');
  await expect(app.region('Skipped')).toBeHidden();

  await app.tap('Stop repeating');
  await app.fill({ 'No bills after': '2027-02-28' });
  await app.tap('Stop');
  await expect(app.dialog()).toContainText('2 later bills will be removed.');
  await app.answer('Remove');
  await expect(app.text(/^This series has ended/)).toBeVisible();
  await expect(app.group('Total in 2027: $1,800.00')).toBeVisible();
  await app.tap('Resume');
  await expect(app.group('Total in 2027: $10,800.00')).toBeVisible();
});

test('a custom schedule shows its dates, names a bad number, and asks about what has passed', async ({ app }) => {
  await app.tap('Add Bill');
  await app.fill({ Title: 'Cleaner', Amount: '40', 'Due date': '2026-12-01' });
  await app.choose('Custom');
  await app.choose('Days');
  await app.fill({ 'Repeat every': '0' });
  await app.tap('Save');
  await expect(app.text(/^Repeat every 1 to 999/)).toBeInViewport();
  await app.fill({ 'Repeat every': '10' });
  await expect(app.text('Then Dec 11, 2026 · Dec 21, 2026 · Dec 31, 2026')).toBeVisible();
  await app.tap('Save');
  await expect(app.dialog()).toContainText(/3 later due dates have already passed.*\$120.00/);
  await app.answer('Start from the next due date');
  await openSeries(app);
  await expect(app.region('Bills').getByRole('button')).toHaveText([/^Jan 10/]);
});

test('a title suggests its category until one is chosen, and points out a running series', async ({ app }) => {
  await app.tap('Add Bill');
  await app.tap('Electricity');
  await expect(app.field('Amount')).toBeFocused();
  await expect(app.field('Category')).toHaveValue('Utilities');
  await expect(app.toggle('Amount varies')).toBeChecked();
  await app.fill({ Amount: '80' });
  await app.tap('Save and add another');
  await expect(app.field('Title')).toHaveValue('');

  await app.fill({ Title: 'Netflix' });
  await expect(app.field('Category')).toHaveValue('Subscriptions');
  await app.fill({ Category: 'Medical', Title: 'electricity' });
  await expect(app.text('“Electricity” already repeats, at $80.00.')).toBeVisible();
  await expect(app.field('Category')).toHaveValue('Medical');
});

test('an open form shows what autopay did at midnight, and keeps what was typed', async ({ app, page }) => {
  await app.tap('Add Bill');
  await app.fill({ Title: 'Gym', Amount: '24' });
  await app.toggle('Autopay').click();
  await app.tap('Save');
  await app.tap('Edit');
  await app.fill({ Title: 'Pool' });
  await page.clock.fastForward('17:00:00');
  await expect(app.text(/\$24.00 of \$24.00 is paid/)).toBeVisible();
  await app.tap('Save');
  await expect(app.heading('Pool')).toBeVisible();
});

test('a backup from 1.0 is reviewed before any bill is added', async ({ app }) => {
  await app.restore(readFileSync('test/fixtures/v1-histories/entered-ahead.json'));
  await expect(app.toggle('One series: “Rent”')).toBeChecked();
  await expect(app.toggle('One series: “Phone”')).not.toBeChecked();
  await app.tap('Continue');
  await expect(app.text('Answer each question first.')).toBeVisible();
  await app.choose('Still owed');
  await app.tap('Continue');
  await expect(app.text('2 bills were added.')).toBeVisible();
  await expect(app.region('Overdue')).toContainText('$120.00');
});

test('a date years ahead is questioned first', async ({ app, page }) => {
  await app.addBill(RENT);
  await page.clock.setSystemTime(new Date('2029-01-06T18:00:00Z'));
  await page.reload();
  await app.tap('Yes, the date is right');
  await expect(app.text(/^Is today/)).toBeHidden();
  await expect(app.region('Overdue')).toContainText('$21,600.00');
});
