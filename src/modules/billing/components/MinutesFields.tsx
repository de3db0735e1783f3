import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Banner} from '@components/Banner';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {FieldFrame} from '@components/fields/FieldFrame';
import {TextField} from '@components/fields/TextField';
import {Row} from '@components/Row';
import {billingStrings} from '@locales/billing';
import {clinicalTerms} from '@locales/clinicalTerms';
import {DISORDER_AREAS} from '@modules/sessions';
import type {MinutesEditor} from '../hooks/useMinutesEditor';

const strings = billingStrings.guide;
const MIN_FIELD_WIDTH = 150;

export function MinutesFields({editor}: {editor: MinutesEditor}): ReactNode {
  const {fontScale} = useWindowDimensions();
  const selectedAreas = DISORDER_AREAS.filter(area => area in editor.input);
  return (
    <>
      <FieldFrame label={strings.areasTreated}>
        <ChipRow role="group" aria-label={strings.areasTreated}>
          {DISORDER_AREAS.map(area => (
            <Chip
              key={area}
              role="checkbox"
              label={clinicalTerms.disorderAreas[area]}
              isSelected={selectedAreas.includes(area)}
              onPress={() => editor.toggleArea(area)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {selectedAreas.length > 0 && (
        <Row gap="md" isWrapping style={styles.fields}>
          {selectedAreas.map(area => (
            <TextField
              key={area}
              label={clinicalTerms.disorderAreas[area]}
              aria-label={strings.areaMinutes(
                clinicalTerms.disorderAreas[area],
              )}
              suffix={strings.outOfMinutes(editor.sessionMinutes)}
              keyboardType="number-pad"
              returnKeyType="done"
              value={editor.input[area]}
              errorMessage={editor.fieldErrors[area]}
              onFocus={editor.beginTyping}
              onChangeText={text => editor.setAreaText(area, text)}
              style={[styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}
            />
          ))}
        </Row>
      )}
      {editor.totalError ? (
        <Banner tone="error" message={editor.totalError} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});
