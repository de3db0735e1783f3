import {formatCount} from './plural';

const resultCount = (count: number): string => formatCount(count, 'result');

export const chartStrings = {
  resultCount,
  viewData: 'View data',
  viewDataOf: (label: string): string => `View data, ${label}`,
  describeChart: (
    label: string,
    pointCount: number,
    latestValue: string,
    latestDate: string,
  ): string =>
    `${label} chart, ${resultCount(pointCount)}. Latest: ${latestValue} on ${latestDate}.`,
};
