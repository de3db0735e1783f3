import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {scheduleStrings} from '@locales/schedule';
import {deleteScheduleEntry, saveScheduleEntries} from '../thunks';
import type {ScheduleEntry} from '../types';

/** Deletes an entry at once, and offers Undo. */
export function useDeleteEntry(): (entry: ScheduleEntry) => Promise<void> {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const restoreAction = useAsyncAction((entry: ScheduleEntry) =>
    dispatch(saveScheduleEntries([entry])),
  );
  return useAsyncAction(async (entry: ScheduleEntry) => {
    await dispatch(deleteScheduleEntry(entry.id));
    showSnackbar({
      message: scheduleStrings.removed,
      action: {
        label: commonStrings.undo,
        onPress: () => restoreAction.run(entry),
      },
    });
  }, commonStrings.deleteFailed).run;
}
