import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { coverParts } from '../../domain/bill/instalments';
import type { Bill, Day } from '../../domain/records';
import { PartList } from './PartList';
import { PartRow } from './PartRow';

export function PlanSection({ bill, today }: { bill: Bill; today: Day }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('plan.title')}>
      <PartList parts={coverParts(bill.instalments, bill.paidAmount)}>
        {(part, number) => <PartRow key={number} part={part} number={number} currency={bill.currency} today={today} />}
      </PartList>
    </Section>
  );
}
