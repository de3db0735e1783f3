import {Vibration} from 'react-native';
import {createAlarm} from '@nativeModules/alarm';
import {getLastSound} from './support/fakeNitroSound';
import {
  CachesDirectoryPath,
  copyFileRes,
  MainBundlePath,
} from './support/fakeReactNativeFs';
import {setPlatform} from './support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('react-native-nitro-sound', () =>
  require('./support/fakeNitroSound'),
);

it('plays the chime from the app bundle on iOS', async () => {
  await createAlarm().playSound();

  expect(getLastSound().startPlayer).toHaveBeenCalledWith(
    `${MainBundlePath}/countdown_chime.wav`,
  );
});

it('plays a copy of the raw resource on Android', async () => {
  setPlatform('android');
  const copyPath = `${CachesDirectoryPath}/countdown_chime.wav`;

  await createAlarm().playSound();

  expect(copyFileRes).toHaveBeenCalledWith('countdown_chime.wav', copyPath);
  expect(getLastSound().startPlayer).toHaveBeenCalledWith(copyPath);
});

it('vibrates without repeating and without touching the audio session', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  createAlarm().vibrate();

  expect(vibrate.mock.calls).toEqual([[expect.any(Array)]]);
  expect(getLastSound().startPlayer).not.toHaveBeenCalled();
});
