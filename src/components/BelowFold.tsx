import { useDeferredValue, type ReactNode } from 'react';

/** False in a component's first render, and true in one that follows without holding that one back. */
export function useHasDrawn(): boolean {
  return useDeferredValue(true, false);
}

/** For what lies past a phone's first screenful, so that the screen opens without waiting for it. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useHasDrawn() && children;
}
