import notifee, {EventType, type Event} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifications} from '@services/types';

/** Keeps a press that arrives before the first subscriber, as the launching press does. */
export function observePresses(): Notifications['subscribeToPress'] {
  const listeners = new Set<() => void>();
  let hasUnreportedPress = false;

  function reportPress(): void {
    hasUnreportedPress = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  async function handleEvent({type}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (hasUnreportedPress) {
      reportPress();
    }
    // iOS reports the launching press as an event. Android returns it here, once.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(notification => notification && reportPress());
    }
    return () => listeners.delete(listener);
  };
}
