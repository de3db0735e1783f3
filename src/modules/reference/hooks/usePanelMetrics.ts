import {useWindowDimensions} from 'react-native';
import {sizes, spacing} from '@styles/tokens';

/** The screen's and the panel's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

/** Computed rather than measured, so that the first frame has the final layout. */
export function usePanelMetrics(): {contentWidth: number; fontScale: number} {
  const {width, fontScale} = useWindowDimensions();
  return {
    contentWidth: Math.min(width, sizes.maxContentWidth) - HORIZONTAL_INSET,
    fontScale,
  };
}
