import { z } from 'zod';

// A field is { type, schema }. `type` tells each database how to store the value, and tells sync
// which fields hold typed text ("text"), whose overwritten values are kept as conflicts.

// PostgreSQL cannot store the NUL character, which pasted text can contain.
const removeNulCharacters = (value) => value.replaceAll('\0', '');

export function defineText(maxLength, { minLength = 0 } = {}) {
  const schema = z.string().overwrite(removeNulCharacters).min(minLength).max(maxLength);
  return { type: 'text', schema };
}

/** A string that the user does not type, such as an enum value or a storage key. */
export const defineString = (schema) => ({ type: 'string', schema });
export const defineEnum = (values) => defineString(z.enum(values));
export const defineFileKey = () => ({ type: 'fileKey', schema: z.uuid() });
export const defineNumber = (schema = z.number()) => ({ type: 'number', schema });
export const defineBoolean = () => ({ type: 'boolean', schema: z.boolean(), defaultValue: false });
export const defineJson = (schema) => ({ type: 'json', schema });

/** A calendar day, "YYYY-MM-DD", which never shifts with a time zone. */
export const defineDate = () => ({ type: 'date', schema: z.iso.date() });

/** An instant in the format of `Date.toISOString()`, so that equal instants are equal strings. */
export function defineTimestamp() {
  return { type: 'timestamp', schema: z.iso.datetime({ precision: 3 }) };
}

export function defineReference(entityName) {
  return { type: 'reference', schema: z.uuid(), entityName };
}

/** A reference to the record that contains this one. Access and deletion follow parents. */
export const defineParent = (entityName) => ({ ...defineReference(entityName), isParent: true });

export const withDefault = (field, defaultValue) => ({ ...field, defaultValue });

export function makeOptional(field) {
  return { ...field, schema: field.schema.nullable(), defaultValue: null };
}

/** A sort key. It may be fractional, so that a move changes one record. */
export const defineOrder = () => withDefault(defineNumber(), 0);

/** The transcript segments that a generated line cites. */
export const defineSegmentIds = () => withDefault(defineJson(z.array(z.uuid()).max(20_000)), []);
