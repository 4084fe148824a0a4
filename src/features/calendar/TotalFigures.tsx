import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Inline, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import type { DueTotal } from '../../domain/dues/totals';
import type { Cents } from '../../domain/records';
import { formatMoney } from '../../i18n/format';

const ICONS = {
  overdue: 'alert-circle',
  paid: 'check-circle',
  left: 'clock',
  byHand: 'user',
  byAutopay: 'refresh-cw',
} satisfies Record<string, IconName>;

type Share = keyof typeof ICONS;

/** What a total is made of, leaving out what is zero, and how much of it is not certain. */
export function Shares({
  total,
  shares,
}: {
  total: DueTotal;
  shares: Partial<Record<Share, Cents>>;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const money = (cents: Cents): string => formatMoney(cents, total.currency);
  const doubts = [
    total.expected > 0 && t('dues.ofItExpected', { amount: money(total.expected) }),
    total.estimated > 0 && t('dues.ofItEstimated', { amount: money(total.estimated) }),
  ].filter(Boolean);
  // That all of it is paid by hand goes without saying.
  const parts =
    shares.byHand === total.remaining
      ? []
      : (Object.entries(shares) as [Share, Cents][]).filter(([, cents]) => cents > 0);
  if (parts.length + doubts.length === 0) return null;
  return (
    <Stack gap={6}>
      <Inline wrap gap={8}>
        {parts.map(([share, cents]) => {
          const label = t(`dues.shares.${share}`);
          const color = share === 'overdue' ? 'overdue' : 'muted';
          return (
            <View key={share} accessible role="group" aria-label={`${label}: ${money(cents)}`} style={styles.share}>
              <Txt variant="caption" color={color}>
                <Icon name={ICONS[share]} color={palette[color]} size={12} /> {label}
              </Txt>
              <Txt variant="money" color={share === 'overdue' ? 'overdue' : 'text'}>
                {money(cents)}
              </Txt>
            </View>
          );
        })}
      </Inline>
      {doubts.length > 0 && (
        <Txt variant="caption" color="muted">
          {doubts.join(' ')}
        </Txt>
      )}
    </Stack>
  );
}

/** One currency's total as a large figure. With `openOnly` that is what remains, and otherwise the whole amount. */
export function TotalFigures({ total, openOnly }: { total: DueTotal; openOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { amount, remaining, byAutopay, count, currency } = total;
  const shares = openOnly
    ? { byHand: remaining - byAutopay, byAutopay }
    : { paid: amount - remaining, left: remaining, byAutopay };
  return (
    <Stack gap={8}>
      <Inline spread gap={8}>
        <Txt variant="amount">{formatMoney(openOnly ? remaining : amount, currency)}</Txt>
        <Txt color="muted">{t('counts.bills', { count })}</Txt>
      </Inline>
      <Shares total={total} shares={shares} />
    </Stack>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, maxWidth: '100%' } });
