import { isCurrency } from '../../domain/money/currencies';
import { isAmount } from './amounts';
import type { Column } from './columns';
import { isDate } from './dates';
import { isMinted } from './export';
import { daysOfMonthIn, recurrenceIn } from './recurrence';
import {
  answerOf,
  incomeInitialAmong,
  isAutomatic,
  isIncome,
  isMoneyIn,
  isMoneyOut,
  methodNamed,
  statusOf,
  wordsIn,
} from './words';
import { monthNamed } from './words/calendar';
import type { Heading } from './words/language';

/** How to find the column for one use. */
export interface Rule {
  column: Column;
  /** The rule does not hold once that column has been found. */
  unless?: Column;
  /** Headings that mean it when its values fit, the best first. "any" is a heading that is not listed. */
  fitting?: (Heading | 'any')[];
  fits?(cells: string[]): boolean;
  /** A longer heading that merely holds one of those words means something else: "Planned pay date", "Paid count". */
  wholeOnly?: true;
  /** A column that most rows leave empty comes last. */
  prefersFilled?: true;
  /** Failing those, headings that mean it whatever the column holds. */
  named?: Heading[];
}

type Fit = (cells: string[]) => boolean;

function most(test: (cell: string) => unknown): Fit {
  return (cells) => cells.length > 0 && 2 * cells.filter(test).length >= cells.length;
}

export const isDayAlone = (cell: string): boolean => daysOfMonthIn(cell).length > 0;
const isDue = (cell: string): boolean => isDate(cell) || isDayAlone(cell);
const dates = most(isDate);
const amounts = most(isAmount);
const texts = most((cell) => !isAmount(cell) && !isDate(cell));
const counts = most((cell) => /^\d{1,4}$/.test(cell));
const answers = most(answerOf);
const months = most((cell) => wordsIn(cell).some(monthNamed) || /^(?:\d{4}[-/])?(?:0?[1-9]|1[0-2])$/.test(cell));
const repeats: Fit = (cells) =>
  most(recurrenceIn)(cells) && cells.some((cell) => (recurrenceIn(cell) ?? 'none') !== 'none');
const paidOrNot: Fit = (cells) => most(statusOf)(cells) && cells.some((cell) => statusOf(cell)?.endsWith('paid'));
const inOrOut = most((cell) => isIncome(cell) || isMoneyIn(cell) || isMoneyOut(cell));

const SHARED_RULES: Rule[] = [
  {
    column: 'currency',
    fitting: ['currency', 'any'],
    fits: most((cell) => isCurrency(cell) || /^[$€£¥]$/.test(cell)),
    named: ['currency'],
  },
  { column: 'method', fitting: ['method', 'type'], fits: most(methodNamed), named: ['method'] },
  { column: 'reference', named: ['reference'] },
  { column: 'notes', fitting: ['notes'], fits: texts, named: ['notes', 'description'] },
];

/** In order: each rule chooses among the columns that the earlier ones have left. */
export const BILL_RULES: Rule[] = [
  { column: 'id', named: ['id', 'billId'] },
  {
    column: 'dueDate',
    fitting: ['dueDate', 'date', 'paymentDate', 'expiry', 'startDate'],
    fits: most(isDue),
    named: ['dueDate', 'date'],
  },
  { column: 'amount', fitting: ['amount', 'sum', 'dueDate', 'title'], fits: amounts, named: ['amount'] },
  { column: 'type', fitting: ['type'], fits: inOrOut },
  { column: 'type', fitting: ['any'], fits: (cells) => inOrOut(cells) && cells.some(isMoneyOut) },
  { column: 'title', fitting: ['title', 'description', 'company'], fits: texts, prefersFilled: true },
  { column: 'title', fitting: ['type', 'category', 'account'], fits: (cells) => texts(cells) && !repeats(cells) },
  { column: 'title', fitting: ['title', 'description'], fits: (cells) => cells.length === 0 },
  {
    column: 'recurrence',
    fitting: ['recurrence', 'period', 'type', 'method', 'dueDate', 'title', 'any'],
    fits: repeats,
    named: ['recurrence'],
  },
  // With no other column to multiply, a number is the schedule itself, as under "Frequency in months".
  { column: 'recurrence', fitting: ['recurrence'], fits: counts },
  { column: 'interval', fitting: ['recurrence', 'period'], fits: most((cell) => /^[1-6]$/.test(cell)) },
  { column: 'paidOn', fitting: ['paidOn', 'paymentDate', 'paid'], wholeOnly: true, fits: dates, named: ['paidOn'] },
  { column: 'paidOn', unless: 'dueDate', fitting: ['lastPaid'], fits: dates },
  { column: 'amountPaid', fitting: ['amountPaid'], fits: amounts, named: ['amountPaid'] },
  {
    column: 'amountPaid',
    fitting: ['paid'],
    wholeOnly: true,
    fits: (cells) => amounts(cells) && !cells.every(answerOf),
  },
  { column: 'status', fitting: ['paid'], fits: answers },
  { column: 'status', fitting: ['paid', 'status', 'sum', 'any'], fits: paidOrNot, named: ['paid', 'status'] },
  {
    column: 'status',
    fitting: ['paid', 'status'],
    fits: (cells) => cells.some((cell) => wordsIn(cell).map(statusOf).includes('paid')),
  },
  {
    column: 'autopay',
    fitting: ['autopay'],
    fits: most((cell) => answerOf(cell) ?? isAutomatic(cell)),
    named: ['autopay'],
  },
  { column: 'active', fitting: ['active'], wholeOnly: true, fits: answers },
  { column: 'active', fitting: ['status'], fits: most(statusOf), named: ['active'] },
  { column: 'inactive', fitting: ['inactive'], fits: answers },
  { column: 'startDate', fitting: ['startDate'], wholeOnly: true, fits: dates },
  { column: 'endDate', named: ['endDate'] },
  { column: 'endCount', fitting: ['endCount'], wholeOnly: true, fits: counts },
  { column: 'dueDay', fitting: ['dueDate'], wholeOnly: true, fits: most(isDayAlone) },
  { column: 'month', fitting: ['month', 'period'], fits: months },
  { column: 'year', fitting: ['year'], wholeOnly: true, fits: counts },
  {
    column: 'type',
    fitting: ['type'],
    fits: (cells) => cells.some(isIncome) || incomeInitialAmong(cells) !== undefined,
  },
  { column: 'category', fitting: ['category'], fits: texts, named: ['category'] },
  { column: 'category', fitting: ['type'], wholeOnly: true, fits: texts },
  { column: 'type', named: ['type'] },
  { column: 'company', fitting: ['company'], fits: texts, named: ['company'] },
  ...SHARED_RULES,
];

export const PAYMENT_RULES: Rule[] = [
  { column: 'billId', named: ['billId'] },
  { column: 'id', named: ['id', 'paymentId'] },
  {
    column: 'amount',
    fitting: ['amountPaid', 'amount', 'sum', 'paid'],
    fits: amounts,
    named: ['amountPaid', 'amount'],
  },
  {
    column: 'paidOn',
    fitting: ['paidOn', 'paymentDate', 'date'],
    fits: dates,
    named: ['paidOn', 'paymentDate', 'date'],
  },
  ...SHARED_RULES,
];

/** Only ever a suggestion for the user to look over. */
export const BY_VALUES_ALONE: Rule[] = [
  { column: 'id', fitting: ['any'], fits: most(isMinted) },
  { column: 'dueDate', fitting: ['any'], fits: dates },
  { column: 'amount', fitting: ['any'], fits: (cells) => amounts(cells) && !cells.every(isDue) },
  { column: 'amount', fitting: ['any'], fits: amounts },
  { column: 'dueDate', fitting: ['any'], fits: most(isDue) },
  { column: 'title', fitting: ['any'], fits: texts },
  { column: 'active', fitting: ['any'], fits: most(statusOf) },
];
