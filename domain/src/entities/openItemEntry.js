import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import {
  defineDate,
  defineEnum,
  defineParent,
  defineReference,
  defineSegmentIds,
  defineText,
  defineTimestamp,
  makeOptional,
} from './fields.js';

/**
 * One event in an open item's history.
 * "carried" lists the item in `minutesId`, with that meeting's `note`. "moved" changes the due date
 * from `previousDueDate` to `dueDate`. "reassigned" replaces the `previousOwner`. "done" and
 * "reopened" record a completion and its reversal.
 */
export const openItemEntry = {
  name: 'openItemEntry',
  table: 'openItemEntries',
  path: '/open-item-entries',
  operations: ['create', 'update', 'delete'],
  fields: {
    openItemId: defineParent('openItem'),
    // Null for a change made between meetings.
    minutesId: makeOptional(defineReference('minutes')),
    kind: defineEnum(['carried', 'moved', 'reassigned', 'done', 'reopened']),
    previousDueDate: makeOptional(defineDate()),
    dueDate: makeOptional(defineDate()),
    previousOwner: makeOptional(defineText(MAX_NAME_LENGTH)),
    note: makeOptional(defineText(MAX_LINE_LENGTH)),
    createdAt: defineTimestamp(),
    segmentIds: defineSegmentIds(),
  },
  serverFields: {},
};
