import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/Button';
import {DetailList, type Detail} from '@components/DetailList';
import {Panel} from '@components/Panel';
import {SectionHeading} from '@components/SectionHeading';
import {formatFullDate} from '@helpers/dateFormats';
import {formatPct} from '@helpers/text';
import {useToday} from '@hooks/useToday';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalStrings} from '@locales/goals';
import {describeGoalProgress, GoalOverview} from '@modules/caseload';
import {useGoalStatusChange, type Goal} from '@modules/goals';
import {isReadyToMarkMet, type GoalResult} from '@modules/sessions';
import {spacing} from '@styles/tokens';

const {fields, detail: strings} = goalStrings;

interface GoalDetailHeaderProps {
  goal: Goal;
  results: GoalResult[];
}

function listGoalDetails(goal: Goal): Detail[] {
  return [
    {
      label: strings.criterion,
      value: strings.formatCriterion(
        formatPct(goal.targetPct),
        goal.targetCueLevel && clinicalTerms.cuePhrases[goal.targetCueLevel],
        goal.requiredSessionCount,
      ),
    },
    {label: fields.baselineDescription, value: goal.baselineDescription},
    {
      label: fields.targetDate,
      value: goal.targetDate && formatFullDate(goal.targetDate),
    },
    {label: strings.added, value: formatFullDate(goal.createdAt)},
  ];
}

export function GoalDetailHeader({
  goal,
  results,
}: GoalDetailHeaderProps): ReactNode {
  const changeStatus = useGoalStatusChange();
  const progress = describeGoalProgress(goal, results, useToday());
  return (
    <View style={styles.header}>
      <Panel>
        <GoalOverview goal={goal} progress={progress} />
        {isReadyToMarkMet(goal, results) && (
          <Button
            label={goalStrings.statusActions.markMet}
            icon="check"
            onPress={() => changeStatus(goal, 'met')}
          />
        )}
      </Panel>
      <Panel isList>
        <DetailList details={listGoalDetails(goal)} />
      </Panel>
      <SectionHeading
        title={strings.history}
        subtitle={
          results.length > 0 ? strings.resultCount(results.length) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
