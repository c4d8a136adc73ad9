import { NIL as NIL_UUID } from 'uuid';
import { parseCount } from './fieldKinds.js';
import { deriveId } from './ids.js';
import { getMinutesType } from './minutesTypes.js';
import { getComparisonKey } from './openItems.js';

export function getSectionValueId({ minutesId, sectionKey, rowKey, fieldKey }) {
  return deriveId(minutesId, sectionKey, rowKey, fieldKey);
}

/** A copied row and a dictated row of the same `name` get the same key, and so become one row. */
export function deriveRowKey(name) {
  return deriveId(NIL_UUID, getComparisonKey(name));
}

/** A proposal counts as empty until the user confirms it. */
export function getConfirmedValue(sectionValue) {
  return sectionValue.isProposed ? '' : sectionValue.value;
}

/** Whether one of `sectionValues` is the choice with which `section` does not apply. */
export function isSectionOmitted({ omitWhen }, sectionValues) {
  if (!omitWhen) return false;
  return sectionValues.some((sectionValue) =>
    Object.entries(omitWhen).every(([name, value]) => sectionValue[name] === value),
  );
}

function buildRow(section, address, storedValues) {
  const { order = 0 } = storedValues.find(({ rowKey }) => rowKey === address.rowKey) ?? {};
  const cells = section.fields.map((field) => {
    const cellAddress = { ...address, fieldKey: field.key };
    const stored = storedValues.find(
      ({ rowKey, fieldKey }) => rowKey === address.rowKey && fieldKey === field.key,
    );
    const {
      id = getSectionValueId(cellAddress),
      value = '',
      isProposed = false,
      segmentIds = [],
    } = stored ?? {};
    return { ...cellAddress, id, order, value, isProposed, segmentIds };
  });
  const values = Object.fromEntries(cells.map((cell) => [cell.fieldKey, getConfirmedValue(cell)]));
  return section.fields.map(({ compute }, index) =>
    compute ? { ...cells[index], value: compute(values) } : cells[index],
  );
}

/**
 * Arranges the stored `sectionValues` of `minutes` as `{ section, rows }`. A row has a cell for
 * each field of its section, in the shape of a section value, whether or not one is stored.
 */
export function arrangeSections(minutes, sectionValues) {
  const confirmedValues = sectionValues.filter(({ isProposed }) => !isProposed);
  return getMinutesType(minutes.type).sections.flatMap((section) => {
    const storedValues = sectionValues.filter(({ sectionKey }) => sectionKey === section.key);
    if (isSectionOmitted(section, confirmedValues)) return [];
    const rowKeys = section.isList ? [...new Set(storedValues.map(({ rowKey }) => rowKey))] : [''];
    const address = { minutesId: minutes.id, sectionKey: section.key };
    const rows = rowKeys.map((rowKey) => buildRow(section, { ...address, rowKey }, storedValues));
    return { section, rows };
  });
}

/** Returns the sum of a list's confirmed counts, or null if it has none or one of them is not a number. */
export function sumCounts({ section, rows }) {
  const fieldIndex = section.fields.findIndex(({ kind }) => kind === 'count');
  const counts = rows
    .flatMap((cells) => cells[fieldIndex] ?? [])
    .map((cell) => getConfirmedValue(cell).trim())
    .filter(Boolean)
    .map(parseCount);
  if (counts.length === 0 || counts.includes(null)) return null;
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Lists the labels of the fields that must be confirmed or answered before `minutes` are signed. */
export function listUnconfirmedLabels(minutes, sectionValues) {
  const { language } = minutes;
  const isUnconfirmed = ({ requiredIn = [] }, { isProposed, value }) =>
    isProposed || (!value && requiredIn.includes(language));
  const labels = arrangeSections(minutes, sectionValues).flatMap(({ section, rows }) =>
    section.fields
      .filter((field, index) => rows.some((cells) => isUnconfirmed(field, cells[index])))
      .map((field) => ((field.kind === 'choice' && field.label) || section.label)[language]),
  );
  return [...new Set(labels)];
}
