import { MAX_LINE_LENGTH } from '../limits.js';
import {
  defineOrder,
  defineParent,
  defineReference,
  defineSegmentIds,
  defineText,
  makeOptional,
  withDefault,
} from './fields.js';

export const decision = {
  name: 'decision',
  table: 'decisions',
  path: '/decisions',
  operations: ['create', 'update', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    agendaItemId: makeOptional(defineReference('agendaItem')),
    order: defineOrder(),
    text: withDefault(defineText(MAX_LINE_LENGTH), ''),
    segmentIds: defineSegmentIds(),
  },
  serverFields: {},
};
