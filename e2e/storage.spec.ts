import { readFileSync } from 'node:fs';
import { backupOf, SAMPLE_BILLS } from '../test/support/backups';
import { expectAccessible } from './axe';
import { Driver } from './driver';
import { expect, test } from './fixtures';

const PHOTO = readFileSync('assets/favicon.png');

const receiptFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return done((await done(indexedDB.open('receipts'))).transaction('files').objectStore('files').count());
  });

test('the whole job without AI Entry makes no request to another origin', async ({ app, page, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await page.reload();

  await app.addBill({ title: 'Water', amount: '120', due: '2027-01-16', recurrence: 'Monthly' });
  await app.tap('Record Payment');
  await app.pick('Attach file', Object.fromEntries([1, 2, 3, 4, 5, 6].map((number) => [`${number}.png`, PHOTO])));
  await expect(app.text('A payment can have at most 5 receipts.')).toBeVisible();
  await app.pick('Take photo', { 'shot.png': PHOTO });
  await app.pick('Attach file', { 'invoice.pdf': '%PDF-1.4' });
  await expect(app.text('2 of 5')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('Open receipt 2')).toBeVisible();

  await page.reload();
  await app
    .region('Recently paid')
    .getByRole('button', { name: /^Water/ })
    .click();
  await app.tap('Open receipt 1');
  await expect(page.getByRole('img', { name: 'Receipt image' })).toHaveJSProperty('naturalWidth', 64);
  expect(Object.values(await app.download('Share'))).toEqual([PHOTO]);
  await app.tap('Remove');
  await expect(app.button('Undo')).toBeVisible();
  expect(await receiptFiles(page)).toBe(2);
  await app.tap('Dismiss');
  await expect.poll(() => receiptFiles(page)).toBe(1);
  await app.back();

  await app.tab('Bills');
  await app.fill({ 'Search bills': 'watter' });
  await app.tab('Calendar');
  await app.tab('Statistics');
  await app.settingsPage('Data');
  const csv = await app.download(/^Export CSV/, 2);
  const backup = await app.download(/^Create JSON Backup/);
  await expect(app.text('Backup created. 1 receipt is not included.')).toBeVisible();
  await app.tap(/^Erase all data/);
  await app.answer('Erase everything');
  await expect(app.text('All data was erased.')).toBeVisible();
  expect(await receiptFiles(page)).toBe(0);
  await app.settingsPage('Data');
  await app.pick(/^Import CSV/, csv);
  await app.tap('Import');
  await app.tap('Done');
  await app.pick(/^Restore JSON Backup/, backup);
  await app.answer('Restore');
  await expect(app.text('Restored 2 bills and 1 payment.')).toBeVisible();

  expect(requests.length).toBeGreaterThan(10);
  const strange = requests.filter((request) => new URL(request.url()).origin !== baseURL || request.method() !== 'GET');
  expect(strange.map((request) => request.url())).toEqual([]);
});

test('it keeps working offline once loaded', async ({ app, page, context }) => {
  const fetched = new Set();
  page.on('requestfinished', (request) => fetched.add(/laterScreens|SheetPanel/.exec(request.url())?.[0]));
  await page.reload();
  await expect.poll(() => [...fetched]).toEqual(expect.arrayContaining(['laterScreens', 'SheetPanel']));
  await context.setOffline(true);
  await app.addBill({ title: 'Water', amount: '120' });
  await app.back();
  await app.tab('Bills');
  await app.tap('Filters');
  await expect(app.button('Apply')).toBeVisible();
});

test('a restore shows its counts, and a restore point undoes two in a row', async ({ app, page }) => {
  await app.restore(backupOf(SAMPLE_BILLS));
  await app.settingsPage('Data');
  await app.pick(/^Restore JSON Backup/, { 'cut.json': backupOf(SAMPLE_BILLS).slice(0, 500) });
  await expect(app.text(/incomplete or damaged/)).toBeVisible();
  await app.pick(/^Restore JSON Backup/, { 'empty.json': backupOf([]) });
  await expect(app.dialog()).toContainText('Replace 8 bills with 0?');
  await app.answer('Restore');
  await expect(app.text(/^0 bills and 0 payments/)).toBeVisible();
  await app.pick(/^Restore JSON Backup/, { 'wrong.json': backupOf(SAMPLE_BILLS.slice(2, 4)) });
  await app.answer('Restore');
  await expect(app.text(/^Restored 2 bills/)).toBeVisible();
  await app.tap(/^Restore points/);
  await app.tap(/^Before a restore, Jan 6, 2027, .*8 bills · 6 payments/);
  await app.answer('Restore');
  await expect(app.text('Restored 8 bills and 6 payments.')).toBeVisible();
  await expect(app.button(/^Before going back, .*2 bills/)).toBeEnabled();
  await expectAccessible(app);
});

test('an archive brings receipts back byte for byte after an erase, which leaves nothing', async ({ app, page }) => {
  await app.addBill({ title: 'Water', amount: '120' });
  await app.tap('Record Payment');
  // Large enough for the archive to be gathered on disk.
  const photo = Buffer.concat([PHOTO, Buffer.alloc(9 * 2 ** 20, 'padding')]);
  await app.pick('Attach file', { 'shot.png': photo });
  await app.tap('Save');
  await expect(app.button('Open receipt 1').locator('img')).toHaveJSProperty('naturalWidth', 180);
  await app.back();
  await app.tab('Bills');
  await app.tap('Filters');
  await app.fill({ 'Minimum amount': '70' });
  await app.tap('Apply');
  await app.fill({ 'Search bills': 'private clinic' });
  await app.settingsPage('Data');
  const archive = await app.download('Create archive');
  await expect(app.text('Archive created, with 1 receipt.')).toBeVisible();
  await expect(app.heading('Last backup: Jan 6, 2027')).toBeVisible();

  await app.tap(/^Erase all data/);
  await app.answer('Erase everything');
  await expect(app.text('All data was erased.')).toBeVisible();
  expect([await receiptFiles(page), await page.evaluate(() => localStorage.length)]).toEqual([0, 0]);

  await app.settingsPage('Data');
  await app.pick(/^Restore archive/, archive);
  await expect(app.dialog()).toContainText('has 1 bill, 1 payment and 1 receipt.');
  await app.answer('Restore');
  await expect(app.text('1 receipt is attached.')).toBeVisible();
  await app.back();
  await app.tab('Bills');
  await expect(app.field('Search bills')).toHaveValue('');
  await expect(app.button('Filters')).toBeVisible();
  await app.tab('Home');
  await app.openBill('Water');
  await app.tap('Open receipt 1');
  expect(Object.values(await app.download('Share'))[0].equals(photo)).toBe(true);
});

test('Home’s backup prompt makes an archive, and then goes', async ({ app, page }) => {
  await app.restore(backupOf(SAMPLE_BILLS));
  await app.addBill({ title: 'Ferry', amount: '12' });
  await page.clock.setSystemTime(new Date('2027-03-12T10:00:00-08:00'));
  await page.reload();
  expect(Object.keys(await app.download('Create archive'))).toEqual(['bills-archive-2027-03-12.zip']);
  await expect(app.text('You have changed nothing since.')).toBeVisible();
  await expectAccessible(app);
  await app.back();
  await expect(app.button('Create archive')).toBeHidden();
});

test('the log outlives a reload, and holds no file name', async ({ app, page }) => {
  await app.settingsPage('Data');
  await app.pick(/^Restore archive/, { 'clinic.zip': 'PK\x03\x04 cut short' });
  await expect(app.text(/incomplete or damaged/)).toBeVisible();
  await page.reload();
  await app.settingsPage('Data');
  await app.tap(/^Error log/);
  await expect(app.text('Refusal: archive.damaged')).toBeVisible();
  await expectAccessible(app);
  const [log] = Object.values(await app.download('Share the log'));
  expect(String(log)).toMatch(/^\S+\trun an action\tRefusal: archive.damaged\n$/);
});

test('a second tab is explained, and takes over once the first closes', async ({ app, page, context }) => {
  await app.addBill({ title: 'Water', amount: '120' });
  const second = new Driver(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('The app is open in another tab')).toBeVisible();
  await expect(second.button('Restore JSON Backup')).toBeHidden();
  await page.close();
  await expect(async () => {
    await second.tap('Try again');
    await expect(second.region('Next up')).toContainText('Water', { timeout: 3000 });
  }).toPass();
});
