import { findAgendaItem, listItemsOfMinutes } from './meetingItems.js';
import { listRecords } from './records.js';
import { listSpeakers } from './speakers.js';
import { listUnclearSegments, mapSegmentsToAgendaItems } from './transcript.js';

function describeSuggestion({ id, kind, agendaItemId }) {
  return { type: kind === 'update' ? 'update' : 'suggestion', id, agendaItemId, isMarked: true };
}

/** Omits the updates proposed for an item that has been deleted since. */
function listPendingSuggestions(reader, minutesId) {
  return reader.getAll(
    `SELECT suggestions.id, kind, suggestions.agendaItemId, openItemId
     FROM suggestions LEFT JOIN openItems ON openItems.id = openItemId
     WHERE suggestions.minutesId = ? AND state = 'pending'
       AND suggestions.deletedAt IS NULL AND openItems.deletedAt IS NULL
     ORDER BY suggestions."order"`,
    [minutesId],
  );
}

async function listItemLines(reader, minutesId, agendaItems) {
  const openItems = await listItemsOfMinutes(reader, minutesId);
  const entries = await listRecords(reader, 'openItemEntry', { minutesId, kind: 'carried' });
  const entryIds = new Map(entries.map(({ id, openItemId }) => [openItemId, id]));
  const isRaised = (item) => item.minutesId === minutesId;

  return openItems.map((item) => ({
    type: 'openItem',
    id: item.id,
    agendaItemId: findAgendaItem(agendaItems, item)?.id,
    carriedEntryId: isRaised(item) ? null : entryIds.get(item.id),
    heading: isRaised(item) ? null : item.heading,
    // A carried item was checked in the minutes that raised it.
    isMarked: isRaised(item) && !item.doneAt && (!item.owner || !item.dueDate),
  }));
}

/** Puts each proposed update after its item, and all other suggestions at the end. */
function insertSuggestions(itemLines, suggestions) {
  const lines = [...itemLines];
  for (const suggestion of suggestions) {
    const itemIndex = lines.findIndex(({ id }) => id === suggestion.openItemId);
    if (itemIndex === -1) {
      lines.push(describeSuggestion(suggestion));
    } else {
      const { agendaItemId, heading } = lines[itemIndex];
      lines.splice(itemIndex + 1, 0, { ...describeSuggestion(suggestion), agendaItemId, heading });
    }
  }
  return lines;
}

async function listUnclearLines(reader, minutesId, agendaItems) {
  const segments = await listUnclearSegments(reader, minutesId);
  if (segments.length === 0) return [];
  const agendaItemIds = await mapSegmentsToAgendaItems(reader, minutesId, agendaItems);
  return segments.map(({ id, startSec }) => ({
    type: 'unclearSegment',
    id,
    startSec,
    agendaItemId: agendaItemIds.get(id),
    isMarked: true,
  }));
}

/**
 * Returns the structure of the minutes without their text, so that typing does not change it.
 * The last of `groups` has no `agendaItemId`, and holds the lines that have no live agenda item.
 */
export async function getMinutesOutline(reader, minutesId) {
  const agendaItems = await listRecords(reader, 'agendaItem', { minutesId });
  const agendaItemIds = agendaItems.map(({ id }) => id);
  const itemLines = await listItemLines(reader, minutesId, agendaItems);
  const decisions = await listRecords(reader, 'decision', { minutesId });
  const lines = [
    ...decisions.map(({ id, agendaItemId }) => ({ type: 'decision', id, agendaItemId })),
    ...insertSuggestions(itemLines, await listPendingSuggestions(reader, minutesId)),
    ...(await listUnclearLines(reader, minutesId, agendaItems)),
  ];

  const groups = new Map(
    [...agendaItemIds, null].map((agendaItemId) => [agendaItemId, { agendaItemId, lines: [] }]),
  );
  for (const { agendaItemId, ...line } of lines) {
    (groups.get(agendaItemId) ?? groups.get(null)).lines.push(line);
  }

  const speakers = await listSpeakers(reader, minutesId);
  return {
    groups: [...groups.values()],
    hasSpeakers: speakers.length > 0,
    hasUnnamedSpeaker: speakers.some(({ personId }) => !personId),
  };
}
