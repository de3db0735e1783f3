import {Fragment, useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {selectSheetMembers} from '../selectors';
import {LastSessionNote} from './LastSessionNote';
import {MemberNotesField} from './MemberNotesField';

export function NotesButton(): ReactNode {
  const members = useAppSelector(selectSheetMembers);
  const [isOpen, setIsOpen] = useState(false);
  const hasNotes = members.some(member => member.notes !== '');
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={hasNotes ? 'note-check' : 'note-edit-outline'}
        label={strings.notes}
        variant="tonal"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={strings.notes}
          subtitle={strings.notesHint}
          onDismiss={closeSheet}
          footer={<Button label={commonStrings.done} onPress={closeSheet} />}>
          {members.map(member => (
            <Fragment key={member.id}>
              <MemberNotesField memberId={member.id} />
              <LastSessionNote member={member} />
            </Fragment>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
