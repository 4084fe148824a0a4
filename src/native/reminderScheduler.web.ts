import type { ReminderScheduler } from './contracts/reminders';

const refuse = (): Promise<void> => Promise.reject(new Error('Reminders need the phone app'));

/** A closed page cannot wake itself, so reminders need the phone app. Settings says so. */
export const reminderScheduler: ReminderScheduler = {
  permissionStatus: async () => 'unavailable',
  requestPermission: async () => undefined,
  schedule: refuse,
  sendTest: refuse,
  cancel: async () => undefined,
  pending: async () => [],
  delivered: async () => [],
  dismiss: async () => undefined,
  onResponse: () => () => undefined,
};
