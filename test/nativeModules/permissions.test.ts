import {request} from 'react-native-permissions';
import {permissions} from '@nativeModules/permissions';
import {setPlatform} from './support/setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
] as const)('on %s requests %s', async (platform, permission) => {
  setPlatform(platform);
  jest.mocked(request).mockResolvedValue('granted');

  expect(await permissions.requestMicrophone()).toBe(true);
  expect(request).toHaveBeenLastCalledWith(permission);
});

it.each(['denied', 'blocked', 'unavailable'] as const)(
  'returns false when the microphone is %s',
  async status => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await permissions.requestMicrophone()).toBe(false);
  },
);
