export {DurationSheet} from './components/DurationSheet';
export {LongPauseNotice} from './components/LongPauseNotice';
export {StopwatchPill} from './components/StopwatchPill';
export * from './helpers/stopwatch';
export * from './hooks/useElapsedMs';
