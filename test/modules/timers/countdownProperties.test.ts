import fc from 'fast-check';
import {
  changeCountdown,
  extendCountdown,
  getRemainingMs,
  MINUTE_MS,
  pauseCountdown,
  restartCountdown,
  selectCountdown,
  startCountdown,
  stopCountdown,
  stopTimerController,
  type Countdown,
} from '@modules/timers';
import {openTestStore} from '../../support/openTestStore';
import {advanceTime} from '../../support/renderApp';
import {countAlerts, spendTimeInBackground} from '../../support/timers';

const TRANSITIONS = {
  start: startCountdown,
  pause: pauseCountdown,
  extend: extendCountdown,
  restart: restartCountdown,
  stop: stopCountdown,
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    'start',
    'pause',
    'extend',
    'restart',
    'stop',
    'wait',
    'background',
    'relaunch',
  ),
  // Whole seconds make a step end exactly at zero; milliseconds make it end between ticks.
  durationMs: fc.oneof(
    fc.integer({min: 0, max: 20}).map(seconds => seconds * 1000),
    fc.integer({min: 0, max: 90_000}),
  ),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The expected behaviour, as a counter without timestamps. */
interface Model {
  status: Countdown['status'];
  selectedMs: number;
  remainingMs: number;
  expiryCount: number;
}

function applyStepToModel(model: Model, {name, durationMs}: Step): Model {
  const {status, selectedMs, remainingMs, expiryCount} = model;
  switch (name) {
    case 'start':
      return status === 'finished' ? model : {...model, status: 'running'};
    case 'pause':
      return status === 'running' ? {...model, status: 'paused'} : model;
    case 'restart':
      return {...model, status: 'running', remainingMs: selectedMs};
    case 'stop':
      return {...model, status: 'idle', remainingMs: selectedMs};
    case 'extend':
      return {
        ...model,
        status: status === 'finished' ? 'running' : status,
        selectedMs: selectedMs + (status === 'idle' ? MINUTE_MS : 0),
        remainingMs: remainingMs + MINUTE_MS,
      };
    default:
      if (status !== 'running') {
        return model;
      }
      return durationMs < remainingMs
        ? {...model, remainingMs: remainingMs - durationMs}
        : {
            ...model,
            status: 'finished',
            remainingMs: 0,
            expiryCount: expiryCount + 1,
          };
  }
}

type TestApp = Awaited<ReturnType<typeof openTestStore>>;

async function applyStepToApp(app: TestApp, {name, durationMs}: Step) {
  switch (name) {
    case 'wait':
      await advanceTime(durationMs);
      return app;
    case 'background':
      await spendTimeInBackground(app.device, durationMs);
      return app;
    case 'relaunch':
      stopTimerController();
      await app.database.close();
      jest.setSystemTime(Date.now() + durationMs);
      app.services.notifications.deliverDueNotification();
      return openTestStore({device: app.device});
    default:
      await app.store.dispatch(changeCountdown(TRANSITIONS[name]));
      return app;
  }
}

it('keeps the time, the notification and the alerts consistent over any sequence of steps', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 20}),
      fc.boolean(),
      fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
      async (selectedSeconds, isPermissionDenied, steps) => {
        const selectedMs = selectedSeconds * 1000;
        let model: Model = {
          status: 'idle',
          selectedMs,
          remainingMs: selectedMs,
          expiryCount: 0,
        };
        let app = await openTestStore();
        if (isPermissionDenied) {
          app.conditions.add('notificationsDenied');
        }
        await app.store.dispatch(
          changeCountdown(() => stopCountdown({selectedMs})),
        );

        for (const step of steps) {
          model = applyStepToModel(model, step);
          app = await applyStepToApp(app, step);
          await advanceTime();

          const countdown = selectCountdown(app.store.getState());
          expect({
            status: countdown.status,
            remainingMs: getRemainingMs(countdown, Date.now()),
            fireAt: app.services.notifications.scheduled?.fireAt,
            alertCount: countAlerts(app.device),
          }).toEqual({
            status: model.status,
            remainingMs: model.remainingMs,
            fireAt:
              model.status === 'running'
                ? Date.now() + model.remainingMs
                : undefined,
            alertCount: model.expiryCount,
          });
        }
        await app.database.close();
      },
    ),
    {seed: 20270111, numRuns: 200},
  );
});
