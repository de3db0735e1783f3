import {useState, type ReactNode} from 'react';
import {useAppSelector} from '@hooks/useStore';
import {soapStrings as strings} from '@locales/soap';
import {BillingGuidePanel, getTreatmentMinutes} from '@modules/billing';
import {
  DocumentEditor,
  TreatmentTimeBanner,
  type GeneratedDocument,
} from '@modules/documents';
import {selectGoalsById} from '@modules/goals';
import type {SessionRecord} from '@modules/sessions';

interface GeneratedNoteProps {
  note: GeneratedDocument;
  /** Undefined for a note without a session, which is not stored. */
  record: SessionRecord | undefined;
}

/** The note's text, below the billing guide when the session had no minutes by area. */
export function GeneratedNote({note, record}: GeneratedNoteProps): ReactNode {
  const goalsById = useAppSelector(selectGoalsById);
  const [isGuideShown] = useState(
    record !== undefined &&
      Object.keys(getTreatmentMinutes(record, goalsById)).length === 0,
  );
  return (
    <>
      {record && isGuideShown && <BillingGuidePanel record={record} />}
      {record && (
        <TreatmentTimeBanner
          record={record}
          noteText={note.text}
          onChangeText={note.changeText}
        />
      )}
      <DocumentEditor
        document={note}
        label={strings.noteField}
        editFormLabel={strings.editSections}
        storageBadge={
          record
            ? {label: strings.savedToSession, tone: 'success', icon: 'check'}
            : {label: strings.notStored, tone: 'warning'}
        }
      />
    </>
  );
}
