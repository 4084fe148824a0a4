import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../design/tokens';
import { CardCell } from './CardCell';
import { layout } from './layout';
import { useRowsInSight } from './useRowsInSight';

interface CardListProps<Row> {
  header: ReactElement;
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  onEndReached?: () => void;
  children: (row: Row) => ReactNode;
}

/** A page of any number of rows in one card, under a header that scrolls with them. */
export function CardList<Row>({ header, rows, keyOf, onEndReached, children }: CardListProps<Row>): ReactElement {
  const inSight = useRowsInSight();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <View {...inSight.frame} style={[layout.fill, layout.capped]}>
      <FlashList
        {...inSight.list}
        data={rows}
        keyExtractor={keyOf}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        renderItem={({ item, index }) => (
          <CardCell first={index === 0} last={index === rows.length - 1}>
            {children(item)}
          </CardCell>
        )}
      />
    </View>
  );
}
