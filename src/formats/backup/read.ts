import { z } from 'zod/v3';
import { tallyPayments, withBalance } from '../../domain/bill/balance';
import { checkInstalments } from '../../domain/bill/instalments';
import { dayOfMonth, FIRST_DAY } from '../../domain/calendar/days';
import { categoryNamed } from '../../domain/categories';
import { groupBy } from '../../domain/collections';
import { BUILT_IN_CATEGORIES } from '../../domain/defaults';
import {
  BILL_FIELDS,
  CATEGORY_FIELDS,
  PAYDAY_FIELDS,
  PAYMENT_FIELDS,
  SERIES_FIELDS,
  SETTINGS_FIELDS,
} from '../../domain/fieldTables';
import { problem, Refusal, type Problem } from '../../domain/problems';
import type {
  Bill,
  BillFacts,
  Category,
  Day,
  Household,
  Payday,
  Payment,
  Series,
  SeriesFacts,
  Settings,
} from '../../domain/records';
import { withLinks, withProgress } from '../../domain/series/periods';
import { seriesFromChains } from '../../domain/series/upgrade';
import { excerpt, nameKey } from '../../domain/text';
import { badValue, readList, readRecord } from './records';
import { HEAD_FIELDS, type Backup, type Records } from './schema';
import { BACKUP_VERSION } from './write';

const envelope = z.object({ version: z.union([z.number(), z.string()]) }).passthrough();

function uniqueValues(values: string[], complain: (value: string) => Problem): Set<string> {
  const seen = new Set<string>();
  for (const value of values) {
    if (seen.has(value)) throw new Refusal(complain(excerpt(value)));
    seen.add(value);
  }
  return seen;
}

/** Refuses a list in which two records share an id. */
export function idsOf(list: string, records: { id: string }[]): Set<string> {
  return uniqueValues(
    records.map(({ id }) => id),
    (id) => problem('backup.duplicateId', { list, id }),
  );
}

function checkLinks({ bills, payments, categories, series, paydays }: Backup): void {
  const billIds = idsOf('bills', bills);
  const categoryIds = idsOf('categories', categories);
  const seriesIds = idsOf('series', series);
  idsOf('payments', payments);
  idsOf('paydays', paydays);
  uniqueValues(
    categories.map(({ name }) => nameKey(name)),
    (name) => problem('backup.duplicateCategory', { name }),
  );

  for (const { title, categoryId } of [...bills, ...series]) {
    if (!categoryIds.has(categoryId)) throw new Refusal('backup.missingCategory', { title });
  }
  const periods = new Set<string>();
  bills.forEach((bill, index) => {
    const { title, seriesId, period } = bill;
    const parts = checkInstalments(bill.instalments, bill);
    if (!parts.ok) throw badValue(['bills', index, 'instalments'], parts.problem);
    if (seriesId === null && period === null) return;
    if (seriesId === null || period === null || !seriesIds.has(seriesId))
      throw new Refusal('backup.missingSeries', { title });
    if (periods.size === periods.add(period + seriesId).size)
      throw new Refusal('backup.sharedPeriod', { title, period: { day: period } });
  });
  const orphan = payments.find(({ billId }) => !billIds.has(billId));
  if (orphan) throw new Refusal('backup.missingBill', { id: orphan.id, billId: orphan.billId });
}

function withBalances<Facts extends BillFacts>(
  bills: readonly Facts[],
  payments: readonly Payment[],
  today: Day,
): (Facts & Bill)[] {
  const byBill = groupBy(payments, ({ billId }) => billId);
  return bills.map((bill) => withBalance(bill, tallyPayments(byBill.get(bill.id) ?? []), today));
}

/** A backup without a list of series is from version 1.0. */
function readBillsAndSeries(file: Record<string, unknown>, payments: Payment[]): Pick<Backup, 'bills' | 'series'> {
  if (file.series !== undefined)
    return {
      bills: readList<Bill, BillFacts>(file, 'bills', BILL_FIELDS),
      series: readList<Series, SeriesFacts>(file, 'series', SERIES_FIELDS),
    };
  const chained = readList<Bill & { seriesDay: number | null }>(file, 'bills', {
    ...BILL_FIELDS,
    seriesDay: { kind: 'count', most: 31, absent: null },
  });
  return seriesFromChains(
    withBalances(chained, payments, FIRST_DAY).map((bill) =>
      Object.assign(bill, { seriesDay: bill.seriesDay ?? dayOfMonth(bill.dueDate) }),
    ),
  );
}

/** Checks the whole file, and refuses it with the first cause found. */
export function backupFrom(json: unknown, name: string): Backup {
  const outer = envelope.safeParse(json);
  if (!outer.success) throw new Refusal('backup.notBackup', { name });
  const file = outer.data;
  const { version } = file;
  if (String(version) !== String(BACKUP_VERSION))
    throw new Refusal('backup.unknownVersion', { version: excerpt(JSON.stringify(version)) });
  if (file.parts !== undefined) throw new Refusal('backup.onlyPart', { name });

  const payments = readList<Payment>(file, 'payments', PAYMENT_FIELDS);
  const backup: Backup = {
    ...readRecord(file, [], HEAD_FIELDS),
    ...readBillsAndSeries(file, payments),
    payments,
    categories: readList<Category>(file, 'categories', CATEGORY_FIELDS),
    paydays: file.paydays === undefined ? [] : readList<Payday>(file, 'paydays', PAYDAY_FIELDS),
    settings: readRecord<Settings>(file.settings, ['settings'], SETTINGS_FIELDS),
  };
  const missing = BUILT_IN_CATEGORIES.filter(
    ({ id, name: builtIn }) =>
      !backup.categories.some((category) => category.id === id) && !categoryNamed(backup.categories, builtIn),
  );
  backup.categories.push(...missing);
  checkLinks(backup);
  return backup;
}

/** For text that the app itself stored, to which the limits on files do not apply. */
export function readBackup(text: string, name: string): Backup {
  return backupFrom(JSON.parse(text), name);
}

/** The backup's records as of today. Derived values are worked out again, and no bill is created. */
export function householdOf(backup: Records, today: Day): Household {
  const bills = withBalances(withLinks(backup.bills), backup.payments, today);
  return { ...backup, bills, series: withProgress(backup.series, bills) };
}
