import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { rowName } from '../../components/AmountRow';
import { Bar } from '../../components/Bar';
import { BillTile } from '../../components/BillTile';
import { Button } from '../../components/Button';
import { Card, Inline, layout, Section, Stack } from '../../components/layout';
import { Chip } from '../../components/StatusChip';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { balanceOf } from '../../domain/bill/balance';
import { duesNow } from '../../domain/dues/dues';
import type { Bill } from '../../domain/records';
import { categoryOf } from '../calendar/ListedDue';
import { sharedWords, type OpenRowsProps } from './rows';

export function NextUp({ bill, overview, onPay }: OpenRowsProps & { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const dues = duesNow(bill, overview.today);
  if (!dues[0]) return null;

  const words = sharedWords(dues[0], dues, overview);
  const { title, amount, state, tone, icon = 'clock', details } = words;
  return (
    <Section title={t('home.nextUp')}>
      <Card gap={14} style={tone !== 'muted' && { borderColor: palette[tone] }}>
        <Pressable
          role="button"
          aria-label={rowName(words)}
          onPress={() => navigation.navigate('Bill', { id: bill.id })}
          style={({ pressed }) => [styles.summary, pressed && layout.pressed]}
        >
          <BillTile bill={bill} category={categoryOf(bill, overview)} />
          <Stack gap={4} style={layout.grow}>
            <Inline spread gap={8}>
              <Txt variant="section" numberOfLines={2}>
                {title}
              </Txt>
              <Txt variant="figure" color={tone === 'muted' ? 'text' : tone}>
                {amount}
              </Txt>
            </Inline>
            <Inline spread gap={8}>
              <Chip tone={tone} icon={icon} label={state} />
              <Txt variant="caption" color="muted">
                {details.join(' · ')}
              </Txt>
            </Inline>
          </Stack>
        </Pressable>
        {bill.paidAmount > 0 && (
          <Bar
            height={6}
            name={t('bill.progress')}
            percent={balanceOf(bill, bill.paidAmount, overview.today).progress}
          />
        )}
        <Inline wrap gap={8}>
          {/* It pays the figure above it, which for instalments is not the whole balance. */}
          <Button
            label={bill.instalments.length > 0 ? t('home.payAmount', { amount }) : t('payment.markPaid')}
            style={styles.button}
            onPress={() => onPay(bill, 'due')}
          />
          <Button
            kind="tonal"
            label={t('payment.record')}
            style={styles.button}
            onPress={() => navigation.navigate('PaymentForm', { billId: bill.id })}
          />
        </Inline>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
