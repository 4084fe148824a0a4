import { tallyPayments, withBalance } from '../../domain/bill/balance';
import { LAST_DAY } from '../../domain/calendar/days';
import { advanceSeries } from '../../domain/ledger/advance';
import type { Changes } from '../../domain/ledger/ledger';
import { added, removed } from '../../domain/ledger/tracked';
import { totalsByCurrency } from '../../domain/money/amounts';
import type { Bill, Household, Payment } from '../../domain/records';
import type { BillRow } from './billRows';
import type { Link } from './chains';
import type { Draft } from './draft';
import type { SeriesWithBills } from './formSeries';
import type { ImportReport } from './report';
import { byDayInSteps, eachInSteps, groupInSteps, mapInSteps, stretch, type Steps } from './steps';

export interface ImportPlan {
  kind: 'plan';
  report: ImportReport;
  /** Records that have nothing to do with the stored ones. They are written first. */
  additions: Pick<Household, 'categories' | 'series' | 'bills' | 'payments'>;
  /** The rest, with what catch-up adds. */
  changes: Changes;
}

/** The bills that are in no series yet: the new ones with their balances, and stored ones that a row makes recur. */
export function* looseBills({
  newBills,
  newPayments,
  rows,
  ledger,
  stamp,
}: Draft): Steps<{ recurring: Link[]; oneOffs: Bill[] }> {
  const payments = yield* stretch(
    0,
    0.3,
    groupInSteps([...newPayments.values()], ({ billId }) => billId),
  );
  const recurring: Link[] = [];
  const oneOffs: Bill[] = [];

  function sort([id, row]: [string, BillRow]): void {
    const facts = newBills.get(id);
    const bill = facts ? withBalance(facts, tallyPayments(payments.get(id) ?? []), stamp.today) : ledger.bills.find(id);
    const recurrence = row.recurrence ?? 'none';
    if (bill?.seriesId !== null) return;
    if (recurrence !== 'none') recurring.push({ bill: { ...bill, recurrence }, row });
    else if (facts) oneOffs.push(bill);
  }
  yield* stretch(0.3, 1, eachInSteps([...rows], sort));
  return { recurring, oneOffs };
}

function* sumUp({ report, rows }: Draft, additions: ImportPlan['additions'], changes: Changes): Steps<void> {
  const days = yield* stretch(
    0,
    0.5,
    byDayInSteps(additions.bills.concat(added(changes.bills)), ({ dueDate }) => dueDate),
  );
  const list = (bill: Bill): number => report[rows.has(bill.id) ? 'newBills' : 'nextBills'].push(bill);
  yield* stretch(
    0.5,
    1,
    mapInSteps(days, ([, bills]) => eachInSteps(bills, list)),
  );
  report.removedBills = removed(changes.bills);
  report.newCategories = additions.categories;
  report.totals = {
    amount: totalsByCurrency(report.newBills),
    remaining: totalsByCurrency(report.newBills.map(({ currency, remaining }) => ({ currency, amount: remaining }))),
  };
  report.skipped.sort(
    ({ source: a }, { source: b }) => Number(a.sheet.key) - Number(b.sheet.key) || a.row.number - b.row.number,
  );
}

/** Runs catch-up on every series that the import made or touched, and sums up. */
export function* conclude(draft: Draft, oneOffs: Bill[], formed: readonly SeriesWithBills[]): Steps<ImportPlan> {
  const { ledger, report, stamp } = draft;
  const additions: ImportPlan['additions'] = {
    categories: draft.categories.created,
    series: [],
    bills: oneOffs,
    payments: [],
  };

  function placeSeries({ series, bills }: SeriesWithBills): void {
    if ((series.createOn ?? LAST_DAY) <= stamp.today || bills.some(({ id }) => ledger.bills.find(id))) {
      ledger.series.put(series);
      for (const bill of bills) ledger.bills.put(bill);
    } else {
      additions.series.push(series);
      for (const bill of bills) additions.bills.push(bill);
    }
  }
  function placePayment(payment: Payment): void {
    if (ledger.bills.find(payment.billId)) ledger.payments.put(payment);
    else additions.payments.push(payment);
  }
  yield* stretch(0, 0.1, eachInSteps(formed, placeSeries));
  yield* stretch(0.1, 0.2, eachInSteps([...draft.newPayments.values()], placePayment));

  const touched = new Set(ledger.bills.difference().after.flatMap(({ seriesId }) => seriesId ?? []));
  for (const { id } of ledger.series.difference().after) touched.add(id);
  const catchUp = (id: string): void => advanceSeries(ledger, id);
  yield* stretch(0.2, 0.7, eachInSteps([...touched], catchUp));

  const changes = ledger.changes();
  yield* stretch(0.7, 1, sumUp(draft, additions, changes));
  return { kind: 'plan', report, additions, changes };
}
