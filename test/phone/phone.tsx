import { act, cleanupAsync, fireEvent, renderAsync, screen, waitFor, within } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import App from '../../App';
import { aiClient } from '../../src/api/aiClient';
import { atLocalTime } from '../../src/domain/calendar/days';
import { keepTimeIn } from '../../src/domain/calendar/zone';
import { followTimeZone } from '../../src/native/timeZone';
import { rowsOf } from '../support/sqlite';
import { user } from './os/dialogs';
import { disk } from './os/fileSystem';
import { system } from './os/notifications';
import { owner } from './os/security';
import { engine } from './os/sqlite';

export { aiClient, disk, engine, owner, system, user };

const presenceListeners = new Set();

/** Changes the system's time zone. As on Hermes, `Date` goes on in the old one. */
export function travel(timeZone) {
  getCalendars.mockReturnValue([{ timeZone, firstWeekday: 1 }]);
}

beforeEach(() => {
  travel('America/Los_Angeles');
  followTimeZone();
  keepTimeIn(null);
  jest.useFakeTimers({
    now: atLocalTime('2027-01-06', '08:00'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  getLocales.mockReturnValue([
    { languageTag: 'en-US', currencyCode: 'USD', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ]);
  owner.reset();
  disk.clear();
  system.reset();
  user.reset();
  engine.failing = null;
  aiClient.requests.length = 0;
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') presenceListeners.add(listener);
    return { remove: () => presenceListeners.delete(listener) };
  });
});

afterEach(async () => {
  await quit();
  jest.useRealTimers();
});

/** Text outside a Text view, which a browser shows and a phone refuses. */
function strayText(node, parent = 'the root') {
  if (typeof node === 'string') return [`"${node}" in ${parent}`];
  if (Array.isArray(node)) return node.flatMap((child) => strayText(child, parent));
  return !node || node.type === 'Text' ? [] : strayText(node.children, node.type);
}

/** Lets queries, reminders and animations run for that long on the phone's clock. */
export async function wait(ms = 300) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(strayText(screen.toJSON())).toEqual([]);
}

export async function quit() {
  await cleanupAsync();
  engine.quit();
}

export async function launch(beforeDrawing) {
  await quit();
  AppState.currentState = 'active';
  beforeDrawing?.();
  await renderAsync(<App />);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
  await wait(600);
}

export function setPresence(state) {
  AppState.currentState = state;
  for (const listener of [...presenceListeners]) listener(state);
}

/** Timers stand still meanwhile. iOS passes through "inactive". */
export async function leaveApp(minutes = 0) {
  if (Platform.OS === 'ios') await act(async () => setPresence('inactive'));
  await act(async () => setPresence('background'));
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

export async function returnToApp() {
  await act(async () => setPresence('active'));
  await wait();
}

async function fire(element, ...event) {
  await act(async () => fireEvent(element, ...event));
  await wait();
}

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);
export const named = (name) => screen.getByLabelText(name);
export const region = (name) => within(screen.UNSAFE_getAllByProps({ role: 'region', 'aria-label': name })[0]);
export const stored = (query) => rowsOf(engine.db, query);

export const tap = (name, role = 'button') => fire(screen.getAllByRole(role, { name })[0], 'press');
export const tab = (name) => tap(name, 'tab');
export const type = (name, text) => fire(screen.getAllByLabelText(name).at(-1), 'changeText', text);
export const flip = (name, on = true) =>
  fire(
    screen.getAllByLabelText(name).find(({ type: kind }) => kind.endsWith('Switch')),
    'valueChange',
    on,
  );
export const answer = (name) => fire(within(screen.getByTestId('question')).getByRole('button', { name }), 'press');

/** Through each platform's own native picker view. */
export async function select(name, label) {
  const isPicker = (node) =>
    typeof node.type === 'string' && node.type.startsWith('RNC') && node.props.accessibilityLabel === name;
  if (Platform.OS === 'ios') await tap(name);
  const [picker] = screen.UNSAFE_root.findAll(isPicker);
  const index = picker.props.items.findIndex((item) => item.label.startsWith(label));
  if (Platform.OS === 'android') return fire(picker, 'select', { nativeEvent: { position: index } });
  return fire(picker, 'change', { nativeEvent: { newValue: picker.props.items[index].value, newIndex: index } });
}

export async function pickMoment(name, moment) {
  await tap(name);
  await fire(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, moment);
}

/** Ends on the new bill's own page. */
export async function addBill({ title, amount, due, category, recurrence }) {
  await tap('Add Bill');
  await type('Title', title);
  await type('Amount', amount);
  await pickMoment('Due date', atLocalTime(due, '12:00'));
  if (category) await select('Category', category);
  if (recurrence) await tap(recurrence, 'radio');
  await tap('Save');
  await waitFor(() => named(/^Remaining: /));
}

export async function pay(amount) {
  await tap('Record Payment');
  await type('Amount', amount);
  await tap('Save');
}

export async function settingsPage(name) {
  await tab('Settings');
  await tap(new RegExp(`^${name}, `));
}

/** From any tab, ending on Home. */
export async function restore(backup) {
  await settingsPage('Data');
  user.picks = { 'backup.json': backup };
  await tap(/^Restore JSON Backup/);
  await answer('Restore');
  sees(/^Restored /);
  await tap('Back');
  await tab('Home');
}

/** From any tab, ending on Home. */
export async function setUpAi(key) {
  await settingsPage('AI Entry');
  await select('Provider', 'OpenAI');
  await type('Model name', 'test-model');
  await type('API key', key);
  await flip('AI Entry');
  sees(/go to api\.openai\.com\. Nothing else is sent/);
  await answer('Turn on');
  await tap('Save');
  await tab('Home');
}

export async function ask(sentence) {
  await tap('AI Entry');
  await type('Describe a bill or a payment', sentence);
  await tap('Send');
}
