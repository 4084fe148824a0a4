import { z } from 'zod/v3';
import { readBillCount, type BillInput } from '../../domain/bill/billForm';
import {
  methodOf,
  readCategoryName,
  readCompany,
  readCurrency,
  readEnteredDay,
  readNotes,
  readPaymentDay,
  readTitle,
  type Reader,
} from '../../domain/fields';
import { readAmount, readMajorUnits, splitAmount, type GroupingMark } from '../../domain/money/amounts';
import { currenciesOfSign } from '../../domain/money/currencies';
import { accepted, declined, type Reading } from '../../domain/problems';
import type { Bill, Cents, Day, Method, Recurrence } from '../../domain/records';
import { field, readWith } from '../../domain/schemas';
import { datesFrom, daysUntil, scheduleFrom } from '../../domain/series/schedule';
import { unambiguousDay } from '../csv/dateColumn';
import { recurrenceIn } from '../csv/recurrence';
import type { AnswerFlaw } from './failure';
import { parseJsonOrNull, type Answer } from './response';

/** Whatever the model left out is undefined, and gets the form's default. */
export type DraftedBill = Pick<BillInput, 'title' | 'amount'> &
  Partial<Omit<BillInput, 'icon' | 'reminderMode' | 'reminderOffsets'>>;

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
  | { action: 'invalid'; flaw?: AnswerFlaw };

export interface DraftContext {
  today: Day;
  grouping: GroupingMark;
  /** The default currency, which settles what a "$" stands for. */
  currency: string;
  /** The bills that were sent. A payment can go to no other. */
  bills: readonly Pick<Bill, 'id' | 'currency'>[];
}

type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

function omittable<T>(schema: Schema<T>): Schema<T | undefined> {
  return z.preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional());
}

const flag = z.union([
  z.boolean(),
  z
    .string()
    .regex(/^(true|yes|false|no)$/i)
    .transform((word) => /^[ty]/i.test(word)),
]);

const numberOrText = z.union([z.number(), z.string()]);

function readEitherAmount(value: number | string, grouping: GroupingMark, currency: string): Reading<Cents> {
  return typeof value === 'number' ? readMajorUnits(value) : readAmount(value, grouping, { currency });
}

/** A code, or a sign such as "$", which stands for the usual currency if it can. */
function readSign(sign: string, usual: string): Reading<string> {
  const possible = currenciesOfSign(sign.trim());
  return readCurrency(possible.includes(usual) ? usual : (possible[0] ?? ''));
}

function readRecurrence(text: string): Reading<Recurrence> {
  const recurrence = recurrenceIn(text);
  return recurrence ? accepted(recurrence) : declined('input.invalid');
}

/** Any spelling that an import would take without asking, so not 3/4/2027. */
function readAnyDay(text: string, today: Day): Reading<Day> {
  const day = unambiguousDay(text, today);
  return day ? accepted(day) : declined('input.dateInvalid');
}

function dayField(today: Day, check: Reader<Day>): Schema<Day> {
  return field((text) => {
    const day = readAnyDay(text.toLowerCase() === 'today' ? today : text, today);
    return day.ok ? check(day.value) : day;
  });
}

/** A series has one end. Two are harmless only when they give the same bills. */
function endsAgree({ recurrence = 'none', dueDate, endDate, endCount }: DraftedBill, today: Day): boolean {
  if (recurrence === 'none' || !endDate || !endCount) return true;
  return daysUntil(datesFrom(scheduleFrom(dueDate ?? today, recurrence)), endDate, endCount + 1).length === endCount;
}

// zod drops every field that is not named in these two, such as an id or a status.
function billDraft(json: unknown, { today, grouping, currency: usual }: DraftContext): Draft | undefined {
  const fields = z.object({
    title: field(readTitle),
    amount: numberOrText,
    dueDate: omittable(dayField(today, readEnteredDay)),
    currency: omittable(field((sign) => readSign(sign, usual))),
    category: omittable(field(readCategoryName)),
    company: omittable(field(readCompany)),
    notes: omittable(field(readNotes)),
    recurrence: omittable(field(readRecurrence)),
    endDate: omittable(dayField(today, readEnteredDay)),
    endCount: omittable(readWith(numberOrText, (count) => readBillCount(String(count)))),
    autopay: omittable(flag),
    amountVaries: omittable(flag),
  });
  const read = z.object({ action: z.literal('create_bill'), bill: fields }).safeParse(json).data?.bill;
  if (!read) return undefined;

  const signed = readSign(splitAmount(String(read.amount))?.sign ?? '', usual);
  const currency = read.currency ?? (signed.ok ? signed.value : undefined);
  const amount = readEitherAmount(read.amount, grouping, currency ?? usual);
  if (!amount.ok) return undefined;
  const bill = { ...read, amount: amount.value, currency };
  return endsAgree(bill, today) ? { action: 'create_bill', bill } : undefined;
}

function paymentDraft(json: unknown, { today, grouping, bills }: DraftContext): Draft | undefined {
  const read = z
    .object({
      action: z.literal('record_payment'),
      billId: numberOrText.transform(String),
      amount: numberOrText,
      paidOn: dayField(today, (day) => readPaymentDay(day, today)),
      method: omittable(z.string().transform(methodOf)),
    })
    .safeParse(json).data;
  const bill = bills.find(({ id }) => id === read?.billId);
  if (!read || !bill) return undefined;
  const amount = readEitherAmount(read.amount, grouping, bill.currency);
  return amount.ok ? { ...read, amount: amount.value } : undefined;
}

/** The one object in an answer, whatever fence or prose surrounds it. */
function objectIn(text: string): unknown {
  // JSON.parse keeps only the last of two "action" keys, which would hide the first action.
  if (text.match(/[{,]\s*"action"\s*:/g)?.length !== 1) return null;
  const start = text.search(/\{\s*"/);
  const endingBefore = (limit: number): unknown => parseJsonOrNull(text.slice(start, text.lastIndexOf('}', limit) + 1));
  return endingBefore(text.length) ?? endingBefore(text.lastIndexOf('```'));
}

const unclear = z.object({ action: z.literal('unclear') });

/** Any answer at all becomes one of the four outcomes. */
export function draftOf(answer: Answer, context: DraftContext): Draft {
  if (answer.flaw) return { action: 'invalid', flaw: answer.flaw };
  const json = objectIn(answer.text);
  return (
    paymentDraft(json, context) ?? billDraft(json, context) ?? unclear.safeParse(json).data ?? { action: 'invalid' }
  );
}
