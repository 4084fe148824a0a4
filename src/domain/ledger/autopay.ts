import { FIRST_DAY } from '../calendar/days';
import { sumOf } from '../collections';
import { awaitsAutopay, duesOfBill, type BillDue } from '../dues/dues';
import { newPayment } from '../newRecords';
import type { Bill, Day } from '../records';
import { advanceAll } from './advance';
import type { Ledger } from './ledger';
import { autopayMethod } from './methods';

/** Open dues from `since` to yesterday that autopay has not had its turn at. */
function passedDues(bill: Bill, since: Day, today: Day): BillDue[] {
  return duesOfBill(bill, today).filter(
    ({ day, remaining }) => remaining > 0 && day >= since && day < today && awaitsAutopay(bill, day),
  );
}

function spendTurn(ledger: Ledger, { source, day }: BillDue): void {
  ledger.updateBill(source.id, { autopaid: [...new Set([...ledger.bill(source.id).autopaid, day])].sort() });
}

function payAutomatically(ledger: Ledger, dues: readonly BillDue[], { unseen }: { unseen: boolean }): void {
  for (const due of dues) {
    const { source, day, remaining } = due;
    const how = autopayMethod(source, ledger.payments.of(source.id), ledger.methods);
    const fields = { amount: remaining, paidOn: day, method: how.method, reference: null, notes: null };
    ledger.putPayment({
      ...newPayment(ledger.stamp.newId(), source.id, fields, ledger.stamp),
      ...how,
      automatic: true,
      unseen,
    });
    spendTurn(ledger, due);
  }
}

/** Lets the days from `since` to today pass. Nothing else pays a bill by itself. */
export function passDays(ledger: Ledger, since: Day): void {
  const pay = (bill: Bill): void =>
    payAutomatically(ledger, passedDues(bill, since, ledger.stamp.today), { unseen: true });
  ledger.bills.all().forEach(pay);
  advanceAll(ledger, pay);
}

/** The clock has gone back. Dues that the user had left overdue must not be paid when their days pass again. */
export function rewindDays(ledger: Ledger, from: Day): void {
  for (const bill of ledger.bills.all())
    for (const due of passedDues(bill, ledger.stamp.today, from)) spendTurn(ledger, due);
}

/** Dues on autopay that this action has left open and past stay overdue, unless the user says that they were paid. */
export function askIfAlreadyPaid(ledger: Ledger): void {
  const { today } = ledger.stamp;
  advanceAll(ledger);
  const dues = ledger.bills.difference().after.flatMap((bill) => {
    const old = ledger.bills.asLoaded(bill.id);
    return old && passedDues(old, FIRST_DAY, today).length > 0 ? [] : passedDues(bill, FIRST_DAY, today);
  });
  const currency = dues[0]?.source.currency;
  if (currency === undefined) return;
  const asked = dues.filter(({ source }) => source.currency === currency);
  const total = { amount: sumOf(asked, ({ remaining }) => remaining), currency };
  if (ledger.ask({ kind: 'alreadyPaid', count: asked.length, total }))
    payAutomatically(ledger, asked, { unseen: false });
}

/** For payments made while the clock was wrong. Autopay makes them again when they are due. */
export function takeBackAutomatic(ledger: Ledger, after: Day): void {
  for (const { id, billId, automatic, paidOn } of ledger.payments.all()) {
    if (!automatic || paidOn <= after) continue;
    ledger.removePayment(id);
    ledger.updateBill(billId, { autopaid: ledger.bill(billId).autopaid.filter((day) => day !== paidOn) });
  }
}
