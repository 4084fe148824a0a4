import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { optionsOf } from '../../components/fields/SelectField';
import { Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { EmptyState } from '../../components/states';
import { useServices } from '../../context/Services';
import { useCategoriesById, type CategoriesById } from '../../context/settings';
import { usePayments } from '../../context/statistics';
import {
  ALL_TIME,
  PAYMENT_GROUPINGS,
  selectsEveryPayment,
  type PaymentFilter,
} from '../../domain/search/paymentFilter';
import { yearOf, yearSpan } from '../../domain/statistics/months';
import type { RouteProps } from '../routes';
import { PaymentControls } from './PaymentControls';
import { PaymentRow } from './PaymentRow';
import { PaymentShares, TotalPaid } from './PaymentTotals';

const VIEWS = ['list', ...PAYMENT_GROUPINGS] as const;

export function PaymentsContainer({ route, navigation }: RouteProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const [filter, setFilter] = useState<PaymentFilter>(route.params?.filter ?? yearSpan(yearOf(today)));
  const categories = useCategoriesById();
  const openStatement = (): void => navigation.navigate('Statement', { filter });
  return (
    <Screen
      title={t('paymentList.title')}
      action={<Button kind="band" label={t('statement.title')} onPress={openStatement} />}
    >
      {categories && <PaymentList filter={filter} categories={categories} onFilter={setFilter} />}
    </Screen>
  );
}

interface PaymentListProps {
  filter: PaymentFilter;
  categories: CategoriesById;
  onFilter: (filter: PaymentFilter) => void;
}

function PaymentList({ filter, categories, onFilter }: PaymentListProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const { pages = [], loadMore } = usePayments(filter);
  // The totals follow the first page, so that adding up a long history never holds back the rows.
  const [first] = pages;

  function narrow(narrower: PaymentFilter): void {
    onFilter(narrower);
    setView('list');
  }

  const header = (
    <Stack style={styles.header}>
      <PaymentControls filter={filter} categories={categories} onChange={onFilter} />
      {first?.lines.length === 0 ? (
        <NoPayments filter={filter} onFilter={onFilter} />
      ) : (
        first && (
          <>
            <TotalPaid filter={first.filter} />
            <Segments
              label={t('paymentList.view')}
              options={optionsOf(VIEWS, (each) => t(`paymentList.views.${each}`))}
              value={view}
              onChange={setView}
            />
            {view !== 'list' && (
              <PaymentShares filter={first.filter} by={view} categories={categories} onOpen={narrow} />
            )}
          </>
        )
      )}
    </Stack>
  );

  return (
    <CardList
      header={header}
      rows={view === 'list' ? pages.flatMap(({ lines }) => lines) : []}
      keyOf={({ id }) => id}
      onEndReached={view === 'list' ? loadMore : undefined}
    >
      {(line) => <PaymentRow line={line} />}
    </CardList>
  );
}

function NoPayments({ filter, onFilter }: Omit<PaymentListProps, 'categories'>): ReactElement {
  const { t } = useTranslation();
  if (selectsEveryPayment(filter))
    return <EmptyState icon="list" title={t('paymentList.none')} text={t('paymentList.noneYet')} />;
  return (
    <EmptyState icon="list" title={t('paymentList.none')} text={t('paymentList.noneHint')}>
      <Button label={t('paymentList.showAll')} onPress={() => onFilter(ALL_TIME)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 8, marginBottom: 12 } });
