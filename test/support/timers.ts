import type {TestDevice} from './createTestDevice';
import {advanceTime, setAppState} from './renderApp';

/** Moves the clock without running timeouts, as for a suspended process. */
export async function spendTimeInBackground(
  device: TestDevice,
  durationMs: number,
) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  device.services.notifications.deliverDueNotification();
  await setAppState('active');
  await advanceTime();
}

/** In-app signals plus delivered notifications. */
export function countAlerts({services}: TestDevice) {
  return (
    services.alarm.vibrate.mock.calls.length +
    services.notifications.deliveredCount
  );
}
