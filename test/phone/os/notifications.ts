// expo-notifications as its sources and types describe it, with each platform's known habits.
import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };
export const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const channels = new Set();
const listeners = new Set();
let made = 0;

export const system = {
  reset: () =>
    Object.assign(system, {
      pending: [],
      permission: 'unasked',
      userAllows: true,
      prompts: 0,
      failWhen: null,
      lastResponse: null,
    }),
  tap(request) {
    system.lastResponse = { notification: { request } };
    for (const listener of listeners) listener(system.lastResponse);
  },
};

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

export async function scheduleNotificationAsync({ content, trigger }) {
  if (system.failWhen?.(content)) throw new Error('Failed to schedule the notification');
  if (trigger.type !== 'date' || trigger.date <= Date.now())
    throw new Error('The trigger must be a date in the future');
  if (Platform.OS === 'android' && !channels.has(trigger.channelId)) throw new Error('Unknown channel');
  if (system.pending.length >= 64) throw new Error('Too many pending notifications');
  const identifier = `notification-${(made += 1)}`;
  system.pending.push({ identifier, content: JSON.parse(JSON.stringify(content)), trigger });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...system.pending];

export async function cancelScheduledNotificationAsync(id) {
  system.pending = system.pending.filter(({ identifier }) => identifier !== id);
}

export const getLastNotificationResponse = () => system.lastResponse;

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
