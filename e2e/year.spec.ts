import { readFileSync } from 'node:fs';
import { writeBackup } from '../src/formats/backup/write';
import { savePayday } from '../src/services/paydays';
import { openHome } from '../test/support/home';
import { ENTERED_ON, enterHousehold, PAYDAY } from '../test/support/household';
import { addBillWith } from './billPage';
import { Books, everyMonths, everyWeeks } from './books';
import { Driver } from './driver';
import { expect, launched, test } from './fixtures';
import { edit, live, onlyLook, openSeries, tickOffOverdue } from './householder';

const NOW = new Date(`${ENTERED_ON}T18:00:00Z`);
const AUTOPAY = { autopay: true };

/** Written by 1.0.1 on 22 April, after a household had used it since January and then left it for eight weeks. */
const VERSION_1_BACKUP = readFileSync('test/fixtures/v1-household/backup.json');

test.use({ now: NOW });
test.describe.configure({ timeout: 300_000 });

test('a year of fifteen bills, opened once a month, with every usual mistake', async ({ app }) => {
  const home = await openHome({ today: ENTERED_ON });
  await enterHousehold(home);
  await savePayday(home.ports, PAYDAY);
  await app.restore(writeBackup(await home.household(), NOW.toISOString()));

  const books = new Books(ENTERED_ON);
  books.paydays = everyWeeks(2, '01-15');
  books.add('Rent', 725, [...everyMonths(1, '01-15'), ...everyMonths(1, '02-01')]);
  books.add('Electricity', 96.4, everyMonths(1, '01-18'));
  books.add('Water', 142.75, everyMonths(3, '01-31'));
  books.add('Bins', 57.3, everyMonths(2, '01-28'));
  books.add('Car insurance', 618, everyMonths(6, '02-20'));
  books.add('Credit card', 140, everyMonths(1, '01-25'));
  books.add('Dentist', 150, everyMonths(1, '01-10', 12));
  books.add('Internet', 64.99, everyMonths(1, '01-12'), AUTOPAY);
  books.add('Phone', 88.2, everyMonths(1, '01-22'), AUTOPAY);
  books.add('Car loan', 312.55, everyMonths(1, '01-09', 4), AUTOPAY);
  books.add('Daycare', 210, everyWeeks(1, '01-11'), AUTOPAY);
  books.add('Gym', 24, everyWeeks(2, '01-08'), AUTOPAY);
  books.add('Streaming', 15.49, everyMonths(1, '01-27'), AUTOPAY);
  books.add('Music', 10.99, everyMonths(1, '02-03'), AUTOPAY);
  books.add('Cloud storage', 99.99, everyMonths(12, '03-14'), AUTOPAY);
  expect(books.left(books.between('', '2027-12-31'))).toBe('$38,291.84');
  const tickOff = () => tickOffOverdue(app, books);

  await live(app, books, {
    '01-19': tickOff,
    '02-21': async function aBouncedDebitAndItsFee() {
      await app.tap('Show more: Recorded by autopay');
      await app.tap("Didn't go through: Internet, $64.99, Feb 12");
      await app.tap(/^Internet, .*overdue/);
      await edit(app, 'Internet', { Amount: '74.99' }, 'This bill only');
      await app.back();
      Object.assign(books.line('Internet', '02-12'), { amount: 7499, autopay: false, payments: [] });
    },
    '02-23': async function aTypo() {
      await app.tap(/^Pay Electricity/);
      await app.fill({ Amount: '1125' });
      await app.tap('Save');
      books.reprice(books.of('Electricity', '02-18'), 1125);
      books.pay('Electricity', 1125);
      await tickOff();
    },
    '03-20': async function theTypoPutRight() {
      await app.tap(/^Electricity, about \$1,125.00/);
      await app.tap(/^Previous bill/);
      await app.tap(/^Payment of \$1,125.00/);
      await app.fill({ Amount: '112.50' });
      await app.tap('Save');
      await app.back();
      books.reprice([...books.of('Electricity', '02-18'), ...books.line('Electricity', '02-18').payments], 112.5);
      await tickOff();
    },
    '04-29': async function aSubscriptionCancelledLastWeek() {
      await openSeries(app, 'Streaming');
      await app.tap('Stop repeating');
      await app.fill({ 'No bills after': '2027-04-20' });
      await app.tap('Stop');
      await expect(app.dialog()).toContainText('1 automatic payment will be removed too.');
      await app.answer('Remove');
      await app.button('Resume').waitFor();
      await app.back();
      books.remove(books.of('Streaming', '04-21'));
    },
    '05-06': async function aMovedDate() {
      await openSeries(app, 'Phone');
      await edit(app, 'Phone', { 'Due date': '2027-05-31' }, 'This and later bills');
      await app.back();
      books.remove(books.of('Phone', '05-22'));
      books.add('Phone', 88.2, everyMonths(1, '05-31'), AUTOPAY);
      await tickOff();
    },
    '06-25': async function aHoliday() {
      await openSeries(app, 'Daycare');
      await app.tap('Pause until');
      await app.fill({ 'Last day of the pause': '2027-07-18' });
      await app.tap('Pause');
      await app.region('Skipped').waitFor();
      await app.back();
      books.remove(books.of('Daycare', '06-25', '07-18'));
      await tickOff();
    },
    '07-27': async function aRentRise() {
      await openSeries(app, 'Rent');
      await edit(app, 'Rent', { Amount: '760' }, 'This and later bills');
      await app.back();
      books.reprice(books.of('Rent', '08-01'), 760);
    },
    '08-31': async function theWrongBillDeleted() {
      await tickOff();
      await app.tap(/^Rent, \$760.00 left/);
      await app.tap('Delete');
      await app.answer('Delete');
      books.remove(books.of('Rent', '09-01'));
    },
    '09-19': async function theRentIsMissed() {
      await openSeries(app, 'Rent');
      await app.tap('Resume');
      await app.answer('Still owed');
      await app.text('“Rent” goes on.').waitFor();
      await app.back();
      books.add('Rent', 760, [...everyMonths(1, '09-01'), ...everyMonths(1, '09-15')]);
    },
    '10-15': async function theWrongFileRestored() {
      await app.restore(VERSION_1_BACKUP);
      await app.settingsPage('Data');
      await app.tap(/^Restore points/);
      await app.tap(/^Before a restore/);
      await app.answer('Restore');
      await app.text(/^Restored /).waitFor();
      await app.page.reload();
      await tickOff();
    },
    '11-20': async function theSubscriptionResumed() {
      await openSeries(app, 'Streaming');
      await app.tap('Resume');
      await app.answer('Start from the next due date');
      await app.text('“Streaming” goes on.').waitFor();
      await app.back();
      await expect(app.text('14 recurring bills in all')).toBeVisible();
      books.add('Streaming', 15.49, everyMonths(1, '11-27'), AUTOPAY);
    },
    '12-31': tickOff,
  });
});

test('a year behind on the rent, paying what there is in weekly sums', async ({ app, page }) => {
  await app.tap('Add Bill');
  await app.tap('Rent');
  await app.fill({ Amount: '900', 'Due date': '2026-11-01' });
  await expect(app.text('Then Dec 1, 2026 · Jan 1 · Feb 1')).toBeVisible();
  await app.tap('Save');
  await expect(app.dialog()).toContainText(/\$1,800.00.*The first bill, due Nov 1, 2026/);
  await app.answer('Still owed');
  await app.back();
  await addBillWith(app, ['Autopay'], { title: 'Phone', amount: '35', due: '2027-01-20', recurrence: 'Monthly' });

  const books = new Books(ENTERED_ON);
  books.add('Rent', 900, everyMonths(1, '2026-11-01'));
  books.add('Phone', 35, everyMonths(1, '01-20'), AUTOPAY);

  async function save(amount) {
    const rents = books.pay('Rent', amount);
    await app.fill({ Amount: String(amount) });
    await app.tap('Save');
    if (rents > 1) await app.answer('Go toward later bills');
    await app.text(`${books.money(amount * 100)} paid on “Rent”.`).waitFor();
  }
  async function pay(...amounts) {
    for (const amount of amounts) {
      await app.tap('Record Payment');
      await save(amount);
      await expect(app.region('Overdue'), books.today).toContainText(books.left(books.overdue()));
    }
  }

  await live(app, books, {
    '01-08': () => pay(250),
    '01-29': () => pay(300, 200, 280),
    '02-19': async function theWrongMonthPaid() {
      await app.tap('Pay next: Rent, $900.00, due Jan 1');
      await app.tap('Undo');
      await app.tap('Rent, $1,800.00 left, 2 overdue since Jan 1');
      await app.tap('Rent, $900.00 left, 18 days overdue');
      await app.tap('Record Payment');
      await expect(app.text('$1,670.00 is still overdue on 2 earlier bills.')).toBeVisible();
      await app.tap('Pay the bill due Dec 1, 2026 instead');
      await app.text(/^\$770.00 left/).waitFor();
      await save(250);
      await page.reload();
      await pay(180.5, 260);
    },
    '03-19': async function aLateFee() {
      await openSeries(app, 'Rent');
      await expect(app.button('Overdue, $2,779.50, 4 overdue since Dec 1, 2026')).toBeVisible();
      await expect(app.button('Dec 1, 2026, $900.00, Overdue, $79.50 left')).toBeVisible();
      await app.tap(/^Feb 1, /);
      await edit(app, 'Rent', { Amount: '950' }, 'This bill only');
      books.reprice([books.line('Rent', '02-01')], 950);
      await page.reload();
      await pay(240, 240, 300);
    },
    '04-23': async function aTaxRefund() {
      await pay(1500);
      await expect(app.button('Rent, $950.00, Paid Apr 23, due Feb 1')).toBeVisible();
      await app.tab('Statistics');
      await expect(app.button('Rent, $199.50, Apr 23, Other, due Jan 1')).toBeVisible();
    },
    '05-28': () => pay(220, 220, 260, 200),
    '06-18': async function aRentRise() {
      await pay(250, 250, 310);
      await openSeries(app, 'Rent');
      await edit(app, 'Rent', { Amount: '935' }, 'This and later bills');
      await app.back();
      books.reprice(books.of('Rent', '07-01'), 935);
    },
    '07-30': async function aTypoUndone() {
      await app.tap('Record Payment');
      await app.fill({ Amount: '2750' });
      await app.tap('Save');
      await app.answer('Go toward later bills');
      await app.tap('Undo');
      await app.text('Undone.').waitFor();
      await pay(275, 300, 300);
    },
    '08-27': onlyLook,
    '09-24': () => pay(400, 400, 450),
    '10-29': () => pay(450, 450, 500),
    '11-26': () => pay(500, 500, 500),
    '12-31': async function clearAtLast() {
      await pay(2824.5);
      await expect(app.text('Nothing is due by Dec 31')).toBeVisible();
    },
  });
});

test.describe('in Germany', () => {
  const device = { timezoneId: 'Europe/Berlin' };
  test.use(device);

  const SHEET = [
    'Haushalt 2027;;;;',
    'Bezeichnung;Betrag;Fällig am;Turnus;Lastschrift',
    'Miete;1.290,50;31.05.2027;monatlich;nein',
    'Rundfunkgebühr;55,08;15.05.2027;vierteljährlich;ja',
    'Müllabfuhr;96,00;01.07.2027;halbjährlich;nein',
    'Internet;39,90;03.06.2027;monatlich;ja',
    'Summe;1.481,48;;;',
  ].join('\r\n');

  test('a year that starts in version 1, imports a sheet and moves to a new device', async ({ app, browser }) => {
    const books = new Books(ENTERED_ON, 'en-US', 'EUR');
    books.add('Miete', 1250.5, everyMonths(1, '01-31'));
    books.add('Strom', 84.2, everyMonths(1, '01-15'));
    books.add('Kita', 180, everyMonths(1, '02-05'));
    books.add('Zeitung', 29.9, everyMonths(1, '01-20', 2));
    books.add('Haftpflicht', 72, everyMonths(12, '06-01'));
    books.add('Zahnarzt', 640, ['2027-04-30']);
    books.pay('Zahnarzt', 200);
    books.settle(books.between('', '2027-02-28').filter((line) => line !== books.line('Zeitung', '02-20')));

    await live(app, books, {
      '04-23': async function theUpgrade() {
        const answer = (title, name) => app.page.getByRole('radiogroup', { name: title }).getByRole('radio', { name });
        await app.restore(VERSION_1_BACKUP);
        await expect(app.toggle('One series: “Kita”')).toBeChecked();
        await answer('Strom', 'Still owed').click();
        await answer('Zeitung', 'Has ended').click();
        await app.tap('Continue');
      },
      '05-09': async function theSheet() {
        await app.settingsPage('Data');
        await app.pick(/^Import CSV/, { 'Haushalt.csv': Buffer.from(SHEET, 'latin1') });
        await app.tap(/^Fällig.*\(Western\)/);
        await app.choose('Update');
        await app.tap('Continue');
        await app.toggle('This and later bills').click();
        await expect(app.toggle('This and later bills')).toBeChecked();
        await app.tap('Import');
        await app.text('Import finished.').waitFor();
        await app.page.reload();
        books.reprice(books.of('Miete', '05-31'), 1290.5);
        books.add('Rundfunkgebühr', 55.08, everyMonths(3, '05-15'), AUTOPAY);
        books.add('Müllabfuhr', 96, everyMonths(6, '07-01'));
        books.add('Internet', 39.9, everyMonths(1, '06-03'), AUTOPAY);
      },
      '06-12': async function aReceipt() {
        await app.openBill('Zahnarzt');
        await app.tap('Record Payment');
        await app.pick('Attach file', { 'quittung.png': readFileSync('assets/icon.png') });
        await app.text('1 of 5').waitFor();
        await app.tap('Save');
        await app.back();
        books.pay('Zahnarzt', 440);
        await tickOffOverdue(app, books);
      },
    });

    await app.settingsPage('Data');
    const archive = await app.download('Create archive');
    const moved = new Driver(await browser.newPage(device));
    await moved.page.clock.install({ time: NOW });
    await moved.page.goto('/');
    await launched(moved.page);
    const tickOff = () => tickOffOverdue(moved, books);

    await live(moved, books, {
      '07-08': async function theNewDevice() {
        await moved.tap('Restore or import');
        await moved.pick(/^Restore archive/, archive);
        await moved.answer('Restore');
        await moved.back();
        await moved.tab('Bills');
        await moved.page.getByRole('searchbox').fill('Zahnarzt');
        await moved.openBill('Zahnarzt');
        await expect(moved.button('Open receipt 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
        await moved.page.reload();
      },
      '08-20': tickOff,
      '09-30': onlyLook,
      '10-31': tickOff,
      '11-14': onlyLook,
      '12-30': tickOff,
    });
    await moved.page.close();
  });
});
