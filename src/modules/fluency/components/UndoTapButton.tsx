import type {ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {commonStrings} from '@locales/common';
import {useStoreValue} from '@modules/samples';
import type {FluencyDraftStore} from '../helpers/fluencyDraft';

export function UndoTapButton({
  draftStore,
}: {
  draftStore: FluencyDraftStore;
}): ReactNode {
  const hasTaps = useStoreValue(draftStore, draft => draft.taps.length > 0);
  return (
    <IconButton
      icon="undo"
      label={commonStrings.undo}
      isDisabled={!hasTaps}
      onPress={() =>
        draftStore.update({taps: draftStore.getState().taps.slice(0, -1)})
      }
    />
  );
}
