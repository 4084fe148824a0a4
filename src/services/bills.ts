import { attachmentsOfBill } from '../data/attachments';
import { billsPassedByClock, findBill, putBills, removeBill } from '../data/bills';
import { listCategories, putCategories } from '../data/categories';
import type { Sql } from '../data/database';
import { NOTHING_PAID, withBalance } from '../domain/bill/balance';
import type { BillInput } from '../domain/bill/billForm';
import { categoryResolver } from '../domain/categories';
import { Refusal } from '../domain/problems';
import type { Bill, BillFields, Stamp } from '../domain/records';
import { editedBillFacts, newBillFacts } from '../domain/recurrence';
import { change, todayOf, type Ports } from './ports';
import { discardReceiptFiles } from './receipts';
import { continueSeries, requireBill, reviseBill, type Revision } from './revise';

export interface AddedBill {
  bill: Bill;
  createdCategoryId: string | null;
}

async function storeCategoryOf(
  sql: Sql,
  { category, ...rest }: BillInput,
  { newId }: Stamp,
): Promise<{ fields: BillFields; createdCategoryId: string | null }> {
  const categories = categoryResolver(await listCategories(sql), newId);
  const categoryId = categories.idOf(category);
  await putCategories(sql, categories.created);
  return { fields: { ...rest, categoryId }, createdCategoryId: categories.created[0]?.id ?? null };
}

/** The form mints `id` when it opens, so saving twice stores one bill. */
export function addBill(ports: Ports, id: string, input: BillInput): Promise<AddedBill> {
  return change(ports, async (sql, stamp) => {
    const existing = await findBill(sql, id);
    if (existing) return { bill: existing, createdCategoryId: null };
    const { fields, createdCategoryId } = await storeCategoryOf(sql, input, stamp);
    const bill = withBalance(newBillFacts(id, fields, stamp), NOTHING_PAID, stamp.today);
    await putBills(sql, [bill]);
    return { bill, createdCategoryId };
  });
}

export function editBill(ports: Ports, id: string, input: BillInput): Promise<Revision> {
  return change(ports, async (sql, stamp) => {
    const bill = await requireBill(sql, id);
    const { fields } = await storeCategoryOf(sql, input, stamp);
    return reviseBill(sql, bill, editedBillFacts(bill, fields, stamp), stamp);
  });
}

export async function deleteBill(ports: Ports, id: string): Promise<void> {
  const receipts = await change(ports, async (sql) => {
    const attachments = await attachmentsOfBill(sql, id);
    await removeBill(sql, id);
    return attachments;
  });
  await discardReceiptFiles(ports, receipts);
}

/** Starts again a series whose next bill was deleted or never made. */
export function createNextBill(ports: Ports, id: string): Promise<Bill> {
  return change(ports, async (sql, stamp) => {
    const bill = await requireBill(sql, id);
    const living = bill.nextBillId === null ? null : await findBill(sql, bill.nextBillId);
    if (living) return living;
    if (bill.status !== 'paid' || bill.recurrence === 'none') throw new Refusal('bill.noNextYet');
    const { after } = await continueSeries(sql, bill, stamp);
    return requireBill(sql, after.nextBillId ?? id);
  });
}

/** Brings stored statuses up to today. The clock alone never creates a bill. */
export async function refreshStatuses(ports: Ports): Promise<void> {
  const today = todayOf(ports);
  const changed = await ports.db.write(async (sql) => {
    const passed = await billsPassedByClock(sql, today);
    await putBills(
      sql,
      passed.map((bill) => withBalance(bill, bill, today)),
    );
    return passed.length > 0;
  });
  if (changed) ports.changes.announce();
}
