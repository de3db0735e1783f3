import {useState, type ReactNode} from 'react';
import {SelectField} from '@components/fields/SelectField';
import {ActionSheet} from '@components/overlays/ActionSheet';
import {LoadErrorState} from '@components/states/LoadErrorState';
import {
  formatFullDate,
  formatMinutes,
  formatTimeOfDay,
} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {soapStrings as strings} from '@locales/soap';
import {useRecentSessions} from './useSoapSource';

interface SessionFieldProps {
  clientId: string;
  onChange: (sessionId: string) => void;
}

/** Offers the client's recent sessions. Renders nothing when there are none. */
export function SessionField({
  clientId,
  onChange,
}: SessionFieldProps): ReactNode {
  const query = useRecentSessions(clientId);
  const [isOpen, setIsOpen] = useState(false);
  if (query.status === 'error') {
    return <LoadErrorState onRetry={query.retry} />;
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <>
      <SelectField
        label={strings.session}
        valueText={undefined}
        placeholder={strings.chooseSession}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={strings.recentSessions}
          actions={query.data.map(
            ({id, date, durationSec, attendanceStatus}) => ({
              label: formatFullDate(date),
              description: joinDetails([
                formatTimeOfDay(date),
                attendanceStatus === 'attended'
                  ? formatMinutes(durationSec)
                  : clinicalTerms.attendanceStatuses[attendanceStatus],
              ]),
              onPress: () => onChange(id),
            }),
          )}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
