import type {TextInputProps} from 'react-native';

/** Keeps client data out of the keyboard's dictionary and the autofill service. */
export const PRIVATE_INPUT_PROPS: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
};
