import {useState, type ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {sessionStrings} from '@locales/sessions';
import {
  GroupMemberChips,
  SessionGoneState,
  useGroupRecords,
  useNoteDrafts,
} from '@modules/sessions';
import type {StackScreenProps} from '@navigation/types';
import {SummaryActions} from './SummaryActions';
import {SummaryContent} from './SummaryContent';

const strings = sessionStrings.summary;

export function SessionSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'SessionSummary'>): ReactNode {
  const query = useGroupRecords(route.params.sessionId);
  const [selectedSessionId, setSelectedSessionId] = useState(
    route.params.sessionId,
  );
  const {drafts, changeNote} = useNoteDrafts();

  const records = query.data ?? [];
  const storedRecord =
    records.find(({session}) => session.id === selectedSessionId) ??
    records.find(({session}) => session.id === route.params.sessionId);
  const draft = drafts.find(
    ({sessionId}) => sessionId === storedRecord?.session.id,
  );
  const record =
    storedRecord && draft
      ? {...storedRecord, session: {...storedRecord.session, notes: draft.text}}
      : storedRecord;

  return (
    <Screen
      title={strings.title}
      layout="form"
      actions={
        record && (
          <IconButton
            icon="pencil-outline"
            label={strings.edit}
            onPress={() =>
              navigation.navigate('SessionEdit', {sessionId: record.session.id})
            }
          />
        )
      }
      footer={record && <SummaryActions record={record} />}>
      {record && records.length > 1 && (
        <GroupMemberChips
          records={records}
          selectedSessionId={record.session.id}
          onSelect={setSelectedSessionId}
        />
      )}
      <QueryView query={query}>
        {() =>
          record ? (
            <SummaryContent
              key={record.session.id}
              record={record}
              noteErrorMessage={draft?.errorMessage}
              onChangeNote={text => changeNote(record.session.id, text)}
              onOpenSession={sessionId =>
                navigation.push('SessionSummary', {sessionId})
              }
            />
          ) : (
            <SessionGoneState />
          )
        }
      </QueryView>
    </Screen>
  );
}
