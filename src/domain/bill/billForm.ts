import { z } from 'zod/v3';
import { readCategoryName, readEnteredDay, readTitle, readWholeNumber } from '../fields';
import { BILL_FIELDS } from '../fieldTables';
import type { BillEntry } from '../ledger/editing';
import { LIMITS } from '../limits';
import { readAmount, type GroupingMark } from '../money/amounts';
import { accepted, declined, type Reading } from '../problems';
import type { ReminderMode } from '../records';

export const ENDINGS = ['never', 'date', 'count'] as const;

/** A checked bill. Its category goes by name, so that a new one is created only when the bill is saved. */
export type BillInput = Omit<BillEntry, 'categoryId'> & { category: string };

/** A bill as typed. */
export type BillFormValues = {
  [Key in keyof BillInput]: BillInput[Key] extends boolean | number[] | ReminderMode ? BillInput[Key] : string;
} & { ends: (typeof ENDINGS)[number] };

export function readBillCount(typed: string): Reading<number> {
  return readWholeNumber(typed, 1, LIMITS.seriesBills);
}

/** Fields that are out of sight, such as the end of a bill that does not repeat, are not checked. */
function readFields(
  typed: BillFormValues,
  grouping: GroupingMark,
): { [Key in keyof BillInput]: Reading<BillInput[Key]> } {
  const repeats = typed.recurrence !== 'none';
  const offsets = typed.reminderMode === 'custom' ? typed.reminderOffsets : undefined;
  return {
    title: readTitle(typed.title),
    amount: readAmount(typed.amount, grouping, { currency: typed.currency }),
    currency: BILL_FIELDS.currency.read(typed.currency),
    dueDate: readEnteredDay(typed.dueDate),
    recurrence: BILL_FIELDS.recurrence.read(typed.recurrence),
    endDate: repeats && typed.ends === 'date' ? readEnteredDay(typed.endDate) : accepted(null),
    endCount: repeats && typed.ends === 'count' ? readBillCount(typed.endCount) : accepted(null),
    autopay: accepted(typed.autopay),
    amountVaries: accepted(repeats && typed.amountVaries),
    category: readCategoryName(typed.category),
    icon: BILL_FIELDS.icon.read(typed.icon),
    company: BILL_FIELDS.company.read(typed.company),
    notes: BILL_FIELDS.notes.read(typed.notes),
    reminderMode: accepted(typed.reminderMode),
    reminderOffsets: offsets?.length === 0 ? declined('input.offsetsMissing') : accepted(offsets ?? []),
  };
}

export function billFormSchema(grouping: GroupingMark): z.ZodType<BillInput, z.ZodTypeDef, BillFormValues> {
  return z.custom<BillFormValues>().transform((typed, context) => {
    const input: Record<string, unknown> = {};
    for (const [name, reading] of Object.entries(readFields(typed, grouping))) {
      if (reading.ok) input[name] = reading.value;
      else context.addIssue({ code: 'custom', path: [name], params: reading.problem });
    }
    return input as BillInput;
  });
}
