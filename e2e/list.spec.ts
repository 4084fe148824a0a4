import { addDays } from '../src/domain/calendar/days';
import { backupOf, FILTER_BILLS } from '../test/support/backups';
import { expect, test } from './fixtures';

/** Bills 0 to 69 are paid, and bill 70 is due today. */
const LONG = backupOf(
  Array.from({ length: 200 }, (_, index) => ({
    title: `Bill ${index}`,
    amount: 1,
    dueDate: addDays('2027-01-06', index - 70),
    paid: index < 70 ? [[1, '2026-01-01']] : [],
  })),
);

const row = (app, index) => app.button(new RegExp(`^Bill ${index}, `));

/** FlashList undoes any scroll in its first 100 ms. Running the page's clock gets past that on a machine of any speed. */
async function openLongList(app) {
  await app.restore(LONG);
  await app.tab('Bills');
  await expect(row(app, 70)).toBeInViewport({ ratio: 0.9 });
  await app.page.clock.runFor(300);
}

test('search, near spellings, no match, "See all" and the filter sheet', async ({ app }) => {
  await app.restore(backupOf(FILTER_BILLS));
  await app.tap('See all: Partially paid');
  await expect(app.rows()).toHaveText([/Late gas/, /Water/, /Dentist/]);
  await app.tap('Clear');
  await app.fill({ 'Search bills': 'electrcity' });
  await expect(app.rows()).toHaveText([/Electricity/]);
  await app.fill({ 'Search bills': 'rent' });
  await app.tap('Clear search and filters');

  await app.tap('Filters');
  await app.fill({ 'Minimum amount': '70', 'Maximum amount': '50' });
  await expect.poll(async () => (await app.heading('Filters').boundingBox()).y).toBeGreaterThan(100);
  await app.tap('Apply');
  await expect(app.text('The minimum is above the maximum.')).toBeVisible();
  await app.fill({ 'Maximum amount': '200' });
  await app.toggle('Only a chosen month').click();
  await app.tap('Next month');
  await app.tap('Apply');
  await expect(app.rows()).toHaveText([/Dentist/]);
});

test('a long list opens at the first open bill, and scrolls to both ends', async ({ app, page }) => {
  await openLongList(app);
  await expect(row(app, 68)).not.toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(app, 199)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    if (await app.button('Show earlier bills').isVisible())
      await app.button('Show earlier bills').click({ timeout: 500 });
    await expect(row(app, 0)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await app.field('Search bills').click();
  await page.keyboard.type('bill 1', { delay: 150 });
  await expect(app.field('Search bills')).toHaveValue('bill 1');
  await expect(row(app, 1)).toBeInViewport();
  await app.tap('Clear search');
  await expect(row(app, 0)).toBeInViewport({ ratio: 0.9 });
});

test('clearing a search returns to the same place, with what was paid meanwhile', async ({ app, page }) => {
  await app.restore(LONG);
  await app.tab('Bills');
  await app.field('Search bills').click();
  await expect(row(app, 70)).toBeInViewport({ ratio: 0.9 });
  await expect(row(app, 0)).toHaveCount(0);
  await page.keyboard.type('72');
  await expect(app.rows()).toHaveText([/Bill 72/, /Bill 172/]);
  await row(app, 72).click();
  await app.tap('Mark Paid in Full');
  await app.back();
  await expect(row(app, 72)).toContainText('Paid');
  await app.tap('Clear search');
  await expect(row(app, 70)).toBeInViewport({ ratio: 0.9 });
  await expect(row(app, 68)).not.toBeInViewport();
  await expect(row(app, 72)).toContainText('Paid');
});

test('a widened search starts at its first result', async ({ app, page }) => {
  await app.restore(LONG);
  await app.tab('Bills');
  await app.fill({ 'Search bills': '115' });
  await expect(app.rows()).toHaveText([/Bill 115/]);
  await page.waitForTimeout(300);
  await app.fill({ 'Search bills': '5' });
  // The list corrects its position for a moment after its rows change.
  await page.waitForTimeout(500);
  await expect(row(app, 5)).toBeInViewport({ ratio: 0.9 });
  await expect(row(app, 45)).toBeInViewport();
});

test('the list goes back to the first open bill when other records replace it', async ({ app }) => {
  await app.restore(backupOf([{ id: 'only', title: 'Only', amount: 1, dueDate: '2027-01-06' }]));
  await app.tab('Bills');
  await expect(app.rows()).toHaveText([/Only/]);
  await openLongList(app);
  await expect(row(app, 68)).not.toBeInViewport();
});

test('earlier bills appear above without moving the list', async ({ app, page }) => {
  await openLongList(app);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(app.button('Show earlier bills')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await page.waitForTimeout(300);
  await app.tap('Show earlier bills');
  await expect(app.button('Show earlier bills')).not.toBeInViewport();
  await expect(row(app, 60)).toBeInViewport({ ratio: 0.9 });
});

test('a filter after one with no match starts at its first result', async ({ app, page }) => {
  await openLongList(app);
  for (const minimum of ['5', '1']) {
    await app.tap(/^Filters/);
    await app.fill({ 'Minimum amount': minimum });
    await app.tap('Apply');
    await expect(app.text(minimum === '5' ? /^0 bills$/ : '200 bills')).toBeVisible();
  }
  await page.waitForTimeout(500);
  await expect(row(app, 0)).toBeInViewport({ ratio: 0.9 });
});

test('the list keeps its place, and loads nothing more, while a bill covers it', async ({ app, page }) => {
  await openLongList(app);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 800);
  await expect(row(app, 85)).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(300);
  const { y } = await row(app, 85).boundingBox();
  await row(app, 85).click();
  await app.tap('Mark Paid in Full');
  await page.waitForTimeout(1000);
  expect(await page.getByTestId('list-row').count()).toBeLessThan(20);
  await app.back();
  await expect(row(app, 85)).toContainText('Paid');
  await page.waitForTimeout(500);
  expect((await row(app, 85).boundingBox()).y).toBeCloseTo(y, -1);
});

test('a list too short to scroll shows its paid bills as well', async ({ app, page }) => {
  const bills = [0, 1, 2, 3, 4, 5].map((index) => ({
    title: `Bill ${index}`,
    amount: 1,
    dueDate: addDays('2027-01-01', index),
    paid: index < 5 ? [[1, '2026-01-01']] : [],
  }));
  const showsAll = async () => {
    await page.waitForTimeout(500);
    for (const index of bills.keys()) await expect(row(app, index)).toBeInViewport({ ratio: 0.9 });
  };
  await app.restore(backupOf(bills));
  await app.tab('Bills');
  await showsAll();
  await app.fill({ 'Search bills': '5' });
  await expect(app.rows()).toHaveCount(1);
  await app.tap('Clear search');
  await showsAll();
});

test('the list, built at launch, never shows a balance from before a payment', async ({ app, page }) => {
  await app.restore(backupOf(FILTER_BILLS));
  await page.reload();
  await expect(page.getByTestId('list-row').first()).toContainText('$50.00');
  await app.tap('Mark Paid in Full');
  await expect(app.button('Undo')).toBeVisible();
  await page.evaluate(() => {
    window.shown = new Set();
    new MutationObserver(() => {
      const first = document.querySelector('[data-testid="list-row"]');
      if (first.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
        window.shown.add(first.textContent);
    }).observe(document.body, { subtree: true, attributes: true, characterData: true });
  });
  await app.tab('Bills');
  await expect.poll(() => page.evaluate(() => [...window.shown])).toEqual([expect.stringMatching(/Late gas\$60\.00/)]);
});
