import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {ChoiceChips} from '@components/fields/ChoiceChips';
import {IconButton} from '@components/IconButton';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {sumBy} from '@helpers/collections';
import {useTrackedAction} from '@hooks/useTrackedAction';
import {useAppDispatch} from '@hooks/useStore';
import {importStrings as strings} from '@locales/spreadsheets';
import {
  ColumnsSheet,
  DomainSheet,
  hasNameColumn,
  importClients,
  ImportOptionsPanel,
  ImportPlanList,
  ImportSummaryPanel,
  useImportReview,
  useSheetReading,
  type ImportedGoal,
  type ImportSource,
  type Sheet,
} from '@modules/spreadsheets';
import {spacing} from '@styles/tokens';

interface PreviewStepProps {
  source: ImportSource;
  sheet: Sheet;
  onSelectSheet: (sheetIndex: number) => void;
  onStartOver: () => void;
  onImported: () => void;
}

export function PreviewStep({
  source: {name, sheets},
  sheet,
  onSelectSheet,
  onStartOver,
  onImported,
}: PreviewStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const reading = useSheetReading(sheet);
  const review = useImportReview(reading.parsedRows);
  const {includedClients, unresolvedGoals} = review;
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const [editedGoal, setEditedGoal] = useState<ImportedGoal>();
  const hasNames = hasNameColumn(reading.layout.fields);
  const [firstUnresolvedGoal] = unresolvedGoals;

  const importAction = useTrackedAction(async () => {
    if (firstUnresolvedGoal) {
      setEditedGoal(firstUnresolvedGoal);
      return;
    }
    await dispatch(importClients(includedClients));
    showSnackbar({
      message: strings.imported(
        includedClients.length,
        sumBy(includedClients, planned => planned.goals.length),
      ),
    });
    onImported();
  });

  const header = (
    <>
      {hasNames ? (
        <ImportSummaryPanel review={review} />
      ) : (
        <EmptyState
          icon="table-question"
          tone="warning"
          title={strings.noNameColumnTitle}
          message={strings.noNameColumnMessage}
        />
      )}
      {firstUnresolvedGoal && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={strings.domainsMissingTitle(unresolvedGoals.length)}
          action={{
            label: strings.chooseDomains,
            onPress: () => setEditedGoal(firstUnresolvedGoal),
          }}
        />
      )}
      <ImportOptionsPanel
        reading={reading}
        review={review}
        onEditColumns={() => setIsEditingColumns(true)}>
        {sheets.length > 1 && (
          <ChoiceChips
            label={strings.sheet}
            options={sheets.map((_, index) => index)}
            getOptionLabel={index => sheets[index]?.name ?? ''}
            value={sheets.indexOf(sheet)}
            onChange={onSelectSheet}
            style={styles.sheetChoice}
          />
        )}
      </ImportOptionsPanel>
    </>
  );

  return (
    <Screen
      title={strings.previewTitle}
      subtitle={name}
      layout="fixed"
      actions={
        <IconButton
          icon="restart"
          label={strings.startOver}
          onPress={onStartOver}
        />
      }
      footer={
        hasNames ? (
          <Button
            label={
              includedClients.length === 0
                ? strings.nothingToImport
                : strings.importClients(includedClients.length)
            }
            isDisabled={includedClients.length === 0 || importAction.isPending}
            onPress={importAction.run}
          />
        ) : (
          <Button
            label={strings.matchColumns}
            onPress={() => setIsEditingColumns(true)}
          />
        )
      }>
      <ImportPlanList
        review={review}
        header={header}
        onEditDomain={setEditedGoal}
      />
      {isEditingColumns && (
        <ColumnsSheet
          sheet={sheet}
          layout={reading.layout}
          onChange={reading.setLayout}
          onDismiss={() => setIsEditingColumns(false)}
        />
      )}
      {editedGoal && (
        <DomainSheet
          goal={editedGoal}
          unresolvedGoals={unresolvedGoals}
          onChoose={(goals, domain) => {
            review.chooseDomain(goals, domain);
            const chosenKeys = new Set(goals.map(goal => goal.key));
            setEditedGoal(
              editedGoal.domain === null
                ? unresolvedGoals.find(goal => !chosenKeys.has(goal.key))
                : undefined,
            );
          }}
          onDismiss={() => setEditedGoal(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheetChoice: {paddingVertical: spacing.md},
});
