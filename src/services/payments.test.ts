import { beforeEach, describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { balanceOf, runningBalances } from '../domain/bill/balance';
import { changedNothing } from './act';
import { loadBill } from './billDetail';
import { deleteBill } from './bills';
import { deletePayment, editPayment, payBills } from './payments';

let home;
beforeEach(async () => {
  home = await openHome();
});

const records = () => ({ ...home.dump(), device_state: null });

describe('paid, remaining and progress', () => {
  it('settles 30.30 with 10.10 and 20.20', async () => {
    const id = await home.add({ amount: 3030 });
    await home.pay(id, 1010);
    expect((await home.pay(id, 2020)).after).toMatchObject({ status: 'paid', remaining: 0, paidAmount: 3030 });
  });

  it('settles 900.60 with three equal payments of 300.20, and keeps each', async () => {
    const id = await home.add({ amount: 90060 });
    for (const remaining of [60040, 30020, 0]) expect((await home.pay(id, 30020)).after.remaining).toBe(remaining);
    expect((await home.household()).payments).toHaveLength(3);
  });

  it('asks before an overpayment, and then never lets it offset another bill', async () => {
    const [id] = [
      await home.add({ amount: 10000, dueDate: '2027-01-07' }),
      await home.add({ amount: 5000, dueDate: '2027-01-07' }),
    ];
    const before = records();
    expect(await home.pay(id, 13000)).toEqual({
      question: { kind: 'surplus', by: { amount: 3000, currency: 'USD' }, split: [] },
    });
    expect(records()).toEqual(before);

    const { after } = await home.pay(id, 13000, { surplus: 'overpay' });
    expect(balanceOf(after, after.paidAmount, home.today())).toMatchObject({
      remaining: 0,
      overpaid: 3000,
      progress: 100,
    });
    expect((await home.section('dueSoon')).totals).toMatchObject([{ amount: 5000 }]);
  });

  it('recalculates when a payment is edited or deleted', async () => {
    const billId = await home.add();
    const { payment } = await home.pay(billId, 12000);
    await editPayment(home.ports, { id: payment.id, billId, input: home.paymentInput(2000) });
    expect(await home.bill(billId)).toMatchObject({ status: 'partial', remaining: 10000 });
    await deletePayment(home.ports, payment.id);
    expect(await home.bill(billId)).toMatchObject({ status: 'unpaid', paidAmount: 0, lastPaidOn: null });
    await expect(editPayment(home.ports, { id: payment.id, billId, input: home.paymentInput(1) })).rejects.toRefuse(
      /no longer exists/,
    );
  });

  it('does not ask again when an overpayment is edited without growing', async () => {
    const billId = await home.add();
    const { payment } = await home.pay(billId, 15000, { surplus: 'overpay' });
    expect(
      (
        await editPayment(home.ports, {
          id: payment.id,
          billId,
          input: home.paymentInput(15000, { notes: 'Rounded up' }),
        })
      ).changes.payments.after,
    ).toMatchObject([{ notes: 'Rounded up' }]);
  });

  it('gives the balance after each payment in date order, newest first', async () => {
    const id = await home.add();
    await home.pay(id, 5000);
    await home.pay(id, 1000, { paidOn: '2027-01-02' });
    const { bill, payments } = await loadBill(home.ports, id);
    expect(
      runningBalances(bill, payments, home.today()).map(({ payment, after }) => [payment.amount, after.remaining]),
    ).toEqual([
      [5000, 6000],
      [1000, 11000],
    ]);
  });

  it('settles a bill copied as 84.20 and really 71.05 in one step', async () => {
    const { after } = await home.pay(await home.add({ amount: 8420, recurrence: 'monthly' }), 7105, {
      isFinal: true,
    });
    expect(after).toMatchObject({ amount: 7105, status: 'paid' });
    expect((await home.bill(after.nextBillId)).amount).toBe(8420);
  });

  it('raises the amount for a larger final payment, but not past the limit', async () => {
    const id = await home.add({ amount: 8420 });
    expect((await home.pay(id, 9000, { isFinal: true })).after).toMatchObject({ amount: 9000, remaining: 0 });
    await expect(home.pay(id, 999_999_999, { isFinal: true })).rejects.toRefuse(/less than 10,000,000/);
  });

  it('refuses a date beyond tomorrow and a bill that is gone', async () => {
    const id = await home.add();
    await expect(home.pay(id, 100, { paidOn: '2027-01-08' })).rejects.toRefuse(/at most 1 day/);
    await deleteBill(home.ports, id);
    await expect(home.pay(id, 100)).rejects.toRefuse(/no longer exists/);
  });
});

describe('a double tap', () => {
  it('saves one bill and one payment', async () => {
    await Promise.all([home.add({ id: 'b' }), home.add({ id: 'b' })]);
    const results = await Promise.all([home.pay('b', 5000, { id: 'p' }), home.pay('b', 5000, { id: 'p' })]);
    expect(results.map(changedNothing)).toEqual([false, true]);
    expect(await home.bills()).toMatchObject([{ paidAmount: 5000 }]);
  });

  it('pays in full once, from the balance inside the transaction', async () => {
    const id = await home.add({ recurrence: 'monthly' });
    const [, first, second] = await Promise.all([
      home.pay(id, 5000),
      payBills(home.ports, [id]),
      payBills(home.ports, [id]),
    ]);
    expect([first, second].map(({ changes }) => changes.payments.after)).toMatchObject([[{ amount: 7000 }], []]);
    expect(await home.bills()).toMatchObject([{ paidAmount: 12000 }, { paidAmount: 0 }]);
  });
});

describe('paying several bills', () => {
  it('dates each on its due date, but never ahead, and stores all or none', async () => {
    const ids = [await home.add({ dueDate: '2027-01-02' }), await home.add({ dueDate: '2027-01-20' })];
    const before = records();
    await expect(payBills(home.ports, [...ids, 'gone'])).rejects.toRefuse(/no longer exists/);
    expect(records()).toEqual(before);
    await payBills(home.ports, ids, { on: 'dueDate' });
    expect((await home.household()).payments.map(({ paidOn }) => paidOn)).toEqual(['2027-01-02', '2027-01-06']);
  });

  it('refuses figures that are no longer the ones shown', async () => {
    const id = await home.add();
    const shown = [await home.bill(id)];
    await home.pay(id, 100);
    await expect(payBills(home.ports, [id], { shown })).rejects.toRefuse(/has just changed/);
  });
});

it('pays by the method last chosen for the series, or else by the last one chosen at all', async () => {
  let id = await home.add({ recurrence: 'monthly' });
  async function payNext() {
    const [{ method }] = (await payBills(home.ports, [id])).changes.payments.after;
    id = (await home.bill(id)).nextBillId;
    return method;
  }
  expect(await payNext()).toBe('other');
  await home.pay(await home.add(), 100, { method: 'cash' });
  expect(await payNext()).toBe('cash');
  await home.pay(id, 100, { method: 'bank_transfer' });
  await home.pay(await home.add(), 100, { method: 'card' });
  expect([await payNext(), await payNext(), await payNext()]).toEqual(Array(3).fill('bank_transfer'));
});
