import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Meter} from '@components/Meter';
import {commonStrings} from '@locales/common';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import {spacing} from '@styles/tokens';
import type {TranscriptionController} from '../helpers/createTranscriptionController';
import {AudioBar} from './AudioBar';

const strings = fluencyStrings.recorder;

export function TranscriptionBar({
  transcription,
}: {
  transcription: TranscriptionController;
}): ReactNode {
  const completedPct = useStoreValue(transcription, state =>
    Math.round(state.completedFraction * 100),
  );
  return (
    <AudioBar>
      <View
        accessible
        role="progressbar"
        aria-label={strings.transcribing}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={completedPct}
        style={styles.progress}>
        <AppText variant="label">{strings.transcribing}</AppText>
        <Meter valuePct={completedPct} />
      </View>
      <Button
        label={commonStrings.cancel}
        variant="subtle"
        isCompact
        onPress={transcription.reset}
      />
    </AudioBar>
  );
}

const styles = StyleSheet.create({
  progress: {flex: 1, gap: 6, paddingHorizontal: spacing.sm},
});
