import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { backupOf, FILTER_BILLS } from '../support/backups';
import { answer, launch, named, restore, sees, seesNo, stored, tab, tap, type, wait } from './phone';

beforeEach(async () => {
  await launch();
  await restore(
    backupOf([...FILTER_BILLS, { title: 'Cloud', amount: 120, dueDate: '2027-03-01', recurrence: 'yearly' }]),
  );
  await tab('Bills');
});

test('each view opens with its figure, and a misspelt search covers all of them', async () => {
  expect(named('Open balance: $470.00')).toBeOnTheScreen();
  seesNo('Sewage');
  await tap('Paid', 'radio');
  expect(named('Paid in the last 30 days: $10.00')).toBeOnTheScreen();
  await tap('Recurring', 'radio');
  expect(named('Cloud, $10.00 a month, Yearly, $120.00 a year')).toBeOnTheScreen();
  await type('Search bills', 'sewgae');
  await wait();
  sees('1 bill with a similar spelling');
  sees('Sewage');
});

test('selected bills are paid, none of them on a day still ahead', async () => {
  await tap('Select');
  await tap(/^Late gas, /, 'checkbox');
  await tap(/^Water, /, 'checkbox');
  await tap('Pay');
  sees('Record $80.00 on 2 bills?');
  await answer('Each on its due date');
  expect(stored('SELECT amount, paid_on FROM payments WHERE amount > 1000 ORDER BY paid_on')).toEqual([
    { amount: 5000, paid_on: '2027-01-02' },
    { amount: 3000, paid_on: '2027-01-06' },
  ]);
  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});

test('Cancel, or on Android the Back button, ends selecting', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap('Select');
  sees('0 selected');
  if (Platform.OS === 'android') await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  else await tap('Cancel');
  seesNo('0 selected');
});
