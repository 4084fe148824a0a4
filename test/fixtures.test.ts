// Files written by released versions. They are never edited or removed: every later release must open them whole.
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { loadDataStatus, readSafetyBackup, restoreBackup } from '../src/services/backup';
import { loadBill } from '../src/services/billDetail';
import { markPaidInFull } from '../src/services/payments';
import { openHome } from './support/home';

describe.each(['v1'])('what version %s stored', (version) => {
  const file = (name) => readFileSync(`test/fixtures/${version}/${name}`);
  const expected = JSON.parse(file('expected.json'));

  it('opens as a database, with its receipts, series and safety copy', async () => {
    const home = await openHome({ bytes: file('bills.db') });
    expect(await home.household()).toMatchObject(expected);
    expect((await loadBill(home.ports, 'power', home.today())).attachments).toMatchObject([
      { paymentId: 'part', mimeType: 'image/jpeg' },
    ]);
    expect((await loadDataStatus(home.ports)).lastBackupAt).toBe('2027-01-06T10:00:00.000Z');
    const { successor } = await markPaidInFull(home.ports, (await home.bill('rent')).nextBillId);
    expect(successor.bill.dueDate).toBe('2027-03-31');
    await restoreBackup(home.ports, await readSafetyBackup(home.ports));
    expect(await home.household()).toMatchObject(expected);
  });

  it('restores as a backup', async () => {
    const home = await openHome();
    await home.restore(file('backup.json'));
    expect(await home.household()).toMatchObject(expected);
  });

  it('imports as CSV', async () => {
    const home = await openHome();
    await home.importCsv([file('bills.csv'), file('payments.csv')]);
    const { bills, payments } = await home.household();
    const exported = ({ categoryId, reminderMode, reminderOffsets, createdAt, updatedAt, ...rest }) => rest;
    expect([bills, payments]).toMatchObject([expected.bills.map(exported), expected.payments.map(exported)]);
  });
});
