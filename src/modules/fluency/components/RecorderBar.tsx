import type {ReactNode} from 'react';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {fluencyStrings} from '@locales/fluency';
import {useDestructiveAction, useStoreValue} from '@modules/samples';
import type {FluencyCounter} from '../hooks/useFluencyCounter';
import {ActiveRecordingBar} from './ActiveRecordingBar';
import {IdleRecorderBar} from './IdleRecorderBar';
import {PlayerBar} from './PlayerBar';
import {TranscriptionBar} from './TranscriptionBar';

const strings = fluencyStrings.recorder;

/** Record, then the level meter, the transcription's progress and playback. */
export function RecorderBar({counter}: {counter: FluencyCounter}): ReactNode {
  const {draftStore, recording, transcription} = counter;
  const audio = useStoreValue(draftStore, draft => draft.recording);
  const isRecording = useStoreValue(recording, state => state.isRecording);
  const isTranscribing = useStoreValue(
    transcription,
    state => state.status === 'running',
  );
  const deleteRecording = useDestructiveAction(strings.deletePrompt, () => {
    transcription.reset();
    return recording.deleteRecording();
  });

  if (isRecording) {
    return <ActiveRecordingBar recording={recording} />;
  }
  if (isTranscribing) {
    return <TranscriptionBar transcription={transcription} />;
  }
  if (audio === null || audio.durationMs === null) {
    return <IdleRecorderBar recording={recording} />;
  }
  return (
    <PlayerBar
      key={audio.fileName}
      fileName={audio.fileName}
      durationMs={audio.durationMs}
      action={
        <OverflowMenu
          icon="dots-vertical"
          label={strings.options}
          title={strings.recording}
          actions={[
            {
              label: strings.transcribe,
              icon: 'text-recognition',
              onPress: transcription.start,
            },
            {
              label: strings.delete,
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: deleteRecording,
            },
          ]}
        />
      }
    />
  );
}
