import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/CardList';
import { dueKey } from '../../components/DueRow';
import { Card } from '../../components/layout';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { useDues } from '../../context/calendar';
import { GUTTER } from '../../design/tokens';
import type { DuePage } from '../../services/calendar';
import type { RowContext } from '../../services/rowContext';
import { usePayBill } from '../payments/usePayBill';
import type { RouteProps } from '../routes';
import { ListedDue } from './ListedDue';
import { TotalFigures } from './TotalFigures';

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
  page: DuePage & RowContext;
  openOnly: boolean | undefined;
  onLimit: (rows: number) => void;
}

function DueList({ page, openOnly, onLimit }: DueListProps): ReactElement {
  const { t } = useTranslation();
  const pay = usePayBill();
  const { dues, count, totals } = page;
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
            <TotalFigures key={total.currency} total={total} openOnly={openOnly} />
          ))}
        </Card>
      }
    >
      {(due) => <ListedDue due={due} context={page} onPay={pay} />}
    </CardList>
  );
}

const styles = StyleSheet.create({ totals: { marginVertical: GUTTER } });
