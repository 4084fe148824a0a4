import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states';
import { activeFilters } from '../../domain/search/filters';
import type { ListRequest } from '../../services/billList';
import type { ListChoices } from './useListChoices';

const ICONS = { open: 'check-circle', paid: 'clock', recurring: 'repeat' } as const;

/** Why the list is empty, and what to do next. */
export function NoRows({
  request,
  clear,
  browse,
  narrow,
}: { request: ListRequest } & Pick<ListChoices, 'clear' | 'browse' | 'narrow'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view, filter, words } = request;
  if (view === 'all' || activeFilters(filter).length + words.length > 0) {
    return (
      <EmptyState icon="search" title={t('list.noMatchTitle')} text={t('list.noMatch')}>
        {view !== 'all' && <Button kind="tonal" label={t('list.lookInAll')} onPress={() => narrow('all')} />}
        <Button kind={view === 'all' ? 'tonal' : 'text'} label={t('list.clearAll')} onPress={clear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={ICONS[view]} title={t(`list.none.${view}`)} text={t(`list.noneHint.${view}`)}>
      {view === 'paid' ? (
        <Button kind="tonal" label={t('list.showOpen')} onPress={() => browse('open')} />
      ) : (
        <Button kind="tonal" label={t('list.addAnother')} onPress={() => navigation.navigate('BillForm')} />
      )}
    </EmptyState>
  );
}
