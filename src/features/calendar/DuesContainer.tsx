import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/CardList';
import { dueKey } from '../../components/DueRow';
import { Card, Inline, Stack } from '../../components/layout';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { Txt } from '../../components/Txt';
import { useDues } from '../../context/calendar';
import { GUTTER } from '../../design/tokens';
import { formatMoney } from '../../i18n/format';
import type { DuesOverview } from '../../services/calendar';
import { usePayBill } from '../payments/usePayBill';
import type { RouteProps } from '../routes';
import { ListedDue } from './ListedDue';
import { Shares } from './Shares';

const FIRST_ROWS = 30;

export function DuesContainer({ route }: RouteProps<'Dues'>): ReactElement {
  const { title, ...query } = route.params;
  const [limit, setLimit] = useState(FIRST_ROWS);
  return (
    <Screen title={title}>
      <Loaded query={useDues(query, limit)}>
        {(page) => <DueList page={page} openOnly={query.openOnly} onLimit={setLimit} />}
      </Loaded>
    </Screen>
  );
}

interface DueListProps {
  page: DuesOverview;
  openOnly: boolean | undefined;
  onLimit: (rows: number) => void;
}

function DueList({ page, openOnly, onLimit }: DueListProps): ReactElement {
  const { t } = useTranslation();
  const pay = usePayBill();
  const { dues, count, totals, overdue } = page;
  if (count === 0) {
    return (
      <Scroll>
        <EmptyState icon="check-circle" title={t(openOnly ? 'dues.noneOpen' : 'dues.none')} />
      </Scroll>
    );
  }

  return (
    <CardList
      rows={dues}
      keyOf={dueKey}
      onEndReached={dues.length < count ? () => onLimit(dues.length * 2) : undefined}
      header={
        <Card gap={16} style={styles.totals}>
          {totals.map((total) => (
            <Stack key={total.currency} gap={8}>
              <Inline spread gap={8}>
                <Txt variant="amount">{formatMoney(openOnly ? total.remaining : total.amount, total.currency)}</Txt>
                <Txt color="muted">{t('counts.bills', { count: total.count })}</Txt>
              </Inline>
              <Shares
                total={total}
                paid={openOnly ? 0 : total.amount - total.remaining}
                overdue={overdue.find(({ currency }) => currency === total.currency)?.remaining ?? 0}
              />
            </Stack>
          ))}
        </Card>
      }
    >
      {(due) => <ListedDue due={due} context={page} onPay={pay} />}
    </CardList>
  );
}

const styles = StyleSheet.create({ totals: { marginVertical: GUTTER } });
