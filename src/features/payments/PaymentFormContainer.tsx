import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import type { FormFlow } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/Services';
import type { Bill, Payment } from '../../domain/records';
import { formatDay, formatMoney } from '../../i18n/format';
import { deletePayment } from '../../services/payments';
import { announce } from '../announce';
import { BillCaption } from '../bills/BillCaption';
import { BillGone } from '../bills/BillGone';
import { titleAndDay } from '../bills/useDeleteBill';
import { WithBill } from '../bills/WithBill';
import type { RouteProps } from '../routes';
import { ArrearsNotice } from './ArrearsNotice';
import { PaymentForm } from './PaymentForm';
import { paymentFormValues } from './paymentFormValues';

export function PaymentFormContainer({ route, navigation }: RouteProps<'PaymentForm'>): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { billId, paymentId, inFull = false } = route.params;
  const confirm = useConfirm();

  async function remove({ id, amount, paidOn, replacedAmount }: Payment, bill: Bill, flow: FormFlow): Promise<void> {
    const money = (cents: number): string => formatMoney(cents, bill.currency);
    const message = [
      t('payment.deleteMessage', { ...titleAndDay(bill), amount: money(amount), paidOn: formatDay(paidOn) }),
      ...(replacedAmount === null ? [] : [t('payment.deleteFinal', { amount: money(replacedAmount) })]),
    ].join(' ');
    if (!(await confirm({ title: t('payment.deleteTitle'), message, confirm: t('actions.delete'), destructive: true })))
      return;
    const done = await deletePayment(ports, id);
    flow.finish(navigation.goBack);
    announce(ports, done, t('payment.deleted'));
  }

  return (
    <WithBill id={billId}>
      {({ bill, payments, attachments, arrears }, opened) => {
        // Once it is deleted, the form goes on showing it while it slides away.
        const payment = [...payments, ...opened.payments].find(({ id }) => id === paymentId);
        if (paymentId !== undefined && !payment) return <BillGone text={t('payment.gone')} />;
        const initial = paymentFormValues(payment ?? {}, opened, today, ports.locale.decimalMark);
        return (
          <PaymentForm
            labels={{ title: t(payment ? 'payment.edit' : inFull ? 'payment.markPaid' : 'payment.record') }}
            bill={bill}
            initial={{ ...initial, isFinal: initial.isFinal || inFull }}
            editing={payment && { payment, attachments: attachments.filter((each) => each.paymentId === paymentId) }}
            autoFocus={!payment}
            header={() => (
              <>
                <BillCaption bill={bill} />
                {!payment && <ArrearsNotice arrears={arrears} />}
                {inFull && (
                  <Notice
                    tone="muted"
                    text={t(bill.paidAmount > 0 ? 'estimate.askRest' : 'estimate.ask', {
                      paid: formatMoney(bill.paidAmount, bill.currency),
                    })}
                  />
                )}
                {payment?.automatic && <Notice tone="muted" icon="refresh-cw" text={t('payment.automaticEdit')} />}
              </>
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
    </WithBill>
  );
}
