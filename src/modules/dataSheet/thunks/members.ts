import {dataSheetStrings} from '@locales/dataSheet';
import {isGoalActive, selectClientGoals} from '@modules/goals';
import {findLastAttendedSession, logMissedSession} from '@modules/sessions';
import {
  getElapsedMs,
  IDLE_STOPWATCH,
  startStopwatch,
  type Stopwatch,
} from '@modules/timers';
import type {AppThunk} from '@store/types';
import {
  addMember,
  addTargets,
  changeMember,
  changeStopwatch,
  EMPTY_DRAFT,
  removeMembers,
  removeTargets,
} from '../helpers/draftChanges';
import {hasResponses} from '../helpers/responses';
import {selectOpenSheet} from '../selectors';
import type {SessionDraft, SheetMember, StartRequest} from '../types';
import {changeDraft} from './persistence';
import {createFreeTarget, createGoalTargets, type NewTarget} from './targets';

/** What the sheet shows of a client's past. It is read first, so nothing shifts after the sheet opens. */
interface MemberSetup extends Pick<
  SheetMember,
  'id' | 'clientId' | 'lastSession'
> {
  targets: NewTarget[];
}

function getSheetElapsedMs({sheet}: SessionDraft, now: number): number {
  return sheet ? getElapsedMs(sheet.stopwatch, now) : 0;
}

function loadMemberSetup(
  clientId: string | null,
  memberId?: string,
): AppThunk<Promise<MemberSetup>> {
  return async (_dispatch, getState, {database}) => {
    const id = memberId ?? database.createId();
    const goals = selectClientGoals(getState(), clientId).filter(isGoalActive);
    const lastSession =
      clientId === null
        ? null
        : await findLastAttendedSession(database, clientId);
    return {
      id,
      clientId,
      lastSession: lastSession && {
        date: lastSession.date,
        notes: lastSession.notes,
      },
      targets:
        goals.length > 0
          ? await createGoalTargets(database, id, goals)
          : [
              createFreeTarget(
                database.createId(),
                id,
                dataSheetStrings.defaultTargetLabel,
              ),
            ],
    };
  };
}

function joinSheet(
  draft: SessionDraft,
  {targets, ...setup}: MemberSetup,
  now: number,
  makeUpForSessionId?: string,
): SessionDraft {
  if (draft.sheet === null) {
    return draft;
  }
  const member = {
    ...setup,
    sheetId: draft.sheet.id,
    joinedAt: now,
    absentMs: getSheetElapsedMs(draft, now),
    leftAtElapsedMs: null,
    notes: '',
    currentTargetId: null,
    makeUpForSessionId: makeUpForSessionId ?? null,
  };
  return addTargets(addMember(draft, member), targets);
}

/** Opens a sheet with its timer running. Does nothing when one is already open. */
export function openSheet({
  clientIds,
  scheduleEntryId,
  plannedMinutes,
  makeUpForSessionId,
}: StartRequest): AppThunk {
  return async (dispatch, getState, {database}) => {
    const setups = await Promise.all(
      (clientIds.length > 0 ? clientIds : [null]).map(clientId =>
        dispatch(loadMemberSetup(clientId)),
      ),
    );
    if (selectOpenSheet(getState()) !== null) {
      return;
    }
    const now = Date.now();
    const sheet = {
      id: database.createId(),
      startedAt: now,
      stopwatch: startStopwatch(IDLE_STOPWATCH, now),
      plannedMinutes: plannedMinutes ?? null,
      scheduleEntryId: scheduleEntryId ?? null,
    };
    // Not awaited: the sheet opens at once and reports a failed save itself.
    dispatch(
      changeDraft(() =>
        setups.reduce<SessionDraft>(
          (draft, setup) => joinSheet(draft, setup, now, makeUpForSessionId),
          {...EMPTY_DRAFT, sheet},
        ),
      ),
    );
  };
}

export function addClientToSheet(clientId: string): AppThunk {
  return async dispatch => {
    const setup = await dispatch(loadMemberSetup(clientId));
    await dispatch(changeDraft(draft => joinSheet(draft, setup, Date.now())));
  };
}

/** Gives a blank sheet its client. The client's goals replace only the untouched default target. */
export function assignMember(memberId: string, clientId: string): AppThunk {
  return async dispatch => {
    const {targets, ...setup} = await dispatch(
      loadMemberSetup(clientId, memberId),
    );
    const goalTargets = targets.filter(target => target.goalId !== null);
    await dispatch(
      changeDraft(draft => {
        const trimmedDraft = removeTargets(
          draft,
          target =>
            goalTargets.length > 0 &&
            target.label === dataSheetStrings.defaultTargetLabel &&
            !hasResponses(draft, target),
        );
        return addTargets(
          changeMember(trimmedDraft, memberId, setup),
          goalTargets,
        );
      }),
    );
  };
}

export function leaveSheet(memberId: string): AppThunk {
  return changeDraft(draft =>
    changeMember(draft, memberId, {
      leftAtElapsedMs: getSheetElapsedMs(draft, Date.now()),
    }),
  );
}

export function rejoinSheet({
  id,
  absentMs,
  leftAtElapsedMs,
}: SheetMember): AppThunk {
  return changeDraft(draft => {
    const elapsedMs = getSheetElapsedMs(draft, Date.now());
    const awayMs = Math.max(0, elapsedMs - (leftAtElapsedMs ?? elapsedMs));
    return changeMember(draft, id, {
      absentMs: absentMs + awayMs,
      leftAtElapsedMs: null,
    });
  });
}

export function removeMember(memberId: string): AppThunk {
  return changeDraft(draft =>
    removeMembers(draft, member => member.id === memberId),
  );
}

/** Logs a missed session for the member and takes them off the sheet. */
export function markMemberAbsent({
  id,
  clientId,
  joinedAt,
}: SheetMember): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      logMissedSession({
        clientIds: clientId === null ? [] : [clientId],
        attendanceStatus: 'client_absent',
        date: joinedAt,
        scheduleEntryId:
          selectOpenSheet(getState())?.scheduleEntryId ?? undefined,
      }),
    );
    await dispatch(removeMember(id));
  };
}

export function setMemberNotes(memberId: string, notes: string): AppThunk {
  return changeDraft(draft => changeMember(draft, memberId, {notes}));
}

export function setSheetStopwatch(stopwatch: Stopwatch): AppThunk {
  return changeDraft(draft => changeStopwatch(draft, stopwatch, Date.now()));
}
