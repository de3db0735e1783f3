import {zodResolver} from '@hookform/resolvers/zod';
import type {PropsWithChildren, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '@components/Button';
import {FormTextField} from '@components/fields/FormTextField';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {paragraphSchema} from '@helpers/formSchemas';
import {commonStrings} from '@locales/common';
import {dataSheetStrings as strings} from '@locales/dataSheet';

// A goal without a short label gives its whole text as the label.
const labelFormSchema = z.object({
  label: paragraphSchema.min(1, strings.targetRequired),
});

interface TargetLabelSheetProps extends PropsWithChildren {
  title: string;
  initialLabel?: string;
  onSubmit: (label: string) => void;
  onDismiss: () => void;
}

export function TargetLabelSheet({
  title,
  initialLabel = '',
  onSubmit,
  onDismiss,
  children,
}: TargetLabelSheetProps): ReactNode {
  const {control, handleSubmit} = useForm({
    defaultValues: {label: initialLabel},
    resolver: zodResolver(labelFormSchema),
  });
  const submitLabel = handleSubmit(({label}) => {
    onDismiss();
    onSubmit(label);
  });
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          label={initialLabel ? commonStrings.save : commonStrings.add}
          onPress={submitLabel}
        />
      }>
      <FormTextField
        control={control}
        name="label"
        label={strings.targetLabel}
        placeholder={strings.targetPlaceholder}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitLabel()}
      />
      {children}
    </BottomSheet>
  );
}
