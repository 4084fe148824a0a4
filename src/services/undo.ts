import { attachmentsOfPayment } from '../data/attachments';
import { findBill, findBills, putBills, removeBill } from '../data/bills';
import { countBillsIn, removeCategory } from '../data/categories';
import type { Sql } from '../data/database';
import { findPayment, paymentsOf, removePayment } from '../data/payments';
import { tallyPayments } from '../domain/bill/balance';
import { Refusal } from '../domain/problems';
import type { Bill } from '../domain/records';
import type { AddedBill } from './bills';
import type { SavedPayment } from './payments';
import { change, type Ports } from './ports';
import { discardReceiptFiles } from './receipts';
import { requireBill, reviseBill, type Succession } from './revise';

/** Status is left out, since midnight changes it without anyone touching the bill. */
function isUntouched(now: Bill, then: Bill): boolean {
  return (Object.keys(then) as (keyof Bill)[]).every(
    (key) => key === 'status' || JSON.stringify(now[key]) === JSON.stringify(then[key]),
  );
}

/** Removes a created successor, or unlinks an existing one. False if it has been touched, and so stays. */
async function takeBack(sql: Sql, { bill, joined }: Succession): Promise<boolean> {
  const now = await findBill(sql, bill.id);
  if (!now || !isUntouched(now, bill)) return false;
  if (joined.length === 0) {
    await removeBill(sql, bill.id);
    return true;
  }
  const was = new Map(joined.map((member) => [member.id, member]));
  const members = await findBills(sql, [...was.keys()]);
  await putBills(
    sql,
    members.map((member) => {
      const { seriesId, seriesDay } = was.get(member.id) ?? member;
      return member.id === bill.id ? { ...member, seriesId, seriesDay } : { ...member, seriesId };
    }),
  );
  return true;
}

/** Reverses the whole action: the payment, its receipts, a final amount and an untouched successor. */
export async function undoPayment(ports: Ports, { payment, before, after, successor }: SavedPayment): Promise<void> {
  const receipts = await change(ports, async (sql, stamp) => {
    if (!(await findPayment(sql, payment.id))) return [];
    const bill = await requireBill(sql, payment.billId);
    const attachments = await attachmentsOfPayment(sql, payment.id);
    await removePayment(sql, payment.id);

    const facts = {
      ...bill,
      amount: bill.amount === after.amount ? before.amount : bill.amount,
      updatedAt: isUntouched(bill, after) ? before.updatedAt : stamp.at,
    };
    const stillPaid = tallyPayments(await paymentsOf(sql, bill.id)).paidAmount >= facts.amount;
    if (successor?.bill.id === bill.nextBillId && !stillPaid && (await takeBack(sql, successor)))
      facts.nextBillId = null;
    await reviseBill(sql, bill, facts, stamp);
    return attachments;
  });
  await discardReceiptFiles(ports, receipts);
}

/** Removes a bill that was just added, and the category that was made for it. */
export function undoAddBill(ports: Ports, { bill, createdCategoryId }: AddedBill): Promise<void> {
  return change(ports, async (sql) => {
    const now = await findBill(sql, bill.id);
    if (!now) return;
    if (!isUntouched(now, bill)) throw new Refusal('bill.changedSince');
    await removeBill(sql, bill.id);
    if (createdCategoryId !== null && (await countBillsIn(sql, createdCategoryId)) === 0)
      await removeCategory(sql, createdCategoryId);
  });
}
