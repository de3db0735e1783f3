import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {DetailList, type Detail} from '@components/DetailList';
import {BottomSheet} from '@components/overlays/BottomSheet';
import type {CalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useToday} from '@hooks/useToday';
import {clientStrings} from '@locales/clients';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {
  describeClientStatus,
  formatAge,
  formatClientName,
  type Client,
} from '@modules/clients';

const {fields, detail: strings} = clientStrings;

interface ClientProfileSheetProps {
  client: Client;
  onDismiss: () => void;
}

function formatOptionalDate(date: CalendarDate | null): string {
  return date === null ? strings.notSet : formatFullDate(date);
}

function listProfileDetails(client: Client, today: CalendarDate): Detail[] {
  return [
    {label: fields.precautions, value: client.precautions},
    {
      label: fields.dob,
      value: joinDetails([
        formatOptionalDate(client.dob),
        client.dob && formatAge(client.dob, today),
      ]),
    },
    {
      label: fields.diagnoses,
      value: client.diagnoses.join(', ') || strings.notSet,
    },
    {
      label: fields.setting,
      value: client.setting && clinicalTerms.settings[client.setting],
    },
    {label: fields.siteName, value: client.siteName},
    {
      label: fields.serviceMinutes,
      value:
        client.serviceMinutes === null
          ? strings.notSet
          : strings.serviceMinutes(client.serviceMinutes, client.servicePeriod),
    },
    {
      label: fields.planReviewDate,
      value: formatOptionalDate(client.planReviewDate),
    },
    {
      label: fields.reevaluationDate,
      value: formatOptionalDate(client.reevaluationDate),
    },
    {label: fields.status, value: describeClientStatus(client)},
    {label: commonStrings.notes, value: client.notes},
  ];
}

export function ClientProfileSheet({
  client,
  onDismiss,
}: ClientProfileSheetProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <BottomSheet
      title={formatClientName(client)}
      onDismiss={onDismiss}
      footer={
        <Button
          label={commonStrings.edit}
          icon="pencil-outline"
          variant="tonal"
          onPress={() => {
            onDismiss();
            navigation.navigate('ClientEdit', {clientId: client.id});
          }}
        />
      }>
      <DetailList details={listProfileDetails(client, today)} />
    </BottomSheet>
  );
}
