import { expectAccessible } from './axe';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.tap('Restore or import'));

const pick = (app, content) => app.pick(/^Import CSV/, { 'sheet.csv': content });

test('columns and words are chosen once for a header', async ({ app, page }) => {
  await pick(app, 'Who,Ding,Knete,Due,Repeats\nSam,Window cleaner,18,2027-02-01,bimonthly\n');
  await app.field('Ding').selectOption({ label: 'Title' });
  await app.tap('Continue');
  await expect(app.text('Choose what it means.')).toBeVisible();
  await expectAccessible(app);
  await app.field('“bimonthly” means').selectOption({ label: 'Every 2 months' });
  await app.tap('Continue');
  await expect(app.region('New series')).toContainText('Window cleaner$18.00Every 2 months');
  await app.tap('Import');
  await app.tap('Done');

  await pick(app, 'Who,Ding,Knete,Due,Repeats\nSam,Bins,57,2027-02-01,bimonthly\n');
  await expect(app.region('New bills')).toContainText('Bins$57.00');
  await app.tap(/^Columns, Columns ignored: Who/);
  await expect(app.field('Knete')).toHaveValue('amount');
});

test('questions are asked in turn, a skipped row is corrected, and Undo takes it all back', async ({ app, page }) => {
  await pick(
    app,
    Buffer.from('Name,Monthly Cost,Due\nMüll,9,03/04/2026\nTV,5,05/06/2026\nPower,varies,02/02/2027\n', 'latin1'),
  );
  await app.tap('Müll (Western)');
  await app.tap('Month first: Mar 4, 2026');
  await expect(app.button('Continue')).toBeDisabled();
  await app.back();
  await app.tap('Day first: Apr 3, 2026');
  await page
    .getByRole('radiogroup', { name: 'For all of them' })
    .getByRole('radio', { name: 'Start from the next due date' })
    .click();
  await app.tap('Continue');
  await app.tap(/^Power, Row 4/);
  await app.fill({ 'Monthly Cost': '90' });
  await app.tap('Use this row');
  await expect(app.region('New bills')).toContainText('Powerabout $90.00Feb 2, 2027 · MonthlyMüll$9.00Feb 3, 2027');
  await expect(app.button('Import')).toBeEnabled();
  await expectAccessible(app);
  await app.tap('Import');
  await app.tap('Undo');
  await expect(app.text(/^0 bills and 0 payments/)).toBeVisible();
});

test('a corrected sheet offers an update, shows old and new, and leaves the rest out', async ({ app, page }) => {
  const sheet = (amount) => `Name,Cost,Due,Repeats\nGym,${amount},2027-02-01,monthly\nVet,60,2027-02-02,\n`;
  await pick(app, sheet(25));
  await app.tap('Import');
  await app.tap('Done');
  await pick(app, sheet(26));
  await app.choose('Update');
  await expectAccessible(app);
  await app.tap('Continue');
  await expect(app.region('Updates')).toContainText('Amount: $25.00 → $26.00');
  await expect(app.group('Rows unchanged: 1')).toBeVisible();
  await app.toggle('This and later bills').click();
  await expect(app.toggle('This and later bills')).toBeChecked();
  await app.tap('Import');
  await app.tap('Done');

  await pick(app, sheet(26));
  await expect(app.button('Import')).toBeDisabled();
  await app.toggle('Leave out 2 rows that are already stored').click();
  await expect(app.group('Bills created: 2')).toBeVisible();
});

test('reading 200,000 rows shows its progress and can be cancelled', async ({ app, page }) => {
  const rows = Array.from({ length: 200_000 }, (_, row) => `Bill ${row},5,2027-02-01`);
  await pick(app, `Name,Monthly Cost,Due\n${rows.join('\n')}`);
  await expect(page.getByRole('progressbar', { name: 'Reading…' })).toBeVisible();
  await app.tap('Cancel');
  await expect(app.text(/^0 bills and 0 payments/)).toBeVisible();
});
