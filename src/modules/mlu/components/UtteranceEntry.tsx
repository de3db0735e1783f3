import {useRef, type ReactNode} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {AppText} from '@components/AppText';
import {TextField} from '@components/fields/TextField';
import {IconButton} from '@components/IconButton';
import {Row} from '@components/Row';
import {mluStrings} from '@locales/mlu';
import {useStoreValue} from '@modules/samples';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {addUtterances, type MluDraftStore} from '../helpers/mluDraft';
import {MAX_ENTRY_LENGTH, parseEntry} from '../helpers/utterances';
import type {AnalyzeUtterance} from '../types';
import {WordBreakdown} from './WordBreakdown';

const strings = mluStrings.entry;
/** A refused paste stays in the field to be corrected. */
const REFUSED_LINE_COUNT = 4;

interface UtteranceEntryProps {
  draftStore: MluDraftStore;
  analyzeUtterance: AnalyzeUtterance;
}

/** Return adds the utterance and keeps the keyboard; a paste adds one for each line. */
export function UtteranceEntry({
  draftStore,
  analyzeUtterance,
}: UtteranceEntryProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const text = useStoreValue(draftStore, draft => draft.entryText);
  const utteranceCount = useStoreValue(
    draftStore,
    draft => draft.utterances.length,
  );
  const {lines, errorMessage} = parseEntry(text, utteranceCount);
  const analysis = lines?.[0] ? analyzeUtterance(lines[0]) : undefined;

  function changeText(entryText: string): void {
    const isAdded =
      /[\r\n]/.test(entryText) &&
      addUtterances(draftStore, entryText, analyzeUtterance);
    if (!isAdded) {
      draftStore.update({entryText});
    }
  }

  function addEntry(): void {
    addUtterances(
      draftStore,
      draftStore.getState().entryText,
      analyzeUtterance,
    );
    inputRef.current?.focus();
  }

  return (
    <>
      {analysis && (
        <Row gap="md" style={styles.preview}>
          <WordBreakdown
            words={analysis.words}
            variant="bodySmall"
            numberOfLines={2}
            style={layoutStyles.fill}
          />
          <AppText variant="label" isTabular>
            {mluStrings.morphemeTotal(analysis.morphemeCount)}
          </AppText>
        </Row>
      )}
      <Row style={styles.entry}>
        <TextField
          ref={inputRef}
          label={strings.label}
          isLabelHidden
          placeholder={strings.placeholder(utteranceCount + 1)}
          // A single-line field would turn the line breaks of a paste into spaces.
          multiline
          numberOfLines={errorMessage ? REFUSED_LINE_COUNT : 1}
          submitBehavior="submit"
          returnKeyType="next"
          autoCapitalize="none"
          maxLength={MAX_ENTRY_LENGTH}
          value={text}
          errorMessage={errorMessage}
          trailing={
            errorMessage ? (
              <IconButton
                icon="close"
                label={strings.clear}
                onPress={() => changeText('')}
              />
            ) : undefined
          }
          onChangeText={changeText}
          onSubmitEditing={addEntry}
          style={layoutStyles.fill}
          inputStyle={styles.input}
        />
        <IconButton
          icon="plus"
          label={strings.add}
          variant="filled"
          isLarge
          onPress={addEntry}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {paddingHorizontal: spacing.xs},
  entry: {alignItems: 'flex-start'},
  input: {minHeight: 0, maxHeight: 120, paddingVertical: 15},
});
