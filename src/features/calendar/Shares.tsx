import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { uncertaintyWords } from '../../components/dueWords';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import type { DueTotal } from '../../domain/dues/totals';
import type { Cents } from '../../domain/records';
import { formatMoney } from '../../i18n/format';

interface SharesProps {
  total: DueTotal;
  overdue: Cents;
  /** Given when the figure above includes it. */
  paid?: Cents;
}

/** The parts that add up to a total, leaving out those that are zero, and how much of it is not certain. */
export function Shares({ total, overdue, paid = 0 }: SharesProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { remaining, byAutopay } = total;
  const money = (cents: Cents): string => formatMoney(cents, total.currency);
  // That all of it is to be paid by hand goes without saying.
  const byHand = paid + overdue + byAutopay > 0 ? remaining - overdue - byAutopay : 0;
  const shares = (
    [
      ['paid', 'check-circle', paid],
      ['overdue', 'alert-circle', overdue],
      ['byHand', 'user', byHand],
      ['byAutopay', 'refresh-cw', byAutopay],
    ] as const
  ).filter(([, , cents]) => cents > 0);
  const doubts = uncertaintyWords(total);
  if (shares.length === 0 && !doubts) return null;

  return (
    <Stack gap={6}>
      <Inline wrap gap={8}>
        {shares.map(([share, icon, cents]) => {
          const label = t(`dues.shares.${share}`);
          const color = share === 'overdue' ? 'overdue' : 'muted';
          return (
            <View key={share} accessible role="group" aria-label={`${label}: ${money(cents)}`} style={styles.share}>
              <Txt variant="caption" color={color}>
                <Icon name={icon} color={palette[color]} size={12} /> {label}
              </Txt>
              <Txt variant="money" color={share === 'overdue' ? 'overdue' : 'text'}>
                {money(cents)}
              </Txt>
            </View>
          );
        })}
      </Inline>
      {doubts !== '' && (
        <Txt variant="caption" color="muted">
          {doubts}
        </Txt>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, maxWidth: '100%' } });
