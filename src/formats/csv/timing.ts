import { addMonths, dayInMonth, FIRST_DAY, laterOf, monthOf } from '../../domain/calendar/days';
import { readEnteredDay, readWholeNumber } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { problem } from '../../domain/problems';
import type { Day, Recurrence, Repeat } from '../../domain/records';
import { repeatOf, ruleOf } from '../../domain/series/repeat';
import { excerpt } from '../../domain/text';
import { dateColumn, type DateColumn } from './dateColumn';
import { sensesOf } from './headings';
import { daysOfMonthIn, periodNamedIn } from './recurrence';
import { RowCells, skip, skipFor, valueOf, withFigures, wordReader } from './rows';
import { headingOf, type Conventions, type Sheet, type SheetRow } from './sheet';
import { eachInSteps, stretch, type Steps } from './steps';
import { isBlank } from './words';

/** When a row's bill is due, and how it goes on. */
export interface Timing {
  dueDate: Day;
  /** Set when the row gives only a day of the month. */
  monthDay?: number;
  /** The date is only when it first recurred, so the row does not say that it is still owed. */
  isStart?: boolean;
  recurrence?: Recurrence | null;
  endDate?: Day | null;
  endCount?: number | null;
}

interface Hints {
  hasStatus: boolean;
  /** The period beside the amount. */
  per: Repeat | undefined;
}

/** A date that is spread over day, month and year columns is put together again. */
function dueText(source: RowCells): string {
  const [date, month] = [source.text('dueDate'), source.text('month').trim()];
  const cell = source.text('dueDay') && isBlank(date) ? source.text('dueDay') : date;
  const [day, ...others] = month && !isBlank(month) ? daysOfMonthIn(cell) : [];
  if (!day || others.length > 0) return cell;
  const year = source.text('year').trim();
  // Written the Japanese way, figures need no order.
  if (/^\d\d?$/.test(month)) return `${year && `${year}年`}${month}月${day}日`;
  return /^\d{4}[-/]\d/.test(month) ? `${month}-${day}` : `${day} ${month} ${year}`;
}

function multiplied(recurrence: Repeat, times: number): Repeat {
  const rule = ruleOf(recurrence);
  const repeat = rule.unit === 'twiceMonthly' ? null : repeatOf({ ...rule, every: rule.every * times });
  return repeat ?? skipFor('interval', problem('input.invalid'));
}

const readCount = withFigures((cell) => readWholeNumber(cell, 0, LIMITS.seriesBills));

export function* timingReader(
  sheet: Sheet,
  conventions: Conventions,
): Steps<{ dates: DateColumn[]; read(source: RowCells, hints: Hints): Timing }> {
  const { today } = conventions;
  const dueCells: string[] = [];
  const collect = (row: SheetRow): number => dueCells.push(dueText(new RowCells(sheet, row)));
  yield* stretch(0, 0.1, eachInSteps(sheet.rows, collect));
  const dueDays = yield* stretch(0.1, 0.8, dateColumn(sheet, 'dueDate', conventions, dueCells));
  // A start date only makes up for what a due date leaves open, so it raises no question otherwise.
  const needsStart = sheet.positions.startDate !== undefined && dueCells.some((cell) => !dueDays.read(cell).ok);
  const startDays = yield* stretch(0.8, 0.9, dateColumn(sheet, 'startDate', conventions, needsStart ? undefined : []));
  const endDays = yield* stretch(0.9, 1, dateColumn(sheet, 'endDate', conventions));
  const readRecurrence = wordReader(sheet, 'recurrence');
  const perHeading = periodNamedIn(headingOf(sheet, 'amount'));
  const holdsStarts = sensesOf(headingOf(sheet, 'dueDate'))[0]?.heading === 'startDate';

  function recurrenceOf(source: RowCells, per: Repeat | undefined): Timing['recurrence'] {
    const named = source.read('recurrence', readRecurrence);
    if (!named || named === 'none') return named ?? per ?? named;
    const times = source.read('interval', readCount) || 1;
    const recurrence = times === 1 ? named : multiplied(named, times);
    // A monthly cost beside a yearly cycle may be a twelfth of the bill.
    if (per && per !== recurrence && !source.row.correctedFrom) skip(problem('csv.otherPeriod'));
    return recurrence;
  }

  /** A day alone is its next occurrence, or this month's where the row says whether that is paid. */
  function onDaysOfMonth(source: RowCells, days: number[], stated: Timing['recurrence'], hasStatus: boolean): Timing {
    const [first = 1, second] = days;
    const implied = second ? repeatOf({ unit: 'twiceMonthly', first, second }) : 'monthly';
    const recurrence = !stated || stated === 'monthly' ? implied : stated;
    const start = source.read('startDate', withFigures(startDays.read));
    const isEachMonth = /^(?:none|monthly)/.test(recurrence ?? '');
    if (!recurrence || !(isEachMonth || (start && /month|year/.test(recurrence)))) {
      skipFor('dueDate', problem('csv.monthMissing', { typed: excerpt(dueText(source)) }));
    }
    const saysIfPaid = hasStatus || /[1-9]/.test(source.text('paidOn') + source.text('amountPaid'));
    const from = laterOf(
      start ?? FIRST_DAY,
      !isEachMonth ? FIRST_DAY : saysIfPaid ? dayInMonth(monthOf(today), 1) : today,
    );
    const dates = [0, 1].flatMap((ahead) => days.map((day) => dayInMonth(addMonths(monthOf(from), ahead), day)));
    return { dueDate: dates.sort().find((day) => day >= from) ?? from, monthDay: first, recurrence };
  }

  function firstDue(source: RowCells, { hasStatus, per = perHeading }: Hints): Timing {
    const cell = dueText(source);
    const reading = dueDays.read(cell);
    const days = reading.ok ? [] : daysOfMonthIn(cell);
    const recurrence = recurrenceOf(source, per);
    if (days.length > 0) return onDaysOfMonth(source, days, recurrence, hasStatus);
    const start = !reading.ok && isBlank(cell) && source.read('startDate', withFigures(startDays.read));
    const isStart = (holdsStarts || Boolean(start)) && (recurrence ?? 'none') !== 'none';
    return { dueDate: start || valueOf(reading, 'dueDate'), recurrence, isStart };
  }

  function read(source: RowCells, hints: Hints): Timing {
    const timing = firstDue(source, hints);
    if (!source.isExported) valueOf(readEnteredDay(timing.dueDate), 'dueDate');
    if (timing.recurrence === 'none') return timing;
    timing.endDate = source.read('endDate', withFigures(endDays.read));
    timing.endCount = timing.endDate ? null : source.read('endCount', readCount);
    const hasEnded = timing.endCount === 0 || (timing.endDate ?? timing.dueDate) < timing.dueDate;
    return timing.recurrence && hasEnded ? skip(problem('csv.endedRow')) : timing;
  }

  return { dates: [dueDays, startDays, endDays], read };
}
