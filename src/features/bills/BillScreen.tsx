import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { BillTile } from '../../components/BillTile';
import { Button } from '../../components/Button';
import { Inline, layout, RowGroup, Section, Stack } from '../../components/layout';
import { FactRow, LinkRow } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import { Heading, Txt } from '../../components/Txt';
import { overdueAmount } from '../../domain/dues/dues';
import { categoryLabel } from '../../i18n/categories';
import { formatBillTiming, formatDay, formatOffset, sentence } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import type { BillDetails } from '../../services/billDetail';
import { PlanSection } from '../instalments/PlanSection';
import { PayButtons } from '../payments/PayButtons';
import { Timeline } from '../payments/Timeline';
import { BalanceCard } from './BalanceCard';
import { SeriesSection } from './SeriesSection';

interface BillScreenProps {
  details: BillDetails;
  onSkip: () => void;
  onDelete: () => void;
}

export function BillScreen({ details, onSkip, onDelete }: BillScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bill, category, today } = details;
  const hasPlan = bill.instalments.length > 0;
  const openPlan = (): void => navigation.navigate('Instalments', { billId: bill.id });

  return (
    <Scroll>
      <Inline>
        <BillTile bill={bill} category={category} />
        <Stack gap={0} style={layout.grow}>
          <Heading variant={bill.title.length > 24 ? 'section' : 'title'}>{bill.title}</Heading>
          <Txt color={overdueAmount(bill, today) > 0 ? 'overdue' : 'muted'}>
            {sentence(formatBillTiming(bill, today))}
          </Txt>
        </Stack>
      </Inline>
      <BalanceCard
        bill={bill}
        today={today}
        onConfirmAmount={() => navigation.navigate('ConfirmAmount', { billId: bill.id })}
      />
      <PayButtons bill={bill} today={today} />
      <Timeline details={details} />
      {hasPlan && <PlanSection bill={bill} today={today} />}
      <RowGroup>
        {bill.remaining > 0 && (
          <LinkRow icon="layers" title={t(hasPlan ? 'plan.change' : 'plan.start')} onPress={openPlan} />
        )}
        <LinkRow
          icon="printer"
          title={t('bill.statement')}
          onPress={() => navigation.navigate('Statement', { billId: bill.id })}
        />
      </RowGroup>
      <BelowFold>
        <SeriesSection details={details} onSkip={onSkip} />
        <Facts details={details} />
        <Button kind="danger" icon="trash-2" label={t('actions.delete')} onPress={onDelete} />
      </BelowFold>
    </Scroll>
  );
}

function Facts({ details: { bill, category } }: { details: BillDetails }): ReactElement {
  const { t } = useTranslation();
  const reminders =
    bill.reminderMode === 'custom'
      ? bill.reminderOffsets.map(formatOffset).join(', ')
      : t(`reminderMode.${bill.reminderMode}`);
  return (
    <Section title={t('bill.details')}>
      <RowGroup>
        <FactRow label={t('bill.dueDate')} value={formatDay(bill.dueDate)} />
        {category && <FactRow label={t('bill.category')} value={categoryLabel(category)} />}
        {bill.company !== null && <FactRow label={t('bill.company')} value={bill.company} />}
        <FactRow label={t('bill.recurrence')} value={formatRecurrence(bill.recurrence)} />
        <FactRow label={t('bill.reminders')} value={reminders} />
        {bill.notes !== null && <FactRow label={t('bill.notes')} value={bill.notes} />}
      </RowGroup>
    </Section>
  );
}
