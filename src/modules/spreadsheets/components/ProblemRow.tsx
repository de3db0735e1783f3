import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {joinDetails} from '@helpers/text';
import {importStrings} from '@locales/spreadsheets';
import {spacing} from '@styles/tokens';
import type {ImportProblem} from '../types';

export function ProblemRow({problem}: {problem: ImportProblem}): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" color="warning">
        {joinDetails([
          importStrings.row(problem.rowNumber),
          problem.clientName,
        ])}
      </AppText>
      <AppText variant="bodySmall">{problem.message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
