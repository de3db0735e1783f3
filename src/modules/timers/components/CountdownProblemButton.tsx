import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {useAppSelector} from '@hooks/useStore';
import {countdownStrings as strings} from '@locales/timers';
import {selectHasTimerProblem} from '../slice';
import {CountdownNotice} from './CountdownNotice';

/** Opens `CountdownNotice` in a sheet. Renders nothing while there is no problem. */
export function CountdownProblemButton({
  hasLabel = false,
}: {
  hasLabel?: boolean;
}): ReactNode {
  const hasProblem = useAppSelector(selectHasTimerProblem);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasProblem) {
    return null;
  }
  const buttonProps = {
    icon: 'bell-alert-outline',
    variant: 'destructiveTonal',
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <>
      {hasLabel ? (
        <Button {...buttonProps} label={strings.checkAlerts} isCompact />
      ) : (
        <IconButton {...buttonProps} label={strings.problemTitle} />
      )}
      {isSheetOpen && (
        <BottomSheet
          title={strings.problemTitle}
          onDismiss={() => setIsSheetOpen(false)}>
          <CountdownNotice />
        </BottomSheet>
      )}
    </>
  );
}
