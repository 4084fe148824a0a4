import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { Card, Inline, layout, RowGroup, Section, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { CategoryTile, FactRow, LinkRow } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import { StatusChip } from '../../components/StatusChip';
import { Heading, Txt } from '../../components/Txt';
import { balanceOf } from '../../domain/bill/balance';
import type { Bill, Day } from '../../domain/records';
import { formatBillTiming, formatDay, formatMoney, formatOffset, sentence } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import type { BillDetails } from '../../services/billDetail';
import { PayButtons } from '../payments/PayButtons';
import { Timeline, type TimelineEvents } from '../payments/Timeline';

interface BillScreenProps extends TimelineEvents {
  details: BillDetails;
  today: Day;
  onEdit: () => void;
  onDelete: () => void;
  onCreateNext: () => void;
  onOpenBill: (id: string) => void;
}

export function BillScreen({
  details,
  today,
  onEdit,
  onDelete,
  onCreateNext,
  onOpenBill,
  ...events
}: BillScreenProps): ReactElement {
  const { t } = useTranslation();
  const { bill, category, earlier, later, series } = details;
  const canCreateNext = series !== null && !later;
  const neighbour = (other: Bill | null, side: 'earlier' | 'later'): ReactElement | null =>
    other && (
      <LinkRow
        icon={side === 'earlier' ? 'corner-up-left' : 'corner-down-right'}
        title={t(`bill.${side}`)}
        caption={`${sentence(t('due.on', { day: formatDay(other.dueDate) }))} · ${t(`status.${other.status}`)}`}
        onPress={() => onOpenBill(other.id)}
      />
    );
  const reminders =
    bill.reminderMode === 'custom'
      ? bill.reminderOffsets.map(formatOffset).join(', ')
      : t(`reminderMode.${bill.reminderMode}`);

  return (
    <Scroll>
      <Inline>
        <CategoryTile category={category} />
        <Stack gap={0} style={layout.grow}>
          <Heading variant={bill.title.length > 24 ? 'section' : 'title'}>{bill.title}</Heading>
          <Txt color={bill.status === 'overdue' ? 'overdue' : 'muted'}>{sentence(formatBillTiming(bill, today))}</Txt>
        </Stack>
      </Inline>
      <Balance bill={bill} today={today} />
      <Stack gap={8}>
        <PayButtons bill={bill} />
        <Inline wrap gap={8}>
          <Button kind="outlined" icon="edit-2" label={t('actions.edit')} onPress={onEdit} style={layout.share} />
          <Button kind="danger" icon="trash-2" label={t('actions.delete')} onPress={onDelete} style={layout.share} />
        </Inline>
      </Stack>
      <Timeline details={details} today={today} {...events} />
      {(earlier || later || canCreateNext) && (
        <Section title={t('bill.series')}>
          <RowGroup>
            {neighbour(earlier, 'earlier')}
            {neighbour(later, 'later')}
            {canCreateNext && <LinkRow icon="plus" title={t('bill.createNext')} onPress={onCreateNext} />}
          </RowGroup>
        </Section>
      )}
      <Section title={t('bill.details')}>
        <RowGroup>
          <FactRow label={t('bill.dueDate')} value={formatDay(bill.dueDate)} />
          {category && <FactRow label={t('bill.category')} value={category.name} />}
          {bill.company !== null && <FactRow label={t('bill.company')} value={bill.company} />}
          <FactRow label={t('bill.recurrence')} value={formatRecurrence(bill.recurrence)} />
          <FactRow label={t('bill.reminders')} value={reminders} />
          {bill.notes !== null && <FactRow label={t('bill.notes')} value={bill.notes} />}
        </RowGroup>
      </Section>
    </Scroll>
  );
}

function Balance({ bill, today }: { bill: Bill; today: Day }): ReactElement {
  const { t } = useTranslation();
  const { remaining, paidAmount, overpaid, progress, status } = balanceOf(bill, bill.paidAmount, today);
  const money = (cents: number): string => formatMoney(cents, bill.currency);
  return (
    <Card>
      <Figure isMain label={t('bill.remaining')} value={money(remaining)} />
      <Inline wrap>
        <Figure label={t('bill.amount')} value={money(bill.amount)} />
        <Figure label={t('bill.paid')} value={money(paidAmount)} />
      </Inline>
      <Bar name={t('bill.progress')} percent={progress} />
      <Inline spread>
        <StatusChip status={status} />
        <Txt variant="label" color="muted">
          {t('bill.percentPaid', { percent: progress })}
        </Txt>
      </Inline>
      {overpaid > 0 && <Notice tone="soon" text={t('bill.overpaid', { amount: money(overpaid) })} />}
    </Card>
  );
}

function Figure({ label, value, isMain }: { label: string; value: string; isMain?: boolean }): ReactElement {
  return (
    <Stack gap={0} accessible role="group" aria-label={`${label}: ${value}`} style={!isMain && layout.share}>
      <Txt variant="caption" color="muted">
        {label}
      </Txt>
      <Txt variant={isMain ? 'amount' : 'money'}>{value}</Txt>
    </Stack>
  );
}
