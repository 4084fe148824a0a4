import { stubAiClient } from './aiClient';
import { fakeScheduler } from './scheduler';

/** The operating system and the provider. `before` runs ahead of every file and keychain change, and may throw. */
export function fakeDevice(before = () => undefined) {
  let ids = 0;
  const [contents, notes] = [new Map(), new Map()];
  const device = {
    clock: new Date(),
    files: new Set(),
    shared: [],
    key: null,
    now: () => new Date(device.clock),
    newId: () => `id-${String((ids += 1)).padStart(6, '0')}`,
    locale: {
      tag: 'en-US',
      languages: () => ['en-US'],
      currency: 'USD',
      decimalMark: '.',
      grouping: ',',
      firstWeekday: 0,
    },
    receipts: {
      copyIn: ({ uri, sizeBytes }, name) => device.receipts.write(name, Buffer.alloc(sizeBytes, uri + name)),
      async write(name, bytes) {
        // A write that fails part-way leaves a file behind.
        device.files.add(name);
        contents.set(name, bytes.subarray(0, 1));
        before('write file');
        contents.set(name, bytes);
      },
      read: async (name) => (device.files.has(name) ? contents.get(name) : null),
      async remove(name) {
        before('remove file');
        device.files.delete(name);
      },
      list: async () => [...device.files],
    },
    documents: {
      async send(files) {
        for (const { name, write } of files) {
          const pieces = [];
          await write((bytes) => pieces.push(bytes));
          before('send file');
          device.shared.push(fileOf(name, new Uint8Array(Buffer.concat(pieces))));
        }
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
    databaseFile: { removeSetAside: async () => before('remove set-aside files') },
    notes: {
      read: (name) => notes.get(name) ?? null,
      write(name, text) {
        before('write note');
        notes.set(name, text);
      },
    },
  };
  return device;
}

export function fileOf(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    bytes: async () => bytes,
    slice: async (start, end) => bytes.subarray(start, end),
    text: () => new TextDecoder().decode(bytes),
  };
}
