import { createContext, useContext } from 'react';
import type { AppLock } from '../services/lock';

export const LockContext = createContext<AppLock | null>(null);

export function useLock(): AppLock {
  const lock = useContext(LockContext);
  if (!lock) throw new Error('useLock needs a LockGate');
  return lock;
}
