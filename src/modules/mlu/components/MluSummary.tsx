import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {TextField} from '@components/fields/TextField';
import {Figure} from '@components/Figure';
import {Icon} from '@components/Icon';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {Separator} from '@components/Separator';
import {mluStrings as strings} from '@locales/mlu';
import {ClientField, useClient, type Client} from '@modules/clients';
import {useStoreValue} from '@modules/samples';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {
  calculateMlu,
  formatMlu,
  RECOMMENDED_UTTERANCE_COUNT,
} from '../helpers/calculateMlu';
import {
  ageMonthsSchema,
  getAgeText,
  type MluDraftStore,
} from '../helpers/mluDraft';
import {NormComparison} from './NormComparison';

const CLIENT_FIELD_WIDTH = 170;

/** The client and age fields, above the MLU and its position on the norm. */
export function MluSummary({
  draftStore,
}: {
  draftStore: MluDraftStore;
}): ReactNode {
  const {fontScale} = useWindowDimensions();
  const client = useClient(useStoreValue(draftStore, draft => draft.clientId));
  const ageText = useStoreValue(draftStore, draft => getAgeText(draft, client));
  const utterances = useStoreValue(draftStore, draft => draft.utterances);
  const age = ageMonthsSchema.safeParse(ageText);
  const {mlu, utteranceCount, morphemeCount} = calculateMlu(utterances);
  const missingCount = RECOMMENDED_UTTERANCE_COUNT - utteranceCount;

  function changeClient({id, dob}: Client): void {
    draftStore.update({clientId: id, ...(dob !== null && {ageText: null})});
  }

  return (
    <View style={styles.summary}>
      <Row isWrapping style={styles.fields}>
        <ClientField
          clientId={client?.id}
          onChange={changeClient}
          style={[
            styles.clientField,
            {flexBasis: CLIENT_FIELD_WIDTH * fontScale},
          ]}
        />
        <TextField
          label={strings.age}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={6}
          value={ageText}
          errorMessage={age.error?.issues[0]?.message}
          onChangeText={text => draftStore.update({ageText: text})}
          style={styles.ageField}
        />
      </Row>
      <Panel>
        <Row gap="md" isWrapping isSpaceBetween>
          <Figure
            value={formatMlu(mlu)}
            caption={strings.mlu}
            color="primary"
          />
          <Figure value={String(utteranceCount)} caption={strings.utterances} />
          <Figure value={String(morphemeCount)} caption={strings.morphemes} />
        </Row>
        <Separator />
        <NormComparison mlu={mlu} ageMonths={age.data ?? null} />
        {missingCount > 0 && (
          <Row gap="xs">
            <Icon name="information-outline" size={16} color="warning" />
            <AppText
              variant="caption"
              color="warning"
              style={layoutStyles.fill}>
              {strings.sampleSizeHint(
                RECOMMENDED_UTTERANCE_COUNT,
                missingCount,
              )}
            </AppText>
          </Row>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  fields: {alignItems: 'flex-start'},
  clientField: {flexGrow: 8, flexShrink: 1},
  ageField: {flexGrow: 1, flexBasis: 104},
});
