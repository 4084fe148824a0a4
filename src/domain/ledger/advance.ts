import { LAST_DAY } from '../calendar/days';
import { billForPeriod } from '../newRecords';
import type { Bill, Day } from '../records';
import { byPeriod, creationDay, freePeriods, isRunning } from '../series/periods';
import type { Ledger } from './ledger';

export function addPeriod(ledger: Ledger, seriesId: string, period: Day): Bill {
  return ledger.addBill(billForPeriod(ledger.seriesById(seriesId), period, ledger.stamp));
}

/** Makes every bill that the series should have by today. `onBill` may pay each one, which can bring on the next. */
export function advanceSeries(ledger: Ledger, id: string, onBill?: (bill: Bill) => void): void {
  const { unreviewed } = ledger.seriesById(id);
  const stored = ledger.billsOf(id);
  const periods = freePeriods(ledger.seriesById(id), stored);
  let latest = stored.at(-1);
  for (;;) {
    const nextPeriod = periods.next().value ?? LAST_DAY;
    const createOn = creationDay({ ...ledger.seriesById(id), nextPeriod }, latest);
    if (unreviewed || createOn === null || createOn > ledger.stamp.today) {
      ledger.updateSeries(id, { nextPeriod, createOn });
      break;
    }
    const bill = addPeriod(ledger, id, nextPeriod);
    onBill?.(bill);
    if (!latest || byPeriod(bill, latest) > 0) latest = ledger.bill(bill.id);
  }

  if (!latest && !isRunning(ledger.seriesById(id))) ledger.series.remove(id);
  ledger
    .billsOf(id)
    .forEach((bill, index, all) => ledger.updateBill(bill.id, { nextBillId: all[index + 1]?.id ?? null }));
}

export function advanceAll(ledger: Ledger, onBill?: (bill: Bill) => void): void {
  for (const { id } of ledger.series.all()) advanceSeries(ledger, id, onBill);
}
