import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useHousehold } from '../../context/Household';
import { useCategories, useSettings } from '../../context/queries';
import { activeFilterCount, searchWords, selectsEveryBill, type BillFilter } from '../../domain/filters';
import { t } from '../../i18n/t';
import type { TabRoutes } from '../../navigation/routes';
import { readySearch, type ListRequest } from '../../services/billList';
import { BillList } from './BillList';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { NoBills, NoMatch } from './NoBills';
import { searchKey, useBillSearch, type ListResult } from './useBillSearch';

const FIRST_WINDOW = { limit: 30, earlier: 10 };

export function BillListContainer({ route }: BottomTabScreenProps<TabRoutes, 'Bills'>): ReactElement {
  return (
    <Screen isTab title={t('tabs.Bills')}>
      <SearchableBills given={route.params?.filter} />
    </Screen>
  );
}

function SearchableBills({ given }: { given: BillFilter | undefined }): ReactElement {
  const navigation = useNavigation();
  const { ports, today } = useHousehold();
  const categories = useCategories().data;
  const settings = useSettings().data;
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<BillFilter>({});
  const [sheetOpen, setSheetOpen] = useState(false);

  // "See all" on Home hands over a new filter object each time.
  const [handedOver, setHandedOver] = useState<BillFilter>();
  if (given && given !== handedOver) {
    setHandedOver(given);
    setFilter(given);
    setText('');
  }

  const selected = { filter, words: searchWords(text) };
  const [grown, setGrown] = useState<ListRequest>();
  const { limit, earlier } = grown && searchKey(grown) === searchKey(selected) ? grown : FIRST_WINDOW;
  const request = { ...selected, limit, earlier };
  const { query, searching } = useBillSearch(request);

  // The tab is built before it is opened. It shows nothing until it has caught up with any change since.
  const [seen, setSeen] = useState(false);
  if (useIsFocused() && !seen && (query.isError || !query.isStale)) setSeen(true);

  const openBill = useCallback((id: string) => navigation.navigate('Bill', { id }), [navigation]);
  const openSheet = useCallback(() => setSheetOpen(true), []);
  const clear = useCallback(() => {
    setText('');
    setFilter({});
  }, []);

  function results(shown: ListResult): ReactElement | null {
    if (!categories || !settings || searching) return null;
    if (shown.bills.length === 0) return seen ? <NoMatch onClear={clear} /> : null;
    return (
      <BillList
        page={shown}
        seen={seen}
        categories={categories}
        today={today}
        dueSoonDays={settings.dueSoonDays}
        onOpenBill={openBill}
        onGrow={setGrown}
      />
    );
  }

  const page = seen ? query.data : undefined;
  if (page?.total === 0 && selectsEveryBill(page.request)) {
    return <NoBills onAddBill={() => navigation.navigate('BillForm')} />;
  }
  return (
    <>
      <ListControls
        text={text}
        onText={setText}
        onFocus={() => void readySearch(ports, request, today)}
        filterCount={activeFilterCount(filter)}
        page={page}
        searching={searching}
        onFilters={openSheet}
        onClear={clear}
      />
      {(seen || query.isSuccess) && <Loaded query={query}>{results}</Loaded>}
      {sheetOpen && categories && (
        <FilterSheet initial={filter} categories={categories} onApply={setFilter} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
