import { z } from 'zod';
import {
  defineDate,
  defineEnum,
  defineOrder,
  defineParent,
  defineReference,
  defineSegmentIds,
  defineString,
  makeOptional,
  withDefault,
} from './fields.js';

/** A line that the engine is unsure of, or (kind "update") a change to an earlier open item. */
export const suggestion = {
  name: 'suggestion',
  table: 'suggestions',
  path: '/suggestions',
  operations: ['update'],
  fields: { state: withDefault(defineEnum(['pending', 'accepted', 'dismissed']), 'pending') },
  serverFields: {
    minutesId: defineParent('minutes'),
    kind: defineEnum(['openItem', 'decision', 'update']),
    agendaItemId: makeOptional(defineReference('agendaItem')),
    order: defineOrder(),
    text: withDefault(defineString(z.string()), ''),
    owner: makeOptional(defineString(z.string())),
    dueDate: makeOptional(defineDate()),
    duePhrase: makeOptional(defineString(z.string())),
    openItemId: makeOptional(defineReference('openItem')),
    change: makeOptional(defineEnum(['done', 'moved'])),
    segmentIds: defineSegmentIds(),
  },
};
