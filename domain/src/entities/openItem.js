import { MAX_ITEM_NUMBER_LENGTH, MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import {
  defineDate,
  defineOrder,
  defineParent,
  defineReference,
  defineSegmentIds,
  defineText,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';

export const openItem = {
  name: 'openItem',
  table: 'openItems',
  path: '/open-items',
  operations: ['create', 'update', 'delete'],
  fields: {
    projectId: defineParent('project'),
    // The minutes that raised the item. Null for an item that was imported or added on site.
    minutesId: makeOptional(defineReference('minutes')),
    agendaItemId: makeOptional(defineReference('agendaItem')),
    order: defineOrder(),
    number: defineText(MAX_ITEM_NUMBER_LENGTH, { minLength: 1 }),
    title: withDefault(defineText(MAX_LINE_LENGTH), ''),
    // A name, a firm, or a speaker label of the raising minutes, which is resolved on display.
    owner: makeOptional(defineText(MAX_NAME_LENGTH)),
    location: makeOptional(defineText(MAX_LINE_LENGTH)),
    dueDate: makeOptional(defineDate()),
    duePhrase: makeOptional(defineText(MAX_LINE_LENGTH)),
    doneAt: makeOptional(defineTimestamp()),
    createdAt: defineTimestamp(),
    segmentIds: defineSegmentIds(),
  },
  serverFields: {},
};
