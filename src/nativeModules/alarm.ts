import {
  CachesDirectoryPath,
  copyFileRes,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import {Platform, Vibration} from 'react-native';
import {createSound} from 'react-native-nitro-sound';
import type {Alarm} from '@services/types';
import {CHIME_FILE_NAME} from './sounds';

// Both give three pulses. Android alternates pauses and pulses; iOS lists only the intervals.
const ANDROID_VIBRATION_PATTERN_MS = [0, 400, 250, 400, 250, 400];
const IOS_VIBRATION_PATTERN_MS = [0, 650, 650];

async function getChimePath(): Promise<string> {
  if (Platform.OS === 'ios') {
    return `${MainBundlePath}/${CHIME_FILE_NAME}`;
  }
  // nitro-sound cannot open an Android resource, so it plays a copy.
  const path = `${CachesDirectoryPath}/${CHIME_FILE_NAME}`;
  await copyFileRes(CHIME_FILE_NAME, path);
  return path;
}

export function createAlarm(): Alarm {
  // A separate instance leaves the playback of a recording and its listeners intact.
  const sound = createSound();
  return {
    async playSound() {
      await sound.startPlayer(await getChimePath());
    },
    vibrate: () =>
      Vibration.vibrate(
        Platform.OS === 'ios'
          ? IOS_VIBRATION_PATTERN_MS
          : ANDROID_VIBRATION_PATTERN_MS,
      ),
  };
}
