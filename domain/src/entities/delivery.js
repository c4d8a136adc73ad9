import { z } from 'zod';
import {
  defineBoolean,
  defineEnum,
  defineParent,
  defineString,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';

/** The mail of one sent version to one recipient. */
export const delivery = {
  name: 'delivery',
  table: 'deliveries',
  path: null,
  operations: [],
  fields: {},
  serverFields: {
    sentVersionId: defineParent('sentVersion'),
    recipient: defineString(z.string()),
    isSenderCopy: defineBoolean(),
    state: withDefault(defineEnum(['waiting', 'accepted', 'refused']), 'waiting'),
    serverReply: makeOptional(defineString(z.string())),
    attemptedAt: makeOptional(defineTimestamp()),
  },
};
