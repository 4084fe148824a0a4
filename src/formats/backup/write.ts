import {
  BILL_FIELDS,
  fieldNames,
  PAYDAY_FIELDS,
  PAYMENT_FIELDS,
  SERIES_FIELDS,
  type FieldRule,
  type FieldTable,
} from '../../domain/fieldTables';
import { majorUnits } from '../../domain/money/amounts';
import type { Household, Instalment, Instant } from '../../domain/records';

export const BACKUP_VERSION = 1;

/** Version 1 has these in every record, empty or derived as they may be. */
const ALWAYS_WRITTEN = new Set(['company', 'notes', 'reference', 'seriesId', 'nextBillId', 'status', 'paidAmount']);

function fileValue({ kind }: FieldRule<unknown>, value: unknown): unknown {
  if (kind === 'instalments')
    return (value as Instalment[]).map(({ day, amount }) => ({ day, amount: majorUnits(amount) }));
  return kind === 'amount' && value !== null ? majorUnits(value as number) : value;
}

/** An optional field is left out while it holds what a reader would assume. */
function fileRecords<Row>(records: readonly Row[], table: FieldTable<Row>): object[] {
  const fields = fieldNames(table)
    .map((key) => ({ key, rule: table[key], always: ALWAYS_WRITTEN.has(key) }))
    .filter(({ rule, always }) => always || !rule.derived);
  return records.map((record) => {
    const written: Record<string, unknown> = {};
    for (const { key, rule, always } of fields) {
      const value = record[key];
      const isAssumed =
        value === rule.absent || (rule.absent !== undefined && Array.isArray(value) && value.length === 0);
      if (always || !isAssumed) written[key] = fileValue(rule, value);
    }
    return written;
  });
}

export function backupJson(
  { bills, payments, series, paydays, categories, settings, caughtUpOn }: Household,
  exportedAt: Instant,
): { bills: object[]; payments: object[]; [other: string]: unknown } {
  return {
    version: BACKUP_VERSION,
    exportedAt,
    bills: fileRecords(bills, BILL_FIELDS),
    payments: fileRecords(payments, PAYMENT_FIELDS),
    categories,
    settings,
    series: fileRecords(series, SERIES_FIELDS),
    paydays: fileRecords(paydays, PAYDAY_FIELDS),
    caughtUpOn,
  };
}

export function writeBackup(household: Household, exportedAt: Instant): string {
  return JSON.stringify(backupJson(household, exportedAt));
}
