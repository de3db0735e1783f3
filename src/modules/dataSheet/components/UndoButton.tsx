import {memo, type ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {useAppDispatch} from '@hooks/useStore';
import {dataSheetStrings} from '@locales/dataSheet';
import {undoResponse} from '../thunks/tallies';

interface UndoButtonProps {
  targetId: string;
  targetName: string;
  isDisabled: boolean;
}

export const UndoButton = memo(function UndoButtonView({
  targetId,
  targetName,
  isDisabled,
}: UndoButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="undo"
      label={dataSheetStrings.undo(targetName)}
      isDisabled={isDisabled}
      onPress={() => dispatch(undoResponse(targetId))}
    />
  );
});
