import type {PropsWithChildren, ReactNode} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {LaunchView} from '@components/LaunchView';
import {layoutStyles} from '@styles/layoutStyles';
import {useAppLock} from '../hooks/useAppLock';
import {LockView} from './LockView';

interface AppLockGateProps extends PropsWithChildren {
  isSystemPromptOpen: () => boolean;
}

/**
 * Hides its children while the app is locked. They stay mounted with their
 * effects: React's Activity would unmount the portals of open sheets, and stop
 * the effects that run timers.
 */
export function AppLockGate({
  isSystemPromptOpen,
  children,
}: AppLockGateProps): ReactNode {
  const {status, hasBeenUnlocked, hasFailed, requestUnlock} =
    useAppLock(isSystemPromptOpen);
  const isHidden = status !== 'unlocked';
  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[layoutStyles.fill, isHidden && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {status === 'suspended' && <LaunchView />}
      {status === 'locked' && (
        <LockView hasFailed={hasFailed} onUnlock={requestUnlock} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select<ViewStyle>({
    // On iOS, display: 'none' deletes the native views below it, with the
    // stack's view controllers and the scroll offsets.
    ios: {...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none'},
    // Android keeps them, and would give keyboard focus to a transparent view.
    default: {display: 'none'},
  }),
});
