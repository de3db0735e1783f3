import {useState, type ReactNode} from 'react';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {formatFullDate} from '@helpers/dateFormats';
import {mluStrings} from '@locales/mlu';
import {sampleStrings} from '@locales/samples';
import {useClient} from '@modules/clients';
import {useDestructiveAction, useStoreValue} from '@modules/samples';
import {useServices} from '@services/ServicesContext';
import {deleteMluSample, type MluDraftStore} from '../helpers/mluDraft';

const strings = mluStrings.menu;

interface MluMenuProps {
  draftStore: MluDraftStore;
  /** Called after a saved sample was deleted, or its edits were discarded. */
  onClosed: () => void;
}

export function MluMenu({draftStore, onClosed}: MluMenuProps): ReactNode {
  const {DateTimePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const client = useClient(useStoreValue(draftStore, draft => draft.clientId));
  const date = useStoreValue(draftStore, draft => draft.date);
  const hasChanges = useStoreValue(draftStore, draft => draft.changeCount > 0);
  const {isEdit} = draftStore.getState();

  const discardDraft = useDestructiveAction(
    {
      ...(isEdit ? strings.discardChangesPrompt : strings.discardSamplePrompt),
      confirmLabel: sampleStrings.discard,
    },
    async () => {
      await draftStore.close();
      if (isEdit) {
        onClosed();
      }
    },
  );
  const deleteSample = useDestructiveAction(
    {title: sampleStrings.deleteTitle, message: strings.deleteMessage},
    async () => {
      await deleteMluSample(draftStore);
      onClosed();
    },
  );

  function changeDate(pickedDate: Date): void {
    setIsPickerOpen(false);
    draftStore.update({
      date: pickedDate.getTime(),
      ...(client?.dob && {ageText: null}),
    });
  }

  return (
    <>
      <OverflowMenu
        title={strings.title}
        actions={[
          {
            label: strings.changeDate,
            description: formatFullDate(date),
            icon: 'calendar-blank-outline',
            onPress: () => setIsPickerOpen(true),
          },
          hasChanges && {
            label: isEdit ? strings.discardChanges : strings.discardSample,
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: discardDraft,
          },
          isEdit && {
            label: sampleStrings.deleteSample,
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSample,
          },
        ]}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={sampleStrings.date}
          value={new Date(date)}
          maximumDate={new Date()}
          onConfirm={changeDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
