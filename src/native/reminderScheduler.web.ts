import type { ReminderScheduler } from './contracts/reminders';

/** A closed page cannot wake itself, so reminders need the phone app. Settings says so. */
export const reminderScheduler: ReminderScheduler = {
  permissionStatus: async () => 'unavailable',
  requestPermission: async () => undefined,
  schedule: () => Promise.reject(new Error('Reminders need the phone app')),
  cancel: async () => undefined,
  pending: async () => [],
  onTap: () => () => undefined,
};
