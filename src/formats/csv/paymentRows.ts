import { readId, readNotes, readReference } from '../../domain/fields';
import { problem } from '../../domain/problems';
import type { BillFacts, Cents, Day, Method } from '../../domain/records';
import { amountColumn } from './amountColumn';
import { dateColumn } from './dateColumn';
import { readRows, skip, skipFor, valueOf, wordReader, type RowCells, type RowsRead } from './rows';
import { headingOf, type Conventions, type Sheet } from './sheet';
import { stretch, type Steps } from './steps';
import { isTotal } from './words';

/** What a row says about a payment. A value is undefined where the sheet has no such column, and null in an empty cell. */
export interface PaymentRow {
  source: RowCells;
  billId: string;
  amount: Cents;
  paidOn: Day;
  method?: Method | null;
  reference?: string | null;
  notes?: string | null;
}

/** `billNamed` skips a row whose bill is not known. */
export function* readPaymentRows(
  sheet: Sheet,
  conventions: Conventions,
  billNamed: (id: string) => BillFacts,
): Steps<RowsRead<PaymentRow>> {
  const days = yield* stretch(0, 0.1, dateColumn(sheet, 'paidOn', conventions));
  const amounts = yield* stretch(0.1, 0.3, amountColumn(sheet, conventions));
  const readMethod = wordReader(sheet, 'method', 'other');

  function paymentIn(source: RowCells): PaymentRow {
    const cell = source.text('amount');
    const [day, id] = [days.read(source.text('paidOn')), readId(source.text('billId'))];
    if (!day.ok && cell === headingOf(sheet, 'amount')) skip(problem('csv.repeatedHeader'));
    if (!(day.ok && id.ok) && source.row.cells.some(isTotal)) skip(problem('csv.totalsRow'));
    if (!day.ok && !amounts.written(cell) && !id.ok) skip(problem('csv.headingRow'));
    const { id: billId, currency } = billNamed(valueOf(id, 'billId'));
    const allowed = valueOf(amounts.currencies(cell, source.text('currency').trim()), 'currency');
    if (allowed.length > 0 && !allowed.includes(currency)) skip(problem('csv.otherCurrency', { currency }));
    const amount = valueOf(amounts.read(cell, currency), 'amount');
    if (Boolean(amounts.written(cell)?.isNegative) !== amounts.isNegated) {
      skipFor('amount', problem(amounts.isNegated ? 'csv.incomeBySign' : 'input.amountNotPositive'));
    }
    return {
      source,
      billId,
      amount,
      paidOn: valueOf(day, 'paidOn'),
      method: source.read('method', readMethod),
      reference: source.read('reference', readReference),
      notes: source.read('notes', readNotes),
    };
  }

  return { ...(yield* stretch(0.3, 1, readRows(sheet, paymentIn))), dates: [days] };
}
