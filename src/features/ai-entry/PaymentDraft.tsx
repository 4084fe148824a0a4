import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields/SelectField';
import { Card } from '../../components/layout';
import { Loaded } from '../../components/states';
import { Txt } from '../../components/Txt';
import { useBill, useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import { isDay } from '../../domain/calendar/days';
import type { Bill } from '../../domain/records';
import { likePayment, namesakes } from '../../formats/ai/cautions';
import type { DraftedPayment } from '../../formats/ai/draft';
import { formatDay, formatMoney, sentence } from '../../i18n/format';
import { loadOpenBills } from '../../services/aiEntry';
import { loadBill, type BillDetails } from '../../services/billDetail';
import { PaymentForm } from '../payments/PaymentForm';
import { paymentFormValues, type LiveResult } from '../payments/paymentFormValues';
import { amountCaution, Cautions, type DraftProps } from './Cautions';

export function PaymentDraft(props: DraftProps<DraftedPayment>): ReactElement {
  const start = useSnapshot(async (ports, today) => ({
    openBills: await loadOpenBills(ports),
    first: props.drafted ? await loadBill(ports, props.drafted.billId) : null,
  }));
  return <Loaded query={start}>{(loaded) => <DraftForm {...props} {...loaded} />}</Loaded>;
}

interface DraftFormProps extends DraftProps<DraftedPayment> {
  openBills: Bill[];
  first: BillDetails | null;
}

function DraftForm({ labels, intro, text, drafted, openBills, first }: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const [billId, setBillId] = useState(first?.bill.id ?? '');
  // Only ever the bill that the picker shows, even while another is loading.
  const details = [useBill(billId).data, first].find((loaded) => loaded?.bill.id === billId);
  const bill = details?.bill ?? null;

  // The draft shows first; what may be a long list of other bills follows.
  const listed = useDeferredValue(openBills, first ? [first.bill] : []);
  const picker = useMemo(() => {
    const options = listed.map(({ id, title, dueDate, remaining, currency }) => ({
      value: id,
      label: `${title} · ${formatDay(dueDate, today)} · ${formatMoney(remaining, currency)}`,
    }));
    return (
      <SelectField
        label={t('ai.draft.forBill')}
        options={[{ value: '', label: t('ai.draft.chooseBill') }, ...options]}
        value={billId}
        onChange={setBillId}
      />
    );
  }, [listed, billId, today, t]);

  function review({ bill: chosen, payments }: BillDetails, result: LiveResult | null, paidOn: string): ReactElement {
    const money = (cents: number): string => formatMoney(cents, chosen.currency);
    const like = result && isDay(paidOn) ? likePayment(payments, result.amount, paidOn) : undefined;
    const others = namesakes(chosen, openBills);
    return (
      <>
        <Card gap={2}>
          <Txt variant="strong">{chosen.title}</Txt>
          <Txt variant="caption" color="muted">
            {[sentence(t('due.on', { day: formatDay(chosen.dueDate) })), chosen.company, chosen.currency]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
          {result && (
            <Txt>
              {t('ai.draft.balance', { before: money(chosen.remaining), after: money(result.after.remaining) })}
            </Txt>
          )}
        </Card>
        <Cautions
          lines={[
            result && result.after.overpaid > 0 && t('ai.draft.overpays', { amount: money(result.after.overpaid) }),
            like && t('ai.draft.likePayment', { amount: money(like.amount), day: formatDay(like.paidOn, today) }),
            others.length > 0 &&
              t('ai.draft.namesakes', {
                count: others.length,
                days: others
                  .slice(0, 3)
                  .map(({ dueDate }) => formatDay(dueDate, today))
                  .join('; '),
              }),
            amountCaution(text, drafted?.amount, result?.amount, ports.locale.grouping),
          ]}
        />
      </>
    );
  }

  return (
    <PaymentForm
      labels={labels}
      bill={bill}
      initial={paymentFormValues(drafted ?? {}, first, today, ports.locale.decimalMark)}
      header={(result, paidOn) => (
        <>
          {intro}
          {picker}
          {details && review(details, result, paidOn)}
        </>
      )}
    />
  );
}
