import type {ReactNode} from 'react';
import {TextField} from '@components/fields/TextField';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {dataSheetStrings} from '@locales/dataSheet';
import {selectMemberName, selectSheetMembers} from '../selectors';
import {setMemberNotes} from '../thunks/members';

export function MemberNotesField({memberId}: {memberId: string}): ReactNode {
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectSheetMembers);
  const member = members.find(({id}) => id === memberId);
  const name = useAppSelector(state =>
    member ? selectMemberName(state, member) : '',
  );
  return (
    <TextField
      label={
        members.length > 1
          ? dataSheetStrings.notesFor(name)
          : commonStrings.notes
      }
      multiline
      autoFocus={members.length === 1}
      value={member?.notes}
      onChangeText={notes => dispatch(setMemberNotes(memberId, notes))}
    />
  );
}
