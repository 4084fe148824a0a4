import type { FlashListProps } from '@shopify/flash-list';
import { useRef, useState, type Ref } from 'react';
import type { View } from 'react-native';
import { isSteppingThrough, restoreReadingOrder } from './readingOrder';

/** Holding a row in place when others arrive above it would push the header out of sight. */
const FROM_THE_TOP = { disabled: true };
/** About a screenful at once, instead of two rows and a layout pass at a time. */
const FIRST_PASS = { initialDrawBatchSize: 9 };
const DRAW_DISTANCE = 250;

type Shared = 'drawDistance' | 'overrideProps' | 'maintainVisibleContentPosition' | 'onScroll' | 'onCommitLayoutEffect';

interface RowsInSight {
  /** For the view around the list. */
  frame: { ref: Ref<View>; onFocus: () => void };
  list: Required<Pick<FlashListProps<unknown>, Shared>>;
}

/** Until it is scrolled or tabbed into, a list draws only the rows in sight. Under another `name` it starts over. */
export function useRowsInSight(name = ''): RowsInSight {
  const ref = useRef<View>(null);
  const [browsed, setBrowsed] = useState<string>();
  return {
    frame: { ref, onFocus: () => isSteppingThrough() && setBrowsed(name) },
    list: {
      drawDistance: browsed === name ? DRAW_DISTANCE : 0,
      overrideProps: FIRST_PASS,
      maintainVisibleContentPosition: FROM_THE_TOP,
      onScroll: ({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setBrowsed(name),
      onCommitLayoutEffect: () => restoreReadingOrder(ref.current),
    },
  };
}
