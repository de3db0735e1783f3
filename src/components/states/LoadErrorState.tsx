import type {ReactNode} from 'react';
import {commonStrings} from '@locales/common';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';

export function LoadErrorState({onRetry}: {onRetry: () => void}): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={commonStrings.loadFailedTitle}
      message={commonStrings.loadFailedMessage}>
      <Button
        label={commonStrings.tryAgain}
        variant="tonal"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
