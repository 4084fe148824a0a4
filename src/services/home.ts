import { firstBills, latestPaidBills, selection, sumBills } from '../data/billQueries';
import { listCategories } from '../data/categories';
import { readDeviceState } from '../data/deviceState';
import { hasBills } from '../data/household';
import { readSettings } from '../data/settings';
import { dayOf, daysBetween, monthOf } from '../domain/calendar/days';
import type { Bill, Category, Day, Settings } from '../domain/records';
import { OPEN_STATUSES, type BillFilter } from '../domain/search/filters';
import type { CurrencyTotal } from '../domain/statistics';
import type { Ports } from './ports';

const ROWS_PER_SECTION = 3;
const BACKUP_PROMPT_DAYS = 30;

export type SectionName = 'overdue' | 'dueSoon' | 'partial' | 'recentlyPaid';

export interface HomeSection {
  name: SectionName;
  /** Selects the same bills in the list. */
  filter: BillFilter;
  count: number;
  totals: CurrencyTotal[];
  bills: Bill[];
}

export interface HomeOverview {
  today: Day;
  settings: Settings;
  categories: Category[];
  isEmpty: boolean;
  leftThisMonth: CurrencyTotal[];
  nextUp: Bill | null;
  sections: HomeSection[];
  needsBackup: boolean;
}

export function loadHome(ports: Ports, today: Day): Promise<HomeOverview> {
  return ports.db.read(async (sql) => {
    async function section(name: SectionName, filter: BillFilter): Promise<HomeSection> {
      const chosen = selection(filter, today);
      const [totals, bills] = await Promise.all([
        sumBills(sql, chosen, filter.recentlyPaid ? 'paid_amount' : 'remaining'),
        (filter.recentlyPaid ? latestPaidBills : firstBills)(sql, chosen, ROWS_PER_SECTION),
      ]);
      return { name, filter, totals, bills, count: totals.reduce((sum, total) => sum + total.count, 0) };
    }

    // Asked all at once, since each answer is a trip to another thread.
    const reading = readSettings(sql);
    const [settings, { changedSince }, categories, any, [nextUp = null], leftThisMonth, ...sections] =
      await Promise.all([
        reading,
        readDeviceState(sql),
        listCategories(sql),
        hasBills(sql),
        firstBills(sql, selection({ statuses: OPEN_STATUSES }, today), 1),
        sumBills(sql, selection({ month: monthOf(today), statuses: OPEN_STATUSES }, today), 'remaining'),
        section('overdue', { dueWindow: 'overdue' }),
        reading.then(({ dueSoonDays }) => section('dueSoon', { dueWindow: dueSoonDays })),
        section('partial', { partialOnly: true }),
        section('recentlyPaid', { recentlyPaid: true }),
      ]);
    return {
      today,
      settings,
      categories,
      nextUp,
      leftThisMonth,
      sections,
      isEmpty: !any,
      needsBackup: changedSince !== null && daysBetween(dayOf(new Date(changedSince)), today) >= BACKUP_PROMPT_DAYS,
    };
  });
}
