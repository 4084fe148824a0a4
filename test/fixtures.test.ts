// Files written by released versions. They are never edited or removed: every later release must open them whole.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { allAttachments } from '../src/data/attachments';
import { loadDataStatus } from '../src/services/backup';
import { payBills } from '../src/services/payments';
import { openHome } from './support/home';
import { openMemory, rowsOf } from './support/sqlite';

const pathOf = (version, name) => `test/fixtures/${version}/${name}`;
const CSV_FACTS = {
  bills: [
    'id',
    'title',
    'amount',
    'currency',
    'dueDate',
    'company',
    'notes',
    'recurrence',
    'status',
    'paidAmount',
    'remaining',
    'lastPaidOn',
  ],
  payments: ['id', 'billId', 'amount', 'paidOn', 'method', 'reference', 'notes'],
};

/** The household as that version read it, on the day that it was last caught up. */
function expectedOf(version) {
  const { bills, ...rest } = JSON.parse(readFileSync(pathOf(version, 'expected.json')));
  // Version 1 kept the day of the month on each bill. Its series has it now.
  const expected = { ...rest, bills: bills.map(({ seriesDay, ...bill }) => bill) };
  return { expected, today: expected.caughtUpOn ?? '2027-01-06' };
}

describe.each(readdirSync('test/fixtures').filter((name) => /^v\d+$/.test(name)))('what %s stored', (version) => {
  const file = (name) => readFileSync(pathOf(version, name));
  const { expected, today } = expectedOf(version);
  const restored = { ...expected, settings: { ...expected.settings, aiEnabled: false } };

  it('opens as a database, with its receipts', async () => {
    const attachments = rowsOf(await openMemory(file('bills.db')), 'SELECT * FROM attachments ORDER BY id');
    const home = await openHome({ today, bytes: file('bills.db') });
    expect(await home.household()).toMatchObject(expected);
    expect(attachments).not.toEqual([]);
    expect(home.dump().attachments).toMatchObject(attachments);
  });

  it('has restore points that bring back what they count', async () => {
    const home = await openHome({ today, bytes: file('bills.db') });
    for (const point of await home.points()) {
      const { addedBills } = await home.goBack(point);
      expect(await home.bills()).toHaveLength(point.bills + addedBills);
    }
  });

  it('restores as a backup', async () => {
    const home = await openHome({ today });
    await home.restore(file('backup.json'));
    expect(await home.household()).toMatchObject(restored);
  });

  if (existsSync(pathOf(version, 'archive.zip'))) {
    it('restores as an archive, with its receipts', async () => {
      const [home, original] = [await openHome({ today }), await openHome({ today, bytes: file('bills.db') })];
      await home.restore(file('archive.zip'));
      expect(await home.household()).toMatchObject(restored);
      expect(await home.ports.db.read(allAttachments)).toEqual(await original.ports.db.read(allAttachments));
      for (const { bytes, sizeBytes } of await home.receipts()) expect(atob(bytes)).toHaveLength(sizeBytes);
    });
  }

  it('imports as CSV', async () => {
    const home = await openHome({ today });
    await home.importCsv([file('bills.csv'), file('payments.csv')]);
    const imported = await home.household();
    for (const [list, facts] of Object.entries(CSV_FACTS)) {
      const factsOf = (records) => records.map((record) => facts.map((fact) => record[fact])).sort();
      expect(factsOf(imported[list])).toEqual(factsOf(expected[list]));
    }
  });
});

describe('a version 1 database', () => {
  const open = () => openHome({ bytes: readFileSync(pathOf('v1', 'bills.db')) });

  it('keeps its last backup and each series’ day of the month', async () => {
    const home = await open();
    expect((await loadDataStatus(home.ports)).lastBackupAt).toBe('2027-01-06T10:00:00.000Z');
    expect(await home.series()).toMatchObject([
      { id: 'cover', monthDay: 29 },
      { id: 'rent', monthDay: 31 },
    ]);
    const february = (await home.bill('rent')).nextBillId;
    await payBills(home.ports, [february]);
    expect((await home.bill((await home.bill(february)).nextBillId)).dueDate).toBe('2027-03-31');
  });

  it('gets one restore point from its safety copy, and one from before the migration', async () => {
    const home = await open();
    const [migrated, points] = [await home.household(), await home.points()];
    expect(points).toMatchObject([
      { cause: 'migration', bills: 4, payments: 2, receipts: 1 },
      { cause: 'restore', bills: 4, payments: 2, takenAt: '2027-01-06T10:00:00.000Z' },
    ]);
    for (const point of points) {
      await home.add();
      await home.goBack(point);
      expect(await home.household()).toMatchObject(expectedOf('v1').expected);
      expect([await home.bills(), home.dump().attachments.length]).toEqual([migrated.bills, 1]);
    }
  });
});
