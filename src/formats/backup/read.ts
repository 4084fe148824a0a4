import { z } from 'zod/v3';
import { tallyPayments, withBalance } from '../../domain/bill/balance';
import { categoryNamed } from '../../domain/categories';
import { groupBy } from '../../domain/collections';
import { BUILT_IN_CATEGORIES } from '../../domain/defaults';
import { problem, Refusal, type Problem } from '../../domain/problems';
import type { Day, Household } from '../../domain/records';
import { problemOfIssue } from '../../domain/schemas';
import { excerpt, nameKey } from '../../domain/text';
import { checkRowCount } from '../files';
import { badValue, readBills, readPayments } from './records';
import { backupSchema, type Backup } from './schema';
import { BACKUP_VERSION } from './write';

const envelope = z.object({
  version: z.union([z.number(), z.string()]),
  bills: z.unknown(),
  payments: z.unknown(),
  categories: z.unknown(),
});

function parseJson(text: string, name: string): unknown {
  const start = text.trimStart().slice(0, 1000);
  if (!start) throw new Refusal('files.empty', { name });
  try {
    return JSON.parse(text);
  } catch {
    if (start.startsWith('{')) throw new Refusal('backup.cutShort', { name });
    throw new Refusal(/[,;\t]/.test(start) ? 'backup.isCsv' : 'backup.notBackup', { name });
  }
}

function uniqueValues(values: string[], complain: (value: string) => Problem): Set<string> {
  const seen = new Set<string>();
  for (const value of values) {
    if (seen.has(value)) throw new Refusal(complain(excerpt(value)));
    seen.add(value);
  }
  return seen;
}

function checkLinks({ bills, payments, categories }: Backup): void {
  const idsOf = (list: 'bills' | 'payments' | 'categories', records: { id: string }[]): Set<string> =>
    uniqueValues(
      records.map(({ id }) => id),
      (id) => problem('backup.duplicateId', { list, id }),
    );
  const billIds = idsOf('bills', bills);
  const categoryIds = idsOf('categories', categories);
  idsOf('payments', payments);
  uniqueValues(
    categories.map(({ name }) => nameKey(name)),
    (name) => problem('backup.duplicateCategory', { name }),
  );
  uniqueValues(
    bills.flatMap(({ nextBillId }) => nextBillId ?? []),
    (id) => problem('backup.sharedSuccessor', { id }),
  );

  for (const { id, title, categoryId, nextBillId } of bills) {
    if (!categoryIds.has(categoryId)) throw new Refusal('backup.missingCategory', { title });
    if (nextBillId === id) throw new Refusal('backup.ownSuccessor', { title });
  }
  const orphan = payments.find(({ billId }) => !billIds.has(billId));
  if (orphan) throw new Refusal('backup.missingBill', { id: orphan.id, billId: orphan.billId });
}

/** Checks the whole file, and refuses it with the first cause found. */
export function readBackup(text: string, name: string): Backup {
  const json = parseJson(text, name);
  const outer = envelope.safeParse(json);
  if (!outer.success) throw new Refusal('backup.notBackup', { name });
  const { version, ...lists } = outer.data;
  if (version !== BACKUP_VERSION)
    throw new Refusal('backup.unknownVersion', { version: excerpt(JSON.stringify(version)) });
  for (const list of Object.values(lists)) if (Array.isArray(list)) checkRowCount(name, list.length);

  const parsed = backupSchema.safeParse(json);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw badValue(issue?.path ?? [], issue ? problemOfIssue(issue) : problem('input.invalid'));
  }
  const backup = { ...parsed.data, bills: readBills(parsed.data.bills), payments: readPayments(parsed.data.payments) };
  const missing = BUILT_IN_CATEGORIES.filter(
    ({ id, name: builtIn }) =>
      !backup.categories.some((category) => category.id === id) && !categoryNamed(backup.categories, builtIn),
  );
  backup.categories.push(...missing);
  checkLinks(backup);
  return backup;
}

/** The backup's records as of today. Derived values are worked out again, and no bill is created. */
export function householdOf({ bills, payments, categories, settings }: Backup, today: Day): Household {
  const byBill = groupBy(payments, ({ billId }) => billId);
  return {
    bills: bills.map((bill) => withBalance(bill, tallyPayments(byBill.get(bill.id) ?? []), today)),
    payments,
    categories,
    settings,
  };
}
