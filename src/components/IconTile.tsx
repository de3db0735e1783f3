import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
}: IconTileProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
