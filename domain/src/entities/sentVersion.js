import { z } from 'zod';
import { emailSchema } from '../email.js';
import { MAX_BODY_LENGTH, MAX_LINE_LENGTH, MAX_RECIPIENT_COUNT } from '../limits.js';
import {
  defineEnum,
  defineFileKey,
  defineJson,
  defineNumber,
  defineParent,
  defineString,
  defineText,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';

/** Immutable. It is created through POST /minutes/:id/send, and has no other operation. */
export const sentVersion = {
  name: 'sentVersion',
  table: 'sentVersions',
  path: null,
  operations: [],
  fields: {
    minutesId: defineParent('minutes'),
    kind: defineEnum(['sent', 'shared', 'signed']),
    // The issue number. Versions with the same `contentSha256` share it.
    revision: defineNumber(z.int32().positive()),
    contentSha256: defineString(z.hash('sha256')),
    pdfKey: defineFileKey(),
    pdfSha256: defineString(z.hash('sha256')),
    fileName: defineText(MAX_LINE_LENGTH, { minLength: 1 }),
    sentTo: withDefault(defineJson(z.array(emailSchema).max(MAX_RECIPIENT_COUNT)), []),
    subject: makeOptional(defineText(MAX_LINE_LENGTH)),
    message: makeOptional(defineText(MAX_BODY_LENGTH)),
    // The next meeting as iCalendar text, which is mailed with the PDF.
    calendarEvent: makeOptional(defineText(MAX_BODY_LENGTH)),
    sentAt: defineTimestamp(),
    snapshot: defineJson(z.record(z.string(), z.unknown())),
  },
  serverFields: { receivedAt: makeOptional(defineTimestamp()) },
};
