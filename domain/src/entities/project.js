import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { MAX_BODY_LENGTH, MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import {
  defineEnum,
  defineJson,
  defineNumber,
  defineText,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';
import { minutes } from './minutes.js';

const { type, sequenceNumber } = minutes.fields;

export const project = {
  name: 'project',
  table: 'projects',
  path: '/projects',
  operations: ['create', 'update', 'delete'],
  fields: {
    name: defineText(MAX_NAME_LENGTH, { minLength: 1 }),
    clientName: makeOptional(defineText(MAX_NAME_LENGTH)),
    siteAddress: makeOptional(defineText(MAX_LINE_LENGTH)),
    lat: makeOptional(defineNumber(z.number().min(-90).max(90))),
    lng: makeOptional(defineNumber(z.number().min(-180).max(180))),
    language: defineEnum(LANGUAGES),
    // Both hold one entry on each line.
    glossary: makeOptional(defineText(MAX_BODY_LENGTH)),
    standingAgenda: makeOptional(defineText(MAX_BODY_LENGTH)),
    objectionPeriodDays: makeOptional(defineNumber(z.int().min(1).max(365))),
    // For each type of minutes, the number at which counting starts.
    firstSequenceNumbers: withDefault(
      defineJson(z.partialRecord(type.schema, sequenceNumber.schema)),
      {},
    ),
    createdAt: defineTimestamp(),
  },
  serverFields: {},
};
