import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionStrings as strings} from '@locales/sessions';
import {
  countTrials,
  formatAccuracy,
  formatTrialRatio,
} from '../../helpers/accuracy';
import type {TrialTarget} from '../../types';

interface TargetResultsPanelProps {
  targets: TrialTarget[];
  onAddCounts: () => void;
}

function describeTrials(target: TrialTarget): string {
  return countTrials(target) === 0
    ? strings.noTrials
    : joinDetails([
        formatTrialRatio(target),
        target.cueLevel && clinicalTerms.cueLevels[target.cueLevel],
      ]);
}

export function TargetResultsPanel({
  targets,
  onAddCounts,
}: TargetResultsPanelProps): ReactNode {
  return (
    <Panel isList>
      <RowList>
        {targets.map(target => (
          <ListRow
            key={target.id}
            title={target.label}
            subtitle={describeTrials(target)}
            trailing={
              <AppText variant="title" isTabular>
                {formatAccuracy(target)}
              </AppText>
            }
          />
        ))}
        {targets.length === 0 && (
          <ListRow
            title={strings.noTrials}
            subtitle={strings.summary.noTargetsMessage}
            action={
              <Button
                label={strings.summary.addCounts}
                variant="tonal"
                isCompact
                onPress={onAddCounts}
              />
            }
          />
        )}
      </RowList>
    </Panel>
  );
}
