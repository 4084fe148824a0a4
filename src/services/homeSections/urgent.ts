import { IS_OPEN, openBillsDueFrom } from '../../data/bills';
import type { Sql } from '../../data/database';
import { dueReader } from '../../data/dues';
import { oldestArrears } from '../../data/home';
import { billsInInstalments } from '../../data/listQueries';
import { term } from '../../data/selection';
import { addDays, daysBefore, FIRST_DAY, laterOf, type DayRange } from '../../domain/calendar/days';
import { sumOf } from '../../domain/collections';
import { duesNow, duesOfBill, seriesIdOf, type Due } from '../../domain/dues/dues';
import type { DueTotal } from '../../domain/dues/totals';
import { horizonOf, outlookOf, totalsUntil, type Outlook } from '../../domain/paydays/outlook';
import type { Bill, Day, Payday } from '../../domain/records';
import type { RowContext } from '../rowContext';
import { bySeries, Places } from './places';
import type { HomeSection } from './section';

const URGENT_ROWS = 6;
/** Rows are chosen from this many dues, which leaves room for those that share one. */
const DUES_READ = 40;

export interface Urgent {
  outlook: Outlook;
  nextUp: Bill | null;
  sections: HomeSection[];
}

function openDuesIn(bill: Bill, { from, to }: DayRange, today: Day): number {
  return duesOfBill(bill, today).filter(({ day, remaining }) => remaining > 0 && day >= from && day <= to).length;
}

/** The headline, Next up, Overdue and what is due soon. */
export async function readUrgent(
  sql: Sql,
  { today, settings }: RowContext,
  paydays: Payday[],
  places: Places,
): Promise<Urgent> {
  const horizon = horizonOf(paydays, today);
  const late = { ...daysBefore(today), openOnly: true };
  const soon = { from: today, to: addDays(today, settings.dueSoonDays), openOnly: true };
  const coming = { ...soon, to: [horizon.until, horizon.chartUntil].reduce(laterOf, soon.to) };
  const reader = dueReader(sql, { ...coming, from: FIRST_DAY }, today);
  const [lateTotals, comingByDay, lateDues, soonDues, plans, oldest, [firstOpen]] = await Promise.all([
    reader.totals(late),
    reader.totals(coming, 'day'),
    reader.list(late, DUES_READ),
    reader.list(soon, DUES_READ),
    billsInInstalments(sql, term(IS_OPEN)),
    oldestArrears(sql, today, URGENT_ROWS + 1),
    openBillsDueFrom(sql, FIRST_DAY, 1),
  ]);

  function figures(range: DayRange, totals: DueTotal[]): Omit<HomeSection, 'name' | 'filter' | 'rows'> {
    const dueCount = sumOf(totals, ({ count }) => count);
    return {
      dueCount,
      count: dueCount - sumOf(plans, (bill) => Math.max(openDuesIn(bill, range, today) - 1, 0)),
      totals: totals.map(({ currency, remaining }) => ({ currency, amount: remaining })),
      shownAbove: places.count((bill) => openDuesIn(bill, range, today) > 0),
    };
  }

  /** A series' overdue bills share a row, which holds them all and crowds no other out, however many they are. */
  async function overdueGroups(): Promise<Due[][]> {
    const firstGroups = (dues: Due[]): Due[][] => bySeries(places.free(dues)).slice(0, URGENT_ROWS);
    if (lateDues.length < DUES_READ) return firstGroups(lateDues);
    return Promise.all(
      firstGroups([...lateDues, ...oldest.flatMap((bill) => duesNow(bill, today))]).map((dues) => {
        const seriesId = dues[0] && seriesIdOf(dues[0]);
        return seriesId ? reader.list({ ...late, seriesId, currency: dues[0]?.source.currency }) : dues;
      }),
    );
  }

  // What autopay will take needs nothing done, so an urgent bill that is paid by hand goes before it.
  const byHand = [...lateDues, ...soonDues].flatMap((due) => (due.isExpected || due.byAutopay ? [] : due.source));
  const [nextUp = null] = places.takeBills(byHand.concat(firstOpen ?? []), 1);
  const sections: HomeSection[] = [
    {
      name: 'overdue',
      filter: { dueWindow: 'overdue' },
      ...figures(late, lateTotals),
      rows: (await overdueGroups()).map((dues) => places.takeRow(dues)),
    },
    {
      name: 'dueSoon',
      filter: { dueWindow: settings.dueSoonDays },
      ...figures(soon, totalsUntil(comingByDay, soon.to)),
      rows: places
        .free(soonDues)
        .slice(0, URGENT_ROWS)
        .map((due) => places.takeRow([due])),
    },
  ];
  return { nextUp, sections, outlook: outlookOf(horizon, lateTotals, comingByDay, settings.currency) };
}
