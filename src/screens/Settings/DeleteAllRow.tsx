import {useState, type ReactNode} from 'react';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {useAppDispatch} from '@hooks/useStore';
import {settingsStrings} from '@locales/settings';
import {TypedConfirmationSheet} from '@modules/settings';
import {deleteAllData} from '@store/deleteAllData';

const strings = settingsStrings.deleteAll;

export function DeleteAllRow({onDeleted}: {onDeleted: () => void}): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteEverything(): Promise<void> {
    await dispatch(deleteAllData());
    setIsConfirming(false);
    showSnackbar({message: strings.deleted});
    onDeleted();
  }

  return (
    <>
      <ListRow
        title={strings.label}
        titleColor="error"
        subtitle={strings.description}
        leading={<IconTile icon="trash-can-outline" tone="error" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TypedConfirmationSheet
          {...strings}
          onConfirm={deleteEverything}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
