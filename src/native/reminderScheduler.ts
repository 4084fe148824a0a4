import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n/t';
import type { ReminderKind, ReminderResponse, ReminderScheduler, SystemReminder } from './contracts/reminders';
import { excursion } from './excursion';
import { privateFolder } from './folders';

const CHANNEL = 'due-dates';
const TEST_DELAY_MS = 5000;

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** It opens the app, because an app that was killed would not hear of the tap otherwise. */
function button(identifier: ReminderResponse['action'], buttonTitle: string): Notifications.NotificationAction {
  return { identifier, buttonTitle, options: { opensAppToForeground: true, isAuthenticationRequired: true } };
}

/** The channel's name as it was last given, which tells when the language has changed. */
let registeredAs: string | undefined;

/** Android shows its permission prompt only once a channel exists. */
async function register(): Promise<void> {
  const name = t('reminders.channel');
  if (registeredAs === name) return;
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  const postpone = button('postpone', t('reminders.buttons.postpone'));
  const buttons: Record<ReminderKind, Notifications.NotificationAction[]> = {
    bill: [button('pay', t('reminders.buttons.pay')), postpone],
    instalment: [button('pay', t('reminders.buttons.payPart')), postpone],
    notice: [postpone],
    discreet: [postpone],
  };
  for (const [kind, own] of Object.entries(buttons)) await Notifications.setNotificationCategoryAsync(kind, own);
  registeredAs = name;
}

async function set(identifier: string, date: Date, content: Notifications.NotificationContentInput): Promise<void> {
  await register();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...content, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
}

/** Empty for the test, which is about no bill. */
function asReminder({
  identifier,
  content: { title, body, data },
}: Notifications.NotificationRequest): SystemReminder[] {
  const { billId, fireAt = '', kind = 'notice', subjects } = (data ?? {}) as Partial<SystemReminder>;
  if (billId === undefined) return [];
  // Version 1.0 gave only the bill's id.
  const named = subjects ?? [{ id: billId, isExpected: false, day: '', remaining: 0, currency: '' }];
  return [
    { osNotificationId: identifier, billId, fireAt, kind, subjects: named, title: title ?? '', body: body ?? '' },
  ];
}

async function pending(): Promise<SystemReminder[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).flatMap(asReminder);
}

function askedMarker(): File {
  return new File(privateFolder('permissions'), 'notifications-asked');
}

export const reminderScheduler: ReminderScheduler = {
  pending,
  delivered: async () =>
    (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => asReminder(request)),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  schedule: (billId, fireAt, { title, body, kind, subjects }) =>
    set(`reminder-${fireAt.getTime()}`, fireAt, {
      title,
      body,
      categoryIdentifier: kind,
      data: { billId, fireAt: fireAt.toISOString(), kind, subjects },
    }),
  sendTest: (text) => set('test', new Date(Date.now() + TEST_DELAY_MS), text),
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
    await register();
    await excursion(() =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowBadge: false } }),
    );
    askedMarker().create({ overwrite: true });
  },
  onResponse(listener) {
    // A tap that launches the app is both kept as the last one and sent as an event.
    const reported = new Set<string>();
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { actionIdentifier: action, notification } = response;
      const tap = `${notification.request.identifier} ${action}`;
      const [reminder] = asReminder(notification.request);
      if (!reminder || reported.has(tap)) return;
      reported.add(tap);
      listener({ action: action === 'pay' || action === 'postpone' ? action : 'open', reminder });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
