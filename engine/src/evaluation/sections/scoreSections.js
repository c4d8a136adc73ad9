import { getMinutesType } from '@chalkline/domain/minutesTypes';

// A meeting file's `expected.sections` maps a section's key to its fields, or to a list of rows.
// A figure is expected exactly. A text is expected to contain each of a list of lower-case stems.
// A figure that the labels do not list was not spoken.

const FIGURE_KINDS = ['temperature', 'count', 'time', 'date', 'months', 'choice'];

const containsStem = (text, stem) => (text ?? '').toLowerCase().includes(stem);

function listDraftRows(sectionValues, sectionKey) {
  const rows = new Map();
  for (const { rowKey, fieldKey, value } of sectionValues.filter(
    (entry) => entry.sectionKey === sectionKey,
  )) {
    rows.set(rowKey, { ...rows.get(rowKey), [fieldKey]: value });
  }
  return [...rows.values()];
}

/**
 * Pairs the rows of a list by their first field. A label without a name takes a remaining row with
 * equal values. A row without a partner is paired with `{}`.
 */
function pairRows({ isList, fields: [{ key }, ...valueFields] }, expectedRows, actualRows) {
  if (!isList) return [{ expected: expectedRows[0] ?? {}, actual: actualRows[0] ?? {} }];
  const unpaired = new Set(actualRows);
  const hasName = (expected) => expected[key].length > 0;
  const orderedRows = [
    ...expectedRows.filter(hasName),
    ...expectedRows.filter((row) => !hasName(row)),
  ];
  const pairs = orderedRows.map((expected) => {
    const actual = [...unpaired].find((row) =>
      hasName(expected)
        ? expected[key].every((stem) => containsStem(row[key], stem))
        : valueFields.every(
            (field) => !(field.key in expected) || String(expected[field.key]) === row[field.key],
          ),
    );
    unpaired.delete(actual);
    return { expected, actual: actual ?? {}, rowName: expected[key].join(' ') };
  });
  return [
    ...pairs,
    ...[...unpaired].map((actual) => ({ expected: {}, actual, rowName: actual[key] })),
  ];
}

function compareField(section, { key, kind }, { expected, actual, rowName }) {
  const name = `${section.key}.${rowName ?? key}`;
  if (FIGURE_KINDS.includes(kind)) {
    const comparison = { kind, name, expected: expected[key]?.toString(), actual: actual[key] };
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
