import { withBalance } from '../../domain/bill/balance';
import { earlierOf } from '../../domain/calendar/days';
import { LIMITS } from '../../domain/limits';
import { newSeries } from '../../domain/newRecords';
import type { Bill, Day, Schedule, Series, SeriesTerms } from '../../domain/records';
import { answerPassed, passedOf } from '../../domain/series/passed';
import { isRunning, withProgress } from '../../domain/series/periods';
import { likenessKey } from '../../domain/series/review';
import { firstDateFrom, scheduleFrom } from '../../domain/series/schedule';
import { chainsOf, type Chain, type Link } from './chains';
import { chosen } from './choices';
import type { Draft } from './draft';
import { datesAfter, lacksSuccessor, runsOf, type Run } from './runs';
import { eachInSteps, groupInSteps, mapInSteps, stretch, type Steps } from './steps';
import { lazily } from './words';

export interface SeriesWithBills {
  series: Series;
  bills: Bill[];
}

/** From the last bill on, so that nothing is made for the past. A coming period between a sheet's rows is still owed. */
function scheduleOf(run: Run, { last, schedules }: Chain, today: Day): Schedule {
  const { dueDate, recurrence } = last.bill;
  const shared =
    run.length === 1
      ? undefined
      : run[0]?.schedules.find(
          (schedule) =>
            schedule.recurrence === recurrence &&
            run.every(({ last: { bill } }) => firstDateFrom(schedule, bill.dueDate) === bill.dueDate),
        );
  if (shared)
    return {
      ...shared,
      anchor: last.row.source.isExported ? dueDate : earlierOf(firstDateFrom(shared, today), dueDate),
    };
  return { ...(schedules[0] ?? scheduleFrom(dueDate, recurrence)), anchor: dueDate };
}

function termsOf(first: Link, last: Link, count: number): SeriesTerms {
  const endDate = last.row.endDate ?? null;
  const endCount =
    !endDate && first.row.endCount ? Math.min(Math.max(first.row.endCount, count), LIMITS.seriesBills) : null;
  return { endDate, endCount, amountVaries: last.row.isEstimate };
}

/** As for a bill that is entered by hand, "Start from the next due date" takes a new, unpaid bill along. */
function startFromNext({ series, bills }: SeriesWithBills, today: Day): SeriesWithBills {
  const unpaid = bills.filter(({ paidAmount }) => paidAmount === 0);
  const [bill] = unpaid;
  if (!bill || bill !== bills.at(-1) || !isRunning(series)) return { series, bills };
  const anchor = series.nextPeriod;
  const moved = withBalance({ ...bill, dueDate: anchor, period: anchor }, bill, today);
  return {
    series: { ...series, anchor, endCount: series.endCount === null ? null : series.endCount - 1 },
    bills: [...bills.slice(0, -1), moved],
  };
}

/** Only an export says that a series has ended. `stopped` holds the day and title of each bill that does not recur. */
function hadEnded(chain: Chain, stopped: () => Set<string>, today: Day): boolean {
  const { bill, row } = chain.last;
  if (!row.source.isExported) return false;
  // Stop repeating leaves the last bill without a recurrence.
  if (bill.status === 'paid' || datesAfter(chain).some((day) => stopped().has(day + bill.title))) return true;
  // Version 1 had these two schedules, and made no bill until the one before was paid.
  const mayBeVersion1 = bill.recurrence === 'monthly' || bill.recurrence === 'yearly';
  return !mayBeVersion1 && row.source.sheet.exportDay !== null && lacksSuccessor(chain, today);
}

function withPassedAnswered(draft: Draft, made: SeriesWithBills, { bill, row }: Link): SeriesWithBills {
  const { today } = draft.stamp;
  const passed = passedOf(made.series, today);
  const answer =
    passed.count > 0
      ? draft.answerToPassed({ ...passed, key: row.source.key, title: bill.title })
      : row.isStart && bill.dueDate < today && draft.startsFromNext(row) && 'next';
  if (!answer) return made;
  const answered = { ...made, series: answerPassed(made.series, answer, today) };
  // A bill that was stored, here or where it was exported, never moves. Nor does one that the sheet calls unpaid.
  const stays = row.source.isExported || row.hasStatus || draft.ledger.bills.asLoaded(bill.id);
  const { series, bills } = answer === 'next' && !stays ? startFromNext(answered, today) : answered;
  return { series: withProgress([series], bills)[0] ?? series, bills };
}

function seriesOf(draft: Draft, run: Run, stopped: () => Set<string>): SeriesWithBills[] {
  const { stamp, choices, report } = draft;
  const [start, end] = [run[0], run.at(-1)];
  if (!start || !end) return [];
  const { bill: latest, row } = end.last;
  const { key } = row.source;
  const seriesId = stamp.newId();
  const bills = run.flatMap(({ links }) => links.map(({ bill }) => bill));
  bills.forEach((bill, index) =>
    Object.assign(bill, { seriesId, period: bill.dueDate, nextBillId: bills[index + 1]?.id ?? null }),
  );

  const ended = hadEnded(end, stopped, stamp.today);
  const isInDoubt = ended || latest.status === 'paid' || lacksSuccessor(end, stamp.today);
  const goesOn = isInDoubt ? (chosen(choices, 'goesOn', key) ?? !ended) : undefined;
  const terms = termsOf(start.first, end.last, bills.length);
  if (goesOn === false) Object.assign(terms, { endDate: latest.dueDate, endCount: null });
  const facts = newSeries(seriesId, latest, scheduleOf(run, end, stamp.today), terms, stamp);
  return withProgress([facts], bills).map((series) => {
    const formed = withPassedAnswered(draft, { series, bills }, end.last);
    // One that its own end or the user's answer has ended needs no switch.
    report.series.push({
      key,
      series: formed.series,
      goesOn: goesOn && !isRunning(formed.series) ? undefined : goesOn,
    });
    return formed;
  });
}

/** Gives a series to each of these bills. `oneOffs` are the import's other new bills. */
export function* formSeries(draft: Draft, links: readonly Link[], oneOffs: readonly Bill[]): Steps<SeriesWithBills[]> {
  const alike = yield* stretch(
    0,
    0.1,
    groupInSteps(links, ({ bill }) => likenessKey(bill)),
  );
  const chains = yield* stretch(0.1, 0.3, mapInSteps([...alike.values()], chainsOf));
  const runs = yield* stretch(0.3, 0.5, runsOf(chains.flat(), draft.stamp.today));
  const stopped = lazily(() => new Set(oneOffs.map(({ dueDate, title }) => dueDate + title)));
  const formed: SeriesWithBills[] = [];
  const form = (run: Run): number => formed.push(...seriesOf(draft, run, stopped));
  yield* stretch(0.5, 1, eachInSteps(runs, form));
  return formed;
}
