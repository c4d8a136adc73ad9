import { z } from 'zod';
import { MAX_BODY_LENGTH } from '../limits.js';
import {
  defineBoolean,
  defineOrder,
  defineParent,
  defineSegmentIds,
  defineString,
  defineText,
  withDefault,
} from './fields.js';

/** One field of a section that belongs to a type of minutes, such as a diary's head count. */
export const sectionValue = {
  name: 'sectionValue',
  table: 'sectionValues',
  path: '/section-values',
  operations: ['create', 'update', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    sectionKey: defineString(z.string().regex(/^\w{1,60}$/)),
    // Groups the values of one row of a list section. Empty in a section that has a single row.
    rowKey: withDefault(defineString(z.string().regex(/^[\w-]{0,60}$/)), ''),
    fieldKey: defineString(z.string().regex(/^\w{1,60}$/)),
    order: defineOrder(),
    value: withDefault(defineText(MAX_BODY_LENGTH), ''),
    // True for a value with legal force that the engine proposed and the user has not confirmed.
    isProposed: defineBoolean(),
    segmentIds: defineSegmentIds(),
  },
  serverFields: {},
};
