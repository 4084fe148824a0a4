import { AxeBuilder } from '@axe-core/playwright';
import { addDays } from '../src/domain/calendar/days';
import { writeBackup } from '../src/formats/backup/write';
import { backupOf, FILTER_BILLS } from '../test/support/backups';
import { openHome } from '../test/support/home';
import { ENTERED_ON, enterHousehold } from '../test/support/household';
import { expect, test } from './fixtures';

/** Bills 1 to 69 are paid, and bill 70 is due today. */
const LONG = backupOf(
  Array.from({ length: 200 }, (_, index) => ({
    title: `Bill ${index}`,
    amount: 1,
    dueDate: addDays('2027-01-06', index - 70),
    paid: index > 0 && index < 70 ? [[1, '2026-01-01']] : [],
  })),
);

const row = (app, index) => app.button(new RegExp(`^Bill ${index}, `));
const rows = (app) => app.page.getByTestId('list-row').getByRole('button');
const tick = (app, title) => app.page.getByRole('checkbox', { name: new RegExp(`^${title}, `) }).click();

async function openBills(app, backup) {
  await app.restore(backup);
  await app.tab('Bills');
  await expect(rows(app).first()).toBeVisible();
}

/** Tries until it arrives, because FlashList undoes a scroll in its first 100 ms and pages load on the way. */
async function scrollTo({ page }, target, step) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    if (await target.isVisible())
      await target.evaluate((element) => element.scrollIntoView({ block: 'center' }), null, { timeout: 500 });
    else await page.mouse.wheel(0, step);
    await expect(target).toBeInViewport({ ratio: 0.9, timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('search takes hyphens, references and one wrong letter, in paid bills too', async ({ app }) => {
  const bills = ['Netflix', 'Insurance', 'Dentist', 'Rent', 'Wi-Fi'].map((title) => ({
    title,
    amount: 9,
    dueDate: '2027-01-20',
  }));
  const water = {
    title: 'Water',
    amount: 9,
    dueDate: '2026-03-01',
    paid: [[9, '2026-03-01', { reference: 'HW-4471' }]],
  };
  await openBills(app, backupOf([...bills, water]));
  const searches = {
    netlfix: /Netflix/,
    insruance: /Insurance/,
    dentsit: /Dentist/,
    remt: /Rent/,
    watr: /Water/,
    wifi: /Wi-Fi/,
    'hw-4471': /Water/,
    rent: /Rent/,
  };
  for (const [typed, found] of Object.entries(searches)) {
    await app.fill({ 'Search bills': typed });
    await expect(rows(app), typed).toHaveText([found]);
  }
  await app.choose('Paid');
  await app.tap('Look in all bills');
  await expect(rows(app)).toHaveText([/Rent/]);
  await app.fill({ 'Search bills': 'mortgage' });
  await app.tap('Clear search and filters');
  await expect(rows(app)).toHaveCount(5);
});

test('a filter from Home or from the sheet is shown, and can be removed', async ({ app }) => {
  await app.restore(backupOf(FILTER_BILLS));
  await app.tap('See all: Partially paid');
  await expect(rows(app)).toHaveText([/Late gas/, /Water/, /Dentist/]);
  await app.tap('Remove filter: Partially paid only');
  await expect(rows(app)).toHaveCount(4);

  await app.tap('Filters');
  await app.fill({ 'Minimum amount': '70', 'Maximum amount': '50' });
  await app.tap('Apply');
  await expect(app.text('The minimum is above the maximum.')).toBeVisible();
  await app.fill({ 'Minimum amount': '' });
  await app.toggle('Only a chosen month').click();
  await app.tap('Next month');
  await app.tap('Apply');
  await expect(app.heading('No bills match')).toBeVisible();
  await app.tap('Remove filter: February 2027');
  await expect(rows(app)).toHaveText([/Water/, /Sewage.*Paid/]);
  await expect(app.button('Filters (1)')).toBeVisible();
});

test('deleting a category drops its filter', async ({ app }) => {
  const backup = JSON.parse(
    backupOf([...FILTER_BILLS, { title: 'Vet', categoryId: 'pets', amount: 5, dueDate: '2027-01-09' }]),
  );
  backup.categories.push({ id: 'pets', name: 'Pets', color: '#336699', builtIn: false });
  await openBills(app, JSON.stringify(backup));
  await app.tap('Filters');
  await app.fill({ Category: 'Pets' });
  await app.tap('Apply');
  await expect(rows(app)).toHaveText([/Vet/]);
  await app.settingsPage('Categories');
  await app.tap(/^Pets/);
  await app.tap(/^Delete/);
  await app.answer('Delete');
  await app.back();
  await app.tab('Bills');
  await expect(rows(app)).toHaveCount(5);
  await expect(app.button('Filters')).toBeVisible();
});

test('an old open bill brings no paid history into Open, and Paid starts at the newest', async ({ app }) => {
  await openBills(app, LONG);
  await expect(row(app, 0)).toBeInViewport();
  await expect(row(app, 70)).toBeInViewport();
  await scrollTo(app, row(app, 199), 3000);
  await app.choose('Paid');
  await expect(row(app, 69)).toBeInViewport();
  await scrollTo(app, row(app, 1), 3000);
  await app.choose('All');
  await expect(app.text('200 bills in all')).toBeInViewport();
  await expect(row(app, 0)).toBeInViewport();
});

test('a new bill that is due before all others is in view', async ({ app }) => {
  await openBills(app, LONG);
  for (const [title, due] of [
    ['Early', '2026-02-01'],
    ['Earlier', '2026-01-01'],
  ]) {
    await app.addBill({ title, amount: '5', due });
    await app.back();
    await expect(app.button(new RegExp(`^${title}, `))).toBeInViewport({ ratio: 0.9 });
    await scrollTo(app, row(app, 85), 400);
  }
});

test('the list keeps its place under a bill, and returns to it after a search', async ({ app }) => {
  await openBills(app, LONG);
  await scrollTo(app, row(app, 100), 400);
  const { y } = await row(app, 100).boundingBox();
  await row(app, 101).click();
  await app.tap('Mark Paid in Full');
  await app.back();
  await expect(row(app, 100)).toBeVisible();
  await expect(row(app, 101)).toHaveCount(0);
  expect((await row(app, 100).boundingBox()).y).toBeCloseTo(y, -1);

  await app.fill({ 'Search bills': '115' });
  await expect(rows(app)).toHaveText([/Bill 115/]);
  await app.fill({ 'Search bills': '5' });
  await expect(row(app, 5)).toBeInViewport({ ratio: 0.9 });
  await app.fill({ 'Search bills': '99' });
  await row(app, 99).click();
  await app.tap('Mark Paid in Full');
  await app.back();
  await expect(row(app, 99)).toContainText('Paid');
  await app.tap('Clear search');
  await expect(row(app, 100)).toBeInViewport({ ratio: 0.9 });
  await expect(row(app, 99)).toHaveCount(0);
});

test('the list, built at launch, never shows a balance from before a payment', async ({ app, page }) => {
  await app.restore(backupOf(FILTER_BILLS));
  await page.reload();
  await expect(page.getByTestId('list-row').filter({ hasText: 'Late gas' })).toBeAttached();
  await app.openBill('Late gas');
  await app.tap('Mark Paid in Full');
  await expect(app.button('Undo')).toBeVisible();
  await app.back();
  await page.evaluate(() => {
    window.shown = '';
    new MutationObserver(() => {
      for (const cell of document.querySelectorAll('[data-testid="list-row"]'))
        if (cell.checkVisibility({ visibilityProperty: true })) window.shown += cell.textContent;
    }).observe(document.body, { subtree: true, attributes: true, characterData: true });
  });
  await app.tab('Bills');
  await expect.poll(() => page.evaluate(() => window.shown)).toContain('Water');
  expect(await page.evaluate(() => window.shown)).not.toContain('Late gas');
});

test('selected bills are totalled by currency, and only recurring ones without payments are skipped', async ({
  app,
}) => {
  await openBills(
    app,
    backupOf([
      { title: 'Gym', amount: 24, dueDate: '2027-01-20', recurrence: 'monthly' },
      { title: 'Ferry', amount: 30, currency: 'EUR', dueDate: '2027-01-21' },
      { title: 'Water', amount: 40, dueDate: '2027-01-22', recurrence: 'monthly', paid: [[10, '2027-01-01']] },
    ]),
  );
  await app.tap('Select');
  await expect(app.button('Pay')).toBeDisabled();
  for (const title of ['Gym', 'Ferry', 'Water']) await tick(app, title);
  await expect(app.region('Selected bills')).toContainText('3 selected€30.00$54.00');
  await app.tap('Skip');
  await expect(app.dialog()).toContainText(/Skip 1 bill for \$24.00\?Gym, due Jan 20.*2 of the selected bills stay/s);
  await app.answer('Skip');
  await expect(app.button(/^Gym, .*Feb 20/)).toBeVisible();
  await app.tap('Undo');
  await expect(rows(app)).toHaveText([/Gym/, /Ferry/, /Water/]);
});

test.describe('a household that was left alone until 20 March', () => {
  test.use({ now: new Date('2027-03-20T10:00:00-07:00') });
  test.beforeEach(async ({ app }) => {
    const home = await openHome({ today: ENTERED_ON });
    await enterHousehold(home);
    await home.travelTo('2027-03-20');
    await openBills(app, writeBackup(await home.household(), '2027-03-20T10:00:00.000Z'));
  });

  test('pays all that is overdue in four taps, each on its due date, with one Undo', async ({ app }) => {
    await expect(app.group('Overdue: $5,462.25')).toBeVisible();
    await expect(
      app.button(
        /^Dentist, \$150.00 left, Overdue since Jan 10, Instalment 1 of 12, \$450.00 overdue in all, \$1,800.00 left in all/,
      ),
    ).toBeVisible();
    await app.tap('Select');
    await app.tap('Select: Overdue');
    await expect(app.region('Selected bills')).toContainText('14 selectedabout $5,462.25');
    await app.tap('Pay');
    await app.answer('Each on its due date');
    await expect(app.text('Recorded about $5,462.25 on 14 bills.')).toBeVisible();
    await expect(app.group(/^Open balance/)).toBeVisible();
    await expect(app.group(/^Overdue/)).toHaveCount(0);
    await app.tap('Undo');
    await expect(app.group('Overdue: $5,462.25')).toBeVisible();
  });

  test('sees what each series costs, and goes from expected periods to Calendar', async ({ app, page }) => {
    await app.choose('Recurring');
    await expect(app.group('Cost per month: $3,328.18')).toBeVisible();
    await app.tap('Bins, $28.65 a month, Every 2 months, $57.30, $343.80 a year');
    await expect(app.button('Stop repeating')).toBeAttached();
    await app.back();

    await app.tap('Filters');
    await app.toggle('Only a chosen month').click();
    await app.tap('Next year');
    await app.tap('Apply');
    await expect(rows(app)).toHaveText([/Cloud storage/, /expected, no bills yet/]);
    await rows(app).last().click();
    await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
    await expect(app.text('March 2028').first()).toBeVisible();
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`meets no accessibility violation in ${colorScheme}`, async ({ app, page }) => {
      async function scan(ready) {
        await expect(ready).toBeVisible();
        const { violations } = await new AxeBuilder({ page }).include('[role="main"]').analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
      }
      await page.emulateMedia({ colorScheme });
      await app.choose('Recurring');
      await scan(app.group(/^Cost per month/));
      await app.tap('Filters');
      await app.choose('30 days');
      await app.tap('Apply');
      await scan(app.group(/^To pay/));
      await app.tap('Select');
      await app.tap('Select: All');
      await scan(page.getByRole('checkbox', { checked: true }).first());
    });
  }
});
