import type {ReactNode} from 'react';
import {Badge} from '@components/Badge';
import {Row} from '@components/Row';
import {formatShortDate} from '@helpers/dateFormats';
import {useToday} from '@hooks/useToday';
import {progressStrings as strings} from '@locales/progress';
import {CUE_LEVELS} from '@modules/goals';
import type {GoalResult} from '@modules/sessions';

/** Compares the latest cue level with the first one recorded. `results` are oldest first. */
export function CueChangeBadge({results}: {results: GoalResult[]}): ReactNode {
  const today = useToday();
  const first = results.find(result => result.cueLevel !== null);
  const latest = results.at(-1);
  if (
    !first?.cueLevel ||
    !latest?.cueLevel ||
    first.cueLevel === latest.cueLevel ||
    first.sessionId === latest.sessionId
  ) {
    return null;
  }
  const hasFewerCues =
    CUE_LEVELS.indexOf(latest.cueLevel) < CUE_LEVELS.indexOf(first.cueLevel);
  return (
    <Row>
      <Badge
        label={strings.cueChange(
          hasFewerCues,
          first.cueLevel,
          latest.cueLevel,
          formatShortDate(first.date, today),
        )}
        tone={hasFewerCues ? 'success' : 'warning'}
        icon="hand-heart-outline"
      />
    </Row>
  );
}
