import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {ListRow} from '@components/ListRow';
import {RowList} from '@components/RowList';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {useClient} from '@modules/clients';
import {getGoalLabel, selectClientGoals, type Goal} from '@modules/goals';
import {selectMemberTargets} from '../selectors';
import {addTarget} from '../thunks/targets';
import type {SheetMember} from '../types';
import {TargetLabelSheet} from './TargetLabelSheet';

interface AddTargetSheetProps {
  member: SheetMember;
  onDismiss: () => void;
}

/** Adds a free-text target, or one of the client's goals that is not on the sheet. */
export function AddTargetSheet({
  member,
  onDismiss,
}: AddTargetSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const client = useClient(member.clientId);
  const targets = useAppSelector(state =>
    selectMemberTargets(state, member.id),
  );
  const otherGoals = useAppSelector(state =>
    selectClientGoals(state, member.clientId),
  ).filter(
    goal =>
      goal.status !== 'discontinued' &&
      !targets.some(target => target.goalId === goal.id),
  );
  const addAction = useAsyncAction((source: Goal | string) =>
    dispatch(addTarget(member.id, source)),
  );

  return (
    <TargetLabelSheet
      title={
        client ? strings.addTargetFor(client.firstName) : strings.addTarget
      }
      onSubmit={addAction.run}
      onDismiss={onDismiss}>
      {otherGoals.length > 0 && (
        <View>
          <AppText variant="label" color="onSurfaceVariant">
            {strings.otherGoals}
          </AppText>
          <RowList>
            {otherGoals.map(goal => (
              <ListRow
                key={goal.id}
                title={getGoalLabel(goal)}
                subtitle={clinicalTerms.goalStatuses[goal.status]}
                numberOfLines={2}
                trailing={<Icon name="plus" color="primary" />}
                onPress={() => {
                  onDismiss();
                  addAction.run(goal);
                }}
              />
            ))}
          </RowList>
        </View>
      )}
    </TargetLabelSheet>
  );
}
