import { getComparisonKey } from '@chalkline/domain/openItems';

// Rows hold only primitive values, so that a memoized row survives a change elsewhere in the list.

const buildLineRow = (line) => ({ ...line, key: line.id });

/** Carried items whose heading is not on this agenda are listed under their earlier heading. */
function buildCarriedRows(lines) {
  const rowsByKey = new Map();
  for (const line of lines) {
    const heading = line.carriedHeading;
    const key = `carriedHeading/${getComparisonKey(heading)}`;
    if (!rowsByKey.has(key)) rowsByKey.set(key, [{ type: 'carriedHeading', key, heading }]);
    rowsByKey.get(key).push(buildLineRow(line));
  }
  return [...rowsByKey.values()].flat();
}

function buildGroupRows({ agendaItemId, lines }, groupIndex, groups) {
  const addLineRow = { type: 'addLine', key: `addLine/${agendaItemId}`, agendaItemId };
  if (agendaItemId) {
    const headingRow = {
      type: 'agendaItem',
      key: agendaItemId,
      id: agendaItemId,
      number: groupIndex + 1,
    };
    return [headingRow, ...lines.map(buildLineRow), addLineRow];
  }

  const rows = [
    { type: 'addAgendaItem', key: 'addAgendaItem' },
    ...buildCarriedRows(lines.filter(({ carriedHeading }) => carriedHeading)),
  ];
  const otherRows = lines.filter(({ carriedHeading }) => !carriedHeading).map(buildLineRow);
  const hasAgenda = groups.length > 1;
  if (hasAgenda && otherRows.length === 0) return rows;
  return [
    ...rows,
    { type: 'otherHeading', key: 'otherHeading', hasAgenda },
    ...otherRows,
    addLineRow,
  ];
}

/** Flattens the outline of the minutes into the rows of the editor's list. */
export function buildRows({ groups, hasSpeakers, hasUnnamedSpeaker, hasProposedValue }) {
  const hasAgenda = groups.length > 1;
  return [
    { type: 'header', key: 'header' },
    hasAgenda && { type: 'summary', key: 'summary' },
    hasSpeakers && { type: 'speakers', key: 'speakers', isMarked: hasUnnamedSpeaker },
    { type: 'sections', key: 'sections', isMarked: hasProposedValue },
    ...groups.flatMap(buildGroupRows),
    { type: 'attachments', key: 'attachments' },
    { type: 'closing', key: 'closing' },
  ].filter(Boolean);
}
