import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import BADGE_PERMISSIONS from './plugins/badgePermissions.json';

const GREEN = '#006C4C';
const APP_ID = 'app.householdbills.tracker';
const FACE_ID = 'Face ID unlocks your bills while the app lock is on.';

const config: ExpoConfig = {
  name: 'Household Bills',
  slug: 'household-bill-tracker',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  // The permission texts, which the system shows in its own language.
  locales: { de: './assets/locales/de.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSPhotoLibraryAddUsageDescription: 'A receipt is added to your photos only when you choose Save Image.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: GREEN,
    },
    allowBackup: false,
    // Without it, Android may deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Added by the template and by libraries, for features that the app does not have.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.WAKE_LOCK',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...BADGE_PERMISSIONS,
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Plugins listed first run last, and this one must run after expo-notifications.
    './plugins/withoutPush',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    './plugins/withoutBackups',
    // Its own backup rules would let shared preferences through, and reminders' texts are kept there.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos of receipts, which stay on this device.',
        microphonePermission: false,
        photosPermission: 'Photos that you choose are attached as receipts, and stay on this device.',
      },
    ],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: GREEN }],
    // Without scene support, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    ['expo-localization', { supportedLocales: { ios: ['en', 'de', 'es'] } }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
