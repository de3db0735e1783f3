import type {ReactNode} from 'react';
import {ActionSheet, type SheetAction} from '@components/overlays/ActionSheet';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {CUE_LEVELS} from '@modules/goals';
import {countTrials, formatTrialRatio} from '@modules/sessions';
import {countResultsByCueLevel} from '../helpers/responses';
import {selectTargetResponses} from '../selectors';
import {moveToCurrentLevel, setCueLevel} from '../thunks/tallies';
import type {SheetTarget} from '../types';

interface CueLevelSheetProps {
  target: SheetTarget;
  onDismiss: () => void;
}

export function CueLevelSheet({
  target,
  onDismiss,
}: CueLevelSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const levelCounts = countResultsByCueLevel(
    useAppSelector(state => selectTargetResponses(state, target.id)),
  );
  const currentLevel = target.cueLevel;

  const levelActions = CUE_LEVELS.map((cueLevel): SheetAction => {
    const counts = levelCounts.find(entry => entry.cueLevel === cueLevel);
    return {
      label: clinicalTerms.cueLevels[cueLevel],
      description: counts && formatTrialRatio(counts),
      isSelected: cueLevel === currentLevel,
      onPress: () => dispatch(setCueLevel(target.id, cueLevel)),
    };
  });
  const moveActions = levelCounts.flatMap(
    ({cueLevel, ...counts}): SheetAction[] =>
      currentLevel && cueLevel && cueLevel !== currentLevel
        ? [
            {
              label: strings.moveTrials(
                countTrials(counts),
                clinicalTerms.cueLevels[currentLevel],
              ),
              description: strings.moveTrialsHint(
                clinicalTerms.cueLevels[cueLevel],
              ),
              icon: 'swap-horizontal',
              hasSeparator: true,
              onPress: () => dispatch(moveToCurrentLevel(target.id, cueLevel)),
            },
          ]
        : [],
  );

  return (
    <ActionSheet
      title={strings.cueLevel}
      subtitle={currentLevel === null ? target.label : strings.cueLevelHint}
      actions={[...levelActions, ...moveActions]}
      onDismiss={onDismiss}
    />
  );
}
