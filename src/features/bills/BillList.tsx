import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { BillRow } from '../../components/BillRow';
import { Button } from '../../components/Button';
import { layout, useCardStyles } from '../../components/layout';
import { LIST_ROW, restoreReadingOrder } from '../../components/readingOrder';
import { Scroll } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { themedStyles } from '../../design/theme';
import { GUTTER, RADIUS } from '../../design/tokens';
import type { Bill, Category, Day } from '../../domain/records';
import { t } from '../../i18n/t';
import type { ListRequest } from '../../services/billList';
import { searchKey, type ListResult } from './useBillSearch';

const DRAW_DISTANCE = 100;
/** About a screenful at once, instead of two rows and a layout pass at a time. */
const FIRST_PASS = { initialDrawBatchSize: 9 };

interface BillListProps {
  page: ListResult;
  categories: Category[];
  today: Day;
  dueSoonDays: number;
  onOpenBill: (id: string) => void;
  /** Asks for a larger window of the same search. */
  onGrow: (request: ListRequest) => void;
  onClear: () => void;
}

export const BillList = memo(function BillList({
  page,
  categories,
  today,
  dueSoonDays,
  onOpenBill,
  onGrow,
  onClear,
}: BillListProps): ReactElement {
  const styles = useStyles();
  const { divider } = useCardStyles();
  const list = useRef<FlashListRef<Bill>>(null);
  const frame = useRef<View>(null);
  const { bills, openAt, request } = page;
  const onEarlier = (): void => onGrow({ ...request, earlier: request.earlier * 2 + 30 });
  const onLater = (): void => onGrow({ ...request, limit: request.limit * 2 });

  // A new search starts at its first result. The list is kept, since its rows are cheaper to reuse than to build.
  const key = searchKey(request);
  const shownKey = useRef(key);
  const [firstOpenAt] = useState(openAt);
  useEffect(() => {
    if (shownKey.current === key) return;
    shownKey.current = key;
    if (openAt > 0) void list.current?.scrollToIndex({ index: openAt, animated: false });
    else list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [key, openAt]);

  if (bills.length === 0) {
    return (
      <Scroll>
        <EmptyState icon="search" title={t('list.noMatchTitle')} text={t('list.noMatch')}>
          <Button kind="tonal" label={t('list.clearAll')} onPress={onClear} />
        </EmptyState>
      </Scroll>
    );
  }

  return (
    <View ref={frame} style={[layout.fill, layout.capped]}>
      <FlashList
        ref={list}
        data={bills}
        keyExtractor={({ id }) => id}
        initialScrollIndex={firstOpenAt > 0 && firstOpenAt < bills.length ? firstOpenAt : undefined}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_PASS}
        keyboardShouldPersistTaps="handled"
        // A browser takes every scroll for a drag, even the one that a new search causes.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          page.hasEarlier ? <Button kind="text" icon="arrow-up" label={t('list.earlier')} onPress={onEarlier} /> : null
        }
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
