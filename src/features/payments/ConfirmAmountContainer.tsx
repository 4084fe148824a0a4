import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/fields/bound';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/Services';
import { amountFormSchema } from '../../domain/bill/paymentForm';
import { followsAmount } from '../../domain/ledger/amounts';
import { decimalText } from '../../domain/money/amounts';
import type { Cents } from '../../domain/records';
import { formatMoney } from '../../i18n/format';
import type { BillDetails } from '../../services/billDetail';
import { confirmAmount } from '../../services/bills';
import { announce } from '../announce';
import { BillCaption } from '../bills/BillCaption';
import { WithBill } from '../bills/WithBill';
import type { RouteProps } from '../routes';

export function ConfirmAmountContainer({ route }: RouteProps<'ConfirmAmount'>): ReactElement {
  return <WithBill id={route.params.billId}>{(details) => <AmountForm details={details} />}</WithBill>;
}

function AmountForm({ details: { bill, payments } }: { details: BillDetails }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { grouping, decimalMark } = ports.locale;
  const { title, currency } = bill;
  const navigation = useNavigation();
  const schema = useMemo(() => amountFormSchema(grouping, currency), [grouping, currency]);
  const initial = { amount: decimalText(bill.amount, decimalMark) };
  const { control, handleSubmit, formState } = useValidatedForm(schema, initial);
  const flow = useFormFlow(formState.isDirty);
  const paymentFollows = payments.some((payment) => followsAmount(payment, bill));

  async function save({ amount }: { amount: Cents }): Promise<void> {
    const done = await confirmAmount(ports, bill.id, amount);
    flow.finish(navigation.goBack);
    announce(ports, done, t('estimate.confirmed', { title, amount: formatMoney(amount, currency) }));
  }

  return (
    <FormScreen labels={{ title: t('estimate.confirm') }} flow={flow} onSave={handleSubmit(save)}>
      <BillCaption bill={bill} />
      <FormText
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={t('estimate.hint', { amount: formatMoney(bill.amount, currency) })}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      <Notice tone="muted" text={t(paymentFollows ? 'estimate.paymentFollows' : 'estimate.paysNothing')} />
    </FormScreen>
  );
}
