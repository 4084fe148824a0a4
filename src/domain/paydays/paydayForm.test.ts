import { describe, expect, it } from 'vitest';
import { paydayFormSchema } from './paydayForm';

const TYPED = { name: ' Wages ', amount: '2,100', currency: 'USD', next: '2027-02-28', recurrence: 'monthly' };

describe('the payday form', () => {
  it('reads a name, a schedule and an amount that may be left out', () => {
    expect(paydayFormSchema(',').parse(TYPED)).toEqual({
      name: 'Wages',
      amount: 210000,
      currency: 'USD',
      recurrence: 'monthly',
      anchor: '2027-02-28',
      monthDay: 28,
    });
    expect(paydayFormSchema(',').parse({ ...TYPED, amount: ' ' }).amount).toBeNull();
  });

  it('keeps the 31st and past paydays through an edit in February, unless the date moves', () => {
    const stored = { recurrence: 'monthly', anchor: '2026-10-31', monthDay: 31 };
    expect(paydayFormSchema(',', stored).parse(TYPED)).toMatchObject(stored);
    expect(paydayFormSchema(',', stored).parse({ ...TYPED, next: '2027-02-25' })).toMatchObject({
      anchor: '2027-02-25',
      monthDay: 25,
    });
  });

  it.each([
    ['name', ' '],
    ['amount', '20 EUR'],
    ['amount', '0'],
    ['next', '2027-02-30'],
    ['recurrence', 'every 0 days'],
    ['recurrence', 'none'],
  ])('refuses the %s "%s"', (name, typed) => {
    const { error } = paydayFormSchema(',').safeParse({ ...TYPED, [name]: typed });
    expect(error.issues.map(({ path }) => path)).toEqual([[name]]);
  });
});
