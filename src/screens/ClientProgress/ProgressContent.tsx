import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {useTrendSeries} from '@components/charts/useTrendSeries';
import {Row} from '@components/Row';
import {QueryView} from '@components/states/QueryView';
import {useToday} from '@hooks/useToday';
import {progressStrings as strings} from '@locales/progress';
import type {Client} from '@modules/clients';
import {useStartSession} from '@modules/dataSheet';
import {FluencyProgressPanel} from '@modules/fluency';
import {MluProgressPanel} from '@modules/mlu';
import {
  getDefaultRange,
  getRangeStart,
  GoalProgressList,
  RangeChips,
} from '@modules/progress';
import {useGoalResults} from '@modules/sessions';
import {layoutStyles} from '@styles/layoutStyles';

export function ProgressContent({client}: {client: Client}): ReactNode {
  const navigation = useNavigation();
  const startSession = useStartSession();
  const clientId = client.id;
  // The chart library loads while the results are read.
  useTrendSeries();
  const query = useGoalResults(clientId);
  const [range, setRange] = useState(getDefaultRange(client));
  const sinceDate = getRangeStart(range, useToday());
  return (
    <>
      <Row>
        <RangeChips
          value={range}
          onChange={setRange}
          style={layoutStyles.fill}
        />
        <Button
          label={strings.openReport}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('ProgressReport', {clientId})}
        />
      </Row>
      <QueryView query={query}>
        {resultsByGoalId => (
          <GoalProgressList
            client={client}
            resultsByGoalId={resultsByGoalId}
            sinceDate={sinceDate}
            onShowAll={() => setRange('all')}
            onAddGoal={() => navigation.navigate('GoalEdit', {clientId})}
            onStartSession={() => startSession({clientIds: [clientId]})}>
            <FluencyProgressPanel clientId={clientId} sinceDate={sinceDate} />
            <MluProgressPanel clientId={clientId} sinceDate={sinceDate} />
          </GoalProgressList>
        )}
      </QueryView>
    </>
  );
}
