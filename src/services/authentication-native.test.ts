import { getEnrolledLevelAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { nativeAuthentication } from './authentication-native';

let mockIsWindowSecure = false;

jest.mock('expo-local-authentication', () => ({
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
// Only the native module is replaced, so the library's own record of earlier calls applies.
jest.mock('expo-screen-capture/src/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockIsWindowSecure = true),
  allowScreenCapture: async () => (mockIsWindowSecure = false),
}));
jest.mock('expo-screen-capture', () => jest.requireActual('expo-screen-capture/src/ScreenCapture'));

it.each([
  [0, false],
  [1, true],
  [3, true],
])('maps security level %s to hasPasscode %s', async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await nativeAuthentication.hasPasscode()).toBe(expectedResult);
});

describe('on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await nativeAuthentication.setAppSwitcherHidden(true);
  });

  it('secures the window of a recreated activity', async () => {
    mockIsWindowSecure = false;
    await nativeAuthentication.setAppSwitcherHidden(true);
    expect(mockIsWindowSecure).toBe(true);
  });

  it('clears the secure flag', async () => {
    await nativeAuthentication.setAppSwitcherHidden(false);
    expect(mockIsWindowSecure).toBe(false);
  });
});
