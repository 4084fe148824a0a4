import { expectAccessible } from './axe';
import { addBillWith, splitInto } from './billPage';
import { goToDay } from './clock';
import { expect, test } from './fixtures';

const DENTIST = { title: 'Dentist', amount: '1800', due: '2027-01-10' };

test('1,800 in 12 monthly parts is overdue only by the part that is late', async ({ app, page }) => {
  await app.addBill(DENTIST);
  await splitInto(app, '12');
  await expect(app.group('Pay-off date: Dec 10, 2027')).toBeVisible();
  await expect(page.getByTestId('part-marks').locator('path')).toHaveAttribute('d', /^(M[^M]+){11}$/);
  await app.tap('Pay $150.00 due Jan 10');
  await expect(app.group('Remaining: $1,650.00')).toBeVisible();

  await goToDay(app, '2027-01-20');
  await expect(app.text('Due in 21 days')).toBeVisible();
  await expect(app.text(/^Partial$/)).toBeVisible();
  await goToDay(app, '2027-02-20');
  await expect(app.group('Overdue: $150.00')).toBeVisible();
  for (const part of ['1, Jan 10, $150.00, Covered', '2, Feb 10, $150.00, Late', '3, Mar 10, $150.00, Due'])
    await expect(app.group(`Part ${part}`)).toBeVisible();
  await expect(app.button('Pay $150.00 due now')).toBeVisible();
  await expectAccessible(app);

  await app.tap('Mark Paid in Full');
  await expect(app.button(/^Payment of \$1,650.00/)).toBeVisible();
  await expect(app.group(/^Part .*Covered$/)).toHaveCount(12);
});

test('a plan by amount starts with what is paid, and its parts can be changed or removed', async ({ app, page }) => {
  await app.addBill({ title: 'Vet', amount: '130', due: '2027-01-10' });
  await app.pay('30');
  await app.tap('Pay in instalments');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 2 to 120.');
  await app.choose('By amount');
  await app.fill({ 'Amount each': '40' });
  await app.choose('Weekly');
  await expect(app.button('Part 1, Jan 6, $30.00, Covered')).toBeVisible();
  await expect(app.button('Part 4, Jan 24, $20.00, Due')).toBeVisible();
  await app.tap('Save');

  await app.tap('Change instalments');
  await app.tap(/^Part 2, /);
  await app.fill({ 'Amount of part 2': 'x' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(/in figures/);
  await expectAccessible(app);
  await app.fill({ 'Amount of part 2': '200' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText('but the bill is $130.00');
  await app.fill({ 'Amount of part 2': '25', 'Due date of part 2': '2027-01-12' });
  await app.tap('Save');
  await expect(app.group('Part 2, Jan 12, $25.00, Due')).toBeVisible();
  await expect(app.group('Part 4, Jan 24, $35.00, Due')).toBeVisible();

  await app.tap('Change instalments');
  await app.tap('Remove plan');
  await expect(app.button('Pay in instalments')).toBeVisible();
  await app.tap('Undo');
  await expect(app.group(/^Part /)).toHaveCount(4);
});

test('autopay takes each part, and one that did not go through is late alone', async ({ app }) => {
  await addBillWith(app, ['Autopay'], DENTIST);
  await splitInto(app, '12');
  await goToDay(app, '2027-02-20');
  await expect(app.group('Paid: $300.00')).toBeVisible();
  await app.group('Payment of $150.00 on Feb 10, 2027').getByRole('button', { name: "Didn't go through" }).click();
  await expect(app.group('Overdue: $150.00')).toBeVisible();
  await expect(app.text('Autopay takes $150.00 on Mar 10.')).toBeVisible();
});
