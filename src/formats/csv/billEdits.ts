import { fallbackCategoryName } from '../../domain/categories';
import { differences, differs } from '../../domain/collections';
import { editBill, entryOf, type BillEntry } from '../../domain/ledger/editing';
import { Ledger } from '../../domain/ledger/ledger';
import { Unanswered } from '../../domain/ledger/questions';
import type { Bill } from '../../domain/records';
import { periodOf } from '../../domain/series/periods';
import type { BillRow } from './billRows';
import type { Draft } from './draft';
import { isSavedFormOf } from './escaping';
import { exportedRecurrence } from './export';
import type { Match } from './matching';
import type { Update } from './questions';

/** What a sheet can change about a bill. */
type Editable = Pick<
  BillEntry,
  'title' | 'amount' | 'currency' | 'dueDate' | 'company' | 'notes' | 'recurrence' | 'autopay' | 'endDate' | 'endCount'
> & { category: string };

export type Edit = Partial<Editable>;

/** The text to store: what is there already, if the cell is only a spreadsheet's way of writing it. */
export function keptText(cell: string | null | undefined, stored: string | null, emptyClears: boolean): string | null {
  if (cell === null && emptyClears) return null;
  return !cell || (stored !== null && isSavedFormOf(stored, cell)) ? stored : cell;
}

/** How a row differs from a stored bill. Only in a row with the bill's id does an empty cell clear a value. */
export function compareRow(draft: Draft, row: BillRow, bill: Bill, by: Match['by']): { edit: Edit; update: Update } {
  const { categories } = draft.stored;
  const clears = by === 'id';
  const either = <T>(value: T | null | undefined, stored: T, empty: T): T =>
    value ?? (value === null && clears ? empty : stored);
  const series = draft.ledger.series.find(bill.seriesId);
  const old: Editable = {
    ...entryOf(bill, series),
    recurrence: bill.recurrence,
    category: draft.categoryNames.get(bill.categoryId) ?? '',
  };
  const stated = either(row.recurrence, old.recurrence, 'none');
  const recurrence = stated === exportedRecurrence(bill, series) ? old.recurrence : stated;
  // A count runs from the row's own period, so it can only be compared on a series' first bill.
  const setsEnd = recurrence !== 'none' && (row.endDate || (row.endCount && bill.seriesId === null));
  const edit = differences(old, {
    title: keptText(row.title, old.title, false) ?? old.title,
    amount: row.isEstimate && !bill.isEstimate ? old.amount : row.amount,
    currency: row.currencies.length === 0 || row.currencies.includes(old.currency) ? old.currency : row.currency,
    dueDate: by === 'series' ? old.dueDate : row.dueDate,
    category: either(row.category, old.category, fallbackCategoryName(categories)),
    company: keptText(row.company, old.company, clears),
    notes: keptText(row.notes, old.notes, clears),
    recurrence,
    autopay: either(row.autopay, old.autopay, false),
    ...(setsEnd && { endDate: row.endDate ?? null, endCount: row.endCount ?? null }),
  });
  if (edit.category && draft.categories.find(edit.category)?.id === bill.categoryId) delete edit.category;

  const next = { ...old, ...edit };
  const changes = (Object.keys(edit) as (keyof Editable)[]).map((column): Update['changes'][number] => {
    const [from = null, to = null] = [old, next].map((side) =>
      column === 'amount' ? { amount: side.amount, currency: side.currency } : side[column],
    );
    return { column, from, to };
  });
  if (row.paid && row.paid.amount > bill.paidAmount) {
    const [from, to] = [
      { amount: bill.paidAmount, currency: old.currency },
      { amount: row.paid.amount, currency: next.currency },
    ];
    changes.push({ column: 'amountPaid', from, to });
  }
  return { edit, update: { key: row.source.key, record: 'bill', title: bill.title, day: bill.dueDate, changes } };
}

/** A change of schedule can be refused or questioned half-way, so it is first tried on a copy of the series. */
function rehearse(ledger: Ledger, id: string, seriesId: string, entry: BillEntry): void {
  const bills = ledger.billsOf(seriesId);
  const payments = bills.flatMap((bill) => ledger.payments.of(bill.id));
  const records = { series: [ledger.seriesById(seriesId)], bills, payments, attachments: [], methods: ledger.methods };
  editBill(new Ledger(records, ledger.stamp, ledger.answers), id, entry);
}

/** Saves the edit as the bill form would. A bill that starts to recur gets its series later, along with the new rows. */
export function applyEdit(
  draft: Draft,
  id: string,
  { category, ...edit }: Edit,
  key: string,
  alsoLater: boolean,
): void {
  const { ledger } = draft;
  const bill = ledger.bill(id);
  const series = ledger.series.find(bill.seriesId);
  const old = entryOf(bill, series);
  const entry = { ...old, ...edit, ...(!series && { recurrence: old.recurrence }) };
  Object.assign(ledger.answers, { scope: alsoLater ? 'later' : 'this', passed: undefined });

  const { recurrence, endDate, endCount } = entry;
  try {
    if (series && (alsoLater || differs(old, { recurrence, endDate, endCount })))
      rehearse(ledger, id, series.id, entry);
  } catch (error) {
    if (!(error instanceof Unanswered) || error.question.kind !== 'passed' || !series) throw error;
    const answer = draft.answerToPassed({ ...error.question, key, title: bill.title });
    if (!answer) return;
    if (answer === 'ended')
      Object.assign(entry, { endDate: alsoLater ? entry.dueDate : periodOf(bill), endCount: null });
    else ledger.answers.passed = answer;
    rehearse(ledger, id, series.id, entry);
  }
  editBill(ledger, id, category ? { ...entry, categoryId: draft.categories.idOf(category) } : entry);
}
