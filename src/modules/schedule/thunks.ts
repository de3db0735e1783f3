import type {AppThunk} from '@store/types';
import type {ScheduleFormOutput} from './helpers/scheduleForm';
import {saveScheduleEntry, scheduleEntryTable} from './repository';
import type {ScheduleEntry} from './types';

export function saveScheduleEntries(entries: ScheduleEntry[]): AppThunk {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(async transaction => {
      for (const entry of entries) {
        await saveScheduleEntry(transaction, entry);
      }
    });
}

/** Saves one entry per weekday. `editedEntry` moves only when its own weekday was deselected. */
export function saveScheduleForm(
  {weekdayIndexes, ...fields}: ScheduleFormOutput,
  editedEntry: ScheduleEntry | undefined,
): AppThunk {
  return (dispatch, _getState, {database}) => {
    const editedWeekdayIndex =
      weekdayIndexes.find(index => index === editedEntry?.weekdayIndex) ??
      weekdayIndexes[0];
    return dispatch(
      saveScheduleEntries(
        weekdayIndexes.map(weekdayIndex => ({
          ...fields,
          weekdayIndex,
          id:
            editedEntry && weekdayIndex === editedWeekdayIndex
              ? editedEntry.id
              : database.createId(),
        })),
      ),
    );
  };
}

/** Sessions that were started from the entry are kept. */
export function deleteScheduleEntry(entryId: string): AppThunk {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(transaction =>
      scheduleEntryTable.remove(transaction, [entryId]),
    );
}
