import { groupBy } from '../../domain/collections';
import { lazily } from './words';

/**
 * Makes a function that hands out the stored records with a key, each only once, so that two equal rows in a file are
 * both kept. Among the first few it prefers one that `suits`.
 */
export function lookalikes<T extends { id: string }>(
  stored: readonly T[],
  claimed: Set<string>,
  keyOf: (record: T) => string,
): (key: string, suits?: (record: T) => boolean) => T | undefined {
  const index = lazily(() => groupBy(stored.filter(({ id }) => !claimed.has(id)).reverse(), keyOf));
  return (key, suits = () => true) => {
    const waiting = index().get(key) ?? [];
    const skipped = Math.max(waiting.slice(-20).reverse().findIndex(suits), 0);
    const [record] = waiting.splice(-1 - skipped, 1);
    if (record) claimed.add(record.id);
    return record;
  };
}
