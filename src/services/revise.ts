import { findBill, putBills } from '../data/bills';
import type { Sql } from '../data/database';
import { paymentsOf } from '../data/payments';
import { chainFrom, unclaimedTwinsNear } from '../data/series';
import { tallyPayments, withBalance } from '../domain/bill/balance';
import { Refusal } from '../domain/problems';
import type { Bill, BillFacts, Stamp } from '../domain/records';
import { earnsSuccessor, joinSeries, matchPeriod, nextDueDate, successorOf } from '../domain/recurrence';

export interface Succession {
  bill: Bill;
  /** The existing bills that joined the series, as they were before. Empty when the successor is new. */
  joined: Bill[];
}

export interface Revision {
  before: Bill;
  after: Bill;
  successor: Succession | null;
}

export async function requireBill(sql: Sql, id: string): Promise<Bill> {
  const bill = await findBill(sql, id);
  if (!bill) throw new Refusal('bill.gone');
  return bill;
}

/** Links the next period if it exists already, and creates it otherwise. */
export async function continueSeries(sql: Sql, bill: Bill, stamp: Stamp): Promise<Revision> {
  const expected = nextDueDate(bill);
  const match = matchPeriod(expected, await unclaimedTwinsNear(sql, bill, expected));
  const next = match ? joinSeries(bill, match) : successorOf(bill, stamp);
  const joined = match ? await chainFrom(sql, match.id) : [];
  const after = { ...bill, seriesId: next.seriesId, nextBillId: next.id };
  const followers = joined
    .filter(({ id }) => id !== next.id && id !== bill.id)
    .map((later) => ({ ...later, seriesId: next.seriesId }));
  await putBills(sql, [after, next, ...followers]);
  return { before: bill, after, successor: { bill: next, joined } };
}

/** Stores a bill after a change to it or its payments, with any successor. An import does this in bulk instead. */
export async function reviseBill(sql: Sql, before: Bill, facts: BillFacts, stamp: Stamp): Promise<Revision> {
  const after = withBalance(facts, tallyPayments(await paymentsOf(sql, before.id)), stamp.today);
  if (earnsSuccessor(before, after)) return { ...(await continueSeries(sql, after, stamp)), before };
  await putBills(sql, [after]);
  return { before, after, successor: null };
}
