import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ListItem } from './listItems';

/**
 * Another list starts at its top, and so does one with a new first bill. Any other change keeps the user's place,
 * and clearing a search returns to it. Gives the function to call on each scroll.
 */
export function usePlace(
  list: RefObject<FlashListRef<ListItem> | null>,
  name: string,
  isSearch: boolean,
  items: ListItem[],
): () => void {
  const shownName = useRef(name);
  const unsearched = useRef({ name, items, index: 0 });

  useLayoutEffect(() => {
    const isAnother = shownName.current !== name;
    shownName.current = name;
    const before = unsearched.current;
    const first = items.find(({ kind }) => kind !== 'month');
    const keepsPlace = isSearch
      ? !isAnother
      : before.name === name && before.items.some(({ key }) => key === first?.key);
    const index = keepsPlace ? Math.min(before.index, items.length - 1) : 0;
    if (!isSearch) unsearched.current = { name, items, index };
    if (keepsPlace && !isAnother) return;
    if (index > 0) void list.current?.scrollToIndex({ index, animated: false });
    else list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, name, isSearch, items]);

  return () => {
    if (!isSearch) unsearched.current.index = list.current?.getFirstVisibleIndex() ?? 0;
  };
}
