import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../design/tokens';
import { useHasDrawn } from './BelowFold';
import { CardCell } from './CardCell';
import { layout } from './layout';
import { restoreReadingOrder } from './readingOrder';

interface CardListProps<Row> {
  header: ReactElement;
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  onEndReached?: () => void;
  children: (row: Row) => ReactNode;
}

/** Holding a row in place when others arrive above it would push the header out of sight. */
export const FROM_THE_TOP = { disabled: true };
/** About a screenful at once, instead of two rows and a layout pass at a time. */
export const FIRST_PASS = { initialDrawBatchSize: 9 };
export const DRAW_DISTANCE = 250;

/** A page of any number of rows in one card, under a header that scrolls with them. */
export function CardList<Row>({ header, rows, keyOf, onEndReached, children }: CardListProps<Row>): ReactElement {
  const frame = useRef<View>(null);
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const drawDistance = useHasDrawn() ? DRAW_DISTANCE : 0;
  return (
    <View ref={frame} style={[layout.fill, layout.capped]}>
      <FlashList
        data={rows}
        keyExtractor={keyOf}
        overrideProps={FIRST_PASS}
        drawDistance={drawDistance}
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onCommitLayoutEffect={() => restoreReadingOrder(frame.current)}
        renderItem={({ item, index }) => (
          <CardCell first={index === 0} last={index === rows.length - 1}>
            {children(item)}
          </CardCell>
        )}
      />
    </View>
  );
}
