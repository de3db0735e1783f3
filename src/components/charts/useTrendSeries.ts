import {useLazyModule} from '@hooks/useLazyModule';

type SeriesModule = typeof import('./TrendSeries');

const loadSeriesModule = (): Promise<SeriesModule> => import('./TrendSeries');

/** Loads victory-native on first use, which keeps it out of start-up. */
export function useTrendSeries(): SeriesModule['TrendSeries'] | undefined {
  return useLazyModule(loadSeriesModule)?.TrendSeries;
}
