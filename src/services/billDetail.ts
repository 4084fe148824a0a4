import { attachmentsOfBill } from '../data/attachments';
import { findBill } from '../data/bills';
import { listCategories } from '../data/categories';
import { paymentsOf } from '../data/payments';
import { seriesNeighbours, seriesTails } from '../data/series';
import type { Attachment, Bill, Category, Day, Payment } from '../domain/records';
import { uncreatedBetween, type Uncreated } from '../domain/uncreated';
import type { Ports } from './ports';

export interface BillDetails {
  bill: Bill;
  category: Category | undefined;
  /** Oldest first. */
  payments: Payment[];
  attachments: Attachment[];
  earlier: Bill | null;
  later: Bill | null;
  canCreateNext: boolean;
  uncreated: Uncreated;
}

export function loadBill(ports: Ports, id: string, today: Day): Promise<BillDetails | null> {
  return ports.db.read(async (sql) => {
    const bill = await findBill(sql, id);
    if (!bill) return null;
    const recurs = bill.recurrence !== 'none';
    const [categories, payments, attachments, neighbours, next, tails] = await Promise.all([
      listCategories(sql),
      paymentsOf(sql, id),
      attachmentsOfBill(sql, id),
      seriesNeighbours(sql, bill),
      bill.nextBillId === null ? null : findBill(sql, bill.nextBillId),
      recurs ? seriesTails(sql, today, id) : [],
    ]);
    return {
      bill,
      payments,
      attachments,
      ...neighbours,
      category: categories.find((category) => category.id === bill.categoryId),
      canCreateNext: recurs && bill.status === 'paid' && !next,
      uncreated: uncreatedBetween(tails, { to: today }),
    };
  });
}
