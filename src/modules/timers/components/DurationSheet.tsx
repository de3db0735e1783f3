import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {Row} from '@components/Row';
import {durationStrings} from '@locales/timers';
import {DURATION_UNITS} from '../helpers/duration';
import {
  createDurationSchema,
  toDurationFormValues,
} from '../helpers/durationForm';
import {DurationBox} from './DurationBox';

interface DurationSheetProps {
  title: string;
  initialMs: number;
  minMs?: number;
  maxMs: number;
  /** Called after `onDismiss`. */
  onConfirm: (durationMs: number) => void;
  onDismiss: () => void;
}

export function DurationSheet({
  title,
  initialMs,
  minMs = 0,
  maxMs,
  onConfirm,
  onDismiss,
}: DurationSheetProps): ReactNode {
  const {control, handleSubmit, formState} = useForm({
    defaultValues: toDurationFormValues(initialMs),
    resolver: zodResolver(createDurationSchema(minMs, maxMs)),
    // The range error depends on all three fields, and a change revalidates only one.
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const errorMessage = formState.errors.minutes?.message;
  const submitDuration = handleSubmit(({durationMs}) => {
    onDismiss();
    onConfirm(durationMs);
  });

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button label={durationStrings.confirm} onPress={submitDuration} />
      }>
      <Row>
        {DURATION_UNITS.map(unit => (
          <DurationBox
            key={unit}
            control={control}
            unit={unit}
            onSubmit={() => submitDuration()}
          />
        ))}
      </Row>
      {errorMessage ? (
        <AppText role="alert" variant="bodySmall" color="error" isCentered>
          {errorMessage}
        </AppText>
      ) : null}
    </BottomSheet>
  );
}
