import { z } from 'zod';
import { MAX_AUDIO_BYTES, MAX_PART_COUNT } from '../limits.js';
import {
  defineEnum,
  defineJson,
  defineNumber,
  defineParent,
  defineTimestamp,
  makeOptional,
  withDefault,
} from './fields.js';

/**
 * A part is one stream of audio. An interruption starts a new part of the same recording.
 * `sha256` is null where the device has lost some of the part, so that the server's copy stands.
 */
export const recordingPartsSchema = z
  .array(z.object({ sizeBytes: z.int().min(0), sha256: z.hash('sha256').nullable() }))
  .max(MAX_PART_COUNT);

export const recording = {
  name: 'recording',
  table: 'recordings',
  path: '/recordings',
  operations: ['create', 'update', 'delete'],
  fields: {
    minutesId: defineParent('minutes'),
    source: withDefault(defineEnum(['microphone', 'file']), 'microphone'),
    consentConfirmedAt: makeOptional(defineTimestamp()),
    durationSec: withDefault(defineNumber(z.int32().min(0)), 0),
    sizeBytes: withDefault(defineNumber(z.int().min(0).max(MAX_AUDIO_BYTES)), 0),
    // Positions in the audio at which the recording was interrupted, and for how long.
    gaps: withDefault(
      defineJson(
        z
          .array(z.object({ offsetSec: z.number(), durationSec: z.number().nullable() }))
          .max(MAX_PART_COUNT),
      ),
      [],
    ),
    createdAt: defineTimestamp(),
  },
  serverFields: {
    measuredDurationSec: makeOptional(defineNumber()),
    waveform: withDefault(defineJson(z.array(z.int())), []),
    models: makeOptional(defineJson(z.record(z.string(), z.string()))),
  },
};
