import {setTimeout as waitRealTime} from 'node:timers/promises';
import {act, screen} from '@testing-library/react-native';
import {exportBytes, PASSWORD, writePickedFile} from './backups';
import type {TestDevice} from './createTestDevice';
import {openStoreWithEveryTable} from './everyTable';
import {advanceTime, launchApp, pressButton, typeText} from './renderApp';

const POLL_INTERVAL_MS = 10;

/** The archiver compresses on Node's thread pool, which the fake clock does not drive. */
export async function waitUntil(isDone: () => unknown) {
  for (let pollCount = 0; !isDone(); pollCount += 1) {
    if (pollCount === 3000) {
      throw new Error(`isDone was still false after ${pollCount} polls`);
    }
    await act(() => waitRealTime(POLL_INTERVAL_MS));
    await advanceTime();
  }
}

export function waitForText(text: string | RegExp) {
  return waitUntil(() => screen.queryByText(text));
}

export async function launchWithEveryTable(name?: string) {
  const {device, database} = await openStoreWithEveryTable(name);
  await database.close();
  await launchApp(device);
  return device;
}

export async function createArchiveBytes(name: string) {
  return exportBytes(await openStoreWithEveryTable(name));
}

export async function chooseArchive(device: TestDevice, bytes: Uint8Array) {
  device.services.documentPicker.pick.mockImplementationOnce(() =>
    writePickedFile(device, bytes),
  );
  await pressButton('Choose file');
}

export async function submitPassword(password = PASSWORD) {
  await waitUntil(() => screen.queryByLabelText('Backup password'));
  await typeText('Backup password', password);
  await pressButton('Open backup');
}
