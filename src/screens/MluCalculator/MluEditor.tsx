import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {toCalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {useToday} from '@hooks/useToday';
import {mluStrings} from '@locales/mlu';
import {
  MLU_DRAFT_KIND,
  MluMenu,
  MluSummary,
  SaveMluButton,
  UtteranceEntry,
  UtteranceList,
  type AnalyzeUtterance,
  type MluDraft,
} from '@modules/mlu';
import {
  DraftBanner,
  useDraftStore,
  useStoreValue,
  type OpenDraft,
} from '@modules/samples';

interface MluEditorProps extends OpenDraft<MluDraft> {
  analyzeUtterance: AnalyzeUtterance;
  onResume: (clientId: string) => void;
  onClose: () => void;
}

export function MluEditor({
  draft,
  otherDraft,
  analyzeUtterance,
  onResume,
  onClose,
}: MluEditorProps): ReactNode {
  const draftStore = useDraftStore(MLU_DRAFT_KIND, draft);
  const today = useToday();
  const date = useStoreValue(draftStore, state => state.date);
  const hasUnsavedEdits = useStoreValue(
    draftStore,
    state => state.isEdit && state.changeCount > 0,
  );
  const isNarrow = useIsNarrow();
  const fullTitle = draft.isEdit ? mluStrings.menu.title : mluStrings.title;
  const editorProps = {draftStore, analyzeUtterance};
  return (
    <Screen
      layout="fixed"
      title={isNarrow ? mluStrings.mlu : fullTitle}
      subtitle={joinDetails([
        (draft.isEdit || toCalendarDate(date) !== today) &&
          formatFullDate(date),
        hasUnsavedEdits && mluStrings.notSaved,
      ])}
      actions={
        <>
          <MluMenu draftStore={draftStore} onClosed={onClose} />
          <SaveMluButton {...editorProps} onSaved={onClose} />
        </>
      }
      footer={<UtteranceEntry {...editorProps} />}>
      <UtteranceList
        {...editorProps}
        header={
          <>
            {otherDraft && (
              <DraftBanner
                draft={otherDraft}
                isClientNamed
                onResume={onResume}
              />
            )}
            <MluSummary draftStore={draftStore} />
          </>
        }
      />
    </Screen>
  );
}
