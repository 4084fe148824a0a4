// expo-notifications as its sources and types describe it, with each platform's known habits.
import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };
export const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const channels = new Set();
const categories = new Map();
const listeners = new Set();

const without = (requests, id) => requests.filter(({ identifier }) => identifier !== id);

export const system = {
  reset: () =>
    Object.assign(system, {
      /** What the library lists. On Android that is its own store, and the alarms are kept apart from it. */
      pending: [],
      alarms: new Set(),
      showing: [],
      permission: 'unasked',
      userAllows: true,
      prompts: 0,
      failWhen: null,
      lastResponse: null,
    }),
  forceStop() {
    if (Platform.OS === 'android') system.alarms.clear();
  },
  /** Fires every alarm whose time has come. */
  deliver() {
    for (const request of system.pending) {
      if (request.trigger.date > Date.now() || !system.alarms.delete(request.identifier)) continue;
      system.pending = without(system.pending, request.identifier);
      system.showing.push(request);
    }
    return system.showing.sort((a, b) => a.trigger.date - b.trigger.date);
  },
  buttonsOf: ({ content }) => categories.get(content.categoryIdentifier) ?? [],
  tap(request, title) {
    const button = system.buttonsOf(request).find(({ buttonTitle }) => buttonTitle === title);
    if (title && !button) throw new Error(`The reminder has no button named ${title}`);
    if (!button || Platform.OS === 'ios') system.showing = without(system.showing, request.identifier);
    // A killed app hears only of buttons that open it.
    if (button && listeners.size === 0 && !button.options.opensAppToForeground) return;
    const response = { actionIdentifier: button?.identifier ?? DEFAULT_ACTION, notification: { request } };
    system.lastResponse = response;
    for (const listener of listeners) listener(response);
  },
};

export async function setNotificationCategoryAsync(id, actions) {
  categories.set(id, actions);
}

export function setNotificationHandler(handler) {
  system.handler = handler;
}

export async function setNotificationChannelAsync(id) {
  if (Platform.OS === 'android') channels.add(id);
}

export async function getPermissionsAsync() {
  const { permission } = system;
  const granted = permission === 'granted';
  // Android reports "denied" before asking, and can still ask after one refusal.
  if (Platform.OS === 'android')
    return { granted, status: granted ? 'granted' : 'denied', canAskAgain: permission !== 'blocked' };
  const status = { unasked: 0, refused: 1, blocked: 1, granted: 2, provisional: 3 }[permission];
  return {
    granted,
    status: granted ? 'granted' : status === 1 ? 'denied' : 'undetermined',
    canAskAgain: status !== 1,
    ios: { status },
  };
}

export async function requestPermissionsAsync() {
  if (Platform.OS === 'android' && channels.size === 0) throw new Error('Android shows no prompt without a channel');
  system.prompts += 1;
  system.permission = system.userAllows ? 'granted' : 'refused';
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (system.failWhen?.(content)) throw new Error('Failed to schedule the notification');
  if (trigger.type !== 'date' || trigger.date <= Date.now())
    throw new Error('The trigger must be a date in the future');
  if (Platform.OS === 'android' && !channels.has(trigger.channelId)) throw new Error('Unknown channel');
  system.pending = without(system.pending, identifier);
  if (system.pending.length >= 64) throw new Error('Too many pending notifications');
  system.alarms.add(identifier);
  system.pending.push({ identifier, content: JSON.parse(JSON.stringify(content)), trigger });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...system.pending];

export async function cancelScheduledNotificationAsync(id) {
  system.pending = without(system.pending, id);
  system.alarms.delete(id);
}

export const getPresentedNotificationsAsync = async () => system.showing.map((request) => ({ request }));

export async function dismissNotificationAsync(id) {
  system.showing = without(system.showing, id);
}

export const getLastNotificationResponse = () => system.lastResponse;

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
