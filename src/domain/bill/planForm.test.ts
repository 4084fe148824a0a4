import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeProblem } from '../../i18n/problems';
import { decimalText } from '../money/amounts';
import { problemOfIssue } from '../schemas';
import { checkInstalments } from './instalments';
import { editParts, planFormSchema } from './planForm';

const BILL = { amount: 10000, paidAmount: 0, remaining: 10000, lastPaidOn: null, currency: 'USD', instalments: [] };
const PART_PAID = { ...BILL, paidAmount: 1000, remaining: 9000, lastPaidOn: '2027-01-05' };
const TYPED = { split: 'count', size: '3', start: '2027-01-31', recurrence: 'monthly' };

const read = (changes, bill = BILL) => planFormSchema(bill, ',').safeParse({ ...TYPED, ...changes });
const amounts = (parts) => parts.map(({ amount }) => amount);
const edited = (edits, bill = BILL) => editParts(read({}, bill).data, edits, bill, ',');

describe('a plan as typed', () => {
  it('is split by number, the last part taking the odd cent', () => {
    expect(read({}).data).toEqual([
      { day: '2027-01-31', amount: 3333 },
      { day: '2027-02-28', amount: 3333 },
      { day: '2027-03-31', amount: 3334 },
    ]);
    expect(read({ size: ' ١٢ ' }).data).toHaveLength(12);
  });

  it('is split by amount, after what is paid already', () => {
    expect(amounts(read({ split: 'each', size: '$40' }, PART_PAID).data)).toEqual([1000, 4000, 4000, 1000]);
  });

  it('stays as it is while no size is typed', () => {
    const instalments = read({}).data;
    expect(read({ size: '' }, { ...BILL, instalments }).data).toEqual(instalments);
  });

  it.each([
    [{ size: '' }, 'size', /from 2 to 120/],
    [{ size: '121' }, 'size', /from 2 to 120/],
    [{ size: '2.5' }, 'size', /from 2 to 120/],
    [{ split: 'each', size: '100' }, 'size', /at least 2/],
    [{ split: 'each', size: '0.01' }, 'size', /at most 120/],
    [{ split: 'each', size: '20 EUR' }, 'size', /must be in USD/],
    [{ start: '' }, 'start', /real date/],
    [{ recurrence: 'every 0 days' }, 'recurrence', /999/],
  ])('refuses %o at its field', (changes, name, words) => {
    const [issue] = read(changes).error.issues;
    expect([issue.path, describeProblem(problemOfIssue(issue))]).toEqual([[name], expect.stringMatching(words)]);
  });
});

describe('editing parts', () => {
  it.each([
    [{ 0: { amount: '50' } }, [5000, 3333, 1667]],
    [{ 0: { amount: '80' } }, [8000, 2000]],
    [{ 2: { amount: '10' } }, [3333, 5667, 1000]],
  ])('lets the last untouched ones make up for %o', (edits, expected) => {
    expect(amounts(edited(edits))).toEqual(expected);
  });

  it('changes neither a covered part nor, when they cannot add up, any other', () => {
    const all = { 1: { amount: '20' }, 2: { amount: '20' }, 3: { amount: '20' } };
    expect(amounts(edited(all, PART_PAID))).toEqual([1000, 2000, 2000, 2000]);
    expect(amounts(edited({ 1: { amount: '200' } }))).toEqual([3333, 20000, 3334]);
  });

  it('keeps rows in place while payments cover them by date', () => {
    const parts = edited({ 2: { day: '2027-01-01' } }, PART_PAID);
    expect(parts.map(({ remaining }) => remaining)).toEqual([1000, 3000, 2000, 3000]);
  });

  it('adds up to the bill, with what was typed, whenever the later parts can make up for it', () => {
    const cases = fc.record({
      amount: fc.integer({ min: 120, max: 999_999_999 }),
      count: fc.integer({ min: 2, max: 120 }),
      at: fc.nat(),
      pick: fc.nat(),
    });
    fc.assert(
      fc.property(cases, ({ amount, count, at, pick }) => {
        const bill = { ...BILL, amount, remaining: amount };
        const plan = read({ size: String(count) }, bill).data;
        const index = at % (count - 1);
        const typed = 1 + (pick % (amount - index * plan[0].amount));
        const parts = editParts(plan, { [index]: { amount: decimalText(typed) } }, bill, ',');
        expect(checkInstalments(parts, bill).ok).toBe(true);
        expect(amounts(parts).slice(0, index + 1)).toEqual([...amounts(plan).slice(0, index), typed]);
      }),
    );
  });
});
