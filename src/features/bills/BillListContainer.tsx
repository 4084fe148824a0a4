import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useCategories, useSettings } from '../../context/queries';
import { useServices } from '../../context/Services';
import { activeFilterCount, searchWords, selectsEveryBill, type BillFilter } from '../../domain/search/filters';
import type { TabRoutes } from '../routes';
import { BillList } from './BillList';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { NoBills, NoMatch } from './NoBills';
import { useBillLists } from './useBillLists';
import type { BillSearch } from './useBillSearch';

export function BillListContainer({ route }: BottomTabScreenProps<TabRoutes, 'Bills'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.Bills')}>
      <SearchableBills given={route.params?.filter} />
    </Screen>
  );
}

function SearchableBills({ given }: { given: BillFilter | undefined }): ReactElement {
  const navigation = useNavigation();
  const { today } = useServices();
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

  const { listed, found, front, onTyping } = useBillLists(filter, searchWords(text));
  const openBill = useCallback((id: string) => navigation.navigate('Bill', { id }), [navigation]);
  const openSheet = useCallback(() => setSheetOpen(true), []);
  const clear = useCallback(() => {
    setText('');
    setFilter({});
  }, []);

  function results(search: BillSearch): ReactNode {
    const { query, searching, grow } = search;
    const shown = search === front;
    if (!categories || !settings || searching || !(shown || query.isSuccess)) return null;
    return (
      <Loaded query={query}>
        {(page) =>
          page.bills.length === 0 ? (
            shown && <NoMatch onClear={clear} />
          ) : (
            <BillList
              page={page}
              shown={shown}
              categories={categories}
              today={today}
              dueSoonDays={settings.dueSoonDays}
              onOpenBill={openBill}
              onGrow={grow}
            />
          )
        }
      </Loaded>
    );
  }

  const page = front?.query.data;
  if (page?.total === 0 && selectsEveryBill(page.request)) {
    return <NoBills onAddBill={() => navigation.navigate('BillForm')} />;
  }
  return (
    <>
      <ListControls
        text={text}
        onText={setText}
        onTyping={onTyping}
        filterCount={activeFilterCount(filter)}
        page={page}
        searching={front?.searching ?? false}
        onFilters={openSheet}
        onClear={clear}
      />
      <View style={layout.fill}>
        {results(listed)}
        {found && results(found)}
      </View>
      {sheetOpen && categories && (
        <FilterSheet initial={filter} categories={categories} onApply={setFilter} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
