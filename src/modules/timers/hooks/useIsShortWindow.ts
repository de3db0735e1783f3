import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True when the Timers tab has no room for the large ring and a notice below it. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
