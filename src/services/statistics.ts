import { dueReader } from '../data/dues';
import { hasBills } from '../data/household';
import { priceSamples } from '../data/priceSamples';
import { readSettings } from '../data/settings';
import { monthOf, monthSpan } from '../domain/calendar/days';
import { groupBy } from '../domain/collections';
import type { DueTotal } from '../domain/dues/totals';
import type { Day, Month } from '../domain/records';
import { yearBefore } from '../domain/search/paymentFilter';
import {
  overdueDues,
  statisticsByCurrency,
  upcomingDues,
  type CurrencyStatistics,
} from '../domain/statistics/byCurrency';
import { chartedMonths, covering, monthsOfYear, neighboursOf, spansOf } from '../domain/statistics/months';
import { priceRises, type PriceRise } from '../domain/statistics/priceRises';
import type { Ports } from './ports';

export interface Statistics {
  month: Month;
  isEmpty: boolean;
  currencies: CurrencyStatistics[];
}

const summed = new WeakMap<Ports, { version: number; today: Day; months: Map<Month, DueTotal[]> }>();

/** The months that were added up since the last change, so that a step to the next one reads little more than it. */
function monthsSummed(ports: Ports, today: Day): Map<Month, DueTotal[]> {
  const { version } = ports.changes;
  const known = summed.get(ports);
  if (known?.version === version && known.today === today) return known.months;
  const months = new Map<Month, DueTotal[]>();
  summed.set(ports, { version, today, months });
  return months;
}

export function loadStatistics(ports: Ports, month: Month, today: Day): Promise<Statistics> {
  const charted = chartedMonths(month, monthOf(today));
  const needed = [...new Set([...charted, ...monthsOfYear(month), ...neighboursOf(month)])].sort();
  const soon = upcomingDues(today);

  return ports.db.read(async (sql) => {
    const known = monthsSummed(ports, today);
    const missing = needed.filter((each) => !known.has(each));
    const spans = spansOf(missing);
    const dues = dueReader(sql, [...spans, soon].reduce(covering, monthSpan(month)), today);
    const [overdue, upcoming, byCategory, any, settings, ...found] = await Promise.all([
      dues.totals(overdueDues(today)),
      dues.totals(soon),
      dues.totals(monthSpan(month), 'category'),
      hasBills(sql),
      readSettings(sql),
      ...spans.map((span) => dues.totals(span, 'month')),
    ]);
    const foundByMonth = groupBy(found.flat(), ({ key }) => key);
    for (const each of missing) known.set(each, foundByMonth.get(each) ?? []);

    const byMonth = needed.flatMap((each) => known.get(each) ?? []);
    const sums = { overdue, upcoming, byCategory, byMonth };
    return {
      month,
      isEmpty: !any,
      currencies: statisticsByCurrency(sums, { month, charted, home: settings.currency }),
    };
  });
}

export async function loadPriceRises(ports: Ports, today: Day): Promise<PriceRise[]> {
  return priceRises(await ports.db.read((sql) => priceSamples(sql, yearBefore(today))));
}
