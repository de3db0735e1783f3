import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {fluencyStrings} from '@locales/fluency';
import {spacing} from '@styles/tokens';

const strings = fluencyStrings.guide;

export function SeverityGuide(): ReactNode {
  return (
    <View style={styles.guide}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {strings.title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {strings.bands}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {strings.caution}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {gap: spacing.xs, padding: spacing.xs},
});
