import {defineTable} from '@database/defineTable';
import {clientSchema} from './types';

export const clientTable = defineTable({
  name: 'clients',
  schema: clientSchema,
  plainColumns: ['id', 'status', 'createdAt', 'updatedAt'],
});
