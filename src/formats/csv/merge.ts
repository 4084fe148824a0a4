import { categoryResolver, fallbackCategoryName, type CategoryResolver } from '../../domain/categories';
import {
  methodOf,
  readCategoryName,
  readCompany,
  readEnteredDay,
  readNotes,
  readPaymentDay,
  readRecurrence,
  readReference,
  readTitle,
} from '../../domain/fields';
import { newBill, newPayment } from '../../domain/newRecords';
import { accepted, problem } from '../../domain/problems';
import type { BillFacts, BillFields, Household, Payment, Stamp } from '../../domain/records';
import { excerpt, fold } from '../../domain/text';
import { currencyFromSigns } from './amounts';
import { skip, valueOf, type RowCells } from './rows';

export interface Tally {
  created: number;
  updated: number;
}

/** The stored records with a file's rows laid over them. Nothing here is written yet. */
export interface Merge {
  bills: Map<string, BillFacts>;
  payments: Map<string, Payment>;
  categories: CategoryResolver;
  billTally: Tally;
  paymentTally: Tally;
  /** Rows without an id that equal a stored record. */
  duplicates: number;
  /** Bills with payments whose currency changes. */
  currencyChanges: number;
  takeBill(row: RowCells): void;
  takePayment(row: RowCells): void;
}

/** Each stored record answers for one row only, so two equal payments in a file are both kept. */
function lookalikes<T>(stored: readonly T[], keyOf: (record: T) => string): (record: T) => boolean {
  let left: Map<string, number> | undefined;
  return (record) => {
    if (!left) {
      left = new Map();
      for (const key of stored.map(keyOf)) left.set(key, (left.get(key) ?? 0) + 1);
    }
    const key = keyOf(record);
    const count = left.get(key) ?? 0;
    left.set(key, count - 1);
    return count > 0;
  };
}

function kept<T>(fromFile: T | undefined, stored: T | undefined, otherwise: T): T {
  return fromFile !== undefined ? fromFile : (stored ?? otherwise);
}

/** A record that the file does not change stays the same object, and so is not written again. */
function differs<T extends object>(stored: T, changes: Partial<T>): boolean {
  return (Object.keys(changes) as (keyof T)[]).some((key) => changes[key] !== stored[key]);
}

export function startMerge(stored: Household, stamp: Stamp, leaveOutDuplicates: boolean): Merge {
  const storedBills = new Map(stored.bills.map((bill) => [bill.id, bill]));
  const otherName = fallbackCategoryName(stored.categories);
  const isStoredBill = lookalikes<Pick<BillFields, 'title' | 'company' | 'amount' | 'currency' | 'dueDate'>>(
    stored.bills,
    (bill) => [fold(bill.title), fold(bill.company ?? ''), bill.amount, bill.currency, bill.dueDate].join('\u001f'),
  );
  const isStoredPayment = lookalikes<Pick<Payment, 'billId' | 'amount' | 'paidOn' | 'reference'>>(
    stored.payments,
    (payment) => [payment.billId, payment.amount, payment.paidOn, payment.reference].join('\u001f'),
  );

  function flagDuplicate(): void {
    merge.duplicates += 1;
    if (leaveOutDuplicates) skip(problem('csv.alreadyStored'));
  }

  function takeBill(row: RowCells): void {
    const old = row.id === null ? undefined : storedBills.get(row.id);
    const named = row.read('currency', (text) => accepted(text.trim()));
    const assumed = old?.currency ?? stored.settings.currency;
    const entered = {
      title: row.read('title', readTitle) ?? valueOf(readTitle(''), 'title'),
      amount: row.amount,
      currency: valueOf(currencyFromSigns(named ? [named, ...row.signs] : row.signs, assumed), 'currency'),
      dueDate: row.day === old?.dueDate ? row.day : valueOf(readEnteredDay(row.day), 'dueDate'),
      company: kept(row.read('company', readCompany), old?.company, null),
      notes: kept(row.read('notes', readNotes), old?.notes, null),
      recurrence: kept(row.read('recurrence', readRecurrence), old?.recurrence, 'none'),
    };
    const category = row.read('category', (text) => readCategoryName(text.trim() || otherName));
    if (row.id === null && isStoredBill(entered)) flagDuplicate();

    const fields = {
      ...entered,
      categoryId: old && category === undefined ? old.categoryId : merge.categories.idOf(category ?? otherName),
    };
    if (old) {
      if (differs<BillFacts>(old, fields)) merge.bills.set(old.id, { ...old, ...fields, updatedAt: stamp.at });
      if (old.paidAmount > 0 && old.currency !== fields.currency) merge.currencyChanges += 1;
    } else {
      const id = row.id ?? stamp.newId();
      merge.bills.set(
        id,
        newBill(id, { ...fields, icon: null, autopay: false, reminderMode: 'global', reminderOffsets: [] }, stamp),
      );
    }
    merge.billTally[old ? 'updated' : 'created'] += 1;
  }

  function takePayment(row: RowCells): void {
    const old = row.id === null ? undefined : merge.payments.get(row.id);
    const billId = row.read('billId', (text) => accepted(text.trim())) ?? '';
    const bill = merge.bills.get(billId) ?? skip(problem('csv.unknownBill', { id: excerpt(billId) }));
    if (valueOf(currencyFromSigns(row.signs, bill.currency), 'amount') !== bill.currency) {
      skip(problem('csv.otherCurrency', { currency: bill.currency }));
    }
    const fields = {
      billId,
      amount: row.amount,
      paidOn: valueOf(readPaymentDay(row.day, stamp.today, old?.paidOn), 'paidOn'),
      method: kept(
        row.read('method', (text) => accepted(methodOf(text))),
        old?.method,
        'other',
      ),
      reference: kept(row.read('reference', readReference), old?.reference, null),
      notes: kept(row.read('notes', readNotes), old?.notes, null),
    };
    if (row.id === null && isStoredPayment(fields)) flagDuplicate();

    if (!old || differs(old, fields)) {
      const id = row.id ?? stamp.newId();
      merge.payments.set(id, old ? { ...old, ...fields } : newPayment(id, billId, fields, stamp));
    }
    merge.paymentTally[old ? 'updated' : 'created'] += 1;
  }

  const merge: Merge = {
    bills: new Map(storedBills),
    payments: new Map(stored.payments.map((payment) => [payment.id, payment])),
    categories: categoryResolver(stored.categories, stamp.newId),
    billTally: { created: 0, updated: 0 },
    paymentTally: { created: 0, updated: 0 },
    duplicates: 0,
    currencyChanges: 0,
    takeBill,
    takePayment,
  };
  return merge;
}
