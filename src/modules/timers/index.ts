export * from './helpers/stopwatch';
export * from './hooks/useElapsedMs';
