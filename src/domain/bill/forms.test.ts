import { describe, expect, it } from 'vitest';
import { describeProblem } from '../../i18n/problems';
import { problemOfIssue } from '../schemas';
import { readAmountRange } from '../search/filterForm';
import { billFormSchema } from './billForm';
import { paymentFormSchema } from './paymentForm';

const problems = (result) =>
  Object.fromEntries(
    (result.error?.issues ?? []).map((issue) => [issue.path[0], describeProblem(problemOfIssue(issue))]),
  );

describe('the bill form', () => {
  const typed = {
    title: ' Rent ',
    amount: '1,250',
    currency: 'USD',
    dueDate: '2028-02-29',
    category: 'Rent',
    company: ' ',
    notes: '',
    icon: '',
    recurrence: 'monthly',
    ends: 'never',
    endDate: '',
    endCount: '',
    autopay: false,
    amountVaries: false,
    reminderMode: 'global',
    reminderOffsets: [1],
  };
  const check = (changes) => billFormSchema(',').safeParse({ ...typed, ...changes });

  it('trims text and gives cents', () => {
    expect(check({}).data).toMatchObject({
      title: 'Rent',
      amount: 125000,
      company: null,
      notes: null,
      reminderOffsets: [],
    });
  });

  it('takes a title of 1 to 80 characters, counting an emoji once', () => {
    expect(check({ title: '🏠'.repeat(80) }).success).toBe(true);
    expect(problems(check({ title: 'x'.repeat(81) }))).toEqual({ title: 'Use at most 80 characters.' });
    expect(problems(check({ title: ' \0 ' }))).toEqual({ title: 'Enter a title.' });
  });

  it.each([
    '2027-02-30',
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-01-00',
    '0027-01-01',
    '2200-01-01',
    '2027-1-5',
    '',
  ])('refuses the date "%s"', (dueDate) => {
    expect(problems(check({ dueDate }))).toEqual({ dueDate: expect.stringMatching(/real date/) });
  });

  it('refuses an amount typed in another currency than the chosen one', () => {
    expect(problems(check({ amount: '20 EUR' }))).toEqual({ amount: expect.stringMatching(/must be in USD/) });
    expect(check({ amount: '20 EUR', currency: 'EUR' }).data.amount).toBe(2000);
  });

  it('names each field that is wrong', () => {
    expect(
      Object.keys(problems(check({ amount: 'x', currency: 'ZZZ', category: '', notes: 'n'.repeat(5001) }))),
    ).toEqual(['amount', 'currency', 'category', 'notes']);
    expect(Object.keys(problems(check({ reminderMode: 'custom', reminderOffsets: [] })))).toEqual(['reminderOffsets']);
  });
});

describe('the payment form', () => {
  const check = (paidOn, stored) =>
    paymentFormSchema(',', '2027-12-31', stored).safeParse({
      amount: '5',
      paidOn,
      method: 'cash',
      reference: '',
      notes: '',
      isFinal: false,
      alsoLater: false,
    });

  it('allows tomorrow and no later', () => {
    expect(check('2028-01-01').success).toBe(true);
    expect(problems(check('2028-01-02'))).toEqual({ paidOn: expect.stringMatching(/at most 1 day/) });
  });

  it('applies that limit only to a date that is entered or changed', () => {
    expect(check('2028-03-01', '2028-03-01').success).toBe(true);
    expect(check('2028-03-02', '2028-03-01').success).toBe(false);
  });
});

it('refuses a minimum above the maximum, and takes either end empty', () => {
  expect(describeProblem(readAmountRange('50', '10', ',').minProblem)).toMatch(/above the maximum/);
  expect(readAmountRange('0', '', ',')).toEqual({ minAmount: 0 });
  expect(describeProblem(readAmountRange('', 'x', ',').maxProblem)).toMatch(/in figures/);
});
