import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when the countdown's controls need tighter spacing to stay on one line. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
