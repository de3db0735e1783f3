import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {formatMinutes, formatShortDate} from '@helpers/dateFormats';
import {useToday} from '@hooks/useToday';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionStrings} from '@locales/sessions';
import {isAttended} from '../../helpers/attendance';
import {useAttendance} from '../../hooks/useAttendance';
import type {Attendance, Session} from '../../types';

const strings = sessionStrings.summary;

interface MakeUpPanelProps {
  /** A missed session, or a make-up. */
  session: Session;
  onOpenSession: (sessionId: string) => void;
  onStartMakeUp: () => void;
  onLogMakeUp: () => void;
}

/** Leads to the other end of a make-up link, or offers a make-up when there is none. */
export function MakeUpPanel({
  session,
  onOpenSession,
  onStartMakeUp,
  onLogMakeUp,
}: MakeUpPanelProps): ReactNode {
  const today = useToday();
  const query = useAttendance(session.clientId);

  function renderLink(linkedSession: Attendance): ReactNode {
    const {id, date, durationSec, attendanceStatus} = linkedSession;
    const dateText = formatShortDate(date, today);
    const [title, subtitle] = isAttended(linkedSession)
      ? [strings.madeUpOn(dateText), formatMinutes(durationSec)]
      : [
          strings.makeUpFor(dateText),
          clinicalTerms.attendanceStatuses[attendanceStatus],
        ];
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={title}
        leading={<IconTile icon="calendar-refresh-outline" tone="teal" />}
        hasChevron
        onPress={() => onOpenSession(id)}
      />
    );
  }

  function renderLinks(sessions: Attendance[]): ReactNode {
    const linkedSessions = sessions.filter(
      other =>
        other.id === session.makeUpForSessionId ||
        other.makeUpForSessionId === session.id,
    );
    if (linkedSessions.length > 0) {
      return (
        <Panel isList>
          <RowList>{linkedSessions.map(renderLink)}</RowList>
        </Panel>
      );
    }
    return (
      !isAttended(session) && (
        <EmptyState
          icon="calendar-refresh-outline"
          tone="warning"
          title={strings.notMadeUpTitle}
          message={strings.notMadeUpMessage}>
          <Button
            label={strings.startMakeUp}
            icon="play"
            onPress={onStartMakeUp}
          />
          <Button
            label={strings.logMakeUp}
            variant="text"
            onPress={onLogMakeUp}
          />
        </EmptyState>
      )
    );
  }

  return <QueryView query={query}>{renderLinks}</QueryView>;
}
