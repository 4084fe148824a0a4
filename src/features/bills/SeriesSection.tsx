import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Row';
import { toastProblem, useAction } from '../../components/useAction';
import { useAnswering } from '../../components/useAnswering';
import { useServices } from '../../context/Services';
import { balanceOf } from '../../domain/bill/balance';
import type { Bill } from '../../domain/records';
import { isRunning } from '../../domain/series/periods';
import { formatDay, sentence } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import type { BillDetails } from '../../services/billDetail';
import { createNextBill } from '../../services/series';
import { announce } from '../announce';
import { nextBillNote } from '../payments/announcePayment';

/** The bill's place in its series, if it has one. */
export function SeriesSection({ details, onSkip }: { details: BillDetails; onSkip: () => void }): ReactNode {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const action = useAction(toastProblem);
  const answering = useAnswering();
  const { bill, series, earlier, later, today } = details;
  if (!series) return null;

  async function createNext(): Promise<void> {
    const done = await answering((answers) => createNextBill(ports, bill.id, answers));
    if (done) announce(ports, done, nextBillNote(done) || t('bill.nextCreated'));
  }

  const neighbour = (other: Bill | null, side: 'earlier' | 'later'): ReactNode =>
    other && (
      <LinkRow
        icon={side === 'earlier' ? 'corner-up-left' : 'corner-down-right'}
        title={t(`bill.${side}`)}
        caption={[
          sentence(t('due.on', { day: formatDay(other.dueDate, today) })),
          t(`status.${balanceOf(other, other.paidAmount, today).status}`),
        ].join(' · ')}
        onPress={() => navigation.dispatch(StackActions.replace('Bill', { id: other.id }))}
      />
    );
  const hasEnded = !isRunning(series);
  const outlook = hasEnded
    ? t('bill.seriesEnded')
    : later
      ? t('bill.seriesGoesOn')
      : t('bill.seriesNext', { day: formatDay(series.nextPeriod, today) });

  return (
    <Section title={t('bill.series')}>
      <RowGroup>
        <LinkRow
          icon="repeat"
          title={formatRecurrence(series.recurrence)}
          caption={outlook}
          onPress={() => navigation.navigate('Series', { id: series.id })}
        />
        {neighbour(earlier, 'earlier')}
        {neighbour(later, 'later')}
        {!later && <LinkRow isAction icon="plus" title={t('bill.createNext')} onPress={() => action.run(createNext)} />}
        {bill.paidAmount === 0 && <LinkRow isAction icon="skip-forward" title={t('bill.skip')} onPress={onSkip} />}
      </RowGroup>
      {hasEnded && !later && <Notice tone="muted" text={t('bill.lastOfSeries')} />}
    </Section>
  );
}
