import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { useStatementRecords } from '../../context/statement';
import { describeProblem } from '../../i18n/problems';
import type { StatementRecords } from '../../services/statementRecords';
import type { RouteProps } from '../routes';
import { StatementActions } from './StatementActions';
import { StatementSummary } from './StatementSummary';

export function StatementContainer({ route, navigation }: RouteProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState('');
  const query = useStatementRecords(
    year && 'seriesId' in route.params ? { ...route.params, year: Number(year) } : route.params,
  );

  const narrow = { label: t('statement.backToPayments'), onPress: navigation.goBack };

  function page(records: StatementRecords): ReactElement {
    const { currencies, years, refusal } = records;
    if (currencies.length === 0) {
      return (
        <EmptyState icon="file-text" title={t('statement.empty')}>
          <Button label={t('actions.close')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    const periods = years.map((each) => ({ value: String(each), label: t('statement.dueIn', { year: each }) }));
    return (
      <>
        {years.length > 1 && (
          <SelectField
            label={t('statement.period')}
            options={[{ value: '', label: t('statement.allBills') }, ...periods]}
            value={year}
            onChange={setYear}
          />
        )}
        <StatementSummary records={records} />
        {refusal ? (
          <Notice
            tone="soon"
            isAlert
            text={describeProblem(refusal)}
            action={'filter' in route.params ? narrow : undefined}
          />
        ) : (
          <StatementActions records={records} />
        )}
      </>
    );
  }

  return (
    <Screen title={t('statement.title')}>
      <Loaded query={query}>{(records) => <Scroll>{page(records)}</Scroll>}</Loaded>
    </Screen>
  );
}
