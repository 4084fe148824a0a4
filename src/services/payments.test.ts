import { beforeEach, describe, expect, it } from 'vitest';
import { openHome, RECEIPT } from '../../test/support/home';
import { balanceOf, runningBalances } from '../domain/bill/balance';
import { loadBill } from './billDetail';
import { addBill, deleteBill } from './bills';
import { deletePayment, editPayment, markPaidInFull } from './payments';
import { undoAddBill, undoPayment } from './undo';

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
    expect(await home.pay(id, 13000)).toEqual({ outcome: 'overpays', by: 3000 });
    expect(records()).toEqual(before);

    const { after } = await home.pay(id, 13000, { overpaymentConfirmed: true });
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
    const { payment } = await home.pay(billId, 15000, { overpaymentConfirmed: true });
    expect(
      (
        await editPayment(home.ports, {
          id: payment.id,
          billId,
          input: home.paymentInput(15000, { notes: 'Rounded up' }),
        })
      ).outcome,
    ).toBe('saved');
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
    const { after, successor } = await home.pay(await home.add({ amount: 8420, recurrence: 'monthly' }), 7105, {
      isFinal: true,
    });
    expect(after).toMatchObject({ amount: 7105, status: 'paid' });
    expect(successor.bill.amount).toBe(7105);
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
    expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'alreadySaved']);
    expect(await home.bills()).toMatchObject([{ paidAmount: 5000 }]);
  });

  it('pays in full once, from the balance inside the transaction', async () => {
    const id = await home.add({ recurrence: 'monthly' });
    const [, first, second] = await Promise.all([
      home.pay(id, 5000),
      markPaidInFull(home.ports, id),
      markPaidInFull(home.ports, id),
    ]);
    expect([first.payment.amount, second]).toEqual([7000, null]);
    expect(await home.bills()).toMatchObject([{ paidAmount: 12000 }, { paidAmount: 0 }]);
  });
});

describe('Undo', () => {
  it('reverses the payment, its receipts, the final amount and the successor exactly', async () => {
    const id = await home.add({ recurrence: 'monthly' });
    const before = records();
    await home.travelTo('2027-01-07');
    const saved = await home.pay(id, 7105, { isFinal: true, receipts: { added: [RECEIPT], removedIds: [] } });
    await undoPayment(home.ports, saved);
    await undoPayment(home.ports, saved);
    expect(records()).toEqual(before);
    expect(home.ports.files.size).toBe(0);
  });

  it('unlinks, and keeps, a next period that existed already', async () => {
    const id = await home.add({ recurrence: 'monthly' });
    await markPaidInFull(home.ports, await home.add({ recurrence: 'monthly', dueDate: '2027-02-28' }));
    const before = records();
    await undoPayment(home.ports, await markPaidInFull(home.ports, id));
    expect(records()).toEqual(before);
  });

  it.each([
    ['edited', (id) => home.edit(id, { notes: 'Went up' })],
    ['paid', (id) => home.pay(id, 100)],
  ])('keeps a successor that was %s', async (_, touch) => {
    const id = await home.add({ recurrence: 'monthly' });
    const saved = await markPaidInFull(home.ports, id);
    await touch(saved.successor.bill.id);
    await undoPayment(home.ports, saved);
    expect(await home.bills()).toMatchObject([
      { status: 'unpaid', nextBillId: saved.successor.bill.id },
      { dueDate: '2027-02-28' },
    ]);
  });

  it('takes back a new bill with its new category, unless it has changed', async () => {
    const before = records();
    const input = {
      title: 'Gym',
      amount: 2500,
      currency: 'USD',
      dueDate: '2027-02-01',
      category: 'Sport',
      company: null,
      notes: null,
      recurrence: 'none',
      reminderMode: 'off',
      reminderOffsets: [],
    };
    await undoAddBill(home.ports, await addBill(home.ports, 'gym', input));
    expect(records()).toEqual(before);

    const added = await addBill(home.ports, 'gym', input);
    await home.pay('gym', 100);
    await expect(undoAddBill(home.ports, added)).rejects.toRefuse(/has changed/);
  });
});
