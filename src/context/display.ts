import { useSyncExternalStore } from 'react';
import type { Display } from '../domain/display';
import { appliedDisplay, displayChanges } from '../services/display';

const subscribe = (notify: () => void): (() => void) => displayChanges.subscribe(notify);

export function useDisplay(): Display {
  return useSyncExternalStore(subscribe, appliedDisplay);
}
