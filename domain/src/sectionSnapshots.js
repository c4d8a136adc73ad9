import { formatFieldValue } from './fieldKinds.js';
import { getLabels } from './pdf/labels.js';
import { arrangeSections, getConfirmedValue, sumCounts } from './sections.js';

/**
 * Returns the sections of `minutes` as they are printed: `{ id, label, isList, columns, rows,
 * total }`, where a row has a text for each column. Proposals and empty rows are left out.
 */
export function describeSections(minutes, sectionValues) {
  const { language } = minutes;
  const context = { language, labels: getLabels(language) };
  return arrangeSections(minutes, sectionValues).flatMap(({ section, rows }) => {
    const formatCell = (cell, index) =>
      formatFieldValue(section.fields[index], getConfirmedValue(cell), context);
    const textRows = rows.map((cells) => cells.map(formatCell)).filter((row) => row.some(Boolean));
    if (section.isOptional && textRows.length === 0) return [];
    return {
      id: section.key,
      label: section.label[language],
      isList: Boolean(section.isList),
      columns: section.fields.map(({ kind, label }) => ({ kind, label: label?.[language] ?? '' })),
      rows: textRows,
      total: sumCounts({ section, rows }),
    };
  });
}
