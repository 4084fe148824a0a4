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
import { addDays } from '../domain/calendar/days';
import type { Bill, Day } from '../domain/records';
import {
  justPaidDays,
  likelyDuplicate,
  SAME_PERIOD_DAYS,
  type PaymentSurroundings,
  type SeriesPayment,
} from '../formats/ai/cautions';
import type { Draft } from '../formats/ai/draft';
import { CONTEXT_DAYS_BACK } from '../formats/ai/request';
import { namingScore, namingWords } from '../formats/ai/sentence';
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
  return ports.db.read(async (sql) => {
    const namesakes = (await openNamesakes(sql, bill)).map(({ dueDate }) => dueDate);
    if (!series) return { ...details, namesakes, justPaid: null };
    const days = justPaidDays(series.recurrence);
    const near = (day: Day): Promise<SeriesPayment | null> =>
      latestPaymentBeside(sql, bill, { from: addDays(day, -days), to: addDays(day, days) });
    const today = todayOf(ports);
    return { ...details, namesakes, justPaid: (await near(today)) ?? (paidOn === today ? null : await near(paidOn)) };
  });
}

/** A bill that the sentence names and the provider was not told about, and why not. */
export interface UnsentBill extends BillName {
  reason: 'old' | 'beyondLimit' | 'paid';
}

export async function findUnsentBill(ports: Ports, text: string, draft: Draft): Promise<UnsentBill | null> {
  const today = todayOf(ports);
  const scoreOf = namingScore(text);
  const best = (bills: BillName[]): { bill: BillName; score: number } | undefined =>
    bills
      .map((bill) => ({ bill, score: scoreOf(bill) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score)[0];
  const sent = await loadContext(ports, today);
  const sentIds = sent.map(({ id }) => id);
  const bestSent = best(sent)?.score ?? 0;

  return ports.db.read(async (sql) => {
    const open = best(await firstOpenOfEachName(sql, namingWords(text), sentIds));
    if (open) {
      const isOld = open.bill.dueDate < addDays(today, -CONTEXT_DAYS_BACK);
      // "paid October's rent" names the later rents just as well, but the model found that none of them fits.
      const explainsUnclear = isOld && draft.action === 'unclear' && open.score === bestSent;
      if (open.score > bestSent || explainsUnclear) return { ...open.bill, reason: isOld ? 'old' : 'beyondLimit' };
    }
    if (draft.action === 'create_bill') return null;
    const paid = best(await namesPaidSince(sql, addDays(today, -LATELY_PAID.days), LATELY_PAID.bills));
    return paid && paid.score > bestSent ? { ...paid.bill, reason: 'paid' } : null;
  });
}
