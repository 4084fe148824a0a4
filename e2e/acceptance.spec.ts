import { backupOf, FILTER_BILLS } from '../test/support/backups';
import { GOOD_KEY, payTheNamedBill } from '../test/support/provider';
import { expect, test } from './fixtures';

const WATER = { title: 'Water', amount: '120', due: '2027-01-16' };

test('1. Empty start', async ({ app }) => {
  await expect(app.button('Add your first bill')).toBeVisible();
  await expect(app.button('AI Entry')).toBeHidden();
});

test('2. Partial payment', async ({ app, page }) => {
  await app.addBill(WATER);
  await app.tap('Record Payment');
  await expect(app.field('Amount')).toHaveValue('120.00');
  await app.fill({ Amount: '50' });
  await expect(app.text('Leaves $70.00 · 42% paid')).toBeVisible();
  await app.tap('Save');
  await expect(app.group('Remaining: $70.00')).toBeVisible();

  await page.reload();
  await app.openBill('Water');
  await expect(app.group('Remaining: $70.00')).toBeVisible();
  await expect(app.text(/^Partial$/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Payment progress' })).toHaveAttribute('aria-valuenow', '42');
});

test('3. Pay off', async ({ app, page }) => {
  await app.addBill(WATER);
  await app.pay('50');
  await app.pay('70');
  await expect(app.group('Remaining: $0.00')).toBeVisible();
  await expect(app.button(/^Payment of/)).toHaveText([/\$70.00.*Paid in full/, /\$50.00.*\$70.00 left/]);
  await page.reload();
  await expect(app.region('Recently paid')).toContainText('1 bill · $120.00');
});

test('4. Monthly recurrence', async ({ app, page }) => {
  await app.addBill({ title: 'Rent', amount: '900', due: '2027-01-31', recurrence: 'Monthly' });
  await app.tap('Mark Paid in Full');
  await app.tap(/^Payment of/);
  await app.tap('Delete Payment');
  await app.answer('Delete');
  await app.tap('Mark Paid in Full');
  await app.tap('Next bill, Due Feb 28 · Unpaid');
  await expect(app.button('Previous bill, Due Jan 31 · Paid')).toBeVisible();
  await page.reload();
  await app.tab('Bills');
  await app.choose('All');
  await expect(app.rows()).toHaveText([/Rent.*Jan 31/, /Rent.*Feb 28/]);
});

test('5. Overdue', async ({ app, page }) => {
  await app.addBill({ title: 'Gas', amount: '64.30', due: '2027-01-05' });
  await page.reload();
  await expect(app.region('Overdue')).toContainText('1 bill · $64.30');
  await expect(app.region('Next up').getByRole('button', { name: /^Gas, .*1 day overdue/ })).toBeVisible();
});

test('6. Filter', async ({ app }) => {
  await app.restore(backupOf(FILTER_BILLS));
  await app.tab('Bills');
  await app.tap('Filters');
  await app.fill({ Category: 'Utilities' });
  await app.toggle('Partially paid only').click();
  await app.tap('Apply');
  await expect(app.rows()).toHaveText([/Late gas/, /Water/]);
  await expect(app.button('Filters (2)')).toBeVisible();
  await app.tap('Clear');
  await app.choose('All');
  await expect(app.rows()).toHaveCount(5);
});

test('7. CSV round trip', async ({ app }) => {
  await app.addBill({ ...WATER, Company: '=Otter, "Water"' });
  await app.pay('50', { 'Reference number': '007' });
  await app.back();
  await app.settingsPage('Data');
  const files = await app.download(/^Export CSV/, 2);
  await app.back();
  await app.tab('Home');
  await app.openBill('Water');
  await app.tap('Delete');
  await app.answer('Delete');
  await app.tap('Restore or import');

  files['bills-2027-01-06.csv'] += 'x,Broken,lots,USD,2027-02-01,Other,,,none\r\n';
  await app.pick(/^Import CSV/, files);
  await app.tap('Import');
  await expect(app.text('Import finished.')).toBeVisible();
  for (const fact of ['Rows read: 3', 'Bills created: 1', 'Payments created: 1', 'Rows skipped: 1'])
    await expect(app.group(fact)).toBeVisible();
  await expect(app.region('Skipped')).toContainText('Row 3 of bills-2027-01-06.csvAmount: Enter the amount in figures');
  await app.tap('Done');
  await app.back();
  await app.openBill('Water');
  await expect(app.group('Company: =Otter, "Water"')).toBeVisible();
  await expect(app.button(/^Payment of \$50.00.*\$70.00 left.*Ref. 007/)).toBeVisible();
});

test('8. Backup restore', async ({ app, provider }) => {
  await app.setUpAi(provider.url, GOOD_KEY);
  await app.addBill(WATER);
  await app.back();
  await app.settingsPage('Data');
  const [backup] = Object.values(await app.download(/^Create JSON Backup/));
  await app.back();
  await app.tab('Home');
  await app.tap('Mark Paid in Full');
  await app.addBill({ ...WATER, title: 'Extra' });
  await app.back();

  await app.restore(backup);
  await app.settingsPage('Data');
  const [again] = Object.values(await app.download(/^Create JSON Backup/));
  expect({ ...JSON.parse(again), exportedAt: 0 }).toEqual({ ...JSON.parse(backup), exportedAt: 0 });
  expect(String(backup)).not.toContain(GOOD_KEY);
  await app.back();
  await app.settingsPage('AI Entry');
  await app.tap('Test');
  await expect(app.text(/^It works/)).toBeVisible();
});

test('9 and 10. A browser shows no reminders, says so, and saves bills and settings', async ({ app, page }) => {
  await app.addBill(WATER);
  await app.back();
  await app.tab('Settings');
  await expect(app.text(/^Reminders need the phone app/)).toBeVisible();
  await app.fill({ 'Time of day': '18:30', 'Due soon window': '14 days' });
  await app.tab('Home');
  await expect(app.region('Due in the next 14 days')).toContainText('1 bill · $120.00');
  await page.reload();
  await app.tab('Settings');
  await expect(app.field('Time of day')).toHaveValue('18:30');
});

test('11. AI Entry confirmation', async ({ app, provider }) => {
  await app.restore(
    backupOf([
      { title: 'Water', amount: 30, dueDate: '2027-01-07' },
      { title: 'Electricity', amount: 84.2, dueDate: '2027-01-09' },
    ]),
  );
  await app.setUpAi(provider.url, GOOD_KEY);
  provider.reply = payTheNamedBill;
  await app.ask('paid electricity 45 today');
  await expect(app.text('Balance $84.20 before, $39.20 after')).toBeVisible();
  await app.tap('Discard');
  await expect(app.region('Partially paid')).toContainText('0 bills');

  await app.ask('paid electricity 45 today');
  await app.button('Confirm').dblclick();
  await expect(app.region('Partially paid')).toContainText('1 bill · $39.20');
  await expect(app.button(/^Electricity, \$39.20 left/)).toBeVisible();
});

test('12. Bad key', async ({ app, provider, page }) => {
  await app.setUpAi(provider.url, 'sk-wrong-5521');
  await app.ask('water 20 tomorrow');
  await expect(app.text(/key rejected/)).toBeVisible();
  await expect(app.field('Describe a bill or a payment')).toHaveValue('water 20 tomorrow');
  expect(await page.content()).not.toContain('sk-wrong');
  await page.reload();
  await expect(app.heading('No bills yet')).toBeVisible();
});
