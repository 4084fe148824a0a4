export function addUnder<T, K>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addUnder(groups, keyOf(item), item);
  return groups;
}

export function chunks<T>(items: readonly T[], size: number): T[][] {
  const result: T[][] = [];
  for (let start = 0; start < items.length; start += size) result.push(items.slice(start, start + size));
  return result;
}

/** Orders by code unit, which is date order for days and instants. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function pick<T, Key extends keyof T>(record: T, keys: readonly Key[]): Pick<T, Key> {
  const picked = {} as Pick<T, Key>;
  for (const key of keys) picked[key] = record[key];
  return picked;
}

/** The entries of `changes` that `record` does not hold already. Lists are compared by content. */
export function differences<T extends object>(record: T, changes: Partial<T>): Partial<T> {
  const keys = (Object.keys(changes) as (keyof T)[]).filter(
    (key) => changes[key] !== record[key] && JSON.stringify(changes[key]) !== JSON.stringify(record[key]),
  );
  return pick(changes, keys);
}

export function differs<T extends object>(record: T, changes: Partial<T>): boolean {
  return Object.keys(differences(record, changes)).length > 0;
}
