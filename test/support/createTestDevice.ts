import initSqlJs from 'sql.js';
import type {PreviewCondition} from '../../dev/previewConditions';
import {createAudioPlayer, createAudioRecorder} from '../../dev/standIns/audio';
import {createMemoryDisk} from '../../dev/standIns/createMemoryDisk';
import {createStorageServices} from '../../dev/standIns/createStorageServices';
import {createFakeNotifications} from '../fakes/createFakeNotifications';
import {createFakeTranscriber} from '../fakes/createFakeTranscriber';

/**
 * A phone with nothing installed. Its disk outlives an app, so rendering on the
 * same device again is a relaunch. Add to `conditions` to make a service fail.
 */
export async function createTestDevice() {
  const disk = createMemoryDisk();
  const conditions = new Set<PreviewCondition>();
  const storageServices = createStorageServices({
    sqlJs: await initSqlJs(),
    disk,
    conditions,
  });
  const services = {
    ...storageServices,
    recorder: createAudioRecorder(storageServices.files, conditions),
    player: createAudioPlayer(storageServices.files),
    transcriber: createFakeTranscriber(conditions),
    alarm: {playSound: jest.fn(async () => {}), vibrate: jest.fn()},
    notifications: createFakeNotifications(conditions),
    keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    share: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => ({isDismissed: false})),
    },
    clipboard: {copyText: jest.fn(async () => {})},
    documentPicker: {pick: jest.fn(async () => null)},
    authenticator: {
      isAvailable: jest.fn(async () => !conditions.has('noPasscode')),
      authenticate: jest.fn(async () => true),
    },
    privacyScreen: {setAppLockEnabled: jest.fn()},
    permissions: {
      requestMicrophone: jest.fn(
        async () => !conditions.has('microphoneDenied'),
      ),
      openSettings: jest.fn(async () => {}),
    },
    /** Read the open picker's props from `DateTimePicker.mock.lastCall[0]`. */
    DateTimePicker: jest.fn(() => null),
  };
  return {services, disk, conditions};
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
