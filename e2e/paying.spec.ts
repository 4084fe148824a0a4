import { expectAccessible } from './axe';
import { addBillWith } from './billPage';
import { goToDay } from './clock';
import { expect, test } from './fixtures';

const RENT = { title: 'Rent', amount: '900', due: '2027-01-10', recurrence: 'Monthly' };
const POWER = { title: 'Power', amount: '96.40', due: '2027-01-18', recurrence: 'Monthly' };

async function payAsFinal(app, amount, { alsoLater = false } = {}) {
  await app.tap('Record Payment');
  await app.fill({ Amount: amount });
  await app.toggle('This is the final amount').check();
  if (alsoLater) await app.toggle('Also for later bills').check();
  await app.tap('Save');
}

/** Checks the open bill and the one after it, and comes back. */
async function expectAmounts(app, own, next) {
  await expect(app.group(`Amount: ${own}`)).toBeVisible();
  await app.tap(/^Next bill, /);
  await expect(app.button(/^Previous bill, /)).toBeVisible();
  await expect(app.group(`Amount: ${next}`)).toBeVisible();
  await app.tap(/^Previous bill, /);
}

test('the form shows and saves the new figures after an Undo behind it', async ({ app }) => {
  await app.addBill({ title: 'Water', amount: '120' });
  await app.pay('50');
  await app.tap('Record Payment');
  await expect(app.text('Leaves $0.00 · 100% paid')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('Leaves $50.00 · 58% paid')).toBeVisible();
  await expect(app.text(/^\$120.00 left/)).toBeVisible();
  await app.tap('Save');
  await expect(app.group('Remaining: $50.00')).toBeVisible();
});

test('another currency and an invisible title are refused', async ({ app, page }) => {
  await app.tap('Add Bill');
  await app.fill({ Title: '\u200b\u200d\u2060', Amount: '20 EUR' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter a title.', /must be in USD/]);
  await app.fill({ Title: 'Water', Amount: '$120' });
  await app.tap('Save');
  await app.tap('Record Payment');
  await app.fill({ Amount: '20 EUR' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([/must be in USD, not “EUR”/]);
});

test('Mark Paid in Full goes on with the usual method', async ({ app }) => {
  await app.addBill(RENT);
  await app.pay('900', { Method: 'Bank transfer' });
  for (const day of ['Feb 10', 'Mar 10']) {
    await app.tap(new RegExp(`^Next bill, Due ${day}`));
    await app.tap('Mark Paid in Full');
    await expect(app.button(/^Payment of \$900.00/)).toContainText('Bank transfer');
  }
});

test('a final amount changes one bill, and stays final when it is corrected', async ({ app }) => {
  await app.addBill(RENT);
  await payAsFinal(app, '7.10');
  await expectAmounts(app, '$7.10', '$900.00');
  await app.tap(/^Payment of/);
  await expect(app.toggle('This is the final amount')).toBeChecked();
  await expectAccessible(app);
  await app.fill({ Amount: '950' });
  await app.tap('Save');
  await expect(app.group('Amount: $950.00')).toBeVisible();
  await app.tap('Undo');
  await expect(app.group('Amount: $7.10')).toBeVisible();

  await app.tap(/^Payment of/);
  await app.fill({ Amount: '71.05' });
  await app.tap('Save');
  await expectAmounts(app, '$71.05', '$900.00');

  await app.tap(/^Payment of/);
  await app.toggle('This is the final amount').uncheck();
  await expect(app.text('Leaves $828.95 · 8% paid')).toBeVisible();
  await app.tap('Save');
  await expect(app.group('Remaining: $828.95')).toBeVisible();
});

test('deleting a final payment that was also for later bills puts them all back', async ({ app }) => {
  await app.addBill(RENT);
  await payAsFinal(app, '300', { alsoLater: true });
  await expectAmounts(app, '$300.00', '$300.00');
  for (const undoes of [true, false]) {
    await app.tap(/^Payment of/);
    await app.tap('Delete Payment');
    await expect(app.dialog()).toContainText(
      '“Rent” due Jan 10, 2027, with any receipts. The bill goes back to $900.00.',
    );
    await app.answer('Delete');
    await expect(app.text('Payment deleted.')).toBeVisible();
    if (undoes) await app.tap('Undo');
  }
  await expectAmounts(app, '$900.00', '$900.00');
});

test('2,000 on a rent of 900 goes toward later bills, with the split first and one Undo', async ({ app }) => {
  await app.addBill(RENT);
  await app.tap('Record Payment');
  await app.fill({ Amount: '2,000' });
  await app.tap('Save');
  await expect(app.dialog()).toContainText(/\$900.00 for Jan 10.*\$900.00 for Feb 10.*\$200.00 for Mar 10/s);
  await app.answer('Go toward later bills');
  await expect(app.group('Paid: $900.00')).toBeVisible();
  await expect(app.button('Next bill, Due Feb 10 · Paid')).toBeVisible();
  await app.tap('Undo');
  await expect(app.group('Paid: $0.00')).toBeVisible();
  await expect(app.button(/^Next bill, /)).toHaveCount(0);
});

test('a part payment leaves an estimate, and Mark Paid in Full asks for the real amount', async ({ app }) => {
  await addBillWith(app, ['Amount varies'], POWER);
  await app.tap('Create next bill');
  await app.tap(/^Next bill, /);
  await expect(app.group('Amount: about $96.40')).toBeVisible();
  await app.pay('40');
  await expect(app.group('Remaining: about $56.40')).toBeVisible();

  await app.tap('Mark Paid in Full');
  await app.fill({ Amount: '63.10' });
  await expect(app.text('Changes the bill from $96.40 to $103.10 and settles it.')).toBeVisible();
  await app.tap('Save');
  await expect(app.group('Amount: $103.10')).toBeVisible();
  await app.tap(/^Next bill, /);
  await expect(app.group('Amount: about $103.10')).toBeVisible();
});

test('autopay pays an estimate, which is then confirmed, and a payment can fail to go through', async ({ app }) => {
  await addBillWith(app, ['Autopay', 'Amount varies'], POWER);
  await app.tap('Create next bill');
  await app.tap(/^Next bill, /);
  await expect(app.text('Autopay takes about $96.40 on Feb 18.')).toBeVisible();
  await goToDay(app, '2027-02-20');
  await expect(app.button(/^Payment of about \$96.40 on Feb 18/)).toContainText('Automatic');
  await expectAccessible(app);

  await app.tap('Confirm amount');
  await app.fill({ Amount: '101.20' });
  await expectAccessible(app);
  await app.tap('Save');
  await expect(app.button(/^Payment of \$101.20 on Feb 18/)).toContainText('Automatic');

  await app.tap("Didn't go through");
  await expect(app.group('Remaining: $101.20')).toBeVisible();
  await expect(app.text('2 days overdue')).toBeVisible();
  await expect(app.text(/^Autopay will not take \$101.20/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.group('Remaining: $0.00')).toBeVisible();
});

test('Delete names the date, and a deleted middle month cannot be created again', async ({ app }) => {
  await app.addBill(RENT);
  await app.tap('Create next bill');
  await app.tap(/^Next bill, /);
  await app.tap('Create next bill');
  await expect(app.button(/^Next bill, Due Mar 10/)).toBeVisible();
  await app.tap('Delete');
  await expect(app.dialog()).toContainText('Delete “Rent” due Feb 10, 2027?');
  await expect(app.dialog()).not.toContainText('ends the series');
  await app.answer('Delete');
  await app.openBill('Rent');
  await expect(app.button(/^Next bill, Due Mar 10/)).toBeVisible();
  await expect(app.button('Create next bill')).toHaveCount(0);
  await app.tap('Undo');
  await expect(app.button(/^Next bill, Due Feb 10/)).toBeVisible();
});

test('Delete on the latest bill offers Skip, and otherwise ends the series', async ({ app }) => {
  await app.addBill(RENT);
  await app.tap('Delete');
  await expect(app.dialog()).toContainText('This ends the series');
  await app.answer('Skip');
  await app.openBill('Rent');
  await expect(app.group('Due date: Feb 10, 2027')).toBeVisible();
  await expect(app.button('Monthly, Next due Mar 10')).toBeVisible();

  await app.tap('Create next bill');
  await app.tap(/^Next bill, /);
  await expect(app.group('Due date: Mar 10, 2027')).toBeVisible();
  await app.tap('Delete');
  await app.answer('Delete');
  await app.openBill('Rent');
  await expect(app.text(/^This is its last bill/)).toBeVisible();
  await app.tap('Monthly, This series has ended');
  await expect(app.heading('Series')).toBeVisible();
});
