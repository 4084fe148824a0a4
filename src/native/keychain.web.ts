import type { BoundKey } from '../formats/ai/endpoint';
import type { Keychain } from './contracts/keychain';

// A browser has no keychain, so the key lasts only as long as the page.
let held: BoundKey | null = null;

export const keychain: Keychain = {
  read: async () => held,
  write: async (key) => void (held = key),
  clear: async () => void (held = null),
};
