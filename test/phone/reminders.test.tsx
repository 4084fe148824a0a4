import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { addDays, atLocalTime } from '../../src/domain/calendar/days';
import { reminderScheduler } from '../../src/native/reminderScheduler';
import { backupOf } from '../support/backups';
import {
  addBill,
  flip,
  launch,
  named,
  pay,
  pickMoment,
  quit,
  restore,
  returnToApp,
  sees,
  seesNo,
  stored,
  system,
  tab,
  tap,
  travel,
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

  await quit();
  system.tap(reminderOf('Gas'));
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
  sees(/due today/i);
  await passTime();
  await wait();
  sees(/1 day overdue/);
  expect(stored('SELECT status FROM bills')).toEqual([{ status: 'overdue' }]);
});

const RENT = { id: 'rent', title: 'Rent', amount: 900, dueDate: '2027-01-20' };
const payments = () => stored('SELECT amount, paid_on AS paidOn FROM payments');

/** Resolves to the latest reminder that is showing by then. */
async function closeUntil(day) {
  await quit();
  jest.setSystemTime(atLocalTime(day, '09:30'));
  return system.deliver().at(-1);
}

async function press(reminder, button) {
  await act(async () => system.tap(reminder, button));
  await wait(600);
}

test('Mark Paid in Full pays once from a cold start, with Undo', async () => {
  await restore(backupOf([RENT]));
  const reminder = await closeUntil('2027-01-19');
  system.tap(reminder, 'Mark Paid in Full');
  await launch();
  await wait(600);
  expect(payments()).toEqual([{ amount: 90000, paidOn: '2027-01-19' }]);
  expect([system.showing, system.pending]).toEqual([[], []]);

  await tap('Undo');
  await press(reminder, 'Mark Paid in Full');
  await launch();
  expect(payments()).toEqual([]);
});

test('Mark Paid in Full opens the bill instead when its balance has changed', async () => {
  await restore(backupOf([RENT]));
  await closeUntil('2027-01-19');
  const [earlier, later] = system.showing;
  await launch();
  await press(earlier);
  await pay('100');
  await tap('Back');
  await press(later, 'Mark Paid in Full');
  sees(/^No payment was recorded, because the amount due has changed/);
  expect(named('Remaining: $800.00')).toBeOnTheScreen();
  expect(payments()).toHaveLength(1);
});

test('Remind me tomorrow sets one more from a cold start, which outlives the next launch', async () => {
  await restore(backupOf([RENT], { overdueNudge: false }));
  system.tap(await closeUntil('2027-01-17'), 'Remind me tomorrow');
  await launch();
  await wait();
  sees(/^You will be reminded tomorrow at 9:00/);
  await launch();
  expect(times()).toEqual(['2027-01-18 09:00', '2027-01-19 09:00']);
  expect(system.showing).toEqual([]);
  expect((await closeUntil('2027-01-18')).content.body).toBe('$900.00 remaining, due in 2 days.');
});

test('a reminder for a period that was only expected opens its bill, months later', async () => {
  await restore(backupOf([{ ...RENT, recurrence: 'monthly' }]));
  system.tap(await closeUntil('2027-05-19'));
  await launch();
  await wait(600);
  await tap('Mark Paid in Full');
  expect(stored(`SELECT due_date AS day FROM bills WHERE status = 'paid'`)).toEqual([{ day: '2027-05-20' }]);
});

test('a reminder for several bills has no button to pay, and opens Home', async () => {
  await restore(backupOf([RENT, { ...RENT, id: 'gas', title: 'Gas' }]));
  const reminder = await closeUntil('2027-01-17');
  expect(system.buttonsOf(reminder)).toMatchObject([{ buttonTitle: 'Remind me tomorrow' }]);
  await launch();
  await tab('Settings');
  await press(reminder);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('what version 1.0 scheduled is replaced, and what it delivered still opens its bill', async () => {
  await restore(backupOf([RENT]));
  const content = { title: 'Rent', body: 'Old', data: { billId: 'rent', fireAt: '2027-01-17T17:00:00.000Z' } };
  system.pending = [{ identifier: 'old', content, trigger: { date: new Date(content.data.fireAt) } }];
  await launch();
  expect(system.pending.map(({ identifier }) => identifier === 'old')).toEqual(Array(6).fill(false));
  await press({ identifier: 'older', content });
  expect(named('Remaining: $900.00')).toBeOnTheScreen();
});

test('reminders fire after a force stop, once the app has been opened', async () => {
  await restore(backupOf([RENT]));
  await quit();
  system.forceStop();
  await launch();
  expect((await closeUntil('2027-01-17')).content.body).toBe('$900.00 remaining, due in 3 days.');
});

test('paying a bill takes down its reminders, and no others', async () => {
  await restore(backupOf([RENT, { title: 'Gas', amount: 7, dueDate: '2027-01-21' }]));
  const latest = await closeUntil('2027-01-19');
  await launch();
  await press(latest);
  expect(system.showing.map(({ content }) => content.title)).toEqual(['Rent', 'Gas']);
  await tap('Mark Paid in Full');
  expect(system.showing.map(({ content }) => content.title)).toEqual(['Gas']);
});

test.each([
  ['on return', returnToApp],
  ['while it is open', () => wait(61_000)],
])('today and reminders follow a change of time zone %s', async (_, notice) => {
  await restore(backupOf([{ ...RENT, dueDate: '2027-01-06' }]));
  travel('Pacific/Auckland');
  await notice();
  expect(stored('SELECT status FROM bills')).toEqual([{ status: 'overdue' }]);
  sees(/1 day overdue/);
  expect(system.pending.map(({ trigger }) => trigger.date.toISOString())).toEqual(
    ['06', '13', '20', '27'].map((day) => `2027-01-${day}T20:00:00.000Z`),
  );
});

test('Settings shows the next reminders, and sends a test that no change cancels', async () => {
  await restore(backupOf([RENT]));
  await tab('Settings');
  sees(/^Jan 17 at 9:00/);
  sees('$900.00 remaining, due in 3 days.');
  await tap('Send a test reminder');
  await flip('Global reminders', false);
  sees('No reminders are coming up.');
  await wait(5000);
  expect(system.deliver()).toMatchObject([{ content: { title: 'Test reminder' } }]);
});

test('only Android links to exact alarms, and sets every alarm again afterwards', async () => {
  await restore(backupOf([RENT]));
  await tab('Settings');
  if (Platform.OS === 'ios') return seesNo('Allow alarms & reminders');
  system.alarms.clear();
  await tap('Allow alarms & reminders');
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(system.alarms.size).toBe(6);
});

test('with global reminders off, whatever then has no effect is dimmed', async () => {
  const dimmed = () => [
    screen.queryByRole('checkbox', { name: '1 day before', disabled: true }) !== null,
    screen.queryByRole('button', { name: 'Time of day', disabled: true }) !== null,
    screen.getAllByLabelText('Overdue nudge').some(({ props }) => props.disabled || props.enabled === false),
  ];
  await tab('Settings');
  expect(dimmed()).toEqual([false, false, false]);
  await flip('Global reminders', false);
  expect(dimmed()).toEqual([true, true, true]);
  sees('This has no effect while global reminders are off.');

  await restore(backupOf([{ ...RENT, reminderMode: 'custom', reminderOffsets: [7] }], { remindersEnabled: false }));
  await tab('Settings');
  expect(dimmed()).toEqual([true, false, false]);
  sees(/applies only to bills with custom reminders/);
});
