import { expect, it } from 'vitest';
import { daysOfMonthIn, recurrenceIn } from './recurrence';

it.each([
  ['none', ['', ' - ', 'None', 'One-time', 'no', 'FALSE', 'einmalig', '一次性']],
  ['every 1 days', ['Daily', 'every day', 'every 1 days']],
  ['weekly', ['Weekly', 'per week', 'every 7 days', 'woechentlich', '毎週']],
  ['every 2 weeks', ['fortnightly', 'Bi-weekly', 'every other week', '14-tägig', 'Zweiwöchentlich', 'tweewekelijks']],
  ['every 4 weeks', ['4-weekly', 'Every 28 Days']],
  ['monthly', ['MONTHLY', '/mo', 'once a month', 'due monthly', 'Monthly (15)', 'mensal', 'tous les mois', '每月']],
  ['every 3 months', ['Quarterly', 'Every 3 Months', 'per quarter', 'alle drei Monate', 'cada 3 meses', '3ヶ月ごと']],
  ['every 6 months', ['semi-annual', 'twice a year', 'halbjährlich', 'semestrale', '每半年']],
  ['yearly', ['Annual', 'billed annually', '12 months', '1 year', 'par an', '年払い']],
  ['monthly on 1 and 15', ['monthly on 1 and 15', 'Monthly (1, 15)', '1st & 15th', 'am 1. und 15.']],
])('reads %s', (recurrence, texts) => {
  expect(texts.map(recurrenceIn)).toEqual(texts.map(() => recurrence));
});

it.each([
  '1-2 months',
  '1,5 Monate',
  '1.5 years',
  'bimonthly',
  'biannual',
  'twice a month',
  '2/month',
  '2x month',
  '2 per year',
  'every 0 days',
  'not monthly',
  'Weekly (Mon, Thu)',
  '✓',
  'yes',
  '12',
])('does not guess at %s', (text) => {
  expect(recurrenceIn(text)).toBeNull();
});

it.each([
  [[24], ['24', '24th', '24.', '24.0', 'the 24th of each month', 'dia 24', '毎月24日']],
  [[31], ['End of month', '月末']],
  [[], ['32', '0', '$24', '-5', '24 May', '1-15', '1/15', '9.99', '9,15', '24 days']],
])('finds the days of the month %j', (days, texts) => {
  expect(texts.map(daysOfMonthIn)).toEqual(texts.map(() => days));
});
