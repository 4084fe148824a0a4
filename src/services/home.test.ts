import { beforeEach, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { enterZone, openHome, ZONES } from '../../test/support/home';
import { formatDay } from '../i18n/format';
import { confirmBackupSaved } from './backup';
import { updateSettings } from './settings';
import { loadStatistics } from './statistics';

describe.each(ZONES)('days and status in %s', (zone) => {
  let home;
  beforeEach(async () => {
    enterZone(zone);
    home = await openHome({ today: '2027-07-01' });
  });

  const titles = async (name) => (await home.section(name)).bills.map(({ title }) => title);

  it('is not overdue until local midnight has passed, and follows the clock back', async () => {
    const id = await home.add({ dueDate: '2027-07-01', recurrence: 'monthly' });
    for (const [day, time, status] of [
      ['2027-07-01', '00:00', 'unpaid'],
      ['2027-07-01', '23:30', 'unpaid'],
      ['2027-07-02', '00:00', 'overdue'],
      ['2029-01-01', '12:00', 'overdue'],
      ['2027-06-30', '12:00', 'unpaid'],
    ]) {
      await home.travelTo(day, time);
      expect(await home.bills()).toMatchObject([{ id, status }]);
    }
    expect(formatDay('2027-07-01')).toBe('Jul 1, 2027');
  });

  it('lists a part-paid overdue bill in both sections, with what remains', async () => {
    const id = await home.add({ dueDate: '2027-06-30' });
    expect((await home.pay(id, 5000)).after.status).toBe('overdue');
    for (const name of ['overdue', 'partial'])
      expect(await home.section(name)).toMatchObject({ count: 1, totals: [{ amount: 7000 }] });
  });

  it('counts today and day N as due soon, across a daylight-saving change', async () => {
    await home.travelTo('2027-03-10');
    await updateSettings(home.ports, { dueSoonDays: 30 });
    for (const dueDate of ['2027-03-09', '2027-03-10', '2027-04-09', '2027-04-10'])
      await home.add({ title: dueDate, dueDate });
    expect(await titles('dueSoon')).toEqual(['2027-03-10', '2027-04-09']);
  });

  it('totals what was paid on bills settled within 30 days', async () => {
    await home.pay(await home.add({ title: 'Day 30' }), 13000, { paidOn: '2027-06-01', overpaymentConfirmed: true });
    await home.pay(await home.add({ title: 'Day 31' }), 12000, { paidOn: '2027-05-31' });
    await home.pay(await home.add({ title: 'Still open' }), 100);
    expect(await home.section('recentlyPaid')).toMatchObject({
      bills: [{ title: 'Day 30' }],
      totals: [{ amount: 13000 }],
    });
  });

  it('shows 100 EUR and 5 RON as two totals', async () => {
    await home.add({ amount: 10000, currency: 'EUR', dueDate: '2027-07-02' });
    await home.add({ amount: 500, currency: 'RON', dueDate: '2027-07-02' });
    expect((await home.section('dueSoon')).totals).toMatchObject([
      { currency: 'EUR', amount: 10000 },
      { currency: 'RON', amount: 500 },
    ]);
    expect(
      (await loadStatistics(home.ports, '2027-07', home.today())).currencies.map(({ pressure }) => pressure.remaining),
    ).toEqual([10000, 500]);
  });

  it('has no pressure or rate for a month without bills, and charts amounts, not balances', async () => {
    await home.pay(await home.add({ dueDate: '2027-07-31', category: 'Rent' }), 3000);
    const figures = async (month) => (await loadStatistics(home.ports, month, home.today())).currencies[0];
    expect(await figures('2027-08')).toMatchObject({ pressure: null, paymentRate: null, categories: [] });
    expect(await figures('2027-07')).toMatchObject({
      pressure: { remaining: 9000, percent: 75 },
      paymentRate: { percent: 0 },
      categories: [{ categoryId: 'rent', amount: 12000 }],
    });
  });

  it('restores a payment dated in the future', async () => {
    await home.restore(backupOf([{ title: 'Rent', amount: 5, dueDate: '2027-01-01', paid: [[5, '2030-01-01']] }]));
    expect(await home.bills()).toMatchObject([{ status: 'paid' }]);
  });

  it('prompts for a backup after 30 days of changes without one', async () => {
    await home.add();
    const prompts = async (day) => (await home.travelTo(day), (await home.overview()).needsBackup);
    expect([await prompts('2027-07-30'), await prompts('2027-07-31')]).toEqual([false, true]);
    await confirmBackupSaved(home.ports);
    expect(await prompts('2028-07-31')).toBe(false);
  });
});
