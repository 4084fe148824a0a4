import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { CardCell } from '../../components/CardCell';
import { layout, Stack } from '../../components/layout';
import { useRowsInSight } from '../../components/useRowsInSight';
import type { Listing } from '../../context/billList';
import { useServices } from '../../context/Services';
import { GUTTER } from '../../design/tokens';
import type { Category, Settings } from '../../domain/records';
import { activeFilters } from '../../domain/search/filters';
import { formatMonth, sentence } from '../../i18n/format';
import { t } from '../../i18n/t';
import { BillRow } from './BillRow';
import { FilterChips } from './FilterChips';
import { Headline } from './Headline';
import { listItems, type CellItem, type ListItem } from './listItems';
import { GroupHeading, RestRow } from './MonthRows';
import { NoRows } from './NoRows';
import { SeriesRow } from './SeriesRow';
import type { ListChoices } from './useListChoices';
import { usePlace } from './usePlace';

interface BillListProps extends Listing, Pick<ListChoices, 'browse' | 'narrow' | 'setFilter' | 'clear'> {
  categories: ReadonlyMap<string, Category>;
  settings: Settings;
  /** Null unless bills are being selected. */
  selected: ReadonlySet<string> | null;
  onToggle: (id: string) => void;
}

function countOf({ request, summary, isSearching }: Listing): string {
  const { kind, count } = summary;
  if (isSearching) return t('list.searching');
  const bills = t(kind === 'cost' ? 'list.seriesCount' : 'counts.bills', { count });
  if (count === 0) return bills;
  if (request.forgiving) return t('list.nearMatches', { bills });
  // These figures are of some of the bills only.
  const isOfSome =
    kind === 'thisMonth' ||
    (kind === 'recentlyPaid' && !request.filter.recentlyPaid) ||
    (summary.kind === 'cost' && summary.hasEnded);
  return isOfSome ? t('list.inAll', { bills }) : bills;
}

export const BillList = memo(function BillList(props: BillListProps): ReactElement {
  const { request, pages, summary, isSearching, categories, settings, selected } = props;
  const { t } = useTranslation();
  const { today } = useServices();
  const list = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => listItems(pages, request, today), [pages, request, today]);
  const name = JSON.stringify(request);
  const inSight = useRowsInSight(name);
  const notePlace = usePlace(list, name, request.words.length > 0, items);

  function cellOf(item: CellItem): ReactElement {
    if (item.kind === 'rest') return <RestRow rest={item} today={today} />;
    if (item.kind === 'series')
      return <SeriesRow series={item.series} category={categories.get(item.series.categoryId)} today={today} />;
    const { id, categoryId } = item.row.source;
    return (
      <BillRow
        row={item.row}
        category={categories.get(categoryId)}
        today={today}
        dueSoonDays={settings.dueSoonDays}
        isSelected={selected?.has(id) ?? false}
        onToggle={selected ? props.onToggle : undefined}
      />
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'ended') return <GroupHeading title={t('series.ended')} />;
    if (item.kind === 'month')
      return <GroupHeading title={sentence(formatMonth(item.month))} totals={item.totals} left={item.left} />;
    return (
      <CardCell first={item.first} last={item.last}>
        {cellOf(item)}
      </CardCell>
    );
  }

  const { filter, words } = request;
  const header = (
    <Stack gap={6} style={[styles.header, items[0]?.kind === 'series' && styles.aboveCard]}>
      {activeFilters(filter).length > 0 && (
        <FilterChips filter={filter} category={categories.get(filter.categoryId ?? '')} onChange={props.setFilter} />
      )}
      <Headline
        summary={summary}
        count={countOf(props)}
        isBrief={words.length > 0 || items.length === 0 || selected !== null}
        currency={filter.currency ?? settings.currency}
        today={today}
      />
    </Stack>
  );

  return (
    <View {...inSight.frame} style={[layout.fill, layout.capped]}>
      <FlashList
        {...inSight.list}
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isSearching ? null : (
            <NoRows request={request} clear={props.clear} browse={props.browse} narrow={props.narrow} />
          )
        }
        maxItemsInRecyclePool={1}
        keyboardShouldPersistTaps="handled"
        // A browser takes every scroll for a drag, even the one that a new search causes.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        onScroll={(event) => {
          notePlace();
          inSight.list.onScroll(event);
        }}
        onEndReached={props.loadMore}
        onEndReachedThreshold={0.5}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { paddingTop: 4 },
  aboveCard: { paddingBottom: GUTTER },
});
