import {memo, useState, type ReactNode} from 'react';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {Panel} from '@components/Panel';
import {useAppSelector} from '@hooks/useStore';
import {dataSheetStrings} from '@locales/dataSheet';
import {useTargetActions} from '../hooks/useTargetActions';
import {selectTargetDetails} from '../selectors';
import type {SheetTarget} from '../types';
import {cardStyles} from './cardStyles';
import {TallyPad} from './TallyPad';
import {TargetHeading} from './TargetHeading';

/** One target of a one-client sheet. */
export const TargetCard = memo(function TargetCardView({
  target,
}: {
  target: SheetTarget;
}): ReactNode {
  const details = useAppSelector(state => selectTargetDetails(state, target));
  const {actions, openedSheet} = useTargetActions(target);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Panel style={cardStyles.card}>
      <TallyPad
        target={target}
        targetName={target.label}
        heading={
          <TargetHeading
            title={target.label}
            subtitle={details}
            icon="chevron-down"
            accessibilityLabel={dataSheetStrings.targetOptions(target.label)}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={target.label}
          actions={actions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {openedSheet}
    </Panel>
  );
});
