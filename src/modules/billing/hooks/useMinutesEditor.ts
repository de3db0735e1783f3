import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDatabase} from '@database/DatabaseContext';
import {toWholeMinutes} from '@helpers/dateFormats';
import {useAppSelector} from '@hooks/useStore';
import {selectGoalsById, type Goal} from '@modules/goals';
import {
  sessionTable,
  type DisorderArea,
  type SessionRecord,
} from '@modules/sessions';
import {
  parseMinutesInput,
  type MinutesInput,
  type ParsedMinutesInput,
} from '../helpers/parseMinutesInput';
import {
  getTreatmentMinutes,
  listTimedAreas,
  listTreatedAreas,
  sumMinutes,
} from '../helpers/treatmentMinutes';
import type {MinutesByArea} from '../types';

export interface MinutesEditor extends ParsedMinutesInput {
  input: MinutesInput;
  sessionMinutes: number;
  hasSaveFailed: boolean;
  beginTyping(): void;
  setAreaText(area: DisorderArea, text: string): void;
  toggleArea(area: DisorderArea): void;
  retrySave(): void;
}

function createInitialInput(
  record: SessionRecord,
  goalsById: Record<string, Goal>,
): MinutesInput {
  const enteredMinutes = record.session.minutesByDisorderArea;
  const minutesByArea =
    sumMinutes(enteredMinutes) > 0
      ? enteredMinutes
      : getTreatmentMinutes(record, goalsById);
  const timedAreas = listTimedAreas(minutesByArea);
  const areas =
    timedAreas.length > 0 ? timedAreas : listTreatedAreas(record, goalsById);
  return Object.fromEntries(
    areas
      .filter(area => area !== undefined)
      .map(area => [area, String(minutesByArea[area] || '')]),
  );
}

/** Saves each valid edit of the session's minutes by area as it is made. */
export function useMinutesEditor(record: SessionRecord): MinutesEditor {
  const {session} = record;
  const navigation = useNavigation();
  const database = useDatabase();
  const goalsById = useAppSelector(selectGoalsById);
  const [editedInput, setEditedInput] = useState<MinutesInput>();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // Typing an invalid "45" passes through a valid "4", which must not stay saved.
  const minutesBeforeTyping = useRef(session.minutesByDisorderArea);

  // Another screen may change the stored minutes, so only an unsaved edit outlives the focus.
  const dropSavedInput = useEffectEvent(() => {
    if (!hasSaveFailed) {
      setEditedInput(undefined);
    }
  });
  useEffect(
    () => navigation.addListener('blur', () => dropSavedInput()),
    [navigation],
  );

  const input = editedInput ?? createInitialInput(record, goalsById);
  const sessionMinutes = toWholeMinutes(session.durationSec);
  const parsedInput = parseMinutesInput(input, sessionMinutes);

  function saveMinutes(minutesByDisorderArea: MinutesByArea): void {
    database
      .runTransaction(transaction =>
        sessionTable.update(transaction, session.id, {minutesByDisorderArea}),
      )
      .then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
  }

  function applyInput(nextInput: MinutesInput): MinutesByArea {
    const minutesByArea =
      parseMinutesInput(nextInput, sessionMinutes).minutesByArea ??
      minutesBeforeTyping.current;
    setEditedInput(nextInput);
    saveMinutes(minutesByArea);
    return minutesByArea;
  }

  function toggleArea(area: DisorderArea): void {
    minutesBeforeTyping.current = session.minutesByDisorderArea;
    const {[area]: text, ...otherInput} = input;
    const isOnlyArea = Object.keys(otherInput).length === 0;
    minutesBeforeTyping.current = applyInput(
      text === undefined
        ? {...input, [area]: isOnlyArea ? String(sessionMinutes) : ''}
        : otherInput,
    );
  }

  return {
    ...parsedInput,
    input,
    sessionMinutes,
    hasSaveFailed,
    beginTyping() {
      minutesBeforeTyping.current = session.minutesByDisorderArea;
    },
    setAreaText: (area, text) => applyInput({...input, [area]: text}),
    toggleArea,
    retrySave: () => applyInput(input),
  };
}
