import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { defineParent, defineText, makeOptional } from './fields.js';

export const person = {
  name: 'person',
  table: 'people',
  path: '/people',
  operations: ['create', 'update', 'delete'],
  fields: {
    projectId: defineParent('project'),
    name: defineText(MAX_NAME_LENGTH, { minLength: 1 }),
    firm: makeOptional(defineText(MAX_NAME_LENGTH)),
    role: makeOptional(defineText(MAX_NAME_LENGTH)),
    email: makeOptional(defineText(MAX_LINE_LENGTH)),
  },
  serverFields: {},
};
