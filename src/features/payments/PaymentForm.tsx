import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { FormCalendar, FormSelect, FormText } from '../../components/fields/bound';
import { optionsOf } from '../../components/fields/SelectField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow, type FormFlow, type FormLabels } from '../../components/FormScreen';
import { useAnswering } from '../../components/useAnswering';
import { useServices } from '../../context/Services';
import { paymentFormSchema, type PaymentFormValues, type PaymentInput } from '../../domain/bill/paymentForm';
import { Refusal } from '../../domain/problems';
import { METHODS, type Attachment, type Bill, type Payment } from '../../domain/records';
import { editPayment, recordPayment } from '../../services/payments';
import type { ReceiptChanges } from '../../services/receipts';
import { announce } from '../announce';
import { announcePayment, nextBillNote } from './announcePayment';
import { liveResult, type LiveResult } from './paymentFormValues';
import { PaymentResult } from './PaymentResult';
import { ReceiptsField } from './ReceiptsField';

interface PaymentFormProps {
  labels: FormLabels;
  /** As it stands now, since these are the figures that get saved. Null in a draft that has no bill yet. */
  bill: Bill | null;
  initial: PaymentFormValues;
  initialReceipts?: ReceiptChanges;
  /** `initial` already holds typing that is not saved. */
  isEdited?: boolean;
  editing?: { payment: Payment; attachments: Attachment[] };
  autoFocus?: boolean;
  header: (result: LiveResult | null, paidOn: string) => ReactNode;
  footer?: (flow: FormFlow) => ReactNode;
  onValues?: (values: PaymentFormValues, receipts: ReceiptChanges) => void;
  onSaved?: () => void;
}

const NO_RECEIPTS: ReceiptChanges = { added: [], removedIds: [] };

/** The one payment form, for recording, editing and AI drafts. */
export function PaymentForm({
  labels,
  bill,
  initial,
  initialReceipts = NO_RECEIPTS,
  isEdited = false,
  editing,
  autoFocus,
  header,
  footer,
  onValues,
  onSaved,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { grouping } = ports.locale;
  const navigation = useNavigation();
  const answering = useAnswering();
  const [id] = useState(() => editing?.payment.id ?? ports.newId());
  const [receipts, setReceipts] = useState(initialReceipts);
  const storedDay = editing?.payment.paidOn;
  const currency = bill?.currency;
  const schema = useMemo(
    () => paymentFormSchema(grouping, today, storedDay, currency),
    [grouping, today, storedDay, currency],
  );
  const { control, handleSubmit, subscribe, getValues, setValue, formState } = useValidatedForm(schema, initial);
  const flow = useFormFlow(isEdited || formState.isDirty || receipts.added.length + receipts.removedIds.length > 0);
  const [amount, isFinal, paidOn] = useWatch({ control, name: ['amount', 'isFinal', 'paidOn'] });
  const result = bill && liveResult(bill, editing?.payment, { amount, isFinal }, grouping, today);

  useEffect(
    () => onValues && subscribe({ formState: { values: true }, callback: ({ values }) => onValues(values, receipts) }),
    [subscribe, onValues, receipts],
  );

  // What is final for one bill would rewrite the amount of another.
  const finalFor = useRef(bill?.id);
  useEffect(() => {
    if (finalFor.current === bill?.id) return;
    finalFor.current = bill?.id;
    setValue('isFinal', false);
    setValue('alsoLater', false);
  }, [bill?.id, setValue]);

  function changeReceipts(changes: ReceiptChanges): void {
    setReceipts(changes);
    onValues?.(getValues(), changes);
  }

  async function save(typed: PaymentInput): Promise<void> {
    if (!bill || !result) throw new Refusal('ai.draft.billMissing');
    // A switch that is out of sight counts as off.
    const input = { ...typed, isFinal: result.isFinal, alsoLater: result.isFinal && typed.alsoLater };
    const request = { id, billId: bill.id, input, receipts, shown: bill };
    const done = await answering((answers) => (editing ? editPayment : recordPayment)(ports, request, answers));
    if (!done) return;
    flow.finish(navigation.goBack);
    onSaved?.();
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
      {bill && result && <PaymentResult control={control} bill={bill} result={result} isNew={!editing} />}
      <FormCalendar control={control} name="paidOn" mode="date" label={t('payment.date')} />
      <FormSelect
        control={control}
        name="method"
        label={t('payment.method')}
        options={optionsOf(METHODS, (method) => t(`method.${method}`))}
      />
      <BelowFold>
        <FormText
          control={control}
          name="reference"
          optional
          label={t('payment.reference')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormText control={control} name="notes" optional multiline label={t('payment.notes')} />
        <ReceiptsField stored={editing?.attachments ?? []} value={receipts} onChange={changeReceipts} />
        {footer?.(flow)}
      </BelowFold>
    </FormScreen>
  );
}
