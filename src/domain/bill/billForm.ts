import { z } from 'zod/v3';
import { readCategoryName, readCompany, readCurrency, readEnteredDay, readNotes, readTitle } from '../fields';
import { readAmount, type GroupingMark } from '../money/amounts';
import { problem } from '../problems';
import { RECURRENCES, REMINDER_MODES, type BillFields, type Recurrence, type ReminderMode } from '../records';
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
  recurrence: Recurrence;
  reminderMode: ReminderMode;
  reminderOffsets: number[];
}

/** A checked bill. Its category goes by name, so that a new one is created only when the bill is saved. */
export type BillInput = Omit<BillFields, 'categoryId'> & { category: string };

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
      recurrence: z.enum(RECURRENCES),
      reminderMode: z.enum(REMINDER_MODES),
      reminderOffsets: offsetsField,
    })
    .refine((bill) => bill.reminderMode !== 'custom' || bill.reminderOffsets.length > 0, {
      path: ['reminderOffsets'],
      params: problem('input.offsetsMissing'),
    })
    .transform((bill) => (bill.reminderMode === 'custom' ? bill : { ...bill, reminderOffsets: [] }));
}
