import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@styles/theme';
import {radius} from '@styles/tokens';
import {ListRow, type ListRowProps} from '../ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={rowProps.title}
      touchableProps={{
        role: 'switch',
        'aria-checked': isOn,
        accessibilityHint: rowProps.subtitle,
        disabled: isDisabled,
      }}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
