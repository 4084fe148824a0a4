import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card, Inline, layout, RowGroup, Section } from '../../components/layout';
import { useRevealOnce } from '../../components/reveal';
import { PressRow, Tile } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import { runningBalances, type Balance } from '../../domain/bill/balance';
import type { Bill, Payment } from '../../domain/records';
import { formatAmount, formatDay, formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { BillDetails } from '../../services/billDetail';
import { deletePayment } from '../../services/payments';
import { announce } from '../announce';
import { METHOD_ICONS } from './methodIcons';
import { StoredThumbnail } from './Thumbnail';

const SHOWN_AT_FIRST = 20;

/** Newest first, each payment with the balance that it left. */
export function Timeline({ details }: { details: BillDetails }): ReactElement {
  const { t } = useTranslation();
  const { bill, payments, today } = details;
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [known] = useState(() => new Set(payments.map(({ id }) => id)));

  return (
    <Section title={t('payment.timeline')}>
      {payments.length > 0 ? (
        <RowGroup>
          {runningBalances(bill, payments, today)
            .slice(0, shown)
            .map((entry) => (
              <Entry key={entry.payment.id} {...entry} details={details} isNew={!known.has(entry.payment.id)} />
            ))}
        </RowGroup>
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

function balanceText({ remaining, overpaid }: Balance, bill: Bill): string {
  if (overpaid > 0) return t('bill.overpaid', { amount: formatMoney(overpaid, bill.currency) });
  return remaining > 0 ? t('bill.left', { amount: formatAmount(remaining, bill) }) : t('payment.balanceSettled');
}

interface EntryProps {
  details: BillDetails;
  payment: Payment;
  after: Balance;
  /** Recorded since the page opened. */
  isNew: boolean;
}

function Entry({ details: { bill, attachments }, payment, after, isNew }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const view = useRevealOnce(isNew && !payment.automatic);
  const { id, automatic, method, reference, notes } = payment;
  const amount = formatAmount(payment.amount, {
    ...bill,
    isEstimate: bill.isEstimate && (automatic || payment.amountAssumed),
  });
  const day = formatDay(payment.paidOn);
  const name = t('payment.rowName', { amount, day });
  const balance = balanceText(after, bill);
  const how = [automatic && t('payment.automatic'), t(`method.${method}`), reference && t('payment.ref', { reference })]
    .filter(Boolean)
    .join(' · ');
  const receipts = attachments.filter(({ paymentId }) => paymentId === id);

  return (
    <View ref={view} role="group" aria-label={name}>
      <PressRow
        name={[name, balance, how, notes].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PaymentForm', { billId: bill.id, paymentId: id })}
        leading={<Tile icon={automatic ? 'refresh-cw' : METHOD_ICONS[method]} color={palette.primary} />}
        trailing={<Icon name="chevron-right" color={palette.muted} />}
      >
        <Inline spread gap={8}>
          <Txt variant="strong">{day}</Txt>
          <Txt variant="money" color="primary" style={layout.trailing}>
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
        {notes !== null && (
          <Txt variant="caption" numberOfLines={4}>
            {notes}
          </Txt>
        )}
      </PressRow>
      {automatic && <BounceButton payment={payment} bill={bill} />}
      {receipts.length > 0 && (
        <Inline wrap gap={8} style={styles.receipts}>
          {receipts.map((attachment, index) => (
            <StoredThumbnail
              key={attachment.id}
              attachment={attachment}
              press={{
                name: t('receipts.open', { number: index + 1 }),
                onPress: () => navigation.navigate('Receipt', { attachment }),
              }}
            />
          ))}
        </Inline>
      )}
    </View>
  );
}

function BounceButton({ payment, bill }: { payment: Payment; bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const action = useAction(toastProblem);
  const text = t('payment.bounced', { title: bill.title, amount: formatAmount(payment.amount, bill) });
  return (
    <Button
      kind="dangerText"
      label={t('payment.bounce')}
      onPress={() => action.run(async () => announce(ports, await deletePayment(ports, payment.id), text))}
      style={styles.bounce}
    />
  );
}

const styles = StyleSheet.create({
  receipts: { paddingLeft: 68, paddingRight: GUTTER, paddingBottom: 12 },
  bounce: { alignSelf: 'flex-end', marginTop: -8, paddingHorizontal: GUTTER },
});
