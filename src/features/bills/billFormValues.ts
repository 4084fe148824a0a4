import type { Control } from 'react-hook-form';
import type { BillFormValues, BillInput } from '../../domain/bill/billForm';
import { categoryNamed, fallbackCategoryName } from '../../domain/categories';
import { entryOf, type BillEntry } from '../../domain/ledger/editing';
import { decimalText } from '../../domain/money/amounts';
import type { Bill, Category, Day, Series, Settings } from '../../domain/records';
import { categoryLabel } from '../../i18n/categories';
import type { Ports } from '../../services/ports';
import { loadCategories, loadSettings } from '../../services/settings';

export type BillControl = Control<BillFormValues, unknown, BillInput>;

export interface StoredBill {
  bill: Bill;
  series: Series | null;
}

export interface BillFormContext {
  settings: Settings;
  categories: Category[];
  today: Day;
  decimalMark: string;
}

export async function loadBillFormContext(ports: Ports, today: Day): Promise<BillFormContext> {
  return {
    settings: await loadSettings(ports),
    categories: await loadCategories(ports),
    today,
    decimalMark: ports.locale.decimalMark,
  };
}

/** What the form starts with: a stored bill, a draft or nothing, with defaults for the rest. */
export function billFormValues(
  bill: Partial<BillEntry & BillInput>,
  { settings, categories, today, decimalMark }: BillFormContext,
): BillFormValues {
  const stored = bill.category
    ? categoryNamed(categories, bill.category, categoryLabel)
    : categories.find(({ id }) => id === bill.categoryId);
  return {
    title: bill.title ?? '',
    amount: bill.amount === undefined ? '' : decimalText(bill.amount, decimalMark),
    currency: bill.currency ?? settings.currency,
    dueDate: bill.dueDate ?? today,
    category: stored?.name ?? bill.category ?? fallbackCategoryName(categories),
    company: bill.company ?? '',
    notes: bill.notes ?? '',
    recurrence: bill.recurrence ?? 'none',
    ends: bill.endDate ? 'date' : bill.endCount ? 'count' : 'never',
    endDate: bill.endDate ?? '',
    endCount: String(bill.endCount ?? ''),
    autopay: bill.autopay ?? false,
    amountVaries: bill.amountVaries ?? false,
    icon: bill.icon ?? '',
    reminderMode: bill.reminderMode ?? 'global',
    reminderOffsets: bill.reminderMode === 'custom' ? (bill.reminderOffsets ?? []) : settings.reminderOffsets,
  };
}

export function storedBillValues({ bill, series }: StoredBill, context: BillFormContext): BillFormValues {
  return billFormValues(entryOf(bill, series), context);
}
