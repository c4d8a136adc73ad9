import { MAX_BODY_LENGTH, MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import {
  defineDate,
  defineParent,
  defineReference,
  defineText,
  makeOptional,
  withDefault,
} from './fields.js';

export const objection = {
  name: 'objection',
  table: 'objections',
  path: '/objections',
  operations: ['create', 'update', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    sentVersionId: defineReference('sentVersion'),
    // The later minutes that open with this objection.
    reportedInMinutesId: makeOptional(defineReference('minutes')),
    raisedBy: defineText(MAX_NAME_LENGTH, { minLength: 1 }),
    raisedOn: defineDate(),
    point: withDefault(defineText(MAX_LINE_LENGTH), ''),
    text: withDefault(defineText(MAX_BODY_LENGTH), ''),
    outcome: makeOptional(defineText(MAX_LINE_LENGTH)),
  },
  serverFields: {},
};
