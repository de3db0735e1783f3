import {sessionTable} from '@modules/sessions';
import type {AppThunk} from '@store/types';
import {homeProgramTable} from './repository';
import type {HomeProgram} from './types';

export function saveSoapText(sessionId: string, soapText: string): AppThunk {
  return async (_dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      sessionTable.update(transaction, sessionId, {
        soapText: soapText.trim() === '' ? null : soapText,
      }),
    );
  };
}

export function saveHomeProgram(program: HomeProgram): AppThunk {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(transaction =>
      homeProgramTable.save(transaction, [program]),
    );
}

export function deleteHomeProgram(homeProgramId: string): AppThunk {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(transaction =>
      homeProgramTable.remove(transaction, [homeProgramId]),
    );
}
