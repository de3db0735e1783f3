import {
  useConfirmation,
  useSnackbar,
  type ConfirmationRequest,
} from '@components/feedback/FeedbackContext';
import {toWholeMinutes} from '@helpers/dateFormats';
import {useAppDispatch} from '@hooks/useStore';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {countTrials, poolTrialCounts} from '../helpers/accuracy';
import {
  countBillingMinutes,
  isReassignment,
} from '../helpers/applySessionChanges';
import {isAttended} from '../helpers/attendance';
import type {SessionFormOutput} from '../helpers/sessionFormSchema';
import {correctSession, logPastSession} from '../thunks';
import {LONG_SESSION_SEC, type Session, type SessionRecord} from '../types';

function listConfirmations(
  {fields}: SessionFormOutput,
  record: SessionRecord | undefined,
): ConfirmationRequest[] {
  const requests: ConfirmationRequest[] = [];
  const storedTrialCount = countTrials(poolTrialCounts(record?.targets ?? []));
  if (
    fields.durationSec > LONG_SESSION_SEC &&
    fields.durationSec !== record?.session.durationSec
  ) {
    requests.push(
      strings.longSessionPrompt(toWholeMinutes(fields.durationSec)),
    );
  }
  if (!isAttended(fields) && storedTrialCount > 0) {
    requests.push(strings.removeTrialsPrompt(storedTrialCount));
  }
  if (
    record?.session.soapText &&
    isReassignment(record.session, fields.clientId)
  ) {
    requests.push(strings.removeSoapPrompt);
  }
  return requests;
}

/** The returned function resolves with null when the clinician declines a confirmation. */
export function useSaveSessionForm(
  record: SessionRecord | undefined,
): (output: SessionFormOutput) => Promise<Session | null> {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  return async output => {
    for (const request of listConfirmations(output, record)) {
      if (!(await requestConfirmation(request))) {
        return null;
      }
    }
    const session = await dispatch(
      record
        ? correctSession(record.session.id, output.fields, output.targets)
        : logPastSession(output.fields, output.targets),
    );
    const hasLostBillingMinutes =
      record &&
      isAttended(session) &&
      countBillingMinutes(session) < countBillingMinutes(record.session);
    showSnackbar({
      message: hasLostBillingMinutes
        ? strings.savedWithoutBillingMinutes
        : strings.saved,
    });
    return session;
  };
}
