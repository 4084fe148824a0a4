import type { Day } from '../../domain/records';
import { isAmount } from './amounts';
import { missingColumns, type Column, type Layout } from './columns';
import { writtenDate, type WrittenDate } from './dates';
import { EXPORTED_COLUMNS } from './export';
import { BILL_RULES, BY_VALUES_ALONE, isDayAlone, PAYMENT_RULES, type Rule } from './guessRules';
import { essentialsNamed, sensesOf, signWithin, type HeadingSense } from './headings';
import { unknownWordKey } from './meanings';
import { periodNamedIn } from './recurrence';
import type { CsvTable } from './syntax';
import { holdsValues, MOST_COLUMNS_READ } from './table';
import { answerOf, isBlank, wordKey } from './words';
import type { Heading } from './words/language';

interface Candidate {
  position: number;
  heading: string;
  senses: HeadingSense[];
  /** Its first cells that are not empty. */
  cells: string[];
}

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
  const rowCount = Math.max(...candidates.map(({ cells }) => cells.length));
  for (const { column, unless = column, named = [], fitting = [], fits, wholeOnly = false, prefersFilled } of rules) {
    if (columns.includes(column) || columns.includes(unless)) continue;
    const free = candidates.filter(({ position }) => columns[position] === null);
    const headed = fitting.flatMap((heading) => withHeading(free, heading, wholeOnly));
    const filled = prefersFilled ? headed.filter(({ cells }) => 2 * cells.length >= rowCount) : [];
    const found =
      free.find(({ heading }) => EXPORTED.has(column) && heading === column) ??
      [...filled, ...headed].find(({ cells }) => fits?.(cells)) ??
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

/**
 * Beside a schedule, an expiry may be the next renewal or the end. It is the end where rows with a start leave it
 * empty. Returns false if it stays open.
 */
function settleExpiry(candidates: readonly Candidate[], columns: Layout['columns']): boolean {
  const [due, start] = [candidates[columns.indexOf('dueDate')], candidates[columns.indexOf('startDate')]];
  if (due?.senses[0]?.heading !== 'expiry' || !columns.includes('recurrence') || columns.includes('endDate'))
    return true;
  if (!start || due.cells.length >= start.cells.length) return false;
  [columns[start.position], columns[due.position]] = ['dueDate', 'endDate'];
  return true;
}

/** "Amount min" and "Amount max", or "Gas amount" and "Water amount": nothing says which one is meant. */
function hasRivalAmounts(candidates: readonly Candidate[], columns: Layout['columns']): boolean {
  const taken = candidates[columns.indexOf('amount')];
  const sense = taken?.senses.find(({ heading }) => heading === 'amount');
  if (!taken || !sense || sense.isWhole) return false;
  return candidates.some(
    ({ position, heading, senses, cells }) =>
      !columns[position] &&
      cells.some(isAmount) &&
      periodNamedIn(heading) === periodNamedIn(taken.heading) &&
      senses.some((other) => other.heading === sense.heading && other.rank === sense.rank),
  );
}

/** A day alone means monthly, so beside a column of those, "Recurring: yes" leaves nothing open. */
function impliedWords(candidates: readonly Candidate[], columns: Layout['columns']): Layout['words'] {
  const cellsIn = (column: Column): string[] => candidates[columns.indexOf(column)]?.cells ?? [];
  const answers = [...new Set(cellsIn('recurrence').map(unknownWordKey))];
  const days = columns.includes('month') ? [] : cellsIn('dueDate');
  if (days.length === 0 || !days.every(isDayAlone) || !answers.every(answerOf)) return [];
  return answers
    .filter((key) => answerOf(key) === 'yes')
    .map((key) => ({ column: 'recurrence', key, meaning: 'monthly' }));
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
      cells: cells.filter((cell) => !isBlank(cell) && cell !== heading),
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
  const isSettled = settleExpiry(candidates, columns);

  const keys = candidates.map(({ heading }) => wordKey(heading) + (signWithin(heading) ?? ''));
  const isRepeated = columns.some(
    (column, position) => column && keys[position] && keys.indexOf(keys[position]) !== keys.lastIndexOf(keys[position]),
  );
  const isComplete = missingColumns({ columns }).length === 0;
  return {
    layout: {
      hasHeader,
      columns: isComplete ? columns : assign(candidates, BY_VALUES_ALONE, columns),
      words: impliedWords(candidates, columns),
    },
    isSure: isComplete && isSettled && !isRepeated && !hasRivalAmounts(candidates, columns),
  };
}
