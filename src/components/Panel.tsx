import type {PropsWithChildren, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {SectionHeading} from './SectionHeading';
import {SurfaceContext} from './SurfaceContext';

interface PanelProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** For a panel that holds only a `RowList`, whose rows bring their own padding. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Panel({
  title,
  subtitle,
  trailing,
  isList,
  style,
  children,
}: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.panel,
        isList && styles.list,
        isList && !title && styles.untitledList,
        style,
      ]}>
      <SurfaceContext value={true}>
        {title !== undefined && (
          <SectionHeading
            title={title}
            subtitle={subtitle}
            trailing={trailing}
            isFlush
          />
        )}
        {children}
      </SurfaceContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  list: {gap: spacing.xs, paddingBottom: spacing.xxs},
  untitledList: {paddingTop: spacing.xxs},
}));
