/** A ReminderScheduler in memory that records its calls. */
export function fakeScheduler() {
  let made = 0;
  const fake = {
    permission: 'granted',
    held: [],
    calls: [],
    async schedule(billId, fireAt, message) {
      fake.calls.push(['schedule', billId]);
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
    onTap: () => () => undefined,
  };
  return fake;
}
