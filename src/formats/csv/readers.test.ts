import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dayNumber, isDay } from '../../domain/calendar/days';
import { planImport } from './plan';
import { csvLine } from './syntax';

const stamp = { today: '2027-01-07', at: '2027-01-07T10:00:00.000Z', newId: () => crypto.randomUUID() };

function plan(rows, choices = {}) {
  const text = [['title', 'amount', 'dueDate', 'recurrence'], ...rows].map(csvLine).join('');
  return planImport([{ name: 'sheet', bytes: new TextEncoder().encode(text) }], choices, stamp);
}

const LOCALES = {
  'en-US': 'monthFirst',
  'ja-JP': 'yearFirst',
  'zh-CN': 'yearFirst',
  'en-GB': 'dayFirst',
  de: 'dayFirst',
  es: 'dayFirst',
  fr: 'dayFirst',
  pt: 'dayFirst',
  it: 'dayFirst',
  nl: 'dayFirst',
};

it('reads any amount and day back as each language writes them', () => {
  const cases = fc.record({
    locale: fc.constantFrom(...Object.keys(LOCALES)),
    dateStyle: fc.constantFrom('short', 'medium', 'long', 'full'),
    cents: fc.integer({ min: 1, max: 999_999_999 }),
    sign: fc.constantFrom(1, -1),
    day: fc.integer({ min: -800, max: 800 }).map((days) => addDays(stamp.today, days)),
  });
  fc.assert(
    fc.property(cases, ({ locale, dateStyle, cents, sign, day }) => {
      const amount = ((sign * cents) / 100).toLocaleString(locale, {
        style: 'currency',
        currency: 'EUR',
        currencySign: 'accounting',
      });
      const date = new Date(dayNumber(day) * 86_400_000).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
      const { report } = plan([['A', amount, date]], { dateOrder: { '*': LOCALES[locale] } });
      expect(report.newBills, `${amount} ${date}`).toMatchObject([{ amount: cents, currency: 'EUR', dueDate: day }]);
    }),
    { numRuns: 1500, seed: 7 },
  );
});

it('reads any sum that a spreadsheet has worked out in floats', () => {
  const cents = fc.integer({ min: 1, max: 400_000_000 });
  fc.assert(
    fc.property(cents, cents, (a, b) => {
      const sum = a / 100 + b / 100;
      const { report } = plan([String(sum), sum.toExponential()].map((cell) => ['A', cell, '2027-02-01']));
      expect(report.newBills.map(({ amount }) => amount)).toEqual([a + b, a + b]);
    }),
    { numRuns: 500, seed: 7 },
  );
});

it('makes a valid bill of any cells, or skips them, or asks', () => {
  const pieces = [
    ...'0125.,-/ ()€~e:+月५',
    '27',
    '2027',
    'may',
    'th',
    'every',
    'month',
    'per ',
    'constructor',
    '9'.repeat(5000),
  ];
  const noise = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 8 }).map((text) => text.slice(0, 20_000));
  const cell = (good) => fc.oneof(noise, fc.constant(good));
  fc.assert(
    fc.property(fc.array(fc.tuple(cell('A'), cell('5'), cell('2027-02-01'), cell('')), { maxLength: 3 }), (rows) => {
      const outcome = plan(rows);
      if (outcome.kind !== 'plan') return void expect(outcome.text.code).toMatch(/^csv\./);
      const { newBills, skipped, rowCount } = outcome.report;
      expect(newBills.length + skipped.length).toBe(rowCount);
      for (const { amount, dueDate } of newBills)
        expect([Number.isInteger(amount), amount > 0, isDay(dueDate)]).toEqual([true, true, true]);
    }),
    { numRuns: 3000, seed: 7 },
  );
});
