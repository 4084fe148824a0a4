import { screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as statistics from '../../src/features/statistics/StatisticsScreen';
import { backupOf, SAMPLE_BILLS } from '../support/backups';
import { DATABASE_URI } from './os/sqlite';
import {
  addBill,
  answer,
  disk,
  engine,
  launch,
  named,
  restore,
  sees,
  settingsPage,
  setUpAi,
  stored,
  system,
  tab,
  tap,
  type,
  user,
} from './phone';

const filesIn = (folder) =>
  [...disk.keys()].filter((uri) => uri.startsWith(`file:///${folder}/`) && disk.get(uri) !== null);
const WATER = { title: 'Water', amount: '120', due: '2027-01-16' };

test('receipts are copied in, shown, shared without their location and removed', async () => {
  await launch();
  await addBill(WATER);
  await tap('Record Payment');
  await tap('Take photo');
  user.picks = { 'invoice.pdf': '%PDF' };
  await tap('Attach file');
  expect(filesIn('documents/receipts')).toEqual([]);
  await tap('Save');
  const names = stored('SELECT local_uri FROM attachments').map(({ local_uri: name }) => name);
  expect(filesIn('documents/receipts').sort()).toEqual(
    names.map((name) => `file:///documents/receipts/${name}`).sort(),
  );

  await tap('Open receipt 1');
  await tap('Share');
  expect(String(user.shared[0].content)).toBe('pixels');
  await tap('Remove');
  await answer('Remove');
  await tap('Open receipt 1');
  await tap('Open PDF');
  if (Platform.OS === 'ios') expect(String(user.shared[1].content)).toBe('%PDF');
  else
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ data: expect.stringMatching(/^content:.*pdf$/) }),
    );
  await tap('Back');
  await tap('Delete');
  await answer('Delete');
  expect(filesIn('documents/receipts')).toEqual([]);

  const excluded = requireOptionalNativeModule('NoCloudBackup')?.exclude.mock.calls.flat() ?? [];
  if (Platform.OS === 'ios')
    expect(excluded).toEqual(expect.arrayContaining(['file:///documents/SQLite', 'file:///documents/receipts']));
});

test('a denied camera is explained, and an interrupted photo is offered back', async () => {
  Object.assign(user, { cameraAllowed: false, interruptedPhoto: true });
  await launch();
  await addBill(WATER);
  await tap('Record Payment');
  await tap('Take photo');
  sees(/^Camera access is turned off/);
  await tap('Attach that photo');
  sees('1 of 5');
});

test('a full disk keeps the form as typed, and saving works once there is room', async () => {
  await launch();
  await addBill(WATER);
  await tap('Record Payment');
  await type('Amount', '50');
  engine.failing = /INSERT INTO bills/;
  await tap('Save');
  sees(/out of storage, so nothing was changed/);
  expect([screen.getByDisplayValue('50').props.value, stored('SELECT * FROM payments')]).toEqual(['50', []]);
  engine.failing = null;
  await tap('Save');
  expect(named('Remaining: $70.00')).toBeOnTheScreen();
});

test('a damaged database is never reset: it can be saved, and is set aside by a restore', async () => {
  const damaged = new Uint8Array(8192).fill(7);
  disk.set(DATABASE_URI, damaged);
  await launch();
  await tap('Try again');
  sees('Your records could not be opened');
  await tap('Save the database file');
  expect(user.shared[0].content.equals(damaged)).toBe(true);

  user.picks = { 'backup.json': 'a,b' };
  await tap('Restore JSON Backup');
  sees(/looks like a CSV/);
  expect(filesIn('documents/set-aside')).toEqual([]);
  user.picks = { 'backup.json': backupOf(SAMPLE_BILLS) };
  await tap('Restore JSON Backup');
  await answer('Restore');
  sees('Next up');
  expect(filesIn('documents/set-aside').map((uri) => Buffer.from(disk.get(uri)).equals(damaged))).toEqual([true]);
});

test('a database from a newer version is left for that version', async () => {
  await launch();
  await addBill(WATER);
  engine.db.exec('PRAGMA user_version = 2');
  await launch();
  sees('These records are from a newer version');
  expect(Buffer.from(disk.get(DATABASE_URI)).includes('Water')).toBe(true);
});

test('a crash in a screen lands on the recovery screen, and the records are still there', async () => {
  await launch();
  await restore(backupOf(SAMPLE_BILLS));
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => undefined),
    jest.spyOn(statistics, 'StatisticsScreen').mockImplementation(() => JSON.parse('{')),
  ];
  await tab('Statistics');
  sees('Something went wrong');
  for (const spy of spies) spy.mockRestore();
  await tap('Try again');
  sees('Next up');
});

test('records that open but cannot be read can still be replaced by a backup', async () => {
  await launch();
  await addBill(WATER);
  engine.db.exec('ALTER TABLE payments RENAME TO damaged');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch();
  await tap(/^Water, /);
  sees('Something went wrong');
  quiet.mockRestore();
  user.picks = { 'backup.json': backupOf(SAMPLE_BILLS) };
  await tap('Restore JSON Backup');
  await answer('Restore');
  sees('Next up');
  expect(Buffer.from(disk.get(filesIn('documents/set-aside')[0])).includes('Water')).toBe(true);
});

test('a restore on a new phone asks to show reminders, and schedules them', async () => {
  await launch();
  await restore(backupOf([{ title: 'Rent', amount: 5, dueDate: '2027-02-01' }]));
  expect([system.prompts, system.pending.length]).toEqual([1, 6]);
});

test('a backup counts only once the user says it was saved, and its temporary file goes at launch', async () => {
  await launch();
  await settingsPage('Data');
  await tap(/^Create JSON Backup/);
  await answer('Not yet');
  sees('No backup made yet');
  expect(filesIn('cache')).toHaveLength(1);
  await launch();
  expect(filesIn('cache')).toEqual([]);
});

test.each(['an erase', 'a reinstall'])('the key is gone after %s', async (event) => {
  await launch();
  await setUpAi('sk-old');
  expect(user.keychain.size).toBe(1);
  if (event === 'an erase') {
    await settingsPage('Data');
    await tap(/^Erase all data/);
    await answer('Erase everything');
  } else {
    engine.quit();
    disk.clear();
    await launch();
  }
  expect(user.keychain.size).toBe(0);
});

test('a German phone starts in euros, and reads its own way of writing them', async () => {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', currencyCode: 'EUR', regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
  ]);
  await launch();
  await addBill({ ...WATER, amount: '1.250' });
  await tap('Record Payment');
  expect(screen.getByDisplayValue('1250,00')).toBeOnTheScreen();
  await type('Amount', '0,5');
  sees('Leaves 1.249,50 € · 1% paid');
});
