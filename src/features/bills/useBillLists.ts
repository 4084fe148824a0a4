import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { BillFilter, SearchWords } from '../../domain/search/filters';
import { isTyped, useBillSearch, type BillSearch } from './useBillSearch';

/** Matches every bill, so that the results have rows to build before a word is typed. */
const STAND_IN: SearchWords = [['']];

interface BillLists {
  listed: BillSearch;
  /** Present while the search box is in use. */
  found: BillSearch | undefined;
  /** The one to show. Neither, until the tab is opened and has caught up with any change since it was built. */
  front: BillSearch | undefined;
  onTyping: (typing: boolean) => void;
}

/** Search results are a second list, so that the first keystroke finds it built and the bills keep their place. */
export function useBillLists(filter: BillFilter, words: SearchWords): BillLists {
  const [typing, onTyping] = useState(false);
  const hasWords = words.length > 0;
  const inUse = typing || hasWords;
  const listed = useBillSearch({ filter, words: [] });
  const found = useBillSearch({ filter, words: hasWords ? words : STAND_IN }, inUse);
  const isFound = hasWords && (found.query.isError || isTyped(found.query.data));

  const [seen, setSeen] = useState(false);
  if (useIsFocused() && !seen && (listed.query.isError || !listed.query.isStale)) setSeen(true);

  const front = isFound ? found : listed;
  return { listed, found: inUse ? found : undefined, front: seen ? front : undefined, onTyping };
}
