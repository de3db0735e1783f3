import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {TextField} from '@components/fields/TextField';
import {Panel} from '@components/Panel';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';
import {isAttended} from '../../helpers/attendance';
import type {Session} from '../../types';

interface SessionNotePanelProps {
  session: Session;
  errorMessage: string | undefined;
  onChange: (notes: string) => void;
}

export function SessionNotePanel({
  session,
  errorMessage,
  onChange,
}: SessionNotePanelProps): ReactNode {
  return (
    <Panel>
      <TextField
        label={commonStrings.notes}
        placeholder={
          isAttended(session)
            ? sessionStrings.summary.notesPlaceholder
            : sessionStrings.summary.missedNotesPlaceholder
        }
        multiline
        value={session.notes}
        errorMessage={errorMessage}
        onChangeText={onChange}
      />
      {errorMessage && (
        <Button
          label={commonStrings.tryAgain}
          variant="tonal"
          isCompact
          onPress={() => onChange(session.notes)}
        />
      )}
    </Panel>
  );
}
