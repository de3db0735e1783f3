import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {dataSheetStrings} from '@locales/dataSheet';
import type {TrialResponse} from '../types';
import {ResponseMark} from './ResponseMark';

const SLOT_COUNT = 10;

export function RecentResponses({
  responses,
}: {
  responses: TrialResponse[];
}): ReactNode {
  const recentResponses = responses
    .filter(response => response.inputMethod === 'tapped')
    .slice(-SLOT_COUNT);
  return (
    <View
      accessible
      role="img"
      aria-label={dataSheetStrings.recentResponses(
        recentResponses.map(response => response.result),
      )}
      style={styles.strip}>
      {Array.from({length: SLOT_COUNT}, (_, index) => (
        <ResponseMark
          key={recentResponses[index]?.id ?? index}
          result={recentResponses[index]?.result}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flex: 1, flexDirection: 'row', gap: 2},
});
