import {defineTable} from '@database/defineTable';
import {ddkResultSchema} from './types';

export const ddkResultTable = defineTable({
  name: 'ddk_results',
  schema: ddkResultSchema,
  plainColumns: ['id', 'clientId', 'date', 'task', 'count', 'seconds'],
});
