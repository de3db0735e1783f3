import {useState, type ReactNode} from 'react';
import {useStore} from 'react-redux';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {ActionSheet, type SheetAction} from '@components/overlays/ActionSheet';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {getGoalLabel, isGoalActive, selectClientGoals} from '@modules/goals';
import type {RootState} from '@store/types';
import {CountsSheet} from '../components/CountsSheet';
import {TargetLabelSheet} from '../components/TargetLabelSheet';
import {selectTargetClientId, selectTargetResponses} from '../selectors';
import {linkTarget, removeTarget, renameTarget} from '../thunks/targets';
import type {SheetTarget} from '../types';

interface TargetActions {
  actions: SheetAction[];
  /** The sheet that an action opened, for the caller to render. */
  openedSheet: ReactNode;
}

export function useTargetActions(
  target: SheetTarget | undefined,
): TargetActions {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const requestConfirmation = useConfirmation();
  const [sheetName, setSheetName] = useState<
    'counts' | 'rename' | 'link' | null
  >(null);
  const activeGoals = useAppSelector(state =>
    selectClientGoals(state, selectTargetClientId(state, target)),
  ).filter(isGoalActive);
  if (target === undefined) {
    return {actions: [], openedSheet: null};
  }

  const closeSheet = (): void => setSheetName(null);
  const confirmRemoval = async (): Promise<void> => {
    const trialCount = selectTargetResponses(
      store.getState(),
      target.id,
    ).length;
    if (
      trialCount === 0 ||
      (await requestConfirmation({
        ...strings.removeTargetPrompt(target.label, trialCount),
        isDestructive: true,
      }))
    ) {
      dispatch(removeTarget(target.id));
    }
  };

  const linkActions: SheetAction[] =
    target.goalId === null && activeGoals.length > 0
      ? [
          {
            label: strings.linkGoal,
            icon: 'link-variant',
            onPress: () => setSheetName('link'),
          },
        ]
      : [];

  return {
    actions: [
      ...linkActions,
      {
        label: strings.typeCounts,
        icon: 'numeric',
        onPress: () => setSheetName('counts'),
      },
      {
        label: strings.renameTarget,
        icon: 'pencil-outline',
        onPress: () => setSheetName('rename'),
      },
      {
        label: strings.removeTarget,
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: confirmRemoval,
      },
    ],
    openedSheet: (
      <>
        {sheetName === 'counts' && (
          <CountsSheet target={target} onDismiss={closeSheet} />
        )}
        {sheetName === 'rename' && (
          <TargetLabelSheet
            title={strings.renameTarget}
            initialLabel={target.label}
            onSubmit={label => dispatch(renameTarget(target.id, label))}
            onDismiss={closeSheet}
          />
        )}
        {sheetName === 'link' && (
          <ActionSheet
            title={strings.linkGoal}
            subtitle={target.label}
            actions={activeGoals.map(goal => ({
              label: getGoalLabel(goal),
              onPress: () => dispatch(linkTarget(target.id, goal)),
            }))}
            onDismiss={closeSheet}
          />
        )}
      </>
    ),
  };
}
