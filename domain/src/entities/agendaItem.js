import { MAX_BODY_LENGTH, MAX_LINE_LENGTH } from '../limits.js';
import { defineOrder, defineParent, defineSegmentIds, defineText, withDefault } from './fields.js';

export const agendaItem = {
  name: 'agendaItem',
  table: 'agendaItems',
  path: '/agenda-items',
  operations: ['create', 'update', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    order: defineOrder(),
    heading: withDefault(defineText(MAX_LINE_LENGTH), ''),
    body: withDefault(defineText(MAX_BODY_LENGTH), ''),
    segmentIds: defineSegmentIds(),
  },
  serverFields: {},
};
