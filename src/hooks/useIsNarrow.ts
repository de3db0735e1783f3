import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 340;
/** Below the width of the smallest phone, so only enlarged text is narrower. */
export const LARGE_TEXT_WIDTH = 300;

/** True when window width ÷ font scale is below `minWidth`: by default a small phone, or large text. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
