import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Banner} from '@components/Banner';
import {useAppSelector} from '@hooks/useStore';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {ClientField, useClient, type Client} from '@modules/clients';
import {selectGoalsByClientId} from '@modules/goals';
import {reassignTargets} from '../../helpers/sessionFormValues';
import type {Session} from '../../types';
import type {SessionFormMethods} from './types';

interface SessionClientFieldProps {
  form: SessionFormMethods;
  storedSession: Session | undefined;
}

/** Choosing another client relinks the targets by label and drops the make-up link. */
export function SessionClientField({
  form: {control, getValues, setValue},
  storedSession,
}: SessionClientFieldProps): ReactNode {
  const goalsByClientId = useAppSelector(selectGoalsByClientId);
  const storedClient = useClient(storedSession?.clientId);
  const {field, fieldState} = useController({control, name: 'clientId'});

  function changeClient({id: clientId}: Client): void {
    if (clientId === field.value) {
      return;
    }
    setValue(
      'targets',
      reassignTargets(
        getValues('targets'),
        goalsByClientId.get(field.value ?? '') ?? [],
        goalsByClientId.get(clientId) ?? [],
      ),
    );
    setValue('makeUpForSessionId', null);
    field.onChange(clientId);
  }

  return (
    <>
      <ClientField
        clientId={field.value}
        errorMessage={fieldState.error?.message}
        hint={storedSession?.groupSessionId ? strings.groupHint : undefined}
        onChange={changeClient}
      />
      {storedClient && storedClient.id !== field.value && (
        <Banner
          tone="warning"
          icon="account-switch-outline"
          message={strings.reassigned(storedClient.firstName)}
        />
      )}
    </>
  );
}
