import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsOf } from '../../components/fields/SelectField';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { useServices } from '../../context/Services';
import type { BillFormValues } from '../../domain/bill/billForm';
import { decimalText } from '../../domain/money/amounts';
import { figuresIn } from '../../formats/ai/sentence';
import { formatDay } from '../../i18n/format';
import { type UnsentBill } from '../../services/aiChecks';
import type { RouteProps } from '../routes';
import { BillDraft } from './BillDraft';
import { PaymentDraft, type TypedPayment } from './PaymentDraft';

const KINDS = ['bill', 'payment'] as const;
type Kind = (typeof KINDS)[number];

interface Typed {
  bill?: BillFormValues;
  payment?: TypedPayment;
}

export function DraftContainer({ route }: RouteProps<'Draft'>): ReactElement {
  const { text, draft, unsent } = route.params;
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { grouping, decimalMark } = ports.locale;
  const bill = draft.action === 'create_bill' ? draft.bill : undefined;
  const payment = draft.action === 'record_payment' ? draft : undefined;
  const [billId, setBillId] = useState(payment?.billId ?? '');
  const [isPicked, setIsPicked] = useState(false);
  // Each keystroke is noted without a render, and handed over only when the kind changes.
  const latest = useRef<Typed>({});
  const [{ kind, typed }, setShown] = useState<{ kind: Kind; typed: Typed }>({
    kind: payment || (!bill && unsent && unsent.reason !== 'paid') ? 'payment' : 'bill',
    typed: {},
  });
  const switchTo = (next: Kind): void => setShown({ kind: next, typed: { ...latest.current } });

  function pick(id: string): void {
    setBillId(id);
    setIsPicked(true);
    switchTo('payment');
  }

  const flaw = draft.action === 'invalid' ? draft.flaw : undefined;
  const intro = (
    <Stack gap={8}>
      <Notice tone="muted" text={t('ai.draft.notSaved')} detail={t('ai.draft.youTyped', { text })} />
      {!bill && !payment && (flaw || !unsent) && (
        <Notice
          tone="soon"
          isAlert
          text={t(draft.action === 'unclear' ? 'ai.draft.unclear' : 'ai.draft.invalid')}
          detail={[flaw && t(`ai.problems.${flaw}`), t('ai.draft.whatNext')].filter(Boolean).join(' ')}
        />
      )}
      {unsent && <UnsentNotice bill={unsent} onPick={kind === 'payment' && billId === unsent.id ? undefined : pick} />}
      <Segments
        label={t('ai.draft.kind')}
        options={optionsOf(KINDS, (value) => t(`ai.draft.kinds.${value}`))}
        value={kind}
        onChange={switchTo}
      />
    </Stack>
  );

  const figures = figuresIn(text, grouping);
  // Once the user has said which bill the sentence meant, its only figure is the amount.
  const draftedAmount = (bill ?? payment)?.amount ?? (isPicked && figures.length === 1 ? figures[0] : undefined);
  const shared = {
    labels: { title: t(`ai.draft.${kind}`), save: t('ai.draft.confirm'), cancel: t('ai.draft.discard') },
    intro,
    said: { text, today, grouping },
    isEdited: Boolean(typed.bill ?? typed.payment),
    otherAmount:
      (kind === 'bill' ? typed.payment?.values : typed.bill)?.amount ??
      (draftedAmount ? decimalText(draftedAmount, decimalMark) : ''),
  };
  return kind === 'bill' ? (
    <BillDraft {...shared} drafted={bill} typed={typed.bill} onTyped={(values) => (latest.current.bill = values)} />
  ) : (
    <PaymentDraft
      key={String(isPicked)}
      {...shared}
      drafted={payment}
      typed={typed.payment}
      onTyped={(values) => (latest.current.payment = values)}
      billId={billId}
      onBill={setBillId}
    />
  );
}

function UnsentNotice({ bill, onPick }: { bill: UnsentBill; onPick?: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const { id, title, dueDate, lastPaidOn, reason } = bill;
  const days = { due: formatDay(dueDate, today), paidOn: formatDay(lastPaidOn ?? today, today) };
  const action = onPick && reason !== 'paid' ? { label: t('ai.unsent.choose'), onPress: () => onPick(id) } : undefined;
  return <Notice tone="soon" isAlert text={t(`ai.unsent.${reason}`, { title, ...days })} action={action} />;
}
