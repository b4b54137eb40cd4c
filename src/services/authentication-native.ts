import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authentication } from './authentication';

const MAX_BLUR_INTENSITY = 1;

export const nativeAuthentication: Authentication = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticateUser: async () =>
    (await authenticateAsync({ promptMessage: 'Unlock Tidemark' })).success,

  async setAppSwitcherHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // The library skips a repeated prevent call, although a recreated activity has lost the flag.
    await ScreenCapture.allowScreenCaptureAsync();
    // Android blanks the preview only for a secure window, which also blocks screenshots.
    if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
  },
};
