import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {BillingGuidePanel} from '@modules/billing';
import {useStartSession} from '@modules/dataSheet';
import {saveSoapText, TreatmentTimeBanner} from '@modules/documents';
import {
  AssignClientBanner,
  isAttended,
  MakeUpPanel,
  MasteryBanners,
  SessionIdentityPanel,
  SessionNotePanel,
  SoapTextPanel,
  TargetResultsPanel,
  type SessionRecord,
} from '@modules/sessions';

interface SummaryContentProps {
  record: SessionRecord;
  noteErrorMessage: string | undefined;
  onChangeNote: (text: string) => void;
  onOpenSession: (sessionId: string) => void;
}

export function SummaryContent({
  record,
  noteErrorMessage,
  onChangeNote,
  onOpenSession,
}: SummaryContentProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const startSession = useStartSession();
  const {session, targets} = record;
  const {id: sessionId, clientId} = session;
  const saveSoapAction = useAsyncAction((text: string) =>
    dispatch(saveSoapText(sessionId, text)),
  );
  return (
    <>
      <SessionIdentityPanel
        record={record}
        hasUnsavedNote={noteErrorMessage !== undefined}
      />
      {clientId === null ? (
        <AssignClientBanner record={record} />
      ) : (
        <MasteryBanners clientId={clientId} sessionId={sessionId} />
      )}
      {isAttended(session) && (
        <TargetResultsPanel
          targets={targets}
          onAddCounts={() => navigation.navigate('SessionEdit', {sessionId})}
        />
      )}
      {clientId && (!isAttended(session) || session.makeUpForSessionId) && (
        <MakeUpPanel
          session={session}
          onOpenSession={onOpenSession}
          onStartMakeUp={() =>
            startSession({clientIds: [clientId], makeUpForSessionId: sessionId})
          }
          onLogMakeUp={() =>
            navigation.navigate('SessionEdit', {
              clientId,
              makeUpForSessionId: sessionId,
            })
          }
        />
      )}
      <SessionNotePanel
        session={session}
        errorMessage={noteErrorMessage}
        onChange={onChangeNote}
      />
      <BillingGuidePanel record={record} />
      <TreatmentTimeBanner
        record={record}
        noteText={session.soapText}
        onChangeText={saveSoapAction.run}
      />
      {session.soapText ? <SoapTextPanel soapText={session.soapText} /> : null}
    </>
  );
}
