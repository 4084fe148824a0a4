import { z } from 'zod/v3';
import {
  methodOf,
  readCategoryName,
  readCompany,
  readCurrency,
  readEnteredDay,
  readNotes,
  readPaymentDay,
  readRecurrence,
  readTitle,
} from '../../domain/fields';
import { readAmount, readMajorUnits, type GroupingMark } from '../../domain/money/amounts';
import type { Cents, Day, Method, Recurrence } from '../../domain/records';
import { field, readWith } from '../../domain/schemas';
import { parseJsonOrNull } from './response';

/** Whatever the model left out is undefined, and gets the form's default. */
export interface DraftedBill {
  title: string;
  amount: Cents;
  dueDate?: Day;
  currency?: string;
  category?: string;
  company?: string | null;
  notes?: string | null;
  recurrence?: Recurrence;
}

export interface DraftedPayment {
  billId: string;
  amount: Cents;
  paidOn: Day;
  method?: Method;
}

export type Draft =
  | { action: 'create_bill'; bill: DraftedBill }
  | ({ action: 'record_payment' } & DraftedPayment)
  | { action: 'unclear' }
  | { action: 'invalid' };

export interface DraftContext {
  today: Day;
  grouping: GroupingMark;
  /** The bills that were sent. A payment can go to no other. */
  billIds: readonly string[];
}

function omittable<T>(schema: z.ZodType<T, z.ZodTypeDef, string>): z.ZodType<T | undefined, z.ZodTypeDef, unknown> {
  return z.preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional());
}

// zod drops every field that is not named here, such as an id or a status.
function draftSchema({ today, grouping, billIds }: DraftContext): z.ZodType<Draft, z.ZodTypeDef, unknown> {
  const amount = readWith(z.union([z.number(), z.string()]), (value) =>
    typeof value === 'number' ? readMajorUnits(value) : readAmount(value, grouping),
  );
  return z.discriminatedUnion('action', [
    z.object({
      action: z.literal('create_bill'),
      bill: z.object({
        title: field(readTitle),
        amount,
        dueDate: omittable(field(readEnteredDay)),
        currency: omittable(field(readCurrency)),
        category: omittable(field(readCategoryName)),
        company: omittable(field(readCompany)),
        notes: omittable(field(readNotes)),
        recurrence: omittable(field(readRecurrence)),
      }),
    }),
    z.object({
      action: z.literal('record_payment'),
      billId: z.string().refine((id) => billIds.includes(id)),
      amount,
      paidOn: field((text) => readPaymentDay(text, today)),
      method: omittable(z.string().transform(methodOf)),
    }),
    z.object({ action: z.literal('unclear') }),
  ]);
}

/** Takes off a reasoning block, then a code fence. */
function unwrap(answer: string): string {
  const end = '</think>';
  const thought = answer.trimStart().startsWith('{') ? -1 : answer.indexOf(end);
  const text = (thought < 0 ? answer : answer.slice(thought + end.length)).trim();
  return text.startsWith('```') && text.endsWith('```') ? text.slice(3, -3).replace(/^json/i, '') : text;
}

/** Any answer at all becomes one of the four outcomes. */
export function draftOf(answer: string | null, context: DraftContext): Draft {
  const text = unwrap(answer ?? '');
  // JSON.parse keeps only the last of two "action" keys, which would hide the first action.
  const actions = text.match(/[{,]\s*"action"\s*:/g)?.length;
  return (actions === 1 && draftSchema(context).safeParse(parseJsonOrNull(text)).data) || { action: 'invalid' };
}
