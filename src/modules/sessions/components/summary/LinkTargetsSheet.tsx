import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {FieldFrame} from '@components/fields/FieldFrame';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {joinDetails} from '@helpers/text';
import {sessionStrings} from '@locales/sessions';
import type {Client} from '@modules/clients';
import {getGoalLabel, type Goal} from '@modules/goals';
import {formatTrialRatio} from '../../helpers/accuracy';
import {findGoalByLabel, getLinkedLabel} from '../../helpers/targetLinks';
import type {TrialTarget} from '../../types';

const strings = sessionStrings.assignment;

interface LinkTargetsSheetProps {
  client: Client;
  goals: Goal[];
  targets: TrialTarget[];
  onConfirm: (linkedTargets: TrialTarget[]) => void;
  onDismiss: () => void;
}

export function LinkTargetsSheet({
  client,
  goals,
  targets,
  onConfirm,
  onDismiss,
}: LinkTargetsSheetProps): ReactNode {
  const [linkedTargets, setLinkedTargets] = useState(() =>
    targets.map(target => ({
      ...target,
      goalId: findGoalByLabel(goals, target.label)?.id ?? null,
    })),
  );
  const options = [
    ...goals.map(goal => ({goalId: goal.id, label: getGoalLabel(goal)})),
    {goalId: null, label: sessionStrings.noGoal},
  ];

  function linkTarget(targetId: string, goalId: string | null): void {
    setLinkedTargets(current =>
      current.map(target =>
        target.id === targetId ? {...target, goalId} : target,
      ),
    );
  }

  return (
    <BottomSheet
      title={strings.linkTitle}
      subtitle={strings.linkSubtitle}
      onDismiss={onDismiss}
      footer={
        <Button
          label={strings.confirm(client.firstName)}
          onPress={() =>
            onConfirm(
              linkedTargets.map(target => ({
                ...target,
                label: getLinkedLabel(target.label, target.goalId, goals),
              })),
            )
          }
        />
      }>
      {linkedTargets.map(target => (
        <FieldFrame
          key={target.id}
          label={joinDetails([target.label, formatTrialRatio(target)])}>
          <ChipRow role="radiogroup" aria-label={target.label}>
            {options.map(({goalId, label}) => (
              <Chip
                key={goalId ?? label}
                label={label}
                isSelected={goalId === target.goalId}
                onPress={() => linkTarget(target.id, goalId)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      ))}
    </BottomSheet>
  );
}
