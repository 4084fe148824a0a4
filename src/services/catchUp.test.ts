import { beforeEach, describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { ENTERED_ON, enterHousehold } from '../../test/support/household';
import { openWithRent } from '../../test/support/seriesSteps';
import { catchUp } from './catchUp';
import { deletePayment, dismissAutopayList, editPayment, takeBackPrematurePayments } from './payments';
import { bringBack, skipBills } from './series';

let home;
beforeEach(async () => {
  home = await openWithRent();
});

const paidDays = async () =>
  (await home.household()).payments.map(({ paidOn, amount }) => `${paidOn.slice(5)} ${amount / 100}`);

describe('catch-up', () => {
  it('makes a bill of every period that has passed, and any can be paid first', async () => {
    await home.rent();
    expect(await home.travelTo('2027-03-05')).toMatchObject({ addedBills: 2 });
    expect(await home.overdue()).toBe(270000);
    await home.payOff(await home.on('02-01'));
    expect(await home.lines()).toEqual(['01-01 900 overdue', '02-01 900 paid', '03-01 900 overdue']);
  });

  it('makes the next bill 7 days ahead while this one is still short', async () => {
    await home.pay(await home.rent({ dueDate: '2027-01-31' }), 89500);
    await home.travelTo('2027-02-20');
    expect(await home.owed('2027-02-20', '2027-03-05')).toMatchObject([{ remaining: 90000, expected: 90000 }]);
    await home.travelTo('2027-02-21');
    expect(await home.owed('2027-02-21', '2027-03-05')).toMatchObject([{ remaining: 90000, expected: 0 }]);
    expect(await home.overdue()).toBe(500);
  });

  it('asks before it believes a date more than 400 days on', async () => {
    const id = await home.rent({ autopay: true });
    expect(await home.travelTo('2028-02-06')).toMatchObject({ doubtedSince: '2027-01-01', addedBills: 0 });
    await expect(home.payOff(id)).rejects.toRefuse(/date is right/);
    expect(await paidDays()).toEqual([]);
    expect(await catchUp(home.ports, { dateConfirmed: true })).toMatchObject({
      doubtedSince: null,
      automaticPayments: 14,
    });
    expect(await home.travelTo('2029-03-12')).toMatchObject({ doubtedSince: null, automaticPayments: 13 });
  });

  it('says when it cannot write, and the totals still hold what is overdue', async () => {
    await home.rent();
    home.sqlite.exec('PRAGMA query_only = ON');
    expect(await home.travelTo('2027-03-05')).toMatchObject({ failed: true });
    expect(await home.overdue()).toBe(270000);
  });
});

describe('autopay', () => {
  const subscribe = (fields) => home.rent({ amount: 3990, dueDate: '2027-01-15', autopay: true, ...fields });
  const lastPayment = async () => (await home.household()).payments.at(-1);

  it('pays once each due day is over, however often the app opens', async () => {
    await subscribe();
    await home.travelTo('2027-01-15', '23:59');
    expect(await paidDays()).toEqual([]);
    await home.travelTo('2027-03-20');
    await home.travelTo('2027-03-20');
    expect(await paidDays()).toEqual(['01-15 39.9', '02-15 39.9', '03-15 39.9']);
    expect((await home.lines()).at(-1)).toBe('04-15 39.9 unpaid');
    expect(await lastPayment()).toMatchObject({ automatic: true, unseen: true, method: 'direct_debit' });
    await dismissAutopayList(home.ports);
    expect(await lastPayment()).toMatchObject({ automatic: true, unseen: false });
  });

  it('takes only what remains, by the method last used for the series', async () => {
    await home.pay(await subscribe(), 990, { method: 'card' });
    await home.travelTo('2027-02-16');
    expect(await paidDays()).toEqual(['01-01 9.9', '01-15 30', '02-15 39.9']);
    expect((await lastPayment()).method).toBe('card');
  });

  it('leaves a payment that did not go through overdue, even when its day passes again', async () => {
    const id = await subscribe();
    await home.travelTo('2027-01-16');
    await deletePayment(home.ports, (await lastPayment()).id);
    await home.edit(id, { dueDate: '2027-01-20' }, { scope: 'this' });
    expect(await home.owed('2027-01-16', '2027-01-31')).toMatchObject([{ remaining: 3990, byAutopay: 0 }]);
    for (const day of ['2027-01-14', '2027-02-20']) await home.travelTo(day);
    expect([await paidDays(), await home.overdue()]).toEqual([['02-15 39.9'], 3990]);
  });

  it('changes its payment with the bill, until the user makes it their own', async () => {
    const billId = await subscribe();
    await home.travelTo('2027-02-16');
    await home.edit(billId, { amount: 4500 }, { scope: 'later' });
    expect(await paidDays()).toEqual(['01-15 45', '02-15 45']);
    const [{ id, paidOn }] = await home.payments(billId);
    await editPayment(home.ports, { id, billId, input: home.paymentInput(4500, { paidOn }) });
    await home.edit(billId, { amount: 5000 }, { scope: 'later' });
    expect([await paidDays(), await home.overdue()]).toEqual([['01-15 45', '02-15 50'], 500]);
  });

  it.each([
    [
      'switched on',
      async (answers) =>
        home.edit(
          await subscribe({ autopay: false, dueDate: '2026-12-20' }),
          { autopay: true },
          { scope: 'this', ...answers },
        ),
    ],
    [
      'moved back',
      async (answers) => home.edit(await subscribe(), { dueDate: '2026-12-20' }, { scope: 'this', ...answers }),
    ],
    [
      'brought back',
      async (answers) => {
        await skipBills(home.ports, [await subscribe({ dueDate: '2027-01-01' })]);
        await home.travelTo('2027-01-02');
        return bringBack(home.ports, (await home.series())[0].id, ['2027-01-01'], answers);
      },
    ],
  ])('pays a past due that was %s only if the user says so', async (_, leaveInThePast) => {
    expect((await leaveInThePast({})).question).toEqual({
      kind: 'alreadyPaid',
      count: 1,
      total: { amount: 3990, currency: 'USD' },
    });
    for (const alreadyPaid of [true, false]) {
      home = await openWithRent();
      await leaveInThePast({ alreadyPaid });
      for (const day of ['2027-01-27', '2026-12-01', '2027-01-05']) await home.travelTo(day);
      expect(await home.overdue()).toBe(alreadyPaid ? 0 : 3990);
    }
  });

  it('offers to take back what a wrong clock paid, and pays it again when due', async () => {
    await subscribe();
    await home.travelTo('2027-03-20');
    await home.travelTo('2027-01-20');
    expect((await home.overview()).prematureCount).toBe(2);
    await takeBackPrematurePayments(home.ports);
    expect(await paidDays()).toEqual(['01-15 39.9']);
    await home.travelTo('2027-02-16');
    expect(await paidDays()).toEqual(['01-15 39.9', '02-15 39.9']);
  });
});

it('gives the figures that were worked out separately for the test household', async () => {
  home = await openHome({ today: ENTERED_ON });
  await enterHousehold(home);
  const owed = async (from, to) =>
    (await home.owed(`2027-${from}`, `2027-${to}`)).map(({ count, remaining }) => [count, remaining])[0];
  expect(await home.owed('2027-01-01', '2027-01-14')).toMatchObject([{ count: 5, remaining: 76154, byAutopay: 61154 }]);
  expect(await owed('01-01', '01-31')).toEqual([15, 247068]);
  expect(await owed('01-07', '02-06')).toEqual([19, 344067]);
  expect(await owed('02-01', '02-28')).toEqual([17, 383462]);
  expect(await owed('01-01', '12-31')).toEqual([200, 3829184]);

  expect(await home.travelTo('2027-03-20')).toMatchObject({ automaticPayments: 29 });
  expect((await home.household()).payments.reduce((sum, { amount }) => sum + amount, 0)).toBe(370597);
  expect(await owed('01-01', '03-19')).toEqual([16, 546225]);
});
