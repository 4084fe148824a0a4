import { NOTHING_PAID, withBalance } from '../bill/balance';
import { addDays, dayNumber, LAST_DAY } from '../calendar/days';
import { addUnder, compareText, groupBy, sumOf } from '../collections';
import { billForPeriod } from '../newRecords';
import type { Bill, BillFields, Day, Series, Stamp } from '../records';
import { fold } from '../text';
import { answerPassed, passedOf, type Passed, type PassedAnswer } from './passed';
import { byPeriod, expectedPeriods, periodOf, withLinks, withProgress } from './periods';
import { daysPerPeriod } from './repeat';
import { daysUntil } from './schedule';

/** Equal for bills that look like periods of one series. It only ever leads to a suggestion. */
export function likenessKey(bill: Pick<BillFields, 'title' | 'company' | 'currency' | 'recurrence'>): string {
  return `${fold(bill.title)}\u001f${fold(bill.company ?? '')}\u001f${bill.currency}\u001f${bill.recurrence}`;
}

export interface ReviewMember {
  series: Series;
  /** The period of its first bill. */
  start: Day;
}

/** Series that may be one, or a single series with periods that have passed. */
export interface ReviewItem {
  /** That of its first series. */
  id: string;
  /** In date order. More than one means that joining is offered. */
  members: ReviewMember[];
  /** Their amounts agree, or their dates do exactly. */
  suggestJoin: boolean;
  passedIfJoined: Passed;
  passedIfApart: Passed;
}

export interface ReviewAnswer {
  join: boolean;
  passed: PassedAnswer;
}

/** How many periods may lie between two series that are offered as one. */
const WIDEST_GAP = 12;

/** How far from a scheduled date a bill may be due and still look like that period. */
function leewayDays({ recurrence }: Series): number {
  return Math.min(10, Math.floor(daysPerPeriod(recurrence) / 3));
}

/** Each series goes behind the look-alike that it would continue, preferring an equal amount and then the nearest day. */
function runsOf(alike: ReviewMember[]): ReviewMember[][] {
  if (alike.length === 1) return [alike];
  const runs: ReviewMember[][] = [];
  // By the days on which a run could go on, so that 10,000 series of one title are not compared in pairs.
  const waiting = new Map<string, { run: ReviewMember[]; length: number }[]>();

  function runAwaiting({ series, start }: ReviewMember): ReviewMember[] | undefined {
    const day = dayNumber(start);
    const steps = 2 * leewayDays(series);
    for (const amount of [series.amount, 'any']) {
      for (let step = 0; step <= steps; step += 1) {
        const queue = waiting.get(`${amount} ${day + (step % 2 ? (step + 1) / 2 : -step / 2)}`) ?? [];
        for (let entry = queue.pop(); entry; entry = queue.pop())
          if (entry.run.length === entry.length) return entry.run;
      }
    }
    return undefined;
  }

  const horizon = addDays(alike.sort((a, b) => compareText(a.start, b.start)).at(-1)?.start ?? LAST_DAY, 10);
  for (const member of alike) {
    const run = runAwaiting(member) ?? [];
    if (run.push(member) === 1) runs.push(run);
    for (const period of daysUntil(expectedPeriods(member.series), horizon, WIDEST_GAP)) {
      for (const amount of [member.series.amount, 'any']) {
        addUnder(waiting, `${amount} ${dayNumber(period)}`, { run, length: run.length });
      }
    }
  }
  return runs;
}

/** The periods that lie between one member's bills and the next one's. */
function gapsIn(members: readonly ReviewMember[]): { series: Series; period: Day }[] {
  return members.flatMap(({ series }, index) => {
    const next = members[index + 1];
    const periods = next ? daysUntil(expectedPeriods(series), addDays(next.start, -leewayDays(series) - 1)) : [];
    return periods.map((period) => ({ series, period }));
  });
}

function continuesExactly({ series, start }: ReviewMember, before: ReviewMember | undefined): boolean {
  return (
    !before || before.series.amount === series.amount || expectedPeriods(before.series, start).next().value === start
  );
}

function itemOf(members: ReviewMember[], today: Day): ReviewItem[] {
  const apart = members.map(({ series }) => passedOf(series, today));
  const [first] = members;
  if (!first || (members.length === 1 && apart[0]?.count === 0)) return [];
  const { id, currency } = first.series;
  const gaps = gapsIn(members)
    .filter(({ period }) => period < today)
    .map(({ series }) => ({ count: 1, total: series }));
  const together = (all: Passed[]): Passed => ({
    count: sumOf(all, ({ count }) => count),
    total: { currency, amount: sumOf(all, ({ total }) => total.amount) },
  });
  const suggestJoin = members.every((member, index) => continuesExactly(member, members[index - 1]));
  return [
    {
      id,
      members,
      suggestJoin,
      passedIfJoined: together([...gaps, ...apart.slice(-1)]),
      passedIfApart: together(apart),
    },
  ];
}

/** What must be asked before these series make any bill. */
export function reviewOf(
  series: readonly Series[],
  bills: readonly Pick<Bill, 'seriesId' | 'period' | 'dueDate'>[],
  today: Day,
): ReviewItem[] {
  const bySeries = groupBy(bills, ({ seriesId }) => seriesId);
  const members = series.map((each) => {
    const [first] = (bySeries.get(each.id) ?? []).sort(byPeriod);
    return { series: each, start: first ? periodOf(first) : each.anchor };
  });
  return [...groupBy(members, (member) => likenessKey(member.series)).values()]
    .flatMap(runsOf)
    .flatMap((run) => itemOf(run, today));
}

/** The series and all their bills once the items are answered. Catch-up then makes what is still owed. */
export function applyReview(
  stored: { series: readonly Series[]; bills: readonly Bill[] },
  answered: readonly (ReviewItem & ReviewAnswer)[],
  stamp: Stamp,
): { series: Series[]; bills: Bill[] } {
  const series = new Map(stored.series.map((each) => [each.id, each]));
  const joinedTo = new Map<string | null, string>();
  const bills = [...stored.bills];

  for (const { members, join, passed } of answered) {
    const last = members.at(-1)?.series;
    for (const { series: member } of members) {
      if (join && last && member !== last) {
        series.delete(member.id);
        joinedTo.set(member.id, last.id);
      } else if (passedOf(member, stamp.today).count > 0) {
        series.set(member.id, answerPassed(member, passed, stamp.today));
      }
    }
    for (const gap of join ? gapsIn(members) : []) {
      if (passed !== 'owed' && gap.period < stamp.today) continue;
      bills.push(withBalance(billForPeriod(gap.series, gap.period, stamp), NOTHING_PAID, stamp.today));
    }
  }

  const placed = withLinks(
    bills.map((bill) => {
      const seriesId = joinedTo.get(bill.seriesId);
      return seriesId ? { ...bill, seriesId } : bill;
    }),
  );
  return {
    series: withProgress(
      [...series.values()].map((each) => ({ ...each, unreviewed: false })),
      placed,
    ),
    bills: placed,
  };
}
