import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BillRow } from '../../components/BillRow';
import { Button } from '../../components/Button';
import { layout, useCardStyles } from '../../components/layout';
import { LIST_ROW, restoreReadingOrder } from '../../components/readingOrder';
import { themedStyles } from '../../design/theme';
import { GUTTER, RADIUS } from '../../design/tokens';
import type { Bill, Category, Day } from '../../domain/records';
import { t } from '../../i18n/t';
import type { ListRequest } from '../../services/billList';
import type { ListResult } from './useBillSearch';
import { useListVisit } from './useListVisit';

const DRAW_DISTANCE = 200;
/** About a screenful at once, instead of two rows and a layout pass at a time. */
const FIRST_PASS = { initialDrawBatchSize: 9 };

interface BillListProps {
  page: ListResult;
  /** False while it is being built ahead of use, or waits behind another list. */
  shown: boolean;
  categories: Category[];
  today: Day;
  dueSoonDays: number;
  onOpenBill: (id: string) => void;
  /** Asks for a larger window of the same search. */
  onGrow: (request: ListRequest) => void;
}

export const BillList = memo(function BillList({
  page,
  shown,
  categories,
  today,
  dueSoonDays,
  onOpenBill,
  onGrow,
}: BillListProps): ReactElement {
  const styles = useStyles();
  const { divider } = useCardStyles();
  const list = useRef<FlashListRef<Bill>>(null);
  const frame = useRef<View>(null);
  const { bills, openAt, request } = page;
  const onEarlier = (): void => onGrow({ ...request, earlier: request.earlier * 2 + 30 });
  const onLater = (): void => onGrow({ ...request, limit: request.limit * 2 });

  const { browse, ...visit } = useListVisit(page);

  // Records may have changed since it was built, and a view that is out of sight may not have scrolled.
  const wasShown = useRef(shown);
  useLayoutEffect(() => {
    if (!shown || wasShown.current) return;
    wasShown.current = true;
    if (openAt > 0 || visit.isBrowsed) void list.current?.scrollToIndex({ index: openAt, animated: false });
  }, [shown, openAt, visit.isBrowsed]);

  return (
    <View ref={frame} aria-hidden={!shown} onFocus={browse} style={[StyleSheet.absoluteFill, !shown && layout.covered]}>
      <View style={[layout.fill, layout.capped]}>
        <FlashList
          key={visit.listKey}
          ref={list}
          data={bills}
          // FlashList holds a known key in place, which must not carry over into another search.
          keyExtractor={({ id }) => visit.search + id}
          initialScrollIndex={visit.openAt > 0 && visit.openAt < bills.length ? visit.openAt : undefined}
          // A keystroke draws only the rows in sight.
          drawDistance={visit.isBrowsed ? DRAW_DISTANCE : 0}
          maxItemsInRecyclePool={1}
          overrideProps={FIRST_PASS}
          keyboardShouldPersistTaps="handled"
          // A browser takes every scroll for a drag, even the one that a new search causes.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            page.hasEarlier ? (
              <Button kind="text" icon="arrow-up" label={t('list.earlier')} onPress={onEarlier} />
            ) : null
          }
          onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && browse()}
          onEndReached={page.hasLater ? onLater : undefined}
          onCommitLayoutEffect={() => restoreReadingOrder(frame.current)}
          onEndReachedThreshold={1}
          renderItem={({ item, index }) => (
            <View
              testID={LIST_ROW}
              style={[styles.row, index === 0 && styles.first, index === bills.length - 1 && styles.last]}
            >
              {index > 0 && <View style={divider} />}
              <BillRow
                bill={item}
                category={categories.find(({ id }) => id === item.categoryId)}
                today={today}
                dueSoonDays={dueSoonDays}
                onOpen={onOpenBill}
              />
            </View>
          )}
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  row: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
