import type { DeviceLock } from './contracts/lock';

/** Whoever can use a browser can read what it stores, so a lock on the page would protect nothing. */
export const deviceLock: DeviceLock = {
  ability: async () => 'unavailable',
  authenticate: async () => false,
  shield: async () => undefined,
  isMarked: () => false,
  mark: () => undefined,
};
