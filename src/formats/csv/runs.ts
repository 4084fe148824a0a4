import { addDays, LAST_DAY } from '../../domain/calendar/days';
import type { Bill, Day } from '../../domain/records';
import { LEAD_DAYS } from '../../domain/series/periods';
import { daysPerPeriod } from '../../domain/series/repeat';
import { datesFrom, daysUntil } from '../../domain/series/schedule';
import { Waiting, type Chain } from './chains';
import { byDayInSteps, eachInSteps, mapInSteps, stretch, type Steps } from './steps';

/** Chains that follow each other as one series, across skipped periods and moved dates. */
export type Run = Chain[];

/** A chain waits under this key, after that day, for one that continues it. */
interface Offer {
  chain: Chain;
  key: string;
  after: Day;
}

/** How many periods may be missing between two chains on one schedule. */
const WIDEST_GAP = 12;

/** Ways for a chain's first bill to continue another's last, the surest first. Both must give the same key. */
const WAYS = {
  sameAmountOnSchedule: (bill, group, day) => `${day} ${group} ${bill.amount}`,
  onSchedule: (_, group, day) => `${day} ${group}`,
  // An export holds no series, so one that was edited along the way shows only by what stayed the same.
  sameTitle: (bill, _, day) => `${day} title ${bill.title}`,
  sameButTitle: (bill, _, day) => `${day} rest ${bill.amount} ${bill.categoryId} ${bill.company}`,
  sameAmountAnyDay: (bill, group) => `any ${group} ${bill.amount}`,
  anyDay: (_, group) => `any ${group}`,
} satisfies Record<string, (bill: Bill, group: number, day: Day) => string>;

export function datesAfter({ schedules, last }: Chain, most = 1, until = LAST_DAY): Day[] {
  const from = addDays(last.bill.dueDate, 1);
  return schedules.flatMap((schedule) => daysUntil(datesFrom(schedule, from), until, most));
}

/** True for an exported chain whose next bill the app would have made, had it been all of a running series. */
export function lacksSuccessor(chain: Chain, today: Day): boolean {
  const { isExported, sheet } = chain.last.row.source;
  if (!isExported) return false;
  const madeUntil = addDays(sheet.exportDay ?? today, LEAD_DAYS);
  return chain.last.bill.status === 'paid' || datesAfter(chain).every((next) => next <= madeUntil);
}

function offersOf(chain: Chain, startDays: ReadonlyMap<Day, unknown>, today: Day): Offer[] {
  const { bill, row } = chain.last;
  const offers: Offer[] = [];
  function offer(ways: (keyof typeof WAYS)[], days: Day[], after = bill.dueDate): void {
    for (const way of ways)
      for (const day of days) offers.push({ chain, after, key: WAYS[way](bill, chain.group.id, day) });
  }
  const starting = (days: Day[]): Day[] => days.filter((day) => startDays.has(day));

  const isCutShort = lacksSuccessor(chain, today);
  if (isCutShort) offer(['sameTitle', 'sameButTitle'], starting(datesAfter(chain)));
  if (chain.group.lastStart <= bill.dueDate) return offers;
  offer(['sameAmountOnSchedule', 'onSchedule'], starting(datesAfter(chain, WIDEST_GAP, chain.group.lastStart)));
  if (isCutShort || bill.status === 'paid') offer(['sameAmountAnyDay'], [bill.dueDate]);
  // Two different amounts within one period are two bills, such as the insurance of a car and of a house.
  const wait = row.source.isExported ? 0 : Math.floor((2 * daysPerPeriod(bill.recurrence)) / 3);
  if (bill.status === 'paid') offer(['anyDay'], [bill.dueDate], addDays(bill.dueDate, wait));
  return offers;
}

export function* runsOf(chains: readonly Chain[], today: Day): Steps<Run[]> {
  const starts = new Map(
    yield* stretch(
      0,
      0.1,
      byDayInSteps(chains, ({ first }) => first.bill.dueDate),
    ),
  );
  const offers: Offer[] = [];
  const collect = (chain: Chain): number => offers.push(...offersOf(chain, starts, today));
  yield* stretch(0.1, 0.6, eachInSteps(chains, collect));
  const comingOffers = (yield* stretch(
    0.6,
    0.7,
    byDayInSteps(offers, ({ after }) => after),
  )).reverse();

  const runs: Run[] = [];
  const runOf = new Map<Chain, Run>();
  const waiting = new Waiting<Chain>();
  function runAwaiting(key: string, day: Day): Run | undefined {
    // A run may return to an earlier schedule after a moved date, but only its very end goes on at any day.
    const earlier = waiting.take(key, (other) => {
      const end = runOf.get(other)?.at(-1) ?? other;
      return end.last.bill.dueDate < day && (end === other || !key.startsWith('any'));
    });
    return earlier && runOf.get(earlier);
  }
  function join(run: Run, chain: Chain): void {
    if (run.push(chain) === 1) runs.push(run);
    runOf.set(chain, run);
  }

  function* takeDay([day, starting]: [Day, Chain[]]): Steps<void> {
    while ((comingOffers.at(-1)?.[0] ?? day) < day)
      comingOffers.pop()?.[1].forEach(({ key, chain }) => waiting.add(key, chain));
    // The last round starts a run for each chain that continues none.
    yield* mapInSteps([...(offers.length > 0 ? Object.values(WAYS) : []), null], (way) =>
      eachInSteps(starting, (chain) => {
        const run = runOf.has(chain)
          ? undefined
          : way
            ? runAwaiting(way(chain.first.bill, chain.group.id, day), day)
            : [];
        if (run) join(run, chain);
      }),
    );
  }
  yield* stretch(0.7, 1, mapInSteps([...starts], takeDay));
  return runs;
}
