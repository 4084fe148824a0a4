import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useHousehold } from '../../context/Household';
import { useCategories, useSettings } from '../../context/queries';
import { activeFilterCount, searchWords, selectsEveryBill, type BillFilter } from '../../domain/filters';
import { t } from '../../i18n/t';
import type { TabRoutes } from '../../navigation/routes';
import type { ListRequest } from '../../services/billList';
import { BillList } from './BillList';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { NoBills } from './NoBills';
import { searchKey, useBillSearch } from './useBillSearch';

const FIRST_WINDOW = { limit: 30, earlier: 10 };

export function BillListContainer({ route }: BottomTabScreenProps<TabRoutes, 'Bills'>): ReactElement {
  const navigation = useNavigation();
  const { today } = useHousehold();
  const categories = useCategories().data;
  const settings = useSettings().data;
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<BillFilter>({});
  const [sheetOpen, setSheetOpen] = useState(false);

  // "See all" on Home hands over a new filter object each time.
  const [handedOver, setHandedOver] = useState<BillFilter>();
  if (route.params && route.params.filter !== handedOver) {
    setHandedOver(route.params.filter);
    setFilter(route.params.filter);
    setText('');
  }

  const selected = { filter, words: searchWords(text) };
  const [grown, setGrown] = useState<ListRequest>();
  const { limit, earlier } = grown && searchKey(grown) === searchKey(selected) ? grown : FIRST_WINDOW;
  const { query, searching } = useBillSearch({ ...selected, limit, earlier });
  const openBill = useCallback((id: string) => navigation.navigate('Bill', { id }), [navigation]);

  const clear = useCallback(() => {
    setText('');
    setFilter({});
  }, []);

  const page = query.data;
  const hasNoBills = page?.total === 0 && selectsEveryBill(page.request);
  return (
    <Screen isTab title={t('tabs.Bills')}>
      {hasNoBills ? (
        <NoBills onAddBill={() => navigation.navigate('BillForm')} />
      ) : (
        <>
          <ListControls
            text={text}
            onText={setText}
            filterCount={activeFilterCount(filter)}
            page={page}
            searching={searching}
            onFilters={() => setSheetOpen(true)}
            onClear={clear}
          />
          <Loaded query={query}>
            {(shown) =>
              categories &&
              settings &&
              !searching && (
                <BillList
                  page={shown}
                  categories={categories}
                  today={today}
                  dueSoonDays={settings.dueSoonDays}
                  onOpenBill={openBill}
                  onGrow={setGrown}
                  onClear={clear}
                />
              )
            }
          </Loaded>
        </>
      )}
      {sheetOpen && categories && (
        <FilterSheet initial={filter} categories={categories} onApply={setFilter} onClose={() => setSheetOpen(false)} />
      )}
    </Screen>
  );
}
