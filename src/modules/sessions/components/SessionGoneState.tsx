import type {ReactNode} from 'react';
import {EmptyState} from '@components/states/EmptyState';
import {sessionStrings} from '@locales/sessions';

export function SessionGoneState(): ReactNode {
  return (
    <EmptyState
      icon="clipboard-remove-outline"
      tone="neutral"
      title={sessionStrings.goneTitle}
      message={sessionStrings.goneMessage}
    />
  );
}
