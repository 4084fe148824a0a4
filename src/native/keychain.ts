import * as SecureStore from 'expo-secure-store';
import type { BoundKey } from '../formats/ai/endpoint';
import { logFailure } from '../log/log';
import type { Keychain } from './contracts/keychain';

const ENTRY = 'ai-entry-key';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  async read() {
    try {
      return JSON.parse((await SecureStore.getItemAsync(ENTRY, OPTIONS)) ?? 'null') as BoundKey | null;
    } catch (error) {
      // Android cannot decrypt an entry after a system restore; the user enters the key again.
      logFailure('read the key', error);
      return null;
    }
  },
  write: (key) => SecureStore.setItemAsync(ENTRY, JSON.stringify(key), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(ENTRY, OPTIONS),
};
