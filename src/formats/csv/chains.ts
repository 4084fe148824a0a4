import { addDays, dayInMonth, dayOfMonth, FIRST_DAY, monthOf } from '../../domain/calendar/days';
import { addUnder } from '../../domain/collections';
import type { Bill, Day, Repeat, Schedule } from '../../domain/records';
import { firstDateFrom } from '../../domain/series/schedule';
import type { BillRow } from './billRows';
import { byDayInSteps, eachInSteps, mapInSteps, stretch, type Steps } from './steps';

/** A recurring bill that is in no series yet. */
export interface Link {
  bill: Bill & { recurrence: Repeat };
  row: BillRow;
}

/** Bills in due order that will be one series. */
export interface Chain {
  /** Shared by the chains of look-alike bills. */
  group: { id: number; lastStart: Day };
  links: Link[];
  first: Link;
  last: Link;
  /** The schedules that its dates follow. There are several while it is open whether 30 April means the 30th or the 31st. */
  schedules: Schedule[];
}

function chainFrom(link: Link, group: Chain['group']): Chain {
  const { dueDate: anchor, recurrence } = link.bill;
  const day = link.row.monthDay ?? dayOfMonth(anchor);
  const monthDays = [
    day,
    ...[29, 30, 31].filter((later) => day >= 28 && later > day && dayInMonth(monthOf(anchor), later) === anchor),
  ];
  return {
    group,
    links: [link],
    first: link,
    last: link,
    schedules: monthDays.map((monthDay) => ({ recurrence, anchor, monthDay })),
  };
}

/** Things that wait under keys. Each is looked at once under a key, so that no two chains are ever compared in pairs. */
export class Waiting<T> {
  private readonly queues = new Map<string, T[]>();

  add(key: string, item: T): void {
    addUnder(this.queues, key, item);
  }

  take(key: string, isStillWaiting: (item: T) => boolean): T | undefined {
    const queue = this.queues.get(key) ?? [];
    for (let item = queue.pop(); item; item = queue.pop()) if (isStillWaiting(item)) return item;
    return undefined;
  }
}

/** Puts each of these look-alike bills behind the one whose next scheduled date it has, preferring an equal amount. */
export function* chainsOf(alike: readonly Link[], id: number): Steps<Chain[]> {
  const group = { id, lastStart: FIRST_DAY };
  if (alike.length === 1) return alike.map((link) => chainFrom(link, group));
  const chains: Chain[] = [];
  const waiting = new Waiting<{ chain: Chain; after: Link; nextDays: Day[] }>();

  function extend(link: Link, key: string): Chain | undefined {
    const found = waiting.take(key, ({ chain, after }) => chain.last === after);
    if (!found) return undefined;
    const { chain, nextDays } = found;
    chain.schedules = chain.schedules.filter((_, index) => nextDays[index] === link.bill.dueDate);
    chain.links.push(link);
    chain.last = link;
    return wait(chain);
  }

  function wait(chain: Chain): Chain {
    const { dueDate, amount } = chain.last.bill;
    const nextDays = chain.schedules.map((schedule) => firstDateFrom(schedule, addDays(dueDate, 1)));
    const entry = { chain, after: chain.last, nextDays };
    for (const day of nextDays) for (const key of [`${day} ${amount}`, day]) waiting.add(key, entry);
    return chain;
  }

  function* takeDay([day, links]: [Day, Link[]]): Steps<void> {
    const unequal: Link[] = [];
    yield* stretch(
      0,
      0.5,
      eachInSteps(links, (link) => extend(link, `${day} ${link.bill.amount}`) ?? unequal.push(link)),
    );
    yield* stretch(
      0.5,
      1,
      eachInSteps(unequal, (link) => extend(link, day) ?? chains.push(wait(chainFrom(link, group)))),
    );
  }

  const days = yield* stretch(
    0,
    0.1,
    byDayInSteps(alike, ({ bill }) => bill.dueDate),
  );
  yield* stretch(0.1, 1, mapInSteps(days, takeDay));
  group.lastStart = chains.at(-1)?.first.bill.dueDate ?? FIRST_DAY;
  return chains;
}
