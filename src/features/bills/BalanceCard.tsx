import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../components/Bar';
import { Card, Inline, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Chip, StatusChip } from '../../components/StatusChip';
import { Txt } from '../../components/Txt';
import { balanceOf } from '../../domain/bill/balance';
import { sumOf } from '../../domain/collections';
import { duesOfBill, overdueAmount } from '../../domain/dues/dues';
import type { Bill, Day } from '../../domain/records';
import { formatAmount, formatDay, formatMoney } from '../../i18n/format';
import { PartMarks } from '../instalments/PartMarks';

interface BalanceCardProps {
  bill: Bill;
  today: Day;
  onConfirmAmount: () => void;
}

export function BalanceCard({ bill, today, onConfirmAmount }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { remaining, paidAmount, overpaid, progress, status } = balanceOf(bill, bill.paidAmount, today);
  const exact = (cents: number): string => formatMoney(cents, bill.currency);
  const lastPart = remaining > 0 ? bill.instalments.at(-1) : undefined;
  return (
    <Card>
      <Figure isMain label={t('bill.remaining')} value={remaining > 0 ? formatAmount(remaining, bill) : exact(0)} />
      <Inline wrap>
        <Figure label={t('bill.amount')} value={formatAmount(bill.amount, bill)} />
        <Figure label={t('bill.paid')} value={remaining > 0 ? exact(paidAmount) : formatAmount(paidAmount, bill)} />
        {lastPart && <Figure label={t('plan.paidOff')} value={formatDay(lastPart.day)} />}
        {lastPart && status === 'overdue' && (
          <Figure isLate label={t('status.overdue')} value={exact(overdueAmount(bill, today))} />
        )}
      </Inline>
      <View>
        <Bar name={t('bill.progress')} percent={progress} />
        {bill.instalments.length > 1 && <PartMarks bill={bill} />}
      </View>
      <Inline spread>
        <Inline wrap gap={8} style={styles.chips}>
          <StatusChip status={status} />
          {bill.autopay && <Chip tone="muted" icon="refresh-cw" label={t('bill.autopay')} />}
        </Inline>
        <Txt variant="label" color="muted">
          {t('bill.percentPaid', { percent: progress })}
        </Txt>
      </Inline>
      {overpaid > 0 && <Notice tone="soon" text={t('bill.overpaid', { amount: exact(overpaid) })} />}
      {bill.autopay && <AutopayState bill={bill} today={today} />}
      {bill.isEstimate && (
        <Notice
          tone="muted"
          text={t('estimate.note')}
          action={{ label: t('estimate.confirm'), onPress: onConfirmAmount }}
        />
      )}
    </Card>
  );
}

function AutopayState({ bill, today }: { bill: Bill; today: Day }): ReactNode {
  const { t } = useTranslation();
  const dues = duesOfBill(bill, today);
  const next = dues.find(({ byAutopay }) => byAutopay);
  const byHand = sumOf(dues, ({ byAutopay, remaining }) => (byAutopay ? 0 : remaining));
  return (
    <>
      {byHand > 0 && <Notice tone="soon" text={t('bill.autopayMisses', { amount: formatAmount(byHand, bill) })} />}
      {next && (
        <Notice
          tone="muted"
          text={t('bill.autopayNext', { amount: formatAmount(next.remaining, bill), day: formatDay(next.day, today) })}
        />
      )}
    </>
  );
}

interface FigureProps {
  label: string;
  value: string;
  isMain?: boolean;
  isLate?: boolean;
}

function Figure({ label, value, isMain, isLate }: FigureProps): ReactElement {
  return (
    <Stack gap={0} accessible role="group" aria-label={`${label}: ${value}`} style={!isMain && styles.column}>
      <Txt variant="caption" color="muted">
        {label}
      </Txt>
      <Txt variant={isMain ? 'amount' : 'money'} color={isLate ? 'overdue' : 'text'}>
        {value}
      </Txt>
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { minWidth: '45%', maxWidth: '100%' }, chips: { flexShrink: 1 } });
