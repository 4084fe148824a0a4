import { readInstant, readStoredDay } from '../../domain/fields';
import type { FieldTable } from '../../domain/fieldTables';
import type { BillFacts, Household, Instant, SeriesFacts } from '../../domain/records';

/** A household without the values that are worked out from the rest. */
export interface Records extends Omit<Household, 'bills' | 'series'> {
  bills: BillFacts[];
  series: SeriesFacts[];
}

export interface Backup extends Records {
  exportedAt: Instant;
}

export const HEAD_FIELDS: FieldTable<Pick<Backup, 'exportedAt' | 'caughtUpOn'>> = {
  exportedAt: { kind: 'text', read: readInstant },
  caughtUpOn: { kind: 'text', read: readStoredDay, absent: null },
};
