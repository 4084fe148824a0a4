import { writeBackup } from '../src/formats/backup/write';
import { savePayday } from '../src/services/paydays';
import { backupOf } from '../test/support/backups';
import { openHome } from '../test/support/home';
import { ENTERED_ON, enterHousehold, PAYDAY } from '../test/support/household';
import { graveViolations } from './axe';
import { morningOf, reopenOn } from './clock';
import { expect, test } from './fixtures';

test.use({ now: morningOf(ENTERED_ON) });

const backupFrom = async (home) => writeBackup(await home.household(), morningOf(ENTERED_ON).toISOString());

async function householdBackup(...moreBills) {
  const home = await openHome({ today: ENTERED_ON });
  await enterHousehold(home);
  await savePayday(home.ports, PAYDAY);
  for (const bill of moreBills) await home.add(bill);
  return backupFrom(home);
}

const dayOf = (page, name) => page.getByRole('radio', { name });

test('a payday is offered once, and turns "Left to pay" into "Before payday"', async ({ app }) => {
  await app.restore(
    backupOf([
      { title: 'Tax', amount: 40, dueDate: '2026-12-20' },
      { title: 'Rent', amount: 900, dueDate: '2027-01-15' },
    ]),
  );
  await expect(app.region('Left to pay')).toContainText('$940.00');
  await app.tap(/^When is your payday/);
  await app.fill({ 'Next payday': '2027-01-15', Amount: '20 EUR' });
  await app.tap('Save');
  await expect(app.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await app.fill({ Amount: '' });
  await app.tap('Save');
  await expect(app.button('Before payday: $40.00, 1 due by Jan 14')).toBeVisible();

  await app.settingsPage('Paydays');
  await app.tap('Wages, Next Jan 15, Monthly');
  await app.tap('Delete payday');
  await app.answer('Delete');
  await app.back();
  await app.tab('Home');
  await expect(app.region('Left to pay')).toBeVisible();
  await expect(app.button(/^When is your payday/)).toHaveCount(0);
});

test('one tap pays a row, and a double tap pays nothing else', async ({ app }) => {
  await app.restore(
    backupOf(['Gas', 'Phone', 'Rent', 'Water'].map((title) => ({ title, amount: 10, dueDate: '2027-01-09' }))),
  );
  await app.button('Pay Phone, $10.00, due Jan 9').dblclick({ delay: 60 });
  await expect(app.region('Recently paid')).toContainText('1 bill · $10.00');
  await app.tap('Undo');
  await expect(app.region('Due in the next 7 days')).toContainText('4 bills · $40.00 · 1 shown above');
  await app.button('Mark Paid in Full').dblclick({ delay: 60 });
  await expect(app.region('Next up')).toContainText('Phone');
  await app.tap(/^Left to pay: \$30\.00/);
  await expect(app.button(/^Pay /)).toHaveCount(3);
});

test('after weeks away, Home lists what autopay recorded and gathers arrears by series', async ({ app, page }) => {
  await app.restore(await householdBackup());
  await reopenOn(page, '2027-03-20');
  await expect(app.region('Recorded by autopay')).toContainText('29 payments · $3,705.97');
  await expect(app.region('Overdue')).toContainText('16 due on 14 bills · $5,462.25');

  await app.tap('Show more: Recorded by autopay');
  await expect(app.button(/^Didn't go through: /)).toHaveCount(29);
  await app.tap("Didn't go through: Gym, $24.00, Jan 8");
  await expect(app.region('Next up')).toContainText('Gym');
  await app.tap('Dismiss: Recorded by autopay');
  await expect(app.region('Recorded by autopay')).toHaveCount(0);

  await app.tap('Pay oldest: Rent, $725.00, due Jan 15');
  await app.tap('Rent, $2,900.00 left, 4 overdue since Feb 1');
  await app.tap('Pay Rent, $725.00, due Mar 1');
  await expect(app.button(/^Pay Rent/)).toHaveCount(3);
});

test('an estimate that autopay paid waits to be confirmed, and then nothing is due', async ({ app, page }) => {
  const home = await openHome({ today: ENTERED_ON });
  await home.add({ title: 'Gas', dueDate: '2027-01-10', recurrence: 'monthly', autopay: true, amountVaries: true });
  await app.restore(await backupFrom(home));
  await reopenOn(page, '2027-02-20');
  await app.tap('Confirm Gas, about $120.00, due Feb 10');
  await page.getByRole('textbox').fill('131.50');
  await app.button(/^(Save|Confirm)$/).click();
  await expect(app.region('Recorded by autopay')).toContainText('2 payments · $251.50');
  await expect(app.region('To confirm')).toHaveCount(0);
  await expect(app.region('Left to pay')).toContainText('Nothing is due by Feb 28');
});

test('a clock set back offers to take back automatic payments', async ({ app, page }) => {
  await app.restore(await householdBackup());
  await reopenOn(page, '2027-01-13');
  await expect(app.region('Recorded by autopay')).toContainText('4 payments');
  await reopenOn(page, ENTERED_ON);
  await expect(app.text('3 automatic payments are dated in the future.')).toBeVisible();
  await app.tap('Take back');
  await expect(app.group('By autopay: $587.54')).toBeVisible();
});

test('Calendar shows months, days and pay periods, and an expected period opens its series', async ({ app, page }) => {
  await app.restore(await householdBackup());
  await app.tab('Calendar');
  await expect(app.button('Month total, $2,470.68, 15 bills, $444.00 expected')).toBeVisible();
  await dayOf(page, 'Friday, January 15, 1 bill, Open, Payday').click();
  await app.tap('Pay Rent, $725.00, due Jan 15');
  await expect(dayOf(page, 'Friday, January 15, 1 bill, Paid, Payday')).toBeChecked();
  await app.tap('Next month');
  await expect(app.button(/^Month total, \$3,834\.62, 17 bills/)).toBeVisible();
  await app.tap('Today');
  await expect(dayOf(page, 'Thursday, January 7, Today')).toBeChecked();

  await app.choose('Pay periods');
  await expect(app.region('Jan 15 – Jan 28')).toContainText(/\$533\.61.*\$1,566\.39/);
  await app.tap('Daycare, $210.00, Expected Jan 18, Autopay');
  await expect(app.button('Stop repeating')).toBeVisible();
});

for (const [locale, first] of [
  ['en-US', 'Sun'],
  ['en-GB', 'Mon'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`weeks start on ${first}`, async ({ app }) => {
      await app.tab('Calendar');
      await expect(app.text(/^(Sun|Mon)$/).first()).toHaveText(first);
    });
  });
}

test('the dues behind a total load as they are scrolled to', async ({ app, page }) => {
  await app.restore(
    backupOf(
      Array.from({ length: 300 }, (_, index) => ({ title: `Bill ${index + 100}`, amount: 1, dueDate: '2027-01-20' })),
    ),
  );
  await app.tap(/^Left to pay: \$300\.00/);
  await app.button(/^Bill 101, /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(app.button(/^Bill 399, /)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  expect(await app.button(/^Bill \d+, /).count()).toBeLessThan(60);
});

test('five tabs with German labels and the add button fit at 320 wide', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.heading('No bills yet').waitFor();
  const labels = ['Start', 'Rechnungen', 'Kalender', 'Statistik', 'Einstellungen'];
  const fitting = () =>
    page.getByRole('tab').evaluateAll((tabs, texts) => {
      tabs.forEach((tab, index) => (tab.lastElementChild.textContent = texts[index]));
      return tabs
        .filter(
          ({ offsetWidth, lastElementChild: label }) => offsetWidth >= 44 && label.scrollWidth <= label.clientWidth,
        )
        .map((tab) => tab.lastElementChild.textContent);
    }, labels);
  await expect.poll(fitting).toEqual(labels);
  await expect(app.button('Add Bill')).toBeInViewport({ ratio: 1 });
});

for (const colorScheme of ['light', 'dark']) {
  test(`Home, Calendar, dues and paydays pass the accessibility scan in ${colorScheme}`, async ({ app, page }) => {
    async function scan(landmark) {
      await landmark.waitFor();
      expect.soft(await graveViolations(app)).toEqual([]);
    }
    await page.emulateMedia({ colorScheme });
    await app.restore(
      await householdBackup({ title: 'Gas', recurrence: 'monthly', autopay: true, amountVaries: true }),
    );
    await reopenOn(page, '2027-03-20');
    await scan(app.region('To confirm'));
    await expect(page.getByRole('img', { name: /^Running total.*\$5,462\.25 overdue;.*Payday, Mar 26/ })).toBeVisible();
    await app.tap(/^Before payday: /);
    await scan(app.button(/^Dentist, .*Instalment 1 of 12/));
    await app.back();
    await app.tab('Calendar');
    await scan(app.button(/^Month total/));
    await app.choose('Pay periods');
    await scan(app.button('Later pay periods'));
    await app.settingsPage('Paydays');
    await app.tap('Add payday');
    await scan(app.field('Next payday'));
  });
}
