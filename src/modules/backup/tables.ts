import type {Identified, Table} from '@database/defineTable';
import {clientTable} from '@modules/clients';
import {
  draftMemberTable,
  draftResponseTable,
  draftSheetTable,
  draftTargetTable,
} from '@modules/dataSheet';
import {ddkResultTable} from '@modules/ddk';
import {homeProgramTable} from '@modules/documents';
import {fluencySampleTable} from '@modules/fluency';
import {goalTable} from '@modules/goals';
import {mluSampleTable} from '@modules/mlu';
import {scheduleEntryTable, scheduleMemberTable} from '@modules/schedule';
import {sessionTable, trialTargetTable} from '@modules/sessions';

export type BackupTable = Table<Identified>;

/** Each table comes after the tables that its foreign keys refer to. */
export const BACKUP_TABLES: BackupTable[] = [
  clientTable,
  goalTable,
  scheduleEntryTable,
  scheduleMemberTable,
  sessionTable,
  trialTargetTable,
  draftSheetTable,
  draftMemberTable,
  draftTargetTable,
  draftResponseTable,
  fluencySampleTable,
  mluSampleTable,
  ddkResultTable,
  homeProgramTable,
];
