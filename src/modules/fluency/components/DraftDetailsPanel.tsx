import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {FieldFrame} from '@components/fields/FieldFrame';
import {TextField} from '@components/fields/TextField';
import {Panel} from '@components/Panel';
import {MAX_PARAGRAPH_LENGTH} from '@helpers/formSchemas';
import {commonStrings} from '@locales/common';
import {fluencyStrings} from '@locales/fluency';
import {ClientField} from '@modules/clients';
import {useStoreValue} from '@modules/samples';
import type {FluencyDraftStore} from '../helpers/fluencyDraft';

export function DraftDetailsPanel({
  draftStore,
}: {
  draftStore: FluencyDraftStore;
}): ReactNode {
  const clientId = useStoreValue(draftStore, draft => draft.clientId);
  const notes = useStoreValue(draftStore, draft => draft.notes);
  const transcript = useStoreValue(draftStore, draft => draft.transcript);
  return (
    <Panel>
      <ClientField
        clientId={clientId}
        onChange={client => draftStore.update({clientId: client.id})}
      />
      <TextField
        label={commonStrings.notes}
        placeholder={fluencyStrings.counter.notesPlaceholder}
        multiline
        maxLength={MAX_PARAGRAPH_LENGTH}
        value={notes}
        onChangeText={text => draftStore.update({notes: text})}
      />
      {transcript ? (
        <FieldFrame label={fluencyStrings.transcript}>
          <AppText selectable>{transcript}</AppText>
        </FieldFrame>
      ) : null}
    </Panel>
  );
}
