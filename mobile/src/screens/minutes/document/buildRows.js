import { groupByHeading } from '@chalkline/domain/openItems';

// Rows hold only primitive values, so that a memoized row survives a change elsewhere in the list.

const buildLineRow = (line) => ({ ...line, key: line.id });

/** Carried items whose heading is not on this agenda are listed under their earlier heading. */
function buildCarriedRows(lines) {
  return groupByHeading(lines).flatMap(({ key, heading, items }) => [
    { type: 'carriedHeading', key: `carriedHeading/${key}`, heading },
    ...items.map(buildLineRow),
  ]);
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
    ...buildCarriedRows(lines.filter(({ heading }) => heading)),
  ];
  const otherRows = lines.filter(({ heading }) => !heading).map(buildLineRow);
  const hasAgenda = groups.length > 1;
  if (hasAgenda && otherRows.length === 0) return rows;
  return [
    ...rows,
    { type: 'otherHeading', key: 'otherHeading', hasAgenda },
    ...otherRows,
    addLineRow,
  ];
}

function buildSectionRow({ section, rows }) {
  const isMarked = rows.flat().some(({ isProposed }) => isProposed);
  return { type: 'section', key: `section/${section.key}`, sectionKey: section.key, isMarked };
}

/** Flattens the outline of the minutes into the rows of the editor's list. */
export function buildRows({ groups, hasSpeakers, hasUnnamedSpeaker, sections, isSignable }) {
  const hasAgenda = groups.length > 1;
  return [
    { type: 'header', key: 'header' },
    hasAgenda && { type: 'summary', key: 'summary' },
    hasSpeakers && { type: 'speakers', key: 'speakers', isMarked: hasUnnamedSpeaker },
    { type: 'objections', key: 'objections' },
    ...sections.map(buildSectionRow),
    isSignable && { type: 'signatures', key: 'signatures' },
    ...groups.flatMap(buildGroupRows),
    { type: 'attachments', key: 'attachments' },
    { type: 'closing', key: 'closing' },
  ].filter(Boolean);
}
