import type {Transaction} from '@database/types';
import {clientTable} from '@modules/clients';
import {
  draftMemberTable,
  draftResponseTable,
  draftSheetTable,
  draftTargetTable,
} from '@modules/dataSheet';
import {ddkResultTable} from '@modules/ddk';
import {homeProgramTable} from '@modules/documents';
import {
  DISFLUENCY_TYPES,
  fluencySampleTable,
  type FluencySample,
} from '@modules/fluency';
import {goalTable} from '@modules/goals';
import {mluSampleTable} from '@modules/mlu';
import {saveScheduleEntry} from '@modules/schedule';
import {saveSessionRecord} from '@modules/sessions';
import {DEFAULT_SETTINGS, storedSettings} from '@modules/settings';
import {DEFAULT_TIMERS, IDLE_STOPWATCH, storedTimers} from '@modules/timers';
import {buildClient, buildGoal, buildSessionRecord, NOW} from './factories';
import {openTestStore} from './openTestStore';

export const AUDIO_NAME = 'sample-1.m4a';
export const BIRTH_DATE = '2019-03-14';

export function buildFluencySample(fields: Partial<FluencySample>) {
  return {
    id: 'fluency',
    date: NOW,
    counts: Object.fromEntries(DISFLUENCY_TYPES.map(type => [type, 1])),
    wordCount: 200,
    audioUri: null,
    transcript: null,
    notes: '',
    pctSLD: 3,
    per100: 4.5,
    severity: 'mild',
    ...fields,
  };
}

async function seedDraft(
  transaction: Transaction,
  clientId: string,
  name: string,
) {
  await draftSheetTable.save(transaction, [
    {
      id: 'sheet',
      startedAt: NOW,
      stopwatch: IDLE_STOPWATCH,
      plannedMinutes: 30,
      scheduleEntryId: null,
    },
  ]);
  await draftMemberTable.save(transaction, [
    {
      id: 'member',
      sheetId: 'sheet',
      clientId,
      sortIndex: 0,
      joinedAt: NOW,
      absentMs: 0,
      leftAtElapsedMs: null,
      notes: `${name} draft note`,
      currentTargetId: 'draft-target',
      makeUpForSessionId: null,
      lastSession: {date: NOW, notes: `${name} session note`},
    },
  ]);
  await draftTargetTable.save(transaction, [
    {
      id: 'draft-target',
      memberId: 'member',
      goalId: 'goal',
      sortIndex: 0,
      label: `${name} draft target`,
      cueLevel: null,
      lastAccuracyPct: 80,
    },
  ]);
  await draftResponseTable.save(transaction, [
    {
      id: 'response',
      targetId: 'draft-target',
      result: 'correct',
      cueLevel: null,
      inputMethod: 'tapped',
      sortIndex: 0,
    },
  ]);
}

async function seedEveryTable(transaction: Transaction, name: string) {
  const client = buildClient({
    firstName: name,
    lastInitialOrName: `${name}son`,
    dob: BIRTH_DATE,
    diagnoses: [`${name} diagnosis`],
    siteName: `${name} Elementary`,
    notes: `${name} note ɹ ʃ 🙂`,
    precautions: `${name} precaution`,
  });
  const clientId = client.id;
  await storedSettings.write(transaction, {
    ...DEFAULT_SETTINGS,
    clinicianName: `${name}’s clinician`,
    clinicianCredentials: 'CCC-SLP',
  });
  await storedTimers.write(transaction, {
    ...DEFAULT_TIMERS,
    presetsMs: [90_000],
    hasSound: false,
  });
  await clientTable.save(transaction, [client]);
  await goalTable.save(transaction, [
    buildGoal(client, {
      id: 'goal',
      shortLabel: `${name} label`,
      baselineDescription: `${name} baseline`,
    }),
  ]);
  await saveScheduleEntry(transaction, {
    id: 'entry',
    weekdayIndex: 1,
    startTime: '09:00',
    durationMinutes: 30,
    clientIds: [clientId],
  });
  await saveSessionRecord(
    transaction,
    buildSessionRecord(
      client,
      [{label: `${name} target`, correct: 8, incorrect: 2}],
      {notes: `${name} session note`, soapText: `${name} SOAP note`},
    ),
  );
  await seedDraft(transaction, clientId, name);
  await fluencySampleTable.save(transaction, [
    buildFluencySample({
      clientId,
      audioUri: AUDIO_NAME,
      transcript: `${name} transcript`,
      notes: `${name} fluency note`,
    }),
  ]);
  await mluSampleTable.save(transaction, [
    {
      id: 'mlu',
      clientId,
      date: NOW,
      ageMonths: 93,
      utterances: [{text: `${name} runs`, morphemes: 3}],
      mlu: 3,
    },
  ]);
  await ddkResultTable.save(transaction, [
    {
      id: 'ddk',
      clientId,
      date: NOW,
      task: 'SMR',
      count: 10,
      seconds: 5,
      rate: 2,
    },
  ]);
  await homeProgramTable.save(transaction, [
    {
      id: 'program',
      clientId,
      goalIds: ['goal'],
      timesPerWeek: 3,
      minutes: 10,
      clinicianName: `${name}’s clinician`,
      caregiverNote: `${name} caregiver note`,
      swallowingInstructions: `${name} instructions`,
      text: `${name} home program`,
      createdAt: NOW,
    },
  ]);
}

/** One client with a row in every table and a recording. All free text contains `name`. */
export async function openStoreWithEveryTable(name = 'Maya') {
  const app = await openTestStore({
    seed: transaction => seedEveryTable(transaction, name),
  });
  const {files} = app.services;
  await files.writeText(
    `${files.audioDirectory}/${AUDIO_NAME}`,
    `${name} audio`,
  );
  return app;
}
