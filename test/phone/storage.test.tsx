import { screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as statistics from '../../src/features/statistics/StatisticsScreen';
import { readLog } from '../../src/log/log';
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
  seesNo,
  settingsPage,
  setUpAi,
  stored,
  system,
  tab,
  tap,
  type,
  user,
  wait,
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
  expect(filesIn('documents/receipts')).toHaveLength(1);
  await wait(11_000);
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
  await answer('Share');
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
  engine.db.exec('PRAGMA user_version = 99');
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
  sees('Some of the stored data is damaged');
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
  await answer('Share');
  await answer('Not yet');
  sees('No backup made yet');
  expect(filesIn('cache')).toHaveLength(1);
  await launch();
  expect(filesIn('cache')).toEqual([]);
});

const savedFiles = () => [...disk.keys()].filter((uri) => uri.includes('/Backups/'));

test('an archive saved to a folder never replaces an earlier one, and restores on a new phone', async () => {
  await launch();
  await addBill(WATER);
  await tap('Record Payment');
  user.picks = { 'invoice.pdf': '%PDF' };
  await tap('Attach file');
  await tap('Save');
  await tap('Back');
  await settingsPage('Data');
  for (const count of [1, 2]) {
    await tap('Create archive');
    await answer('Save to a folder');
    sees('Archive created, with 1 receipt.');
    expect(savedFiles()).toHaveLength(count);
  }

  user.picks = { 'archive.zip': disk.get(savedFiles()[1]) };
  engine.quit();
  disk.clear();
  await launch();
  await settingsPage('Data');
  await tap(/^Restore archive/);
  await answer('Restore');
  sees('Restored 1 bill and 1 payment.');
  expect(filesIn('documents/receipts').map((uri) => String(Buffer.from(disk.get(uri))))).toEqual(['%PDF']);
  expect(filesIn('cache')).toEqual([]);
});

test('no export claims success or leaves a file when it is cancelled or runs out of space', async () => {
  await launch();
  await restore(backupOf(SAMPLE_BILLS));
  await addBill(WATER);
  await tap('Back');
  await settingsPage('Data');
  const { folder } = disk;
  for (const name of ['Create archive', /^Create JSON Backup/, /^Export CSV/]) {
    for (const [way, conditions] of [
      ['Save to a folder', { folder: null }],
      ['Save to a folder', { folder, folderRoom: 700 }],
      ['Share', { room: 700 }],
    ]) {
      Object.assign(disk, conditions);
      await tap(name);
      await answer(way);
      (disk.folder ? sees : seesNo)(/out of storage/);
      seesNo(/created|Exported/);
      expect([savedFiles(), filesIn('cache'), user.shared]).toEqual([[], [], []]);
    }
  }
  sees('Your latest changes are not in it.');

  disk.room = Infinity;
  await tap(/^Export CSV/);
  await answer('Share');
  expect(user.shared).toHaveLength(2);
  seesNo(/Exported/);
});

test('on a full disk, a bill still falls overdue, a backup can go to a folder, and erasing works', async () => {
  await launch();
  await addBill(WATER);
  jest.setSystemTime(new Date(2027, 0, 17, 9));
  disk.room = 0;
  engine.failing = /INSERT|UPDATE|DELETE/;
  await launch();
  sees(/1 day overdue/);
  await settingsPage('Data');
  await tap('Create archive');
  await answer('Save to a folder');
  sees('Archive created.');

  disk.before = (change) => change === 'delete file' && (engine.failing = null);
  await tap(/^Erase all data/);
  await answer('Erase everything');
  sees('All data was erased.');
  expect([stored('SELECT * FROM bills'), filesIn('documents/notes'), readLog()]).toEqual([[], [], []]);
});

test('an erase leaves no search text or AI sentence, and search works afterwards', async () => {
  const SENTENCE = 'Describe a bill or a payment';
  await launch();
  for (const isAfterErase of [false, true]) {
    await restore(backupOf(SAMPLE_BILLS));
    await setUpAi('sk-old');
    await tap('AI Entry');
    expect(screen.getAllByLabelText(SENTENCE).at(-1)).toHaveDisplayValue('');
    await type(SENTENCE, 'paid the clinic 40');
    await tap('Close');
    await tab('Bills');
    expect(screen.queryByDisplayValue('electrcity')).toBeNull();
    await type('Search bills', 'electrcity');
    await wait();
    sees('Electricity');
    if (isAfterErase) return;
    await settingsPage('Data');
    await tap(/^Erase all data/);
    await answer('Erase everything');
  }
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

test('a phone in Germany starts in euros, and reads its own way of writing them', async () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-DE', currencyCode: 'EUR', regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
  ]);
  await launch();
  await addBill({ ...WATER, amount: '1.250' });
  await tap('Record Payment');
  expect(screen.getByDisplayValue('1250,00')).toBeOnTheScreen();
  await type('Amount', '0,5');
  sees(/^Leaves €?1.249.50.* · 1% paid/);
});
