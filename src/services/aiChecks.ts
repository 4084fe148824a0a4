import { billsDueBetween } from '../data/bills';
import {
  firstOpenOfEachName,
  latestPaymentBeside,
  namesPaidSince,
  openBillChoices,
  openNamesakes,
  type BillChoice,
  type BillName,
} from '../data/draftQueries';
import { addDays, earlierOf } from '../domain/calendar/days';
import type { Bill, Day } from '../domain/records';
import { justPaidDays, likelyDuplicate, SAME_PERIOD_DAYS, type PaymentSurroundings } from '../formats/ai/cautions';
import type { Draft } from '../formats/ai/draft';
import { CONTEXT_DAYS_BACK } from '../formats/ai/request';
import { namingScore } from '../formats/ai/sentence';
import { loadContext } from './aiEntry';
import { loadBill, type BillDetails } from './billDetail';
import { todayOf, type Ports } from './ports';

// What a draft is checked against. All of it is read on the device, and none of it is sent.

export type { BillChoice };

const LATELY_PAID = { days: 30, bills: 200 };

export function loadBillChoices(ports: Ports): Promise<BillChoice[]> {
  return ports.db.read(openBillChoices);
}

export function findLikelyDuplicate(ports: Ports, title: string, dueDate: Day): Promise<Bill | null> {
  return ports.db.read(async (sql) => {
    const near = await billsDueBetween(sql, addDays(dueDate, -SAME_PERIOD_DAYS), addDays(dueDate, SAME_PERIOD_DAYS));
    return likelyDuplicate(near, title, dueDate) ?? null;
  });
}

export type BillToPay = BillDetails & PaymentSurroundings;

/** `paidOn` is the draft's date: a payment dated back is also compared with those of that time. */
export async function loadBillToPay(ports: Ports, id: string, paidOn: Day): Promise<BillToPay | null> {
  const details = await loadBill(ports, id);
  if (!details) return null;
  const { bill, series } = details;
  const today = todayOf(ports);
  return ports.db.read(async (sql) => ({
    ...details,
    namesakes: (await openNamesakes(sql, bill)).map(({ dueDate }) => dueDate),
    justPaid:
      series &&
      (await latestPaymentBeside(sql, bill, {
        from: addDays(earlierOf(paidOn, today), -justPaidDays(series.recurrence)),
        to: addDays(today, 1),
      })),
  }));
}

/** A bill that the sentence names and the provider was not told about, and why not. */
export interface UnsentBill extends BillName {
  reason: 'old' | 'beyondLimit' | 'paid';
}

export async function findUnsentBill(ports: Ports, text: string, draft: Draft): Promise<UnsentBill | null> {
  const today = todayOf(ports);
  const score = namingScore(text);
  const best = (bills: BillName[]): BillName | undefined =>
    bills.filter((bill) => score(bill) > 0).sort((a, b) => score(b) - score(a))[0];
  const sent = await loadContext(ports, today);
  const bestSent = Math.max(0, ...sent.map(score));

  return ports.db.read(async (sql) => {
    const open = best(
      await firstOpenOfEachName(
        sql,
        sent.map(({ id }) => id),
      ),
    );
    if (open) {
      const isOld = open.dueDate < addDays(today, -CONTEXT_DAYS_BACK);
      // "paid October's rent" names the later rents just as well, but the model found that none of them fits.
      const explainsUnclear = isOld && draft.action === 'unclear' && score(open) === bestSent;
      if (score(open) > bestSent || explainsUnclear) return { ...open, reason: isOld ? 'old' : 'beyondLimit' };
    }
    if (draft.action === 'create_bill') return null;
    const paid = best(await namesPaidSince(sql, addDays(today, -LATELY_PAID.days), LATELY_PAID.bills));
    return paid && score(paid) > bestSent ? { ...paid, reason: 'paid' } : null;
  });
}
