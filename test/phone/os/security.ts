// expo-local-authentication and expo-screen-capture, as their sources behave.
import { Platform } from 'react-native';

export const owner = {
  reset: () =>
    Object.assign(owner, { hasPasscode: true, isRecognised: true, prompts: 0, atPrompt: null, switcherIsBlank: false }),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => Number(owner.hasPasscode),
  async authenticateAsync({ disableDeviceFallback }) {
    if (!owner.hasPasscode)
      return { success: false, error: Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
    // This phone has a passcode, and neither a face nor a fingerprint.
    if (disableDeviceFallback) return { success: false, error: 'not_available' };
    owner.prompts += 1;
    await owner.atPrompt?.();
    return owner.isRecognised ? { success: true } : { success: false, error: 'user_cancel' };
  },
};

const blankOn = (platform, isBlank) => async () => {
  if (Platform.OS === platform) owner.switcherIsBlank = isBlank;
};

export const screenCapture = {
  preventScreenCaptureAsync: blankOn('android', true),
  allowScreenCaptureAsync: blankOn('android', false),
  enableAppSwitcherProtectionAsync: blankOn('ios', true),
  disableAppSwitcherProtectionAsync: blankOn('ios', false),
};
