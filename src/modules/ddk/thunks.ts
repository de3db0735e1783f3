import type {AppThunk} from '@store/types';
import {ddkResultTable} from './repository';

export function deleteDdkResult(resultId: string): AppThunk {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(transaction =>
      ddkResultTable.remove(transaction, [resultId]),
    );
}
