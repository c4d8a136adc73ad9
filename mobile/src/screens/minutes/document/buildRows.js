// Rows hold only primitive values, so that a memoized row survives a change elsewhere in the list.

function buildGroupRows({ agendaItemId, lines }, groupIndex, groups) {
  const lineRows = lines.map((line) => ({ ...line, key: line.id }));
  const addLineRow = { type: 'addLine', key: `addLine/${agendaItemId}`, agendaItemId };
  if (agendaItemId) {
    const headingRow = {
      type: 'agendaItem',
      key: agendaItemId,
      id: agendaItemId,
      number: groupIndex + 1,
    };
    return [headingRow, ...lineRows, addLineRow];
  }

  const addAgendaItemRow = { type: 'addAgendaItem', key: 'addAgendaItem' };
  const hasAgenda = groups.length > 1;
  if (hasAgenda && lines.length === 0) return [addAgendaItemRow];
  return [
    addAgendaItemRow,
    { type: 'otherHeading', key: 'otherHeading', hasAgenda },
    ...lineRows,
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
