import { expect, it } from 'vitest';
import { BILL } from '../../../test/support/home';
import { isRunning } from './periods';
import { seriesFromChains } from './upgrade';

/** Each series as the periods of its bills, and then its next one or "ended". */
function upgraded(...chain) {
  const stored = chain.map((fields, index) => ({
    ...BILL,
    id: `b${index}`,
    seriesId: 'b0',
    seriesDay: 31,
    recurrence: 'monthly',
    status: 'unpaid',
    nextBillId: null,
    createdAt: '',
    ...fields,
  }));
  const { series, bills } = seriesFromChains(stored);
  expect(bills.map(({ dueDate }) => dueDate)).toEqual(stored.map(({ dueDate }) => dueDate));
  return series.map((each) =>
    [
      ...bills.filter(({ seriesId }) => seriesId === each.id).map(({ period }) => period),
      isRunning(each) ? each.nextPeriod : 'ended',
    ]
      .join(' ')
      .replaceAll('2027-', ''),
  );
}

it('goes on from the last bill, on the day of the series', () => {
  expect(upgraded({ status: 'paid', nextBillId: 'b1' }, { dueDate: '2027-02-28' })).toEqual(['01-31 02-28 03-31']);
});

it.each([
  ['is paid', { status: 'paid' }],
  ['no longer recurs', { recurrence: 'none' }],
  ['had its successor deleted', { nextBillId: 'gone' }],
])('has ended if the last bill %s', (_, last) => {
  expect(upgraded({ nextBillId: 'b1' }, { dueDate: '2027-02-28', ...last })).toEqual(['01-31 02-28 ended']);
});

it('moves the earlier period back a day on equal dates', () => {
  expect(upgraded({}, { status: 'paid', nextBillId: 'b0' })).toEqual(['01-31 01-30 02-28']);
});

it('gives a series of its own to any other open bill without a successor', () => {
  expect(upgraded({}, { dueDate: '2027-02-20', seriesDay: 20 })).toEqual(['02-20 03-20', '01-31 02-28']);
});
