import { beforeEach, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { enterZone, openHome, ZONES } from '../../test/support/home';
import { ENTERED_ON, enterHousehold, PAYDAY } from '../../test/support/household';
import { formatDay } from '../i18n/format';
import { confirmBackupSaved } from './backup';
import { deletePayday, dismissPaydayOffer, savePayday } from './paydays';
import { deletePayment, dismissAutopayList, payBills, takeBackPrematurePayments } from './payments';
import { updateSettings } from './settings';

const titleOf = (row) => (Array.isArray(row) ? row[0].source : row).title;

describe.each(ZONES)('days and status in %s', (zone) => {
  let home;
  beforeEach(async () => {
    enterZone(zone);
    home = await openHome({ today: '2027-07-01' });
  });

  const titles = async (name) => (await home.section(name)).rows.map(titleOf);

  it('is not overdue until local midnight has passed, and follows the clock back', async () => {
    const id = await home.add({ dueDate: '2027-07-01' });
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

  it('shows a part-paid overdue bill once, and counts it in both sections', async () => {
    const id = await home.add({ dueDate: '2027-06-30' });
    await home.pay(id, 5000);
    expect((await home.overview()).nextUp).toMatchObject({ id, status: 'overdue' });
    for (const name of ['overdue', 'partial'])
      expect(await home.section(name)).toMatchObject({ count: 1, totals: [{ amount: 7000 }], shownAbove: 1, rows: [] });
  });

  it('counts today and day N as due soon, across a daylight-saving change', async () => {
    await home.travelTo('2027-03-10');
    await updateSettings(home.ports, { dueSoonDays: 30 });
    for (const dueDate of ['2027-03-09', '2027-03-10', '2027-04-09', '2027-04-10'])
      await home.add({ title: dueDate, dueDate });
    expect(await titles('dueSoon')).toEqual(['2027-03-10', '2027-04-09']);
  });

  it('totals what was paid on bills settled within 30 days', async () => {
    await home.pay(await home.add({ title: 'Day 30' }), 13000, { paidOn: '2027-06-01', surplus: 'overpay' });
    await home.pay(await home.add({ title: 'Day 31' }), 12000, { paidOn: '2027-05-31' });
    await home.pay(await home.add({ title: 'Still open' }), 100);
    expect(await home.section('recentlyPaid')).toMatchObject({
      rows: [{ title: 'Day 30' }],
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
    expect((await home.overview()).outlook).toMatchObject({
      needed: [
        { currency: 'EUR', remaining: 10000 },
        { currency: 'RON', remaining: 500 },
      ],
      running: { currency: 'EUR', steps: [{ total: 10000 }] },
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

describe('a whole household', () => {
  let home;
  beforeEach(async () => {
    home = await openHome({ today: ENTERED_ON });
    await enterHousehold(home);
    await savePayday(home.ports, PAYDAY);
  });

  it('needs 761.54 before its first payday, and 3,440.67 within 30 days', async () => {
    const { outlook } = await home.overview();
    expect(outlook).toMatchObject({
      payday: '2027-01-15',
      needed: [{ count: 5, remaining: 76154, byAutopay: 61154, overdue: 0 }],
      chartPaydays: ['2027-01-15', '2027-01-29'],
    });
    expect(outlook.running.steps.at(-1).total).toBe(344067);
    expect(await home.section('overdue')).toMatchObject({ count: 0, totals: [] });
  });

  it('has all of January left to pay without a payday', async () => {
    await deletePayday(home.ports, PAYDAY.id);
    expect((await home.overview()).outlook).toMatchObject({
      payday: null,
      needed: [{ count: 15, remaining: 247068, expected: 44400 }],
    });
  });

  it('puts the first bill that is paid by hand next, before those that autopay takes', async () => {
    expect((await home.overview()).nextUp.title).toBe('Dentist');
    const { count, totals, shownAbove, rows } = await home.section('dueSoon');
    expect([count, totals[0].amount, shownAbove]).toEqual([5, 76154, 1]);
    expect(rows.map(titleOf)).toEqual(['Gym', 'Car loan', 'Daycare', 'Internet']);
  });

  it('looks to the following payday on a payday', async () => {
    await home.travelTo('2027-01-15');
    expect((await home.overview()).outlook).toMatchObject({ payday: '2027-01-29', until: '2027-01-28' });
  });

  it('shows what autopay recorded and what is overdue after ten weeks away', async () => {
    await home.travelTo('2027-03-20');
    const { autopaid, outlook, nextUp } = await home.overview();
    expect(autopaid).toMatchObject({ count: 29, totals: [{ amount: 370597 }] });
    expect(outlook.needed).toMatchObject([{ count: 19, remaining: 590045, overdue: 546225 }]);
    const overdue = await home.section('overdue');
    expect(overdue).toMatchObject({ count: 14, dueCount: 16, totals: [{ amount: 546225 }], shownAbove: 1 });
    expect(nextUp.title).toBe('Dentist');
    expect(overdue.rows.map((row) => `${row.length} ${titleOf(row)}`)).toEqual([
      '5 Rent',
      '3 Electricity',
      '2 Credit card',
      '1 Bins',
      '1 Water',
      '1 Car insurance',
    ]);
  });

  it('has nothing overdue when its other bills were paid on time', async () => {
    await home.travelTo('2027-03-20');
    const late = (await home.bills()).filter(({ status }) => status === 'overdue').map(({ id }) => id);
    await payBills(home.ports, late, { extent: 'due', on: 'dueDate' });
    expect((await home.overview()).outlook.needed).toMatchObject([
      { count: 3, remaining: 43820, byAutopay: 29820, overdue: 0 },
    ]);
    expect((await home.section('overdue')).count).toBe(0);
    expect(await home.section('partial')).toMatchObject({
      totals: [{ amount: 135000 }],
      rows: [[{ part: 4, remaining: 15000 }]],
    });
  });
});

describe('the headline', () => {
  it("includes last month's debt when nothing is due this month", async () => {
    const home = await openHome({ today: '2027-02-10' });
    await home.add({ dueDate: '2027-01-31' });
    expect((await home.overview()).outlook).toMatchObject({
      needed: [{ remaining: 12000, overdue: 12000 }],
      running: { overdue: 12000, steps: [] },
    });
  });

  it('is empty only when no bill and no expected period is due', async () => {
    const home = await openHome({ today: '2027-01-06' });
    await home.add({ dueDate: '2027-02-01' });
    expect((await home.overview()).outlook.needed).toEqual([]);
    await home.add({ dueDate: '2027-01-24', recurrence: 'weekly' });
    expect((await home.overview()).outlook.needed).toMatchObject([{ count: 2, remaining: 24000, expected: 12000 }]);
  });

  it('runs to the nearest of several paydays, and ignores one that is years away', async () => {
    const home = await openHome({ today: '2027-01-06' });
    await savePayday(home.ports, { ...PAYDAY, id: 'pension', anchor: '2060-01-01' });
    expect((await home.overview()).outlook).toMatchObject({ payday: null, until: '2027-01-31' });
    await savePayday(home.ports, PAYDAY);
    await savePayday(home.ports, { ...PAYDAY, id: 'other', anchor: '2026-12-28' });
    expect((await home.overview()).outlook.payday).toBe('2027-01-11');
  });

  it('offers paydays once', async () => {
    for (const answer of [
      dismissPaydayOffer,
      (ports) => savePayday(ports, PAYDAY).then(() => deletePayday(ports, PAYDAY.id)),
    ]) {
      const home = await openHome();
      expect((await home.overview()).offersPaydays).toBe(true);
      await answer(home.ports);
      expect((await home.overview()).offersPaydays).toBe(false);
    }
  });
});

describe('overdue rows', () => {
  it('holds all of a long arrears in one row, which hides no other bill', async () => {
    const home = await openHome({ today: '2027-01-01' });
    await home.add({ title: 'Parking', amount: 500, dueDate: '2027-01-01', recurrence: 'every 1 days' });
    await home.add({ title: 'Tax', dueDate: '2027-03-20' });
    await home.travelTo('2027-04-01');
    const { count, rows } = await home.section('overdue');
    expect([count, ...rows.map((row) => `${row.length} ${titleOf(row)}`)]).toEqual([91, '89 Parking', '1 Tax']);
  });

  it('keeps two series with one title apart', async () => {
    const home = await openHome({ today: '2027-01-01' });
    for (const dueDate of ['2027-01-01', '2027-01-02']) await home.add({ dueDate, recurrence: 'monthly' });
    await home.travelTo('2027-03-05');
    expect((await home.section('overdue')).rows.map((row) => row.length)).toEqual([3, 2]);
  });

  it('still shows what is overdue, and says so, when catch-up cannot write', async () => {
    const home = await openHome({ today: '2027-01-01' });
    await home.add({ amount: 90000, dueDate: '2027-01-01', recurrence: 'monthly' });
    home.sqlite.exec('PRAGMA query_only = ON');
    await home.travelTo('2027-03-05');
    expect(await home.bills()).toMatchObject([{ status: 'unpaid' }]);
    expect(await home.overview()).toMatchObject({ catchUpFailed: true, outlook: { needed: [{ overdue: 270000 }] } });
    expect(await home.section('overdue')).toMatchObject({ count: 3, totals: [{ amount: 270000 }] });

    home.sqlite.exec('PRAGMA query_only = OFF');
    await home.travelTo('2027-03-05');
    expect((await home.overview()).catchUpFailed).toBe(false);
  });
});

describe('autopay', () => {
  const INTERNET = { title: 'Internet', amount: 3990, dueDate: '2027-01-15', recurrence: 'monthly', autopay: true };

  it('is listed until dismissed, and a payment that did not go through leaves its bill overdue', async () => {
    const home = await openHome();
    await home.add(INTERNET);
    await home.travelTo('2027-03-20');
    expect(await home.section('recentlyPaid')).toMatchObject({ count: 1, shownAbove: 1, rows: [] });
    const { rows } = (await home.overview({ autopaid: 30, toConfirm: 3 })).autopaid;
    expect(rows.map(({ payment }) => payment.paidOn)).toEqual(['2027-03-15', '2027-02-15', '2027-01-15']);

    await deletePayment(home.ports, rows[1].payment.id);
    expect(await home.overview()).toMatchObject({
      autopaid: { count: 2, totals: [{ amount: 7980 }] },
      nextUp: { dueDate: '2027-02-15', status: 'overdue' },
    });
    await dismissAutopayList(home.ports);
    expect((await home.overview()).autopaid.count).toBe(0);
    expect((await home.section('recentlyPaid')).rows).toHaveLength(1);
  });

  it('leaves a paid estimate to confirm, also once the list is dismissed', async () => {
    const home = await openHome();
    await home.add({ ...INTERNET, amountVaries: true });
    await home.travelTo('2027-02-20');
    const { toConfirm, autopaid } = await home.overview();
    expect(toConfirm).toMatchObject({ count: 1, rows: [{ dueDate: '2027-02-15' }] });
    expect(autopaid).toMatchObject({ count: 2, rows: [{ bill: { dueDate: '2027-01-15' } }] });
    await dismissAutopayList(home.ports);
    expect((await home.overview()).toConfirm).toEqual(toConfirm);
  });

  it('shows a bill once when it has paid several of its instalments', async () => {
    const home = await openHome();
    const instalments = ['2027-01-07', '2027-01-14', '2027-03-01'].map((day) => ({ day, amount: 4000 }));
    await home.add({ autopay: true, dueDate: '2027-01-07', instalments });
    await home.travelTo('2027-03-05');
    expect((await home.overview()).autopaid).toMatchObject({ count: 3, rows: [{ payment: { paidOn: '2027-03-01' } }] });
  });

  it('offers to take back what a clock set back left in the future', async () => {
    const home = await openHome();
    await home.add(INTERNET);
    await home.travelTo('2027-03-20');
    await home.travelTo('2027-01-20');
    expect((await home.overview()).prematureCount).toBe(2);
    await takeBackPrematurePayments(home.ports);
    expect(await home.overview()).toMatchObject({ prematureCount: 0, autopaid: { count: 1 } });
  });
});
