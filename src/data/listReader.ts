import type { DayRange } from '../domain/calendar/days';
import { duesOfSeries, type BillDue } from '../domain/dues/dues';
import { mergeTotals, totalDues, type DueTotal } from '../domain/dues/totals';
import type { Day } from '../domain/records';
import { filterRange, hasEnd, isOpenOnly, overlapOf, type BillFilter, type SearchTerm } from '../domain/search/filters';
import { listBill, type ListedBill, type ListView } from '../domain/search/listing';
import { billTerms, dueWithin, IS_PAID_IN_ORDER, templateTerms } from './billQueries';
import { HAS_PLAN, IS_OPEN } from './bills';
import type { Sql } from './database';
import { sumPlainBills, type DueQuery } from './dues';
import { billsInInstalments, seriesExpectedBy, seriesWithBills } from './listQueries';
import { searchBills } from './search';
import { allOf, term, type Selection } from './selection';

export interface ListScope {
  view: ListView;
  filter: BillFilter;
  sought: readonly SearchTerm[];
}

export interface ListReader {
  /** The bills, whatever their days. */
  chosen: Selection;
  range: DueQuery;
  /** The bills in instalments. Their rows' days are in no index, so they are placed apart from the rest. */
  plans: ListedBill[];
  /** How many rows a search finds. Undefined without one. */
  found: number | undefined;
  /** By month: the dues of stored bills on those days. */
  stored(days: DayRange, openOnly?: boolean): Promise<DueTotal[]>;
  /** By month: the periods that have no bill yet. `spans` are in order. */
  expected(spans: readonly DayRange[]): Promise<DueTotal[]>;
}

/** An expected period has no payment. A search without a date filter asks for bills only. */
function expectsPeriods({ view, filter, sought }: ListScope, range: DayRange): boolean {
  return view !== 'paid' && !filter.partialOnly && !filter.recentlyPaid && (sought.length === 0 || hasEnd(range));
}

/** Adds up the dues that a view, its filters and its search select. */
export async function listReader(sql: Sql, scope: ListScope, today: Day): Promise<ListReader> {
  const { view, filter, sought } = scope;
  const { seriesId, statuses = [] } = filter;
  const range = { ...filterRange(filter, today), openOnly: view === 'open' || isOpenOnly(filter) };
  const inView = allOf(
    view === 'open' && term(IS_OPEN),
    view === 'paid' && term(IS_PAID_IN_ORDER),
    billTerms(filter, today),
  );
  const plainInRange = allOf(dueWithin(range), term(`NOT ${HAS_PLAN}`));
  const found = sought.length > 0 ? await searchBills(sql, sought, inView, plainInRange) : undefined;
  const chosen = allOf(inView, found?.bills);
  const plans = (await billsInInstalments(sql, chosen)).flatMap((bill) => listBill(bill, range, today) ?? []);

  return {
    chosen,
    range,
    plans,
    found: found && found.count + plans.length,
    async stored(days, openOnly = range.openOnly) {
      const { from, to } = overlapOf(days, range);
      const counts = ({ day, remaining }: BillDue): boolean => day >= from && day <= to && (!openOnly || remaining > 0);
      const plain = await sumPlainBills(sql, { from, to, openOnly }, 'month', today, chosen);
      return mergeTotals([
        ...plain,
        ...totalDues(
          plans.flatMap(({ dues }) => dues.filter(counts)),
          'month',
        ),
      ]);
    },
    async expected(spans) {
      const last = spans.at(-1);
      if (!last || !expectsPeriods(scope, range)) return [];
      const wanted = allOf(
        templateTerms(filter),
        seriesId !== undefined && term('id = ?', seriesId),
        sought.length > 0 && seriesWithBills(billTerms({}, today, sought)),
      );
      const dues = (await seriesExpectedBy(sql, wanted, last.to))
        .flatMap((series) => spans.flatMap((span) => duesOfSeries(series, overlapOf(span, range), today)))
        .filter(({ day }) => statuses.length === 0 || statuses.includes(day < today ? 'overdue' : 'unpaid'));
      return totalDues(dues, 'month');
    },
  };
}
