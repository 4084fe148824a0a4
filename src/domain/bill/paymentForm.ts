import { z } from 'zod/v3';
import { readNotes, readPaymentDay, readReference } from '../fields';
import { readAmount, type GroupingMark } from '../money/amounts';
import { METHODS, type Day, type Method, type PaymentFields } from '../records';
import { field } from '../schemas';

/** A payment as typed. */
export interface PaymentFormValues {
  amount: string;
  paidOn: string;
  method: Method;
  reference: string;
  notes: string;
  isFinal: boolean;
}

export interface PaymentInput extends PaymentFields {
  /** Sets the bill's amount to the total paid. */
  isFinal: boolean;
}

export function paymentFormSchema(
  grouping: GroupingMark,
  today: Day,
  storedDay?: Day,
): z.ZodType<PaymentInput, z.ZodTypeDef, PaymentFormValues> {
  return z.object({
    amount: field((text) => readAmount(text, grouping)),
    paidOn: field((text) => readPaymentDay(text, today, storedDay)),
    method: z.enum(METHODS),
    reference: field(readReference),
    notes: field(readNotes),
    isFinal: z.boolean(),
  });
}
