import { File, Paths } from 'expo-file-system';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from './contracts/lock';
import { privateFolder } from './folders';

const FOLDER = 'permissions';
const MARKER = 'app-lock';
const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  ability: async () => ((await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noPasscode' : 'ready'),
  authenticate: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
  shield(on) {
    // Android has no way to blank the switcher that does not also forbid screenshots.
    if (Platform.OS === 'android')
      return on ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    return on
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
  isMarked: () => new File(Paths.document, FOLDER, MARKER).exists,
  mark(on) {
    if (on === deviceLock.isMarked()) return;
    const marker = new File(privateFolder(FOLDER), MARKER);
    if (on) marker.create();
    else marker.delete();
  },
};
