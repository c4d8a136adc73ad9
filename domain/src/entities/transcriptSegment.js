import { z } from 'zod';
import { MAX_BODY_LENGTH } from '../limits.js';
import {
  defineBoolean,
  defineNumber,
  defineParent,
  defineString,
  defineText,
  withDefault,
} from './fields.js';

export const transcriptSegment = {
  name: 'transcriptSegment',
  table: 'transcriptSegments',
  path: '/transcript-segments',
  operations: ['update'],
  fields: {
    text: defineText(MAX_BODY_LENGTH),
    speakerLabel: defineString(z.string().regex(/^Speaker \d{1,3}$/)),
  },
  serverFields: {
    minutesId: defineParent('minutes'),
    startSec: defineNumber(),
    endSec: defineNumber(),
    // The recognizer's output, before glossary and user corrections.
    recognizedText: defineString(z.string()),
    isUnderstood: withDefault(defineBoolean(), true),
  },
};
