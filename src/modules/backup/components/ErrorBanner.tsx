import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {useAnnouncement} from '@hooks/useAnnouncement';

export function ErrorBanner({message}: {message: string | null}): ReactNode {
  useAnnouncement(message);
  return (
    message && (
      <Banner tone="error" icon="alert-circle-outline" message={message} />
    )
  );
}
