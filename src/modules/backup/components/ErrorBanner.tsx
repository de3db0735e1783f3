import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '@components/Banner';

export function ErrorBanner({message}: {message: string | null}): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return (
    message && (
      <Banner tone="error" icon="alert-circle-outline" message={message} />
    )
  );
}
