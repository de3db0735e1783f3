import {useEffect, useEffectEvent, useReducer, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useAppSelector} from '@hooks/useStore';
import {appLockStrings} from '@locales/appLock';
import {selectSettings} from '@modules/settings';
import {useServices} from '@services/ServicesContext';
import {reduceLockState, type LockState} from '../helpers/lockState';

interface AppLock {
  status: LockState['status'];
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  hasFailed: boolean;
  requestUnlock(): Promise<void>;
}

export function useAppLock(isSystemPromptOpen: () => boolean): AppLock {
  const {authenticator, privacyScreen} = useServices();
  const isEnabled = useAppSelector(state => selectSettings(state).lockEnabled);
  const [{status, requestCount}, dispatchEvent] = useReducer(reduceLockState, {
    status: isEnabled ? 'locked' : 'unlocked',
    background: null,
    requestCount: isEnabled ? 1 : 0,
  });
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isEnabled);
  const [hasFailed, setHasFailed] = useState(false);
  const isAuthenticating = useRef(false);

  async function requestUnlock(): Promise<void> {
    if (isAuthenticating.current) {
      return;
    }
    isAuthenticating.current = true;
    setHasFailed(false);
    try {
      // Without a device passcode nothing could unlock the app, so it opens.
      if (
        !(await authenticator.isAvailable()) ||
        (await authenticator.authenticate(appLockStrings.unlockPrompt))
      ) {
        dispatchEvent({type: 'authenticated', now: Date.now()});
        setHasBeenUnlocked(true);
      }
    } catch {
      setHasFailed(true);
    } finally {
      isAuthenticating.current = false;
    }
  }

  const requestUnlockOnReturn = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (requestCount > 0) {
      requestUnlockOnReturn();
    }
  }, [requestCount]);

  useEffect(() => {
    privacyScreen.setAppLockEnabled(isEnabled);
  }, [isEnabled, privacyScreen]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const now = Date.now();
      if (appState === 'active') {
        dispatchEvent({type: 'enteredForeground', now});
      } else if (appState === 'background' && isEnabled) {
        const isUnderPrompt = isSystemPromptOpen();
        dispatchEvent({type: 'enteredBackground', now, isUnderPrompt});
      }
    });
    return () => subscription.remove();
  }, [isEnabled, isSystemPromptOpen]);

  return {status, hasBeenUnlocked, hasFailed, requestUnlock};
}
