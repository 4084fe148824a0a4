import type { ProblemCode } from '../../domain/problems';
import type { Cents } from '../../domain/records';
import { essentialsNamed, sensesOf } from './headings';
import { recurrenceIn } from './recurrence';
import type { RowCells } from './rows';
import { cellsOf, headingOf, type Sheet } from './sheet';
import {
  answerOf,
  incomeInitialAmong,
  isIncome,
  isMoneyIn,
  isMoneyOut,
  isTotal,
  statusOf,
  wordKey,
  wordsIn,
  wordTest,
} from './words';
import { monthNamed } from './words/calendar';

const isFiller = wordTest(({ every, aroundDay, besideTotal = '' }) => `${every},${aroundDay},${besideTotal}`);
const saysWhen = wordTest(({ beforeTime = '' }) => beforeTime);

/** "Total", "Monthly total" and "Total bills for January", but not "Total Gym". */
function namesOnlyTotal(words: readonly string[]): boolean {
  return words.every(
    (word) =>
      isTotal(word) ||
      isIncome(word) ||
      isFiller(word) ||
      /^\d/.test(word) ||
      monthNamed(word) ||
      recurrenceIn(word) ||
      statusOf(word) ||
      sensesOf(word).length > 0,
  );
}

/** "Salary", "Paycheck 2" and "Rental income", but not "Income tax" or "Food until payday". */
function namesIncome(text: string): boolean {
  if (text === '') return false;
  const words = wordsIn(text.replace(/[:(].*|\d/g, ''));
  const timeAt = words.findIndex(saysWhen);
  return isIncome(text) || isIncome(words.at(timeAt > 0 ? timeAt - 1 : -1) ?? '');
}

function isInactive(source: RowCells): boolean {
  const active = source.text('active');
  return answerOf(active) === 'no' || statusOf(active) === 'inactive' || answerOf(source.text('inactive')) === 'yes';
}

/**
 * Makes a function that says why a row is no bill, if so. It is given the rows in order, with the amount of each that
 * has one, since a total or an income can also be told by what stands above it. Rows that only a later
 * "Total income" shows to be income go to `onIncomeAbove`.
 */
export function notBillFinder(
  sheet: Sheet,
  onIncomeAbove: (source: RowCells) => void,
): (source: RowCells, amount: Cents | null) => ProblemCode | undefined {
  const heading = sheet.titleRows.at(-1)?.cells.filter((cell) => cell.trim()) ?? [];
  let underIncome = namesIncome(headingOf(sheet, 'title')) || (heading.length === 1 && heading.some(isIncome));
  const incomeInitial = incomeInitialAmong(cellsOf(sheet, 'type'));
  const sums = { all: 0, section: 0, rows: 0 };

  let sinceTotal: { source: RowCells; amount: Cents }[] = [];

  function findRowsOf(total: Cents): void {
    let [start, left] = [sinceTotal.length, total];
    while (start > 0 && left > 0) left -= sinceTotal[(start -= 1)]?.amount ?? 0;
    if (left === 0) for (const { source } of sinceTotal.slice(start)) onIncomeAbove(source);
  }

  function isTotalRow(source: RowCells, amount: Cents | null): boolean {
    const title = source.text('title');
    const isSum = amount === sums.all || amount === sums.section;
    const isDated = source.text('dueDate').trim() !== '';
    if (!wordKey(title)) {
      return (isSum && (sums.rows > 1 || !isDated)) || source.row.cells.some((cell) => wordsIn(cell).some(isTotal));
    }
    const words = wordsIn(title);
    if (!words.some(isTotal)) return isTotal(source.text('id'));
    return !isDated || (isSum && sums.rows > 1) || ((source.id === null || isSum) && namesOnlyTotal(words));
  }

  return (source, amount) => {
    const filled = amount === null ? source.row.cells.filter((cell) => cell.trim()) : [];
    const isHeader =
      filled.length > 1 &&
      !/\d/.test(source.text('dueDate')) &&
      sensesOf(source.text('amount')).length > 0 &&
      essentialsNamed(filled.slice(0, 20)) > 1;
    if (isHeader || (filled.length === 1 && !isTotalRow(source, amount))) {
      // A header that is repeated under "Income" leaves that standing.
      // "Paycheck 2" heads the bills that are paid from it.
      underIncome =
        filled.some((cell) => namesIncome(cell) && !/\d/.test(cell)) || (isHeader && underIncome && sums.section === 0);
      sums.section = 0;
      return isHeader ? 'csv.repeatedHeader' : 'csv.headingRow';
    }
    if (isTotalRow(source, amount)) {
      if (amount && wordsIn(source.text('title')).some(isIncome)) findRowsOf(amount);
      [underIncome, sums.section, sinceTotal] = [false, 0, []];
      return 'csv.totalsRow';
    }
    if (amount) sinceTotal.push({ source, amount });
    sums.all += amount ?? 0;
    sums.section += amount ?? 0;
    sums.rows += 1;
    const type = source.text('type');
    const seemsIncome =
      underIncome ||
      isMoneyIn(type) ||
      type.trim().toUpperCase() === incomeInitial ||
      [type, source.text('category'), source.text('title')].some(namesIncome);
    if (seemsIncome && !isMoneyOut(type)) return 'csv.incomeRow';
    return isInactive(source) ? 'csv.inactiveRow' : undefined;
  };
}
