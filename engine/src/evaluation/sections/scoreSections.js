import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { matchLines } from '../matchLines.js';

// A meeting file's `expected.sections` maps a section's key to its fields, or to a list of rows.
// A figure is expected exactly. A text is expected to contain each of a list of lower-case stems.
// A figure that the labels do not list was not spoken.

const FIGURE_KINDS = ['temperature', 'count', 'time', 'date', 'months', 'choice'];

const containsStem = (text, stem) => (text ?? '').toLowerCase().includes(stem);

function listDraftRows(sectionValues, sectionKey) {
  const rows = new Map();
  for (const { rowKey, fieldKey, value, isProposed, segmentIndexes } of sectionValues.filter(
    (entry) => entry.sectionKey === sectionKey,
  )) {
    const row = rows.get(rowKey);
    const proposedKeys = [...(row?.proposedKeys ?? []), ...(isProposed ? [fieldKey] : [])];
    rows.set(rowKey, { ...row, [fieldKey]: value, proposedKeys, segmentIndexes });
  }
  return [...rows.values()];
}

/** A label's stems are alternative names of one row, such as a crew's firm and its trade. */
const matchesName = (stems, name) => stems.some((stem) => containsStem(name, stem));

/**
 * Pairs the rows of a list one to one, by their first field. Rows with equal values are paired
 * first, and only they can match a label without a name. A row without a partner gets `{}`.
 */
function pairRows({ isList, fields: [{ key }, ...valueFields] }, expectedRows, actualRows) {
  if (!isList) return [{ expected: expectedRows[0] ?? {}, actual: actualRows[0] ?? {} }];
  const hasName = (row, label) => matchesName(label[key], row[key]);
  const hasValues = (row, label) =>
    valueFields.every((field) => label[field.key]?.toString() === row[field.key]);
  const isEqual = (row, label) =>
    hasValues(row, label) && (label[key].length === 0 || hasName(row, label));

  const equalRows = matchLines(actualRows, expectedRows, isEqual);
  const { pairs, missed, spurious } = matchLines(equalRows.spurious, equalRows.missed, hasName);
  return [
    ...[...equalRows.pairs, ...pairs, ...missed.map((label) => ({ label, line: {} }))].map(
      ({ label, line }) => ({ expected: label, actual: line, rowName: label[key].join('/') }),
    ),
    ...spurious.map((actual) => ({ expected: {}, actual, rowName: actual[key] })),
  ];
}

function compareField(section, { key, kind }, { expected, actual, rowName }) {
  const name = `${section.key}.${rowName ?? key}`;
  if (FIGURE_KINDS.includes(kind)) {
    const comparison = {
      kind,
      name,
      expected: expected[key]?.toString(),
      actual: actual[key],
      isProposed: Boolean(actual.proposedKeys?.includes(key)),
    };
    return (comparison.expected ?? comparison.actual) ? [comparison] : [];
  }
  if (section.isList) return [];
  return (expected[key] ?? []).map((stem) => ({
    kind: 'text',
    name,
    expected: stem,
    actual: containsStem(actual[key], stem) ? stem : undefined,
  }));
}

/** Lists `{ kind, name, expected, actual }` for each labelled value and each drafted figure. */
export function scoreSections({ sectionValues = [] }, expectedSections, type) {
  return getMinutesType(type).sections.flatMap((section) => {
    const expectedRows = [expectedSections[section.key] ?? []].flat();
    return pairRows(section, expectedRows, listDraftRows(sectionValues, section.key)).flatMap(
      (pair) => section.fields.flatMap((field) => compareField(section, field, pair)),
    );
  });
}
