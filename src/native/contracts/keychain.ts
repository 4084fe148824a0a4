import type { BoundKey } from '../../formats/ai/endpoint';

export interface Keychain {
  read(): Promise<BoundKey | null>;
  write(key: BoundKey): Promise<void>;
  clear(): Promise<void>;
}
