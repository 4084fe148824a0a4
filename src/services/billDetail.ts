import { attachmentsOfBills } from '../data/attachments';
import { findBill } from '../data/bills';
import { findCategory } from '../data/categories';
import { lastMethods } from '../data/ledger';
import { paymentsOf } from '../data/payments';
import { billBefore, findSeries, overdueBefore } from '../data/series';
import { usualMethod } from '../domain/ledger/methods';
import type { Attachment, Bill, Category, Day, Method, Payment, Series } from '../domain/records';
import { todayOf, type Ports } from './ports';

export interface BillDetails {
  /** The day it was read on. Judged by a later one, a bill that autopay has since paid would look overdue. */
  today: Day;
  bill: Bill;
  series: Series | null;
  category: Category | undefined;
  /** Oldest first. */
  payments: Payment[];
  attachments: Attachment[];
  earlier: Bill | null;
  later: Bill | null;
  /** The earlier bills of its series that are overdue, oldest first. */
  arrears: Bill[];
  /** The likeliest method for its next payment. */
  usualMethod: Method;
}

export function loadBill(ports: Ports, id: string): Promise<BillDetails | null> {
  return ports.db.read(async (sql) => {
    const bill = await findBill(sql, id);
    if (!bill) return null;
    const today = todayOf(ports);
    const seriesIds = bill.seriesId === null ? [] : [bill.seriesId];
    const [category, payments, attachments, [series = null], earlier, later, arrears, methods] = await Promise.all([
      findCategory(sql, bill.categoryId),
      paymentsOf(sql, id),
      attachmentsOfBills(sql, [id]),
      findSeries(sql, seriesIds),
      billBefore(sql, bill),
      bill.nextBillId === null ? null : findBill(sql, bill.nextBillId),
      overdueBefore(sql, bill, today),
      lastMethods(sql, seriesIds),
    ]);
    return {
      today,
      bill,
      series,
      category,
      payments,
      attachments,
      earlier,
      later,
      arrears,
      usualMethod: usualMethod(bill, payments, methods).method,
    };
  });
}
