import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Banner} from '@components/Banner';
import {commonStrings} from '@locales/common';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import type {FluencyCounter} from '../hooks/useFluencyCounter';

const strings = fluencyStrings.recorder;

/** Belongs in the footer, where appearing moves no tally button. */
export function RecordingNoticeBanner({
  counter: {recording, transcription},
}: {
  counter: FluencyCounter;
}): ReactNode {
  const notice = useStoreValue(recording, state => state.notice);
  const isUnavailable = useStoreValue(
    transcription,
    state => state.status === 'unavailable',
  );
  if (!notice && !isUnavailable) {
    return null;
  }

  function dismissNotices(): void {
    recording.dismissNotice();
    if (isUnavailable) {
      transcription.reset();
    }
  }

  return (
    <View role="alert" aria-live="assertive">
      <Banner
        tone="warning"
        title={notice ? strings.notices[notice] : undefined}
        message={isUnavailable ? strings.transcriptionUnavailable : undefined}
        action={{label: commonStrings.dismiss, onPress: dismissNotices}}
      />
    </View>
  );
}
