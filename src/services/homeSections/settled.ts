import { billsMatching, firstBills, latestPaidBills, sumBills } from '../../data/billQueries';
import { findBills } from '../../data/bills';
import type { Sql } from '../../data/database';
import { paidEstimates, sumPaidEstimates, sumUnseenPayments } from '../../data/home';
import { unseenPayments } from '../../data/payments';
import { daysBetween } from '../../domain/calendar/days';
import { duesNow } from '../../domain/dues/dues';
import type { Bill, Day, Payment } from '../../domain/records';
import { RECENTLY_PAID_DAYS } from '../../domain/search/filters';
import type { Places } from './places';
import { tally, type HomeSection, type Tally } from './section';

const ROWS = 3;

export interface AutomaticPayment {
  payment: Payment;
  bill: Bill;
}

/** How many rows to give the two lists that open out on Home itself. */
export interface HomeLimits {
  autopaid: number;
  toConfirm: number;
}

export const FIRST_LIMITS: HomeLimits = { autopaid: 2, toConfirm: ROWS };

export interface Settled {
  autopaid: Tally & { rows: AutomaticPayment[] };
  toConfirm: Tally & { rows: Bill[] };
  sections: HomeSection[];
}

async function readAutopaid(sql: Sql, limit: number): Promise<AutomaticPayment[]> {
  const payments = await unseenPayments(sql, limit);
  const bills =
    payments.length > 0
      ? await findBills(
          sql,
          payments.map(({ billId }) => billId),
        )
      : [];
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  return payments.flatMap((payment) => {
    const bill = byId.get(payment.billId);
    return bill ? { payment, bill } : [];
  });
}

/** What has been paid, in full or in part. It is read while the more urgent bills are still being placed. */
export async function readSettled(
  sql: Sql,
  today: Day,
  limits: HomeLimits,
  placing: Promise<Places>,
): Promise<Settled> {
  const isPartial = (bill: Bill): boolean => bill.paidAmount > 0 && bill.remaining > 0;
  const isRecent = ({ remaining, lastPaidOn }: Bill): boolean =>
    remaining === 0 && lastPaidOn !== null && daysBetween(lastPaidOn, today) <= RECENTLY_PAID_DAYS;
  const partial = { partialOnly: true };
  const recent = { recentlyPaid: true };
  // Each list is read with room for those of its bills that may have a place already.
  const [estimates, estimateTotals, payments, paymentTotals, partials, partialTotals, paid, paidTotals, places] =
    await Promise.all([
      paidEstimates(sql, limits.toConfirm),
      sumPaidEstimates(sql),
      readAutopaid(sql, limits.autopaid + limits.toConfirm),
      sumUnseenPayments(sql),
      placing.then((above) =>
        firstBills(sql, billsMatching(partial, today), ROWS + above.count(isPartial) + limits.autopaid),
      ),
      sumBills(sql, billsMatching(partial, today), 'remaining'),
      latestPaidBills(sql, billsMatching(recent, today), ROWS + limits.autopaid + limits.toConfirm),
      sumBills(sql, billsMatching(recent, today), 'paid_amount'),
      placing,
    ]);

  const toConfirm = places.takeBills(estimates, limits.toConfirm);
  const autopaid = places.take(payments, ({ bill }) => bill, limits.autopaid);
  // Opened out, the list is checked against a bank statement, so it leaves nothing out.
  const isOpenedOut = limits.autopaid > FIRST_LIMITS.autopaid;
  return {
    toConfirm: { ...tally(estimateTotals), rows: toConfirm },
    autopaid: { ...tally(paymentTotals), rows: isOpenedOut ? payments.slice(0, limits.autopaid) : autopaid },
    sections: [
      {
        name: 'partial',
        filter: partial,
        ...tally(partialTotals),
        shownAbove: places.count(isPartial),
        rows: places.takeBills(partials, ROWS).map((bill) => duesNow(bill, today)),
      },
      {
        name: 'recentlyPaid',
        filter: recent,
        ...tally(paidTotals),
        shownAbove: places.count(isRecent),
        rows: places.takeBills(paid, ROWS),
      },
    ],
  };
}
