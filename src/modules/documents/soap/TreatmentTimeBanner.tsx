import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {formatSignature} from '@helpers/formatSignature';
import {useAppSelector} from '@hooks/useStore';
import {soapStrings as strings} from '@locales/soap';
import {selectGoalsById} from '@modules/goals';
import type {SessionRecord} from '@modules/sessions';
import {selectSettings} from '@modules/settings';
import {formatTreatmentTime} from './formatObjective';
import {setTreatmentTime} from './savedNote';

interface TreatmentTimeBannerProps {
  record: SessionRecord;
  noteText: string | null;
  onChangeText: (noteText: string) => void;
}

/** Offers to write billing minutes into a note that was generated before they were entered. */
export function TreatmentTimeBanner({
  record,
  noteText,
  onChangeText,
}: TreatmentTimeBannerProps): ReactNode {
  const signature = formatSignature(useAppSelector(selectSettings));
  const sentence = formatTreatmentTime(record, useAppSelector(selectGoalsById));
  // Prefilled minutes that the note lacks were removed from it on purpose.
  const hasEnteredMinutes =
    Object.keys(record.session.minutesByDisorderArea).length > 0;
  if (noteText === null || !hasEnteredMinutes) {
    return null;
  }
  const updatedText = setTreatmentTime(noteText, sentence, signature);
  return (
    updatedText !== noteText && (
      <Banner
        tone="warning"
        icon="clock-edit-outline"
        title={strings.minutesMissing}
        message={sentence}
        action={{
          label: strings.updateNote,
          onPress: () => onChangeText(updatedText),
        }}
      />
    )
  );
}
