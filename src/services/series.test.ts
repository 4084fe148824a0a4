import { beforeEach, describe, expect, it } from 'vitest';
import { BILL, enterZone, ZONES } from '../../test/support/home';
import { openWithRent } from '../../test/support/seriesSteps';
import { NO_END } from '../domain/series/periods';
import { loadBill } from './billDetail';
import { addBill, deleteBill } from './bills';
import { deletePayment, editPayment } from './payments';
import { bringBack, createNextBill, pauseUntil, setSeriesEnd, skipBills, skipPeriod } from './series';
import { loadSeries } from './seriesDetail';

let home;
beforeEach(async () => {
  home = await openWithRent();
});

const seriesId = async () => (await home.series())[0].id;
const coming = async (count = 3) =>
  (await loadSeries(home.ports, await seriesId(), home.today())).coming
    .slice(0, count)
    .map(({ day }) => day.replace('2027-', ''));
const endOn = async (endDate, answers) => setSeriesEnd(home.ports, await seriesId(), { ...NO_END, endDate }, answers);

describe.each(ZONES)('the next bill in %s', (zone) => {
  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2028-01-31', ['2028-02-29', '2028-03-31']],
    ['monthly', '2027-02-28', ['2027-03-28']],
    ['every 3 months', '2026-11-30', ['2027-02-28', '2027-05-30']],
    ['every 2 weeks', '2027-03-05', ['2027-03-19', '2027-04-02']],
    ['monthly on 15 and 31', '2027-01-31', ['2027-02-15', '2027-02-28', '2027-03-15', '2027-03-31']],
    ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('takes a bill repeating %s from %s to %j', async (recurrence, dueDate, days) => {
    enterZone(zone);
    home = await openWithRent();
    await home.add({ recurrence, dueDate });
    for (let paid = 0; paid < days.length; paid += 1) await home.payOff((await home.bills()).at(-1).id);
    expect((await home.bills()).map((bill) => bill.dueDate)).toEqual([dueDate, ...days]);
  });
});

describe('paying', () => {
  it('hands on the template, and nothing that was paid', async () => {
    const own = {
      title: 'Power',
      amount: 8420,
      currency: 'EUR',
      company: 'Heron',
      notes: 'Meter 7',
      icon: 'flame',
      autopay: true,
      reminderMode: 'custom',
      reminderOffsets: [0, 7],
    };
    await home.payOff(await home.rent({ ...own, category: 'Utilities' }));
    const [first, next] = await home.bills();
    expect(first.nextBillId).toBe(next.id);
    expect(next).toMatchObject({
      ...own,
      categoryId: 'utilities',
      seriesId: first.seriesId,
      nextBillId: null,
      paidAmount: 0,
    });
  });

  it('creates the successor by every route to paid', async () => {
    const lowered = await home.rent();
    await home.pay(lowered, 5000);
    await home.edit(lowered, { amount: 5000 }, { scope: 'this' });
    const billId = await home.rent();
    const { payment } = await home.pay(billId, 5000);
    await editPayment(home.ports, { id: payment.id, billId, input: home.paymentInput(90000) });
    const once = await home.add();
    await home.payOff(once);
    await home.edit(once, { recurrence: 'yearly' });
    expect((await home.lines()).slice(3)).toEqual(['02-01 900 unpaid', '02-01 900 unpaid', '2028-01-31 120 unpaid']);
  });

  it('keeps the successor when the bill drops below paid, and never makes a second', async () => {
    const id = await home.rent();
    await deletePayment(home.ports, (await home.pay(id, 90000)).payment.id);
    expect(await home.lines()).toEqual(['01-01 900 unpaid', '02-01 900 unpaid']);
    await home.payOff(id);
    expect(await home.lines()).toEqual(['01-01 900 paid', '02-01 900 unpaid']);
  });

  it('keeps two series of one title apart', async () => {
    const first = await home.rent({ title: 'Phone', amount: 3000, dueDate: '2027-01-25' });
    await home.rent({ title: 'Phone', amount: 5500, dueDate: '2027-02-20' });
    await home.payOff(first);
    expect(await home.lines()).toEqual(['01-25 30 paid', '02-20 55 unpaid', '02-25 30 unpaid']);
  });
});

describe('an edit', () => {
  it('asks how far it reaches, and stores nothing until it knows', async () => {
    const id = await home.rent();
    const before = home.dump();
    expect(await home.edit(id, { amount: 95000, category: 'Housing' })).toEqual({
      question: { kind: 'scope', title: 'Rent', dueDate: (await home.bill(id)).dueDate },
    });
    expect(home.dump()).toEqual(before);
  });

  it('of this bill only leaves the next at its amount and on its day', async () => {
    const id = await home.rent({ dueDate: '2027-02-01' });
    await home.edit(id, { amount: 95000, dueDate: '2027-02-22' }, { scope: 'this' });
    await home.payOff(id);
    expect(await home.lines()).toEqual(['02-22 950 paid', '03-01 900 unpaid']);
  });

  it('of this and later bills starts the schedule again from the new date', async () => {
    const id = await home.rent({ dueDate: '2027-02-01' });
    await home.edit(id, { dueDate: '2027-02-22' }, { scope: 'later' });
    expect(await coming(2)).toEqual(['03-22', '04-22']);
  });

  it('reprices later bills that are open, and carries only what changed', async () => {
    const id = await home.rent();
    await home.travelTo('2027-03-05');
    await home.payOff(await home.on('02-01'));
    await home.edit(await home.on('03-01'), { notes: 'Own note' }, { scope: 'this' });
    await home.edit(id, { amount: 95000, company: 'Alder' }, { scope: 'later' });
    expect(await home.lines()).toEqual(['01-01 950 overdue', '02-01 900 paid', '03-01 950 overdue']);
    expect((await home.bills()).map(({ company, notes }) => [company, notes])).toEqual([
      ['Alder', null],
      ['Alder', null],
      ['Alder', 'Own note'],
    ]);
    expect(await home.series()).toMatchObject([{ amount: 95000, company: 'Alder', notes: null }]);
  });

  it('changes the currency of later bills only where nothing is paid, and asks about its own payments', async () => {
    const id = await home.rent();
    await home.travelTo('2027-03-05');
    await home.pay(id, 100);
    await home.pay(await home.on('02-01'), 100);
    expect((await home.edit(id, { currency: 'EUR' })).question).toEqual({
      kind: 'currency',
      currency: 'EUR',
      paid: { amount: 100, currency: 'USD' },
    });
    await home.edit(id, { currency: 'EUR', amount: 80000 }, { currency: true, scope: 'later' });
    expect((await home.bills()).map(({ amount, currency }) => `${amount} ${currency}`)).toEqual([
      '80000 EUR',
      '90000 USD',
      '80000 EUR',
    ]);
  });

  it('corrects the next bill after a slip made this one paid', async () => {
    const id = await home.rent({ amount: 10000 });
    await home.pay(id, 5000);
    for (const amount of [1000, 11000]) await home.edit(id, { amount }, { scope: 'later' });
    expect(await home.lines()).toEqual(['01-01 110 partial', '02-01 110 unpaid']);
  });

  it('goes on after a bill was moved before its predecessor', async () => {
    await home.payOff(await home.rent({ dueDate: '2027-02-01' }));
    const moved = await home.on('03-01');
    await expect(home.edit(moved, { dueDate: '2027-01-01' }, { scope: 'later' })).rejects.toRefuse(/after Feb 1, 2027/);
    await home.edit(moved, { dueDate: '2027-01-01' }, { scope: 'this' });
    await home.payOff(moved);
    expect((await home.lines()).at(-1)).toBe('04-01 900 unpaid');
  });

  it('keeps the 31st, and the number of bills, through a new schedule on 28 February', async () => {
    await home.payOff(await home.rent({ dueDate: '2027-01-31', endCount: 4 }));
    await home.edit(await home.on('02-28'), { recurrence: 'every 3 months' });
    expect(await coming()).toEqual(['05-31', '08-31']);
  });

  it('counts the later bills and skips that a new schedule removes, and is refused over a payment', async () => {
    const id = await home.rent();
    await createNextBill(home.ports, id);
    await skipPeriod(home.ports, await seriesId(), '2027-04-01');
    expect((await home.edit(id, { recurrence: 'weekly' })).question).toEqual({
      kind: 'removal',
      bills: 1,
      payments: 0,
      skips: 1,
    });
    const { payment } = await home.pay(await home.on('02-01'), 100);
    await expect(home.edit(id, { recurrence: 'weekly' }, { removal: true })).rejects.toRefuse(
      /“Rent” due Feb 1, 2027 has a payment/,
    );
    await deletePayment(home.ports, payment.id);
    await home.edit(id, { recurrence: 'weekly' }, { removal: true });
    expect(await home.lines()).toEqual(['01-01 900 unpaid', '01-08 900 unpaid']);
  });

  it('stops at this bill with recurrence None, and goes on when one is chosen again', async () => {
    const id = await home.rent();
    await home.payOff(id);
    await home.edit(id, { recurrence: 'none' }, { removal: true });
    expect([await home.lines(), await coming()]).toEqual([['01-01 900 paid'], []]);
    await home.edit(id, { recurrence: 'monthly' });
    expect(await home.lines()).toEqual(['01-01 900 paid', '02-01 900 unpaid']);
  });
});

describe('skipping', () => {
  it('removes the bill from every figure, goes on, links across it and can bring it back', async () => {
    const id = await home.rent();
    await home.payOff(id);
    await expect(skipBills(home.ports, [id])).rejects.toRefuse(/has a payment/);
    await skipBills(home.ports, [await home.on('02-01')]);
    expect((await home.bill(id)).nextBillId).toBe(await home.on('03-01'));
    expect(await home.owed('2027-02-01', '2027-02-28')).toEqual([]);
    await bringBack(home.ports, await seriesId(), ['2027-02-01']);
    expect(await home.lines()).toEqual(['01-01 900 paid', '02-01 900 unpaid', '03-01 900 unpaid']);
    expect((await home.bill(id)).nextBillId).toBe(await home.on('02-01'));
  });

  it('pauses from today to a date, and leaves what is overdue', async () => {
    await home.rent({ recurrence: 'weekly' });
    await home.travelTo('2027-01-05');
    await pauseUntil(home.ports, await seriesId(), '2027-01-22');
    await home.travelTo('2027-01-25');
    expect(await home.lines()).toEqual(['01-01 900 overdue', '01-29 900 unpaid']);
  });

  it('moves the end of a counted series on, but never into the past', async () => {
    await home.rent({ endCount: 2 });
    await skipPeriod(home.ports, await seriesId(), '2027-02-01');
    expect(await coming()).toEqual(['03-01']);
    await home.travelTo('2027-06-01');
    await skipBills(home.ports, [await home.on('01-01')]);
    expect(await home.lines()).toEqual(['03-01 900 overdue']);
  });
});

describe('stopping and deleting', () => {
  it('removes later bills with their automatic payments, after counting them, and keeps what the user paid', async () => {
    await home.rent({ autopay: true });
    await home.travelTo('2027-03-05');
    await home.pay(await home.on('04-01'), 100);
    expect((await endOn('2027-01-20')).question).toEqual({ kind: 'removal', bills: 2, payments: 2, skips: 0 });
    await endOn('2027-01-20', { removal: true });
    await home.travelTo('2027-09-01');
    expect(await home.lines()).toEqual(['01-01 900 paid', '04-01 900 paid']);
  });

  it('gives one bill to a series that is extended', async () => {
    await home.payOff(await home.rent({ dueDate: '2027-03-10', endDate: '2027-03-10' }));
    await home.travelTo('2027-03-20');
    await endOn('2027-05-10');
    expect([await home.lines(), await coming()]).toEqual([['03-10 900 paid', '04-10 900 unpaid'], ['05-10']]);
  });

  it('ends with the latest bill, until "Create next bill"', async () => {
    const id = await home.rent();
    const { payment } = await home.pay(id, 90000);
    await deleteBill(home.ports, await home.on('02-01'));
    await deletePayment(home.ports, payment.id);
    await home.payOff(id);
    expect([await home.lines(), await coming()]).toEqual([['01-01 900 paid'], []]);
    await Promise.all([createNextBill(home.ports, id), createNextBill(home.ports, id)]);
    expect([await home.lines(), await coming(1)]).toEqual([['01-01 900 paid', '02-01 900 unpaid'], ['03-01']]);
  });

  it('leaves a skip for an earlier bill, which nothing brings back by itself', async () => {
    const id = await home.rent({ endCount: 3 });
    await home.travelTo('2027-03-05');
    await deleteBill(home.ports, await home.on('02-01'));
    await createNextBill(home.ports, id);
    await home.travelTo('2027-08-05');
    expect(await home.lines()).toEqual(['01-01 900 overdue', '03-01 900 overdue']);
    expect(await home.series()).toMatchObject([{ skips: ['2027-02-01'] }]);
  });

  it('deletes the series with its only bill', async () => {
    await deleteBill(home.ports, await home.rent());
    expect([await home.bills(), await home.series()]).toEqual([[], []]);
  });
});

describe('arrears', () => {
  it('are what is left of the overdue bills, from any year, and for one bill only those before it', async () => {
    const first = await home.rent({ dueDate: '2026-10-10' }, { passed: 'owed' });
    await home.pay(first, 100000, { surplus: 'later' });
    const { overdue } = await loadSeries(home.ports, await seriesId(), home.today());
    expect(overdue).toMatchObject([
      { day: '2026-11-10', remaining: 80000 },
      { day: '2026-12-10', remaining: 90000 },
    ]);
    const before = async (id) => (await loadBill(home.ports, id)).arrears.map(({ dueDate }) => dueDate);
    expect(await before(overdue[0].source.id)).toEqual([]);
    await createNextBill(home.ports, overdue[1].source.id);
    expect(await before(await home.on('01-10'))).toEqual(['2026-11-10', '2026-12-10']);
  });
});

describe('starting in the past', () => {
  const SINCE_OCTOBER = { dueDate: '2026-10-12' };

  it('asks once, with the count and sum', async () => {
    const { question } = await addBill(home.ports, 'new', { ...BILL, ...SINCE_OCTOBER, recurrence: 'monthly' });
    expect(question).toEqual({
      kind: 'passed',
      count: 2,
      total: { amount: 24000, currency: 'USD' },
      nextDay: '2027-01-12',
      firstDay: '2026-10-12',
    });
  });

  it('makes overdue bills of what is still owed', async () => {
    await home.rent(SINCE_OCTOBER, { passed: 'owed' });
    expect(await home.overdue()).toBe(270000);
  });

  it('moves a new bill to the next due date, and keeps the last date of a counted series', async () => {
    await home.rent({ ...SINCE_OCTOBER, endCount: 5 }, { passed: 'next' });
    expect([await home.lines(), await coming()]).toEqual([['01-12 900 unpaid'], ['02-12']]);
  });

  it('never moves a bill that was stored', async () => {
    const id = await home.add(SINCE_OCTOBER);
    await home.edit(id, { recurrence: 'monthly' }, { passed: 'next' });
    expect([await home.lines(), await coming(1)]).toEqual([['2026-10-12 120 overdue'], ['01-12']]);
  });

  it('asks when a series is resumed months later', async () => {
    await home.payOff(await home.rent({ endDate: '2027-01-01' }));
    await home.travelTo('2027-04-10');
    expect((await endOn(null)).question).toMatchObject({ kind: 'passed', count: 3 });
    await endOn(null, { passed: 'next' });
    expect(await home.lines()).toEqual(['01-01 900 paid', '05-01 900 unpaid']);
  });

  it('refuses more periods than anyone can owe', async () => {
    await expect(home.rent({ dueDate: '1927-01-01', recurrence: 'every 1 days' }, { passed: 'owed' })).rejects.toRefuse(
      /2,000 periods/,
    );
  });
});
