import { z } from 'zod';
import { defineParent, defineReference, defineString, makeOptional } from './fields.js';

/** Maps a diarization label ("Speaker 2") to a person. Several labels may share one person. */
export const speaker = {
  name: 'speaker',
  table: 'speakers',
  path: '/speakers',
  operations: ['update'],
  fields: { personId: makeOptional(defineReference('person')) },
  serverFields: { minutesId: defineParent('minutes'), label: defineString(z.string()) },
};
