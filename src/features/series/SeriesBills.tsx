import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Stack } from '../../components/layout';
import { PagedSection } from '../../components/Paged';
import { PressRow } from '../../components/Row';
import { StatusChip } from '../../components/StatusChip';
import { Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import { balanceOf } from '../../domain/bill/balance';
import type { Bill } from '../../domain/records';
import { formatAmount, formatDay } from '../../i18n/format';

/** Newest first, and by date, since they all have the series' title. */
export function SeriesBills({ bills }: { bills: readonly Bill[] }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const navigation = useNavigation();
  return (
    <PagedSection title={t('series.bills')} items={[...bills].reverse()} atFirst={6}>
      {(bill) => {
        const { status } = balanceOf(bill, bill.paidAmount, today);
        const [day, amount] = [formatDay(bill.dueDate, today), formatAmount(bill.amount, bill)];
        const left =
          bill.paidAmount > 0 && bill.remaining > 0 && t('dues.left', { amount: formatAmount(bill.remaining, bill) });
        return (
          <PressRow
            key={bill.id}
            name={[day, amount, t(`status.${status}`), left].filter(Boolean).join(', ')}
            leading={null}
            onPress={() => navigation.navigate('Bill', { id: bill.id })}
          >
            <Inline spread>
              <Inline wrap gap={8} style={{ flexShrink: 1 }}>
                <Txt variant="strong">{day}</Txt>
                <StatusChip status={status} />
              </Inline>
              <Stack gap={0} style={{ alignItems: 'flex-end' }}>
                <Txt variant="money">{amount}</Txt>
                {left !== false && (
                  <Txt variant="caption" color="muted">
                    {left}
                  </Txt>
                )}
              </Stack>
            </Inline>
          </PressRow>
        );
      }}
    </PagedSection>
  );
}
