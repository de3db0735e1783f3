import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {Permissions} from '@services/types';

export const permissions: Permissions = {
  // request() shows no prompt when the permission is already granted or blocked.
  async requestMicrophone() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.MICROPHONE
        : PERMISSIONS.ANDROID.RECORD_AUDIO,
    );
    return status === RESULTS.GRANTED;
  },
  openSettings: () => openSettings('application'),
};
