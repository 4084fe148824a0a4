import { Refusal } from '../domain/problems';
import { t } from './t';

/** What to tell the user. Only the app's own words are shown, since a library's may hold anything. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const isFull = /disk is full|SQLITE_FULL|ENOSPC|no space|not enough space|quota/i.test(String(error));
  return t(isFull ? 'errors.storageFull' : 'errors.failed');
}
