import { beforeEach, describe, expect, it } from 'vitest';
import { RECEIPT } from '../../test/support/home';
import { openWithRent } from '../../test/support/seriesSteps';
import { planInstalments } from '../domain/bill/instalments';
import { scheduleFrom } from '../domain/series/schedule';
import { confirmAmount, setInstalments } from './bills';
import { loadRecentPayments } from './paymentList';
import { deletePayment, editPayment, payBills } from './payments';
import { undo } from './undo';

let home;
beforeEach(async () => {
  home = await openWithRent();
});

const FINAL = { isFinal: true };
const ALSO_LATER = { isFinal: true, alsoLater: true };
const correct = ({ id, billId }, amount, fields) =>
  editPayment(home.ports, { id, billId, input: home.paymentInput(amount, fields) });
const paid = async () => (await home.bills()).map(({ paidAmount }) => paidAmount / 100);

describe('a final amount', () => {
  it('changes this bill only', async () => {
    await home.pay(await home.rent(), 95000, FINAL);
    expect(await home.lines()).toEqual(['01-01 950 paid', '02-01 900 unpaid']);
  });

  it.each([
    [FINAL, '02-01 900 unpaid'],
    [ALSO_LATER, '02-01 71.05 unpaid'],
  ])('is corrected with its payment, and goes with it: %j', async (fields, next) => {
    const { payment } = await home.pay(await home.rent(), 710, fields);
    await correct(payment, 7105, fields);
    expect(await home.lines()).toEqual(['01-01 71.05 paid', next]);
    await deletePayment(home.ports, payment.id);
    expect(await home.lines()).toEqual(['01-01 900 unpaid', '02-01 900 unpaid']);
    expect(await home.series()).toMatchObject([{ amount: 90000 }]);
  });

  it('leaves later bills alone once the template has changed', async () => {
    const { payment } = await home.pay(await home.rent(), 30000, ALSO_LATER);
    await home.edit(await home.on('02-01'), { amount: 92000 }, { scope: 'later' });
    await correct(payment, 31000, ALSO_LATER);
    expect(await home.lines()).toEqual(['01-01 310 paid', '02-01 920 unpaid']);
    await deletePayment(home.ports, payment.id);
    expect(await home.lines()).toEqual(['01-01 900 unpaid', '02-01 920 unpaid']);
  });

  it('is untied by editing the amount', async () => {
    const id = await home.rent();
    const { payment } = await home.pay(id, 30000, FINAL);
    await home.edit(id, { amount: 40000 }, { scope: 'this' });
    await deletePayment(home.ports, payment.id);
    expect((await home.bill(id)).amount).toBe(40000);
  });
});

describe('an amount that varies', () => {
  const power = (fields) => home.rent({ amount: 9640, amountVaries: true, ...fields });

  it('makes estimates at the latest confirmed amount, which follow its correction', async () => {
    const { payment } = await home.pay(await power(), 1010, FINAL);
    expect(await home.lines()).toEqual(['01-01 10.1 paid', '02-01 ~10.1 unpaid']);
    await correct(payment, 10100, FINAL);
    await home.travelTo('2027-03-01');
    expect((await home.lines()).slice(1)).toEqual(['02-01 ~101 overdue', '03-01 ~101 unpaid']);
    await home.edit(await home.on('02-01'), { amount: 12000 });
    await correct(payment, 9000, FINAL);
    expect(await home.lines()).toEqual(['01-01 90 paid', '02-01 120 overdue', '03-01 ~120 unpaid']);
  });

  it('stays an estimate after a part payment, which no later guess turns into a full one', async () => {
    const id = await power();
    await home.payOff(id);
    await home.pay(await home.on('02-01'), 5000);
    await confirmAmount(home.ports, id, 4000);
    expect((await home.lines())[1]).toBe('02-01 ~96.4 partial');
  });

  it('is paid by autopay as an estimate, and the payments follow the real amount', async () => {
    await power({ autopay: true });
    await home.travelTo('2027-03-05');
    expect((await home.lines()).slice(1)).toEqual(['02-01 ~96.4 paid', '03-01 ~96.4 paid', '04-01 ~96.4 unpaid']);
    await confirmAmount(home.ports, await home.on('02-01'), 11000);
    expect((await home.lines()).slice(1)).toEqual(['02-01 110 paid', '03-01 ~110 paid', '04-01 ~110 unpaid']);
    expect(await paid()).toEqual([96.4, 110, 110, 0]);
  });

  it.each([11000, 8000])('stays paid when it was marked so without an amount, and turns out to be %i', async (real) => {
    await home.payOff(await power());
    const id = await home.on('02-01');
    await home.pay(id, 2000);
    await home.payOff(id);
    await home.restore(await home.backUp());
    expect((await loadRecentPayments(home.ports)).map(({ isEstimate }) => isEstimate)).toEqual([true, false, false]);
    await confirmAmount(home.ports, id, real);
    expect(await home.bill(id)).toMatchObject({ status: 'paid', amount: real });
    expect(await home.payments(id)).toMatchObject([{ amount: 2000 }, { amount: real - 2000 }]);
    await home.edit(id, { amount: real + 500 });
    expect(await home.bill(id)).toMatchObject({ remaining: 500 });
  });

  it('keeps a share of a typed payment as it is, so that what is missing shows', async () => {
    await home.pay(await power(), 2 * 9640, { surplus: 'later' });
    await confirmAmount(home.ports, await home.on('02-01'), 11000);
    expect((await home.lines())[1]).toBe('02-01 110 partial');
  });

  it.each([
    ['Status', 'Paid', 'paid'],
    ['Amount paid', '45', 'overdue'],
  ])('follows a sheet’s "%s: %s" to the real amount only if that names no figure', async (heading, cell, status) => {
    await home.importCsv(`Name,Amount,Due,${heading}\nGas,~45,2026-12-20,${cell}`);
    await confirmAmount(home.ports, (await home.bills())[0].id, 5000);
    expect(await home.lines()).toEqual([`2026-12-20 50 ${status}`]);
  });
});

describe('a payment toward later bills', () => {
  it('shows the split first, records it, and has one Undo', async () => {
    const id = await home.rent();
    await home.travelTo('2027-03-05');
    const before = home.records();
    expect((await home.pay(id, 200000)).question.split).toEqual([
      { dueDate: '2027-01-01', amount: 90000 },
      { dueDate: '2027-02-01', amount: 90000 },
      { dueDate: '2027-03-01', amount: 20000 },
    ]);
    const done = await home.pay(id, 200000, { surplus: 'later' });
    expect(await paid()).toEqual([900, 900, 200]);
    await undo(home.ports, done);
    expect(home.records()).toEqual(before);
  });

  it('runs on into the bills that it creates, up to 12, and overpays the last', async () => {
    await home.pay(await home.rent({ amount: 1000 }), 15000, { surplus: 'later' });
    expect(await paid()).toEqual([...Array(11).fill(10), 40, 0]);
  });

  it('moves on whole, with its receipt, from a bill that is paid', async () => {
    const id = await home.rent();
    await home.payOff(id);
    const { payment } = await home.pay(id, 5000, { surplus: 'later', receipts: { added: [RECEIPT], removedIds: [] } });
    expect(await paid()).toEqual([900, 50]);
    expect(home.dump().attachments).toMatchObject([{ payment_id: payment.id }]);
  });
});

describe('instalments', () => {
  async function split(id, size) {
    await setInstalments(
      home.ports,
      id,
      planInstalments(await home.bill(id), size, scheduleFrom('2027-01-10', 'monthly')).value,
    );
    return id;
  }
  const parts = async (id) =>
    (await home.bill(id)).instalments.map(({ day, amount }) => `${day.slice(5)} ${amount / 100}`);

  it('add up exactly, with what was paid as a first part', async () => {
    expect(await parts(await split(await home.add({ amount: 10000 }), { count: 3 }))).toEqual([
      '01-10 33.33',
      '02-10 33.33',
      '03-10 33.34',
    ]);
    const id = await home.add({ amount: 10000 });
    await home.pay(id, 1500);
    expect(await parts(await split(id, { each: 5000 }))).toEqual(['01-01 15', '01-10 50', '02-10 35']);
  });

  it('are refused when they do not add up, or are too many', async () => {
    const id = await home.add({ amount: 10000 });
    await expect(setInstalments(home.ports, id, [{ day: '2027-01-10', amount: 9999 }])).rejects.toRefuse(
      /\$99.99, but the bill is \$100.00/,
    );
    expect(planInstalments(await home.bill(id), { count: 121 }, scheduleFrom('2027-01-10', 'weekly')).problem).toEqual({
      code: 'rules.tooManyParts',
      params: { limit: 120 },
    });
  });

  it('make only the late part overdue', async () => {
    const id = await split(await home.add({ amount: 180000, dueDate: '2027-01-10' }), { count: 12 });
    await payBills(home.ports, [id], { extent: 'due' });
    await home.travelTo('2027-01-20');
    expect([await home.bill(id), await home.overdue()]).toMatchObject([
      { status: 'partial', remaining: 165000, dueDate: '2027-02-10' },
      0,
    ]);
    await home.travelTo('2027-02-20');
    expect([await home.bill(id), await home.overdue()]).toMatchObject([
      { status: 'overdue', remaining: 165000 },
      15000,
    ]);
    await home.payOff(id);
    expect(await paid()).toEqual([1800]);
  });

  it('are each dated on their own day when several late ones are recorded', async () => {
    const id = await split(await home.add({ amount: 90000 }), { count: 3 });
    await home.travelTo('2027-02-20');
    await payBills(home.ports, [id], { extent: 'due', on: 'dueDate' });
    expect(await home.payments(id)).toMatchObject([
      { paidOn: '2027-01-10', amount: 30000 },
      { paidOn: '2027-02-10', amount: 30000 },
    ]);
  });

  it('count as exactly paid on an estimate, so that a higher real amount is still owed', async () => {
    await home.payOff(await home.rent({ amountVaries: true }));
    const id = await split(await home.on('02-01'), { count: 2 });
    for (let part = 0; part < 2; part += 1) await payBills(home.ports, [id], { extent: 'due' });
    await confirmAmount(home.ports, id, 95000);
    expect(await home.bill(id)).toMatchObject({ remaining: 5000 });
  });

  it('come back when a final amount that cut them off is deleted', async () => {
    const id = await split(await home.add({ amount: 90000 }), { count: 3 });
    const { payment } = await home.pay(id, 20000, FINAL);
    expect(await parts(id)).toEqual(['01-10 200']);
    await deletePayment(home.ports, payment.id);
    expect(await parts(id)).toEqual(['01-10 300', '02-10 300', '03-10 300']);
  });

  it('take a new amount in their last parts, and are not copied to a successor', async () => {
    const id = await split(await home.rent({ recurrence: 'yearly' }), { count: 3 });
    await home.edit(id, { amount: 100000 }, { scope: 'this' });
    expect(await parts(id)).toEqual(['01-10 300', '02-10 300', '03-10 400']);
    await home.edit(id, { amount: 50000 }, { scope: 'this' });
    expect(await parts(id)).toEqual(['01-10 300', '02-10 200']);
    await home.payOff(id);
    expect((await home.bills())[1]).toMatchObject({ dueDate: '2028-01-01', instalments: [] });
  });

  it('are paid by autopay one at a time, without making up for one that bounced', async () => {
    const id = await split(await home.add({ amount: 90000, autopay: true }), { count: 3 });
    await home.travelTo('2027-01-11');
    await deletePayment(home.ports, (await home.payments(id))[0].id);
    await home.travelTo('2027-04-01');
    expect([await paid(), await home.overdue()]).toEqual([[600], 30000]);
  });

  it('lose automatic payments from the last when the amount falls', async () => {
    const id = await split(await home.add({ amount: 90000, autopay: true }), { count: 3 });
    await home.travelTo('2027-04-01');
    await home.edit(id, { amount: 50000 });
    expect((await home.payments(id)).map(({ amount }) => amount)).toEqual([30000, 20000]);
  });
});
