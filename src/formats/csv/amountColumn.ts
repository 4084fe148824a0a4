import { readAmount, type GroupingMark } from '../../domain/money/amounts';
import { currenciesOfSign, hasThreeDecimals } from '../../domain/money/currencies';
import { accepted, declined, problem, type Reading } from '../../domain/problems';
import type { Cents } from '../../domain/records';
import { excerpt } from '../../domain/text';
import { isLeftOpen, writtenAmount, type WrittenAmount } from './amounts';
import { chosen } from './choices';
import { signWithin } from './headings';
import { Asked } from './questions';

import { cellsOf, headingOf, type Conventions, type Sheet } from './sheet';
import { eachInSteps, stretch, type Steps } from './steps';

export interface AmountColumn {
  /** Its negative values are the costs. */
  isNegated: boolean;
  written(cell: string): WrittenAmount | null;
  /** Without its sign. */
  read(cell: string, currency: string, allowZero?: boolean): Reading<Cents>;
  /** The currencies that the sheet allows for an amount, the likeliest first. None if it says nothing. */
  currencies(cell: string, named: string): Reading<string[]>;
}

const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;
const OTHER_MARK = { '.': ',', ',': '.' } as const;

/** The thousands mark that a value can only be read with. */
function groupingShownBy(figures: string): GroupingMark {
  const [last, ...earlier] = (figures.match(/[.,](?=\d)/g) ?? []).reverse() as (',' | '.')[];
  if (!last || LONE_MARK.test(figures)) return null;
  return !earlier.includes(last) ? OTHER_MARK[last] : /[.,]\d{3}$/.test(figures) ? last : null;
}

/** Reads a sheet's amounts by the marks and signs that the column as a whole shows, or else by the locale's. */
export function* amountColumn(sheet: Sheet, { choices, grouping: localeGrouping }: Conventions): Steps<AmountColumn> {
  const known = new Map<string, WrittenAmount>();
  const [proven, signs, lone] = [new Set<GroupingMark>(), new Set<string>(), new Set<string>()];
  let showsThreeDecimals = false;
  const written = (cell: string): WrittenAmount | null => known.get(cell) ?? writtenAmount(cell);
  let negativeLead = 0;

  function survey(cell: string, weight: number): void {
    // Most amounts in a large file are written so.
    if (/^[1-9]\d*\.\d\d$/.test(cell)) {
      negativeLead -= weight;
      return void proven.add(',');
    }
    const amount = written(cell);
    if (!amount) return;
    if (/[1-9]/.test(amount.figures)) negativeLead += amount.isNegative ? weight : -weight;
    if (known.has(cell)) return;
    known.set(cell, amount);
    const shown = groupingShownBy(amount.figures);
    if (shown) proven.add(shown);
    if (shown && amount.figures.at(-4) === OTHER_MARK[shown]) showsThreeDecimals ||= amount.figures.endsWith('0');
    if (amount.sign) signs.add(currenciesOfSign(amount.sign).join());
    if ((LONE_MARK.exec(amount.figures)?.[1] ?? localeGrouping) !== localeGrouping) lone.add(amount.figures);
  }
  yield* stretch(
    0,
    0.8,
    eachInSteps(cellsOf(sheet, 'amount'), (cell) => survey(cell, 1)),
  );
  yield* stretch(
    0.8,
    1,
    eachInSteps(cellsOf(sheet, 'amountPaid'), (cell) => survey(cell, 0)),
  );

  let grouping = proven.size === 0 ? localeGrouping : proven.size === 1 ? ([...proven][0] ?? null) : null;
  const [typed] = lone;
  // A single such value is skipped instead, and can be corrected.
  if (typed && lone.size > 1 && proven.size === 0 && !cellsOf(sheet, 'currency').some(hasThreeDecimals)) {
    const mark = typed.at(-4) as ',' | '.';
    const answer = chosen(choices, 'threeFigures', sheet.key);
    if (!answer) {
      const options = (['thousands', 'decimals'] as const).map((value) => ({
        value,
        label: problem(`csv.${value}`, { whole: typed.replace(mark, ''), units: typed.slice(0, -4) }),
      }));
      throw new Asked({
        kind: 'threeFigures',
        key: sheet.key,
        text: problem('csv.markQuestion', { name: sheet.name, typed }),
        options,
      });
    }
    showsThreeDecimals = answer === 'decimals';
    grouping = showsThreeDecimals ? OTHER_MARK[mark] : mark;
  }

  function hasThirdDecimal(figures: string, currency: string): boolean {
    const mark = /([.,])\d{3}$/.exec(figures)?.[1];
    if (!mark || !(showsThreeDecimals || hasThreeDecimals(currency))) return false;
    // Files are separated by semicolons where the comma is the decimal mark.
    return mark !== grouping || (proven.size === 0 && mark === ',' && sheet.delimiter === ';');
  }

  const ofHeading = currenciesOfSign(signWithin(headingOf(sheet, 'amount')) ?? '');
  const unsigned = ofHeading.length > 0 || signs.size !== 1 ? ofHeading : [...signs].join().split(',');

  return {
    isNegated: negativeLead > 0,
    written,
    read(cell, currency, allowZero) {
      const figures = written(cell)?.figures;
      if (figures === undefined) {
        return declined(isLeftOpen(cell) ? 'csv.amountOpen' : 'input.amountUnreadable');
      }
      if (!hasThirdDecimal(figures, currency)) return readAmount(figures, grouping, { currency, allowZero });
      return figures.endsWith('0')
        ? readAmount(figures.slice(0, -1), grouping, { allowZero })
        : declined('input.amountDecimals');
    },
    currencies(cell, named) {
      const sign = known.get(cell)?.sign;
      if (!named && !sign) return accepted(unsigned);
      const stated = named ? currenciesOfSign(named.length > 3 ? (signWithin(named) ?? '') : named) : ofHeading;
      if (named && stated.length === 0) return declined('csv.currencyUnknown', { typed: excerpt(named) });
      if (!sign) return accepted(stated);
      const both = currenciesOfSign(sign).filter((code) => stated.includes(code));
      if (both.length > 0) return accepted(both);
      return named
        ? declined('csv.currencyConflict', { named: excerpt(named), sign })
        : accepted(currenciesOfSign(sign));
    },
  };
}
