import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type {Services} from '@services/types';
import {
  createBrowserAuthenticator,
  createBrowserDocumentPicker,
  createBrowserShareSheet,
} from './browser/systemDialogs';
import {DateTimeInput} from './browser/DateTimeInput';
import {
  createBrowserAlarm,
  createBrowserNotifications,
} from './browser/countdownSignals';
import {openBrowserDisk} from './browser/openBrowserDisk';
import type {
  ConditionChange,
  Conditions,
  PreviewCondition,
} from './previewConditions';
import {CASELOAD_SIZES, seedDatabase} from './sampleData/seedDatabase';
import {
  createAudioPlayer,
  createAudioRecorder,
  createTranscriber,
} from './standIns/audio';
import {createStorageServices} from './standIns/createStorageServices';

function trackConditions(initialConditions: string): Conditions {
  const conditions = new Set(
    initialConditions.split(',') as PreviewCondition[],
  );
  window.addEventListener('previewcondition', event => {
    const {condition, isActive} = (event as CustomEvent<ConditionChange>)
      .detail;
    if (isActive) {
      conditions.add(condition);
    } else {
      conditions.delete(condition);
    }
  });
  return conditions;
}

/** `scenario` is sample (the default), empty, typical or large; each has its own storage. */
export async function createPreviewServices(
  parameters: URLSearchParams,
): Promise<Services> {
  const scenario = parameters.get('scenario') ?? 'sample';
  const conditions = trackConditions(parameters.get('conditions') ?? '');
  const [sqlJs, disk] = await Promise.all([
    initSqlJs({locateFile: () => sqlWasmUrl}),
    openBrowserDisk(scenario),
  ]);

  const caseloadSize = CASELOAD_SIZES[scenario];
  const seedServices = createStorageServices({
    sqlJs,
    disk,
    conditions: new Set(),
  });
  if (caseloadSize && !(await seedServices.databaseFile.exists())) {
    await seedDatabase(seedServices, caseloadSize, Date.now());
  }

  // Saving copies the whole database, which would dominate the benchmark scenarios.
  const isPersistent = scenario !== 'typical' && scenario !== 'large';
  const storageServices = createStorageServices({
    sqlJs,
    disk,
    conditions,
    isPersistent,
  });
  if (!isPersistent) {
    // So would opening it, so the app receives a connection that is already open.
    const connection = await storageServices.databaseFile.open();
    storageServices.databaseFile.open = async () => connection;
  }
  const {files} = storageServices;
  return {
    ...storageServices,
    recorder: createAudioRecorder(files, conditions),
    player: createAudioPlayer(files),
    transcriber: createTranscriber(conditions),
    alarm: createBrowserAlarm(),
    notifications: createBrowserNotifications(conditions),
    keepAwake: {
      activate: () => document.body.toggleAttribute('data-screen-awake', true),
      deactivate: () =>
        document.body.toggleAttribute('data-screen-awake', false),
    },
    share: createBrowserShareSheet(files),
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    documentPicker: createBrowserDocumentPicker(disk, files),
    authenticator: createBrowserAuthenticator(conditions),
    privacyScreen: {setAppLockEnabled: () => {}},
    permissions: {
      requestMicrophone: async () => !conditions.has('microphoneDenied'),
      openSettings: async () => {
        conditions.delete('microphoneDenied');
      },
    },
    DateTimePicker: DateTimeInput,
  };
}
