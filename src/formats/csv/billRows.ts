import { earlierOf } from '../../domain/calendar/days';
import {
  readCategoryName,
  readCompany,
  readNotes,
  readReference,
  readStoredCategoryName,
  readStoredTitle,
  readTitle,
} from '../../domain/fields';
import { accepted, problem, type Reading } from '../../domain/problems';
import type { Cents, Payment, PaymentFields } from '../../domain/records';
import { amountColumn } from './amountColumn';
import { isLeftOpen } from './amounts';
import { chosen } from './choices';
import { dateColumn } from './dateColumn';
import { sensesOf } from './headings';
import { notBillFinder } from './notBills';
import { Asked } from './questions';
import { readRows, RowCells, skip, skipFor, valueOf, withFigures, wordReader, type RowsRead } from './rows';
import { headingOf, type Conventions, type Sheet } from './sheet';
import { stretch, type Steps } from './steps';
import { timingReader, type Timing } from './timing';
import { answerOf, isAutomatic } from './words';

/** What a row says about a bill. A value is undefined where the sheet has no such column, and null in an empty cell. */
export interface BillRow extends Timing {
  source: RowCells;
  title: string;
  amount: Cents;
  isEstimate: boolean;
  currency: string;
  /** The currencies that the sheet allows, if it says anything. A stored bill in one of them keeps its own. */
  currencies: string[];
  category?: string | null;
  company?: string | null;
  notes?: string | null;
  autopay?: boolean | null;
  /** It says that the bill is paid, or that it is not. */
  hasStatus: boolean;
  /** All that has been paid on it. */
  paid: (PaymentFields & Pick<Payment, 'methodAssumed' | 'amountAssumed'>) | null;
}

/** Nearly everyone who writes $, £ or Rs without having it as their own currency means these. */
const USUAL_MEANINGS = ['USD', 'GBP', 'INR'];

function currencyChooser(sheet: Sheet, { choices, currency }: Conventions): (allowed: readonly string[]) => string {
  const ofLanguage = sensesOf(headingOf(sheet, 'title'))[0]?.language.currency;
  const preferred = [currency, ofLanguage ?? currency, ...USUAL_MEANINGS];
  return (allowed) => {
    if (allowed.length <= 1) return allowed[0] ?? currency;
    const key = allowed.join();
    const choice = preferred.find((code) => allowed.includes(code)) ?? chosen(choices, 'currency', key);
    if (choice) return choice;
    const options = allowed.map((value) => ({ value, label: problem('csv.currencyOption', { currency: value }) }));
    throw new Asked({
      kind: 'currency',
      key,
      text: problem('csv.currencyQuestion', { name: sheet.name, options: allowed.join(', ') }),
      options,
    });
  };
}

function readAutopay(cell: string): Reading<boolean> {
  return accepted(answerOf(cell) === 'yes' || isAutomatic(cell));
}

export function* readBillRows(sheet: Sheet, conventions: Conventions): Steps<RowsRead<BillRow>> {
  const { today } = conventions;
  const timing = yield* stretch(0, 0.1, timingReader(sheet, conventions));
  const paidDays = yield* stretch(0.1, 0.15, dateColumn(sheet, 'paidOn', conventions));
  const amounts = yield* stretch(0.15, 0.25, amountColumn(sheet, conventions));
  const [readStatus, readMethod] = [wordReader(sheet, 'status'), wordReader(sheet, 'method', 'other')];
  const currencyAmong = currencyChooser(sheet, conventions);
  const income = new Set<RowCells>();
  const whyNotBill = notBillFinder(sheet, (source) => source.row.correctedFrom ?? income.add(source));

  function paymentIn(
    source: RowCells,
    { amount, isEstimate, currency, dueDate }: Pick<BillRow, 'amount' | 'isEstimate' | 'currency' | 'dueDate'>,
    isPaid?: boolean,
  ): BillRow['paid'] {
    const part = source.read(
      'amountPaid',
      withFigures((cell) => amounts.read(cell, currency, true)),
    );
    // A status outweighs the rest, so that no debt is hidden.
    if (isPaid === false && (!part || part >= amount)) return null;
    const day = source.read('paidOn', withFigures(paidDays.read));
    // By itself, a day that is yet to come is a plan.
    if (!part && !isPaid && (part === 0 || !day || day > today)) return null;
    const method = source.read('method', readMethod);
    return {
      amount: part || amount,
      paidOn: earlierOf(day ?? dueDate, today),
      method: method ?? 'other',
      methodAssumed: !method,
      amountAssumed: isEstimate && !part,
      reference: source.read('reference', readReference) ?? null,
      notes: null,
    };
  }

  function billIn(source: RowCells): BillRow {
    const cell = source.text('amount');
    const written = amounts.written(cell);
    const allowed = amounts.currencies(cell, source.text('currency').trim());
    const currency = currencyAmong(allowed.ok ? allowed.value : []);
    const figure = amounts.read(cell, currency);
    const { isExported } = source;
    const { correctedFrom } = source.row;
    const isVouchedFor = isExported || correctedFrom !== undefined;
    const notBill = isExported ? undefined : whyNotBill(source, figure.ok ? figure.value : null);
    if (notBill && !isVouchedFor) skip(problem(notBill));
    const status = source.read('status', readStatus);
    if ((status === 'inactive' || status === 'income') && !isVouchedFor) skip(problem(`csv.${status}Row`));

    const title = valueOf((source.id === null ? readTitle : readStoredTitle)(source.text('title')), 'title');
    const amount = valueOf(figure, 'amount');
    if (written?.isNegative && !amounts.isNegated) skipFor('amount', problem('input.amountNotPositive'));
    if (!written?.isNegative && amounts.isNegated && !isVouchedFor) skip(problem('csv.incomeBySign'));
    const hasStatus = status === 'paid' || status === 'unpaid';
    const isEstimate =
      written?.isEstimate ??
      (correctedFrom !== undefined && isLeftOpen(correctedFrom[sheet.positions.amount ?? -1] ?? ''));
    const when = timing.read(source, { hasStatus, per: written?.per });
    return {
      source,
      title,
      amount,
      isEstimate,
      currency,
      currencies: valueOf(allowed, 'currency'),
      category: source.read('category', source.id === null ? readCategoryName : readStoredCategoryName),
      company: source.read('company', readCompany),
      notes: source.read('notes', readNotes),
      autopay: source.read('autopay', readAutopay),
      hasStatus,
      paid: paymentIn(
        source,
        { amount, isEstimate, currency, dueDate: when.dueDate },
        hasStatus ? status === 'paid' : undefined,
      ),
      ...when,
    };
  }

  const { rows, skipped } = yield* stretch(0.25, 1, readRows(sheet, billIn));
  for (const { source } of rows) if (income.has(source)) skipped.push({ source, reason: problem('csv.incomeRow') });
  return { rows: rows.filter(({ source }) => !income.has(source)), skipped, dates: [...timing.dates, paidDays] };
}
