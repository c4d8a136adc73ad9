import { z } from 'zod';
import { mapValues } from './collections.js';
import { ENTITIES, getAllFields } from './entities.js';

function applyDefault({ schema, defaultValue }) {
  return defaultValue === undefined ? schema : schema.default(defaultValue);
}

function buildSchemas(entity) {
  return {
    create: z.strictObject(mapValues(entity.fields, applyDefault)),
    update: z.strictObject(mapValues(entity.fields, ({ schema }) => schema.optional())),
    record: z.object({
      id: z.uuid(),
      ...mapValues(getAllFields(entity), applyDefault),
      deletedAt: z.iso.datetime().nullable().default(null),
    }),
  };
}

/** For each entity name: the fields of a `create` and an `update`, and the whole `record`. */
export const RECORD_SCHEMAS = mapValues(ENTITIES, buildSchemas);
