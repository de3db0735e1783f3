import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {ListRow} from '@components/ListRow';
import {Row} from '@components/Row';
import {formatFullDate} from '@helpers/dateFormats';
import {formatPct, joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalStrings} from '@locales/goals';
import type {Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  countSessionsAtTarget,
  formatTrialRatio,
  type GoalResult,
} from '@modules/sessions';

interface GoalResultRowProps {
  goal: Goal;
  result: GoalResult;
}

export function GoalResultRow({goal, result}: GoalResultRowProps): ReactNode {
  const navigation = useNavigation();
  const date = formatFullDate(result.date);
  const accuracy = formatPct(calculateAccuracyPct(result));
  const isAtTarget = countSessionsAtTarget(goal, [result]) > 0;
  const details = joinDetails([
    formatTrialRatio(result),
    result.cueLevel && clinicalTerms.cueLevels[result.cueLevel],
  ]);
  return (
    <ListRow
      title={date}
      subtitle={details}
      accessibilityLabel={joinDetails([
        date,
        accuracy,
        details,
        isAtTarget && goalStrings.detail.atTarget,
      ])}
      trailing={
        <Row gap="xs">
          {isAtTarget && <Icon name="check-circle" size={18} color="success" />}
          <AppText
            variant="heading"
            color={isAtTarget ? 'success' : 'onSurface'}
            isTabular>
            {accuracy}
          </AppText>
        </Row>
      }
      hasChevron
      onPress={() =>
        navigation.navigate('SessionSummary', {sessionId: result.sessionId})
      }
    />
  );
}
