import { monthOf } from '../../domain/calendar/days';
import { groupBy, sumOf } from '../../domain/collections';
import type { DueTotal } from '../../domain/dues/totals';
import type { Money } from '../../domain/money/amounts';
import type { Day, Month, Series } from '../../domain/records';
import { isOpenOnly } from '../../domain/search/filters';
import { hasEnded, type ListedRow } from '../../domain/search/listing';
import type { ListPage, ListRequest } from '../../services/billList';

export interface MonthHeading {
  kind: 'month';
  month: Month;
  totals: Money[];
  /** What remains, where the totals include what is paid. */
  left: Money[];
}

/** The part of a month's total that has no row. */
export interface MonthRest {
  kind: 'rest';
  of: 'instalments' | 'expected';
  month: Month;
  count: number;
  totals: Money[];
}

type Cell = ({ kind: 'bill'; row: ListedRow } | { kind: 'series'; series: Series } | MonthRest) & { key: string };

export type CellItem = Cell & { first: boolean; last: boolean };
export type ListItem = CellItem | ((MonthHeading | { kind: 'ended' }) & { key: string });

function card(cells: Cell[]): CellItem[] {
  return cells.map((cell, index) => ({ ...cell, first: index === 0, last: index === cells.length - 1 }));
}

/** A month that two pages share has the same totals in both. */
function byMonth(pages: DueTotal[][]): Map<Month, DueTotal[]> {
  return new Map(pages.flatMap((totals) => [...groupBy(totals, ({ key }) => key)]));
}

function moneyOf(totals: readonly DueTotal[], figure: 'amount' | 'remaining' | 'expected'): Money[] {
  return totals.flatMap((total) => (total[figure] > 0 ? { amount: total[figure], currency: total.currency } : []));
}

function seriesItems(series: Series[], today: Day): ListItem[] {
  const cells = (ended: boolean): CellItem[] =>
    card(
      series
        .filter((each) => hasEnded(each, today) === ended)
        .map((each) => ({ kind: 'series', key: `series ${each.id}`, series: each })),
    );
  const ended = cells(true);
  return ended.length > 0 ? [...cells(false), { kind: 'ended', key: 'ended' }, ...ended] : cells(false);
}

/** The loaded pages as headings and rows. */
export function listItems(pages: readonly ListPage[], { view, filter }: ListRequest, today: Day): ListItem[] {
  if (view === 'recurring')
    return seriesItems(
      pages.flatMap(({ series }) => series),
      today,
    );
  const figure = view === 'open' || isOpenOnly(filter) ? 'remaining' : 'amount';
  const rows = groupBy(
    pages.flatMap((page) => page.rows),
    ({ day }) => monthOf(day),
  );
  const totals = byMonth(pages.map(({ months }) => months));
  const otherParts = byMonth(pages.map((page) => page.otherParts));
  const months = [...totals.keys()].sort();
  if (view === 'paid') months.reverse();
  const unfinished = pages.at(-1)?.next ? [...rows.keys()].at(-1) : undefined;

  return months.slice(0, unfinished ? months.indexOf(unfinished) + 1 : undefined).flatMap((month): ListItem[] => {
    const [own, parts] = [totals.get(month) ?? [], otherParts.get(month) ?? []];
    const rest = (of: MonthRest['of'], count: number, money: Money[]): Cell[] =>
      count > 0 && month !== unfinished
        ? [{ kind: 'rest', key: `${of} ${month}`, of, month, count, totals: money }]
        : [];
    const left = own.some((total) => total[figure] !== total.remaining) ? moneyOf(own, 'remaining') : [];
    return [
      { kind: 'month', key: `month ${month}`, month, totals: moneyOf(own, figure), left },
      ...card([
        ...(rows.get(month) ?? []).map((row): Cell => ({ kind: 'bill', key: `bill ${row.source.id}`, row })),
        ...rest(
          'instalments',
          sumOf(parts, ({ count }) => count),
          moneyOf(parts, figure),
        ),
        ...rest(
          'expected',
          sumOf(own, ({ expectedCount }) => expectedCount),
          moneyOf(own, 'expected'),
        ),
      ]),
    ];
  });
}
