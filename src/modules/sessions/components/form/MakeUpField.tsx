import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {LoadErrorState} from '@components/states/LoadErrorState';
import {formatShortDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useToday} from '@hooks/useToday';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {collectMadeUpSessionIds, isAttended} from '../../helpers/attendance';
import {useAttendance} from '../../hooks/useAttendance';
import type {Session} from '../../types';
import {OptionPicker} from './OptionPicker';
import type {SessionFormMethods} from './types';

interface MakeUpFieldProps {
  form: SessionFormMethods;
  storedSession: Session | undefined;
}

/** Offers the client's missed sessions that no other session makes up. */
export function MakeUpField({
  form: {control},
  storedSession,
}: MakeUpFieldProps): ReactNode {
  const today = useToday();
  const query = useAttendance(useWatch({control, name: 'clientId'}));
  const {field} = useController({control, name: 'makeUpForSessionId'});
  if (query.status === 'error') {
    return <LoadErrorState onRetry={query.retry} />;
  }

  const otherSessions = (query.data ?? []).filter(
    ({id}) => id !== storedSession?.id,
  );
  const madeUpSessionIds = collectMadeUpSessionIds(otherSessions);
  const missedOptions = otherSessions
    .filter(
      session =>
        !isAttended(session) &&
        (session.id === field.value || !madeUpSessionIds.has(session.id)),
    )
    .map(({id, date, attendanceStatus}) => ({
      value: id,
      label: joinDetails([
        formatShortDate(date, today),
        clinicalTerms.attendanceStatuses[attendanceStatus],
      ]),
    }));
  if (missedOptions.length === 0) {
    return null;
  }

  return (
    <OptionPicker
      label={strings.makeUpFor}
      options={[{value: null, label: strings.notMakeUp}, ...missedOptions]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
