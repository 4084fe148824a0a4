import { addMonths } from '../src/domain/calendar/days';
import { Driver } from './driver';
import { expect, test } from './fixtures';

test.describe.configure({ timeout: 300_000 });

async function reopenOn(page, day) {
  await page.clock.setSystemTime(new Date(`${day}T18:00:00Z`));
  await page.reload();
}

test('a year of rent in thirds, falling two months behind and catching up', async ({ app, page }) => {
  await app.addBill({ title: 'Rent', amount: '900.60', due: '2027-01-31', recurrence: 'Monthly', Category: 'Rent' });
  const payThirds = async () => {
    await app.openBill('Rent');
    for (const left of ['$600.40', '$300.20', '$0.00']) {
      await app.pay('300.20');
      await expect(app.group(`Remaining: ${left}`)).toBeVisible();
    }
    await app.back();
  };

  for (let index = 0; index < 12; index += 1) {
    const month = addMonths('2027-01', index);
    if (['2027-04', '2027-05', '2027-06'].includes(month)) continue;
    await reopenOn(page, `${month}-20`);
    if (month === '2027-07') {
      await expect(app.region('Overdue')).toContainText('1 bill · $900.60');
      await expect(app.text('2 later periods are also due, about $1,801.20')).toBeVisible();
      await expect(app.button('Back up now')).toBeVisible();
      for (const since of ['overdue since Apr 30', 'overdue since May 31', '20 days overdue']) {
        await expect(app.region('Overdue')).toContainText(since, { ignoreCase: true });
        await payThirds();
      }
      await expect(app.region('Next up')).toContainText('Due in 11 days');
    }
    await payThirds();
  }
  await expect(app.region('Next up')).toContainText('Due Jan 31, 2028');
  await app.settingsPage('Data');
  await expect(app.text(/^13 bills and 36 payments/)).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('a year in two currencies, with a move to a new device half-way', async ({ app: first, browser, baseURL }) => {
    let app = first;
    await app.addBill({ title: 'Miete', amount: '1.250,50', due: '2027-01-10', recurrence: 'Monthly' });
    await app.back();
    await app.addBill({ title: 'Telefon', amount: '45', Currency: 'RON', due: '2027-01-12', recurrence: 'Monthly' });

    for (let index = 0; index < 12; index += 1) {
      if (index === 6) {
        await app.tap('Back up now');
        const [backup] = Object.values(await app.download(/^Create JSON Backup/));
        app = new Driver(
          await browser.newPage({
            baseURL,
            locale: 'de-DE',
            timezoneId: 'Europe/Berlin',
            viewport: { width: 390, height: 844 },
          }),
        );
        await app.page.clock.install();
        await app.page.goto('/');
        await app.restore(backup);
      }
      await reopenOn(app.page, `${addMonths('2027-01', index)}-08`);
      await expect(app.region('Due in the next 7 days')).toContainText('2 bills · 1.250,50 € · 45,00 RON');
      for (const title of ['Miete', 'Telefon']) {
        await app
          .region('Due in the next 7 days')
          .getByRole('button', { name: new RegExp(`^${title}`) })
          .click();
        await app.tap('Mark Paid in Full');
        await expect(app.text('100% paid')).toBeVisible();
        await app.back();
      }
    }

    await app.tab('Statistics');
    await app.tap('Previous month');
    await app.tap('Next month');
    await app.tap('Next month');
    await expect(app.region('EUR').getByRole('group', { name: /^Monthly pressure: 1.250,50\s€, 100%/ })).toBeVisible();
    await expect(app.region('RON').getByRole('group', { name: /^Monthly pressure: 45,00\sRON/ })).toBeVisible();
    await app.settingsPage('Data');
    await expect(app.text(/^26 bills and 24 payments/)).toBeVisible();
    await app.page.close();
  });
});
