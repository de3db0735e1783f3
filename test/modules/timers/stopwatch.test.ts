import {
  checkpointStopwatch,
  formatDuration,
  getElapsedMs,
  HOUR_MS,
  IDLE_STOPWATCH,
  MINUTE_MS,
  pauseStopwatch,
  setElapsedMs,
  startStopwatch,
} from '@modules/timers';
import {getPlanPhase} from '../../../src/modules/timers/helpers/planPhase';
import {NOW} from '../../support/factories';

const running = startStopwatch(IDLE_STOPWATCH, NOW);

describe('stopwatch', () => {
  it('leaves pauses out of the elapsed time', () => {
    const paused = pauseStopwatch(running, NOW + 3 * MINUTE_MS);
    const resumed = startStopwatch(paused, NOW + 10 * MINUTE_MS);

    expect(getElapsedMs(resumed, NOW + 11 * MINUTE_MS)).toBe(4 * MINUTE_MS);
  });

  it('keeps its time when started twice', () => {
    const restarted = startStopwatch(running, NOW + MINUTE_MS);

    expect(getElapsedMs(restarted, NOW + 2 * MINUTE_MS)).toBe(2 * MINUTE_MS);
  });

  it('keeps running from a corrected time', () => {
    const corrected = setElapsedMs(running, 20 * MINUTE_MS, NOW + MINUTE_MS);

    expect(getElapsedMs(corrected, NOW + 2 * MINUTE_MS)).toBe(21 * MINUTE_MS);
  });

  it('returns 0 when the clock is set back past the start', () => {
    expect(getElapsedMs(running, NOW - HOUR_MS)).toBe(0);
  });

  it('keeps the time up to a checkpoint when the clock is set back', () => {
    const checkpoint = checkpointStopwatch(running, NOW + 10 * MINUTE_MS);

    expect(getElapsedMs(checkpoint, NOW - HOUR_MS)).toBe(10 * MINUTE_MS);
  });

  it('counts 20 minutes from 1:50 to 3:10 on the night that daylight saving time starts', () => {
    const stopwatch = startStopwatch(
      IDLE_STOPWATCH,
      new Date(2027, 2, 14, 1, 50).getTime(),
    );

    expect(
      getElapsedMs(stopwatch, new Date(2027, 2, 14, 3, 10).getTime()),
    ).toBe(20 * MINUTE_MS);
  });
});

it.each([
  [30, 24.99, null],
  [30, 25, 'nearlyUp'],
  [30, 29.99, 'nearlyUp'],
  [30, 30, 'over'],
  [10, 7.99, null],
  [10, 8, 'nearlyUp'],
  [null, 90, null],
])(
  'getPlanPhase with %p planned and %p elapsed minutes returns %p',
  (plannedMinutes, elapsedMinutes, expected) => {
    expect(getPlanPhase(elapsedMinutes * MINUTE_MS, plannedMinutes)).toBe(
      expected,
    );
  },
);

it.each([
  [90_000, 'symbol', '1m 30s'],
  [HOUR_MS + 5000, 'abbreviation', '1 hr 5 sec'],
  [61_000, 'name', '1 minute 1 second'],
  [0, 'name', '0 seconds'],
] as const)(
  'formatDuration(%p, %p) returns %p',
  (durationMs, style, expected) => {
    expect(formatDuration(durationMs, style)).toBe(expected);
  },
);
