import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface Selection {
  /** The ids of the ticked bills, or null when nothing is being selected. They stay ticked from one search to the next. */
  selected: ReadonlySet<string> | null;
  select: (ids: ReadonlySet<string> | null) => void;
  toggle: (id: string) => void;
}

export function useSelection(isPossible: boolean): Selection {
  const [selected, select] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selected !== null;
  if (isSelecting && !isPossible) select(null);

  const toggle = useCallback((id: string) => {
    select((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        select(null);
        return true;
      });
      return () => back.remove();
    }, [isSelecting]),
  );
  return { selected, select, toggle };
}
