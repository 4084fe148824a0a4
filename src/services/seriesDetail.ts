import { findCategory } from '../data/categories';
import { billsOfSeries, findSeries, runningTitles, type RunningTitle } from '../data/series';
import { daysBefore, LAST_DAY, type DayRange } from '../domain/calendar/days';
import { duesBetween, duesOfSeries, inDueOrder, type Due, type ExpectedDue } from '../domain/dues/dues';
import { totalDues, type DueTotal } from '../domain/dues/totals';
import type { Bill, Category, Day, Series } from '../domain/records';
import { nameKey } from '../domain/text';
import type { Ports } from './ports';

const COMING_DATES = 24;

export interface SeriesDetails {
  series: Series;
  category: Category | undefined;
  /** In period order. */
  bills: Bill[];
  coming: ExpectedDue[];
  /** This calendar year's dues, expected ones included. */
  year: DueTotal[];
  /** From any year, oldest first. */
  overdue: Due[];
}

export function loadSeries(ports: Ports, id: string, today: Day): Promise<SeriesDetails | null> {
  return ports.db.read(async (sql) => {
    const [[series], bills] = await Promise.all([findSeries(sql, [id]), billsOfSeries(sql, [id])]);
    if (!series) return null;
    const year = { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` };
    const duesIn = (range: DayRange): Due[] => duesBetween({ bills, series: [series] }, range, today);
    return {
      series,
      bills,
      category: await findCategory(sql, series.categoryId),
      coming: duesOfSeries(series, { from: series.nextPeriod, to: LAST_DAY }, today, COMING_DATES),
      year: totalDues(duesIn(year)),
      overdue: duesIn(daysBefore(today))
        .filter(({ remaining }) => remaining > 0)
        .sort(inDueOrder),
    };
  });
}

/** One running series for each title, by the title's `nameKey`. */
export async function loadRunningTitles(ports: Ports): Promise<Map<string, RunningTitle>> {
  return new Map((await ports.db.read(runningTitles)).map((series) => [nameKey(series.title), series]));
}
