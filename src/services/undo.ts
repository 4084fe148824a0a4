import { countBillsIn, listCategories, removeCategory } from '../data/categories';
import { revert } from '../domain/ledger/revert';
import { added, removed } from '../domain/ledger/tracked';
import { Refusal } from '../domain/problems';
import { bestEffort } from '../log/log';
import { act, type Done } from './act';
import { transact, type Ports } from './ports';
import { discardReceiptFiles } from './receiptFiles';

/** Reverses a whole action, provided that neither the date nor any of its records has changed since. */
export async function undo(ports: Ports, { day, changes, newCategoryId }: Done): Promise<void> {
  const bills = [...changes.bills.before, ...changes.bills.after];
  const scope = {
    billIds: [...bills.map(({ id }) => id), ...changes.payments.before.map(({ billId }) => billId)],
    paymentIds: [...changes.attachments.before, ...changes.attachments.after].map(({ paymentId }) => paymentId),
    seriesIds: [...changes.series.after.map(({ id }) => id), ...bills.flatMap(({ seriesId }) => seriesId ?? [])],
    // A bill that comes back needs its neighbours, wherever in the series they are.
    withHistory: removed(changes.bills).length > 0,
  };
  await act(ports, scope, async (ledger, sql) => {
    const categories = new Set((await listCategories(sql)).map(({ id }) => id));
    const receipts = removed(changes.attachments);
    const files = new Set(receipts.length > 0 ? await ports.receipts.list() : []);
    const canReturn =
      ledger.stamp.today === day &&
      [...changes.bills.before, ...changes.series.before].every(({ categoryId }) => categories.has(categoryId)) &&
      receipts.every(({ localUri }) => files.has(localUri));
    if (!canReturn) throw new Refusal('rules.changedSince');
    revert(ledger, changes);
  });
  await discardReceiptFiles(ports, added(changes.attachments));
  if (newCategoryId === undefined) return;
  await bestEffort('remove an unused category', () =>
    transact(ports, async (sql) => (await countBillsIn(sql, newCategoryId)) > 0 || removeCategory(sql, newCategoryId)),
  );
}

/** Once Undo is no longer offered, the receipts that the action deleted go for good. */
export function letUndoPass(ports: Ports, { changes }: Done): Promise<void> {
  return discardReceiptFiles(ports, removed(changes.attachments));
}
