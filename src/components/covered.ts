import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** True while the app lock hides the app. A Modal has a window of its own, so it must hide itself. */
export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}
