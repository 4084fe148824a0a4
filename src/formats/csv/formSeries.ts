import { withBalance } from '../../domain/bill/balance';
import { earlierOf } from '../../domain/calendar/days';
import { groupBy } from '../../domain/collections';
import { LIMITS } from '../../domain/limits';
import { newSeries } from '../../domain/newRecords';
import { Refusal } from '../../domain/problems';
import type { Bill, Day, Schedule, Series, SeriesTerms } from '../../domain/records';
import { answerPassed, passedOf } from '../../domain/series/passed';
import { isRunning, withProgress } from '../../domain/series/periods';
import { likenessKey } from '../../domain/series/review';
import { firstDateFrom, scheduleFrom } from '../../domain/series/schedule';
import { chainsOf, type Chain, type Link } from './chains';
import { chosen } from './choices';
import type { Draft } from './draft';
import { datesAfter, runsOf, wouldHaveSuccessor, type Run } from './runs';
import { eachInSteps, mapInSteps, stretch, type Steps } from './steps';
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
  const moved = withBalance({ ...bill, dueDate: series.anchor, period: series.anchor }, bill, today);
  return {
    series: { ...series, endCount: series.endCount === null ? null : series.endCount - 1 },
    bills: [...bills.slice(0, -1), moved],
  };
}

/** Gives a series to each of these bills that recurs. */
export function* formSeries(draft: Draft, loose: readonly Bill[]): Steps<SeriesWithBills[]> {
  const { stamp, choices, report } = draft;
  const { today } = stamp;
  const links = loose.flatMap((bill): Link[] => {
    const row = draft.rows.get(bill.id);
    return row && bill.recurrence !== 'none' ? [{ bill: bill as Link['bill'], row }] : [];
  });
  const groups = yield* stretch(
    0,
    0.3,
    mapInSteps([...groupBy(links, ({ bill }) => likenessKey(bill)).values()], chainsOf),
  );
  const runs = yield* stretch(0.3, 0.6, runsOf(groups, today));

  // Stop repeating leaves the last bill without a recurrence.
  const oneOffs = lazily(
    () => new Set(loose.flatMap((bill) => (bill.recurrence === 'none' ? bill.dueDate + bill.title : []))),
  );
  function hadEnded(chain: Chain): boolean {
    const { bill, row } = chain.last;
    const { exportDay } = row.source.sheet;
    if (!row.source.isExported) return false;
    if (exportDay ? wouldHaveSuccessor(chain, exportDay) : bill.status === 'paid') return true;
    return datesAfter(chain, 1).some((day) => oneOffs().has(day + bill.title));
  }

  const formed: SeriesWithBills[] = [];
  let owed = 0;
  function withPassed(made: SeriesWithBills, { bill, row }: Link): SeriesWithBills {
    const passed = passedOf(made.series, today);
    if (passed.count === 0) return made;
    const { key, isExported } = row.source;
    const answer = chosen(choices, 'passed', key);
    if (!answer) draft.unpassed.push({ ...passed, key, title: bill.title });
    if (answer === 'owed' && (owed += passed.count) > LIMITS.fileRows)
      throw new Refusal('rules.tooManyPeriods', { limit: LIMITS.fileRows });
    const answered = { ...made, series: answerPassed(made.series, answer ?? 'ended', today) };
    // A bill that was stored, here or where it was exported, never moves. Nor does one that the sheet calls unpaid.
    const stays = isExported || row.hasStatus || draft.ledger.bills.asLoaded(bill.id);
    return answer === 'next' && !stays ? startFromNext(answered, today) : answered;
  }

  yield* stretch(
    0.6,
    1,
    eachInSteps(runs, (run) => {
      const [start, end] = [run[0], run.at(-1)];
      if (!start || !end) return;
      const { bill: latest, row } = end.last;
      const { key } = row.source;
      const seriesId = stamp.newId();
      const placed = run
        .flatMap((chain) => chain.links)
        .map(({ bill }, index, all) =>
          Object.assign(bill, { seriesId, period: bill.dueDate, nextBillId: all[index + 1]?.bill.id ?? null }),
        );
      const ended = hadEnded(end);
      const goesOn = ended || latest.status === 'paid' ? (chosen(choices, 'goesOn', key) ?? !ended) : undefined;
      const terms = {
        ...termsOf(start.first, end.last, placed.length),
        ...(goesOn === false && { endDate: latest.dueDate, endCount: null }),
      };
      for (const begun of withProgress(
        [newSeries(seriesId, latest, scheduleOf(run, end, today), terms, stamp)],
        placed,
      )) {
        const { series: answered, bills } = withPassed({ series: begun, bills: placed }, end.last);
        const [series = begun] = answered === begun ? [] : withProgress([answered], bills);
        formed.push({ series, bills });
        report.series.push({ key, series, goesOn });
      }
    }),
  );
  return formed;
}
