import type {ReactNode} from 'react';
import {TextField} from '@components/fields/TextField';
import {Panel} from '@components/Panel';
import {useToday} from '@hooks/useToday';
import {ddkStrings} from '@locales/ddk';
import {calculateAgeMonths, ClientField, useClient} from '@modules/clients';
import {parseDraftField} from '../helpers/draft';
import type {DdkDraft, DdkMeasurement} from '../types';
import {NormComparison} from './NormComparison';

const strings = ddkStrings.comparison;

interface ComparisonPanelProps {
  draft: DdkDraft;
  measurement: DdkMeasurement | null;
  onChange: (changes: Partial<DdkDraft>) => void;
}

export function ComparisonPanel({
  draft,
  measurement,
  onChange,
}: ComparisonPanelProps): ReactNode {
  const today = useToday();
  const dob = useClient(draft.clientId)?.dob;
  const typedAge = parseDraftField(draft, 'ageText');
  const typedAgeMonths = typedAge.value === null ? null : typedAge.value * 12;
  const ageMonths = dob ? calculateAgeMonths(dob, today) : typedAgeMonths;
  return (
    <Panel title={strings.title}>
      <ClientField
        clientId={draft.clientId}
        isLabelHidden
        onChange={client => onChange({clientId: client.id})}
      />
      {!dob && (
        <TextField
          label={strings.age}
          value={draft.ageText}
          inputMode="numeric"
          returnKeyType="done"
          hint={ageMonths === null ? strings.needsAge : undefined}
          errorMessage={typedAge.errorMessage}
          onChangeText={ageText => onChange({ageText})}
        />
      )}
      {ageMonths !== null && (
        <NormComparison
          task={draft.task}
          ageMonths={ageMonths}
          measurement={measurement}
        />
      )}
    </Panel>
  );
}
