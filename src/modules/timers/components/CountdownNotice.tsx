import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppSelector} from '@hooks/useStore';
import {countdownStrings as strings} from '@locales/timers';
import {useServices} from '@services/ServicesContext';
import {selectTimerFlags, selectTimers} from '../slice';

/** Says what keeps the countdown from alerting or from being stored, if anything does. */
export function CountdownNotice(): ReactNode {
  const {notifications} = useServices();
  const {countdown, notificationProblem} = useAppSelector(selectTimers);
  const {hasSaveFailed, hasSoundFailed} = useAppSelector(selectTimerFlags);
  const settingsAction = useAsyncAction(
    () =>
      notificationProblem === 'exactAlarmDenied'
        ? notifications.openExactAlarmSettings()
        : notifications.openNotificationSettings(),
    strings.openSettingsFailed,
  );
  return (
    <>
      {notificationProblem && (
        <Banner
          {...strings.notificationProblems[notificationProblem]}
          tone="warning"
          icon="bell-off-outline"
          action={
            notificationProblem === 'updateFailed'
              ? undefined
              : {...strings.turnOn, onPress: settingsAction.run}
          }
        />
      )}
      {hasSoundFailed && countdown.status === 'finished' && (
        <Banner {...strings.soundFailed} tone="warning" icon="volume-off" />
      )}
      {hasSaveFailed && (
        <Banner
          {...strings.saveFailed}
          tone="error"
          icon="alert-circle-outline"
        />
      )}
    </>
  );
}
