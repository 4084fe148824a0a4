import { readLog } from '../../src/log/log';
import { addBill, engine, flip, launch, sees, settingsPage, tab, tap, travel, user, wait } from './phone';

const WATER = { title: 'Water', amount: '120', due: '2027-01-16' };

async function failToSaveSetting() {
  await tab('Settings');
  engine.failing = /INSERT INTO settings/;
  await flip('Overdue nudge', false);
  engine.failing = null;
}

test('a setting that cannot be saved is in the log', async () => {
  await launch();
  await failToSaveSetting();
  expect(readLog()).toMatchObject([{ step: 'save a setting', cause: 'Error: disk is full' }]);
});

test('a camera that fails is in the log', async () => {
  await launch();
  await addBill(WATER);
  await tap('Record Payment');
  user.inCamera = () => Promise.reject(new Error('ENOSPC'));
  await tap('Take photo');
  expect(readLog()).toMatchObject([{ step: 'pick a receipt', cause: 'Error: ENOSPC' }]);
});

test('the log gives day and time in the zone that the phone has moved to', async () => {
  await launch();
  travel('Pacific/Auckland');
  await wait(61_000);
  await failToSaveSetting();
  await settingsPage('Data');
  await tap(/^Error log/);
  sees(/Jan 7, 2027.* 5:01/);
});
