import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {splitIntoChunks} from '@helpers/collections';
import {spacing} from '@styles/tokens';
import {DISFLUENCY_GROUPS} from '../helpers/disfluencyGroups';
import type {FluencyDraftStore} from '../helpers/fluencyDraft';
import {DisfluencyButton} from './DisfluencyButton';
import {DisfluencyGroupHeading} from './DisfluencyGroupHeading';

// Window widths divided by the font scale, at which "Prolongation" still fits a button.
const MIN_REGULAR_WIDTH = 370;
const MIN_THREE_COLUMN_WIDTH = 310;
const MIN_TWO_COLUMN_WIDTH = 190;

function getColumnCount(scaledWidth: number): number {
  if (scaledWidth >= MIN_THREE_COLUMN_WIDTH) {
    return 3;
  }
  return scaledWidth >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}

export function DisfluencyGrid({
  draftStore,
}: {
  draftStore: FluencyDraftStore;
}): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return DISFLUENCY_GROUPS.map(group => (
    <View key={group.title} style={styles.group}>
      <DisfluencyGroupHeading draftStore={draftStore} group={group} />
      {splitIntoChunks(group.types, getColumnCount(scaledWidth)).map(types => (
        <View key={types[0]} style={styles.row}>
          {types.map(type => (
            <DisfluencyButton
              key={type}
              draftStore={draftStore}
              type={type}
              color={group.color}
              isNarrow={scaledWidth < MIN_REGULAR_WIDTH}
            />
          ))}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
});
