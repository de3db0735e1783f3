import {sumBy} from '@helpers/collections';
import {clientTable} from '@modules/clients';
import {ddkResultTable} from '@modules/ddk';
import {homeProgramTable} from '@modules/documents';
import {fluencySampleTable} from '@modules/fluency';
import {goalTable} from '@modules/goals';
import {mluSampleTable} from '@modules/mlu';
import {sessionTable} from '@modules/sessions';
import type {Manifest, Page, RecordCounts} from '../types';

export function summarizeRowCounts(
  getRowCount: (tableName: string) => number,
  recordingCount: number,
): RecordCounts {
  return {
    clients: getRowCount(clientTable.name),
    goals: getRowCount(goalTable.name),
    sessions: getRowCount(sessionTable.name),
    measures: sumBy(
      [fluencySampleTable.name, mluSampleTable.name, ddkResultTable.name],
      getRowCount,
    ),
    homePrograms: getRowCount(homeProgramTable.name),
    recordings: recordingCount,
  };
}

export function listTablePages(manifest: Manifest, tableName: string): Page[] {
  return manifest.pages.filter(page => page.tableName === tableName);
}

export function countManifestRows(
  manifest: Manifest,
  tableName: string,
): number {
  return sumBy(listTablePages(manifest, tableName), page => page.rowCount);
}

export function countManifestRecords(manifest: Manifest): RecordCounts {
  return summarizeRowCounts(
    tableName => countManifestRows(manifest, tableName),
    manifest.recordings.length,
  );
}
