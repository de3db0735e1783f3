import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useDatabase} from '@database/DatabaseContext';
import {sampleStrings} from '@locales/samples';
import {createDraftStore, type DraftStore} from '../helpers/createDraftStore';
import type {DraftKind, SampleDraft} from '../types';

/** The caller must be keyed by `draft.id`. */
export function useDraftStore<Draft extends SampleDraft>(
  kind: DraftKind<Draft>,
  draft: Draft,
): DraftStore<Draft> {
  const database = useDatabase();
  const showSnackbar = useSnackbar();
  const [store] = useState(() =>
    createDraftStore({
      database,
      kind,
      draft,
      onWriteFailure: () =>
        showSnackbar({message: sampleStrings.draftWriteFailed, isError: true}),
    }),
  );
  useEffect(() => store.synchronize(draft), [draft, store]);
  useFocusEffect(useCallback(() => store.publish, [store]));
  return store;
}
