import {useEffect, useState} from 'react';

type SeriesModule = typeof import('./TrendSeries');

let cachedModule: SeriesModule | undefined;

/** Loads victory-native on first use, which keeps it out of start-up. */
export function useTrendSeries(): SeriesModule['TrendSeries'] | undefined {
  const [seriesModule, setSeriesModule] = useState(cachedModule);
  useEffect(() => {
    import('./TrendSeries').then(
      loadedModule => {
        cachedModule = loadedModule;
        setSeriesModule(loadedModule);
      },
      // Throwing from a state updater reaches the error boundary.
      error =>
        setSeriesModule(() => {
          throw error;
        }),
    );
  }, []);
  return seriesModule?.TrendSeries;
}
