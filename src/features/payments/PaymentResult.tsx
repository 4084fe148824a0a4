import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bar } from '../../components/Bar';
import { FormToggle } from '../../components/fields/bound';
import { Card } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { useBill } from '../../context/bills';
import type { PaymentFormValues, PaymentInput } from '../../domain/bill/paymentForm';
import type { Bill } from '../../domain/records';
import { isRunning } from '../../domain/series/periods';
import { formatAmount, formatMoney } from '../../i18n/format';
import type { LiveResult } from './paymentFormValues';

interface PaymentResultProps {
  control: Control<PaymentFormValues, unknown, PaymentInput>;
  bill: Bill;
  result: LiveResult;
  isNew: boolean;
}

/** Where the typed amount would leave the bill, with the switches that change that. */
export function PaymentResult({ control, bill, result, isNew }: PaymentResultProps): ReactElement {
  const { t } = useTranslation();
  const { series, later } = useBill(bill.id).data ?? {};
  const { remaining, overpaid, paidAmount, progress } = result.after;
  const money = (cents: number): string => formatMoney(cents, bill.currency);
  const goesOn = series?.currency === bill.currency && (Boolean(later) || isRunning(series));
  const amount = remaining > 0 ? formatAmount(remaining, bill) : money(0);

  return (
    <Card gap={8}>
      <Txt variant="strong" aria-live="polite" color={overpaid > 0 ? 'soon' : 'text'}>
        {overpaid > 0
          ? t('payment.overpays', { amount, over: money(overpaid) })
          : t('payment.leaves', { amount, percent: progress })}
      </Txt>
      <Bar height={6} percent={progress} />
      {overpaid > 0 && isNew && goesOn && (
        <Txt variant="caption" color="muted">
          {t('payment.surplusHint')}
        </Txt>
      )}
      {result.canBeFinal && (
        <FormToggle
          control={control}
          name="isFinal"
          label={t('payment.final')}
          hint={t('payment.finalHint', { before: money(result.billAmount), after: money(paidAmount) })}
        />
      )}
      {result.isFinal && goesOn && !series.amountVaries && (
        <FormToggle
          control={control}
          name="alsoLater"
          label={t('payment.alsoLater')}
          hint={t('payment.alsoLaterHint', { amount: money(paidAmount) })}
        />
      )}
    </Card>
  );
}
