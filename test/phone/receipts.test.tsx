import { act, screen } from '@testing-library/react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { backupOf } from '../support/backups';
import { launch, named, restore, sees, stored, system, tap, user, wait } from './phone';

const receipts = () => stored('SELECT local_uri AS name FROM attachments');

test('photos from the library fill the room that is left, open to be zoomed, and come back after Undo', async () => {
  system.permission = 'granted';
  await launch();
  await restore(backupOf([{ title: 'Rent', amount: 900, dueDate: '2027-01-10' }]));
  await act(async () => system.tap(system.pending[0]));
  await wait(600);

  await tap('Record Payment');
  await tap('Take photo');
  user.photos = Object.fromEntries([...'abcdef'].map((name) => [`${name}.jpg`, 'pixels']));
  await tap('Choose photo');
  sees('5 of 5');
  await tap('Save');
  expect(receipts()).toHaveLength(5);

  await tap('Open receipt 1');
  const photo = named('Receipt image');
  expect(screen.UNSAFE_getByType(ResumableZoom).findAll((node) => node === photo)).toHaveLength(1);
  await tap('Remove');
  await wait();
  expect(receipts()).toHaveLength(4);
  await tap('Undo');
  expect(receipts()).toHaveLength(5);
});
