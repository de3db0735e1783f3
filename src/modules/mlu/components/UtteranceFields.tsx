import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {TextField} from '@components/fields/TextField';
import {RowList} from '@components/RowList';
import {splitIntoWords} from '@helpers/spokenWords';
import {mluStrings} from '@locales/mlu';
import {CountStepper} from '@modules/samples';
import {
  createUtterance,
  isOverridden,
  listWordCounts,
  MAX_UTTERANCE_LENGTH,
  overrideWordCount,
} from '../helpers/utterances';
import type {AnalyzedWord, AnalyzeUtterance, Utterance} from '../types';

const strings = mluStrings.editor;

export interface UtteranceFieldsProps {
  initialUtterance: Utterance;
  analyzeUtterance: AnalyzeUtterance;
  /** Not called while the text has no word. */
  onChange: (utterance: Utterance) => void;
}

function describeWord({
  morphemes,
  skipReason,
}: AnalyzedWord): string | undefined {
  if (skipReason) {
    return strings.skipReasons[skipReason];
  }
  return morphemes.length > 1 ? morphemes.join(' + ') : undefined;
}

/** Editing the text suggests the counts afresh. */
export function UtteranceFields({
  initialUtterance,
  analyzeUtterance,
  onChange,
}: UtteranceFieldsProps): ReactNode {
  const [utterance, setUtterance] = useState(initialUtterance);
  const analysis = analyzeUtterance(utterance.text);
  const wordCounts = listWordCounts(utterance, analysis);

  function changeUtterance(changedUtterance: Utterance): void {
    setUtterance(changedUtterance);
    if (splitIntoWords(changedUtterance.text).length > 0) {
      onChange(changedUtterance);
    }
  }

  function changeText(text: string): void {
    changeUtterance(createUtterance(text, analyzeUtterance));
  }

  return (
    <>
      <TextField
        label={strings.text}
        autoCapitalize="none"
        returnKeyType="done"
        maxLength={MAX_UTTERANCE_LENGTH}
        value={utterance.text}
        errorMessage={wordCounts.length === 0 ? strings.noWords : undefined}
        onChangeText={changeText}
      />
      <RowList>
        <CountStepper
          label={strings.total}
          description={strings.totalHint}
          count={utterance.morphemes}
          onChange={morphemes => changeUtterance({...utterance, morphemes})}
        />
        {analysis.words.map((word, index) => (
          <CountStepper
            key={index}
            label={word.text}
            description={describeWord(word)}
            count={wordCounts[index] ?? 0}
            onChange={count =>
              changeUtterance(
                overrideWordCount(utterance, analysis, index, count),
              )
            }
          />
        ))}
      </RowList>
      <Button
        label={strings.useSuggestion}
        variant="text"
        isCompact
        isDisabled={!isOverridden(utterance, analysis)}
        onPress={() => changeText(utterance.text)}
      />
    </>
  );
}
