import type {FieldValues, UseFormHandleSubmit} from 'react-hook-form';
import {useFeedback} from '@components/feedback/FeedbackContext';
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
  const {showSnackbar, hideSnackbar} = useFeedback();
  return useAsyncAction((...saveArguments: Arguments) =>
    handleSubmit(
      output => {
        // The message about an earlier, invalid attempt is no longer true.
        hideSnackbar();
        return save(output, ...saveArguments);
      },
      () => showSnackbar({message: formStrings.checkFields}),
    )(),
  ).run;
}
