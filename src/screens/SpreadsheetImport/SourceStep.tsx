import {useState, type ReactNode} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {useTrackedAction} from '@hooks/useTrackedAction';
import {importStrings as strings} from '@locales/spreadsheets';
import {
  PasteSheet,
  pickSpreadsheet,
  readPastedText,
  type ImportSource,
} from '@modules/spreadsheets';

interface SourceStepProps {
  pasteForm: UseFormReturn<{pastedText: string}>;
  onRead: (source: ImportSource) => void;
}

export function SourceStep({pasteForm, onRead}: SourceStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const [refusal, setRefusal] = useState<{title: string; message: string}>();
  const [isPasting, setIsPasting] = useState(false);

  const pickAction = useTrackedAction(async () => {
    const picked = await dispatch(pickSpreadsheet());
    if (picked === null) {
      return;
    }
    const {name, result} = picked;
    if ('refusal' in result) {
      setRefusal({title: strings.refusalTitle(name), message: result.refusal});
    } else {
      onRead({name, sheets: result.sheets});
    }
  }, strings.openFailed);

  const pasteAction = useAsyncAction(async () => {
    const result = await readPastedText(pasteForm.getValues('pastedText'));
    if ('refusal' in result) {
      pasteForm.setError('pastedText', {message: result.refusal});
    } else {
      pasteForm.clearErrors();
      onRead({name: strings.pastedSourceName, sheets: result.sheets});
    }
  }, strings.pasteFailed);

  return (
    <Screen
      title={strings.title}
      footer={
        <>
          <Button
            label={pickAction.isPending ? strings.reading : strings.chooseFile}
            icon="file-table-outline"
            isDisabled={pickAction.isPending}
            onPress={pickAction.run}
          />
          <Button
            label={strings.pasteRows}
            icon="content-paste"
            variant="tonal"
            onPress={() => setIsPasting(true)}
          />
        </>
      }>
      {refusal && (
        <Banner tone="error" icon="alert-circle-outline" {...refusal} />
      )}
      <EmptyState
        icon="table-arrow-down"
        title={strings.introTitle}
        message={strings.introMessage}
      />
      <Panel title={strings.columnsHelpTitle} isList>
        <RowList>
          <ListRow
            {...strings.columnsHelp.clients}
            leading={<IconTile icon="account-multiple-outline" tone="teal" />}
          />
          <ListRow
            {...strings.columnsHelp.goals}
            leading={<IconTile icon="bullseye-arrow" tone="orange" />}
          />
        </RowList>
      </Panel>
      {isPasting && (
        <PasteSheet
          control={pasteForm.control}
          onSubmit={pasteAction.run}
          onDismiss={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}
