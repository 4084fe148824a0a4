import { splitAmount, type GroupingMark } from '../../domain/money/amounts';
import { currenciesOfSign } from '../../domain/money/currencies';
import { accepted, declined, type Reading } from '../../domain/problems';
import { excerpt } from '../../domain/text';

/** The thousands mark that a column's own values prove; the locale's if they prove none, and none if they disagree. */
export function groupingOfColumn(cells: readonly string[], localeGrouping: GroupingMark): GroupingMark {
  const proven = new Set<GroupingMark>();
  for (const cell of new Set(cells)) {
    const figures = splitAmount(cell)?.figures ?? '';
    if (/\.\d\d?$|,\d+,/.test(figures)) proven.add(',');
    else if (/,\d\d?$|\.\d+\./.test(figures)) proven.add('.');
  }
  return proven.size === 0 ? localeGrouping : proven.size === 1 ? ([...proven][0] ?? null) : null;
}

/** The currency that signs and codes agree on. Where they leave a choice, or say nothing, `assumed` decides. */
export function currencyFromSigns(signs: readonly string[], assumed: string): Reading<string> {
  let possible: string[] | undefined;
  for (const sign of signs) {
    const meant = currenciesOfSign(sign);
    if (meant.length === 0) return declined('csv.currencyUnknown', { typed: excerpt(sign) });
    possible = possible?.filter((code) => meant.includes(code)) ?? meant;
  }
  if (!possible || possible.includes(assumed)) return accepted(assumed);
  const [likeliest] = possible;
  if (!likeliest) return declined('csv.currencyConflict', { signs: signs.join(', ') });
  const settled = possible.length === 1 || likeliest === 'USD' || likeliest === 'GBP';
  return settled ? accepted(likeliest) : declined('csv.currencyAmbiguous', { options: possible.join(', ') });
}
