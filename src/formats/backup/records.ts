import { dayOfMonth } from '../../domain/calendar/days';
import {
  methodOf,
  readCompany,
  readCurrency,
  readId,
  readNotes,
  readReference,
  readStoredDay,
  readTitle,
  type Reader,
} from '../../domain/fields';
import { readMajorUnits } from '../../domain/money/amounts';
import { accepted, declined, Refusal, type Problem, type Reading } from '../../domain/problems';
import { RECURRENCES, REMINDER_MODES, type BillFacts, type Instant, type Payment } from '../../domain/records';
import { offsetsField } from '../../domain/schemas';

// Bills and payments go straight through the field rules: on a phone's engine, zod takes seconds over a long history.

export function badValue(path: readonly (string | number)[], problem: Problem): Refusal {
  const where = path.map((step) => (typeof step === 'number' ? `#${step + 1}` : step)).join(' › ');
  return new Refusal('backup.badField', { where, problem });
}

export function readInstant(text: string): Reading<Instant> {
  const time = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(time)) return declined('input.instantInvalid');
  return accepted(text.length === 24 && text.endsWith('Z') ? text : new Date(time).toISOString());
}

type Rule<T> = (value: unknown) => Reading<T>;

function text<T>(read: Reader<T>): Rule<T> {
  return (value) => (typeof value === 'string' ? read(value) : declined('backup.expected', { what: 'text' }));
}

function orNull<T>(rule: Rule<T>): Rule<T | null> {
  return (value) => (value === undefined || value === null ? accepted(null) : rule(value));
}

function oneOf<T>(values: readonly T[]): Rule<T> {
  return (value) =>
    values.includes(value as T) ? accepted(value as T) : declined('backup.expected', { what: values.join(', ') });
}

const id = text(readId);
const day = text(readStoredDay);
const instant = text(readInstant);
const notes = orNull(text(readNotes));
const amount: Rule<number> = (value) =>
  typeof value === 'number' ? readMajorUnits(value) : declined('backup.expected', { what: 'a number' });

const offsets: Rule<number[]> = (value) => {
  if (Array.isArray(value) && value.length === 0) return accepted([]);
  const days = offsetsField.safeParse(value).data;
  return days ? accepted(days) : declined('backup.expected', { what: 'a list of days' });
};

/** Reads the named fields of each record and drops any other, derived values included. */
function listReader<T>(name: string, rules: { [Key in keyof T]: Rule<T[Key]> }): (list: readonly unknown[]) => T[] {
  const keys = Object.keys(rules) as (keyof T & string)[];
  return (list) =>
    list.map((given, index) => {
      const record = {} as T;
      for (const key of keys) {
        const reading = rules[key]((given as Partial<Record<string, unknown>> | null)?.[key]);
        if (!reading.ok) throw badValue([name, index, key], reading.problem);
        record[key] = reading.value;
      }
      return record;
    });
}

const readBillFields = listReader<Omit<BillFacts, 'seriesDay'> & { seriesDay: number | null }>('bills', {
  id,
  title: text(readTitle),
  amount,
  currency: text(readCurrency),
  dueDate: day,
  categoryId: id,
  company: orNull(text(readCompany)),
  notes,
  recurrence: oneOf(RECURRENCES),
  seriesId: orNull(id),
  seriesDay: orNull(oneOf(Array.from({ length: 31 }, (_, index) => index + 1))),
  nextBillId: orNull(id),
  reminderMode: oneOf(REMINDER_MODES),
  reminderOffsets: offsets,
  createdAt: instant,
  updatedAt: instant,
});

export function readBills(list: readonly unknown[]): BillFacts[] {
  return readBillFields(list).map((bill) =>
    Object.assign(bill, { seriesDay: bill.seriesDay ?? dayOfMonth(bill.dueDate) }),
  );
}

export const readPayments = listReader<Payment>('payments', {
  id,
  billId: id,
  amount,
  paidOn: day,
  method: text((typed) => accepted(methodOf(typed))),
  reference: orNull(text(readReference)),
  notes,
  createdAt: instant,
});
