import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {
  formatMinutes,
  formatShortDate,
  formatTimeOfDay,
} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {useToday} from '@hooks/useToday';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {sessionStrings as strings} from '@locales/sessions';
import {ClientAvatar, formatClientName, useClient} from '@modules/clients';
import {spacing} from '@styles/tokens';
import {countTrials, poolTrialCounts} from '../../helpers/accuracy';
import {isAttended} from '../../helpers/attendance';
import type {SessionRecord} from '../../types';

interface SessionIdentityPanelProps {
  record: SessionRecord;
  hasUnsavedNote: boolean;
}

export function SessionIdentityPanel({
  record: {session, targets},
  hasUnsavedNote,
}: SessionIdentityPanelProps): ReactNode {
  const client = useClient(session.clientId);
  const isNarrow = useIsNarrow();
  const dateText = formatShortDate(session.date, useToday());
  const details = isAttended(session)
    ? [
        formatMinutes(session.durationSec),
        strings.trialCount(countTrials(poolTrialCounts(targets))),
      ]
    : [formatTimeOfDay(session.date)];
  return (
    <Panel>
      <Row gap="lg">
        {!isNarrow && <ClientAvatar client={client} size={72} />}
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {client ? formatClientName(client) : strings.unassigned}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {joinDetails([dateText, ...details])}
          </AppText>
          <Row gap="xs" isWrapping style={styles.badges}>
            {hasUnsavedNote ? (
              <Badge
                label={strings.summary.notSaved}
                tone="error"
                icon="alert-circle-outline"
              />
            ) : (
              <Badge label={commonStrings.saved} tone="success" icon="check" />
            )}
            {!isAttended(session) && (
              <Badge
                label={
                  clinicalTerms.attendanceStatuses[session.attendanceStatus]
                }
                tone="warning"
              />
            )}
            {session.groupSessionId && <Badge label={strings.group} />}
          </Row>
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: spacing.xxs},
  badges: {marginTop: spacing.xxs},
});
