import { afterEach, expect, it } from 'vitest';
import { formatBillTiming, formatMoney, setFormatLocale } from './format';
import { t } from './t';

afterEach(() => setFormatLocale('en-US'));

it('shows each currency in its own style, but never hides a fraction', () => {
  expect(formatMoney(125050, 'USD')).toBe('$1,250.50');
  expect(formatMoney(125000, 'JPY')).toBe('¥1,250');
  expect(formatMoney(125050, 'JPY')).toBe('¥1,250.50');
  expect(formatMoney(999999999, 'USD')).toBe('$9,999,999.99');
  setFormatLocale('de-DE');
  expect(formatMoney(125050, 'EUR')).toBe('1.250,50\u00a0€');
});

it('survives a locale tag that Intl refuses', () => {
  setFormatLocale('en-US@posix');
  expect(formatMoney(100, 'USD')).toBe('$1.00');
});

it.each([
  ['2027-03-12', 'due today'],
  ['2027-03-13', 'due tomorrow'],
  ['2027-03-15', 'due in 3 days'],
  ['2027-03-11', '1 day overdue'],
  ['2026-12-01', 'overdue since Dec 1, 2026'],
  ['2027-06-01', 'due Jun 1'],
])('words %s as "%s"', (dueDate, words) => {
  expect(formatBillTiming({ status: 'unpaid', dueDate }, '2027-03-12')).toBe(words);
});

it.each(['{{day}}', '$t(appName)', '$& $1 $$', '<b>&amp;</b>', '{{- day}}'])('keeps the title %s as text', (title) => {
  expect(t('csv.nextBill', { title, day: 'Mar 1' })).toBe(`${title}, due Mar 1`);
});
