import { differs } from '../collections';

/** The records that an action changed. One that it made is only in `after`, and one that it removed only in `before`. */
export interface Difference<T> {
  before: T[];
  after: T[];
}

function without<T extends { id: string }>(records: readonly T[], others: readonly T[]): T[] {
  const ids = new Set(others.map(({ id }) => id));
  return records.filter(({ id }) => !ids.has(id));
}

export function added<T extends { id: string }>({ before, after }: Difference<T>): T[] {
  return without(after, before);
}

export function removed<T extends { id: string }>({ before, after }: Difference<T>): T[] {
  return without(before, after);
}

/** Records of one kind, by id and by parent, that remember how they were loaded. */
export class Tracked<T extends { id: string }> {
  private readonly loaded: ReadonlyMap<string, T>;
  private readonly records = new Map<string, T>();
  private readonly children = new Map<string | null, Map<string, T>>();

  constructor(
    records: readonly T[],
    private readonly parentOf: (record: T) => string | null = () => null,
  ) {
    for (const record of records) this.put(record);
    this.loaded = new Map(this.records);
  }

  find(id: string | null): T | undefined {
    return id === null ? undefined : this.records.get(id);
  }

  asLoaded(id: string): T | undefined {
    return this.loaded.get(id);
  }

  all(): T[] {
    return [...this.records.values()];
  }

  /** In the order that they were loaded or added. */
  of(parentId: string): T[] {
    return [...(this.children.get(parentId)?.values() ?? [])];
  }

  put(record: T): T {
    const parentId = this.parentOf(record);
    const old = this.records.get(record.id);
    if (old && this.parentOf(old) !== parentId) this.children.get(this.parentOf(old))?.delete(old.id);
    this.records.set(record.id, record);
    this.children.set(parentId, (this.children.get(parentId) ?? new Map<string, T>()).set(record.id, record));
    return record;
  }

  remove(id: string): void {
    const old = this.records.get(id);
    if (old) this.children.get(this.parentOf(old))?.delete(id);
    this.records.delete(id);
  }

  /** Changed records come before new ones, so that a period is given up before another bill takes it. */
  difference(): Difference<T> {
    const notIn = (others: ReadonlyMap<string, T>) => (record: T) => {
      const other = others.get(record.id);
      return other !== record && (!other || differs(other, record));
    };
    return {
      before: [...this.loaded.values()].filter(notIn(this.records)),
      after: this.all().filter(notIn(this.loaded)),
    };
  }

  /** Reverses a difference. False if any of its records is no longer as it left them. */
  revert(difference: Difference<T>): boolean {
    const isAsLeft = (record: T): boolean => {
      const now = this.records.get(record.id);
      return now !== undefined && !differs(record, now);
    };
    if (!difference.after.every(isAsLeft) || removed(difference).some(({ id }) => this.records.has(id))) return false;
    for (const { id } of added(difference)) this.remove(id);
    for (const record of difference.before) this.put(record);
    return true;
  }
}
