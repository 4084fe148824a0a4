import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Pending } from '../../components/states';
import { useHasBills, useListing } from '../../context/billList';
import { useServices } from '../../context/Services';
import { useCategoriesById, useSettings } from '../../context/settings';
import { bestEffort } from '../../log/log';
import { learnWords } from '../../services/respell';
import { NoBills } from '../bills/NoBills';
import type { TabRoutes } from '../routes';
import { BillList } from './BillList';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { SelectionBar } from './SelectionBar';
import { useListChoices } from './useListChoices';
import { useSelection } from './useSelection';

export function BillListContainer({ route }: BottomTabScreenProps<TabRoutes, 'Bills'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ports } = useServices();
  const settings = useSettings().data;
  const categories = useCategoriesById();
  const hasBills = useHasBills().data;

  const choices = useListChoices(route.params?.filter, categories);
  const { view, filter, words } = choices;
  const { listing, isStale } = useListing({ view, filter, words });
  const canSelect = hasBills === true && (view === 'open' || view === 'all');
  const { selected, select, toggle } = useSelection(canSelect);
  const [sheetOpen, setSheetOpen] = useState(false);
  const openSheet = useCallback(() => setSheetOpen(true), []);

  // The tab is built ahead of use, and must not open on balances from then.
  const [opened, setOpened] = useState(false);
  const [shown, setShown] = useState(false);
  useFocusEffect(useCallback(() => setOpened(true), []));
  if (opened && !isStale && !shown) setShown(true);

  if (hasBills === false) {
    return (
      <Screen isTab title={t('tabs.Bills')}>
        <NoBills onAddBill={() => navigation.navigate('BillForm')} />
      </Screen>
    );
  }
  const selectButton = canSelect && (
    <Button
      kind="band"
      label={t(selected ? 'actions.cancel' : 'list.select.start')}
      onPress={() => select(selected ? null : new Set())}
    />
  );
  return (
    <Screen isTab title={t('tabs.Bills')} action={selectButton}>
      <ListControls
        choices={choices}
        onSearchFocus={() => void bestEffort('prepare search', () => learnWords(ports))}
        onFilters={openSheet}
      />
      {listing && categories && settings ? (
        <View aria-hidden={!shown} style={[layout.fill, !shown && layout.covered]}>
          <BillList
            {...listing}
            categories={categories}
            settings={settings}
            selected={selected}
            onToggle={toggle}
            browse={choices.browse}
            narrow={choices.narrow}
            setFilter={choices.setFilter}
            clear={choices.clear}
          />
        </View>
      ) : (
        <Pending />
      )}
      {listing && selected && <SelectionBar request={listing.request} selected={selected} onSelect={select} />}
      {sheetOpen && categories && (
        <FilterSheet
          initial={filter}
          categories={[...categories.values()]}
          onApply={choices.setFilter}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
