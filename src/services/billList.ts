import { billsMatching, dueWithin } from '../data/billQueries';
import { findBills } from '../data/bills';
import type { Sql } from '../data/database';
import { hasBills } from '../data/household';
import { billCursor, plainBillPage, seriesCursor, seriesPage, seriesWithBills, type Cursor } from '../data/listQueries';
import { listReader, type ListReader, type ListScope } from '../data/listReader';
import { allOf } from '../data/selection';
import { findSeries } from '../data/series';
import { FIRST_DAY, LAST_DAY, monthOf, monthSpan } from '../domain/calendar/days';
import { compareText } from '../domain/collections';
import { inDueOrder, type BillDue } from '../domain/dues/dues';
import { mergeTotals, totalDues, type DueTotal } from '../domain/dues/totals';
import type { Bill, Day, Series } from '../domain/records';
import { hasEnd, type BillFilter } from '../domain/search/filters';
import { listBill, type ListedRow, type ListView } from '../domain/search/listing';
import {
  addsUpList,
  isNarrowed,
  summariseBills,
  summariseHistory,
  summariseSeries,
  type ListSummary,
} from './listSummary';
import type { Ports } from './ports';
import { respell } from './respell';

export interface ListRequest {
  view: ListView;
  filter: BillFilter;
  words: string[];
  /** Takes near spellings of the words too. */
  forgiving: boolean;
}

export interface ListPage {
  /** One for each bill. */
  rows: ListedRow[];
  series: Series[];
  /** The whole totals of the months that the rows are in. With a date filter, the first page has every month's. */
  months: DueTotal[];
  /** The part of those totals that is instalments without a row in their month. */
  otherParts: DueTotal[];
  /** On the first page only. */
  summary?: ListSummary;
  next: Cursor | null;
}

/** The first page is about a screenful, since every keystroke loads one. */
const PAGE_ROWS = { first: 20, later: 80 };

async function readRows(
  sql: Sql,
  reader: ListReader,
  newestFirst: boolean,
  after: Cursor | null,
  limit: number,
  today: Day,
): Promise<Pick<ListPage, 'rows' | 'next'>> {
  const plain = await plainBillPage(sql, allOf(dueWithin(reader.range), reader.chosen), after, limit, newestFirst);
  const last = plain[limit - 1];
  const next = last ? billCursor(last) : null;
  const isPast = (day: Day, [edge]: Cursor): boolean => (newestFirst ? day < edge : day > edge);
  const plans = reader.plans
    .map(({ row }) => row)
    .filter(({ day }) => (!after || isPast(day, after)) && !(next && isPast(day, next)));
  const rows = [...plain.flatMap((bill) => listBill(bill, reader.range, today)?.row ?? []), ...plans].sort(inDueOrder);
  return { rows: newestFirst ? rows.reverse() : rows, next };
}

async function readBills(
  sql: Sql,
  scope: ListScope,
  after: Cursor | null,
  limit: number,
  today: Day,
): Promise<ListPage> {
  const reader = await listReader(sql, scope, today);
  const { rows, next } = await readRows(sql, reader, scope.view === 'paid', after, limit, today);
  const inRows = [...new Set(rows.map(({ day }) => monthOf(day)))];
  const spans = inRows.sort().map(monthSpan);
  const ofRows = { from: spans[0]?.from ?? LAST_DAY, to: spans.at(-1)?.to ?? FIRST_DAY };
  // Where the headline or a date filter needs every month's sum, the first page takes its own from those.
  const addsAll = after === null && (addsUpList(scope) || hasEnd(reader.range));
  const [stored, expected] = await Promise.all([
    reader.stored(addsAll ? reader.range : ofRows),
    // Expected periods never end, so without a date filter they add no month of their own.
    reader.expected(hasEnd(reader.range) ? [reader.range] : spans),
  ]);
  const isShown = ({ key }: DueTotal): boolean => (addsAll && hasEnd(reader.range)) || inRows.includes(key);
  const page = {
    rows,
    next,
    series: [],
    months: mergeTotals([...stored, ...expected]).filter(isShown),
    otherParts: totalDues(
      reader.plans.flatMap(({ others }) => others),
      'month',
    ).filter(isShown),
  };
  if (after !== null) return page;
  if (reader.found !== undefined) return { ...page, summary: { kind: 'found', totals: [], count: reader.found } };
  const summary = addsAll
    ? summariseBills(sql, scope, reader, { stored, expected }, today)
    : summariseHistory(sql, scope, today);
  return { ...page, summary: await summary };
}

async function readSeries(
  sql: Sql,
  scope: ListScope,
  after: Cursor | null,
  limit: number,
  today: Day,
): Promise<ListPage> {
  const chosen = allOf(isNarrowed(scope) && seriesWithBills(billsMatching(scope.filter, today, scope.sought)));
  const [series, summary] = await Promise.all([
    seriesPage(sql, chosen, after, limit, today),
    after === null ? summariseSeries(sql, chosen, today) : undefined,
  ]);
  const last = series[limit - 1];
  return { rows: [], months: [], otherParts: [], series, summary, next: last ? seriesCursor(last, today) : null };
}

async function scopeOf(ports: Ports, { view, filter, words, forgiving }: ListRequest): Promise<ListScope> {
  return { view, filter, sought: forgiving ? await respell(ports, words) : words };
}

export async function loadListPage(
  ports: Ports,
  request: ListRequest,
  today: Day,
  after: Cursor | null = null,
  limit = after === null ? PAGE_ROWS.first : PAGE_ROWS.later,
): Promise<ListPage> {
  const scope = await scopeOf(ports, request);
  return ports.db.read((sql) => (scope.view === 'recurring' ? readSeries : readBills)(sql, scope, after, limit, today));
}

/** Every open bill in the list whose row is dated up to that day, loaded on screen or not. */
export async function loadOpenUntil(ports: Ports, request: ListRequest, until: Day, today: Day): Promise<BillDue[]> {
  const scope = await scopeOf(ports, { ...request, view: 'open' });
  return ports.db.read(async (sql) => {
    const { rows } = await readRows(sql, await listReader(sql, scope, today), false, null, -1, today);
    return rows.filter(({ day }) => day <= until);
  });
}

/** Those of the bills that are still there to be paid, in due order. */
export async function loadStillOpen(ports: Ports, ids: readonly string[]): Promise<Bill[]> {
  return (await ports.db.read((sql) => findBills(sql, ids)))
    .filter(({ remaining }) => remaining > 0)
    .sort((a, b) => compareText(a.dueDate, b.dueDate) || compareText(a.title, b.title));
}

export function loadHasBills(ports: Ports): Promise<boolean> {
  return ports.db.read(hasBills);
}

export async function loadSeriesTitle(ports: Ports, id: string): Promise<string | null> {
  return (await ports.db.read((sql) => findSeries(sql, [id])))[0]?.title ?? null;
}
