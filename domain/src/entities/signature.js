import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits.js';
import { defineParent, defineString, defineText, defineTimestamp, makeOptional } from './fields.js';

export const signature = {
  name: 'signature',
  table: 'signatures',
  path: '/signatures',
  operations: ['create', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    name: defineText(MAX_NAME_LENGTH, { minLength: 1 }),
    capacity: makeOptional(defineText(MAX_NAME_LENGTH)),
    // SVG path data. Null where the person declined to sign.
    pathData: makeOptional(
      defineString(
        z
          .string()
          .max(200_000)
          .regex(/^[MLQC\d\s.,-]+$/),
      ),
    ),
    // A signature holds only for the wording that has this hash.
    contentSha256: defineString(z.hash('sha256')),
    signedAt: defineTimestamp(),
  },
  serverFields: {},
};
