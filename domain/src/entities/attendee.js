import { defineEnum, defineOrder, defineParent, defineReference, withDefault } from './fields.js';

export const attendee = {
  name: 'attendee',
  table: 'attendees',
  path: '/attendees',
  operations: ['create', 'update', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    personId: defineReference('person'),
    presence: withDefault(defineEnum(['present', 'excused', 'copy']), 'present'),
    order: defineOrder(),
  },
  serverFields: {},
};
