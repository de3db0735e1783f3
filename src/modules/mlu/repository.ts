import {defineTable} from '@database/defineTable';
import {mluSampleSchema} from './types';

export const mluSampleTable = defineTable({
  name: 'mlu_samples',
  schema: mluSampleSchema,
  plainColumns: ['id', 'clientId', 'date'],
});
