import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';
import {deleteSessions, logMissedSession} from '../thunks';
import type {MissedSessionRequest} from '../types';

/** Logs a missed session, then offers Undo. */
export function useLogMissedSession(): (
  request: MissedSessionRequest,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const undoAction = useAsyncAction(
    (sessionIds: string[]) => dispatch(deleteSessions(sessionIds)),
    commonStrings.deleteFailed,
  );
  return useAsyncAction(async (request: MissedSessionRequest) => {
    const sessionIds = await dispatch(logMissedSession(request));
    showSnackbar({
      message: sessionStrings.missed.logged(
        clinicalTerms.attendanceStatuses[request.attendanceStatus],
      ),
      action: {
        label: commonStrings.undo,
        onPress: () => undoAction.run(sessionIds),
      },
    });
  }).run;
}
