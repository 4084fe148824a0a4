import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { atLocalTime } from '../../src/domain/calendar/days';
import { backupOf } from '../support/backups';
import { launch, named, pickMoment, restore, stored, tab, tap, type } from './phone';

it('adds a payday from Home, and pays a bill from Calendar', async () => {
  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', firstWeekday: 2 }]);
  await launch();
  await restore(
    backupOf([
      { title: 'Water', amount: 40, dueDate: '2027-01-10' },
      { title: 'Rent', amount: 900, dueDate: '2027-01-20' },
    ]),
  );
  await tap(/^When is your payday/);
  await pickMoment('Next payday', atLocalTime('2027-01-15', '12:00'));
  await type('Amount', '800');
  await tap('Save');
  expect(named('Before payday: $40.00, 1 due by Jan 14')).toBeOnTheScreen();

  await tab('Calendar');
  expect(screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent('Mon');
  await tap('Sunday, January 10, 1 bill, Open', 'radio');
  await tap('Pay Water, $40.00, due Jan 10');
  expect(stored('SELECT amount FROM payments')).toEqual([{ amount: 4000 }]);
  await tap('Pay periods', 'radio');
  expect(named('Short by: $100.00, Wages · $800.00')).toBeOnTheScreen();
});
