import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../design/theme';
import { GUTTER, RADIUS } from '../design/tokens';
import { layout, useCardStyles } from './layout';
import { LIST_ROW, restoreReadingOrder } from './readingOrder';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's piece of a card, for a list too long to draw whole. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  const styles = useStyles();
  const { divider } = useCardStyles();
  return (
    <View testID={LIST_ROW} style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={divider} />}
      {children}
    </View>
  );
}

interface CardListProps<Row> {
  header: ReactElement;
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  onEndReached?: () => void;
  children: (row: Row) => ReactNode;
}

/** Holding a row in place when others arrive above it would push the header out of sight. */
const FROM_THE_TOP = { disabled: true };

/** A page of any number of rows in one card, under a header that scrolls with them. */
export function CardList<Row>({ header, rows, keyOf, onEndReached, children }: CardListProps<Row>): ReactElement {
  const frame = useRef<View>(null);
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <View ref={frame} style={[layout.fill, layout.capped]}>
      <FlashList
        data={rows}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onCommitLayoutEffect={() => restoreReadingOrder(frame.current)}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
            {children(item)}
          </CardSlice>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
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
