import {defineTable} from '@database/defineTable';
import {goalSchema} from './types';

export const goalTable = defineTable({
  name: 'goals',
  schema: goalSchema,
  plainColumns: [
    'id',
    'clientId',
    'domain',
    'status',
    'baselinePct',
    'targetPct',
    'targetCueLevel',
    'requiredSessionCount',
    'sortIndex',
    'createdAt',
  ],
});
