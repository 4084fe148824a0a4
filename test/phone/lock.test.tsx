import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { atLocalTime } from '../../src/domain/calendar/days';
import { backupOf } from '../support/backups';
import {
  answer,
  disk,
  flip,
  launch,
  leaveApp,
  named,
  owner,
  quit,
  restore,
  returnToApp,
  sees,
  seesNo,
  setPresence,
  settingsPage,
  stored,
  system,
  tab,
  tap,
  type,
  user,
  wait,
} from './phone';

const BACKUP = backupOf([{ id: 'rent', title: 'Rent', amount: 900, dueDate: '2027-01-10' }]);
const LOCKED = 'Household Bills is locked';
const RECORDS = /Rent|900/;

function expectLocked() {
  sees(LOCKED);
  seesNo(RECORDS);
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
}

async function unlock() {
  owner.isRecognised = true;
  await tap('Unlock');
  await wait(600);
  owner.isRecognised = false;
}

async function inLockSettings(work) {
  await settingsPage('App lock');
  await work();
  await tap('Back');
  await tab('Home');
}

async function awayFor(minutes) {
  await leaveApp(minutes);
  await returnToApp();
}

async function openBill() {
  await act(async () => system.tap(system.pending[0]));
  await wait(600);
}

beforeEach(async () => {
  system.permission = 'granted';
  await launch();
  await restore(BACKUP);
});

test('it is off by default, and switching it on takes a passcode and its owner', async () => {
  await awayFor(600);
  sees(RECORDS);
  expect([owner.prompts, owner.switcherIsBlank]).toEqual([0, false]);
  await inLockSettings(async () => {
    owner.isRecognised = false;
    await flip('Lock the app');
    owner.hasPasscode = false;
    await flip('Lock the app');
    sees(/^Set a passcode/);
  });
  owner.hasPasscode = true;
  await launch();
  sees(RECORDS);
  expect(owner.prompts).toBe(1);
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await inLockSettings(() => flip('Lock the app'));
    Object.assign(owner, { isRecognised: false, prompts: 0 });
  });

  test('a launch asks once and stays covered until the owner answers, after a restore too', async () => {
    await restore(BACKUP);
    await launch();
    expectLocked();
    expect([owner.prompts, owner.switcherIsBlank]).toEqual([1, true]);
    await unlock();
    sees(RECORDS);
    seesNo(LOCKED);
  });

  test('it covers the switcher, and locks after the chosen time or when the clock is set back', async () => {
    await leaveApp(0.5);
    seesNo(RECORDS);
    await returnToApp();
    sees(RECORDS);
    await awayFor(1);
    expectLocked();
    await unlock();

    await inLockSettings(() => tap('15 minutes', 'radio'));
    await awayFor(14);
    sees(RECORDS);
    await awayFor(-60);
    expectLocked();
  });

  test('the system’s own prompt neither locks it again nor asks in a loop', async () => {
    await inLockSettings(() => tap('At once', 'radio'));
    owner.atPrompt = () => setPresence(Platform.OS === 'ios' ? 'inactive' : 'background');
    await awayFor(0);
    await returnToApp();
    expectLocked();
    await unlock();
    await returnToApp();
    sees(RECORDS);
    expect(owner.prompts).toBe(2);
  });

  test('a half-filled form is kept, and the camera does not lock it unless the phone is left there', async () => {
    await inLockSettings(() => tap('At once', 'radio'));
    await openBill();
    await tap('Record Payment');
    await type('Amount', '123.45');
    for (const minutes of [3, 30]) {
      expect(owner.prompts).toBe(0);
      user.inCamera = () => (setPresence('background'), jest.setSystemTime(Date.now() + minutes * 60_000));
      await tap('Take photo');
      await returnToApp();
    }
    expectLocked();
    await unlock();
    await tap('Save');
    expect([stored('SELECT amount FROM payments'), stored('SELECT id FROM attachments').length]).toEqual([
      [{ amount: 12345 }],
      2,
    ]);
  });

  test('it covers a toast and a question, which is still there afterwards', async () => {
    await openBill();
    await tap('Mark Paid in Full');
    await wait(600);
    await tap(/^Delete/);
    await awayFor(5);
    expectLocked();
    if (Platform.OS === 'android') expect(screen.queryByTestId('question', { includeHiddenElements: true })).toBeNull();
    await unlock();
    await answer('Delete');
    expect(stored('SELECT id FROM bills')).toEqual([]);
  });

  test('reminders show no title or amount unless that is allowed', async () => {
    const texts = () => system.pending.map(({ content }) => `${content.title}: ${content.body}`);
    expect(texts()).toEqual(Array(6).fill('Bill reminder: Unlock the app to see what is due.'));
    expect(system.buttonsOf(system.pending[0])).toMatchObject([{ buttonTitle: 'Remind me tomorrow' }]);
    await inLockSettings(() => flip('Show titles and amounts in reminders'));
    expect(texts()[0]).toBe('Rent: $900.00 remaining, due in 3 days.');

    jest.setSystemTime(atLocalTime('2027-01-07', '09:30'));
    expect(system.deliver()).toHaveLength(1);
    await inLockSettings(() => flip('Show titles and amounts in reminders', false));
    expect(system.showing).toEqual([]);
  });

  test.each([
    ['a cold start', quit, launch],
    ['the background', () => leaveApp(5), returnToApp],
  ])('Mark Paid in Full waits for the lock, from %s', async (_, leave, come) => {
    await inLockSettings(() => flip('Show titles and amounts in reminders'));
    await leave();
    await act(async () => system.tap(system.pending[0], 'Mark Paid in Full'));
    await come();
    expectLocked();
    expect(stored('SELECT amount FROM payments')).toEqual([]);
    await unlock();
    expect(stored('SELECT amount FROM payments')).toEqual([{ amount: 90000 }]);
    expect(named('Remaining: $0.00')).toBeOnTheScreen();
    sees('Undo');
  });

  test('a button pressed by someone who could not unlock does nothing later', async () => {
    await inLockSettings(() => flip('Show titles and amounts in reminders'));
    await quit();
    system.tap(system.pending[0], 'Mark Paid in Full');
    await launch();
    await awayFor(120);
    await unlock();
    expect(stored('SELECT amount FROM payments')).toEqual([]);
  });

  test('without a passcode the records open, and with a new one it locks again', async () => {
    owner.hasPasscode = false;
    await launch();
    sees(RECORDS);
    await inLockSettings(() => sees(/^This phone has no passcode now/));
    owner.hasPasscode = true;
    await awayFor(5);
    expectLocked();
  });

  test('only the owner switches it off', async () => {
    await inLockSettings(async () => {
      await flip('Lock the app', false);
      expect(owner.switcherIsBlank).toBe(true);
      owner.isRecognised = true;
      await flip('Lock the app', false);
    });
    await launch();
    expect([owner.prompts, owner.switcherIsBlank]).toEqual([2, false]);
  });

  test('erasing everything takes the lock and every reminder with it', async () => {
    jest.setSystemTime(atLocalTime('2027-01-07', '09:30'));
    expect(system.deliver()).toHaveLength(1);
    await settingsPage('Data');
    await tap(/^Erase/);
    await answer(/^Erase/);
    await launch();
    expect([owner.prompts, system.showing, system.pending]).toEqual([0, [], []]);
  });

  test('it covers the recovery screen, and outlives a restore from there', async () => {
    await quit();
    disk.set(
      [...disk.keys()].find((uri) => uri.endsWith('/bills.db')),
      new Uint8Array(4096).fill(7),
    );
    await launch();
    expectLocked();
    await unlock();
    user.picks = { 'backup.json': BACKUP };
    await tap(/^Restore/);
    await answer('Restore');
    await wait(600);
    sees(RECORDS);
    await launch();
    expectLocked();
    expect(system.pending[0].content.title).toBe('Bill reminder');
  });
});
