import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { balanceOf } from '../src/domain/bill/balance';
import { deleteBill } from '../src/services/bills';
import { deletePayment, editPayment, markPaidInFull } from '../src/services/payments';
import { undoPayment } from '../src/services/undo';
import { openHome } from './support/home';

// The spec's rules, written again in BigInt and UTC, with none of the app's code.

const DAY = 86_400_000;
const dayAt = (offset) => new Date(Date.UTC(2027, 0, 1) + offset * DAY).toISOString().slice(0, 10);
const paidOf = (bill) => [...bill.payments.values()].reduce((sum, amount) => sum + amount, 0n);
const isDone = (bill) => paidOf(bill) >= bill.amount && bill.recurrence !== 'none';

function dueIn(due, months, day) {
  const [year, month] = due.split('-').map(Number);
  const length = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return new Date(Date.UTC(year, month - 1 + months, Math.min(day, length))).toISOString().slice(0, 10);
}

class Model {
  bills = new Map();
  today = dayAt(5);

  /** Applies `mutate`, then the rule for successors. Only the id of a new bill is taken from the app. */
  change(bill, mutate, nextIdInApp) {
    const wasDone = isDone(bill);
    mutate();
    if (wasDone || !isDone(bill) || bill.next) return;
    const due = dueIn(bill.due, bill.recurrence === 'yearly' ? 12 : 1, bill.day);
    const all = [...this.bills.values()];
    const gap = (other) => Math.abs(Date.parse(other.due) - Date.parse(due)) / DAY;
    const [twin] = all
      .filter(
        (other) =>
          other.title === bill.title &&
          other.recurrence === bill.recurrence &&
          gap(other) <= 10 &&
          !all.some(({ next }) => next === other.id),
      )
      .sort((a, b) => gap(a) - gap(b) || a.due.localeCompare(b.due) || a.id.localeCompare(b.id));
    bill.next = twin?.id ?? nextIdInApp;
    if (!twin) this.bills.set(bill.next, { ...bill, id: bill.next, due, next: null, payments: new Map() });
    else if (twin.due === dueIn(twin.due, 0, bill.day)) twin.day = Math.max(twin.day, bill.day);
  }

  view(bill) {
    const [amount, paid] = [bill.amount, paidOf(bill)];
    const nearest = ((paid * 1000n) / amount) % 10n >= 5n ? (paid * 100n) / amount + 1n : (paid * 100n) / amount;
    return {
      id: bill.id,
      dueDate: bill.due,
      nextBillId: bill.next,
      amount,
      paid,
      remaining: paid > amount ? 0n : amount - paid,
      progress: paid >= amount ? 100n : paid === 0n ? 0n : nearest < 1n ? 1n : nearest > 99n ? 99n : nearest,
      status: paid >= amount ? 'paid' : bill.due < this.today ? 'overdue' : paid > 0n ? 'partial' : 'unpaid',
    };
  }
}

const amount = fc.oneof(
  fc.constantFrom(1010, 2020, 3030),
  fc.integer({ min: 1, max: 4000 }),
  fc.integer({ min: 1, max: 20_000_000 }),
);
const fields = {
  amount,
  dueDate: fc.oneof(fc.constantFrom(30, 58, 89), fc.integer({ min: 0, max: 95 })).map(dayAt),
  recurrence: fc.constantFrom('monthly', 'monthly', 'yearly', 'none'),
};
const step = (type, more, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), pick: fc.nat(50), ...more }),
});
const steps = fc.array(
  fc.oneof(
    step('add', { title: fc.constantFrom('Rent', 'Power'), ...fields }, 2),
    step('pay', { amount, isFinal: fc.boolean() }, 3),
    step('payInFull', {}, 2),
    step('undo', {}, 2),
    step('editBill', { changes: fc.record(fields, { requiredKeys: [] }) }, 2),
    step('editPayment', { amount }),
    step('deletePayment'),
    step('deleteBill'),
    step('clock', { day: fc.integer({ min: 0, max: 150 }).map(dayAt) }),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

it('stores what an independent model derives, after any sequence of actions', async () => {
  const seen = { created: 0, linked: 0, undone: 0 };
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const home = await openHome();
      const { ports } = home;
      let model = new Model();
      let undoable = null;

      for (const { type, pick, ...given } of sequence) {
        const bill = [...model.bills.values()][pick % model.bills.size];
        const paymentId = bill && [...bill.payments.keys()][pick % bill.payments.size];
        const earlier = structuredClone(model.bills);
        const last = undoable;
        if (type !== 'clock') undoable = null;

        if (type === 'add') {
          const id = await home.add(given);
          model.bills.set(id, {
            id,
            ...given,
            amount: BigInt(given.amount),
            due: given.dueDate,
            day: Number(given.dueDate.slice(8)),
            next: null,
            payments: new Map(),
          });
        } else if (type === 'clock') {
          await home.travelTo((model.today = given.day));
        } else if (type === 'undo' && last) {
          await undoPayment(ports, last.saved);
          model = Object.assign(model, { bills: last.earlier });
          seen.undone += 1;
        } else if (bill && (type === 'pay' || type === 'payInFull')) {
          const paid = type === 'pay' ? BigInt(given.amount) : bill.amount - paidOf(bill);
          const saved = await (type === 'pay'
            ? home.pay(bill.id, given.amount, { isFinal: given.isFinal, overpaymentConfirmed: true })
            : markPaidInFull(ports, bill.id));
          expect(saved !== null).toBe(paid > 0n);
          if (!saved) continue;
          model.change(
            bill,
            () => (bill.payments.set(saved.payment.id, paid), given.isFinal && (bill.amount = paidOf(bill))),
            saved.after.nextBillId,
          );
          if (saved.successor) seen[saved.successor.joined.length > 0 ? 'linked' : 'created'] += 1;
          undoable = { saved, earlier };
        } else if (bill && type === 'editBill') {
          const { amount: cents = bill.amount, dueDate: due = bill.due, recurrence = bill.recurrence } = given.changes;
          const { after } = await home.edit(bill.id, given.changes);
          model.change(
            bill,
            () =>
              Object.assign(bill, {
                amount: BigInt(cents),
                recurrence,
                due,
                day: due === bill.due ? bill.day : Number(due.slice(8)),
              }),
            after.nextBillId,
          );
        } else if (paymentId && type === 'editPayment') {
          const { after } = await editPayment(ports, {
            id: paymentId,
            billId: bill.id,
            input: home.paymentInput(given.amount),
            overpaymentConfirmed: true,
          });
          model.change(bill, () => bill.payments.set(paymentId, BigInt(given.amount)), after.nextBillId);
        } else if (paymentId && type === 'deletePayment') {
          await deletePayment(ports, paymentId);
          bill.payments.delete(paymentId);
        } else if (bill && type === 'deleteBill') {
          await deleteBill(ports, bill.id);
          model.bills.delete(bill.id);
        }

        const { bills, payments } = await home.household();
        const byId = (a, b) => a.id.localeCompare(b.id);
        const stored = bills.map((each) => ({
          id: each.id,
          dueDate: each.dueDate,
          nextBillId: each.nextBillId,
          status: each.status,
          amount: BigInt(each.amount),
          paid: BigInt(each.paidAmount),
          remaining: BigInt(each.remaining),
          progress: BigInt(balanceOf(each, each.paidAmount, home.today()).progress),
        }));
        expect(stored.sort(byId)).toEqual([...model.bills.values()].map((each) => model.view(each)).sort(byId));
        expect(payments).toHaveLength([...model.bills.values()].reduce((count, each) => count + each.payments.size, 0));
        const successors = bills.flatMap(({ nextBillId }) => nextBillId ?? []);
        expect(new Set(successors).size).toBe(successors.length);
      }
      home.sqlite.close();
    }),
    { numRuns: 150 },
  );
  // The sequences must reach the cases that matter.
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(5);
});
