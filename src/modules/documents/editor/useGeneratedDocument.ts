import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {
  useConfirmation,
  type ConfirmationRequest,
} from '@components/feedback/FeedbackContext';

interface GeneratedDocumentOptions {
  storedText: string | null;
  replacePrompt: ConfirmationRequest;
  saveText(text: string): Promise<void>;
}

export interface GeneratedDocument {
  /** Null until text is generated or stored. */
  text: string | null;
  isShown: boolean;
  hasSaveFailed: boolean;
  setIsShown(isShown: boolean): void;
  changeText(text: string): void;
  /** Asks only when `generatedText` would replace edited or stored text. */
  confirmReplacement(generatedText: string): Promise<boolean>;
  showGeneratedText(generatedText: string): void;
}

/** Text that a form generates and the clinician then edits. Each change is saved. */
export function useGeneratedDocument({
  storedText,
  replacePrompt,
  saveText,
}: GeneratedDocumentOptions): GeneratedDocument {
  const requestConfirmation = useConfirmation();
  const [text, setText] = useState(storedText);
  const [isShown, setIsShown] = useState(storedText !== null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const lastGeneratedText = useRef<string>(null);

  function changeText(changedText: string): void {
    setText(changedText);
    saveText(changedText).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return {
    text,
    isShown,
    hasSaveFailed,
    setIsShown,
    changeText,
    async confirmReplacement(generatedText) {
      const wouldLoseEdits =
        text !== null &&
        text.trim() !== '' &&
        text !== lastGeneratedText.current &&
        text !== generatedText;
      return !wouldLoseEdits || requestConfirmation(replacePrompt);
    },
    showGeneratedText(generatedText) {
      lastGeneratedText.current = generatedText;
      Keyboard.dismiss();
      setIsShown(true);
      changeText(generatedText);
    },
  };
}
