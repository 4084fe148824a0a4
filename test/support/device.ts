import { AiFailure } from '../../src/formats/ai/failure';
import { completion } from './provider';

/** An AiClient that gives canned JSON, a 401, a timeout or an offline error. */
export function stubAiClient() {
  const stub = {
    requests: [],
    /** A function from the user's data to the model's answer, or one of 401, 'timeout' and 'offline'. */
    reply: () => 'OK',
    async complete(request) {
      stub.requests.push(request);
      if (stub.reply === 401) return { status: 401, body: '{"error":{"message":"Unauthorized"}}' };
      if (typeof stub.reply === 'string') throw new AiFailure(stub.reply);
      const data = request.body.messages[1]?.content;
      const answer = await stub.reply(data && JSON.parse(data));
      return typeof answer === 'string' ? { status: 200, body: JSON.stringify(completion(answer)) } : answer;
    },
  };
  return stub;
}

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

/** The operating system and the provider. `before` runs ahead of every file and keychain change, and may throw. */
export function fakeDevice(before = () => undefined) {
  let ids = 0;
  const device = {
    clock: new Date(),
    files: new Set(),
    shared: [],
    key: null,
    now: () => new Date(device.clock),
    newId: () => `id-${String((ids += 1)).padStart(6, '0')}`,
    locale: { tag: 'en-US', currency: 'USD', decimalMark: '.', grouping: ',' },
    receipts: {
      async copyIn(_, name) {
        // A copy that fails part-way leaves a file behind.
        device.files.add(name);
        before('copy file');
      },
      async remove(name) {
        before('remove file');
        device.files.delete(name);
      },
      list: async () => [...device.files],
    },
    documents: {
      async share(name, _, bytes) {
        before('share file');
        device.shared.push(fileOf(name, bytes));
        return 'saved';
      },
      clearTemporary: async () => before('clear temporary files'),
    },
    keychain: {
      read: async () => device.key,
      async write(key) {
        before('write key');
        device.key = key;
      },
      async clear() {
        before('clear key');
        device.key = null;
      },
    },
    reminders: fakeScheduler(),
    ai: stubAiClient(),
    removeSetAside: async () => before('remove set-aside files'),
  };
  return device;
}

export function fileOf(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, bytes: async () => bytes, text: () => new TextDecoder().decode(bytes) };
}
