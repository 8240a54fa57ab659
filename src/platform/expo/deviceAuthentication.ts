import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceAuthentication } from '@/platform/PlatformServices';

const MAXIMUM_BLUR_INTENSITY = 1;

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: async ({ message, cancelLabel }) =>
    (await authenticateAsync({ promptMessage: message, cancelLabel })).success,

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android hides the app switcher's preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
