import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bar } from '../../components/Bar';
import { FormCalendar, FormSelect, FormText, FormToggle } from '../../components/fields/bound';
import { optionsOf } from '../../components/fields/SelectField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow, type FormFlow, type FormLabels } from '../../components/FormScreen';
import { Card } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { useAnswering } from '../../components/useAnswering';
import { useServices } from '../../context/Services';
import type { Balance } from '../../domain/bill/balance';
import { paymentFormSchema, type PaymentFormValues, type PaymentInput } from '../../domain/bill/paymentForm';
import { Refusal } from '../../domain/problems';
import { METHODS, type Attachment, type Bill, type Payment } from '../../domain/records';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';
import { editPayment, recordPayment } from '../../services/payments';
import type { ReceiptChanges } from '../../services/receipts';
import { announce } from '../announce';
import { announcePayment, nextBillNote } from './announcePayment';
import { liveResult, type LiveResult } from './paymentFormValues';
import { ReceiptsField } from './ReceiptsField';

interface PaymentFormProps {
  labels: FormLabels;
  /** Null in a draft that has no bill yet. */
  bill: Bill | null;
  initial: PaymentFormValues;
  editing?: { payment: Payment; attachments: Attachment[] };
  autoFocus?: boolean;
  header: (result: LiveResult | null, paidOn: string) => ReactNode;
  footer?: (flow: FormFlow) => ReactNode;
}

function resultText({ remaining, overpaid, progress }: Balance, currency: string): string {
  const amount = formatMoney(remaining, currency);
  return overpaid > 0
    ? t('payment.overpays', { amount, over: formatMoney(overpaid, currency) })
    : t('payment.leaves', { amount, percent: progress });
}

/** The one payment form, for recording, editing and AI drafts. */
export function PaymentForm({
  labels,
  bill,
  initial,
  editing,
  autoFocus,
  header,
  footer,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { grouping } = ports.locale;
  const navigation = useNavigation();
  const answering = useAnswering();
  const [id] = useState(() => editing?.payment.id ?? ports.newId());
  const [receipts, setReceipts] = useState<ReceiptChanges>({ added: [], removedIds: [] });
  const storedDay = editing?.payment.paidOn;
  const schema = useMemo(() => paymentFormSchema(grouping, today, storedDay), [grouping, today, storedDay]);
  const { control, handleSubmit, formState } = useValidatedForm(schema, initial);
  const flow = useFormFlow(formState.isDirty || receipts.added.length + receipts.removedIds.length > 0);
  const [amount, isFinal, paidOn] = useWatch({ control, name: ['amount', 'isFinal', 'paidOn'] });
  const result = bill && liveResult(bill, editing?.payment, { amount, isFinal }, grouping, today);

  async function save(input: PaymentInput): Promise<void> {
    if (!bill) throw new Refusal('ai.draft.billMissing');
    const request = { id, billId: bill.id, input, receipts };
    const done = await answering((answers) => (editing ? editPayment : recordPayment)(ports, request, answers));
    if (!done) return;
    flow.finish(navigation.goBack);
    if (editing) announce(ports, done, `${t('payment.updated')} ${nextBillNote(done)}`.trim());
    else announcePayment(ports, done);
  }

  return (
    <FormScreen labels={labels} flow={flow} onSave={handleSubmit((input) => save(input))}>
      {header(result, paidOn)}
      <FormText
        control={control}
        name="amount"
        label={t('payment.amount')}
        inputMode="decimal"
        autoFocus={autoFocus}
        selectTextOnFocus
      />
      {bill && result && (
        <Card gap={8}>
          <Txt variant="strong" aria-live="polite" color={result.after.overpaid > 0 ? 'soon' : 'text'}>
            {resultText(result.after, bill.currency)}
          </Txt>
          <Bar height={6} percent={result.after.progress} />
          {result.canBeFinal && (
            <FormToggle
              control={control}
              name="isFinal"
              label={t('payment.final')}
              hint={t('payment.finalHint', {
                before: formatMoney(bill.amount, bill.currency),
                after: formatMoney(result.after.paidAmount, bill.currency),
              })}
            />
          )}
        </Card>
      )}
      <FormCalendar control={control} name="paidOn" mode="date" label={t('payment.date')} />
      <FormSelect
        control={control}
        name="method"
        label={t('payment.method')}
        options={optionsOf(METHODS, (method) => t(`method.${method}`))}
      />
      <FormText
        control={control}
        name="reference"
        optional
        label={t('payment.reference')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText control={control} name="notes" optional multiline label={t('payment.notes')} />
      <ReceiptsField stored={editing?.attachments ?? []} value={receipts} onChange={setReceipts} />
      {footer?.(flow)}
    </FormScreen>
  );
}
