import { z } from 'zod/v3';
import { readCategoryName, readCompany, readCurrency, readEnteredDay, readNotes, readTitle } from '../fields';
import { BILL_FIELDS } from '../fieldTables';
import { type BillEntry } from '../ledger/editing';
import { readAmount, type GroupingMark } from '../money/amounts';
import { NO_TERMS } from '../newRecords';
import { problem } from '../problems';
import { REMINDER_MODES, type ReminderMode } from '../records';
import { field, offsetsField } from '../schemas';

/** A bill as typed. */
export interface BillFormValues {
  title: string;
  amount: string;
  currency: string;
  dueDate: string;
  category: string;
  company: string;
  notes: string;
  recurrence: string;
  reminderMode: ReminderMode;
  reminderOffsets: number[];
}

/** A checked bill. Its category goes by name, so that a new one is created only when the bill is saved. */
export type BillInput = Omit<BillEntry, 'categoryId'> & { category: string };

export function billFormSchema(grouping: GroupingMark): z.ZodType<BillInput, z.ZodTypeDef, BillFormValues> {
  return z
    .object({
      title: field(readTitle),
      amount: field((text) => readAmount(text, grouping)),
      currency: field(readCurrency),
      dueDate: field(readEnteredDay),
      category: field(readCategoryName),
      company: field(readCompany),
      notes: field(readNotes),
      recurrence: field(BILL_FIELDS.recurrence.read),
      reminderMode: z.enum(REMINDER_MODES),
      reminderOffsets: offsetsField,
    })
    .refine((bill) => bill.reminderMode !== 'custom' || bill.reminderOffsets.length > 0, {
      path: ['reminderOffsets'],
      params: problem('input.offsetsMissing'),
    })
    .transform((bill) => ({ ...bill, ...NO_TERMS, icon: null, autopay: false }))
    .transform((bill) => (bill.reminderMode === 'custom' ? bill : { ...bill, reminderOffsets: [] }));
}
