import type { LockSettings } from '../domain/lock';
import { preference } from './preferences';

/** Null in a database where it was never set. */
export const lockPreference = preference<LockSettings | null>('lock', null);
