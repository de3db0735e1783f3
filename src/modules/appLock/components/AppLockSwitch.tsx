import {useEffect, useState, type ReactNode} from 'react';
import {SwitchRow} from '@components/fields/SwitchRow';
import {IconTile} from '@components/IconTile';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useIsForeground} from '@hooks/useIsForeground';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {appLockStrings as strings} from '@locales/appLock';
import {selectSettings, updateSettings} from '@modules/settings';
import {useServices} from '@services/ServicesContext';

export function AppLockSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {authenticator} = useServices();
  const {lockEnabled} = useAppSelector(selectSettings);
  const isForeground = useIsForeground();
  const [isAvailable, setIsAvailable] = useState(true);

  // The passcode may have been changed in the system's settings.
  useEffect(() => {
    if (isForeground) {
      authenticator
        .isAvailable()
        .then(setIsAvailable, () => setIsAvailable(false));
    }
  }, [authenticator, isForeground]);

  const changeAction = useAsyncAction(async (isOn: boolean) => {
    const canAuthenticate = await authenticator.isAvailable();
    setIsAvailable(canAuthenticate);
    if (isOn && !canAuthenticate) {
      showSnackbar({message: strings.unavailable});
    } else if (
      !canAuthenticate ||
      (await authenticator.authenticate(
        isOn ? strings.enablePrompt : strings.disablePrompt,
      ))
    ) {
      await dispatch(updateSettings({lockEnabled: isOn}));
    }
  }, strings.changeFailed);

  const unavailableText = lockEnabled ? strings.paused : strings.unavailable;
  return (
    <SwitchRow
      title={strings.title}
      subtitle={isAvailable ? strings.description : unavailableText}
      leading={<IconTile icon="lock-outline" />}
      isOn={lockEnabled}
      onChange={changeAction.run}
    />
  );
}
