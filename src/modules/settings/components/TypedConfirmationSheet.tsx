import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {FormTextField} from '@components/fields/FormTextField';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {useTrackedAction} from '@hooks/useTrackedAction';
import {settingsStrings} from '@locales/settings';

interface TypedConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  failureMessage: string;
  onConfirm: () => Promise<void>;
  onDismiss: () => void;
}

const strings = settingsStrings.typedConfirmation;

const confirmationSchema = z.object({
  word: z
    .string()
    .trim()
    .toUpperCase()
    .refine(word => word === strings.word, strings.mismatch),
});

/** Guards a deletion that cannot be undone. */
export function TypedConfirmationSheet({
  title,
  message,
  confirmLabel,
  failureMessage,
  onConfirm,
  onDismiss,
}: TypedConfirmationSheetProps): ReactNode {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: {word: ''},
  });
  const confirmAction = useTrackedAction(onConfirm, failureMessage);
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          label={confirmLabel}
          variant="destructive"
          isDisabled={confirmAction.isPending}
          onPress={handleSubmit(() => confirmAction.run())}
        />
      }>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <FormTextField
        control={control}
        name="word"
        label={strings.label}
        autoCapitalize="characters"
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
