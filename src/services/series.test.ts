import { beforeEach, describe, expect, it } from 'vitest';
import { enterZone, openHome, ZONES } from '../../test/support/home';
import { formatUncreated } from '../i18n/format';
import { loadBill } from './billDetail';
import { createNextBill, deleteBill } from './bills';
import { deletePayment, editPayment, markPaidInFull } from './payments';
import { loadStatistics } from './statistics';

describe.each(ZONES)('recurrence in %s', (zone) => {
  let home;
  beforeEach(async () => {
    enterZone(zone);
    home = await openHome();
  });

  const monthly = (fields) => home.add({ recurrence: 'monthly', ...fields });
  const detail = (id) => loadBill(home.ports, id);

  async function payOn(id, periods) {
    const days = [];
    for (let current = id; days.length < periods;) {
      const { bill } = (await markPaidInFull(home.ports, current)).successor;
      days.push(bill.dueDate);
      current = bill.id;
    }
    return days;
  }

  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2028-01-31', ['2028-02-29', '2028-03-31']],
    ['monthly', '2027-02-28', ['2027-03-28']],
    ['monthly', '2027-11-30', ['2027-12-30', '2028-01-30']],
    ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('takes a %s bill from %s to %j', async (recurrence, dueDate, days) => {
    expect(await payOn(await home.add({ recurrence, dueDate }), days.length)).toEqual(days);
  });

  it('takes its day from an edited due date, and from no other edit', async () => {
    const february = (await markPaidInFull(home.ports, await monthly())).successor.bill.id;
    await home.edit(february, { amount: 13000 });
    const march = (await markPaidInFull(home.ports, february)).successor.bill;
    expect(march.dueDate).toBe('2027-03-31');
    await home.edit(march.id, { dueDate: '2027-03-15' });
    expect(await payOn(march.id, 1)).toEqual(['2027-04-15']);
  });

  it('copies the own fields, and nothing that was paid', async () => {
    const own = {
      title: 'Power',
      amount: 8420,
      currency: 'EUR',
      company: 'Heron',
      notes: 'Meter 7',
      reminderMode: 'custom',
      reminderOffsets: [0, 7],
    };
    const id = await monthly({ ...own, category: 'Utilities' });
    const nextId = (await markPaidInFull(home.ports, id)).after.nextBillId;
    expect(await detail(nextId)).toMatchObject({
      bill: { ...own, categoryId: 'utilities', seriesId: id, nextBillId: null, paidAmount: 0, status: 'unpaid' },
      payments: [],
      earlier: { id },
    });
    expect((await detail(id)).later.id).toBe(nextId);
  });

  it('creates the successor by every route to paid', async () => {
    const lowered = await monthly({ title: 'Lowered' });
    await home.pay(lowered, 5000);
    expect((await home.edit(lowered, { amount: 5000 })).successor).not.toBeNull();

    const billId = await monthly({ title: 'Raised' });
    const { payment } = await home.pay(billId, 5000);
    expect(
      (await editPayment(home.ports, { id: payment.id, billId, input: home.paymentInput(12000) })).successor,
    ).not.toBeNull();

    const once = await home.add({ title: 'Made recurring' });
    expect((await markPaidInFull(home.ports, once)).successor).toBeNull();
    expect((await home.edit(once, { recurrence: 'yearly' })).successor.bill.dueDate).toBe('2028-01-31');
  });

  it('keeps the successor when the bill drops below paid, and never makes a second', async () => {
    const id = await monthly();
    await deletePayment(home.ports, (await markPaidInFull(home.ports, id)).payment.id);
    expect(await home.bills()).toHaveLength(2);
    await markPaidInFull(home.ports, id);
    expect(await home.bills()).toHaveLength(2);
  });

  it.each([
    [{ dueDate: '2027-03-10' }, true],
    [{ dueDate: '2027-02-18', title: 'RENT', amount: 1 }, true],
    [{ dueDate: '2027-03-11' }, false],
    [{ title: 'Rent 2' }, false],
    [{ company: 'Alder' }, false],
    [{ currency: 'EUR' }, false],
    [{ recurrence: 'yearly' }, false],
  ])('links an existing bill with %j: %s', async (fields, links) => {
    const id = await monthly();
    const other = await monthly({ dueDate: '2027-02-28', ...fields });
    const { after } = await markPaidInFull(home.ports, id);
    expect(after.nextBillId === other).toBe(links);
    expect((await home.bill(other)).seriesId === id).toBe(links);
    expect(await home.bills()).toHaveLength(links ? 2 : 3);
  });

  it('does not link a bill that is already a successor', async () => {
    for (const id of [await monthly(), await monthly()]) await markPaidInFull(home.ports, id);
    expect(await home.bills()).toHaveLength(4);
  });

  it('ends when the successor is deleted, until "Create next bill"', async () => {
    const id = await monthly();
    const { payment, successor } = await markPaidInFull(home.ports, id);
    await deleteBill(home.ports, successor.bill.id);
    await deletePayment(home.ports, payment.id);
    await markPaidInFull(home.ports, id);
    expect(await home.bills()).toMatchObject([{ nextBillId: successor.bill.id }]);
    expect((await detail(id)).canCreateNext).toBe(true);

    await Promise.all([createNextBill(home.ports, id), createNextBill(home.ports, id)]);
    expect(await home.bills()).toMatchObject([{ id }, { dueDate: '2027-02-28' }]);
    expect((await detail(id)).canCreateNext).toBe(false);
  });

  it('shows the periods that rent is behind, beside the totals and never in them', async () => {
    const id = await monthly({ amount: 90000, dueDate: '2027-01-01' });
    await home.travelTo('2027-03-05');
    const line = '2 later periods are also due, about $1,800.00';
    expect(await home.bills()).toHaveLength(1);
    expect((await home.section('overdue')).totals).toMatchObject([{ amount: 90000 }]);
    expect(formatUncreated((await home.overview()).uncreated)).toBe(line);
    expect(formatUncreated((await detail(id)).uncreated)).toBe(line);
    expect(await loadStatistics(home.ports, '2027-03', home.today())).toMatchObject({
      currencies: [{ overdue: { amount: 90000 }, upcoming: { amount: 0 }, pressure: null }],
      uncreated: { overdue: { count: 2 }, upcoming: { count: 1 }, month: { count: 1, totals: [{ amount: 90000 }] } },
    });
  });

  it('does not count a period twice when it was entered by hand', async () => {
    await monthly({ dueDate: '2027-01-01' });
    await monthly({ dueDate: '2027-03-01' });
    await home.travelTo('2027-04-05');
    expect((await home.overview()).uncreated.count).toBe(2);
  });
});
