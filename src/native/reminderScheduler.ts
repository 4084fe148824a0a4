import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n/t';
import type { PendingReminder, ReminderScheduler } from './contracts/reminders';
import { privateFolder } from './folders';

const CHANNEL = 'due-dates';

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

let channelReady = Platform.OS !== 'android';

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (channelReady) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  channelReady = true;
}

function askedMarker(): File {
  return new File(privateFolder('permissions'), 'notifications-asked');
}

async function pending(): Promise<PendingReminder[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
    osNotificationId: identifier,
    billId: String(content.data?.billId),
    fireAt: String(content.data?.fireAt),
    title: content.title ?? '',
    body: content.body ?? '',
  }));
}

export const reminderScheduler: ReminderScheduler = {
  pending,
  async schedule(billId, fireAt, { title, body }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { billId, fireAt: fireAt.toISOString() } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
    });
  },
  async cancel(billId) {
    for (const reminder of await pending()) {
      if (reminder.billId === billId) await Notifications.cancelScheduledNotificationAsync(reminder.osNotificationId);
    }
  },
  async permissionStatus() {
    const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    // Android says "denied" before it has ever asked, so only the app can know that it was refused.
    return canAskAgain && !askedMarker().exists ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowBadge: false } });
    askedMarker().create({ overwrite: true });
  },
  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const billId = response?.notification.request.content.data?.billId;
      if (typeof billId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(billId);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
