import {privacyScreen} from '@nativeModules/privacyScreen';

jest.mock('@nativeModules/specs/NativePrivacyScreenAndroid', () => ({
  __esModule: true,
  get default() {
    return mockNativeModule;
  },
}));

let mockNativeModule: {setAppLockEnabled: jest.Mock} | null;

it('passes the lock state to the Android module', () => {
  mockNativeModule = {setAppLockEnabled: jest.fn()};

  privacyScreen.setAppLockEnabled(true);

  expect(mockNativeModule.setAppLockEnabled).toHaveBeenCalledWith(true);
});

it('does nothing on iOS, which has no module', () => {
  mockNativeModule = null;

  expect(() => privacyScreen.setAppLockEnabled(true)).not.toThrow();
});
