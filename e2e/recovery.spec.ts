import { readFileSync } from 'node:fs';
import { backupOf } from '../test/support/backups';
import { openMemory, rowsOf } from '../test/support/sqlite';
import { expectAccessible } from './axe';
import { Driver } from './driver';
import { expect, MORNING, test } from './fixtures';
import { damageDatabase, quotaOf } from './storageTools';

/** Resolves to its JSON backup. */
async function addBillWithReceipt(app) {
  await app.addBill({ title: 'Water', amount: '120' });
  await app.tap('Record Payment');
  await app.pick('Attach file', { 'shot.png': readFileSync('assets/favicon.png') });
  await app.tap('Save');
  await app.button('Open receipt 1').waitFor();
  await app.back();
  await app.settingsPage('Data');
  const backup = await app.download(/^Create JSON Backup/);
  await app.text(/^Backup created/).waitFor();
  return backup;
}

async function expectRestored(app) {
  await expect(app.text('Restored 1 bill and 1 payment.')).toBeVisible();
  await expect(app.button(/^Water, /)).toBeVisible();
  await app.page.reload();
  await app.openBill('Water');
  await expect(app.button('Open receipt 1').locator('img')).toHaveJSProperty('naturalWidth', 180);
}

const startOf = (table) => async (bytes) => {
  const [{ rootpage }] = rowsOf(await openMemory(bytes), 'SELECT rootpage FROM sqlite_master WHERE name = ?', [table]);
  return (rootpage - 1) * 16384;
};

for (const [heading, position, data] of [
  ['Your records could not be opened', 0],
  // The last byte of the header's user version.
  ['These records are from a newer version', 63, 'z'],
]) {
  test(`“${heading}” saves the file, and makes way for a backup with its receipts`, async ({ app, page }) => {
    const backup = await addBillWithReceipt(app);
    await damageDatabase(page, () => position, data);
    await expect(app.heading(heading)).toBeVisible();
    expect((await app.download('Save the database file'))['bills.db'].includes('Water')).toBe(true);
    await app.pick('Restore JSON Backup', backup);
    await app.answer('Restore');
    await expectRestored(app);
  });
}

test('one damaged table is called that, and is repaired', async ({ app, page }) => {
  await addBillWithReceipt(app);
  await damageDatabase(page, startOf('attachments'));
  await expect(app.heading('Some of the stored data is damaged')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Continue for now');
  await app.settingsPage('Data');
  await app.tap('Repair or restore');
  await app.tap('Repair the database');
  await app.answer('Repair');
  await expectRestored(app);
});

// SQLite's worker reports a full disk on the console, so these do without the fixture that forbids that.

for (const bytes of [1, 3000, 40_000]) {
  test(`a first launch with a quota of ${bytes} says so, and opens once there is room`, async ({ page, baseURL }) => {
    const [app, setQuota] = [new Driver(page), await quotaOf(page, baseURL)];
    await setQuota(bytes);
    await page.goto('/');
    await expect(app.heading('The device is out of storage')).toBeVisible();
    await setQuota(undefined);
    await page.goto('/');
    await app.addBill({ title: 'Water', amount: '120' });
    await page.reload();
    await expect(app.region('Next up')).toContainText('Water');
  });
}

test('a restore that runs out of space changes nothing, and works once there is room', async ({ page, baseURL }) => {
  const [app, setQuota] = [new Driver(page), await quotaOf(page, baseURL)];
  const bill = { title: 'Bill', amount: 1, dueDate: '2027-06-01', notes: 'n'.repeat(4000) };
  const large = { 'large.json': backupOf(Array(1000).fill(bill)) };
  await setQuota(5_000_000);
  await page.goto('/');
  await addBillWithReceipt(app);
  await app.pick(/^Restore JSON Backup/, large);
  await app.answer('Restore');
  await expect(
    app.text(/out of storage, so nothing was changed|nothing was changed. Check that the device has free space/),
  ).toBeVisible();
  await setQuota(undefined);
  await app.pick(/^Restore JSON Backup/, large);
  await expect(app.dialog()).toContainText('Replace 1 bill with 1,000?');
  await app.answer('Restore');
  await expect(app.text(/^Restored 1,000 bills/)).toBeVisible();
  await page.reload();
  await app.settingsPage('Data');
  await app.tap(/^Restore points/);
  await expect(app.button(/^Before a restore/)).toHaveAccessibleName(/1 bill · 1 payment · 1 receipt$/);
});

test('with storage full, a bill falls overdue, and backing up and erasing work', async ({ page, baseURL }) => {
  const [app, setQuota] = [new Driver(page), await quotaOf(page, baseURL)];
  await page.clock.install({ time: MORNING });
  await page.goto('/');
  await app.addBill({ title: 'Water', amount: '120', due: '2027-01-06' });
  await page.goto('/metadata.json');
  await setQuota(1);
  await page.clock.setSystemTime(new Date('2027-01-07T08:00:00-08:00'));
  await page.goto('/');
  await expect(app.region('Overdue')).toContainText('$120.00');

  await app.settingsPage('Data');
  expect(String(Object.values(await app.download(/^Create JSON Backup/))[0])).toContain('"status":"unpaid"');
  await expect(app.text('Backup created.')).toBeVisible();
  await app.tap(/^Erase all data/);
  await app.answer('Erase everything');
  await expect(app.text('All data was erased.')).toBeVisible();
  await setQuota(undefined);
  await page.reload();
  await app.settingsPage('Data');
  await expect(app.text(/^0 bills and 0 payments/)).toBeVisible();
});
