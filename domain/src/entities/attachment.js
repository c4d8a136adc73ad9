import { z } from 'zod';
import { MAX_LINE_LENGTH } from '../limits.js';
import {
  defineEnum,
  defineFileKey,
  defineJson,
  defineNumber,
  defineParent,
  defineReference,
  defineText,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';

// Coordinates are fractions of the displayed picture's width and height.
const annotationSchema = z.object({
  shape: z.enum(['arrow', 'circle']),
  startX: z.number(),
  startY: z.number(),
  endX: z.number(),
  endY: z.number(),
});

export const attachment = {
  name: 'attachment',
  table: 'attachments',
  path: '/attachments',
  operations: ['create', 'update', 'delete'],
  fields: {
    projectId: defineParent('project'),
    minutesId: makeOptional(defineReference('minutes')),
    agendaItemId: makeOptional(defineReference('agendaItem')),
    openItemId: makeOptional(defineReference('openItem')),
    kind: defineEnum(['photo', 'scan']),
    // The original file, and its upright, downscaled JPEG of `width` by `height` pixels.
    storageKey: defineFileKey(),
    displayKey: defineFileKey(),
    width: defineNumber(z.int32().positive()),
    height: defineNumber(z.int32().positive()),
    caption: makeOptional(defineText(MAX_LINE_LENGTH)),
    annotations: withDefault(defineJson(z.array(annotationSchema).max(200)), []),
    // The position in the recording, for a photo taken in Recorder.
    offsetSec: makeOptional(defineNumber(z.number().min(0))),
    createdAt: defineTimestamp(),
  },
  serverFields: {},
};
