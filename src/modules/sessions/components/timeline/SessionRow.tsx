import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {ListRow} from '@components/ListRow';
import {Row} from '@components/Row';
import {
  formatFullDate,
  formatMinutes,
  formatTimeOfDay,
} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionStrings as strings} from '@locales/sessions';
import {spacing} from '@styles/tokens';
import {
  countTrials,
  describeResult,
  formatAccuracy,
} from '../../helpers/accuracy';
import {isAttended} from '../../helpers/attendance';
import type {SessionRecord} from '../../types';
import {DayTile} from './DayTile';

const MAX_VISIBLE_TARGET_COUNT = 3;
const MIN_LABEL_WIDTH = 84;

interface SessionRowProps {
  record: SessionRecord;
  isMadeUp: boolean;
  onPress: () => void;
}

export function SessionRow({
  record: {session, targets},
  isMadeUp,
  onPress,
}: SessionRowProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const hasAttended = isAttended(session);
  const timeText = formatTimeOfDay(session.date);
  const title = hasAttended
    ? joinDetails([
        timeText,
        formatMinutes(session.durationSec),
        session.groupSessionId && strings.group,
      ])
    : clinicalTerms.attendanceStatuses[session.attendanceStatus];
  const linkLabel = isMadeUp
    ? strings.timeline.madeUp
    : session.makeUpForSessionId && strings.makeUp;
  const triedTargets = targets.filter(target => countTrials(target) > 0);
  const hiddenTargetCount = triedTargets.length - MAX_VISIBLE_TARGET_COUNT;

  return (
    <ListRow
      title={title}
      subtitle={hasAttended ? undefined : timeText}
      leading={
        <DayTile
          date={session.date}
          tone={hasAttended ? 'primary' : 'warning'}
        />
      }
      accessibilityLabel={joinDetails([
        formatFullDate(session.date),
        title,
        linkLabel,
        ...triedTargets.map(
          target => `${target.label} ${describeResult(target)}`,
        ),
      ])}
      onPress={onPress}>
      {triedTargets.slice(0, MAX_VISIBLE_TARGET_COUNT).map((target, index) => (
        <Row key={index} isWrapping style={styles.result}>
          <AppText
            variant="bodySmall"
            numberOfLines={2}
            style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
            {target.label}
          </AppText>
          <Row>
            {target.cueLevel && (
              <AppText variant="caption" color="onSurfaceVariant">
                {strings.shortCueLevels[target.cueLevel]}
              </AppText>
            )}
            <AppText variant="label" isTabular style={styles.accuracy}>
              {formatAccuracy(target)}
            </AppText>
          </Row>
        </Row>
      ))}
      {hiddenTargetCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {strings.timeline.moreTargets(hiddenTargetCount)}
        </AppText>
      )}
      {session.notes !== '' && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.footnote}>
          {session.notes}
        </AppText>
      )}
      {linkLabel && (
        <Row style={styles.footnote}>
          <Badge
            label={linkLabel}
            tone="teal"
            icon="calendar-refresh-outline"
          />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  result: {justifyContent: 'flex-end', rowGap: 0, marginTop: spacing.xxs},
  label: {flexGrow: 1, flexShrink: 1},
  accuracy: {minWidth: 42, textAlign: 'right'},
  footnote: {marginTop: spacing.xs},
});
