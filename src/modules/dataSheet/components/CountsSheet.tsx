import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {Button} from '@components/Button';
import {FormTextField} from '@components/fields/FormTextField';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {Row} from '@components/Row';
import {createOptionalNumberSchema} from '@helpers/formSchemas';
import {joinDetails} from '@helpers/text';
import {useAppDispatch} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {layoutStyles} from '@styles/layoutStyles';
import {countResults} from '../helpers/responses';
import {useCurrentResponses} from '../hooks/useCurrentResponses';
import {setTargetCounts} from '../thunks/tallies';
import type {SheetTarget} from '../types';

// Each typed trial becomes a row, so that Undo and later taps treat it like any other.
const MAX_TYPED_COUNT = 999;

const typedCountSchema = createOptionalNumberSchema({
  minimum: 0,
  maximum: MAX_TYPED_COUNT,
  message: strings.invalidCount(MAX_TYPED_COUNT),
}).transform(count => count ?? 0);
const countsFormSchema = z.object({
  correct: typedCountSchema,
  incorrect: typedCountSchema,
});

interface CountsSheetProps {
  target: SheetTarget;
  onDismiss: () => void;
}

export function CountsSheet({target, onDismiss}: CountsSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const {correct, incorrect} = countResults(useCurrentResponses(target));
  const {control, handleSubmit, setFocus} = useForm({
    defaultValues: {correct: String(correct), incorrect: String(incorrect)},
    resolver: zodResolver(countsFormSchema),
  });
  const submitCounts = handleSubmit(counts => {
    if (counts.correct !== correct || counts.incorrect !== incorrect) {
      dispatch(setTargetCounts(target.id, counts));
    }
    onDismiss();
  });
  const fieldProps = {
    control,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    style: layoutStyles.fill,
  } as const;

  return (
    <BottomSheet
      title={strings.typeCounts}
      subtitle={joinDetails([
        target.label,
        target.cueLevel && clinicalTerms.cueLevels[target.cueLevel],
      ])}
      onDismiss={onDismiss}
      footer={<Button label={commonStrings.save} onPress={submitCounts} />}>
      <Row gap="md" style={styles.fields}>
        <FormTextField
          {...fieldProps}
          name="correct"
          label={strings.correctCount}
          autoFocus
          onNext={() => setFocus('incorrect')}
        />
        <FormTextField
          {...fieldProps}
          name="incorrect"
          label={strings.incorrectCount}
          onSubmitEditing={() => submitCounts()}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
});
