import {defineTable} from '@database/defineTable';
import {homeProgramSchema} from './types';

export const homeProgramTable = defineTable({
  name: 'home_programs',
  schema: homeProgramSchema,
  plainColumns: ['id', 'clientId', 'createdAt'],
});
