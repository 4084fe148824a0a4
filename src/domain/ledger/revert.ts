import { Refusal } from '../problems';
import type { Changes, Ledger } from './ledger';

/** Reverses an action's changes, provided that none of those records has changed or gained another since. */
export function revert(ledger: Ledger, changes: Changes): void {
  const { series, bills, payments, attachments } = ledger;
  const isWhole =
    series.revert(changes.series) &&
    bills.revert(changes.bills) &&
    payments.revert(changes.payments) &&
    attachments.revert(changes.attachments) &&
    bills.all().every(({ seriesId }) => seriesId === null || series.find(seriesId)) &&
    payments.all().every(({ billId }) => bills.find(billId)) &&
    attachments.all().every(({ paymentId }) => payments.find(paymentId));
  if (!isWhole) throw new Refusal('rules.changedSince');
}
