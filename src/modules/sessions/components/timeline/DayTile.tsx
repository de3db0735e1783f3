import {format} from 'date-fns/format';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {TONES, type Tone} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';

export function DayTile({date, tone}: {date: number; tone: Tone}): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <AppText
        variant="captionStrong"
        color={foreground}
        allowFontScaling={false}>
        {format(date, 'EEE')}
      </AppText>
      <AppText variant="heading" color={foreground} allowFontScaling={false}>
        {format(date, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: spacing.xxs,
    borderRadius: radius.field,
  },
});
