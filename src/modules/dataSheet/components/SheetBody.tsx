import type {ReactNode} from 'react';
import {useAppSelector} from '@hooks/useStore';
import {selectSheetMembers} from '../selectors';
import {DepartedMemberRow} from './DepartedMemberRow';
import {IndividualSheet} from './IndividualSheet';
import {MemberCard} from './MemberCard';

export function SheetBody(): ReactNode {
  const members = useAppSelector(selectSheetMembers);
  return members.map(member => {
    if (member.leftAtElapsedMs !== null) {
      return <DepartedMemberRow key={member.id} member={member} />;
    }
    return members.length === 1 ? (
      <IndividualSheet key={member.id} member={member} />
    ) : (
      <MemberCard key={member.id} member={member} />
    );
  });
}
