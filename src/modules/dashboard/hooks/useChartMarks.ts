import {useLazyModule} from '@hooks/useLazyModule';

type ChartMarks = typeof import('../components/chartMarks');

function loadChartMarks(): Promise<ChartMarks> {
  return import('../components/chartMarks');
}

/** Loads victory-native on first use, which keeps it out of start-up. */
export function useChartMarks(): ChartMarks | undefined {
  return useLazyModule(loadChartMarks);
}
