import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {App} from '../../src/App';
import type {TestDevice} from './createTestDevice';
import {NOW} from './factories';
import {openTestStore, type TestSetup} from './openTestStore';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'queueMicrotask']});
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
});

afterEach(() => {
  jest.useRealTimers();
});

/** Advances the fake clock, and runs the timers and promises that become due. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the app on `device` as it is. */
export async function launchApp(device: TestDevice) {
  render(<App services={device.services} />);
  await advanceTime();
}

/** Seeds a device and launches the whole app on it, with the clock at `NOW`. */
export async function renderApp(setup: TestSetup = {}) {
  const {device, database} = await openTestStore(setup);
  await database.close();
  await launchApp(device);
  return device;
}

/** Kills the app, lets `downtimeMs` pass and launches it again. */
export async function relaunchApp(device: TestDevice, downtimeMs = 0) {
  // clearAllTimers also rewinds the fake clock.
  const launchTime = Date.now() + downtimeMs;
  screen.unmount();
  jest.clearAllTimers();
  appStateListeners.clear();
  jest.setSystemTime(launchTime);
  await launchApp(device);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach(listener => listener(state)));
  await advanceTime();
}

async function pressRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressRole('button', name);
export const chooseOption = (name: string | RegExp) => pressRole('radio', name);
export const toggleCheckbox = (name: string | RegExp) =>
  pressRole('checkbox', name);
export const openTab = (name: string) => pressRole('tab', name);

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
