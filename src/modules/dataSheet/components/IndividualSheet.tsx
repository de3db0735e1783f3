import {useState, type ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {EmptyState} from '@components/states/EmptyState';
import {useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {useClient} from '@modules/clients';
import {selectMemberTargets} from '../selectors';
import type {SheetMember} from '../types';
import {AddTargetSheet} from './AddTargetSheet';
import {LastSessionNote} from './LastSessionNote';
import {TargetCard} from './TargetCard';

/** Every target of the sheet's only member. */
export function IndividualSheet({member}: {member: SheetMember}): ReactNode {
  const client = useClient(member.clientId);
  const targets = useAppSelector(state =>
    selectMemberTargets(state, member.id),
  );
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {client?.precautions ? (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={client.precautions}
        />
      ) : null}
      <LastSessionNote member={member} numberOfLines={3} />
      {targets.map(target => (
        <TargetCard key={target.id} target={target} />
      ))}
      {targets.length === 0 && (
        <EmptyState
          icon="target"
          title={strings.noTargetsTitle}
          message={strings.noTargetsMessage}>
          <Button
            label={strings.addTarget}
            variant="tonal"
            icon="plus"
            onPress={() => setIsAdding(true)}
          />
        </EmptyState>
      )}
      {isAdding && (
        <AddTargetSheet member={member} onDismiss={() => setIsAdding(false)} />
      )}
    </>
  );
}
