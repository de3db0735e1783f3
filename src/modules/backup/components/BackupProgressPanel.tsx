import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Meter} from '@components/Meter';
import {EmptyState} from '@components/states/EmptyState';
import {formatPct} from '@helpers/text';
import {backupStrings} from '@locales/backup';
import {useAppTheme} from '@styles/theme';
import {spacing} from '@styles/tokens';
import type {BackupProgress} from '../types';

export function BackupProgressPanel({
  phase,
  completedFraction,
}: BackupProgress): ReactNode {
  const {colors} = useAppTheme();
  const title = backupStrings.phases[phase];
  const completedPct =
    completedFraction === null ? null : Math.round(completedFraction * 100);
  return (
    <EmptyState
      icon="archive-sync-outline"
      title={title}
      message={backupStrings.keepOpen}>
      {completedPct === null ? (
        <ActivityIndicator
          aria-label={title}
          color={colors.primary}
          style={styles.indicator}
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={completedPct}
          style={styles.indicator}>
          <Meter valuePct={completedPct} />
          <AppText variant="label" color="primary" isTabular isCentered>
            {formatPct(completedPct)}
          </AppText>
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: {minHeight: 40, justifyContent: 'center', gap: spacing.sm},
});
