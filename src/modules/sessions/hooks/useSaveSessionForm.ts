import {
  useConfirmation,
  useSnackbar,
  type ConfirmationRequest,
} from '@components/feedback/FeedbackContext';
import {toWholeMinutes} from '@helpers/dateFormats';
import {useAppDispatch} from '@hooks/useStore';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {
  countTrials,
  describeResult,
  poolTrialCounts,
} from '../helpers/accuracy';
import {
  countBillingMinutes,
  isReassignment,
} from '../helpers/applySessionChanges';
import {isAttended} from '../helpers/attendance';
import type {SessionFormOutput} from '../helpers/sessionFormSchema';
import {correctSession, logPastSession} from '../thunks';
import {
  LONG_SESSION_SEC,
  type Session,
  type SessionRecord,
  type TargetValues,
} from '../types';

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

/** The figures that a SOAP note quotes, in a comparable form. */
function serializeFigures(
  {date, durationSec}: Session,
  targets: TargetValues[],
): string {
  return JSON.stringify([date, durationSec, targets.map(describeResult)]);
}

function getCorrectionMessage(
  previous: SessionRecord,
  session: Session,
  targets: TargetValues[],
): string {
  const hasLostBillingMinutes =
    isAttended(session) &&
    countBillingMinutes(session) < countBillingMinutes(previous.session);
  const isSoapOutdated =
    session.soapText !== null &&
    serializeFigures(session, targets) !==
      serializeFigures(previous.session, previous.targets);
  return [
    strings.saved,
    hasLostBillingMinutes && strings.billingMinutesCleared,
    isSoapOutdated && strings.soapOutdated,
  ]
    .filter(Boolean)
    .join(' ');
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
    showSnackbar({
      message: record
        ? getCorrectionMessage(record, session, output.targets)
        : strings.saved,
    });
    return session;
  };
}
