import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { atLocalTime } from '../../src/domain/calendar/days';
import { backupOf, FILTER_BILLS } from '../support/backups';
import { payTheNamedBill } from '../support/provider';
import {
  addBill,
  aiClient,
  answer,
  ask,
  flip,
  launch,
  named,
  pay,
  region,
  restore,
  returnToApp,
  sees,
  seesNo,
  select,
  settingsPage,
  setUpAi,
  stored,
  system,
  tab,
  tap,
  user,
  wait,
} from './phone';

beforeEach(() => launch());

test('1. Empty start', () => {
  sees(/^Add your first bill to see/);
  expect(screen.queryByRole('button', { name: 'AI Entry' })).toBeNull();
});

test('2. Partial payment', async () => {
  await addBill({ title: 'Water', amount: '120', due: '2027-01-16' });
  await pay('50');
  await launch();
  await tap(/^Water, /);
  sees('Partial');
  sees('42% paid');
  expect(named('Remaining: $70.00')).toBeOnTheScreen();
});

test('3. Pay off', async () => {
  await addBill({ title: 'Water', amount: '120', due: '2027-01-16' });
  await pay('50');
  expect(system.pending).toHaveLength(6);
  await pay('70');
  sees('100% paid');
  expect(stored('SELECT status FROM bills')).toEqual([{ status: 'paid' }]);
  expect([system.pending, stored('SELECT * FROM scheduled_reminders')]).toEqual([[], []]);
});

test('4. Monthly recurrence', async () => {
  await addBill({ title: 'Rent', amount: '900', due: '2027-01-31', recurrence: 'Monthly' });
  await tap('Mark Paid in Full');
  await tap(/^Payment of \$900.00/);
  await tap('Delete Payment');
  await answer('Delete');
  await tap('Mark Paid in Full');
  await tap('Next bill, Due Feb 28 · Unpaid');
  expect(named('Remaining: $900.00')).toBeOnTheScreen();
  expect(stored('SELECT id FROM bills')).toHaveLength(2);
});

test('5. Overdue', async () => {
  await addBill({ title: 'Gas', amount: '64.30', due: '2027-01-05' });
  await tap('Back');
  expect(region('Overdue').getByText(/^1 bill · \$64.30/)).toBeOnTheScreen();
  expect(region('Next up').getByRole('button', { name: /^Gas, .*1 day overdue/ })).toBeOnTheScreen();
});

test('6. Filter', async () => {
  await restore(backupOf(FILTER_BILLS));
  await tab('Bills');
  await tap('Filters');
  await select('Category', 'Utilities');
  await flip('Partially paid only');
  await tap('Apply');
  expect(named('Filters (2)')).toBeOnTheScreen();
  expect(FILTER_BILLS.map(({ title }) => title).filter((title) => screen.queryByText(title))).toEqual([
    'Late gas',
    'Water',
  ]);
});

test('7. CSV round trip', async () => {
  await addBill({ title: 'Water', amount: '120', due: '2027-01-16' });
  await pay('50');
  await tap('Back');
  await settingsPage('Data');
  await tap(/^Export CSV/);
  await answer('Share');
  await tap('Back');
  await tab('Home');
  await tap(/^Water, /);
  await tap('Delete');
  await answer('Delete');
  sees('No bills yet');

  const [bills, payments] = user.shared;
  user.picks = {
    [payments.name]: payments.content,
    [bills.name]: `${bills.content}x,Broken,lots,USD,2027-02-01,Other,,,none\r\n`,
  };
  await settingsPage('Data');
  await tap(/^Import CSV/);
  await tap('Import');
  sees('Import finished.');
  sees('Row 3 of bills-2027-01-06.csv');
  expect(named('Rows skipped: 1')).toBeOnTheScreen();
  expect(stored('SELECT title, remaining FROM bills')).toEqual([{ title: 'Water', remaining: 7000 }]);
  expect(system.pending).toHaveLength(6);
});

test('8. Backup restore', async () => {
  await setUpAi('sk-kept');
  await addBill({ title: 'Water', amount: '120', due: '2027-01-16' });
  await tap('Back');
  const before = stored('SELECT * FROM bills');
  await settingsPage('Data');
  await tap(/^Create JSON Backup/);
  await answer('Share');
  await answer('Yes, it is saved');
  sees('Last backup: Jan 6, 2027');
  await tap('Back');
  await tab('Home');
  await tap('Mark Paid in Full');

  await restore(user.shared[0].content);
  expect([stored('SELECT * FROM bills'), stored('SELECT * FROM payments')]).toEqual([before, []]);
  await launch();
  await settingsPage('AI Entry');
  await tap('Test');
  sees(/^It works/);
  expect(aiClient.requests).toMatchObject([{ apiKey: 'sk-kept' }]);
  expect([...user.keychain.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);
});

test.each([
  ['08:00', [atLocalTime('2027-01-06', '09:00')]],
  ['09:01', []],
])('9. Reminder, scheduled at %s', async (now, expected) => {
  jest.setSystemTime(atLocalTime('2027-01-06', now));
  await tab('Settings');
  await tap('3 days before', 'checkbox');
  await flip('Overdue nudge', false);
  await addBill({ title: 'Water', amount: '120', due: '2027-01-07' });
  await wait();
  expect(system.pending.map(({ trigger }) => trigger.date)).toEqual(expected);
  for (const { content } of system.pending)
    expect(content).toMatchObject({ title: 'Water', body: '$120.00 remaining, due tomorrow.' });
});

test('10. Permission denied', async () => {
  const banner = /^Notifications are turned off/;
  system.userAllows = false;
  await tab('Settings');
  seesNo(banner);
  for (const title of ['Water', 'Gas']) {
    await addBill({ title, amount: '120', due: '2027-01-16' });
    await tap('Back');
  }
  sees(banner);
  expect([stored('SELECT id FROM bills').length, system.prompts]).toEqual([2, 1]);
  await tap('Open system settings');
  expect(openSettings).toHaveBeenCalled();

  system.permission = 'granted';
  await returnToApp();
  seesNo(banner);
  expect(system.pending).toHaveLength(6);
});

test('11. AI Entry confirmation', async () => {
  await restore(
    backupOf([
      { title: 'Water', amount: 30, dueDate: '2027-01-07' },
      { id: 'power', title: 'Electricity', amount: 84.2, dueDate: '2027-01-09' },
    ]),
  );
  await setUpAi('sk-good');
  aiClient.reply = payTheNamedBill;
  await ask('paid electricity 45 today');
  sees('Balance $84.20 before, $39.20 after');
  expect(stored('SELECT * FROM payments')).toEqual([]);
  await tap('Confirm');
  expect(stored('SELECT bill_id, amount, paid_on FROM payments')).toEqual([
    { bill_id: 'power', amount: 4500, paid_on: '2027-01-06' },
  ]);
});

test.each([
  ['12. Bad key', 401, /key rejected/],
  ['A timeout', 'timeout', /try again/],
  ['Being offline', 'offline', /needs connection/],
])('%s', async (_, reply, message) => {
  await setUpAi('sk-bad');
  aiClient.reply = reply;
  await ask('water 20 tomorrow');
  sees(message);
  expect(screen.getByDisplayValue('water 20 tomorrow')).toBeOnTheScreen();
  expect(stored('SELECT * FROM bills')).toEqual([]);
});
