// The screens that no other phone test reaches.
import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { backupOf, FILTER_BILLS } from '../support/backups';
import { launch, named, restore, returnToApp, sees, seesNo, settingsPage, stored, tab, tap, type, user } from './phone';

beforeEach(async () => {
  await launch();
  await restore(backupOf(FILTER_BILLS));
});

test('Statistics shows a month, and steps to the next', async () => {
  await tab('Statistics');
  expect(named(/^Payment rate: 25%/)).toBeOnTheScreen();
  expect(named('Utilities: $190.00 · 100%')).toBeOnTheScreen();
  await tap('Next month');
  sees('February 2027');
  expect(named('Medical: $200.00 · 100%')).toBeOnTheScreen();
});

test('the list, built at launch, opens with what was paid since and can be searched', async () => {
  await launch();
  await tap('Mark Paid in Full');
  await tab('Bills');
  await tap('All', 'radio');
  sees(/^5 bills/);
  expect(screen.getByRole('button', { name: /^Late gas, \$60\.00, Paid/ })).toBeOnTheScreen();
  await type('Search bills', 'dent');
  sees('1 bill');
  sees('Dentist');
  seesNo('Water');
});

test('the list opens after a reload that changed nothing', async () => {
  await launch();
  await returnToApp();
  await tab('Bills');
  await tap('All', 'radio');
  sees(/^5 bills/);
});

test('a category is added', async () => {
  await settingsPage('Categories');
  await tap('Add Category');
  await type('Name', 'Pets');
  await tap('Save');
  sees('Pets');
});

test('an import is previewed with its skipped rows', async () => {
  await settingsPage('Data');
  user.picks = { 'sheet.csv': 'Name,Cost,Due Date\nGym,25,2027-04-01\nSwim club,free,2027-04-02\n' };
  await tap(/^Import CSV/);
  expect(named('Rows read: 2')).toBeOnTheScreen();
  sees(/^Row 3\b/);
});

test('the privacy page opens', async () => {
  await settingsPage('Privacy');
  sees(/no account/i);
});

test('a series is entered from a chip, and a date is skipped on its page', async () => {
  await tap('Add Bill');
  await tap('Daycare');
  await type('Amount', '210');
  await tap('Save');
  await tap(/^Weekly/);
  await tap('Skip Jan 20');
  expect(stored('SELECT title, recurrence, skips FROM series')).toEqual([
    { title: 'Daycare', recurrence: 'weekly', skips: '["2027-01-20"]' },
  ]);
});

test('a chosen appearance reaches the system, and outlives the app', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await tab('Settings');
  await tap('Dark', 'radio');
  setColorScheme.mockClear();
  await launch();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
