import { z } from 'zod/v3';
import { readNotes, readPaymentDay, readReference } from '../fields';
import type { PaymentEntry } from '../ledger/paying';
import { readAmount, type GroupingMark } from '../money/amounts';
import { METHODS, type Cents, type Day, type Method } from '../records';
import { field } from '../schemas';

/** A payment as typed. */
export interface PaymentFormValues {
  amount: string;
  paidOn: string;
  method: Method;
  reference: string;
  notes: string;
  isFinal: boolean;
  alsoLater: boolean;
}

export type PaymentInput = Required<PaymentEntry>;

function amountField(grouping: GroupingMark, currency: string | undefined): z.ZodType<Cents, z.ZodTypeDef, string> {
  return field((text) => readAmount(text, grouping, { currency }));
}

/** For confirming an estimate. */
export function amountFormSchema(
  grouping: GroupingMark,
  currency: string,
): z.ZodType<{ amount: Cents }, z.ZodTypeDef, { amount: string }> {
  return z.object({ amount: amountField(grouping, currency) });
}

export function paymentFormSchema(
  grouping: GroupingMark,
  today: Day,
  storedDay?: Day,
  currency?: string,
): z.ZodType<PaymentInput, z.ZodTypeDef, PaymentFormValues> {
  return z.object({
    amount: amountField(grouping, currency),
    paidOn: field((text) => readPaymentDay(text, today, storedDay)),
    method: z.enum(METHODS),
    reference: field(readReference),
    notes: field(readNotes),
    isFinal: z.boolean(),
    alsoLater: z.boolean(),
  });
}
