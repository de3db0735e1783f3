import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {formatShortDate} from '@helpers/dateFormats';
import {useToday} from '@hooks/useToday';
import {sampleStrings as strings} from '@locales/samples';
import {formatClientName, useClient} from '@modules/clients';
import type {SampleDraft} from '../types';

interface DraftBannerProps {
  draft: SampleDraft;
  isClientNamed?: boolean;
  onResume: (clientId: string) => void;
}

/** Offers a client's unfinished sample. */
export function DraftBanner({
  draft,
  isClientNamed,
  onResume,
}: DraftBannerProps): ReactNode {
  const client = useClient(draft.clientId);
  const today = useToday();
  return client ? (
    <Banner
      title={
        isClientNamed
          ? strings.unfinishedFor(formatClientName(client))
          : strings.unfinished
      }
      message={strings.startedOn(formatShortDate(draft.date, today))}
      action={{label: strings.resume, onPress: () => onResume(client.id)}}
    />
  ) : null;
}
