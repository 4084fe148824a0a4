import { backupOf } from '../test/support/backups';
import { expect, test } from './fixtures';

const TWO = backupOf([
  { title: 'Rent', amount: 900, dueDate: '2027-01-07', recurrence: 'monthly' },
  { title: 'Water', amount: 120, dueDate: '2027-01-08' },
]);

test('a part payment takes 3 taps, paying in full 2, Next up 1 and Undo 1', async ({ app, page }) => {
  await app.restore(TWO);
  await app.openBill('Water');
  await app.tap('Record Payment');
  await expect(app.field('Amount')).toBeFocused();
  await expect(app.field('Amount')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('50');
  await app.tap('Save');
  await expect(app.group('Remaining: $70.00')).toBeVisible();
  await app.back();

  await app.openBill('Water');
  await app.tap('Mark Paid in Full');
  await expect(app.group('Remaining: $0.00')).toBeVisible();
  await app.back();

  await app.tap('Mark Paid in Full');
  await expect(app.text('$900.00 paid on “Rent”. Next bill due Feb 7.')).toBeVisible();
  await app.tap('Undo');
  await app.tab('Bills');
  await app.choose('All');
  await expect(app.rows()).toHaveText([/Rent\$900.00Due tomorrow/, /Water.*Paid/]);
});

test('a finger that keeps tapping pays one bill only', async ({ app, page }) => {
  await app.restore(TWO);
  const { x, y } = await app.button('Mark Paid in Full').boundingBox();
  for (let tap = 0; tap < 14; tap += 1) await page.mouse.click(x + 50, y + 20, { delay: 150 });
  await expect(app.region('Next up')).toContainText('Water');
  await expect(app.region('Recently paid')).toContainText('1 bill · $900.00');
});

test('a double tap on Save stores one bill and one payment', async ({ app }) => {
  await app.tap('Add Bill');
  await app.fill({ Title: 'Water', Amount: '120' });
  await app.button('Save').dblclick();
  await app.tap('Record Payment');
  await app.fill({ Amount: '50' });
  await app.button('Save').dblclick();
  await expect(app.button(/^Payment of/)).toHaveCount(1);
  await app.back();
  await app.tab('Bills');
  await expect(app.rows()).toHaveCount(1);
});

test('bad input gets an error under its field and is kept, and leaving asks first', async ({ app, page }) => {
  await app.tap('Add Bill');
  await app.fill({ Title: 'x'.repeat(81), Amount: '1.250', 'Due date': '', Category: 'Add new category…' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([/at most 80/, /could be thousands/, /real date/, /category name/]);
  await expect(app.field('Amount')).toHaveValue('1.250');
  await app.tap('Cancel');
  await app.answer('Keep editing');
  await page.goBack();
  await app.answer('Keep editing');

  await app.fill({ Title: '<b>Vet</b>', Amount: '1,250', 'Due date': '2027-02-01', 'New category name': 'Pets' });
  await app.tap('Save');
  await expect(app.heading('<b>Vet</b>')).toBeVisible();
  await expect(app.group('Category: Pets')).toBeVisible();
});

test('the browser’s Back button walks back through the app', async ({ app, page }) => {
  await app.restore(TWO);
  await app.openBill('Water');
  await app.tap('Record Payment');
  await page.goBack();
  await expect(app.button('Edit')).toBeVisible();
  await page.goBack();
  await expect(app.region('Next up')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe('/');
});

test('an overpayment, a final amount, a changed currency and ending a series', async ({ app }) => {
  await app.addBill({ title: 'Power', amount: '84.20', due: '2027-01-10', recurrence: 'Monthly' });
  await app.tap('Record Payment');
  await app.fill({ Amount: '100' });
  await app.tap('Save');
  await expect(app.dialog()).toContainText('$15.80 more than is left on the bill');
  await app.answer('Record overpayment');
  await expect(app.text('Overpaid by $15.80').first()).toBeVisible();
  await app.tap('Undo');

  await app.tap('Record Payment');
  await app.fill({ Amount: '71.05' });
  await app.toggle('This is the final amount').click();
  await app.tap('Save');
  await expect(app.group('Amount: $71.05')).toBeVisible();

  await app.tap('Edit');
  await app.fill({ Currency: 'EUR' });
  await app.tap('Save');
  await expect(app.dialog()).toContainText('$71.05 already paid will count as €71.05');
  await app.answer('Change currency');
  await app.answer('This bill only');
  await app.tap(/^Next bill, /);
  await app.tap('Edit');
  await app.tap('Delete Bill');
  await expect(app.dialog()).toContainText('This ends the series');
  await app.answer('Delete');
  await app.openBill('Power');
  await app.tap('Create next bill');
  await expect(app.button(/^Next bill, Due Feb 10/)).toBeVisible();
});

test('a bill turns overdue at midnight while the app is open', async ({ app, page }) => {
  await app.restore(TWO);
  await page.clock.fastForward('39:30:00');
  await expect(app.region('Next up')).toContainText('Due today');
  await expect(app.region('Overdue')).toContainText('0 bills');
  await page.clock.fastForward('31:00');
  await expect(app.region('Overdue')).toContainText('1 bill · $900.00');
});

test('categories are added, renamed and deleted with their bills moved', async ({ app }) => {
  await app.addBill({ title: 'Vet', amount: '5', Category: 'Add new category…', 'New category name': 'Pets' });
  await app.back();
  await app.settingsPage('Categories');
  await app.tap('Add Category');
  await app.fill({ Name: 'PETS' });
  await app.tap('Save');
  await expect(app.text('There is already a category named “Pets”.')).toBeVisible();
  await app.fill({ Name: 'Animals' });
  await app.choose('Rose');
  await app.tap('Save');
  await app.tap('Pets');
  await app.fill({ 'If deleted, move its bills to': 'Animals' });
  await app.tap('Delete Category');
  await expect(app.dialog()).toContainText('1 bill will move to “Animals”');
  await app.answer('Delete');
  await app.tap('Animals');
  await app.fill({ Name: 'Dog' });
  await app.tap('Save');
  await app.back();
  await app.tab('Statistics');
  await expect(app.button('Dog: $5.00 · 100%')).toBeVisible();
});
