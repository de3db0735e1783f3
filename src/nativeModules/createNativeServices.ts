import type {Services} from '@services/types';
import {createAlarm} from './alarm';
import {archiver} from './archiver';
import {authenticator} from './authenticator';
import {clipboard} from './clipboard';
import {databaseFile} from './databaseFile';
import {DateTimePicker} from './dateTimePicker/DateTimePicker';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {getRandomBytes} from './getRandomBytes';
import {keepAwake} from './keepAwake';
import {keyStore} from './keyStore';
import {createNotifications} from './notifications/createNotifications';
import {permissions} from './permissions';
import {createPlayer} from './player';
import {privacyScreen} from './privacyScreen';
import {createRecorder} from './recorder';
import {share} from './share';
import {createTranscriber} from './transcriber';

export function createNativeServices(): Services {
  return {
    databaseFile,
    keyStore,
    getRandomBytes,
    files,
    recorder: createRecorder(),
    player: createPlayer(),
    transcriber: createTranscriber(),
    alarm: createAlarm(),
    notifications: createNotifications(),
    keepAwake,
    share,
    clipboard,
    documentPicker,
    archiver,
    authenticator,
    privacyScreen,
    permissions,
    DateTimePicker,
  };
}
