import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import type { FormFlow } from '../../components/FormScreen';
import { Stack } from '../../components/layout';
import { Loaded } from '../../components/states';
import { showToast } from '../../components/Toasts';
import { Heading, Txt } from '../../components/Txt';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { Bill, Payment } from '../../domain/records';
import { formatBillTiming, formatMoney } from '../../i18n/format';
import { loadBill } from '../../services/billDetail';
import { deletePayment } from '../../services/payments';
import { BillGone } from '../bills/BillGone';
import type { RouteProps } from '../routes';
import { PaymentForm } from './PaymentForm';
import { paymentFormValues } from './paymentFormValues';

export function PaymentFormContainer({
  route: {
    params: { billId, paymentId },
  },
  navigation,
}: RouteProps<'PaymentForm'>): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const confirm = useConfirm();
  const start = useSnapshot(() => loadBill(ports, billId));

  async function remove(payment: Payment, { currency }: Bill, flow: FormFlow): Promise<void> {
    const message = t('payment.deleteMessage', { amount: formatMoney(payment.amount, currency) });
    if (!(await confirm({ title: t('payment.deleteTitle'), message, confirm: t('actions.delete'), destructive: true })))
      return;
    await deletePayment(ports, payment.id);
    flow.finish(navigation.goBack);
    showToast({ text: t('payment.deleted') });
  }

  return (
    <Loaded query={start}>
      {(details) => {
        if (!details) return <BillGone />;
        const { bill } = details;
        const payment = details.payments.find(({ id }) => id === paymentId);
        if (paymentId !== undefined && !payment) return <BillGone text={t('payment.gone')} />;
        return (
          <PaymentForm
            labels={{ title: t(payment ? 'payment.edit' : 'payment.record') }}
            bill={bill}
            initial={paymentFormValues(payment ?? {}, details, today, ports.locale.decimalMark)}
            editing={
              payment && {
                payment,
                attachments: details.attachments.filter((receipt) => receipt.paymentId === payment.id),
              }
            }
            autoFocus={!payment}
            header={() => (
              <Stack gap={0}>
                <Heading>{bill.title}</Heading>
                <Txt color="muted">{`${t('bill.left', { amount: formatMoney(bill.remaining, bill.currency) })} · ${formatBillTiming(bill, today)}`}</Txt>
              </Stack>
            )}
            footer={(flow) =>
              payment && (
                <Button
                  kind="danger"
                  icon="trash-2"
                  label={t('payment.delete')}
                  onPress={() => flow.run(() => remove(payment, bill, flow))}
                />
              )
            }
          />
        );
      }}
    </Loaded>
  );
}
