import { beforeEach, expect, it } from 'vitest';
import { BILL, RECEIPT } from '../../test/support/home';
import { openWithRent } from '../../test/support/seriesSteps';
import { addBill, deleteBill } from './bills';
import { deletePayment, editPayment, payBills } from './payments';
import { createNextBill, pauseUntil, setSeriesEnd, skipBills } from './series';
import { deleteCategory } from './settings';
import { letUndoPass, undo } from './undo';

const receipts = { added: [RECEIPT], removedIds: [] };

let home, january, february, march, seriesId, payment;
beforeEach(async () => {
  home = await openWithRent();
  ({ payment } = await home.pay(await home.rent(), 10000, { receipts }));
  await home.travelTo('2027-02-25');
  [january, february, march] = (await home.bills()).map(({ id }) => id);
  seriesId = (await home.series())[0].id;
});

const files = () => home.ports.receipts.list();

it.each([
  [
    'a final payment with a receipt and a successor',
    () => home.pay(march, 7105, { isFinal: true, alsoLater: true, receipts }),
  ],
  ['several payments', () => payBills(home.ports, [january, february, march], { on: 'dueDate' })],
  ['an edit of later bills', () => home.edit(february, { amount: 1, category: 'Housing' }, { scope: 'later' })],
  [
    'a new anchor on a later bill’s period',
    () => home.edit(february, { dueDate: '2027-03-01' }, { scope: 'later', removal: true }),
  ],
  ['a skip', () => skipBills(home.ports, [february, march])],
  ['a pause', () => pauseUntil(home.ports, seriesId, '2027-06-01')],
  ['a stop', () => setSeriesEnd(home.ports, seriesId, { endDate: '2027-01-05', endCount: null }, { removal: true })],
  ['a next bill', () => createNextBill(home.ports, march)],
  ['deleting the first bill', () => deleteBill(home.ports, january)],
  ['deleting the latest bill', () => deleteBill(home.ports, march)],
  ['deleting a payment', () => deletePayment(home.ports, payment.id)],
  [
    'a new bill in a new category',
    () => addBill(home.ports, 'gym', { ...BILL, category: 'Sport', recurrence: 'yearly' }),
  ],
])('reverses %s exactly, and only once', async (_, action) => {
  const before = [home.records(), await files()];
  const done = await action();
  expect(home.records()).not.toEqual(before[0]);
  await undo(home.ports, done);
  await expect(undo(home.ports, done)).rejects.toRefuse(/cannot be undone/);
  await letUndoPass(home.ports, done);
  expect([home.records(), await files()]).toEqual(before);
});

it.each([
  ['its successor was edited', async () => home.edit(await home.on('04-01'), { notes: 'Went up' }, { scope: 'this' })],
  ['its successor was paid', async () => home.pay(await home.on('04-01'), 100)],
  [
    'a receipt was added',
    ({ id, billId }) => editPayment(home.ports, { id, billId, receipts, input: home.paymentInput(90000) }),
  ],
  ['the day turned', () => home.travelTo('2027-02-26')],
])('changes nothing once %s', async (_, touch) => {
  const done = await home.pay(march, 90000);
  await touch(done.payment);
  const before = home.dump();
  await expect(undo(home.ports, done)).rejects.toRefuse(/cannot be undone/);
  expect(home.dump()).toEqual(before);
});

it('does not bring a bill back into a category that is gone', async () => {
  const id = await home.add({ category: 'Pets' });
  const { categoryId } = await home.bill(id);
  const done = await deleteBill(home.ports, id);
  await deleteCategory(home.ports, categoryId, 'other');
  await expect(undo(home.ports, done)).rejects.toRefuse(/cannot be undone/);
});

it('keeps a deleted receipt until Undo has passed, and no longer', async () => {
  const done = await deletePayment(home.ports, payment.id);
  expect(await files()).toHaveLength(1);
  await letUndoPass(home.ports, done);
  expect(await files()).toEqual([]);
  await expect(undo(home.ports, done)).rejects.toRefuse(/cannot be undone/);
});
