import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {findBestSheetIndex, type ImportSource} from '@modules/spreadsheets';
import type {StackScreenProps} from '@navigation/types';
import {PreviewStep} from './PreviewStep';
import {SourceStep} from './SourceStep';

export function SpreadsheetImportScreen({
  navigation,
}: StackScreenProps<'SpreadsheetImport'>): ReactNode {
  const [source, setSource] = useState<ImportSource>();
  const [sheetIndex, setSheetIndex] = useState(0);
  // Held here so that pasted text survives Start over.
  const pasteForm = useForm({defaultValues: {pastedText: ''}});
  const allowRemoval = useDiscardPrompt(
    pasteForm.formState.isDirty || source !== undefined,
  );
  const sheet = source?.sheets[sheetIndex];

  if (!source || !sheet) {
    return (
      <SourceStep
        pasteForm={pasteForm}
        onRead={readSource => {
          setSource(readSource);
          setSheetIndex(findBestSheetIndex(readSource.sheets));
        }}
      />
    );
  }
  return (
    <PreviewStep
      key={sheetIndex}
      source={source}
      sheet={sheet}
      onSelectSheet={setSheetIndex}
      onStartOver={() => setSource(undefined)}
      onImported={() => {
        allowRemoval();
        navigation.popTo('Tabs', {screen: 'Caseload'});
      }}
    />
  );
}
