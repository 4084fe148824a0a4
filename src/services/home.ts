import { firstBills, latestPaidBills, selection, sumBills } from '../data/billQueries';
import { listCategories } from '../data/categories';
import { readDeviceState } from '../data/deviceState';
import { hasBills } from '../data/household';
import { seriesTails } from '../data/series';
import { readSettings } from '../data/settings';
import { dayOf, daysBetween, monthOf } from '../domain/days';
import { OPEN_STATUSES, type BillFilter } from '../domain/filters';
import type { Bill, Category, Day, Settings } from '../domain/records';
import type { CurrencyTotal } from '../domain/statistics';
import { uncreatedBetween, type Uncreated } from '../domain/uncreated';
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
  uncreated: Uncreated;
  needsBackup: boolean;
}

export function loadHome(ports: Ports, today: Day): Promise<HomeOverview> {
  return ports.db.read(async (sql) => {
    async function section(name: SectionName, filter: BillFilter): Promise<HomeSection> {
      const chosen = selection(filter, today);
      const totals = await sumBills(sql, chosen, filter.recentlyPaid ? 'paid_amount' : 'remaining');
      const count = totals.reduce((sum, total) => sum + total.count, 0);
      const bills =
        count > 0 ? await (filter.recentlyPaid ? latestPaidBills : firstBills)(sql, chosen, ROWS_PER_SECTION) : [];
      return { name, filter, count, totals, bills };
    }

    const settings = await readSettings(sql);
    const { changedSince } = await readDeviceState(sql);
    const [nextUp = null] = await firstBills(sql, selection({ statuses: OPEN_STATUSES }, today), 1);
    return {
      today,
      settings,
      nextUp,
      categories: await listCategories(sql),
      isEmpty: !nextUp && !(await hasBills(sql)),
      leftThisMonth: await sumBills(
        sql,
        selection({ month: monthOf(today), statuses: OPEN_STATUSES }, today),
        'remaining',
      ),
      sections: [
        await section('overdue', { dueWindow: 'overdue' }),
        await section('dueSoon', { dueWindow: settings.dueSoonDays }),
        await section('partial', { partialOnly: true }),
        await section('recentlyPaid', { recentlyPaid: true }),
      ],
      uncreated: uncreatedBetween(await seriesTails(sql, today), { to: today }),
      needsBackup: changedSince !== null && daysBetween(dayOf(new Date(changedSince)), today) >= BACKUP_PROMPT_DAYS,
    };
  });
}
