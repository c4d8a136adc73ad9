import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { MINUTES_TYPES } from '../minutesTypes.js';
import {
  defineDate,
  defineEnum,
  defineNumber,
  defineParent,
  defineString,
  defineText,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const minutes = {
  name: 'minutes',
  table: 'minutes',
  path: '/minutes',
  operations: ['create', 'update', 'delete'],
  fields: {
    projectId: defineParent('project'),
    type: defineEnum(MINUTES_TYPES),
    typeName: makeOptional(defineText(MAX_NAME_LENGTH)),
    sequenceNumber: withDefault(defineNumber(z.int().min(0).max(99_999)), 1),
    title: withDefault(defineText(MAX_LINE_LENGTH), ''),
    heldAt: defineTimestamp(),
    timeZone: defineString(z.string().refine(isTimeZone, 'timeZone is not an IANA time zone')),
    language: defineEnum(LANGUAGES),
    place: makeOptional(defineText(MAX_LINE_LENGTH)),
    // While null, these three follow the company's values.
    coverTitle: makeOptional(defineText(MAX_NAME_LENGTH)),
    approvalText: makeOptional(defineText(MAX_LINE_LENGTH)),
    authorLine: makeOptional(defineText(MAX_LINE_LENGTH)),
    nextMeetingDate: makeOptional(defineDate()),
    nextMeetingTime: makeOptional(defineString(z.iso.time({ precision: -1 }))),
  },
  serverFields: {
    // Minutes without a recording are "ready". Creating a recording makes them "recorded".
    status: withDefault(defineEnum(['recorded', 'processing', 'ready', 'failed']), 'ready'),
    // The error code that explains why the minutes wait, failed or need checking.
    statusReason: makeOptional(defineString(z.string())),
    missingCreditMinutes: makeOptional(defineNumber(z.int())),
    processingStep: makeOptional(defineEnum(['queued', 'transcribing', 'diarizing', 'drafting'])),
    progress: makeOptional(defineNumber(z.number().min(0).max(1))),
    remainingSec: makeOptional(defineNumber(z.int())),
    revision: withDefault(defineNumber(z.int()), 1),
  },
};
