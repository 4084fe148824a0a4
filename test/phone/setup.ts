// Only the operating system and the provider are replaced. The app's own adapters and screens are the real ones.
jest.mock('expo-sqlite', () => require('./os/sqlite'));
jest.mock('expo-file-system', () => require('./os/fileSystem'));
jest.mock('expo-notifications', () => require('./os/notifications'));
jest.mock('expo-secure-store', () => require('./os/dialogs').secureStore);
jest.mock('expo-document-picker', () => require('./os/dialogs').documentPicker);
jest.mock('expo-image-picker', () => require('./os/dialogs').imagePicker);
jest.mock('expo-image-manipulator', () => require('./os/dialogs').imageManipulator);
jest.mock('expo-sharing', () => require('./os/dialogs').sharing);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('expo-haptics', () => ({ notificationAsync: async () => undefined, NotificationFeedbackType: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-local-authentication', () => require('./os/security').localAuthentication);
jest.mock('expo-screen-capture', () => require('./os/security').screenCapture);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('../../src/api/aiClient', () => ({ aiClient: require('../support/aiClient').stubAiClient() }));

jest.mock('expo', () => {
  const exclude = jest.fn();
  const isIos = require('react-native').Platform.OS === 'ios';
  return {
    ...jest.requireActual('expo'),
    requireOptionalNativeModule: (name) => (isIos && name === 'NoCloudBackup' ? { exclude } : null),
  };
});

const { Platform } = require('react-native');
if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { value: 35 });

// The libraries' own mocks of their native halves.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('react-native-gesture-handler/jestSetup');

// It takes a global Buffer, which no phone has, as a sign that TextDecoder is Node's and knows every encoding.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});

// There is no layout engine, so the list is told how large things are.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(70),
  };
});

// What Hermes lacks.
const { statics, methods } = require('../hermes/missing.json');
for (const [owner, names] of Object.entries(statics)) for (const name of names) delete globalThis[owner][name];
for (const [owner, names] of Object.entries(methods))
  for (const name of names) delete (globalThis[owner] ?? Intl[owner]).prototype[name];
