import { readInstant, readStoredDay } from '../../domain/fields';
import type { FieldTable } from '../../domain/fieldTables';
import type { BillFacts, Household, Instant, SeriesFacts } from '../../domain/records';

export interface Backup extends Omit<Household, 'bills' | 'series'> {
  exportedAt: Instant;
  bills: BillFacts[];
  series: SeriesFacts[];
}

export const HEAD_FIELDS: FieldTable<Pick<Backup, 'exportedAt' | 'caughtUpOn'>> = {
  exportedAt: { kind: 'text', read: readInstant },
  caughtUpOn: { kind: 'text', read: readStoredDay, absent: null },
};
