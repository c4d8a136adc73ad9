import { z } from 'zod';
import { defineNumber, defineParent } from './fields.js';

/** A "mark this" tap in Recorder. */
export const marker = {
  name: 'marker',
  table: 'markers',
  path: '/markers',
  operations: ['create'],
  fields: { minutesId: defineParent('minutes'), offsetSec: defineNumber(z.number().min(0)) },
  serverFields: {},
};
