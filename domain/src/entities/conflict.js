import { z } from 'zod';
import {
  defineParent,
  defineReference,
  defineString,
  defineTimestamp,
  makeOptional,
} from './fields.js';

/** Text that a concurrent edit overwrote. The app offers it back, and deletes it once resolved. */
export const conflict = {
  name: 'conflict',
  table: 'conflicts',
  path: '/conflicts',
  operations: ['delete'],
  fields: {},
  serverFields: {
    // Null for a field of the company.
    projectId: makeOptional(defineParent('project')),
    minutesId: makeOptional(defineReference('minutes')),
    entityName: defineString(z.string()),
    recordId: defineString(z.uuid()),
    fieldName: defineString(z.string()),
    text: defineString(z.string()),
    createdAt: defineTimestamp(),
  },
};
