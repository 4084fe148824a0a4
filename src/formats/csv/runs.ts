import { addDays, LAST_DAY } from '../../domain/calendar/days';
import { compareText } from '../../domain/collections';
import type { Day } from '../../domain/records';
import { LEAD_DAYS } from '../../domain/series/periods';
import { likenessKey } from '../../domain/series/review';
import { datesFrom, daysUntil } from '../../domain/series/schedule';
import { daysPerPeriod, inDateGroups, Waiting, type Chain, type Link } from './chains';
import { eachInSteps, stretch, type Steps } from './steps';

/** Chains that follow each other as one series, across skipped periods and moved dates. */
export type Run = Chain[];

/** How many periods may be missing between two chains on one schedule. */
const WIDEST_GAP = 12;

/** Ways for a chain to continue an earlier one, the surest first. Both must give the same key. */
const WAYS = {
  sameAmountOnSchedule: ({ bill }: Link, day: Day) => `${day} ${bill.amount} ${likenessKey(bill)}`,
  onSchedule: ({ bill }: Link, day: Day) => `${day} any ${likenessKey(bill)}`,
  // An export holds no series, so one that was edited along the way shows only by what stayed the same.
  sameTitle: ({ bill }: Link, day: Day) => `${day} title ${bill.title}`,
  sameButTitle: ({ bill }: Link, day: Day) => `${day} rest ${bill.amount} ${bill.categoryId} ${bill.company}`,
  sameAmountAfterPaid: ({ bill }: Link) => `paid ${bill.amount} ${likenessKey(bill)}`,
  afterPaid: ({ bill }: Link) => `paid any ${likenessKey(bill)}`,
};

export function datesAfter({ schedules, last }: Chain, most: number): Day[] {
  const from = addDays(last.bill.dueDate, 1);
  return [...new Set(schedules.flatMap((schedule) => daysUntil(datesFrom(schedule, from), LAST_DAY, most)))];
}

/** True if the app would have made the next bill by that day, were this the latest of a running series. */
export function wouldHaveSuccessor(chain: Chain, day: Day): boolean {
  return chain.last.bill.status === 'paid' || datesAfter(chain, 1).every((next) => next <= addDays(day, LEAD_DAYS));
}

/** The keys under which a chain waits to be continued, each from some day on. */
function offersOf(chain: Chain, hasLookalikes: boolean, today: Day): { from: Day; key: string; chain: Chain }[] {
  const { last } = chain;
  const { dueDate, status, recurrence } = last.bill;
  const { isExported, sheet } = last.row.source;
  const keys = hasLookalikes
    ? datesAfter(chain, WIDEST_GAP).flatMap((day) => [WAYS.sameAmountOnSchedule(last, day), WAYS.onSchedule(last, day)])
    : [];
  if (isExported && wouldHaveSuccessor(chain, sheet.exportDay ?? today)) {
    keys.push(...datesAfter(chain, 1).flatMap((day) => [WAYS.sameTitle(last, day), WAYS.sameButTitle(last, day)]));
  }
  const offers = keys.map((key) => ({ from: dueDate, key, chain }));
  if (!hasLookalikes || status !== 'paid') return offers;
  // Two different amounts within one period are two bills, such as the insurance of a car and of a house.
  const nextPeriod = isExported ? dueDate : addDays(dueDate, Math.floor((2 * daysPerPeriod(recurrence)) / 3));
  return [
    ...offers,
    { from: dueDate, key: WAYS.sameAmountAfterPaid(last), chain },
    { from: nextPeriod, key: WAYS.afterPaid(last), chain },
  ];
}

/** Takes the chains of each group of look-alike bills. */
export function* runsOf(groups: readonly Chain[][], today: Day): Steps<Run[]> {
  const offers: ReturnType<typeof offersOf> = [];
  const chains = groups.flatMap((group) => group.map((chain) => ({ chain, hasLookalikes: group.length > 1 })));
  const wanted = new Set<string>();
  yield* stretch(
    0,
    0.2,
    eachInSteps(chains, ({ chain: { first }, hasLookalikes }) => {
      if (hasLookalikes || first.row.source.isExported)
        for (const way of Object.values(WAYS)) wanted.add(way(first, first.bill.dueDate));
    }),
  );
  yield* stretch(
    0.2,
    0.8,
    eachInSteps(chains, ({ chain, hasLookalikes }) => {
      offers.push(...offersOf(chain, hasLookalikes, today).filter(({ key }) => wanted.has(key)));
    }),
  );
  offers.sort((a, b) => compareText(b.from, a.from));

  const runs = new Map<Chain, Run>();
  const waiting = new Waiting<Chain>();
  function joins(chain: Chain, key: string, day: Day): boolean {
    // A run may return to an earlier schedule after one moved date, but only its very end counts as ending paid.
    const earlier = waiting.take(key, (other) => {
      const end = runs.get(other)?.at(-1) ?? other;
      return end.last.bill.dueDate < day && (end === other || !key.startsWith('paid'));
    });
    const run = earlier && runs.get(earlier);
    if (!run) return false;
    run.push(chain);
    runs.set(chain, run);
    return true;
  }

  yield* stretch(
    0.8,
    1,
    eachInSteps(
      inDateGroups(groups.flat(), ({ first }) => first.bill.dueDate),
      ([day, starting]) => {
        for (let offer = offers.at(-1); offer && offer.from < day; offer = offers.at(-1)) {
          waiting.add(offer.key, offer.chain);
          offers.pop();
        }
        let left = starting;
        for (const way of wanted.size > 0 ? Object.values(WAYS) : [])
          left = left.filter((chain) => !joins(chain, way(chain.first, day), day));
        for (const chain of left) runs.set(chain, [chain]);
      },
    ),
  );
  return [...new Set(runs.values())];
}
