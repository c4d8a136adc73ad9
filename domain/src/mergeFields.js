import { getAllFields } from './entities.js';

const isEqualValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function filterFields(fields, isIncluded) {
  return Object.fromEntries(
    Object.entries(fields).filter(([fieldName, value]) => isIncluded(fieldName, value)),
  );
}

/**
 * Applies an edit to the `current` record. The edit always wins. `conflicts` holds the typed text
 * that it overwrites without having seen it, which is text that differs from `previous`.
 */
export function mergeFields(entity, current, { fields, previous = {} }) {
  const changedFields = filterFields(
    fields,
    (fieldName, value) => !isEqualValue(value, current[fieldName]),
  );
  const conflicts = Object.keys(changedFields)
    .filter((fieldName) => entity.fields[fieldName].type === 'text')
    .filter((fieldName) => current[fieldName] && current[fieldName] !== previous[fieldName])
    .map((fieldName) => ({ fieldName, text: current[fieldName] }));
  return { changedFields, conflicts };
}

/** Returns the edit that a create of `fields` means when its derived id already exists. */
export function convertCreateToUpdate(entity, fields) {
  const differsFromDefault = (fieldName, value) =>
    !isEqualValue(value, entity.fields[fieldName].defaultValue);
  return { fields: filterFields(fields, differsFromDefault), previous: {} };
}

/** An update restores a tombstone only if its `fields` hold typed text. A create always does. */
export function hasTypedText(entity, fields) {
  return Object.entries(fields).some(
    ([fieldName, value]) => entity.fields[fieldName].type === 'text' && Boolean(value),
  );
}

/** Lists the records that are restored with `record`: its parents and its minutes. */
export function listContainers(entity, record) {
  return Object.entries(getAllFields(entity))
    .filter(([fieldName, field]) => field.isParent || fieldName === 'minutesId')
    .filter(([fieldName]) => record[fieldName])
    .map(([fieldName, field]) => ({ entityName: field.entityName, id: record[fieldName] }));
}
