import { addDays } from '../src/domain/calendar/days';
import { writeBackup } from '../src/formats/backup/write';
import { backupOf } from '../test/support/backups';
import { openHome } from '../test/support/home';
import { ENTERED_ON, enterHousehold } from '../test/support/household';
import { expectAccessibleAtRest } from './axe';
import { expect, test } from './fixtures';

test.use({ now: new Date('2027-01-07T10:00:00-08:00') });

async function openStatistics(app, backup) {
  await app.restore(backup);
  await app.tab('Statistics');
  await app.heading('Recent payments').waitFor();
}

test('the sample household’s figures show, and each opens the bills that add up to it', async ({ app }) => {
  const home = await openHome({ today: ENTERED_ON });
  await enterHousehold(home);
  await openStatistics(app, writeBackup(await home.household(), '2027-01-07T12:00:00.000Z'));
  await expect(app.button('Overdue total: $0.00, 0 overdue as of today')).toBeVisible();

  for (const [figure, title, total, count] of [
    [/^Total for January: \$2,470\.68, 15 bills/, 'Total for January', '$2,470.68', 15],
    [/^Upcoming total: \$3,440\.67, 19 bills/, 'Upcoming total', '$3,440.67', 19],
    [/^Monthly pressure: \$2,026\.68, 100%/, 'Still to pay for January', '$2,026.68', 12],
    [/^Payment rate: 0%, 0 of 12 bills/, 'Billed for January', '$2,026.68', 12],
    [/^Utilities: \$296\.45/, 'Utilities in January', '$296.45', 3],
    [/^All of 2027, \$38,291\.84, 200 bills/, 'All of 2027', '$38,291.84', 200],
  ]) {
    await app.tap(figure);
    await expect(app.heading(title)).toBeVisible();
    await expect(app.page.getByRole('main')).toContainText(`${total}${count} bills`);
    await app.back();
  }
  await app.tap('Next month');
  await expect(app.button(/^Total for February: \$3,834\.62, 17 bills/)).toBeVisible();
});

test('category shares add up to 100%, and every line about another year’s month gives the year', async ({
  app,
  page,
}) => {
  const categories = ['rent', 'utilities', 'phone', 'internet', 'insurance', 'medical'];
  const bills = categories.map((categoryId) => ({ title: 'Fee', amount: 10, dueDate: '2026-11-05', categoryId }));
  const paid = { title: 'Gas', amount: 5, dueDate: '2026-10-05', paid: [[5, '2026-10-05']] };
  await openStatistics(app, backupOf([...bills, paid]));

  const chart = page.getByRole('img', { name: /^Bills by month\. January 2026: .* November 2026: \$60\.00/ });
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: (width * 10.5) / 19, y: 50 } });
  const shares = app.region('Category breakdown').getByRole('button');
  await expect(shares).toHaveText([17, 17, 17, 17, 16, 16].map((percent) => new RegExp(` ${percent}%$`)));

  for (const line of ['$55.00 more than October 2026', 'No bills due in December 2026']) {
    await expect(page.getByRole('main')).toContainText(line);
    await expect(app.button(/^Paid in 2026, \$5\.00/)).toBeVisible();
    expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(/\b(Oct|Nov|Dec)[a-z]*\b(?!( \d+,)? 2026)/);
    await app.tap('Next month');
  }
});

test('a debt in another currency is not hidden, and a price rise opens its series', async ({ app, page }) => {
  const film = { title: 'Streaming', recurrence: 'monthly', seriesId: 'film' };
  await openStatistics(
    app,
    backupOf([
      { ...film, amount: 10, dueDate: '2026-12-20', nextBillId: 'next', paid: [[10, '2027-01-02']] },
      { ...film, id: 'next', amount: 12.5, dueDate: '2027-01-20' },
      { title: 'Flat', amount: 45, currency: 'EUR', dueDate: '2027-01-02' },
    ]),
  );
  await expect(app.text('Also overdue: €45.00')).toBeVisible();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessibleAtRest(app);
  }
  await app.tap('Streaming, +$30.00 a year, Up 25%, $10.00 to $12.50, Jan 2027');
  await expect(app.button(/^Stop repeating/)).toBeVisible();
  await app.back();
  await app.choose('EUR');
  await expect(app.region('EUR').getByRole('button', { name: /^Overdue total: €45\.00/ })).toBeVisible();
});

test('payments are narrowed by period, company and method, and page to the oldest', async ({ app, page }) => {
  const daily = Array.from({ length: 100 }, (_, index) => [2, addDays('2026-01-01', index)]);
  await openStatistics(
    app,
    backupOf([
      { title: 'Parking', company: 'City', amount: 200, dueDate: '2026-05-01', paid: daily },
      {
        title: 'Bins',
        company: 'CITY',
        amount: 30,
        dueDate: '2026-06-01',
        paid: [[30, '2026-06-01', { method: 'cash' }]],
      },
      { title: 'Flat', amount: 45, currency: 'EUR', dueDate: '2026-07-01', paid: [[45, '2026-07-01']] },
    ]),
  );
  await app.tap('Payments');
  await expect(app.heading('No payments found')).toBeVisible();
  await app.tap('Previous year');
  await expect(app.group('Total paid: €45.00, 1 payment')).toBeVisible();
  await app.choose('Company');
  await app.tap('City: $230.00 · 100%');
  await expect(app.group(/^Total paid/)).toHaveText(['$230.00101 payments']);
  await expectAccessibleAtRest(app);

  await app.tap('Filters');
  await app.choose('Choose dates');
  await app.fill({ To: '2025-12-31' });
  await app.dialog().getByLabel('Method').selectOption('Card');
  await app.tap('Apply');
  await expect(app.text('Choose a day on or after the first one.')).toBeVisible();
  await expectAccessibleAtRest(app);
  await app.fill({ To: '2026-06-30' });
  await app.tap('Apply');
  await expect(app.group('Total paid: $200.00, 100 payments')).toBeVisible();
  await expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/^Parking, \$2\.00, Jan 1, 2026/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('a statement is printed with text as text, and with a photo that says nothing of its place', async ({
  app,
  page,
}) => {
  const title = '<img src=x> & <b>Rent';
  await page.addInitScript(() => (window.print = () => (document.body.dataset.printed = 'yes')));
  await openStatistics(app, backupOf([{ title, amount: 900, dueDate: '2027-01-20', paid: [[400, '2027-01-02']] }]));
  const plain = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 300, height: 400 } });
  const exif = Buffer.from('\xff\xe1\0\x16Exif\0\0GPS 51.5N 0.1W', 'latin1');
  await app.tap(/Rent, \$400\.00/);
  await app.tap('Record Payment');
  await app.pick('Attach file', { 'photo.png': Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]) });
  await app.button('Remove receipt 1').waitFor();
  await app.tap('Save');

  await app.tap('Statement');
  await expect(app.group('Paid: $900.00, 2 payments')).toBeVisible();
  await app.toggle('Include receipt photos').click();
  await expectAccessibleAtRest(app);
  await app.tap('Print or save as PDF');
  const printed = page.frameLocator('iframe').locator('body[data-printed]');
  await expect(printed.locator('h1')).toHaveText(title);
  await expect(printed.locator('.total')).toHaveText('Total$900.00$900.00$0.00');
  await expect(printed.locator('img')).toHaveJSProperty('naturalHeight', 400);
  const photo = await printed.locator('img').getAttribute('src');
  expect(Buffer.from(photo.split(',')[1], 'base64').toString('latin1')).not.toMatch(/Exif|GPS 51/);
});
