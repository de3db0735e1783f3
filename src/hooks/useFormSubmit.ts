import type {FieldValues, UseFormHandleSubmit} from 'react-hook-form';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {formStrings} from '@locales/forms';
import {useAsyncAction} from './useAsyncAction';

/**
 * Validates the form, then runs `save` once however often it is pressed. An
 * invalid form is announced, because its errors may be scrolled out of view.
 */
export function useFormSubmit<
  Values extends FieldValues,
  Output,
  Arguments extends unknown[],
>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  save: (output: Output, ...saveArguments: Arguments) => Promise<void>,
): (...saveArguments: Arguments) => Promise<void> {
  const showSnackbar = useSnackbar();
  return useAsyncAction((...saveArguments: Arguments) =>
    handleSubmit(
      output => save(output, ...saveArguments),
      () => showSnackbar({message: formStrings.checkFields}),
    )(),
  ).run;
}
