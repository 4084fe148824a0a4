import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card, Inline, layout, RowGroup, Section } from '../../components/layout';
import { PressRow, Tile } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import { runningBalances, type Balance } from '../../domain/bill/balance';
import type { Attachment, Day } from '../../domain/records';
import { formatDay, formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { BillDetails } from '../../services/billDetail';
import { METHOD_ICONS } from './methodIcons';
import { StoredThumbnail } from './Thumbnail';

const SHOWN_AT_FIRST = 20;

export interface TimelineEvents {
  onEditPayment: (id: string) => void;
  onOpenReceipt: (attachment: Attachment) => void;
}

function balanceText({ remaining, overpaid }: Balance, currency: string): string {
  if (overpaid > 0) return t('bill.overpaid', { amount: formatMoney(overpaid, currency) });
  return remaining > 0 ? t('bill.left', { amount: formatMoney(remaining, currency) }) : t('payment.balanceSettled');
}

/** Newest first, each payment with the balance that it left. */
export function Timeline({
  details,
  today,
  onEditPayment,
  onOpenReceipt,
}: TimelineEvents & { details: BillDetails; today: Day }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { bill, payments, attachments } = details;

  const entries = runningBalances(bill, payments, today)
    .slice(0, shown)
    .map(({ payment, after }) => {
      const amount = formatMoney(payment.amount, bill.currency);
      const day = formatDay(payment.paidOn);
      const balance = balanceText(after, bill.currency);
      const how = [
        t(`method.${payment.method}`),
        payment.reference && t('payment.ref', { reference: payment.reference }),
      ]
        .filter(Boolean)
        .join(' · ');
      const receipts = attachments.filter(({ paymentId }) => paymentId === payment.id);
      return (
        <View key={payment.id}>
          <PressRow
            name={[t('payment.rowName', { amount, day }), balance, how, payment.notes].filter(Boolean).join(', ')}
            onPress={() => onEditPayment(payment.id)}
            leading={<Tile icon={METHOD_ICONS[payment.method]} color={palette.primary} />}
            trailing={<Icon name="chevron-right" color={palette.muted} />}
          >
            <Inline spread gap={8}>
              <Txt variant="strong">{day}</Txt>
              <Txt variant="money" color="primary">
                {amount}
              </Txt>
            </Inline>
            <Inline spread gap={8}>
              <Txt variant="caption" color="muted">
                {how}
              </Txt>
              <Txt variant="caption" color="muted" style={layout.trailing}>
                {balance}
              </Txt>
            </Inline>
            {payment.notes !== null && (
              <Txt variant="caption" numberOfLines={4}>
                {payment.notes}
              </Txt>
            )}
          </PressRow>
          {receipts.length > 0 && (
            <Inline wrap gap={8} style={styles.receipts}>
              {receipts.map((receipt, index) => (
                <StoredThumbnail
                  key={receipt.id}
                  attachment={receipt}
                  press={{ name: t('receipts.open', { number: index + 1 }), onPress: () => onOpenReceipt(receipt) }}
                />
              ))}
            </Inline>
          )}
        </View>
      );
    });

  return (
    <Section title={t('payment.timeline')}>
      {entries.length > 0 ? (
        <RowGroup>{entries}</RowGroup>
      ) : (
        <Card>
          <Txt variant="caption" color="muted">
            {t('payment.none')}
          </Txt>
        </Card>
      )}
      {payments.length > shown && (
        <Button kind="text" label={t('payment.showEarlier')} onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ receipts: { paddingLeft: 68, paddingRight: GUTTER, paddingBottom: 12 } });
