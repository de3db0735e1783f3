import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DetailList, type Detail} from '@components/DetailList';
import {CheckboxRow} from '@components/fields/CheckboxRow';
import {Panel} from '@components/Panel';
import {Separator} from '@components/Separator';
import {importStrings as strings} from '@locales/spreadsheets';
import {ClientAvatar, formatClientName} from '@modules/clients';
import {spacing} from '@styles/tokens';
import {formatDetail} from '../importing/formatDetail';
import type {DetailField, ImportedGoal, PlannedClient} from '../types';
import {PlannedGoalRow} from './PlannedGoalRow';

interface PlannedClientPanelProps {
  planned: PlannedClient;
  isIncluded: boolean;
  onToggle: () => void;
  onEditDomain: (goal: ImportedGoal) => void;
}

/** For a saved client, each value that the import adds or replaces says so. */
function listDetails({client, savedClient}: PlannedClient): Detail[] {
  function describeField(field: DetailField): Detail {
    const value = client[field];
    const savedValue = savedClient?.[field];
    const label = strings.fields[field];
    const text = value && formatDetail(field, value);
    if (!text || !savedClient || value === savedValue) {
      return {label, value: text};
    }
    return {
      label,
      value: savedValue
        ? strings.replacedValue(text, formatDetail(field, savedValue))
        : strings.addedValue(text),
    };
  }
  const diagnoses = client.diagnoses.map(diagnosis =>
    savedClient?.diagnoses.includes(diagnosis) === false
      ? strings.addedValue(diagnosis)
      : diagnosis,
  );
  return [
    describeField('dob'),
    {label: strings.fields.diagnosis, value: diagnoses.join('; ')},
    describeField('siteName'),
    describeField('planReviewDate'),
    describeField('reevaluationDate'),
  ].filter(detail => detail.value);
}

function describeStatus({savedClient}: PlannedClient): string {
  if (!savedClient) {
    return strings.newClient;
  }
  return savedClient.status === 'active'
    ? strings.savedClient
    : strings.dischargedClient;
}

export function PlannedClientPanel({
  planned,
  isIncluded,
  onToggle,
  onEditDomain,
}: PlannedClientPanelProps): ReactNode {
  const {client, goals} = planned;
  const details = listDetails(planned);
  return (
    <Panel isList style={styles.panel}>
      <CheckboxRow
        title={formatClientName(client)}
        subtitle={isIncluded ? describeStatus(planned) : strings.excludedClient}
        leading={<ClientAvatar client={client} />}
        isChecked={isIncluded}
        onToggle={onToggle}
      />
      {isIncluded && details.length > 0 && (
        <>
          <Separator />
          <DetailList details={details} />
        </>
      )}
      {isIncluded && goals.length > 0 && (
        <View style={styles.goals}>
          {goals.map((goal, index) => (
            <PlannedGoalRow
              key={index}
              goal={goal}
              onPress={() => onEditDomain(goal)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, marginBottom: spacing.md},
  goals: {gap: spacing.sm, paddingBottom: 14},
});
