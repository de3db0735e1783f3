import {memo, useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {useAppDispatch} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {CUE_LEVELS} from '@modules/goals';
import {setCueLevel} from '../thunks/tallies';
import type {SheetTarget} from '../types';

interface CueLevelButtonProps {
  target: SheetTarget;
  targetName: string;
}

export const CueLevelButton = memo(function CueLevelButtonView({
  target,
  targetName,
}: CueLevelButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const levelName = target.cueLevel && clinicalTerms.cueLevels[target.cueLevel];
  return (
    <>
      <Button
        label={levelName ?? strings.cueLevel}
        accessibilityLabel={strings.cueLevelButton(
          targetName,
          levelName ?? strings.noCueLevel,
        )}
        variant="subtle"
        isCompact
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={strings.cueLevel}
          subtitle={
            target.cueLevel === null ? target.label : strings.cueLevelHint
          }
          actions={CUE_LEVELS.map(cueLevel => ({
            label: clinicalTerms.cueLevels[cueLevel],
            isSelected: cueLevel === target.cueLevel,
            onPress: () => dispatch(setCueLevel(target.id, cueLevel)),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
