import * as fc from 'fast-check';
import { addDays } from '../../src/domain/calendar/days';
import { METHODS } from '../../src/domain/records';
import { USUAL_RECURRENCES } from '../../src/domain/series/repeat';
import { cleanText } from '../../src/domain/text';
import { savePayday } from '../../src/services/paydays';
import { skipBills } from '../../src/services/series';
import { updateSettings } from '../../src/services/settings';
import { RECEIPT } from './home';
import { HOUSEHOLD_BILLS, PAYDAY } from './household';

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
    const id = await home.add(bill, { passed: 'owed', alreadyPaid: false });
    for (const { amount: paid, ...rest } of payments) await home.pay(id, paid, { ...rest, surplus: 'overpay' });
  }
}

export const withReceipts = (count) => ({ receipts: { added: Array(count).fill(RECEIPT), removedIds: [] } });

/** Odd bills beside a real household's series, autopay, estimates, instalments and payday, after some time. */
export const livedIn = fc.record({
  entries: fc.array(billWithPayments, { maxLength: 3 }),
  usual: fc.subarray(HOUSEHOLD_BILLS, { minLength: 1 }),
  payday: fc.option(fc.record({ name: text, amount: fc.option(amount) })),
  days: fc.integer({ min: 0, max: 70 }),
  receipts: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 2 }),
  settings: fc.record({
    dueSoonDays: fc.integer({ min: 1, max: 60 }),
    overdueNudge: fc.boolean(),
    remindersEnabled: fc.boolean(),
    reminderOffsets: fc.subarray([0, 7]),
    currency: fc.constantFrom('RON', 'CHF'),
  }),
});

export async function liveIn(home, { entries, usual, payday, days, receipts, settings }) {
  await enter(home, entries);
  const ids = [];
  for (const bill of usual) ids.push(await home.add(bill));
  if (payday) await savePayday(home.ports, { ...PAYDAY, ...payday });
  for (const count of receipts) await home.pay(ids[0], 100, withReceipts(count));
  const last = await home.bill(ids.at(-1));
  if (last.seriesId && last.paidAmount === 0) await skipBills(home.ports, [last.id]);
  await updateSettings(home.ports, settings);
  await home.travelTo(addDays(home.today(), days));
}
