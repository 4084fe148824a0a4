import { readFileSync } from 'node:fs';
import { backupOf, SAMPLE_BILLS } from '../test/support/backups';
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
  await app.answer('Remove');
  await expect.poll(() => receiptFiles(page)).toBe(1);
  await app.back();

  await app.tab('Bills');
  await app.fill({ 'Search bills': 'watter' });
  await app.tap('Filters');
  await app.tap('Apply');
  await app.tab('Statistics');
  await expect(app.group(/^Payment rate: 100%/)).toBeVisible();
  await app.settingsPage('Data');
  const csv = await app.download(/^Export CSV/, 2);
  const backup = await app.download(/^Create JSON Backup/);
  await expect(app.text('Backup created. 1 receipt is not included.')).toBeVisible();
  await app.tap(/^Erase all data/);
  await app.answer('Erase everything');
  await expect(app.text('All data was erased.')).toBeVisible();
  expect(await receiptFiles(page)).toBe(0);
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

test('a restore shows its counts, and its safety copy undoes it', async ({ app }) => {
  await app.restore(backupOf(SAMPLE_BILLS));
  await app.settingsPage('Data');
  await app.pick(/^Restore JSON Backup/, { 'cut.json': backupOf(SAMPLE_BILLS).slice(0, 500) });
  await expect(app.text(/incomplete or damaged/)).toBeVisible();
  await app.pick(/^Restore JSON Backup/, { 'empty.json': backupOf([]) });
  await expect(app.dialog()).toContainText('Replace 8 bills with 0?');
  await app.answer('Restore');
  await expect(app.text(/^0 bills and 0 payments/)).toBeVisible();
  await app.tap(/^Restore safety copy/);
  await app.answer('Restore');
  await expect(app.text(/^8 bills and 6 payments are stored/)).toBeVisible();
});

test('an import asks about ambiguous dates, and flags rows that are already stored', async ({ app }) => {
  const sheet = { 'sheet.csv': 'Name,Cost,Due Date\nGym,25,03/04/2027\n' };
  await app.tap('Restore or import');
  await app.pick(/^Import CSV/, sheet);
  await app.tap('Day first: Apr 3, 2027');
  await app.tap('Import');
  await app.tap('Done');
  await app.pick(/^Import CSV/, sheet);
  await app.tap(/^Day first/);
  await expect(app.button('Import')).toBeDisabled();
  await app.toggle('Leave out 1 row that is already stored').click();
  await expect(app.group('Bills created: 1')).toBeVisible();
  await app.back();
  await expect(app.text(/^1 bill and 0 payments/)).toBeVisible();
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

test('a damaged database is kept, can be saved, and makes way for a backup', async ({ app, page }) => {
  await app.addBill({ title: 'Water', amount: '120' });
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(async () => {
      for await (const handle of (
        await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
      ).values()) {
        if (!(await (await handle.getFile()).slice(0, 64).text()).includes('bills.db\0')) continue;
        const file = await handle.createWritable({ keepExistingData: true });
        await file.write({ type: 'write', position: 4096, data: 'not a database any more' });
        await file.close();
      }
    }),
  ).toPass();
  await page.goto('/');
  await expect(app.heading('Your records could not be opened')).toBeVisible();
  expect((await app.download('Save the database file'))['bills.db'].includes('Water')).toBe(true);

  await app.pick('Restore JSON Backup', { 'backup.json': backupOf(SAMPLE_BILLS) });
  await app.answer('Restore');
  await expect(app.region('Next up')).toContainText('Electricity');
  await page.reload();
  await expect(app.region('Next up')).toContainText('Electricity');
});
