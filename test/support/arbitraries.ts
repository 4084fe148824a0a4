import * as fc from 'fast-check';
import { addDays } from '../../src/domain/calendar/days';
import { METHODS } from '../../src/domain/records';
import { USUAL_RECURRENCES } from '../../src/domain/series/repeat';
import { cleanText } from '../../src/domain/text';

const TRICKY = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\r',
  '\n',
  '\r\n',
  ' ',
  '\\',
  'SUM(A1)',
  'Total',
  'é',
  '水',
  '🏠',
  '{{x}}',
  '\ufeff',
  'sep=',
];

/** Any text, rich in what CSV, JSON and spreadsheets treat specially. */
export const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom(...TRICKY), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
  maxLength: 5,
});

const text = anyText.map(cleanText).filter(Boolean);
const amount = fc.oneof(fc.integer({ min: 1, max: 999_999_999 }), fc.constantFrom(100, 125000));

export const billWithPayments = fc.record({
  bill: fc.record({
    title: fc.oneof(text, fc.constant('Rent')),
    amount,
    currency: fc.constantFrom('USD', 'EUR', 'JPY'),
    dueDate: fc.integer({ min: -400, max: 400 }).map((days) => addDays('2027-01-31', days)),
    category: fc.oneof(text, fc.constant('Utilities')),
    company: fc.option(text),
    notes: fc.option(text),
    recurrence: fc.constantFrom(...USUAL_RECURRENCES),
    reminderMode: fc.constantFrom('global', 'off', 'custom'),
    reminderOffsets: fc.subarray([0, 1, 3, 7]),
  }),
  payments: fc.array(
    fc.record({
      amount,
      paidOn: fc.integer({ min: -90, max: 1 }).map((days) => addDays('2027-01-06', days)),
      method: fc.constantFrom(...METHODS),
      reference: fc.option(text),
      notes: fc.option(text),
    }),
    { maxLength: 3 },
  ),
});

/** Enters them through the services, as a user would. */
export async function enter(home, entries) {
  for (const { bill, payments } of entries) {
    const id = await home.add(bill);
    for (const { amount: paid, ...rest } of payments) await home.pay(id, paid, { ...rest, overpaymentConfirmed: true });
  }
}
