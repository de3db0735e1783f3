import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {Separator} from './Separator';
import {SurfaceContext} from './SurfaceContext';

interface PanelSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualised list; consecutive segments look like one panel. */
export function PanelSegment({
  isFirst,
  isLast,
  children,
}: PanelSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <SurfaceContext value={true}>{children}</SurfaceContext>
      {!isLast && <Separator />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  first: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  last: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
}));
