export {CountdownButtons} from './components/CountdownButtons';
export {CountdownCard} from './components/CountdownCard';
export {CountdownDigits} from './components/CountdownDigits';
export {CountdownDisk} from './components/CountdownDisk';
export {CountdownNotice} from './components/CountdownNotice';
export {CountdownOptions} from './components/CountdownOptions';
export {CountdownPanel} from './components/CountdownPanel';
export {CountdownPill} from './components/CountdownPill';
export {CountdownProblemButton} from './components/CountdownProblemButton';
export {DurationSheet} from './components/DurationSheet';
export {LongPauseNotice} from './components/LongPauseNotice';
export {StopwatchPanel} from './components/StopwatchPanel';
export {StopwatchPill} from './components/StopwatchPill';
export {
  startTimerController,
  stopTimerController,
} from './controller/timerController';
export * from './helpers/countdown';
export {describeCountdown} from './helpers/describeCountdown';
export {
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from './helpers/duration';
export * from './helpers/stopwatch';
export {useCountdown} from './hooks/useCountdown';
export {useCountdownSound} from './hooks/useCountdownSound';
export {useElapsedMs} from './hooks/useElapsedMs';
export {useIsShortWindow} from './hooks/useIsShortWindow';
export * from './repository';
export * from './slice';
export * from './thunks';
export * from './types';
