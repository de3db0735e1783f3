import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';
import type {Tone} from '@styles/colors';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';

/** Two tiles share a row until the system font size needs the full width. */
const MIN_TILE_WIDTH = 130;

interface ToolTileProps {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ToolTile({
  title,
  description,
  icon,
  tone,
  onPress,
}: ToolTileProps): ReactNode {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.tile, {minWidth: MIN_TILE_WIDTH * fontScale}]}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
}));
