import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { i18n } from '../../src/i18n/t';
import { launchEarly } from '../../src/services/launch';
import { backupOf } from '../support/backups';
import {
  engine,
  flip,
  launch,
  leaveApp,
  owner,
  quit,
  restore,
  returnToApp,
  sees,
  seesNo,
  select,
  settingsPage,
  system,
  tab,
} from './phone';

const BACKUP = backupOf([
  { title: 'Water', amount: 40, dueDate: '2027-01-05' },
  { title: 'Power', amount: 80, dueDate: '2027-01-07' },
  { title: 'Flat', amount: 900, dueDate: '2027-01-12' },
]);

function prefer(languageTag) {
  getLocales.mockReturnValue([{ ...getLocales()[0], languageTag }]);
}

test('a chosen language reaches drawn rows, plurals, and scheduled reminders with their buttons', async () => {
  expect(Intl.PluralRules).toBeUndefined();
  system.permission = 'granted';
  await launch();
  await restore(BACKUP);
  sees(/Due in 6 days/);
  await tab('Settings');
  await select('Language', 'Deutsch');
  sees('Sprache');
  seesNo(/remaining/);

  await tab('Start');
  for (const timing of [/1 Tag überfällig/, /Morgen fällig/, /In 6 Tagen fällig/]) sees(timing);
  const reminder = system.pending.find(({ content }) => content.title === 'Flat');
  expect(reminder.content.body).toBe('$900.00 offen, in 3 Tagen fällig.');
  expect(system.buttonsOf(reminder).map(({ buttonTitle }) => buttonTitle)).toEqual([
    'Als ganz bezahlt erfassen',
    'Morgen erinnern',
  ]);
  expect(JSON.stringify(system.pending.map(({ content }) => content.body))).not.toMatch(/remaining/);
});

test('the app follows a change of the phone’s language when it is back in front', async () => {
  await launch();
  await leaveApp();
  prefer('es-US');
  await returnToApp();
  sees('Aún no hay facturas');
});

test('the lock speaks the chosen language from its first prompt, without the database', async () => {
  await launch();
  owner.isRecognised = true;
  await settingsPage('App lock');
  await flip('Lock the app');
  await launch();
  await tab('Settings');
  await select('Language', 'Español');

  await quit();
  // As in a new process.
  await i18n.changeLanguage('en');
  owner.isRecognised = false;
  const prompt = jest.spyOn(require('expo-local-authentication'), 'authenticateAsync');
  engine.failing = /./;
  await launch(launchEarly);
  expect(screen.getByRole('button', { name: 'Desbloquear' })).toBeOnTheScreen();
  expect(prompt.mock.calls.map(([{ promptMessage }]) => promptMessage)).toEqual(['Desbloquear Household Bills']);
});
