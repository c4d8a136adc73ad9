import { listMeetingItems } from './meetingItems.js';
import { listRecords } from './records.js';
import { listSpeakers } from './speakers.js';
import { createAgendaItemLocator, listUnclearSegments } from './transcript.js';

function describeOpenItem({ id, agendaItemId, isCarried, carriedEntryId, owner, dueDate, doneAt }) {
  const isIncomplete = !owner?.trim() || !dueDate;
  return {
    type: 'openItem',
    id,
    agendaItemId,
    carriedEntryId: isCarried ? carriedEntryId : null,
    // A carried item was checked in the minutes that raised it.
    isMarked: isIncomplete && !isCarried && !doneAt,
  };
}

function describeSuggestion({ id, kind, agendaItemId }) {
  return { type: kind === 'update' ? 'update' : 'suggestion', id, agendaItemId, isMarked: true };
}

/** Lists the open items, each followed by the updates proposed for it, then other suggestions. */
async function listItemLines(reader, minutesId) {
  const openItems = await listMeetingItems(reader, minutesId);
  const suggestions = await listRecords(reader, 'suggestion', { minutesId, state: 'pending' });
  const itemLines = openItems.flatMap((item) => [
    describeOpenItem(item),
    ...suggestions
      .filter(({ openItemId }) => openItemId === item.id)
      .map((update) => describeSuggestion({ ...update, agendaItemId: item.agendaItemId })),
  ]);
  const listedIds = new Set(itemLines.map(({ id }) => id));
  const obsoleteIds = await listObsoleteSuggestionIds(reader, minutesId);
  const otherSuggestions = suggestions.filter(
    ({ id }) => !listedIds.has(id) && !obsoleteIds.includes(id),
  );
  return [...itemLines, ...otherSuggestions.map(describeSuggestion)];
}

async function listObsoleteSuggestionIds(reader, minutesId) {
  const rows = await reader.getAll(
    `SELECT suggestions.id FROM suggestions JOIN openItems ON openItems.id = openItemId
     WHERE suggestions.minutesId = ? AND openItems.deletedAt IS NOT NULL`,
    [minutesId],
  );
  return rows.map(({ id }) => id);
}

async function listUnclearLines(reader, minutesId) {
  const segments = await listUnclearSegments(reader, minutesId);
  if (segments.length === 0) return [];
  const locateAgendaItem = await createAgendaItemLocator(reader, minutesId);
  return segments.map(({ id, startSec }) => ({
    type: 'unclearSegment',
    id,
    startSec,
    agendaItemId: locateAgendaItem(startSec),
    isMarked: true,
  }));
}

/**
 * Returns the structure of the minutes without their text, so that typing does not change it.
 * The last of `groups` has no `agendaItemId`, and holds the lines that have no live agenda item.
 */
export async function getMinutesOutline(reader, minutesId) {
  const agendaItemIds = (await listRecords(reader, 'agendaItem', { minutesId })).map(
    ({ id }) => id,
  );
  const decisions = await listRecords(reader, 'decision', { minutesId });
  const lines = [
    ...decisions.map(({ id, agendaItemId }) => ({ type: 'decision', id, agendaItemId })),
    ...(await listItemLines(reader, minutesId)),
    ...(await listUnclearLines(reader, minutesId)),
  ];

  const groups = new Map(
    [...agendaItemIds, null].map((agendaItemId) => [agendaItemId, { agendaItemId, lines: [] }]),
  );
  for (const { agendaItemId, ...line } of lines) {
    (groups.get(agendaItemId) ?? groups.get(null)).lines.push(line);
  }

  const speakers = await listSpeakers(reader, minutesId);
  const proposedValues = await listRecords(reader, 'sectionValue', { minutesId, isProposed: true });
  return {
    groups: [...groups.values()],
    hasSpeakers: speakers.length > 0,
    hasUnnamedSpeaker: speakers.some(({ personId }) => !personId),
    hasProposedValue: proposedValues.length > 0,
  };
}
