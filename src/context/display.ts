import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Display } from '../domain/display';
import { appliedDisplay, displayChanges, languageLoading } from '../services/display';

const subscribe = (notify: () => void): (() => void) => displayChanges.subscribe(notify);

export function useDisplay(): Display {
  return useSyncExternalStore(subscribe, appliedDisplay);
}

/** False until the launch's language has arrived or failed, so that nothing is drawn in English first. */
export function useHasLanguage(): boolean {
  const [loading, setLoading] = useState(languageLoading);
  useEffect(() => {
    void loading?.then(() => setLoading(undefined));
  }, [loading]);
  return !loading;
}
