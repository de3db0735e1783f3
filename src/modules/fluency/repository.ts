import {defineTable} from '@database/defineTable';
import {fluencySampleSchema} from './types';

export const fluencySampleTable = defineTable({
  name: 'fluency_samples',
  schema: fluencySampleSchema,
  plainColumns: ['id', 'clientId', 'date', 'wordCount', 'audioUri'],
});
