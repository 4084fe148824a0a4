import { currenciesOfSign } from '../../domain/money/currencies';
import type { Day } from '../../domain/records';
import { isAmount } from './amounts';
import { missingColumns, type Column, type Layout } from './columns';
import { isDate, writtenDate, type WrittenDate } from './dates';
import { EXPORTED_COLUMNS } from './export';
import { essentialsNamed, sensesOf, signInHeading, type HeadingSense } from './headings';
import { daysOfMonthIn, periodNamedIn, recurrenceIn } from './recurrence';
import type { CsvTable } from './syntax';
import { holdsValues, MOST_COLUMNS_READ } from './table';
import {
  answerOf,
  isAutomatic,
  isIncome,
  isMoneyIn,
  isMoneyOut,
  methodNamed,
  statusOf,
  wordKey,
  wordsIn,
} from './words';
import { monthNamed } from './words/calendar';
import type { Heading } from './words/language';

type Test = (cell: string) => unknown;

interface Candidate {
  position: number;
  heading: string;
  senses: HeadingSense[];
  /** Its first cells that are not empty. */
  cells: string[];
}

interface Rule {
  column: Column;
  /** Headings that mean this column whatever it holds, unless a better one is there. */
  named?: Heading[];
  /** Headings that mean it when its values fit, the best first. "any" is one that is not listed. */
  fitting: (Heading | 'any')[];
  fits(cells: string[]): boolean;
}

const most = (test: Test) => (cells: string[]) => cells.length > 0 && 2 * cells.filter(test).length >= cells.length;
const isDue: Test = (cell) => isDate(cell) || daysOfMonthIn(cell).length > 0;
const isMonth: Test = (cell) => wordsIn(cell).some(monthNamed) || /^(?:\d{4}[-/])?(?:0?[1-9]|1[0-2])$/.test(cell);
const isText = most((cell) => !isAmount(cell) && !isDate(cell));
const isCount = most((cell) => /^\d{1,4}$/.test(cell));
const isYesOrNo = most(answerOf);
const repeats = (cells: string[]): boolean =>
  most(recurrenceIn)(cells) && cells.some((cell) => (recurrenceIn(cell) ?? 'none') !== 'none');
const saysPaid = (cells: string[]): boolean =>
  most(statusOf)(cells) && cells.some((cell) => statusOf(cell)?.endsWith('paid'));

const PAYMENT_DETAILS: Rule[] = [
  { column: 'method', named: ['method'], fitting: ['method', 'type'], fits: most(methodNamed) },
  { column: 'reference', named: ['reference'], fitting: [], fits: isText },
  { column: 'notes', named: ['notes', 'description'], fitting: ['notes', 'description'], fits: isText },
];
const CURRENCY: Rule = {
  column: 'currency',
  named: ['currency'],
  fitting: ['currency', 'any'],
  fits: most((cell) => !/[a-z]|^.$/.test(cell.replace(/[$€£¥]/, '$&$&')) && currenciesOfSign(cell).length),
};

// In order: each rule chooses among the columns that the earlier ones have left.
const BILL_RULES: Rule[] = [
  { column: 'id', named: ['id', 'billId'], fitting: [], fits: isText },
  {
    column: 'dueDate',
    named: ['dueDate', 'date'],
    fitting: ['dueDate', 'date', 'paymentDate', 'expiry', 'startDate'],
    fits: most(isDue),
  },
  { column: 'amount', named: ['amount'], fitting: ['amount', 'sum', 'dueDate', 'title'], fits: most(isAmount) },
  {
    column: 'type',
    fitting: ['type', 'any'],
    fits: most((cell) => isIncome(cell) || isMoneyIn(cell) || isMoneyOut(cell)),
  },
  { column: 'title', fitting: ['title', 'description', 'company'], fits: isText },
  { column: 'title', fitting: ['type', 'category'], fits: (cells) => isText(cells) && !repeats(cells) },
  {
    column: 'recurrence',
    named: ['recurrence'],
    fitting: ['recurrence', 'period', 'type', 'method', 'dueDate', 'title', 'any'],
    fits: repeats,
  },
  {
    column: 'interval',
    fitting: ['recurrence', 'period'],
    fits: (cells) => isCount(cells) && most((cell) => Number(cell) <= 6)(cells),
  },
  { column: 'paidOn', named: ['paidOn'], fitting: ['paidOn', 'paymentDate', 'paid'], fits: most(isDate) },
  {
    column: 'amountPaid',
    named: ['amountPaid'],
    fitting: ['amountPaid', 'paid'],
    fits: (cells) => most(isAmount)(cells) && !cells.every(answerOf),
  },
  { column: 'status', fitting: ['paid'], fits: isYesOrNo },
  { column: 'status', named: ['paid', 'status'], fitting: ['paid', 'status', 'sum', 'any'], fits: saysPaid },
  { column: 'active', fitting: ['active', 'status'], fits: most((cell) => answerOf(cell) ?? statusOf(cell)) },
  { column: 'inactive', fitting: ['inactive'], fits: isYesOrNo },
  {
    column: 'autopay',
    named: ['autopay'],
    fitting: ['autopay'],
    fits: most((cell) => answerOf(cell) ?? isAutomatic(cell)),
  },
  { column: 'endDate', named: ['endDate'], fitting: ['endDate'], fits: most(isDate) },
  { column: 'endCount', fitting: ['endCount'], fits: isCount },
  { column: 'month', fitting: ['month', 'period'], fits: most(isMonth) },
  { column: 'year', fitting: ['year'], fits: isCount },
  { column: 'type', fitting: ['type', 'any'], fits: (cells) => cells.some(isIncome) },
  { column: 'category', named: ['category'], fitting: ['category', 'type'], fits: isText },
  { column: 'type', named: ['type'], fitting: [], fits: isText },
  { column: 'company', named: ['company'], fitting: ['company'], fits: isText },
  CURRENCY,
  ...PAYMENT_DETAILS,
];

const PAYMENT_RULES: Rule[] = [
  { column: 'billId', named: ['billId'], fitting: [], fits: isText },
  { column: 'id', named: ['id', 'paymentId'], fitting: [], fits: isText },
  {
    column: 'amount',
    named: ['amountPaid', 'amount'],
    fitting: ['amountPaid', 'amount', 'sum', 'paid'],
    fits: most(isAmount),
  },
  {
    column: 'paidOn',
    named: ['paidOn', 'paymentDate', 'date'],
    fitting: ['paidOn', 'paymentDate', 'date'],
    fits: most(isDate),
  },
  CURRENCY,
  ...PAYMENT_DETAILS,
];

/** Only ever a suggestion for the user to look over. */
const BY_VALUES_ALONE: Rule[] = [
  { column: 'dueDate', fitting: ['any'], fits: most(isDate) },
  { column: 'amount', fitting: ['any'], fits: (cells) => most(isAmount)(cells) && !cells.every(isDue) },
  { column: 'amount', fitting: ['any'], fits: most(isAmount) },
  { column: 'dueDate', fitting: ['any'], fits: most(isDue) },
  { column: 'title', fitting: ['any'], fits: isText },
];

const SAMPLE_ROWS = 200;
const EXPORTED = new Set<Column>(Object.values(EXPORTED_COLUMNS).flat());

function withHeading(candidates: readonly Candidate[], wanted: Heading | 'any', wholeOnly: boolean): Candidate[] {
  if (wanted === 'any') return candidates.filter(({ senses }) => !senses[0]?.isWhole);
  const rankOf = ({ senses, heading }: Candidate): number => {
    // In "Service Type" or "Bill Status", the first word only says whose it is.
    const sense = (wanted === 'title' || wanted === 'description' ? senses.slice(0, 1) : senses).find(
      (each) => each.heading === wanted,
    );
    if (!sense || (wholeOnly && !sense.isWhole)) return Infinity;
    // A yearly figure beside a monthly one is usually worked out from it.
    return sense.rank + (sense.isWhole ? 0 : 100) + (periodNamedIn(heading) === 'yearly' ? 100 : 0);
  };
  return candidates.filter((each) => rankOf(each) < Infinity).sort((a, b) => rankOf(a) - rankOf(b));
}

function assign(
  candidates: readonly Candidate[],
  rules: readonly Rule[],
  start: Layout['columns'] = [],
): Layout['columns'] {
  const columns = candidates.map(({ position }) => start[position] ?? null);
  for (const { column, named = [], fitting, fits } of rules) {
    if (columns.includes(column)) continue;
    const free = candidates.filter(({ position }) => columns[position] === null);
    const found =
      free.find(({ heading }) => EXPORTED.has(column) && heading === column) ??
      fitting.flatMap((heading) => withHeading(free, heading, false)).find(({ cells }) => fits(cells)) ??
      named.flatMap((heading) => withHeading(free, heading, true))[0];
    if (found) columns[found.position] = column;
  }
  return columns;
}

/** A "Payment Date" that is always past, with nothing else said about paying or repeating, lists what was paid. */
function isHistory({ senses, cells }: Candidate, columns: Layout['columns'], today: Day): boolean {
  const isPast = ({ dayFirst, monthFirst }: WrittenDate): boolean =>
    [dayFirst, monthFirst].some((day) => day && day <= today);
  return (
    senses[0]?.heading === 'paymentDate' &&
    !columns.some((column) => column === 'status' || column === 'paidOn' || column === 'recurrence') &&
    cells.every((cell) => isPast(writtenDate(cell, today)))
  );
}

/** The app's guess at how a file is read. It is sure of it when the headings name all that is needed, once each. */
export function guessLayout({ rows }: CsvTable, today: Day): { layout: Layout; isSure: boolean } {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const [first] = sample;
  const hasHeader =
    first !== undefined && (!holdsValues(first) || essentialsNamed(first.cells.slice(0, MOST_COLUMNS_READ)) === 3);
  const width = Math.min(Math.max(...sample.map(({ cells }) => cells.length)), MOST_COLUMNS_READ);
  const candidates = Array.from({ length: width }, (_, position): Candidate => {
    const heading = (hasHeader && first.cells[position]?.trim()) || '';
    const cells = sample.slice(hasHeader ? 1 : 0).map((row) => row.cells[position]?.trim() ?? '');
    return {
      position,
      heading,
      senses: sensesOf(heading),
      cells: cells.filter((cell) => wordKey(cell) && cell !== heading),
    };
  });

  const [bills, payments] = [assign(candidates, BILL_RULES), assign(candidates, PAYMENT_RULES)];
  const says = (...headings: Heading[]): boolean =>
    headings.some((each) => withHeading(candidates, each, false).length > 0);
  const namesBills =
    bills.includes('title') &&
    (says('dueDate') || (says('title') && !says('id', 'paymentId', 'paidOn', 'paymentDate')));
  const columns = missingColumns({ columns: payments }).length > 0 || namesBills ? bills : payments;
  const due = candidates[columns.indexOf('dueDate')];
  if (due && isHistory(due, columns, today)) columns[due.position] = 'paidOn';

  const keys = candidates.map(({ heading }) => wordKey(heading) + (signInHeading(heading) ?? ''));
  const isRepeated = columns.some(
    (column, position) => column && keys[position] && keys.indexOf(keys[position]) !== keys.lastIndexOf(keys[position]),
  );
  const isComplete = missingColumns({ columns }).length === 0;
  return {
    layout: { hasHeader, columns: isComplete ? columns : assign(candidates, BY_VALUES_ALONE, columns), words: [] },
    isSure: isComplete && !isRepeated,
  };
}
