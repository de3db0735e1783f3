import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {useAnnouncement} from '@hooks/useAnnouncement';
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
  const title = notice ? strings.notices[notice] : undefined;
  const message = isUnavailable ? strings.transcriptionUnavailable : undefined;
  useAnnouncement([title, message].filter(Boolean).join(' '));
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
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={{label: commonStrings.dismiss, onPress: dismissNotices}}
    />
  );
}
