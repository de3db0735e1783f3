import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {IconButton} from '@components/IconButton';
import {formatClock} from '@helpers/dateFormats';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import {useServices} from '@services/ServicesContext';
import {createPlaybackController} from '../helpers/createPlaybackController';
import {getAudioPath} from '../helpers/getAudioPath';
import {useIsScreenActive} from '../hooks/useIsScreenActive';
import {AudioBar} from './AudioBar';
import {SEEK_STEP_MS, SeekBar} from './SeekBar';

const strings = fluencyStrings.player;

interface PlayerBarProps {
  fileName: string;
  /** Shown until the player reports the file's own duration. */
  durationMs?: number;
  /** Tells two players on one screen apart for a screen reader. */
  labelSuffix?: string;
  /** Replaces the rewind button. */
  action?: ReactNode;
}

/** The caller keys it by `fileName`. */
export function PlayerBar({
  fileName,
  durationMs = 0,
  labelSuffix,
  action,
}: PlayerBarProps): ReactNode {
  const {files, player} = useServices();
  const showSnackbar = useSnackbar();
  const [playback] = useState(() =>
    createPlaybackController({
      player,
      path: getAudioPath(files, fileName),
      durationMs,
      onFailure: () => showSnackbar({message: strings.failed, isError: true}),
    }),
  );
  const state = useStoreValue(playback, playbackState => playbackState);
  const isScreenActive = useIsScreenActive();

  useEffect(
    () => () => {
      playback.release();
    },
    [isScreenActive, playback],
  );

  function getLabel(label: string): string {
    return labelSuffix ? `${label}, ${labelSuffix}` : label;
  }

  return (
    <AudioBar>
      <IconButton
        icon={state.isPlaying ? 'pause' : 'play'}
        label={getLabel(state.isPlaying ? strings.pause : strings.play)}
        variant="tonal"
        onPress={playback.togglePlayback}
      />
      <SeekBar
        label={getLabel(strings.position)}
        positionMs={state.positionMs}
        durationMs={state.durationMs}
        onSeek={playback.seek}
      />
      <View style={styles.times}>
        <AppText variant="label" isTabular>
          {formatClock(state.positionMs)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" isTabular>
          {formatClock(state.durationMs)}
        </AppText>
      </View>
      {action ?? (
        <IconButton
          icon="rewind-5"
          label={getLabel(strings.rewind)}
          onPress={() => playback.seek(state.positionMs - SEEK_STEP_MS)}
        />
      )}
    </AudioBar>
  );
}

const styles = StyleSheet.create({
  times: {alignItems: 'flex-end'},
});
