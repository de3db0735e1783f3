import {useRef, useState} from 'react';
import {useDatabase} from '@database/DatabaseContext';
import {toCalendarDate} from '@helpers/calendarDate';
import {useAppDispatch} from '@hooks/useStore';
import {homeProgramStrings} from '@locales/homeProgram';
import type {Client} from '@modules/clients';
import type {Goal} from '@modules/goals';
import {
  useGeneratedDocument,
  type GeneratedDocument,
} from '../editor/useGeneratedDocument';
import {deleteHomeProgram, saveHomeProgram} from '../thunks';
import type {HomeProgram, HomeProgramDetails} from '../types';
import {formatHomeProgram} from './formatHomeProgram';

interface HomeProgramDocument {
  document: GeneratedDocument;
  /** Resolves false when the clinician keeps the present text. */
  generateProgram(details: HomeProgramDetails): Promise<boolean>;
  deleteProgram(): Promise<void>;
}

/** A program is stored from its first preview on, with the details that generated it. */
export function useHomeProgramDocument(
  client: Client,
  goals: Goal[],
  program: HomeProgram | null,
): HomeProgramDocument {
  const dispatch = useAppDispatch();
  const database = useDatabase();
  const [identity] = useState(() => ({
    id: program?.id ?? database.createId(),
    clientId: client.id,
    createdAt: program?.createdAt ?? Date.now(),
  }));
  const currentDetails = useRef<HomeProgramDetails>(program);

  const document = useGeneratedDocument({
    storedText: program?.text ?? null,
    replacePrompt: homeProgramStrings.replacePrompt,
    saveText: async text => {
      if (currentDetails.current) {
        await dispatch(
          saveHomeProgram({...currentDetails.current, ...identity, text}),
        );
      }
    },
  });

  return {
    document,
    async generateProgram(details) {
      const chosenGoals = goals.filter(goal =>
        details.goalIds.includes(goal.id),
      );
      const text = formatHomeProgram(
        client,
        chosenGoals,
        details,
        toCalendarDate(Date.now()),
      );
      const isConfirmed = await document.confirmReplacement(text);
      if (isConfirmed) {
        currentDetails.current = details;
        document.showGeneratedText(text);
      }
      return isConfirmed;
    },
    deleteProgram: () => dispatch(deleteHomeProgram(identity.id)),
  };
}
