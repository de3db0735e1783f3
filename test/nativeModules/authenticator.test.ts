import {NativeModules} from 'react-native';
import type {Authenticator} from '@services/types';

// The library reads its native module on import.
const nativeModule = {isSensorAvailable: jest.fn(), simplePrompt: jest.fn()};
NativeModules.ReactNativeBiometrics = nativeModule;
const authenticator: Authenticator =
  require('@nativeModules/authenticator').authenticator;

it('counts a device passcode as available', async () => {
  nativeModule.isSensorAvailable.mockImplementation(async options => ({
    available: options.allowDeviceCredentials,
  }));

  expect(await authenticator.isAvailable()).toBe(true);
});

it('allows the device passcode in the prompt', async () => {
  nativeModule.simplePrompt.mockResolvedValue({success: true});

  expect(await authenticator.authenticate('Unlock')).toBe(true);
  expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({
      promptMessage: 'Unlock',
      allowDeviceCredentials: true,
    }),
  );
});

it('returns false when the user cancels', async () => {
  nativeModule.simplePrompt.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await authenticator.authenticate('Unlock')).toBe(false);
});

it('rejects for any other failure', async () => {
  nativeModule.simplePrompt.mockRejectedValue(new Error('biometric_error'));

  await expect(authenticator.authenticate('Unlock')).rejects.toThrow(
    'biometric_error',
  );
});
