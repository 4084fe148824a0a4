import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields/SelectField';
import { Loaded } from '../../components/states';
import { Txt } from '../../components/Txt';
import { useBillChoices, useBillToPay } from '../../context/ai';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { PaymentFormValues } from '../../domain/bill/paymentForm';
import type { Bill } from '../../domain/records';
import { fitToBill, paymentCautions } from '../../formats/ai/cautions';
import type { DraftedPayment } from '../../formats/ai/draft';
import { formatAmount, formatBillTiming, formatDay, formatMoney, sentence } from '../../i18n/format';
import { loadBillToPay, type BillToPay } from '../../services/aiChecks';
import type { ReceiptChanges } from '../../services/receipts';
import { PaymentForm } from '../payments/PaymentForm';
import { paymentFormValues, type LiveResult } from '../payments/paymentFormValues';
import { Cautions } from './Cautions';
import type { DraftProps } from './draftProps';
import { DraftSummary } from './DraftSummary';
import { forgetSentence } from './useSentence';

export interface TypedPayment {
  values: PaymentFormValues;
  receipts: ReceiptChanges;
  /** The bill that they were typed for. */
  billId: string;
}

interface PaymentDraftProps extends DraftProps<DraftedPayment, TypedPayment> {
  /** Empty until one is chosen. */
  billId: string;
  onBill: (id: string) => void;
}

export function PaymentDraft(props: PaymentDraftProps): ReactElement {
  const start = useSnapshot(async (ports, today) => ({
    first: await loadBillToPay(ports, props.billId, props.drafted?.paidOn ?? today),
  }));
  return <Loaded query={start}>{({ first }) => <DraftForm {...props} first={first} />}</Loaded>;
}

function DraftForm({ first, ...props }: PaymentDraftProps & { first: BillToPay | null }): ReactElement {
  const { labels, intro, said, drafted, typed, onTyped, otherAmount, isEdited, billId, onBill } = props;
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const live = useBillToPay(billId, drafted?.paidOn ?? today);
  // Only ever the bill that the picker shows, even while another is loading, and the freshest copy of it.
  const chosen = [live.isStale ? null : live.data, first, live.data].find((loaded) => loaded?.bill.id === billId);

  const fitted = drafted && {
    ...drafted,
    ...(first?.bill.id === drafted.billId ? fitToBill(said, drafted.amount, first.bill) : { isFinal: false }),
  };
  const values = typed
    ? { ...typed.values, ...(typed.billId !== billId && { isFinal: false, alsoLater: false }) }
    : { ...paymentFormValues(fitted ?? {}, first, today, ports.locale.decimalMark), isFinal: fitted?.isFinal ?? false };
  const ownAmount = typed || fitted ? values.amount : '';

  function review(around: BillToPay, result: LiveResult | null, paidOn: string): ReactElement {
    const { bill } = around;
    const form = { amount: result?.amount, overpaid: result?.after.overpaid ?? 0, paidOn };
    return (
      <>
        <DraftSummary
          bill={bill}
          category={around.category}
          facts={[sentence(formatBillTiming(bill, today)), bill.company]}
        >
          {result && (
            <Txt>
              {t('ai.draft.balance', {
                before: formatAmount(bill.remaining, bill),
                after: formatMoney(result.after.remaining, bill.currency),
              })}
            </Txt>
          )}
        </DraftSummary>
        <Cautions cautions={paymentCautions(said, fitted, form, around)} />
      </>
    );
  }

  return (
    <PaymentForm
      labels={labels}
      bill={chosen?.bill ?? null}
      initial={{ ...values, amount: ownAmount || otherAmount || values.amount }}
      initialReceipts={typed?.receipts}
      isEdited={isEdited}
      onValues={(changed, receipts) => onTyped({ values: changed, receipts, billId })}
      onSaved={() => forgetSentence(ports)}
      header={(result, paidOn) => (
        <>
          {intro}
          <BillPicker first={first?.bill} value={billId} onChange={onBill} />
          {chosen && review(chosen, result, paidOn)}
        </>
      )}
    />
  );
}

interface BillPickerProps {
  first: Bill | undefined;
  value: string;
  onChange: (id: string) => void;
}

function BillPicker({ first, value, onChange }: BillPickerProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  // The draft shows first. What may be a long list of other bills follows, and is not drawn again for each keystroke.
  const choices = useDeferredValue(useBillChoices().data, null);
  return useMemo(() => {
    const options = (choices ?? (first ? [first] : [])).map(({ id, title, dueDate, remaining, currency }) => ({
      value: id,
      label: `${title} · ${formatDay(dueDate, today)} · ${formatMoney(remaining, currency)}`,
    }));
    return (
      <SelectField
        label={t('ai.draft.forBill')}
        options={[{ value: '', label: t('ai.draft.chooseBill') }, ...options]}
        value={value}
        onChange={onChange}
      />
    );
  }, [choices, first, value, onChange, today, t]);
}
