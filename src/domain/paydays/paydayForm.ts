import { z } from 'zod/v3';
import { readCurrency, readEnteredDay } from '../fields';
import { PAYDAY_FIELDS } from '../fieldTables';
import { readAmount, type GroupingMark } from '../money/amounts';
import { accepted, declined, type Reading } from '../problems';
import type { Cents, Day, Payday, Repeat, Schedule } from '../records';
import { dependingOn, field } from '../schemas';
import { firstDateFrom, scheduleFrom } from '../series/schedule';

/** A payday as typed. */
export type PaydayFormValues = Record<'name' | 'amount' | 'currency' | 'next' | 'recurrence', string>;

export type PaydayInput = Omit<Payday, 'id'>;

function readName(typed: string): Reading<string> {
  const name = PAYDAY_FIELDS.name.read(typed);
  return !name.ok && name.problem.code === 'input.titleMissing' ? declined('paydays.nameMissing') : name;
}

/** A stored schedule that gives that date stays, and with it the past paydays and a 31st that February shortened. */
function scheduleThrough(next: Day, recurrence: Repeat, stored: Schedule | undefined): Schedule {
  return stored?.recurrence === recurrence && firstDateFrom(stored, next) === next
    ? { recurrence, anchor: stored.anchor, monthDay: stored.monthDay }
    : scheduleFrom(next, recurrence);
}

export function paydayFormSchema(
  grouping: GroupingMark,
  stored?: Schedule,
): z.ZodType<PaydayInput, z.ZodTypeDef, PaydayFormValues> {
  return dependingOn(({ currency }: PaydayFormValues) =>
    z
      .object({
        name: field(readName),
        amount: field<Cents | null>((text) =>
          text.trim() ? readAmount(text, grouping, { currency }) : accepted(null),
        ),
        currency: field(readCurrency),
        next: field(readEnteredDay),
        recurrence: field(PAYDAY_FIELDS.recurrence.read),
      })
      .transform(({ next, recurrence, ...rest }) => ({ ...rest, ...scheduleThrough(next, recurrence, stored) })),
  );
}
