import {useState, type ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {SelectField} from '@components/fields/SelectField';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {LoadErrorState} from '@components/states/LoadErrorState';
import {formatShortDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useToday} from '@hooks/useToday';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {collectMadeUpSessionIds, isAttended} from '../../helpers/attendance';
import {useAttendance} from '../../hooks/useAttendance';
import type {Session} from '../../types';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
      id,
      label: joinDetails([
        formatShortDate(date, today),
        clinicalTerms.attendanceStatuses[attendanceStatus],
      ]),
    }));
  if (missedOptions.length === 0) {
    return null;
  }

  return (
    <>
      <SelectField
        label={strings.makeUpFor}
        placeholder={strings.notMakeUp}
        valueText={missedOptions.find(({id}) => id === field.value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <ActionSheet
          title={strings.makeUpFor}
          actions={[{id: null, label: strings.notMakeUp}, ...missedOptions].map(
            ({id, label}) => ({
              label,
              isSelected: id === field.value,
              onPress: () => field.onChange(id),
            }),
          )}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
