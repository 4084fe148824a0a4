import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { uncertaintyWords } from '../../components/dueWords';
import { Card, Inline, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { stylesByKey, usePalette } from '../../design/theme';
import type { Palette } from '../../design/tokens';
import { monthOf } from '../../domain/calendar/days';
import type { Money } from '../../domain/money/amounts';
import { homeFirst } from '../../domain/money/currencies';
import type { Cents, Day } from '../../domain/records';
import { formatMoney, formatMonthName } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { ListSummary } from '../../services/listSummary';

type Share = 'paid' | 'overdue' | 'byHand' | 'byAutopay';

function colorsOf({ primary, overdue, outline }: Palette): Record<Share, string> {
  return { paid: primary, overdue, byHand: `${primary}8C`, byAutopay: `${outline}8C` };
}

interface Figure extends Money {
  shares: Partial<Record<Share, Cents>>;
  note: string;
}

function figuresOf(summary: ListSummary): Figure[] {
  switch (summary.kind) {
    case 'found':
    case 'paid':
    case 'recentlyPaid':
      return summary.totals.map((total) => ({ ...total, shares: {}, note: '' }));
    case 'cost':
      return summary.totals.map(({ currency, perMonth, perYear, byAutopay }) => ({
        currency,
        amount: perMonth,
        shares: { byHand: perMonth - byAutopay, byAutopay },
        note: t('list.yearlyCost', { amount: formatMoney(perYear, currency) }),
      }));
    default:
      return summary.totals.map((total) => {
        const { currency, amount, remaining, overdue, byAutopay } = total;
        const paid = summary.kind === 'total' || summary.kind === 'thisMonth' ? amount - remaining : 0;
        return {
          currency,
          amount: paid + remaining,
          shares: { paid, overdue, byHand: remaining - overdue - byAutopay, byAutopay },
          note: uncertaintyWords(total),
        };
      });
  }
}

/** A bar, and under it the same in words. */
function Split({ shares, currency }: Figure): ReactElement | null {
  const colors = colorsOf(usePalette());
  const parts = (Object.entries(shares) as [Share, Cents][]).filter(([, cents]) => cents > 0);
  if (parts.length < 2 && !(parts.length === 1 && shares.overdue)) return null;
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts.map(([share, cents]) => (
          <View key={share} style={[styles.part, fillOf(colors[share]), { flexGrow: cents }]} />
        ))}
      </View>
      <Inline wrap style={styles.legend}>
        {parts.map(([share, cents]) => {
          const [label, amount] = [t(`dues.shares.${share}`), formatMoney(cents, currency)];
          return (
            <View
              key={share}
              accessible
              role="group"
              aria-label={`${label}: ${amount}`}
              style={[styles.entry, parts.length > 3 && styles.half]}
            >
              <Inline gap={6}>
                <View style={[styles.dot, fillOf(colors[share])]} />
                <Txt variant="caption" color="muted">
                  {label}
                </Txt>
              </Inline>
              <Txt variant="money" color={share === 'overdue' ? 'overdue' : 'text'}>
                {amount}
              </Txt>
            </View>
          );
        })}
      </Inline>
    </>
  );
}

interface HeadlineProps {
  summary: ListSummary;
  /** How many rows there are, in words. */
  count: string;
  /** Leaves the room above the keyboard or the selection bar to the rows. */
  isBrief: boolean;
  /** The household's own, which comes first. */
  currency: string;
  today: Day;
}

export function Headline({ summary, count, isBrief, currency, today }: HeadlineProps): ReactElement {
  const { t } = useTranslation();
  const label =
    summary.kind === 'found' ? '' : t(`list.headline.${summary.kind}`, { month: formatMonthName(monthOf(today)) });
  const given = figuresOf(summary).sort((a, b) => homeFirst(currency)(a.currency, b.currency));
  const figures = given.length > 0 || isBrief ? given : [{ amount: 0, currency, shares: {}, note: '' }];
  const amounts = figures.map((figure) => formatMoney(figure.amount, figure.currency));
  return (
    <Card gap={4} style={isBrief && styles.brief}>
      <Inline spread gap={8}>
        {figures.length > 0 && (
          <Txt variant="label" color="muted">
            {isBrief ? `${label}: ${amounts.join(' · ')}` : label}
          </Txt>
        )}
        <Txt variant="caption" color="muted" aria-live="polite">
          {count}
        </Txt>
      </Inline>
      {!isBrief && (
        <Stack>
          {figures.map((figure, index) => (
            <Stack key={figure.currency} gap={10}>
              <View accessible role="group" aria-label={`${label}: ${amounts[index]}`}>
                <Txt variant={figures.length > 1 ? 'figure' : 'amount'}>{amounts[index]}</Txt>
              </View>
              <Split {...figure} />
              {figure.note ? (
                <Txt variant="caption" color="muted">
                  {figure.note}
                </Txt>
              ) : null}
            </Stack>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const fillOf = stylesByKey((backgroundColor: string) => ({ backgroundColor }));

const styles = StyleSheet.create({
  brief: { padding: 0, borderWidth: 0, borderRadius: 0, backgroundColor: 'transparent' },
  bar: { flexDirection: 'row', gap: 3, height: 8 },
  part: { minWidth: 8, borderRadius: 4 },
  legend: { columnGap: 8, rowGap: 8 },
  entry: { flexGrow: 1, maxWidth: '100%' },
  half: { flexGrow: 0, minWidth: '45%' },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
