import { act } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { addDays, atLocalTime } from '../../src/domain/calendar/days';
import { reminderScheduler } from '../../src/native/reminderScheduler';
import { backupOf } from '../support/backups';
import {
  addBill,
  launch,
  named,
  pickMoment,
  region,
  restore,
  returnToApp,
  sees,
  stored,
  system,
  tab,
  wait,
} from './phone';

const times = () => system.pending.map(({ trigger }) => dayjs(trigger.date).format('YYYY-MM-DD HH:mm')).sort();

beforeEach(async () => {
  system.permission = 'granted';
  await launch();
});

test('20 bills with 4 offsets get the soonest 60, and the rest follow on return', async () => {
  const bills = Array.from({ length: 20 }, (_, index) => ({
    title: `Bill ${index}`,
    amount: 5,
    dueDate: addDays('2027-01-20', 10 * index),
  }));
  await restore(backupOf(bills, { reminderOffsets: [0, 1, 3, 7], overdueNudge: false }));
  const all = bills.flatMap(({ dueDate }) => [7, 3, 1, 0].map((days) => `${addDays(dueDate, -days)} 09:00`));
  expect(times()).toEqual(all.slice(0, 60));
  expect(system.pending.at(-1).content.body).toMatch(/Open the app/);
  expect(stored('SELECT os_notification_id AS id FROM scheduled_reminders ORDER BY fire_at')).toEqual(
    system.pending.map(({ identifier }) => ({ id: identifier })),
  );

  jest.setSystemTime(atLocalTime('2027-04-01', '12:00'));
  await returnToApp();
  expect(times()).toEqual(all.filter((time) => time > '2027-04-01 12:00'));
});

test('the time of day holds across a daylight-saving change', async () => {
  await restore(
    backupOf([{ title: 'Rent', amount: 5, dueDate: '2027-03-14' }], { reminderOffsets: [0, 1], overdueNudge: false }),
  );
  await tab('Settings');
  await pickMoment('Time of day', atLocalTime('2020-01-15', '18:30'));
  await wait();
  expect(system.pending.map(({ trigger }) => trigger.date.toISOString())).toEqual([
    '2027-03-14T02:30:00.000Z',
    '2027-03-15T01:30:00.000Z',
  ]);
});

test('a scheduling error fails neither the save nor other reminders, and is made good later', async () => {
  system.failWhen = ({ body }) => body.includes('due tomorrow');
  await addBill({ title: 'Water', amount: '120', due: '2027-01-16' });
  await wait();
  expect(system.pending).toHaveLength(5);
  system.failWhen = null;
  await returnToApp();
  expect(system.pending).toHaveLength(6);
});

test('tapping a reminder opens its bill, from a cold start too', async () => {
  await restore(
    backupOf([
      { title: 'Rent', amount: 5, dueDate: '2027-02-01' },
      { title: 'Gas', amount: 7, dueDate: '2027-03-01' },
    ]),
  );
  const reminderOf = (title) => system.pending.find(({ content }) => content.title === title);
  await act(async () => system.tap(reminderOf('Rent')));
  await wait();
  expect(named('Remaining: $5.00')).toBeOnTheScreen();

  system.lastResponse = { notification: { request: reminderOf('Gas') } };
  await launch();
  await wait();
  expect(named('Remaining: $7.00')).toBeOnTheScreen();
  await launch();
  sees('Next up');
});

test('a reminder shows while the app is open, and a provisional permission counts on iOS', async () => {
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  system.permission = 'provisional';
  expect(await reminderScheduler.permissionStatus()).toBe(Platform.OS === 'ios' ? 'granted' : 'undetermined');
});

test.each([
  ['at midnight', async () => (jest.setSystemTime(atLocalTime('2027-01-06', '23:59')), wait(130_000))],
  ['on return to the foreground', async () => (jest.setSystemTime(atLocalTime('2027-01-07', '07:00')), returnToApp())],
  ['at launch', async () => (jest.setSystemTime(atLocalTime('2027-01-07', '07:00')), launch())],
])('a bill becomes overdue %s', async (_, passTime) => {
  await restore(backupOf([{ title: 'Rent', amount: 5, dueDate: '2027-01-06' }]));
  expect(region('Overdue').getByText('0 bills · $0.00')).toBeOnTheScreen();
  await passTime();
  await wait();
  expect(region('Overdue').getByText('1 bill · $5.00')).toBeOnTheScreen();
});
