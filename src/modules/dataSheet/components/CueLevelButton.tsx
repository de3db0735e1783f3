import {memo, useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {clinicalTerms} from '@locales/clinicalTerms';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {sessionStrings} from '@locales/sessions';
import type {SheetTarget} from '../types';
import {CueLevelSheet} from './CueLevelSheet';

interface CueLevelButtonProps {
  target: SheetTarget;
  targetName: string;
}

export const CueLevelButton = memo(function CueLevelButtonView({
  target,
  targetName,
}: CueLevelButtonProps): ReactNode {
  const levelLabels = useIsNarrow()
    ? sessionStrings.shortCueLevels
    : clinicalTerms.cueLevels;
  const [isOpen, setIsOpen] = useState(false);
  const {cueLevel} = target;
  return (
    <>
      <Button
        label={cueLevel ? levelLabels[cueLevel] : strings.cueLevel}
        accessibilityLabel={strings.cueLevelButton(
          targetName,
          cueLevel ? clinicalTerms.cueLevels[cueLevel] : strings.noCueLevel,
        )}
        variant="subtle"
        isCompact
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CueLevelSheet target={target} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
});
