import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keyStore} from '@nativeModules/keyStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

// Changing this name would make every installed database unreadable.
const service = 'com.tallylark.app.databaseKey';

it('reads the stored key', async () => {
  (getGenericPassword as jest.Mock).mockResolvedValue({password: 'abc'});

  expect(await keyStore.readKey()).toBe('abc');
  expect(getGenericPassword).toHaveBeenLastCalledWith({service});
});

it('returns null when no key is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keyStore.readKey()).toBeNull();
});

it('does not report a keystore failure as a missing key', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('locked'));

  await expect(keyStore.readKey()).rejects.toThrow('locked');
});

it('binds the key to the device, and not to its passcode or biometrics', async () => {
  await keyStore.writeKey('abc');

  expect(setGenericPassword).toHaveBeenLastCalledWith('database', 'abc', {
    service,
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

it('rejects when the key was not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keyStore.writeKey('abc')).rejects.toThrow('failed');
});
