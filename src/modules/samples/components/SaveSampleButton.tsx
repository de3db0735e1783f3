import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {Button, type ButtonProps} from '@components/Button';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {commonStrings} from '@locales/common';
import {sampleStrings as strings} from '@locales/samples';
import {
  ClientPickerSheet,
  formatClientName,
  useClient,
  type Client,
} from '@modules/clients';

interface SaveSampleButtonProps extends Pick<
  ButtonProps,
  'isCompact' | 'isDisabled' | 'style'
> {
  clientId: string | null;
  /** Returns false to refuse the press. */
  onBeforeSave?: () => boolean;
  onSave: (client: Client) => Promise<void>;
}

/** Asks for a client first when the sample has none. */
export function SaveSampleButton({
  clientId,
  onBeforeSave,
  onSave,
  ...buttonProps
}: SaveSampleButtonProps): ReactNode {
  const client = useClient(clientId);
  const showSnackbar = useSnackbar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveAction = useAsyncAction(async (owner: Client) => {
    await onSave(owner);
    showSnackbar({message: strings.savedTo(formatClientName(owner))});
  });

  function handlePress(): void {
    if (onBeforeSave?.() === false) {
      return;
    }
    Keyboard.dismiss();
    if (client) {
      saveAction.run(client);
    } else {
      setIsPickerOpen(true);
    }
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={commonStrings.save}
        onPress={handlePress}
      />
      {isPickerOpen && (
        <ClientPickerSheet
          title={strings.pickClientTitle}
          onPick={saveAction.run}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
