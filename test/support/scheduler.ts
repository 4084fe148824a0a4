/** A ReminderScheduler in memory that records its calls. */
export function fakeScheduler() {
  let made = 0;
  const fake = {
    permission: 'granted',
    held: [],
    showing: [],
    calls: [],
    async schedule(billId, fireAt, message) {
      fake.calls.push(['schedule', billId]);
      fake.held = fake.held.filter((reminder) => reminder.fireAt !== fireAt.toISOString());
      fake.held.push({ osNotificationId: `os-${(made += 1)}`, billId, fireAt: fireAt.toISOString(), ...message });
    },
    async cancel(billId) {
      fake.calls.push(['cancel', billId]);
      fake.held = fake.held.filter((reminder) => reminder.billId !== billId);
    },
    permissionStatus: async () => fake.permission,
    async requestPermission() {
      fake.calls.push(['request']);
      fake.permission = 'granted';
    },
    pending: async () => [...fake.held],
    delivered: async () => [...fake.showing],
    async dismiss(id) {
      fake.showing = fake.showing.filter(({ osNotificationId }) => osNotificationId !== id);
    },
    onResponse: () => () => undefined,
  };
  return fake;
}
